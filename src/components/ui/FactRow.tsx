import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { AdaptiveRow, Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AmountRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** One line of a sum, inside a `Card`. */
export function AmountRow({ label, value, valueColor }: AmountRowProps) {
  return (
    <AdaptiveRow accessible gap="md">
      <Text>{label}</Text>
      <Text variant="rowTitle" color={valueColor} isNumeric>
        {value}
      </Text>
    </AdaptiveRow>
  );
}

/** A labelled value inside a `RowCard`; with `onPress`, the value is a link. */
export function FactRow({
  label,
  value,
  valueColor,
  onPress,
}: AmountRowProps & { onPress?: () => void }) {
  const hasLargeText = useHasLargeText();
  const Container = hasLargeText ? Column : Row;
  const row = (
    <Container
      accessible={!onPress}
      gap={hasLargeText ? undefined : 'lg'}
      justify="space-between"
      style={styles.fact}
    >
      <Text variant="caption" color="textSecondary" style={!hasLargeText && styles.label}>
        {label}
      </Text>
      <Text
        variant="rowTitle"
        color={valueColor ?? (onPress ? 'accent' : 'text')}
        align={hasLargeText ? undefined : 'right'}
        style={styles.shrinking}
      >
        {value}
      </Text>
    </Container>
  );
  return onPress ? (
    <Touchable role="link" onPress={() => onPress()}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  fact: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '45%' },
  shrinking: { flexShrink: 1, minWidth: 0 },
});
