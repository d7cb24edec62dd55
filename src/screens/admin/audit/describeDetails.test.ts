import { describeDetails } from './describeDetails';

const formatMoney = (amount: string) => `$${amount}`;

test.each([
  [{ role: 'portal' }, 'Role: Customer portal'],
  [{ permissions: 'create_order, view_stock' }, 'Permissions: Orders, Stock'],
  [{ checkCredit: 'false', salespersonCode: '' }, 'Check credit: Off\nSalesperson: None'],
  [{ localId: 'order-1', exposure: '1100.00' }, 'Exposure: $1100.00'],
])('the details %j read as %j', (details, expectedText) => {
  expect(describeDetails(details, formatMoney)).toBe(expectedText);
});
