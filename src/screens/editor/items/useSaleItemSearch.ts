import type { Draft } from '@/domain/draft';
import type { SaleItem } from '@/domain/saleItem';
import { useAccount } from '@/hooks/useAccount';
import { type ListQuery, useLocalList } from '@/hooks/useLocalQuery';
import { loadDraftItems } from '@/lib/db/draftDefaults';
import { searchItems } from '@/lib/db/items';

/** The part of a draft that its prices depend on, for a query key. */
export function getPricingKey({ customerId, shipToCode, orderDate }: Draft) {
  return { customerId, shipToCode, orderDate };
}

/** Lists the items that match `query`, priced for the draft's customer; all for a blank one. */
export function useSaleItemSearch(draft: Draft, query: string): ListQuery<SaleItem> {
  const { searchIndex } = useAccount();
  return useLocalList(['saleItemSearch', getPricingKey(draft), query], async (database, page) => {
    const items = await searchItems(database, searchIndex, query, page);
    const requests = items.map((item) => ({ itemCode: item.id }));
    const saleItems = await loadDraftItems(database, draft, requests);
    return items.flatMap((item) => saleItems.get(item.id) ?? []);
  });
}
