import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function createHotlist(app: AppDriver, kind: string, name: string) {
  await app.tapButton('New list');
  await app.page.getByRole('dialog').getByRole('tab', { name: kind }).click();
  await app.getField('List name').fill(name);
  await app.tapButton('Save');
}

async function addMember(app: AppDriver, buttonName: string, memberName: string) {
  await app.tapButton(buttonName);
  await app.page.getByRole('searchbox').last().fill(memberName);
  await app.page.getByRole('checkbox', { name: memberName }).first().click();
  await app.tapButton('Done');
  await expect(app.getButton(`Remove ${memberName}`)).toBeVisible();
}

async function restartOnHotlists(app: AppDriver) {
  await app.page.reload();
  await app.tapButton('Hotlists');
}

async function runSyncAll(app: AppDriver) {
  await app.getRow(/^Sync($|,)/).click();
  await app.getRow('Sync All').click();
  await expect(app.getText('Sync complete')).toBeVisible();
  await app.tapButton('Done');
}

test('acceptance 12: an item hotlist is created, filled, emptied and deleted across restarts', async ({
  app,
}) => {
  await app.signIn();
  await app.runFirstSync();
  await app.page.route(`${app.serverUrl}/**`, (route) => route.abort());

  await app.tapButton('Hotlists');
  await createHotlist(app, 'Items', 'Weekly');
  await addMember(app, 'Add items', 'Espresso Roast, 5 lb');
  await addMember(app, 'Add items', 'Vanilla Syrup, 750 ml');

  await restartOnHotlists(app);
  await app.getRow('Weekly 2 items').click();
  await app.tapButton('Remove Espresso Roast, 5 lb');
  await expect(app.getText('Removed Espresso Roast, 5 lb')).toBeVisible();

  await restartOnHotlists(app);
  await app.getRow('Weekly 1 item').click();
  await expect(app.getRow('Vanilla Syrup, 750 ml')).toBeVisible();
  await app.tapButton('More actions');
  await app.tapButton('Delete list');
  await app.tapButton('Delete');
  await expect(app.getText('No hotlists yet')).toBeVisible();

  await restartOnHotlists(app);
  await expect(app.getText('No hotlists yet')).toBeVisible();
});

test('a hotlist made offline reaches a second device, whose changes come back', async ({
  app,
  browser,
  t,
}) => {
  await app.signIn();
  await app.runFirstSync();
  await app.setOffline(true);
  await app.tapButton('Hotlists');
  await createHotlist(app, 'Customers', 'Tuesday route');
  await addMember(app, 'Add customers', 'Bayview Café');
  await app.setOffline(false);
  await app.page.reload();
  await runSyncAll(app);

  const secondApp = new AppDriver(await browser.newPage(), t, app.serverUrl);
  await secondApp.signIn();
  await secondApp.runFirstSync();
  await secondApp.tapButton('Hotlists');
  await secondApp.getRow('Tuesday route 1 customer').click();
  await addMember(secondApp, 'Add customers', 'Dockside Bakery');
  await secondApp.page.reload();
  await runSyncAll(secondApp);
  await secondApp.page.close();

  await runSyncAll(app);
  await app.tapButton('Hotlists');
  await app.getRow('Tuesday route 2 customers').click();
  await expect(app.getRow('Bayview Café')).toBeVisible();
  await expect(app.getRow('Dockside Bakery')).toBeVisible();
});
