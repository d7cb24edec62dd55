import { buildSubmission } from '@dev/testing/factories';
import { createSyncFixture, loadStates, queueOrders } from '@dev/testing/sync';

import type { SubmissionRow } from '@/lib/api/generated';
import { findTransaction, reopenTransaction } from '@/lib/db/transactions';

const FAILURE = { state: 'failed', erpNumber: null, errorCode: 'erp_rejected' } as const;

const buildResultPage = (overrides: Partial<SubmissionRow>) => ({
  changes: { submissions: [buildSubmission({ id: 'A', ...overrides })] },
});

test("field scenario 24: version 1's failure does not fail version 2", async () => {
  const { api, database, runSync, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A'], { version: 2, sentVersion: 1 });
  api.answerRecord = () => ({ state: 'queued' });
  api.pages.push(buildResultPage({ ...FAILURE, version: 1, revision: 5 }));

  await syncAll();
  expect(await loadStates(database)).toEqual({ A: 'queued' });

  api.pages.push(buildResultPage({ version: 2, revision: 6 }));
  await runSync({ scope: 'transactions', isPullOnly: true });
  expect(await loadStates(database)).toEqual({ A: 'synced 0001184' });
});

test('a pulled result of an older revision is ignored', async () => {
  const { database, syncAll } = await createSyncFixture([
    buildResultPage({ ...FAILURE, revision: 4 }),
  ]);
  await queueOrders(database, ['A'], { state: 'hold', sentVersion: 1, resultRevision: 5 });

  await syncAll();

  expect(await loadStates(database)).toEqual({ A: 'hold' });
});

test('synced is final', async () => {
  const { database, syncAll } = await createSyncFixture([
    buildResultPage({ ...FAILURE, revision: 9 }),
  ]);
  await queueOrders(database, ['A']);

  await syncAll();

  expect(await loadStates(database)).toEqual({ A: 'synced 0001184' });
});

test("a push's answer applies after a restore has lowered the server's revision", async () => {
  const { database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A'], { sentVersion: 1, resultRevision: 900 });

  await syncAll();

  expect(await loadStates(database)).toEqual({ A: 'synced 0001184' });
});

test('a hold that the office booked is synced, and says that a later edit was not', async () => {
  const { database, syncAll } = await createSyncFixture([buildResultPage({ version: 1 })]);
  await queueOrders(database, ['A'], { state: 'hold', version: 2, sentVersion: 1 });

  await syncAll();

  expect(await findTransaction(database, 'A')).toMatchObject({
    state: 'synced',
    errorCode: 'version_conflict',
  });
});

test('a queued edit of a hold that the office booked can no longer be reopened', async () => {
  const { database, runSync } = await createSyncFixture([buildResultPage({ version: 1 })]);
  await queueOrders(database, ['A'], { version: 2, sentVersion: 1 });

  await runSync({ scope: 'transactions', isPullOnly: true });

  expect(await reopenTransaction(database, 'A')).toBeNull();
});
