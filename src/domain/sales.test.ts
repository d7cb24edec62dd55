import { calculateGrowthPercent, compareWithPreviousYear } from './sales';

test.each([
  ['18480.00', '16500.00', 12],
  ['750.00', '1000.00', -25],
  ['500.00', '0.00', null],
])('%s against %s is a growth of %s percent', (amount, baseAmount, expectedPercent) => {
  expect(calculateGrowthPercent(amount, baseAmount)).toBe(expectedPercent);
});

test('each of the last twelve months is paired with the same month a year earlier', () => {
  const months = Array.from({ length: 24 }, (_, index) => ({
    month: `month-${index}`,
    amount: String(index),
  }));

  const comparisons = compareWithPreviousYear(months);

  expect(comparisons).toHaveLength(12);
  expect(comparisons.at(-1)).toEqual({ month: 'month-23', amount: '23', previousAmount: '11' });
});
