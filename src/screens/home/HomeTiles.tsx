import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { type Permission, useUser } from '@/hooks/useAccount';
import { openSyncSheet, useSyncStatus } from '@/stores/sync';

import { AreaTile, TILE_GAP, type TileProps, UtilityTile } from './Tiles';

/** A tile for each area that the user may open. */
export function HomeTiles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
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

const styles = StyleSheet.create({ grid: { gap: TILE_GAP } });
