import { denyCamera, scanBarcode } from '../support/camera';
import { expect, test } from '../support/fixtures';

test('items', async ({ app, page, t, capture }) => {
  const searchField = app.getField(t('items.search'));
  async function openItem(code: string) {
    await searchField.fill(code);
    await searchField.press('Enter');
  }

  await app.signIn();
  await app.openTab(t('common.tabs.Items'));
  await capture('items-never-synced');
  await app.runFirstSync();
  await expect(app.getRow('Almond')).toBeVisible();
  await capture('items');
  await searchField.fill('nothing like this');
  await capture('items-no-matches');

  await app.tapButton(t('items.scanner.title'));
  await capture('scanner');
  await scanBarcode(page, '4006381333931');
  await capture('scanner-unknown-code');
  await scanBarcode(page, '036000291452');
  await capture('item-standard-price');
  await app.tapButton(t('items.chooseCustomer'));
  await app.getRow('Bayview Café').click();
  await capture('item-customer-price');
  await app.getText(t('customers.extraFields')).scrollIntoViewIfNeeded();
  await capture('item-details');
  await app.tapButton(t('common.back'));

  await openItem('SYR-HAZ');
  await capture('item-inactive');
  await app.tapButton(t('common.back'));
  await openItem('SYR-VAN');
  await page.getByRole('radio').nth(1).click();
  await capture('item-quantity-breaks');
  await app.tapButton(t('common.back'));

  await denyCamera(page);
  await app.tapButton(t('items.scanner.title'));
  await capture('scanner-denied');
});

test('hotlists', async ({ app, page, t, capture }) => {
  await app.signIn();
  await app.runFirstSync();
  await app.tapButton(t('home.tiles.hotlists'));
  await capture('hotlists-empty');

  for (const kind of ['customer', 'item'] as const) {
    await app.tapButton(t('hotlists.newList'));
    await page
      .getByRole('dialog')
      .getByRole('tab', { name: t(`hotlists.kinds.${kind}`) })
      .click();
    await app.getField(t('hotlists.name')).fill(kind === 'item' ? 'Winter menu' : 'Tuesday route');
    await capture('hotlist-new');
    await app.tapButton(t('common.save'));
    await capture('hotlist-no-members');
    await app.tapButton(t(`hotlists.addMembers.${kind}`));
    for (const index of [0, 2, 3]) await page.getByRole('checkbox').nth(index).click();
    await capture(`hotlist-add-${kind}`);
    await app.tapButton(t('common.done'));
    await expect(page.getByRole('button', { name: / · / })).toHaveCount(3);
    await capture(`hotlist-${kind}`);
    await app.tapButton(t('common.back'));
  }
  await capture('hotlists');

  await app.getRow('Winter menu').click();
  await app.tapButton(t('common.more'));
  await capture('hotlist-menu');
  await app.tapButton(t('hotlists.delete'));
  await capture('hotlist-delete');
  await app.tapButton(t('common.cancel'));
  await app.getRow(/ · /).click();
  await app.tapButton(t('hotlists.changeLists'));
  await expect(page.getByRole('checkbox', { name: 'Winter menu' })).toBeChecked();
  await capture('hotlist-sheet');
});
