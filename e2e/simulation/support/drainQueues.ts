import { eq, sql } from 'drizzle-orm';

import { refreshCardPayment } from '@/lib/cardPayments';
import { cardPayments } from '@/lib/db/schema';

import type { Device } from './Device';
import {
  type Environment,
  expireAttempts,
  resolvePayments,
  resolveSubmissions,
} from './officeActions';
import { waitUntil } from './waitUntil';

async function checkPendingPayments({ account, database }: Device): Promise<void> {
  const isPending = eq(cardPayments.status, 'pending');
  for (const attempt of await database.select().from(cardPayments).where(isPending)) {
    await refreshCardPayment(account, attempt);
  }
}

export function listUnansweredRecords({ database }: Device): Promise<unknown[]> {
  return database.all(sql`
    SELECT localId FROM transactions
    WHERE state = 'queued' AND errorCode IS NOT 'customer_failed'
    UNION SELECT localId FROM pending_customers WHERE state = 'queued'`);
}

/** Syncs without faults, and ends every review, until no record waits for the server. */
export function drainQueues(environment: Environment, devices: Device[]): Promise<void> {
  return waitUntil('every queue is drained', async () => {
    await expireAttempts(environment);
    await resolvePayments(environment);
    await resolveSubmissions(environment, ['review']);
    const serverRows = await environment.deployment.queryRows(`
      SELECT id FROM submissions WHERE state IN ('queued', 'review')
      UNION SELECT id FROM card_payments WHERE status = 'pending'`);
    for (const device of devices) await checkPendingPayments(device);
    await Promise.all(devices.map((device) => device.syncAll()));
    const deviceRows = await Promise.all(devices.map(listUnansweredRecords));
    return serverRows.length + deviceRows.flat().length === 0;
  });
}
