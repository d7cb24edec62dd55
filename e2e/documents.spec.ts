import { getQuantityField, openReview } from './support/editorSteps';
import { expect, test, VIEWPORTS } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
});

test('offline, a paid invoice is found and reordered', async ({ app, page }) => {
  await app.setOffline(true);
  await app.tapButton('Open Invoices');
  await expect(page.getByRole('img', { name: 'Balance by age' })).toBeVisible();
  await page.getByRole('radio', { name: 'Paid' }).click();
  await app.getField('Customer, number or PO').fill('bayview');
  await app.getRow(/Bayview Café.*Paid/).click();

  await app.tapButton('Reorder');

  await expect(getQuantityField(app, 'Oat Milk, case of 12')).toHaveValue('6');
});

test('on a tablet, a quote beside the list is turned into an order', async ({
  app,
  page,
  sage,
}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await app.tapButton('Open Orders');
  await app.getField('Customer, number or PO').fill('bayview');
  await app.getRow(/Bayview Café.*Back order/).click();
  await expect(app.getText('back-ordered')).toBeVisible();
  await expect(app.getRow('Capture signature')).toBeVisible();
  await app.getRow(/Bayview Café.*Quote/).click();

  await app.tapButton('Turn into order');
  await openReview(app);
  await app.tapButton('Save order');

  await expect
    .poll(() => sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'BAYVIEW', OrderType: 'Q' }))
    .toEqual([]);
  expect(await sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'BAYVIEW' })).toHaveLength(3);
});
