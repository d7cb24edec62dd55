import type { Route } from '@playwright/test';

import { CHAI, saveChaiOrder, waitForErpNumber } from '../support/checkoutSteps';
import { addItem, openReview, startOrder, tapMenuAction } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';
import { cancelHeldSubmission, changeRepAccess } from '../support/officeSteps';
import { injectSqliteFault } from '../support/sqliteFaults';

test('before the first sync', async ({ app, t, capture }) => {
  await app.signIn();
  await app.openTab(t('common.tabs.Transactions'));
  await capture('transactions-never-synced');
});

test('a rep who may create nothing', async ({ app, t, capture, server }) => {
  await changeRepAccess(server.url, { permissions: ['view_orders'] });
  await app.signIn();
  await app.runFirstSync();
  await app.openTab(t('common.tabs.Transactions'));
  await capture('transactions-no-permission');
});

test("a portal user's Home", async ({ app, capture }) => {
  await app.signIn('portal');
  await app.runFirstSync();
  await capture('home-portal');
});

test.describe('after the first sync', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await app.runFirstSync();
  });

  test('Home and the list', async ({ app, t, capture, sage }) => {
    await capture('home');
    await app.openTab(t('common.tabs.Transactions'));
    await capture('transactions-empty');
    await app.openTab(t('common.tabs.Home'));

    await saveChaiOrder(app, 'Bayview Café', '14');
    await waitForErpNumber(app);
    await app.tapButton(t('common.done'));

    await startOrder(app, 'Alder Grove Market');
    await addItem(app, CHAI, '3');
    await tapMenuAction(app, t('editor.menu.saveAsDraft'));

    await saveChaiOrder(app, 'Dockside Bakery', '4');
    await app.tapButton(t('checkout.credit.hold'));
    await capture('transaction-held');
    await app.tapButton(t('common.done'));

    await app.setOffline(true);
    await saveChaiOrder(app, 'Cedar Ridge Lodge', '5');
    await capture('transaction-queued');
    await sage.upsertRows('CI_Item', [{ ItemCode: 'TEA-CHAI-6', InactiveItem: 'Y' }]);
    await app.setOffline(false);
    await expect(app.getText(t('transactions.timeline.rejected'))).toBeVisible();
    await capture('transaction-failed');
    await app.tapButton(t('common.done'));
    await capture('home-attention');

    await app.openTab(t('common.tabs.Transactions'));
    await capture('transactions');
    await app.page.getByRole('radio', { name: t('transactions.filters.waiting') }).click();
    await capture('transactions-empty-filter');
    await app.tapButton(t('transactions.showAll'));
    await app.getField(t('transactions.search')).fill('nothing like this');
    await capture('transactions-no-matches');

    await app.getField(t('transactions.search')).fill('alder');
    await app.getRow('Alder Grove Market').click();
    await capture('transaction-draft');
    await app.tapButton(t('common.delete'));
    await capture('transaction-delete');
    await app.tapButton(t('common.cancel'));
    await app.tapButton(t('common.edit'));
    await capture('editor-saved-draft');
  });

  test('loading and failed reads', async ({ app, page, t, capture, captureLoading }) => {
    await injectSqliteFault(page, 'transactions', 'fail');
    await app.openTab(t('common.tabs.Transactions'));
    await capture('transactions-error');

    await page.reload();
    await expect(app.getText(t('home.due.title'))).toBeVisible();
    await injectSqliteFault(page, 'transactions', 'stall');
    await app.openTab(t('common.tabs.Transactions'));
    await captureLoading('transactions-loading');
  });

  test('the repair of a failed order', async ({ app, t, capture, sage }) => {
    await app.setOffline(true);
    await saveChaiOrder(app, 'Cedar Ridge Lodge', '5');
    await sage.upsertRows('CI_Item', [{ ItemCode: 'TEA-CHAI-6', InactiveItem: 'Y' }]);
    await app.setOffline(false);
    await expect(app.getText(t('transactions.timeline.rejected'))).toBeVisible();

    await app.tapButton(t('common.edit'));
    await expect(app.getButton(t('editor.review'))).toBeVisible();
    await capture('editor-refused');
    await openReview(app);
    await expect(app.getText('erp_rejected')).toBeVisible();
    await capture('review-refused');
  });

  test('on the way to the ERP', async ({ app, t, capture, sage, page }) => {
    const pushRoute = new Promise<Route>((resolve) =>
      page.route('**/sync/push', resolve, { times: 1 }),
    );
    await sage.setFaults({ isDown: true });
    await saveChaiOrder(app, 'Alder Grove Market', '2');
    await expect(app.getText(t('transactions.timeline.sending'))).toBeVisible();
    await capture('transaction-sending');

    await (await pushRoute).continue();
    await expect(app.getText(t('transactions.timeline.waitingForErp'))).toBeVisible();
    await capture('transaction-waiting-for-erp');
  });

  test("the office's decision", async ({ app, t, capture, server }) => {
    await saveChaiOrder(app, 'Dockside Bakery', '4');
    await app.tapButton(t('checkout.credit.hold'));
    await app.tapButton(t('transactions.actions.release'));
    await capture('transaction-release');
    await app.tapButton(t('checkout.credit.keepHold'));
    await app.tapButton(t('transactions.actions.askOffice'));
    await expect(app.getText(t('transactions.timeline.heldByOffice'))).toBeVisible();
    await capture('transaction-held-by-office');

    await cancelHeldSubmission(server.url);
    await app.tapButton(t('common.done'));
    await app.getRow(new RegExp(`^${t('home.tiles.sync')}(,|$)`)).click();
    await app.getRow(t('sync.quick.title')).click();
    await app.tapButton(t('common.done'));
    await app.openTab(t('common.tabs.Transactions'));
    await capture('transactions-cancelled');
    await app.getRow(t('transactions.states.cancelled')).click();
    await capture('transaction-cancelled');
  });
});

test('a price that changed after a portal order', async ({ app, t, capture, sage }) => {
  await app.signIn('portal');
  await app.runFirstSync();
  await app.setOffline(true);
  await app.tapButton(t('home.portal.reorder'));
  await app.tapButton(t('editor.due.addAll'));
  await openReview(app);
  await app.tapButton(t('checkout.save.order'));
  await expect(app.getText(t('transactions.timeline.waiting'))).toBeVisible();
  await sage.upsertRows('CI_Item', [{ ItemCode: 'CUP-12-M', StandardUnitPrice: '61.00' }]);
  await app.setOffline(false);
  await expect(app.getButton(t('transactions.actions.acceptPrices'))).toBeVisible();
  await capture('transaction-price-changed');
  await app.tapButton(t('common.done'));
  await app.openTab(t('common.tabs.Transactions'));
  await capture('portal-transactions');
});
