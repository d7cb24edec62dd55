import { View } from 'react-native';

import { type ColorName, radii } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/useTheme';

interface SegmentBarProps {
  /** The bar's meaning in words, for screen readers. */
  label: string;
  /** Each `share` is a fraction of the bar's width. */
  segments: { share: number; color: ColorName }[];
}

export function SegmentBar({ label, segments }: SegmentBarProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.track}>
      {segments.map(({ share, color }, index) =>
        share > 0 ? (
          <View
            key={index}
            style={[styles.segment, { width: `${share * 100}%`, backgroundColor: colors[color] }]}
          />
        ) : null,
      )}
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1, minWidth: 3 },
  progress: { backgroundColor: colors.primary },
}));
