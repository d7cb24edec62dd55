import Big from 'big.js';

import { sumDecimals } from './decimals';
import type { TransactionType } from './draft';

export function takesPayment(type: TransactionType): boolean {
  return type === 'order' || type === 'invoice';
}

/** The result is negative when the payments exceed `total`. */
export function calculateAmountDue(total: string, payments: ({ amount: string } | null)[]): string {
  return Big(total)
    .minus(sumDecimals(payments.map((payment) => payment?.amount ?? 0)))
    .toFixed(2);
}
