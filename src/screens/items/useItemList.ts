import { findPriceTier } from '@/domain/pricing';
import { useAccount } from '@/hooks/useAccount';
import { useLocalList } from '@/hooks/useLocalQuery';
import type { ItemRow } from '@/lib/api/generated';
import { loadItemPrices, type PricingTarget } from '@/lib/db/itemDetails';
import { searchItems } from '@/lib/db/items';

interface PricedItem {
  item: ItemRow;
  unitPrice: string;
  isBlocked: boolean;
}

/** Lists the items that match `searchText`, each with the price of one unit. */
export function useItemList(searchText: string, target: PricingTarget) {
  const { searchIndex } = useAccount();
  return useLocalList<PricedItem>(['itemList', searchText, target], async (database, page) => {
    const items = await searchItems(database, searchIndex, searchText, page);
    const saleItems = await loadItemPrices(
      database,
      target,
      items.map(({ id }) => id),
    );
    return items.map((item) => {
      const saleItem = saleItems.get(item.id);
      const unitPrice = saleItem ? findPriceTier(saleItem.tiers, '1').unitPrice : item.priceBase;
      return { item, unitPrice, isBlocked: saleItem?.restriction === 'blocked' };
    });
  });
}
