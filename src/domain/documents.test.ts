import { buildDocument } from '@dev/testing/customerFactories';

import { countOverdueDays } from './documents';

test.each([
  [{ dueDate: '2027-03-01' }, 11],
  [{ dueDate: '2027-03-12' }, 0],
  [{ dueDate: null }, 0],
  [{ dueDate: '2027-03-01', balance: '0.00' }, 0],
  [{ dueDate: '2027-03-01', balance: '-20.00' }, 0],
  [{ dueDate: '2027-03-01', status: 'unposted' }, 0],
] as const)('on March 12, a document with %j is %i days overdue', (columns, expectedDays) => {
  expect(countOverdueDays(buildDocument(columns), '2027-03-12')).toBe(expectedDays);
});
