import { roundDecimal, sumDecimals } from './decimals';

/** Consecutive months, oldest first, that end with the current one. */
type MonthlySales = { month: string; amount: string }[];

const MONTHS_PER_YEAR = 12;

/** Pairs each of the last twelve months with the same month a year earlier. */
export function compareWithPreviousYear(months: MonthlySales) {
  return months
    .map((sales, index) => ({
      ...sales,
      previousAmount: months[index - MONTHS_PER_YEAR]?.amount ?? '0',
    }))
    .slice(-MONTHS_PER_YEAR);
}

/**
 * Returns the growth on the year before in whole percent, or null without earlier sales. The
 * current month is left out, because it is incomplete and would always read as a decline.
 */
export function calculateGrowthPercent(months: MonthlySales): number | null {
  const completeMonths = compareWithPreviousYear(months).slice(0, -1);
  const total = sumDecimals(completeMonths.map(({ amount }) => amount));
  const previousTotal = sumDecimals(completeMonths.map(({ previousAmount }) => previousAmount));
  if (previousTotal.lte(0)) return null;
  return Number(roundDecimal(total.minus(previousTotal).times(100).div(previousTotal), 0));
}
