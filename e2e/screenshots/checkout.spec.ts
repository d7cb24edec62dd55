import {
  CHAI,
  drawSignature,
  ESPRESSO,
  fillCard,
  reviewChaiOrder,
  SYRUP,
  waitForErpNumber,
} from '../support/checkoutSteps';
import { addItem, openReview, startOrder } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';

test('review, payment and signature', async ({ app, t, capture, page }, { project }) => {
  await app.signIn();
  await app.runFirstSync();
  await startOrder(app, 'Bayview Café');
  await addItem(app, ESPRESSO, '10');
  await addItem(app, SYRUP, '12');
  await addItem(app, CHAI, '2');
  await openReview(app);
  await expect(app.getText(t('checkout.totals.confirmed'))).toBeVisible();
  await capture('review');

  await app.tapButton(t('checkout.payment.add'));
  await app.openTab(t('checkout.payment.methods.check'));
  await app.tapButton(t('checkout.payment.add'));
  await capture('payment-check');
  await fillCard(app, '4000 0000 0000 0002');
  await app.tapButton(t('checkout.card.pay'));
  await expect(app.getText(t('checkout.payment.results.declined'))).toBeVisible();
  await capture('payment-card-declined');
  await fillCard(app, '4111 1111 1111 1111');
  await app.getField(t('checkout.payment.amount')).fill('200');
  await app.tapButton(t('checkout.card.pay'));

  await app.tapButton(t('checkout.signature.add'));
  await drawSignature(app, 'Luis Ortega');
  await capture('signature');
  await app.tapButton(t('common.done'));
  await capture('review-signed');

  await app.tapButton(t('checkout.save.order'));
  await waitForErpNumber(app);
  await capture('transaction-synced');
  await app.tapButton(t('checkout.pdf.title'));
  await capture('confirmation-menu');
  const popup = page.waitForEvent('popup');
  await app.tapButton(t('checkout.pdf.print'));
  const confirmation = await popup;
  await expect(confirmation.locator('h1')).toBeVisible();
  await confirmation.pdf({
    path: `screenshots/${project.name}/confirmation.pdf`,
    printBackground: true,
  });
});

test('Home and Transactions', async ({ app, t, capture, sage }) => {
  await app.signIn();
  await app.runFirstSync();
  await capture('home');
  await app.openTab(t('common.tabs.Transactions'));
  await capture('transactions-empty');
  await app.openTab(t('common.tabs.Home'));

  async function saveChaiOrder(customerName: string, qty: string) {
    await reviewChaiOrder(app, customerName, qty);
    await app.tapButton(t('checkout.save.order'));
  }

  await saveChaiOrder('Bayview Café', '14');
  await waitForErpNumber(app);
  await app.tapButton(t('common.done'));

  await saveChaiOrder('Dockside Bakery', '4');
  await capture('credit-dialog');
  await app.tapButton(t('checkout.credit.hold'));
  await capture('transaction-held');
  await app.tapButton(t('common.done'));

  await app.setOffline(true);
  await saveChaiOrder('Cedar Ridge Lodge', '5');
  await capture('transaction-queued');
  await sage.upsertRows('CI_Item', [{ ItemCode: 'TEA-CHAI-6', InactiveItem: 'Y' }]);
  await app.setOffline(false);
  await expect(app.getText(t('transactions.timeline.rejected'))).toBeVisible();
  await capture('transaction-failed');
  await app.tapButton(t('common.done'));
  await capture('home-attention');
  await app.openTab(t('common.tabs.Transactions'));
  await capture('transactions');
});

test("a portal user's Home", async ({ app, capture }) => {
  await app.signIn('portal');
  await app.runFirstSync();
  await capture('home-portal');
});
