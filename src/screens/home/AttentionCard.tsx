import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listRejectedCustomers } from '@/lib/db/customers';
import { countUnsyncedTransactions } from '@/lib/db/transactionList';

const CONCERNS = [
  { filter: 'failed', icon: 'alert-circle-outline', tone: 'danger' },
  { filter: 'hold', icon: 'pause-circle-outline', tone: 'warning' },
  { filter: 'waiting', icon: 'cloud-upload-outline', tone: 'accent' },
] as const;

/** The records that have not reached the ERP. */
export function AttentionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useLocalQuery(['unsyncedCounts'], countUnsyncedTransactions);
  const { data: rejectedCustomers = [] } = useLocalQuery(
    ['rejectedCustomers'],
    listRejectedCustomers,
  );
  const concerns = CONCERNS.filter(({ filter }) => counts?.[filter]);
  if (concerns.length === 0 && rejectedCustomers.length === 0) return null;
  return (
    <RowCard>
      {rejectedCustomers.map(({ localId, name }) => (
        <ListRow
          key={localId}
          title={t('home.attention.customer', { name })}
          leading={<IconTile icon="business-outline" tone="danger" size={32} />}
          hasChevron
          onPress={() => navigation.navigate('CustomerDetail', { customerId: localId })}
        />
      ))}
      {concerns.map(({ filter, icon, tone }) => (
        <ListRow
          key={filter}
          title={t(`home.attention.${filter}`, { count: counts?.[filter] ?? 0 })}
          leading={<IconTile icon={icon} tone={tone} size={32} />}
          hasChevron
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Transactions', params: { filter } })
          }
        />
      ))}
    </RowCard>
  );
}
