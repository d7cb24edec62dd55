import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { getToday } from '@/domain/dates';
import type { Draft } from '@/domain/draft';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Database } from '@/lib/db/database';
import { loadDraftItems } from '@/lib/db/draftDefaults';
import { type LastPurchase, listLastPurchases } from '@/lib/db/reorderSuggestions';

import { AddDueItems } from './AddDueItems';
import { ItemQuantityRow } from './ItemQuantityRow';
import { getPricingKey } from './useSaleItemSearch';

async function listPricedPurchases(database: Database, draft: Draft, today: string) {
  const purchases = await listLastPurchases(database, draft.customerId, today);
  const saleItems = await loadDraftItems(database, draft, purchases);
  return purchases.flatMap((purchase) => {
    const item = saleItems.get(purchase.itemCode);
    return item ? [{ ...purchase, item }] : [];
  });
}

export function LastPurchaseList({ draft, onBrowse }: { draft: Draft; onBrowse: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const today = getToday();
  const { data, error, refetch } = useLocalQuery(
    ['pricedPurchases', getPricingKey(draft), today],
    (database) => listPricedPurchases(database, draft, today),
  );
  const dueItems = (data ?? [])
    .filter(({ dueState, item }) => dueState.kind === 'due' && !item.restriction)
    .map(({ itemCode, usualQty }) => ({ itemCode, qty: usualQty }));

  function describePurchase({ dueState, usualQty, lastQty, lastDate }: LastPurchase): string {
    const qty = formatNumber(usualQty);
    switch (dueState.kind) {
      case 'due':
        return t('editor.due.now', { qty });
      case 'upcoming':
        return t('editor.due.upcoming', { qty, count: dueState.dayCount });
      case 'ordered':
        return t('editor.due.ordered', { qty, date: formatDate(dueState.orderDate) });
      case 'occasional':
        return t('editor.due.lastBought', {
          qty: formatNumber(lastQty),
          date: formatDate(lastDate),
        });
    }
  }

  return (
    <RecordList
      query={{ rows: data, error, refetch }}
      getKey={(purchase) => purchase.itemCode}
      header={
        dueItems.length > 0 &&
        draft.type !== 'creditMemo' && <AddDueItems draft={draft} dueItems={dueItems} />
      }
      renderRow={(purchase) => (
        <ItemQuantityRow item={purchase.item} subtitle={describePurchase(purchase)} />
      )}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('editor.sources.lastPurchases.emptyTitle')}
          message={t('editor.sources.lastPurchases.emptyMessage', { name: draft.customerName })}
          action={{ label: t('editor.items.browse'), onPress: onBrowse }}
        />
      }
    />
  );
}
