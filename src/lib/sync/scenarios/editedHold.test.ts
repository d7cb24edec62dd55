import { createTestDatabase } from '@dev/testing/database';
import { buildSubmission, buildTransaction } from '@dev/testing/factories';

import { transactions } from '@/lib/db/schema';
import { findTransaction, reopenTransaction } from '@/lib/db/transactions';

import { applySubmissions } from '../applySubmission';

const HELD_ORDER = buildTransaction({ state: 'hold', sentVersion: 1, resultRevision: 1 });

test.each([
  ['hold', { state: 'draft' }],
  ['queued', { state: 'draft' }],
  ['synced', { state: 'synced', errorCode: 'version_conflict' }],
] as const)('the result %s for a hold that is being edited gives %j', async (state, expected) => {
  const database = await createTestDatabase();
  await database.insert(transactions).values(HELD_ORDER);
  await reopenTransaction(database, HELD_ORDER.localId);

  await applySubmissions(database, [buildSubmission({ state, revision: 2 })]);

  expect(await findTransaction(database, HELD_ORDER.localId)).toMatchObject(expected);
});
