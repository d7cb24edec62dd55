import { buildBalance } from '@dev/testing/factories';

import { getCustomerStatus } from './customerStatus';

const CUSTOMER = {
  status: 'active',
  isNationalAccount: false,
  pending: null,
  balances: buildBalance(),
} as const;

test.each([
  [null, {}],
  [null, { balance: '5000.00', creditLimit: '0.00' }],
  [null, { balance: '1000.00', creditLimit: '1000.00' }],
  ['pastDue', { pastDue: '0.01' }],
  ['overLimit', { balance: '1000.01', creditLimit: '1000.00', pastDue: '10.00' }],
  ['creditHold', { isOnCreditHold: true, balance: '2000.00', creditLimit: '1000.00' }],
])('the status is %s with the balances %j', (expectedStatus, balances) => {
  expect(getCustomerStatus({ ...CUSTOMER, balances: buildBalance(balances) })).toBe(expectedStatus);
});

test.each([
  ['national', { isNationalAccount: true }],
  ['inactive', { status: 'inactive', isNationalAccount: true }],
  ['pending', { pending: { state: 'queued' } }],
  ['rejected', { pending: { state: 'failed' } }],
  [null, { pending: { state: 'synced' } }],
] as const)('the status is %s for %j', (expectedStatus, facts) => {
  expect(getCustomerStatus({ ...CUSTOMER, ...facts })).toBe(expectedStatus);
});
