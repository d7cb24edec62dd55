import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { addItem, openReview, startOrder } from './editorSteps';

export const CHAI = 'Chai Concentrate, case of 6';
export const ESPRESSO = 'Espresso Roast, 5 lb';
export const SYRUP = 'Vanilla Syrup, 750 ml';

export const APPROVED_CARD = '4111 1111 1111 1111';
export const DECLINED_CARD = '4000 0000 0000 0002';

/** Goes from Home to Review with one line of chai at 50.00 each. */
export async function reviewChaiOrder(
  app: AppDriver,
  customerName: string,
  qty: string,
): Promise<void> {
  await startOrder(app, customerName);
  await addItem(app, CHAI, qty);
  await openReview(app);
}

export async function saveChaiOrder(
  app: AppDriver,
  customerName: string,
  qty: string,
): Promise<void> {
  await reviewChaiOrder(app, customerName, qty);
  await app.tapButton(app.t('checkout.save.order'));
}

/** Waits on a transaction's detail for its ERP number. */
export async function waitForErpNumber(app: AppDriver): Promise<string> {
  const step = app.getText(app.t('transactions.timeline.booked', { number: '' }));
  await expect(step).toBeVisible({ timeout: 60_000 });
  return (await step.innerText()).replace(/^.* /, '');
}

export async function fillCard(app: AppDriver, cardNumber: string): Promise<void> {
  await app.openTab(app.t('checkout.payment.methods.card'));
  await app.getField(app.t('checkout.card.number')).fill(cardNumber);
  await app.getField(app.t('checkout.card.expiry')).fill('12/49');
  await app.getField(app.t('checkout.card.securityCode')).fill('737');
}

export async function drawSignature(app: AppDriver, signerName: string): Promise<void> {
  await app.getField(app.t('checkout.signature.signer')).fill(signerName);
  const pad = await app.page.locator('canvas').boundingBox();
  if (!pad) throw new Error('The signature pad is not visible.');
  const { mouse } = app.page;
  await mouse.move(pad.x + 62, pad.y + 150);
  await mouse.down();
  for (let step = 0; step < 60; step += 1) {
    const x = pad.x + 40 + step * 4 + 22 * Math.cos(step / 2);
    await mouse.move(x, pad.y + 150 - (70 - step) * Math.sin(step / 2));
  }
  await mouse.up();
}
