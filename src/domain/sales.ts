import Big from 'big.js';

import { roundDecimal } from './decimals';

const MONTHS_PER_YEAR = 12;

/** Returns the whole percent by which `amount` exceeds `baseAmount`, or null without a base. */
export function calculateGrowthPercent(amount: string, baseAmount: string): number | null {
  if (Big(baseAmount).lte(0)) return null;
  return Number(roundDecimal(Big(amount).minus(baseAmount).times(100).div(baseAmount), 0));
}

/** Pairs each of the last twelve `months`, consecutive and oldest first, with the year before. */
export function compareWithPreviousYear(months: { month: string; amount: string }[]) {
  return months
    .map((sales, index) => ({
      ...sales,
      previousAmount: months[index - MONTHS_PER_YEAR]?.amount ?? '0',
    }))
    .slice(-MONTHS_PER_YEAR);
}
