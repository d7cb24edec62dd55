import { ESPRESSO, reviewChaiOrder, SYRUP } from './support/checkoutSteps';
import {
  addItem,
  getQuantityField,
  openLine,
  openReview,
  startOrder,
  tapMenuAction,
  tapSearchResult,
} from './support/editorSteps';
import { expect, test, VIEWPORTS } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
});

test("acceptance 3: a customer's 10% rule sets the unit price", async ({ app }) => {
  await startOrder(app, 'Bayview Café');

  await addItem(app, ESPRESSO);

  await expect(app.getText('COF-ESP-5 · $43.20')).toBeVisible();
  await openLine(app, ESPRESSO);
  await expect(app.getText('Customer price · 10% off')).toBeVisible();
});

test('acceptance 6: adding an item twice warns, and is allowed', async ({ app }) => {
  await startOrder(app, 'Alder Grove Market');
  await addItem(app, ESPRESSO);

  await tapSearchResult(app, ESPRESSO);

  await expect(app.getText('Already on this transaction')).toBeVisible();
  await app.tapButton('Add another line');
  await expect(app.getText('2 lines · estimate')).toBeVisible();
});

test('acceptance 7: a relaunch offers the draft with its quantity of 5', async ({ app }) => {
  await startOrder(app, 'Alder Grove Market');
  await addItem(app, ESPRESSO);
  await getQuantityField(app, ESPRESSO).fill('5');

  await app.page.reload();

  await app.getRow('Resume transaction').click();
  await expect(getQuantityField(app, ESPRESSO)).toHaveValue('5');
  await expect(app.getText('$240.00')).toBeVisible();
});

test.describe('Quick entry', () => {
  test.beforeEach(async ({ app }) => {
    await startOrder(app, 'Alder Grove Market');
    await addItem(app, ESPRESSO);
    await addItem(app, SYRUP);
    await tapMenuAction(app, 'Quick entry');
    await expect(app.getButton('Done')).toBeVisible();
  });

  test('the return key moves to the next quantity', async ({ app }) => {
    await getQuantityField(app, ESPRESSO).press('Enter');

    await expect(getQuantityField(app, SYRUP)).toBeFocused();
  });

  test('Undo restores a line that 0 removed, and keeps a later edit', async ({ app }) => {
    await getQuantityField(app, ESPRESSO).fill('0');
    await app.page.keyboard.press('Enter');
    await app.page.keyboard.type('12');
    await expect(app.getText('1 line · estimate')).toBeVisible();

    await app.getText('Undo').click();

    await expect(app.getText('$138.00')).toBeVisible();
  });
});

test('a pasted order adds its matched and chosen lines, and names the rest', async ({ app }) => {
  await startOrder(app, 'Alder Grove Market');
  await app.getRow('Paste an order').click();
  await app
    .getField('Items and quantities')
    .fill('2 x ESP5\n\n614141000036\t12\nTEA-CHAI-6\nNOPE-1, 4');

  await app.tapButton('Preview');

  await expect(app.getText('Line 5 · Unknown item')).toBeVisible();
  await app.getRow('No quantity').click();
  await app.getRow('1 × TEA-CHAI-6').click();
  await expect(app.getText('1 line will be left out')).toBeVisible();
  await app.tapButton('Add 3 lines');
  await expect(app.getText('$236.00')).toBeVisible();
});

test.describe('a reorder from an invoice', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButton('Open Invoices');
    await app.getRow('Bayview Café').click();
    await app.tapButton('Reorder');
  });

  test('copies the quantities and lists what changed', async ({ app }) => {
    await expect(app.getText('1 change since last time')).toBeVisible();
    await expect(getQuantityField(app, ESPRESSO)).toHaveValue('10');
  });

  test('reaches the ERP as an order', async ({ app, sage }) => {
    await app.getRow('Dana Reyes').click();
    await app.getField('PO number').fill('REORDER-1');
    await app.tapButton('Done');
    await openReview(app);
    await app.tapButton('Save order');

    await expect
      .poll(() => sage.findRows('SO_SalesOrderHeader', { CustomerPONo: 'REORDER-1' }))
      .toMatchObject([{ CustomerNo: 'BAYVIEW', OrderType: 'S' }]);
  });
});

test('a quote becomes an order under its own number', async ({ app, sage }) => {
  const findOrders = (filter = {}) =>
    sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'BAYVIEW', ...filter });
  const [{ SalesOrderNo } = {}] = await findOrders({ OrderType: 'Q' });
  const orderCount = (await findOrders()).length;
  await app.tapButton('Open Orders');
  await app.page.getByRole('radio', { name: 'Quotes' }).click();
  await app.getRow('Bayview Café').click();

  await app.tapButton('Turn into order');
  await openReview(app);
  await app.tapButton('Save order');

  await expect.poll(() => findOrders({ SalesOrderNo })).toMatchObject([{ OrderType: 'S' }]);
  expect(await findOrders()).toHaveLength(orderCount);
});

test('a tablet shows items beside lines, and rotating loses nothing', async ({ app }) => {
  const { width, height } = VIEWPORTS.tablet;
  await app.page.setViewportSize({ width, height });
  await startOrder(app, 'Bayview Café');

  await app.tapButton('Add all due');
  await expect(app.getText('COF-ESP-5 · $43.20')).toBeVisible();
  await app.getField('Code, alias or name').fill('chai concentrate');
  await app.page.setViewportSize({ width: height, height: width });

  await expect(app.getField('Code, alias or name')).toHaveValue('chai concentrate');
  await app.getRow('TEA-CHAI-6').click();
  await app.page.setViewportSize({ width, height });
  await expect(app.getText('5 lines · estimate')).toBeVisible();
  await openReview(app);
  await expect(app.getButton('Save order')).toBeVisible();
});

test("Review keeps its open dialog and its lines when a tablet's layout changes to a phone's", async ({
  app,
}) => {
  await app.page.setViewportSize(VIEWPORTS.tablet);
  await reviewChaiOrder(app, 'Alder Grove Market', '2');
  const line = app.getText('TEA-CHAI-6 · 2 × $50.00');
  await expect(line).toBeInViewport();
  await app.getField('E-mail a confirmation').click();

  await app.page.setViewportSize(VIEWPORTS.phone);
  await app.tapButton('Cancel');

  await expect(line).toBeInViewport();
});
