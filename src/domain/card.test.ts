import { formatCardExpiry, formatCardNumber, parseCardExpiry, parseCardNumber } from './card';

test.each([
  '4111111111111111',
  ' 4111 1111 1111 1111 ',
  '4111-1111-1111-1111',
  '４１１１\u00a01111–1111 1111',
])('reads the card number "%s"', (text) => {
  expect(parseCardNumber(text)).toBe('4111111111111111');
});

test.each(['4111111111111112', '4111', ''])('refuses the card number "%s"', (text) => {
  expect(parseCardNumber(text)).toBeNull();
});

test.each(['0327', '327', '3/27', '03 / 2027', '03-27', '０３／２７'])(
  'reads the expiry "%s"',
  (text) => {
    expect(parseCardExpiry(text, '2027-03-31')).toEqual({ expiryMonth: 3, expiryYear: 2027 });
  },
);

test.each(['02/27', '13/29', '2029'])('refuses the expiry "%s"', (text) => {
  expect(parseCardExpiry(text, '2027-03-31')).toBeNull();
});

test.each([
  ['4111', '4111'],
  ['41111', '4111 1'],
  ['4111-1111-1111-1111', '4111 1111 1111 1111'],
  ['3782', '3782'],
  ['378282246310005', '3782 822463 10005'],
])('formats the card number "%s" as "%s"', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

test.each([
  ['12', '12'],
  ['122', '12/2'],
  ['0329', '03/29'],
  ['329', '3/29'],
  ['1/29', '1/29'],
])('formats the expiry "%s" as "%s"', (text, expectedText) => {
  expect(formatCardExpiry(text)).toBe(expectedText);
});
