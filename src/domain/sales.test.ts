import { calculateGrowthPercent, compareWithPreviousYear } from './sales';

function buildMonths(getAmount: (index: number) => string) {
  return Array.from({ length: 24 }, (_, index) => ({
    month: `month-${index}`,
    amount: getAmount(index),
  }));
}

test.each([
  ['1120.00', '1000.00', 12],
  ['750.00', '1000.00', -25],
  ['500.00', '0.00', null],
])('%s a month after %s is a growth of %s percent', (amount, previousAmount, expectedPercent) => {
  const months = buildMonths((index) => (index < 12 ? previousAmount : amount));

  expect(calculateGrowthPercent(months)).toBe(expectedPercent);
});

test('a current month without sales so far is no decline', () => {
  const months = buildMonths((index) => (index === 23 ? '0.00' : '1000.00'));

  expect(calculateGrowthPercent(months)).toBe(0);
});

test('each of the last twelve months is paired with the same month a year earlier', () => {
  const comparisons = compareWithPreviousYear(buildMonths(String));

  expect(comparisons).toHaveLength(12);
  expect(comparisons.at(-1)).toEqual({ month: 'month-23', amount: '23', previousAmount: '11' });
});
