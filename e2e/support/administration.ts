import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { PushedTransaction } from '../../src/lib/api/generated';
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

async function renderSignatureImage(page: Page): Promise<Blob> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 240 });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context.');
    context.lineWidth = 5;
    context.stroke(
      new Path2D('M40 150C140 -40 150 30 90 170S260 20 240 130S400 40 380 130L560 90'),
    );
    return canvas.toDataURL();
  });
  return (await fetch(dataUrl)).blob();
}

export async function pushSignedOrder(
  page: Page,
  rep: ApiDriver,
  order: PushedTransaction,
): Promise<void> {
  const signedOrder = { ...order, signatureId: randomUUID() };
  await rep.uploadSignature(signedOrder, await renderSignatureImage(page));
  await rep.pushOrders(signedOrder);
}
