import { scaleBand, scaleLinear } from 'd3-scale';
import Svg, { Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface BarGroup {
  /** A short text below the group. */
  caption?: string;
  bars: { value: number; color: ColorName }[];
}

interface BarChartProps {
  /** The chart's meaning in words, for screen readers. */
  label: string;
  groups: BarGroup[];
  height: number;
}

/** A value of zero or less keeps a stub, so that its position stays visible. */
const MIN_BAR_HEIGHT = 3;

/** Vertical bars that fill the width of the parent. */
export function BarChart({ label, groups, height }: BarChartProps) {
  const colors = useColors();
  const maxValue = Math.max(1, ...groups.flatMap(({ bars }) => bars.map(({ value }) => value)));
  const heightScale = scaleLinear([0, maxValue], [MIN_BAR_HEIGHT, height]).clamp(true);
  const groupScale = scaleBand(groups.keys(), [0, 100]).paddingInner(0.24).paddingOuter(0.12);
  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      <Svg width="100%" height={height}>
        {groups.flatMap(({ bars }, groupIndex) => {
          const groupStart = groupScale(groupIndex) ?? 0;
          const barRange = [groupStart, groupStart + groupScale.bandwidth()];
          const barScale = scaleBand(bars.keys(), barRange).paddingInner(0.12);
          return bars.map(({ value, color }, barIndex) => (
            <Rect
              key={`${groupIndex}-${barIndex}`}
              x={`${barScale(barIndex)}%`}
              y={height - heightScale(value)}
              width={`${barScale.bandwidth()}%`}
              height={heightScale(value)}
              rx={3}
              fill={colors[color]}
            />
          ));
        })}
      </Svg>
      {groups.some(({ caption }) => caption) && (
        <Row>
          {groups.map(({ caption }, index) => (
            <Column key={index} grows>
              <Text variant="tab" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
                {caption}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}
