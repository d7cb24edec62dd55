import cases from '../../testdata/decimal-input.json';
import { parseDecimalInput, parseLimitedDecimal, QUANTITY_LIMITS } from './decimalInput';

test.each(cases)('reads "$text" on a device with the separator "$decimalSeparator"', (testCase) => {
  expect(parseDecimalInput(testCase.text, testCase.decimalSeparator)).toEqual({
    value: testCase.expectedValue,
    error: testCase.expectedError,
  });
});

test.each([
  ['0', 'zero'],
  ['100000', 'tooLarge'],
  ['0.00001', 'tooPrecise'],
  ['-3', 'invalid'],
])('refuses the quantity %s as %s', (text, expectedError) => {
  expect(parseLimitedDecimal(text, '.', QUANTITY_LIMITS).error).toBe(expectedError);
});

test("drops the minus sign of a credit memo's quantity", () => {
  const limits = { ...QUANTITY_LIMITS, ignoresMinusSign: true };

  expect(parseLimitedDecimal('-3', '.', limits).value).toBe('3');
});
