import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Column } from './Stack';

interface Slice {
  value: number;
  color: ColorName;
}

interface DonutChartProps {
  /** The chart's meaning in words, for screen readers. */
  label: string;
  /** A slice of zero or less is left out. */
  slices: Slice[];
  /** The content of the hole. */
  children: ReactNode;
}

const RADIUS = 56;
const THICKNESS = 14;

const layOutSlices = pie<Slice>()
  .value((slice) => slice.value)
  .sort(null)
  .padAngle(0.04);
const drawArc = arc().cornerRadius(3);

export function DonutChart({ label, slices, children }: DonutChartProps) {
  const colors = useColors();
  const arcs = layOutSlices(slices.filter(({ value }) => value > 0));
  return (
    <Column accessible role="img" aria-label={label} style={styles.chart}>
      <Svg
        width={RADIUS * 2}
        height={RADIUS * 2}
        viewBox={`${-RADIUS} ${-RADIUS} ${RADIUS * 2} ${RADIUS * 2}`}
        style={StyleSheet.absoluteFill}
      >
        {arcs.length === 0 && (
          <Circle
            r={RADIUS - THICKNESS / 2}
            fill="none"
            stroke={colors.surfaceMuted}
            strokeWidth={THICKNESS}
          />
        )}
        {arcs.map((angles) => (
          <Path
            key={angles.index}
            d={drawArc({ ...angles, innerRadius: RADIUS - THICKNESS, outerRadius: RADIUS }) ?? ''}
            fill={colors[angles.data.color]}
          />
        ))}
      </Svg>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: RADIUS * 2,
    height: RADIUS * 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
