import {
  CHAI,
  ESPRESSO,
  reviewChaiOrder,
  saveChaiOrder,
  waitForErpNumber,
} from '../support/checkoutSteps';
import { addItem, openReview, startOrder } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';
import { relaunchWithDraft } from '../support/relaunchWithDraft';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
});

test('an outdated, an incomplete and an unreadable draft', async ({ app, page, t, capture }) => {
  await startOrder(app, 'Alder Grove Market');
  await addItem(app, CHAI);
  await addItem(app, ESPRESSO);
  await relaunchWithDraft(page, (draft) => ({
    ...draft,
    orderDate: '2026-01-05',
    shipDate: '2026-01-08',
    salespersonCode: '',
    lines: draft.lines.map((line) => ({ ...line, unitPrice: '45.00' })),
  }));
  await app.getRow(t('editor.start.resume')).click();
  await expect(app.getButton(t('editor.notices.dismiss'))).toBeVisible();
  await capture('editor-notices');
  await openReview(app);
  await expect(app.getText(t('errors.salesperson_required'))).toBeVisible();
  await capture('editor-header-incomplete');

  await relaunchWithDraft(page, () => null);
  await expect(app.getText(t('editor.start.restoreFailed'))).toBeVisible();
  await capture('editor-restore-failed');
});

test('a customer without a number', async ({ app, t, capture }) => {
  await app.setOffline(true);
  await app.openTab(t('common.tabs.Customers'));
  await app.tapButton(t('customers.form.new'));
  await app.getField(t('customers.fields.name')).fill('Hilltop Provisions');
  await app.tapButton(t('customers.form.save'));
  await app.tapButton(t('common.newTransaction'));
  await app.tapButton(t('editor.sources.lastPurchases.title'));
  await capture('editor-last-purchases-empty');

  await app.tapButton(t('common.back'));
  await addItem(app, CHAI);
  await openReview(app);
  await expect(app.getText(t('checkout.totals.newCustomer'))).toBeVisible();
  await capture('review-new-customer');
});

test('a payment that locks the type', async ({ app, t, capture }) => {
  await reviewChaiOrder(app, 'Alder Grove Market', '2');
  await app.tapButton(t('checkout.payment.add'));
  await app.getField(t('checkout.payment.amount')).fill('40');
  await app.tapButton(t('checkout.payment.add'));
  await expect(app.getText(t('checkout.payment.amountDue'))).toBeVisible();
  await app.tapButton(t('common.back'));
  await app.openTab(t('common.types.quote'));
  await capture('editor-locked-by-payment');
});

test('the review of a quote conversion', async ({ app, page, t, capture }) => {
  await app.tapButton(t('home.tiles.openOrders'));
  await page.getByRole('radio', { name: t('documents.filters.quotes') }).click();
  await app.getRow('Bayview Café').click();
  await app.tapButton(t('documents.convertQuote'));
  await openReview(app);
  await expect(app.getText(t('checkout.totals.quote'))).toBeVisible();
  await capture('review-quote-conversion');
});

test('a booked total that differs', async ({ app, t, capture, sage }) => {
  await app.setOffline(true);
  await startOrder(app, 'Dockside Bakery');
  await addItem(app, 'Paper Cup 12 oz, 1,000');
  await openReview(app);
  await app.tapButton(t('checkout.save.order'));
  await expect(app.getText(t('transactions.timeline.waiting'))).toBeVisible();
  await sage.upsertRows('AR_Customer', [
    { ARDivisionNo: '01', CustomerNo: 'DOCK', TaxSchedule: 'WA' },
  ]);
  await app.setOffline(false);
  await waitForErpNumber(app);
  await app.getText(t('transactions.facts.date')).scrollIntoViewIfNeeded();
  await capture('transaction-total-differs');
});

test('an unknown outcome', async ({ app, t, capture, sage }) => {
  // The failing table keeps the worker from finding the order before its comment changes.
  await sage.setFaults({
    droppedReplies: ['CreateSalesOrder'],
    failingTables: ['SO_SalesOrderHeader'],
  });
  await saveChaiOrder(app, 'Dockside Bakery', '1');
  await expect(app.getText(t('transactions.timeline.waitingForErp'))).toBeVisible();
  const [order] = await sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'DOCK' });
  await sage.upsertRows('SO_SalesOrderHeader', [{ ...order, Comment: 'Call first' }]);
  await sage.setFaults({});
  await expect(app.getText(t('errors.outcome_unknown'))).toBeVisible({ timeout: 90_000 });
  await capture('transaction-in-review');
});
