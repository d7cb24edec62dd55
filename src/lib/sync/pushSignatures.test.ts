import { buildErrorResponse } from '@dev/api/routes';
import { buildCompanySettings } from '@dev/testing/factories';
import { buildSignatureRecord } from '@dev/testing/signatures';
import { createSyncFixture, loadStates, queueOrders } from '@dev/testing/sync';

import type { Database } from '@/lib/db/database';
import { companySettings, type SignatureRecord, signatures } from '@/lib/db/schema';

async function queueSignedOrder(database: Database, state: SignatureRecord['state']) {
  const signature = buildSignatureRecord({ state, transactionLocalId: 'A', orderNumber: null });
  await database.insert(signatures).values(signature);
  await queueOrders(database, ['A'], { signature });
}

test('a signature is uploaded with its text in UTF-8 and its image as bytes', async () => {
  const { api, database, syncAll } = await createSyncFixture();
  await database.insert(signatures).values(buildSignatureRecord());

  await syncAll();

  const body = api.signatureUploads.get('S');
  expect(body?.toString()).toContain('name="signer"\r\n\r\nLuis Peña\r\n');
  expect(body?.toString('latin1')).toContain('\r\n\r\n\x89PNG\r\n\x1a\n\r\n--signature-S--');
  expect(await database.select().from(signatures)).toMatchObject([{ state: 'synced' }]);
});

test.each([
  [buildErrorResponse(422, 'signature_not_png'), 'failed', 'synced 0001184'],
  [buildErrorResponse(500, 'internal_error'), 'queued', 'synced 0001184'],
  [null, 'queued', 'queued'],
])(
  'the upload response %j leaves the signature %s',
  async (response, expectedState, expectedOrderState) => {
    const { api, database, syncAll } = await createSyncFixture();
    await database.insert(signatures).values(buildSignatureRecord());
    await queueOrders(database, ['A']);
    api.intercept = ({ method }, handle) => (method === 'PUT' ? response : handle());

    await syncAll();

    expect(await database.select().from(signatures)).toMatchObject([{ state: expectedState }]);
    expect(await loadStates(database)).toEqual({ A: expectedOrderState });
  },
);

test.each(['synced', 'failed'] as const)(
  'a %s signature is uploaded again with its queued transaction',
  async (state) => {
    const { api, database, syncAll } = await createSyncFixture();
    await queueSignedOrder(database, state);

    await syncAll();

    expect([...api.signatureUploads.keys()]).toEqual(['S']);
  },
);

test.each([
  [true, 'queued'],
  [false, 'synced 0001184'],
])(
  'with requireSignature %s, an order whose signature met a server error is %s',
  async (requireSignature, expectedState) => {
    const { api, database, syncAll } = await createSyncFixture();
    await database.insert(companySettings).values(buildCompanySettings({ requireSignature }));
    await queueSignedOrder(database, 'queued');
    api.intercept = ({ method }, handle) =>
      method === 'PUT' ? buildErrorResponse(500, 'internal_error') : handle();

    await syncAll();

    expect(await loadStates(database)).toEqual({ A: expectedState });
  },
);
