import { expect, test } from '../support/fixtures';
import { changeRepAccess } from '../support/officeSteps';
import { pausePulls } from '../support/pausePulls';
import { injectSqliteFault } from '../support/sqliteFaults';

test('loading and failed reads', async ({ app, page, t, capture, captureLoading }) => {
  await app.signIn();
  await app.runFirstSync();
  await injectSqliteFault(page, 'contacts', 'fail');
  await app.tapButton(t('home.tiles.contacts'));
  await capture('lookup-error');

  await page.reload();
  await app.openTab(t('common.tabs.Customers'));
  await injectSqliteFault(page, 'contacts', 'stall');
  await app.getRow('Bayview Café').click();
  await captureLoading('customer-loading');

  await page.reload();
  await expect(app.getText(t('home.due.title'))).toBeVisible();
  await injectSqliteFault(page, 'items', 'stall');
  await app.openTab(t('common.tabs.Items'));
  await captureLoading('items-loading');
});

test('a rep without customers or items', async ({ app, page, t, server, capture }) => {
  await changeRepAccess(server.url, {
    customerScope: 'list',
    allowedCustomerIds: [],
    permissions: ['create_order', 'view_orders', 'view_invoices', 'view_contacts'],
  });
  await app.signIn();
  await app.runFirstSync();
  await capture('home-no-data');
  for (const [tile, name] of [
    ['contacts', 'contacts-no-data'],
    ['openOrders', 'open-orders-no-data'],
    ['openInvoices', 'open-invoices-no-data'],
  ] as const) {
    await app.tapButton(t(`home.tiles.${tile}`));
    await capture(name);
    await app.tapButton(t('common.back'));
  }
  await app.openTab(t('common.tabs.Customers'));
  await page.getByRole('radio', { name: t('customers.filters.all') }).click();
  await capture('customers-no-data');
  await app.openTab(t('common.tabs.Items'));
  await capture('items-no-data');
});

test('a permission that a sync withdraws', async ({ app, page, t, server, capture }) => {
  await app.signIn();
  await app.runFirstSync();
  const resumePulls = await pausePulls(page);
  await changeRepAccess(server.url, { permissions: ['view_all_items'] });
  await app.getRow(new RegExp(`^${t('home.tiles.sync')}($|,)`)).click();
  await app.getRow(t('sync.all.title')).click();
  await app.tapButton(t('sync.keepWorking'));
  await app.tapButton(t('home.tiles.contacts'));

  resumePulls();
  await expect(app.getText(t('common.noPermission.title'))).toBeVisible();
  await capture('contacts-no-permission');
  await app.tapButton(t('common.back'));
  await capture('home-no-permissions');
});
