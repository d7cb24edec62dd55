import Big from 'big.js';

import { countDaysBetween } from './dates';

interface DueDocument {
  status: string;
  dueDate: string | null;
  balance: string;
}

/** Returns the days since an order's ship date, a quote's expiry or an invoice's due date, or 0. */
export function countOverdueDays({ status, dueDate, balance }: DueDocument, today: string): number {
  if (!dueDate || status === 'unposted' || Big(balance).lte(0)) return 0;
  return Math.max(0, countDaysBetween(dueDate, today));
}
