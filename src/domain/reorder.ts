import Big from 'big.js';

import type { Draft, DraftLine } from './draft';
import { createLine, findShortStock, getRestriction, listPriceNotices } from './draftLines';
import type { DraftNotice } from './draftNotices';
import type { SaleItems } from './saleItem';

/** A line of an ERP document or of an earlier transaction. */
export type PastLine = Pick<DraftLine, 'itemCode' | 'description' | 'qty' | 'unitPrice'>;

/** Builds `pastLines` again at current prices, and lists every difference. */
export function buildReorder(
  pastLines: PastLine[],
  saleItems: SaleItems,
  { type, warehouse }: Draft,
  createLineId: () => string,
): { lines: DraftLine[]; notices: DraftNotice[] } {
  const lines: DraftLine[] = [];
  const notices: DraftNotice[] = [];
  // A line without a quantity is a comment or a return, which a new order does not repeat.
  const soldLines = pastLines.filter(({ qty }) => Big(qty).gt(0));
  for (const { itemCode, description, qty, unitPrice } of soldLines) {
    const item = saleItems.get(itemCode);
    const restriction = getRestriction(item);
    if (restriction) notices.push({ kind: restriction, itemCode, description });
    if (restriction || !item) continue;

    const line = createLine(createLineId(), item, Big(qty).toFixed(), warehouse);
    lines.push(line);
    notices.push(...listPriceNotices(line, unitPrice));
    const availableQty = findShortStock(line, item, type);
    if (availableQty) notices.push({ kind: 'shortStock', itemCode, description, availableQty });
  }
  return { lines, notices };
}
