import Big from 'big.js';

import type { Draft, DraftLine, TransactionType } from './draft';
import type { DraftNotice } from './draftNotices';
import { findPriceTier, type PriceTier } from './pricing';
import type { SaleItem, SaleItems } from './saleItem';

export const MAX_LINE_COUNT = 2000;

export interface ItemQuantity {
  itemCode: string;
  qty: string;
}

export function createLine(id: string, item: SaleItem, qty: string, warehouse: string): DraftLine {
  return {
    id,
    itemCode: item.id,
    description: item.description || item.id,
    itemType: item.type,
    unit: item.unit,
    taxClass: item.taxClass,
    qty,
    unitPrice: findPriceTier(item.tiers, qty).unitPrice,
    isPriceOverridden: false,
    discountable: item.isDiscountable,
    dropShip: item.isDropShip,
    warehouse,
  };
}

/** Returns the price of `line` without an override, and its tier unless the ERP's price replaces that. */
export function findRegularPrice(
  { qty, acceptedPrice }: DraftLine,
  item: SaleItem,
): { unitPrice: string; tier: PriceTier | null } {
  const tier = findPriceTier(item.tiers, qty);
  return acceptedPrice && Big(acceptedPrice.devicePrice).eq(tier.unitPrice)
    ? { unitPrice: acceptedPrice.erpPrice, tier: null }
    : { unitPrice: tier.unitPrice, tier };
}

/** Returns `line` itself when its price stays, so that its row does not render again. */
export function repriceLine(line: DraftLine, item: SaleItem | undefined): DraftLine {
  if (!item || line.isPriceOverridden) return line;
  const { unitPrice } = findRegularPrice(line, item);
  return Big(unitPrice).eq(line.unitPrice) ? line : { ...line, unitPrice };
}

/** Returns `lines` itself when `mapLine` changes none, so that a signature stays valid. */
export function mapLines(lines: DraftLine[], mapLine: (line: DraftLine) => DraftLine): DraftLine[] {
  const mappedLines = lines.map(mapLine);
  return mappedLines.every((line, index) => line === lines[index]) ? lines : mappedLines;
}

export function repriceLines(lines: DraftLine[], saleItems: SaleItems): DraftLine[] {
  return mapLines(lines, (line) => repriceLine(line, saleItems.get(line.itemCode)));
}

/** An accepted price belongs to one customer. */
export function removeAcceptedPrices(lines: DraftLine[]): DraftLine[] {
  return lines.map((line) => ({ ...line, acceptedPrice: undefined }));
}

/** Returns the available quantity when it does not cover `line`, and otherwise null. */
export function findShortStock(
  line: DraftLine,
  item: SaleItem | undefined,
  type: TransactionType,
): string | null {
  if (!item || line.itemType !== 'regular' || line.dropShip || type === 'creditMemo') return null;
  if (Object.keys(item.availableQuantities).length === 0) return null;
  const availableQty = Big(item.availableQuantities[line.warehouse || item.defaultWarehouse] ?? 0);
  if (availableQty.gte(line.qty)) return null;
  return availableQty.gt(0) ? availableQty.toFixed() : '0';
}

/** An item that the device no longer has counts as inactive. */
export function getRestriction(item: SaleItem | undefined): SaleItem['restriction'] {
  return item ? item.restriction : 'inactive';
}

export function listPriceNotices(line: DraftLine, oldPrice: string): DraftNotice[] {
  const { itemCode, description, unitPrice: newPrice } = line;
  if (Big(oldPrice).eq(newPrice)) return [];
  return [{ kind: 'price', itemCode, description, oldPrice, newPrice }];
}

/** Lines follow the header's warehouse, except those that were given another. */
export function moveToWarehouse(draft: Draft, warehouse: string): Partial<Draft> {
  if (warehouse === draft.warehouse) return {};
  const lines = mapLines(draft.lines, (line) =>
    line.warehouse === draft.warehouse ? { ...line, warehouse } : line,
  );
  return { warehouse, lines };
}
