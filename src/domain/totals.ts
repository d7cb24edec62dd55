import Big from 'big.js';

import {
  calculateExtension,
  negateAmount,
  roundDecimal,
  sumDecimals,
  takePercent,
} from './decimals';

export interface Totals {
  subtotal: string;
  discount: string;
  tax: string;
  freight: string;
  total: string;
}

interface TotalsInput {
  lines: { qty: string; unitPrice: string; discountable: boolean; taxClass: string }[];
  discountPct: string;
  freight: string;
}

/** Estimates the ERP's totals. `taxRates` maps a tax class to its percent. */
export function estimateTotals(
  { lines, discountPct, freight }: TotalsInput,
  taxRates: Record<string, string>,
): Totals {
  const amounts = lines.map((line) => {
    const extension = Big(calculateExtension(line.qty, line.unitPrice));
    const discount = takePercent(extension, line.discountable ? discountPct : 0);
    const tax = takePercent(extension.minus(discount), taxRates[line.taxClass] ?? 0);
    return { extension, discount, tax };
  });
  const subtotal = roundDecimal(sumDecimals(amounts.map((amount) => amount.extension)));
  const discount = roundDecimal(sumDecimals(amounts.map((amount) => amount.discount)));
  const tax = roundDecimal(sumDecimals(amounts.map((amount) => amount.tax)));
  const total = roundDecimal(Big(subtotal).minus(discount).plus(tax).plus(freight));
  return { subtotal, discount, tax, freight: roundDecimal(freight), total };
}

/** Amounts are stored positive; a credit memo's are displayed and summed as negative. */
export function applyTypeSign(type: string, amount: string): string {
  return type === 'creditMemo' ? negateAmount(amount) : amount;
}

/** Returns `totals` with the signs that make the displayed amounts add up to `total`. */
export function getSignedTotals(type: string, totals: Totals): Totals {
  return {
    subtotal: applyTypeSign(type, totals.subtotal),
    discount: applyTypeSign(type, negateAmount(totals.discount)),
    tax: applyTypeSign(type, totals.tax),
    freight: applyTypeSign(type, totals.freight),
    total: applyTypeSign(type, totals.total),
  };
}

/** A saved transaction's own totals, and the ERP's total once it is booked. */
export interface SavedTotals {
  type: string;
  totals: Pick<Totals, 'total'>;
  bookedTotal: string | null;
}

export function getFinalTotal({ bookedTotal, totals }: SavedTotals): string {
  return bookedTotal ?? totals.total;
}

export function getDisplayedTotal(record: SavedTotals): string {
  return applyTypeSign(record.type, getFinalTotal(record));
}

/** A booking at the saved total confirms an estimate. Any other is shown beside the saved total. */
export function compareBookedTotal(record: SavedTotals & { isEstimate: boolean }): {
  isEstimate: boolean;
  differingTotal: string | null;
} {
  const { type, totals, bookedTotal, isEstimate } = record;
  if (bookedTotal === null) return { isEstimate, differingTotal: null };
  return Big(bookedTotal).eq(totals.total)
    ? { isEstimate: false, differingTotal: null }
    : { isEstimate, differingTotal: applyTypeSign(type, bookedTotal) };
}
