/** The ERP's list for one customer or ship-to state. */
export interface PurchaseControl {
  mode: 'off' | 'allow' | 'deny';
  entries: { itemCode: string | null; productLine: string | null }[];
}

export type SaleRestriction = 'inactive' | 'blocked';

/** Returns why `item` cannot be sold, or null when it can. */
export function findSaleRestriction(
  item: { id: string; productLine: string; isInactive: boolean },
  { mode, entries }: PurchaseControl,
): SaleRestriction | null {
  if (item.isInactive) return 'inactive';
  if (mode === 'off') return null;
  const isListed = entries.some(
    (entry) => entry.itemCode === item.id || entry.productLine === item.productLine,
  );
  return isListed === (mode === 'deny') ? 'blocked' : null;
}
