import * as schema from '@/lib/db/schema';
import { requeueTransaction } from '@/lib/db/transactions';

import { checkMirror } from './support/checkMirror';
import type { Deployment } from './support/Deployment';
import { httpAdapter } from './support/Device';
import { submitOrder } from './support/drafts';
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
