import { randomUUID } from 'node:crypto';

import { listSignatures, listUnresolvedPayments, resolvePayment } from '@/lib/api/generated';
import { payByCard } from '@/lib/cardPayments';
import * as schema from '@/lib/db/schema';
import { queueOrderSignature } from '@/lib/db/signatures';
import { requeueTransaction } from '@/lib/db/transactions';

import { checkMirror } from './support/checkMirror';
import type { Deployment } from './support/Deployment';
import { httpAdapter, requestSession } from './support/Device';
import { APPROVED_CARD_NUMBER, buildCard, buildSignature, submitOrder } from './support/drafts';
import { findDocumentNumbers } from './support/erpDocuments';
import { dropReply } from './support/faultyNetwork';
import { expect, test } from './support/fixtures';
import type { Office } from './support/Office';

async function restoreAndReset(deployment: Deployment, office: Office, dumpPath: string) {
  await deployment.killServers();
  await deployment.restoreDatabase(dumpPath);
  await deployment.runCommand(['reset-sync']);
  await deployment.startServers();
  await office.signIn();
  await office.waitForFullScan();
}

test('after a restore, no order is lost or doubled and the device equals the mirror', async ({
  deployment,
  office,
}) => {
  const device = await office.addDevice('rep');
  const dumpPath = await deployment.dumpDatabase();
  await submitOrder(device, 'ANSWERED');
  await device.syncAll();
  await submitOrder(device, 'UNANSWERED');
  device.network = dropReply;
  await device.runSync({ scope: 'all' });
  device.network = httpAdapter;
  await submitOrder(device, 'UNSENT');

  await restoreAndReset(deployment, office, dumpPath);
  expect((await device.runSync({ scope: 'all' })).error?.code).toBe('session_expired');
  await device.signIn();
  await device.syncAll();

  const states = await device.loadStates();
  const documents = await device.database.select().from(schema.documents);
  for (const po of ['ANSWERED', 'UNANSWERED', 'UNSENT']) {
    const numbers = await findDocumentNumbers(deployment.sage, po);
    expect(numbers).toHaveLength(1);
    expect(states[po]).toBe(`synced ${numbers[0]}`);
    expect(documents.filter((document) => document.po === po)).toHaveLength(1);
  }
  expect(await checkMirror(deployment, [device])).toEqual([]);
});

test('a hold that the office releases after a restore reaches the device as synced', async ({
  deployment,
  office,
}) => {
  const device = await office.addDevice('rep');
  const localId = await submitOrder(device, 'HELD', '01-NSHORE');
  await requeueTransaction(device.database, localId);
  await device.syncAll();
  const dumpPath = await deployment.dumpDatabase();
  // These results raise the device's revision above any that the release could get from the dump.
  for (let retryCount = 0; retryCount < 5; retryCount++) {
    await requeueTransaction(device.database, localId);
    await device.syncAll();
  }
  await restoreAndReset(deployment, office, dumpPath);
  await device.signIn();

  await office.resolveSubmission({ id: localId, version: 2 }, { action: 'release' });
  await expect.poll(() => office.listSubmissions()).toEqual([]);
  await device.syncAll();

  const [number] = await findDocumentNumbers(deployment.sage, 'HELD');
  expect(await device.loadStates()).toEqual({ HELD: `synced ${number}` });
});

test('an order whose card payment a restore lost is booked with it, after one charge', async ({
  deployment,
  office,
}) => {
  const { sage } = deployment;
  const device = await office.addDevice('rep');
  const dumpPath = await deployment.dumpDatabase();
  const localId = await submitOrder(device, 'PAID');
  const idempotencyKey = randomUUID();
  const card = buildCard(APPROVED_CARD_NUMBER);
  await payByCard(device.account, { localId, idempotencyKey, amount: '75.00', card });
  await restoreAndReset(deployment, office, dumpPath);
  await device.signIn();

  await device.syncAll();
  expect(await findDocumentNumbers(sage, 'PAID')).toEqual([]);
  const { data: payments } = await listUnresolvedPayments({ client: office.client });
  expect(payments).toMatchObject([{ amount: '75.00', lastFourDigits: '1111', isRecovered: true }]);
  const [authorization] = await sage.findRows('CardAuthorization', {});
  const gatewayTransactionId = authorization?.CreditCardTransactionID;
  const authorizationNumber = authorization?.CreditCardAuthorizationNo;
  await resolvePayment({
    client: office.client,
    path: { payment_id: idempotencyKey },
    body: { outcome: 'approved', authorizationNumber, gatewayTransactionId },
  });
  await expect.poll(() => office.listSubmissions()).toEqual([]);
  await device.syncAll();

  const [number] = await findDocumentNumbers(sage, 'PAID');
  expect(await device.loadStates()).toEqual({ PAID: `synced ${number}` });
  expect(await sage.findRows('SO_SalesOrderPayment', { SalesOrderNo: `${number}` })).toMatchObject([
    { TransactionAmt: '75.00', CreditCardTransactionID: gatewayTransactionId },
  ]);
  expect(await sage.findRows('CardAuthorization', {})).toHaveLength(1);
});

test('a user who is created again after a restore keeps the id that names their database', async ({
  deployment,
  office,
}) => {
  const dumpPath = await deployment.dumpDatabase();
  const { user } = await requestSession(await office.addUser('rep'));
  await restoreAndReset(deployment, office, dumpPath);

  const session = await requestSession(await office.addUser('rep'));

  expect(session.user.id).toBe(user.id);
});

test('a hold that a restore lost reaches the office again', async ({ deployment, office }) => {
  const device = await office.addDevice('rep');
  const dumpPath = await deployment.dumpDatabase();
  const localId = await submitOrder(device, 'HELD', '01-NSHORE');
  await requeueTransaction(device.database, localId);
  await device.syncAll();
  await restoreAndReset(deployment, office, dumpPath);
  await device.signIn();

  await device.syncAll();

  expect(await office.listSubmissions()).toMatchObject([{ id: localId, state: 'hold' }]);
});

test('a signature that a restore lost is uploaded again', async ({ deployment, office }) => {
  const device = await office.addDevice('rep');
  const dumpPath = await deployment.dumpDatabase();
  const signature = buildSignature('548.00');
  const order = { customerId: '01-BAYVIEW', orderNumber: '0020011' };
  await queueOrderSignature(device.database, order, signature);
  await device.syncAll();
  await restoreAndReset(deployment, office, dumpPath);
  await device.signIn();

  await device.syncAll();

  const { data: page } = await listSignatures({ client: office.client });
  expect(page.signatures).toMatchObject([{ id: signature.id, signer: 'Luis Ortega' }]);
});
