import { addCalendarDays, toCalendarDate } from './dates';
import { sumDecimals } from './decimals';
import { getDisplayedTotal, type SavedTotals } from './totals';

interface Sale extends SavedTotals {
  savedAt: string;
}

interface DailySales {
  date: string;
  amount: string;
  transactionCount: number;
}

export const SALES_DAY_COUNT = 7;

/** Sums each of the last days, oldest first. A quote is no sale, and a credit memo subtracts. */
export function sumDailySales(transactions: Sale[], today: string): DailySales[] {
  const sales = transactions.filter(({ type }) => type !== 'quote');
  return Array.from({ length: SALES_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(today, index + 1 - SALES_DAY_COUNT);
    const amounts = sales
      .filter(({ savedAt }) => toCalendarDate(new Date(savedAt)) === date)
      .map(getDisplayedTotal);
    return { date, amount: sumDecimals(amounts).toFixed(2), transactionCount: amounts.length };
  });
}
