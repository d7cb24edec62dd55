import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing, type Tone } from '@/constants/theme';
import { type Permission, useUser } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';
import { openSyncSheet, useSyncStatus } from '@/stores/sync';

const TILE_GAP = 10;
const MIN_TILE_WIDTH = 104;

interface TileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function AreaTile({
  label,
  icon,
  tone,
  onPress,
  columnCount,
}: TileProps & { columnCount: number }) {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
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

function UtilityTile({
  label,
  icon,
  onPress,
  badgeCount = 0,
}: Omit<TileProps, 'tone'> & { badgeCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('home.syncWithChanges', { count: badgeCount }) : label}
      onPress={() => onPress()}
      style={[styles.tile, styles.utilityTile]}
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

/** A tile for each area that the user may open. */
export function HomeTiles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const { permissions } = useUser();
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const allAreas: (TileProps & { permission?: Permission })[] = [
    {
      label: t('common.tabs.Customers'),
      icon: 'business-outline',
      tone: 'accent',
      onPress: () => navigate('Tabs', { screen: 'Customers' }),
    },
    {
      label: t('home.tiles.contacts'),
      icon: 'people-outline',
      tone: 'accent',
      permission: 'view_contacts',
      onPress: () => navigate('Contacts'),
    },
    {
      label: t('common.tabs.Items'),
      icon: 'cube-outline',
      tone: 'accent',
      onPress: () => navigate('Tabs', { screen: 'Items' }),
    },
    {
      label: t('home.tiles.openOrders'),
      icon: 'cart-outline',
      tone: 'success',
      permission: 'view_orders',
      onPress: () => navigate('OpenOrders'),
    },
    {
      label: t('home.tiles.openInvoices'),
      icon: 'document-text-outline',
      tone: 'success',
      permission: 'view_invoices',
      onPress: () => navigate('OpenInvoices'),
    },
    {
      label: t('home.tiles.hotlists'),
      icon: 'star-outline',
      tone: 'success',
      onPress: () => navigate('Hotlists'),
    },
  ];
  const areas = allAreas.filter(
    ({ permission }) => !permission || permissions.includes(permission),
  );
  const columnCount = areas.length === 4 ? 2 : 3;
  return (
    <>
      <Row wraps align="stretch" style={styles.grid}>
        {areas.map((area) => (
          <AreaTile key={area.label} {...area} columnCount={columnCount} />
        ))}
      </Row>
      <Row wraps align="stretch" style={styles.grid}>
        <UtilityTile
          label={t('home.tiles.sync')}
          icon="sync-outline"
          badgeCount={pendingCount}
          onPress={openSyncSheet}
        />
        <UtilityTile
          label={t('home.tiles.settings')}
          icon="options-outline"
          onPress={() => navigate('Settings')}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { gap: TILE_GAP },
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
    minWidth: 139,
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
