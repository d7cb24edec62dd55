import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

const ARCS = 'M57.7 24.6A26.5 26.5 0 0 0 31.6 69.1M42.3 75.4A26.5 26.5 0 0 0 68.4 30.9';

export function Logo({ size = 40 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={colors.brand} />
      <Path d={ARCS} fill="none" stroke={colors.primary} strokeWidth={11} />
    </Svg>
  );
}
