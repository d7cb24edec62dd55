import { pushChanges } from '@/lib/api/generated';
import { transactions } from '@/lib/db/schema';
import { buildPushedTransaction } from '@/lib/sync/pushPayloads';

import { httpAdapter } from './support/Device';
import { submitOrder } from './support/drafts';
import { findDocumentNumbers } from './support/erpDocuments';
import { dropReply } from './support/faultyNetwork';
import { expect, test } from './support/fixtures';

test('field scenario 1: two retries after a lost reply end with the one order', async ({
  deployment: { sage },
  office,
}) => {
  const device = await office.addDevice('rep');
  await submitOrder(device, 'A');
  await sage.setFaults({ droppedReplies: ['CreateSalesOrder'] });
  device.network = dropReply;
  await device.runSync({ scope: 'transactions' });
  device.network = httpAdapter;

  const records = await device.database.select().from(transactions);
  const pushed = records.map((record) => buildPushedTransaction(record, []));
  const body = { customers: [], transactions: pushed, hotlistChanges: [] };
  const [retry] = await Promise.all([
    pushChanges({ client: device.account.client, body }),
    device.syncAll(),
  ]);

  const numbers = await findDocumentNumbers(sage, 'A');
  expect(numbers).toHaveLength(1);
  expect(retry.data.results).toMatchObject([{ state: 'synced', erpNumber: numbers[0] }]);
  expect(await device.loadStates()).toEqual({ A: `synced ${numbers[0]}` });
});

test('field scenario 2: a kill during the push leaves exactly three orders', async ({
  deployment: { sage },
  office,
}) => {
  const device = await office.addDevice('rep');
  for (const po of ['A', 'B', 'C']) await submitOrder(device, po);
  device.network = async (request) => {
    await device.kill();
    return httpAdapter(request);
  };
  await device.runSync({ scope: 'transactions' });

  device.network = httpAdapter;
  await device.launch();
  await device.syncAll();

  const states = await device.loadStates();
  for (const po of ['A', 'B', 'C']) {
    const numbers = await findDocumentNumbers(sage, po);
    expect(numbers).toHaveLength(1);
    expect(states[po]).toBe(`synced ${numbers[0]}`);
  }
});
