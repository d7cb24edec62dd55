import { buildCustomerFields } from '@dev/testing/customerFactories';

import { i18n } from '@/locales';

import { buildCustomerSchema } from './customerSchema';

const schema = buildCustomerSchema(i18n.getFixedT('en'));

test.each([
  [{ name: '  Hilltop \t Provisions\n' }, { name: 'Hilltop Provisions' }],
  [{ name: `${'a'.repeat(50)} ` }, { name: 'a'.repeat(50) }],
  [{ addressState: 'or ' }, { addressState: 'OR' }],
  [{ zip: 'v6b 1a1' }, { zip: 'V6B 1A1' }],
  [{ email: 'a@example.com; b@example.com' }, { email: 'a@example.com; b@example.com' }],
])('%j is saved as %j', (typedFields, expectedFields) => {
  expect(schema.parse(buildCustomerFields(typedFields))).toMatchObject(expectedFields);
});

test.each([
  ['name', '  ', "Enter the customer's name."],
  ['name', 'a'.repeat(51), 'Sage 100 takes at most 50 characters here.'],
  ['address1', 'a'.repeat(41), 'Sage 100 takes at most 40 characters here.'],
  ['city', 'a'.repeat(31), 'Sage 100 takes at most 30 characters here.'],
  ['zip', '97103-12345', 'Sage 100 takes at most 10 characters here.'],
  ['addressState', 'Oregon', 'Use the two-letter code, such as OR.'],
  ['country', 'Canada', 'Use the three-letter code, such as USA.'],
  ['phone', 'ask Luis', 'Enter a phone number, such as 503 555 0142.'],
  ['email', 'orders@hilltop', 'Enter an address such as name@example.com.'],
  ['salespersonCode', '', 'Choose a salesperson.'],
])('%s refuses %j', (field, text, expectedMessage) => {
  const { error } = schema.safeParse(buildCustomerFields({ [field]: text }));

  expect(error?.issues).toMatchObject([{ path: [field], message: expectedMessage }]);
});
