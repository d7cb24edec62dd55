import { StyleSheet, View } from 'react-native';

import { type ColorName, radii } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useColors } from '@/hooks/useTheme';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface LegendLabelProps {
  label: string;
  /** The color of this value in a chart. */
  markerColor?: ColorName;
}

export function LegendLabel({ label, markerColor }: LegendLabelProps) {
  const colors = useColors();
  return (
    <Row gap="xs" style={styles.shrinking}>
      {markerColor && <View style={[styles.marker, { backgroundColor: colors[markerColor] }]} />}
      <Text variant="caption" color="textSecondary" style={styles.shrinking}>
        {label}
      </Text>
    </Row>
  );
}

interface StatisticProps extends LegendLabelProps {
  value: string;
  valueColor?: ColorName;
  variant?: 'pageTitle' | 'heading' | 'rowTitle';
  align?: 'flex-end';
}

/** A value under its label. */
export function Statistic({
  value,
  valueColor,
  variant = 'rowTitle',
  align,
  ...labelProps
}: StatisticProps) {
  // With large text, a statistic at the end of a row wraps to the start of the next line.
  const hasLargeText = useHasLargeText();
  return (
    <Column accessible align={hasLargeText ? undefined : align}>
      <LegendLabel {...labelProps} />
      <Text variant={variant} color={valueColor} isNumeric>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { width: 8, height: 8, borderRadius: radii.pill },
  shrinking: { flexShrink: 1 },
});
