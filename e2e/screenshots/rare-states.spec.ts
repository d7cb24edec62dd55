import { randomUUID } from 'node:crypto';

import { openAdministration } from '../support/administration';
import { ApiDriver, buildOrder } from '../support/ApiDriver';
import { scanBarcode } from '../support/camera';
import { CHAI } from '../support/checkoutSteps';
import { addItem, openReview, startOrder } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';
import { changeCompanySettings, changeRepAccess, refreshMirrorUntil } from '../support/officeSteps';
import { pausePulls } from '../support/pausePulls';
import { relaunchWithDraft } from '../support/relaunchWithDraft';

test('a barcode that two items share', async ({ app, page, t, sage, server, capture }) => {
  const barcode = '4006381333931';
  await sage.upsertRows(
    'IM_AliasItem',
    ['SYR-VAN', 'COF-ESP-5'].map((ItemCode) => ({ ItemCode, AliasItemNo: barcode, Type: 'G' })),
  );
  await refreshMirrorUntil(server.url, barcode);
  await app.signIn();
  await app.runFirstSync();
  await app.openTab(t('common.tabs.Items'));
  await app.tapButton(t('items.scanner.title'));

  await scanBarcode(page, barcode);

  await expect(app.getText(t('items.scanner.whichItem'))).toBeVisible();
  await capture('scanner-shared-code');
});

test('a customer that a sync removes', async ({ app, page, t, server, capture }) => {
  await app.signIn();
  await app.runFirstSync();
  const resumePulls = await pausePulls(page);
  await changeRepAccess(server.url, { customerScope: 'list', allowedCustomerIds: ['01-ALDER'] });
  await app.getRow(new RegExp(`^${t('home.tiles.sync')}($|,)`)).click();
  await app.getRow(t('sync.all.title')).click();
  await app.tapButton(t('sync.keepWorking'));
  await app.openTab(t('common.tabs.Customers'));
  await app.getRow('Bayview Café').click();

  resumePulls();

  await expect(app.getText(t('customers.missing.title'))).toBeVisible();
  await capture('customer-removed');
});

test('a card payment that a restore lost', async ({ app, t, server, capture }) => {
  const rep = await ApiDriver.signIn(server.url, 'rep');
  const order = buildOrder('01-ALDER');
  const payment = { id: randomUUID(), amount: order.total, lastFourDigits: '1111' };
  await rep.pushOrders({ ...order, cardPayments: [{ ...payment, status: 'approved' }] });
  await openAdministration(app);

  await app.getRow(t('admin.payments.description')).click();

  await capture('administration-payment-recovered');
});

test('a slow, a refused and an unreadable answer', async ({
  app,
  page,
  t,
  capture,
  captureLoading,
}) => {
  await openAdministration(app);
  await page.route('**/admin/audit-log*', () => undefined);
  await app.getRow(t('admin.audit.description')).click();
  await captureLoading('administration-loading');
  await app.tapButton(t('common.back'));

  const refusal = { code: 'permission_denied', message: '', params: {} };
  await page.route('**/admin/sessions', (route) => route.fulfill({ status: 403, json: refusal }));
  await app.getRow(t('admin.devices.description')).click();
  await expect(app.getText(t('common.noPermission.title'))).toBeVisible();
  await capture('administration-no-permission');
  await app.tapButton(t('common.back'));

  await page.route('**/admin/sessions', (route) => route.fulfill({ json: [null] }));
  await app.getRow(t('admin.devices.description')).click();
  await expect(app.getText(t('common.crash.title'))).toBeVisible();
  await capture('crash');
});

test('a hotlist and a missing warehouse in the editor', async ({
  app,
  page,
  t,
  server,
  capture,
}) => {
  const rep = await ApiDriver.signIn(server.url, 'rep');
  const hotlist = { hotlistId: randomUUID(), kind: 'item', name: 'Winter menu', memberId: null };
  const hotlistChanges = [
    { ...hotlist, operation: 'create' },
    ...['SYR-VAN', 'COF-ESP-5'].map((memberId) => ({ ...hotlist, operation: 'add', memberId })),
  ];
  await rep.sendRequest('POST', '/sync/push', { customers: [], transactions: [], hotlistChanges });
  await changeCompanySettings(server.url, { requireWarehouse: true });
  await app.signIn();
  await app.runFirstSync();
  await startOrder(app, 'Alder Grove Market');
  await addItem(app, CHAI);

  await app.tapButton(t('editor.sources.lastPurchases.title'));
  await page.getByRole('radio', { name: t('editor.sources.hotlists.title') }).click();
  await capture('editor-hotlist');

  await relaunchWithDraft(page, (draft) => ({
    ...draft,
    warehouse: '',
    lines: draft.lines.map((line) => ({ ...line, warehouse: '' })),
  }));
  await app.getRow(t('editor.start.resume')).click();
  await openReview(app);
  await expect(app.getText(t('editor.header.warehouseRequired'))).toBeVisible();
  await capture('editor-warehouse-missing');
});
