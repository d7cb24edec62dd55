import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import { getToday } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { type LastPurchase, listLastPurchases } from '@/lib/db/reorderSuggestions';
import { joinDetails } from '@/lib/formatters';

export function HistoryTab({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const today = getToday();
  const { data, error, refetch } = useLocalQuery(['lastPurchases', customerId, today], (database) =>
    listLastPurchases(database, customerId, today),
  );
  return (
    <RecordList
      query={{ rows: data, error, refetch }}
      getKey={(purchase) => purchase.id}
      getSectionTitle={() => t('customers.history.recent')}
      renderRow={(purchase) => <PurchaseRow purchase={purchase} />}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('customers.history.empty.title')}
          message={t('customers.history.empty.message')}
        />
      }
    />
  );
}

function PurchaseRow({ purchase }: { purchase: LastPurchase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatNumber, formatPrice } = useFormatters();
  const { itemCode, customerId, lastQty, lastDate, intervalDays, dueState } = purchase;
  return (
    <ListRow
      title={purchase.description || itemCode}
      subtitle={joinDetails(
        t('customers.history.last', { qty: formatNumber(lastQty), date: formatDate(lastDate) }),
        intervalDays !== null && t('customers.history.interval', { count: intervalDays }),
      )}
      value={formatPrice(purchase.lastUnitPrice)}
      badge={dueState.kind === 'due' && <Badge tone="accent" label={t('customers.history.due')} />}
      onPress={() => navigation.navigate('ItemDetail', { itemCode, customerId })}
    />
  );
}
