import { expect } from '@playwright/test';

import { type ApiDriver, buildOrder } from './ApiDriver';
import type { AppDriver } from './AppDriver';
import type { SageControl } from './SageControl';

export async function openSettings(app: AppDriver): Promise<void> {
  await app.tapButton(app.t('home.openSettings'));
}

/** Starts on Settings. */
export async function signOut(app: AppDriver): Promise<void> {
  const name = app.t('settings.signOut.label');
  await app.tapButton(name);
  await app.page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function openAdministration(app: AppDriver): Promise<void> {
  await app.signIn('admin');
  await openSettings(app);
  await app.getRow(app.t('admin.title')).click();
  await expect(app.getText(app.t('admin.groups.manage'))).toBeVisible();
}

/** Loses the reply to an order's creation, and overwrites its comment. Returns its number. */
export async function createOrderInReview(rep: ApiDriver, sage: SageControl): Promise<string> {
  const order = { ...buildOrder('01-ALDER', 3), po: 'LOST-REPLY' };
  // The failing table keeps the worker from finding the order before the comment changes.
  await sage.setFaults({
    droppedReplies: ['CreateSalesOrder'],
    failingTables: ['SO_SalesOrderHeader'],
  });
  await rep.pushOrders(order);
  const [header] = await sage.findRows('SO_SalesOrderHeader', { CustomerPONo: order.po });
  const number = header?.SalesOrderNo;
  if (!number) throw new Error('The stand-in has no order with the PO number LOST-REPLY.');
  await sage.upsertRows('SO_SalesOrderHeader', [{ SalesOrderNo: number, Comment: 'Call first' }]);
  await sage.setFaults({});
  await expect.poll(async () => (await rep.pushOrders(order)).results[0]?.state).toBe('review');
  return number;
}

export async function createPendingPayment(rep: ApiDriver, sage: SageControl): Promise<void> {
  await sage.setFaults({ droppedReplies: ['PreAuthorizeCreditCard'] });
  await rep.chargeCard(buildOrder('01-ALDER', 2));
}
