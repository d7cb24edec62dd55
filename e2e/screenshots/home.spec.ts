import { subDays } from 'date-fns';

import { ApiDriver, buildOrder } from '../support/ApiDriver';
import { CHAI, ESPRESSO, reviewChaiOrder, waitForErpNumber } from '../support/checkoutSteps';
import { addItem, startOrder } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';

/** The cases of chai that the rep sells on each of the last seven days, oldest first. */
const DAILY_QUANTITIES = ['14', '25', '18', '31', '12', '27', '37'];

test('Home after a week of sales', async ({ app, page, t, capture }) => {
  test.slow();
  await app.signIn();
  await app.runFirstSync();
  for (const [index, qty] of DAILY_QUANTITIES.entries()) {
    await page.clock.setSystemTime(subDays(new Date(), DAILY_QUANTITIES.length - 1 - index));
    await reviewChaiOrder(app, 'Alder Grove Market', qty);
    await app.tapButton(t('checkout.save.order'));
    await waitForErpNumber(app);
    await app.tapButton(t('common.done'));
  }
  await page.reload();
  await expect(app.getText('$1,850.00')).toBeVisible();
  await capture('home-sales');
});

test('Home with unfinished work', async ({ app, page, t, server, capture }) => {
  await app.signIn();
  await app.runFirstSync();
  const otherDevice = await ApiDriver.signIn(server.url, 'admin');
  await otherDevice.pushOrders(buildOrder('01-ALDER'));
  await expect(app.getButton(new RegExp(`^${t('home.tiles.sync')}, \\d`))).toBeVisible();
  await capture('home-sync-badge');

  await app.setOffline(true);
  await reviewChaiOrder(app, 'Alder Grove Market', '6');
  await app.tapButton(t('checkout.save.order'));
  await expect(app.getText(t('transactions.timeline.waiting'))).toBeVisible();
  await app.tapButton(t('common.done'));
  await app.tapButton(t('common.newTransaction'));
  await capture('customer-picker');
  await app.tapButton(t('common.close'));
  await startOrder(app, 'Bayview Café');
  await addItem(app, ESPRESSO, '10');
  await addItem(app, CHAI, '2');
  await app.tapButton(t('common.back'));
  await expect(app.getText(t('editor.start.resume'))).toBeVisible();
  await capture('home-offline-resume');

  await app.openTab(t('common.tabs.Items'));
  await app.getField(t('items.search')).fill('COF-ESP-5');
  await app.getRow(ESPRESSO).click();
  await capture('item-in-open-transaction');
  await app.tapButton(t('common.back'));

  await app.openTab(t('common.tabs.Home'));
  await app.getRow('Walla Walla').click();
  await expect(app.getButton(t('editor.review'))).toBeVisible();
  // The last purchases open above the editor.
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.back'));
  await expect(app.getText(t('home.attention.draft', { count: 1 }))).toBeVisible();
  await app.getButton(t('common.newTransaction')).scrollIntoViewIfNeeded();
  await capture('home-draft');
});
