import { denyCamera, scanBarcode } from './support/camera';
import { expect, test } from './support/fixtures';

const SEARCH_FIELD = 'Name, code or alias';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
  await app.setOffline(true);
  await app.openTab('Items');
});

test('acceptance 10: with the camera denied, scan shows the hint and search still works', async ({
  app,
  page,
}) => {
  await denyCamera(page);
  await app.tapButton('Scan barcode');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.tapButton('Search instead');

  await app.getField(SEARCH_FIELD).fill('esp5');
  await app.getRow('Espresso Roast, 5 lb').click();
  await expect(app.getText('036000291452')).toBeVisible();
});

test('a rep looks up items offline by camera and attached scanner, and adds one', async ({
  app,
  page,
}) => {
  await app.tapButton('Scan barcode');
  await scanBarcode(page, '4006381333931');
  await expect(app.getText('Unknown code 4006381333931')).toBeVisible();
  await scanBarcode(page, '0036000291452');
  await expect(page.getByRole('heading', { name: 'Espresso Roast, 5 lb' })).toBeVisible();

  await app.tapButton('Choose a customer for their price');
  await app.getRow('Bayview Café').click();
  await expect(app.getText('Customer price · 10% off')).toBeVisible();
  await expect(app.getButton('Add · $43.20')).toBeVisible();
  await app.tapButton('Back');

  await app.getField(SEARCH_FIELD).pressSequentially('614141000036\n');
  await expect(page.getByLabel(/^Portland: 8 available/)).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getField(SEARCH_FIELD)).toBeFocused();
  await expect(app.getField(SEARCH_FIELD)).toHaveValue('');

  await page.keyboard.type('614141000036\n');
  await page.getByRole('radio', { name: '12 or more at $7.50' }).click();
  await app.tapButton('Add · $90.00');
  await expect(page.getByRole('heading', { name: 'Bayview Café' })).toBeVisible();
  await expect(app.getField('Quantity of Vanilla Syrup, 750 ml')).toHaveValue('12');
});
