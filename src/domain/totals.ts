import Big from 'big.js';

import { calculateExtension, roundDecimal, sumDecimals, takePercent } from './decimals';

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
  return type === 'creditMemo' ? Big(0).minus(amount).toFixed(2) : amount;
}
