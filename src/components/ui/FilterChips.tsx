import { ScrollView, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among filters, for a header. It scrolls past the page margins. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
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
