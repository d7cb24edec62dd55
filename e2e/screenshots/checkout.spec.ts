import {
  APPROVED_CARD,
  CHAI,
  DECLINED_CARD,
  drawSignature,
  ESPRESSO,
  fillCard,
  reviewChaiOrder,
  SYRUP,
  waitForErpNumber,
} from '../support/checkoutSteps';
import { addItem, openReview, startOrder, tapMenuAction } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';
import { changeCompanySettings } from '../support/officeSteps';

test.describe('a rep', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await app.runFirstSync();
  });

  test('payment, signature and confirmation', async ({ app, t, capture, page }, { project }) => {
    await startOrder(app, 'Bayview Café');
    await addItem(app, ESPRESSO, '10');
    await addItem(app, SYRUP, '12');
    await addItem(app, CHAI, '2');
    await openReview(app);
    await expect(app.getText(t('checkout.totals.confirmed'))).toBeVisible();
    await capture('review');

    await app.tapButton(t('checkout.payment.add'));
    await capture('payment-cash');
    await app.openTab(t('checkout.payment.methods.check'));
    await app.getField(t('checkout.payment.amount')).fill('$700');
    await app.tapButton(t('checkout.payment.add'));
    await capture('payment-check-errors');
    await app.openTab(t('checkout.payment.methods.card'));
    await app.tapButton(t('checkout.card.pay'));
    await capture('payment-card-errors');
    await fillCard(app, DECLINED_CARD);
    await app.tapButton(t('checkout.card.pay'));
    await expect(app.getText(t('checkout.payment.results.declined'))).toBeVisible();
    await capture('payment-card-declined');
    await fillCard(app, APPROVED_CARD);
    await app.getField(t('checkout.payment.amount')).fill('200');
    await app.tapButton(t('checkout.card.pay'));

    await app.tapButton(t('checkout.signature.add'));
    await app.tapButton(t('common.done'));
    await capture('signature-errors');
    await drawSignature(app, 'Luis Ortega');
    await capture('signature');
    await app.tapButton(t('common.done'));
    await app.getField(t('checkout.email.title')).click();
    await capture('review-email');
    await app.tapButton(t('common.done'));
    await capture('review-signed');

    await app.tapButton(t('checkout.save.order'));
    await waitForErpNumber(app);
    await capture('transaction-synced');
    await app.getText(t('transactions.facts.email')).scrollIntoViewIfNeeded();
    await capture('transaction-synced-end');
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

  test('recalculation', async ({ app, t, capture, sage }) => {
    await sage.setFaults({ isDown: true });
    await reviewChaiOrder(app, 'Cedar Ridge Lodge', '3');
    await expect(app.getText('erp_unavailable')).toBeVisible();
    await capture('review-recalculation-failed');

    await sage.setFaults({ delaySeconds: 15 });
    await app.tapButton(t('checkout.totals.recalculate'));
    await capture('review-recalculating');

    await sage.setFaults({});
    await sage.upsertRows('CI_Item', [{ ItemCode: 'TEA-CHAI-6', StandardUnitPrice: '52.00' }]);
    await app.tapButton(t('common.back'));
    await openReview(app);
    await expect(app.getButton(t('transactions.actions.acceptPrices'))).toBeVisible();
    await capture('review-price-changed');
  });

  test('payment problems', async ({ app, t, capture, page }) => {
    await app.setOffline(true);
    await reviewChaiOrder(app, 'Alder Grove Market', '3');
    await capture('review-offline');
    await app.tapButton(t('checkout.payment.add'));
    await app.openTab(t('checkout.payment.methods.card'));
    await capture('payment-card-offline');

    await app.setOffline(false);
    await page.route('**/payments/card', (route) => route.abort());
    await fillCard(app, APPROVED_CARD);
    await app.getField(t('checkout.payment.amount')).fill('50');
    await app.tapButton(t('checkout.card.pay'));
    await expect(app.getText(t('checkout.payment.results.pending'))).toBeVisible();
    await capture('payment-card-unknown');
    await app.openTab(t('checkout.payment.methods.cash'));
    await app.tapButton(t('checkout.payment.add'));

    await app.tapButton(t('common.back'));
    await app.tapButton(t('common.quantity.decrease', { name: CHAI }));
    await openReview(app);
    await capture('review-overpaid');
    await app.tapButton(t('checkout.payment.remove'));
    await capture('review-remove-payment');
  });

  test('credit', async ({ app, t, capture, page }) => {
    await reviewChaiOrder(app, 'Dockside Bakery', '4');
    await capture('review-over-limit');
    await app.tapButton(t('checkout.payment.add'));
    await app.openTab(t('checkout.payment.methods.card'));
    await capture('payment-card-over-limit');
    await app.tapButton(t('common.back'));
    await app.tapButton(t('checkout.save.order'));
    await capture('credit-dialog');
    await app.tapButton(t('checkout.credit.hold'));
    await app.tapButton(t('common.done'));

    await reviewChaiOrder(app, 'North Shore Deli', '1');
    await capture('review-credit-hold');
    await app.tapButton(t('checkout.save.order'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture('credit-hold-dialog');
  });

  for (const type of ['quote', 'invoice', 'creditMemo'] as const) {
    test(`the type ${type}`, async ({ app, t, capture }) => {
      const name = type === 'creditMemo' ? 'credit-memo' : type;
      await startOrder(app, 'Cedar Ridge Lodge');
      if (type === 'quote') await app.openTab(t('common.types.quote'));
      else await tapMenuAction(app, t(`editor.menu.changeTo.${type}`));
      await addItem(app, CHAI, '2');
      await addItem(app, 'Paper Cup 12 oz, 1,000', '1');
      await capture(`editor-${name}`);
      await openReview(app);
      await capture(`review-${name}`);
      await app.tapButton(t(`checkout.save.${type}`));
      await waitForErpNumber(app);
      await capture(`transaction-${name}`);
    });
  }
});

test('an administrator, with a required signature', async ({ app, t, capture, server }) => {
  await changeCompanySettings(server.url, { requireSignature: true });
  await app.signIn('admin');
  await app.runFirstSync();
  await reviewChaiOrder(app, 'Dockside Bakery', '4');
  await capture('review-signature-required');

  await app.tapButton(t('checkout.signature.capture'));
  await drawSignature(app, 'Luis Ortega');
  await app.tapButton(t('common.done'));
  await app.tapButton(t('checkout.save.order'));
  await capture('credit-dialog-override');
});
