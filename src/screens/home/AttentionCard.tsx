import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useUnsyncedCounts } from '@/hooks/useUnsyncedCounts';
import { listRejectedCustomers } from '@/lib/db/customers';

const STATE_GROUPS = [
  { filter: 'failed', icon: 'alert-circle-outline', tone: 'danger' },
  { filter: 'hold', icon: 'pause-circle-outline', tone: 'warning' },
  { filter: 'waiting', icon: 'cloud-upload-outline', tone: 'accent' },
  { filter: 'draft', icon: 'create-outline', tone: 'neutral' },
] as const;

/** The records that have not reached the ERP. */
export function AttentionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useUnsyncedCounts();
  const { data: rejectedCustomers = [] } = useLocalQuery(
    ['rejectedCustomers'],
    listRejectedCustomers,
  );
  const stateGroups = STATE_GROUPS.filter(({ filter }) => counts?.[filter]);
  if (stateGroups.length === 0 && rejectedCustomers.length === 0) return null;
  return (
    <RowCard>
      {rejectedCustomers.map(({ localId, name }) => (
        <ListRow
          key={localId}
          title={t('home.attention.customer', { name })}
          leading={<IconTile icon="business-outline" tone="danger" />}
          hasChevron
          onPress={() => navigation.navigate('CustomerDetail', { customerId: localId })}
        />
      ))}
      {stateGroups.map(({ filter, icon, tone }) => (
        <ListRow
          key={filter}
          title={t(`home.attention.${filter}`, { count: counts?.[filter] ?? 0 })}
          leading={<IconTile icon={icon} tone={tone} />}
          hasChevron
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Transactions', params: { filter } })
          }
        />
      ))}
    </RowCard>
  );
}
