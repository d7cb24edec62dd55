import { CHAI } from '../support/checkoutSteps';
import { addItem, openReview, startOrder } from '../support/editorSteps';
import { test } from '../support/fixtures';
import { refreshMirrorUntil } from '../support/officeSteps';

const LONG_NAME = 'Aberdeen Cooperative Wholesale Grocers Association';

test('a 50-character name and seven-digit amounts', async ({ app, t, capture, sage, server }) => {
  const customerKey = { ARDivisionNo: '01', CustomerNo: 'ALDER' };
  await sage.upsertRows('AR_Customer', [
    { ...customerKey, CustomerName: LONG_NAME, CreditLimit: '2500000' },
  ]);
  await sage.upsertRows('AR_OpenInvoice', [
    {
      ...customerKey,
      InvoiceNo: '0999999',
      InvoiceType: 'IN',
      InvoiceDate: '2026-01-05',
      InvoiceDueDate: '2026-02-04',
      NonTaxableAmt: '1234567.89',
      Balance: '1234567.89',
    },
  ]);
  await refreshMirrorUntil(server.url, '1234567.89');

  await app.signIn();
  await app.runFirstSync();
  await app.openTab(t('common.tabs.Customers'));
  await capture('extreme-customers');
  await app.getRow(LONG_NAME).click();
  await capture('extreme-customer');
  await app.tapButton(t('common.back'));
  await app.openTab(t('common.tabs.Home'));
  await app.tapButton(t('home.tiles.openInvoices'));
  await capture('extreme-invoices');
  await app.tapButton(t('common.back'));

  await startOrder(app, LONG_NAME);
  await addItem(app, CHAI, '99999');
  await capture('extreme-editor');
  await openReview(app);
  await capture('extreme-review');
  await app.tapButton(t('checkout.save.order'));
  await capture('extreme-credit');
  await app.tapButton(t('checkout.credit.hold'));
  await capture('extreme-transaction');
  await app.tapButton(t('common.done'));
  await capture('extreme-home');
  await app.openTab(t('common.tabs.Transactions'));
  await capture('extreme-transactions');
});
