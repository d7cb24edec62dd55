import { expect, test } from '../support/fixtures';

test('the first sync', async ({ app, page, t, capture }) => {
  await app.signIn();
  await capture('home-never-synced');

  await page.route('**/sync/pull*', (route) => route.abort());
  await app.tapButton(t('sync.all.title'));
  await expect(app.getText(t('errors.server_unreachable'))).toBeVisible();
  await capture('sync-unreachable');

  await page.unrouteAll();
  let resumePull = () => {};
  const pause = new Promise<void>((resolve) => (resumePull = resolve));
  await page.route('**/sync/pull*', (route) => pause.then(() => route.continue()));
  await app.tapButton(t('common.retry'));
  await capture('sync-running');

  resumePull();
  await expect(app.getText(t('sync.finished'))).toBeVisible();
  await capture('sync-finished');
});
