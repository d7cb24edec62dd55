import type { DraftLine } from './draft';
import type { PriceTiers } from './pricing';
import type { SaleRestriction } from './purchaseControl';

/** An item as one customer can buy it on one date. */
export interface SaleItem {
  id: string;
  description: string;
  type: DraftLine['itemType'];
  unit: string;
  taxClass: string;
  defaultWarehouse: string;
  isDropShip: boolean;
  isDiscountable: boolean;
  tiers: PriceTiers;
  restriction: SaleRestriction | null;
  /** On hand less committed and back-ordered, by warehouse. Empty without `view_stock`. */
  availableQuantities: Record<string, string>;
}

/** Keyed by item code. */
export type SaleItems = ReadonlyMap<string, SaleItem>;
