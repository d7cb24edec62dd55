import { addItem, openReview, startOrder } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';
import { pausePulls } from '../support/pausePulls';

test('the first sync', async ({ app, page, t, capture }) => {
  await app.signIn();
  await capture('home-never-synced');

  await page.route('**/sync/pull*', (route) => route.abort());
  await app.tapButton(t('sync.all.title'));
  await expect(app.getText(t('errors.server_unreachable'))).toBeVisible();
  await capture('sync-unreachable');

  await page.unrouteAll();
  const resumePulls = await pausePulls(page);
  await app.tapButton(t('common.retry'));
  await capture('sync-running');

  resumePulls();
  await expect(app.getText(t('sync.finished'))).toBeVisible();
  await capture('sync-finished');
});

test('a sync with a sent and a failed order', async ({ app, page, t, sage, capture }) => {
  await page.addInitScript(
    `localStorage.settings = '{"state":{"sendAutomatically":false},"version":0}'`,
  );
  await app.signIn();
  await app.runFirstSync();
  await app.tapButton(t('home.tiles.sync'));
  await capture('sync-choices');
  await app.getRow(t('sync.quick.title')).click();
  await expect(app.getText(t('sync.finished'))).toBeVisible();
  await capture('sync-quick-finished');
  await app.tapButton(t('common.done'));

  await app.setOffline(true);
  for (const item of ['Chai Concentrate, case of 6', 'Oat Milk, case of 12']) {
    await startOrder(app, 'Alder Grove Market');
    await addItem(app, item);
    await openReview(app);
    await app.tapButton(t('checkout.save.order'));
    await expect(app.getText(t('transactions.states.queued'))).toBeVisible();
    await app.tapButton(t('common.back'));
  }
  await app.tapButton(t('home.tiles.sync'));
  await capture('sync-choices-offline');

  await sage.upsertRows('CI_Item', [{ ItemCode: 'MLK-OAT-12', InactiveItem: 'Y' }]);
  await app.setOffline(false);
  await app.getRow(t('sync.all.title')).click();
  await expect(app.getText(t('sync.counts.failed', { count: 1 }))).toBeVisible();
  await capture('sync-failures');
});
