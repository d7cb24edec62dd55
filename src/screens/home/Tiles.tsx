import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';

export const TILE_GAP = 10;
const MIN_TILE_WIDTH = 104;
const MIN_UTILITY_TILE_WIDTH = 139;

export interface TileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** `Text` grows to twice its size at most, although iOS's scale goes beyond 3. */
const useFontScale = () => Math.min(2, useWindowDimensions().fontScale);

export function AreaTile({
  label,
  icon,
  tone,
  onPress,
  columnCount,
}: TileProps & { columnCount: number }) {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis, minWidth: `${90 / columnCount}%` }]}
    >
      <IconTile icon={icon} tone={tone} size={36} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

export function UtilityTile({
  label,
  icon,
  onPress,
  badgeCount = 0,
}: Omit<TileProps, 'tone'> & { badgeCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const minWidth = MIN_UTILITY_TILE_WIDTH * useFontScale();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('home.syncWithChanges', { count: badgeCount }) : label}
      onPress={() => onPress()}
      style={[styles.tile, styles.utilityTile, { minWidth }]}
    >
      <IconTile icon={icon} tone="neutral" size={36} />
      <Text variant="label" style={styles.utilityLabel}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="dangerBackground" align="center">
            {badgeCount > 99 ? `${formatNumber(99)}+` : formatNumber(badgeCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  utilityTile: {
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: TILE_GAP,
  },
  utilityLabel: { flexShrink: 1 },
  badge: {
    position: 'absolute',
    top: -6,
    right: spacing.sm,
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
