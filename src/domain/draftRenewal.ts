import Big from 'big.js';

import { addCalendarDays } from './dates';
import type { Draft } from './draft';
import { listPriceNotices, mapLines, repriceLines } from './draftLines';
import type { DraftNotice } from './draftNotices';
import type { SaleItems } from './saleItem';

/** A draft whose ship date has passed becomes today's. Any other keeps both of its dates. */
export function renewDates(
  { orderDate, shipDate }: Draft,
  today: string,
  shipDays: number,
): Pick<Draft, 'orderDate' | 'shipDate'> {
  if (shipDate >= today) return { orderDate, shipDate };
  return { orderDate: today, shipDate: addCalendarDays(today, shipDays) };
}

/** `standardDiscountPct` is set for a user without `override_price`, who gets no special terms. */
export function renewPrices(
  draft: Draft,
  saleItems: SaleItems,
  standardDiscountPct: string | null,
): Partial<Draft> {
  if (draft.quoteNumber) return {};
  if (standardDiscountPct === null) return { lines: repriceLines(draft.lines, saleItems) };
  const lines = mapLines(draft.lines, (line) =>
    line.isPriceOverridden ? { ...line, isPriceOverridden: false } : line,
  );
  return { lines: repriceLines(lines, saleItems), discountPct: standardDiscountPct, freight: '0' };
}

/** Lists what a renewal changed. Both drafts have the same lines in the same order. */
export function listRenewalNotices(previous: Draft, renewed: Draft): DraftNotice[] {
  const notices = renewed.lines.flatMap((line, index) =>
    listPriceNotices(line, previous.lines[index]?.unitPrice ?? line.unitPrice),
  );
  if (renewed.shipDate !== previous.shipDate)
    notices.unshift({ kind: 'shipDate', oldDate: previous.shipDate, newDate: renewed.shipDate });
  if (!Big(renewed.discountPct).eq(previous.discountPct)) {
    const [oldPercent, newPercent] = [previous.discountPct, renewed.discountPct];
    notices.unshift({ kind: 'discount', oldPercent, newPercent });
  }
  if (!Big(renewed.freight).eq(previous.freight)) notices.unshift({ kind: 'freight' });
  if (previous.signature && !renewed.signature) notices.unshift({ kind: 'signature' });
  return notices;
}
