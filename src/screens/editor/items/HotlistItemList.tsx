import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import type { Draft } from '@/domain/draft';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Database } from '@/lib/db/database';
import { loadDraftItems } from '@/lib/db/draftDefaults';
import { listHotlists } from '@/lib/db/hotlists';

import { ItemQuantityRow } from './ItemQuantityRow';
import { getPricingKey } from './useSaleItemSearch';

async function listHotlistItems(database: Database, draft: Draft) {
  const members = (await listHotlists(database, 'item')).flatMap((hotlist) =>
    hotlist.memberIds.map((itemCode) => ({ hotlist, itemCode })),
  );
  const saleItems = await loadDraftItems(database, draft, members);
  return members.flatMap(({ hotlist, itemCode }) => {
    const item = saleItems.get(itemCode);
    return item ? [{ hotlist, item }] : [];
  });
}

export function HotlistItemList({ draft, onBrowse }: { draft: Draft; onBrowse: () => void }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useLocalQuery(
    ['hotlistSaleItems', getPricingKey(draft)],
    (database) => listHotlistItems(database, draft),
  );
  return (
    <RecordList
      query={{ rows: data, error, refetch }}
      getKey={({ hotlist, item }) => `${hotlist.id} ${item.id}`}
      getSectionTitle={({ hotlist }) => hotlist.name}
      renderRow={({ item }) => <ItemQuantityRow item={item} />}
      emptyState={
        <EmptyState
          icon="star-outline"
          title={t('editor.sources.hotlists.emptyTitle')}
          message={t('editor.sources.hotlists.emptyMessage')}
          action={{ label: t('editor.items.browse'), onPress: onBrowse }}
        />
      }
    />
  );
}
