import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import type { ChoiceProps } from './FilterChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 3px ${colors.shadow}, 0 0 0 1px ${colors.border}`,
  },
}));
