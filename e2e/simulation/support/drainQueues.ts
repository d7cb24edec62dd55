import { eq, sql } from 'drizzle-orm';

import { refreshCardPayment } from '@/lib/cardPayments';
import { cardPayments } from '@/lib/db/schema';

import type { Device } from './Device';
import { type Environment, expireAttempts, resolvePayments } from './officeActions';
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
    WHERE state = 'queued' AND NOT isInReview AND errorCode IS NOT 'customer_failed'
    UNION SELECT localId FROM pending_customers WHERE state = 'queued'`);
}

/** Syncs without faults until every record has an answer or waits for a person. */
export function drainQueues(environment: Environment, devices: Device[]) {
  async function isDrained(): Promise<boolean> {
    await expireAttempts(environment);
    await resolvePayments(environment);
    for (const device of devices) await checkPendingPayments(device);
    await Promise.all(devices.map((device) => device.syncAll()));
    const deviceRows = await Promise.all(devices.map(listUnansweredRecords));
    const serverRows = await environment.deployment.queryRows(`
      SELECT id FROM submissions
      WHERE state = 'queued' AND error_code IS DISTINCT FROM 'customer_failed'`);
    return deviceRows.flat().length + serverRows.length === 0;
  }
  return waitUntil('every queue is drained', isDrained);
}
