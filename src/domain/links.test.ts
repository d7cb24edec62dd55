import { buildPhoneLink, parseSafeLink, splitEmailAddresses } from './links';

test.each([
  ['https://example.com/a?b=1', 'https://example.com/a?b=1'],
  [' HTTP://example.com/Spec Sheet.pdf ', 'http://example.com/Spec%20Sheet.pdf'],
  ['www.example.com', 'https://www.example.com'],
  ['mailto:ap@example.com', 'mailto:ap@example.com'],
  ['tel:+15035550142', 'tel:+15035550142'],
])('the extra field %j opens %j', (value, expectedUrl) => {
  expect(parseSafeLink(value)).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'file:///documents/prices.pdf',
  'intent://scan#Intent;end',
  'see https://example.com',
  'https://',
  'Route 7',
])('the extra field %j stays text', (value) => {
  expect(parseSafeLink(value)).toBeNull();
});

test.each([
  ['(503) 555-0142', 'tel:5035550142'],
  ['+1 503.555.0142', 'tel:+15035550142'],
  ['503–555–0142', 'tel:5035550142'],
  ['503-555-0142 x12', 'tel:5035550142,12'],
  ['503-555-0142, Ext. 12', 'tel:5035550142,12'],
  ['Cell: 503 555 0142 / 503 555 0143', 'tel:5035550142'],
  ['503/555-0142', 'tel:5035550142'],
  ['none', null],
  ['', null],
])('the phone %j dials %j', (phone, expectedLink) => {
  expect(buildPhoneLink(phone)).toBe(expectedLink);
});

test('an e-mail field with several addresses gives each of them', () => {
  expect(splitEmailAddresses('a@example.com; b@example.com,c@example.com')).toEqual([
    'a@example.com',
    'b@example.com',
    'c@example.com',
  ]);
});
