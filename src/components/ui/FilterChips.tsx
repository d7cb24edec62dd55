import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among filters, for a header. It scrolls past the page margins, to the chosen one. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const scrollOffset = Math.max(0, (chipCenters[value] ?? 0) - width / 2);

  useEffect(() => {
    if (width > 0) scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipCenters((centers) => ({
                ...centers,
                [option.value]: layout.x + layout.width / 2,
              }))
            }
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'onSelected' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
}));
