import {
  CHAI,
  ESPRESSO,
  reviewChaiOrder,
  saveChaiOrder,
  SYRUP,
  waitForErpNumber,
} from './support/checkoutSteps';
import { addItem, openReview, startOrder, tapMenuAction } from './support/editorSteps';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
});

test('acceptance 2: an order saved offline is queued, and gets its ERP number after reconnecting', async ({
  app,
  sage,
}) => {
  await app.setOffline(true);
  await startOrder(app, 'Bayview Café');
  await addItem(app, ESPRESSO, '10');
  await addItem(app, SYRUP, '12');
  await openReview(app);
  await app.tapButton('Save order');
  await expect(app.getText('Queued')).toBeVisible();

  await app.setOffline(false);

  const orderNumber = await waitForErpNumber(app);
  await expect(app.getText(/^Synced$/)).toBeVisible();
  const lines = await sage.findRows('SO_SalesOrderDetail', { SalesOrderNo: orderNumber });
  expect(
    lines.map((line) => [line.ItemCode, Number(line.QuantityOrdered), Number(line.UnitPrice)]),
  ).toEqual([
    ['COF-ESP-5', 10, 43.2],
    ['SYR-VAN', 12, 7.5],
  ]);
});

test('acceptance 4: an order over the limit is held, and a smaller one still passes', async ({
  app,
}) => {
  await saveChaiOrder(app, 'Dockside Bakery', '4');
  await expect(app.getText('Dockside Bakery would be $100.00 over.')).toBeVisible();
  await app.tapButton('Hold');
  await expect(app.getText(/^On hold$/)).toBeVisible();
  await app.tapButton('Done');

  await saveChaiOrder(app, 'Dockside Bakery', '1');

  expect(await waitForErpNumber(app)).toMatch(/^\d{7}$/);
});

test('tapping Save twice makes one order', async ({ app, sage }) => {
  await reviewChaiOrder(app, 'Dockside Bakery', '1');

  await app.getButton('Save order').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await waitForErpNumber(app);
  expect(await sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'DOCK' })).toHaveLength(1);
});

test('a quote reaches the ERP as a quote', async ({ app, sage }) => {
  await startOrder(app, 'Dockside Bakery');
  await app.openTab('Quote');
  await addItem(app, CHAI, '40');
  await openReview(app);
  await app.tapButton('Save quote');

  const SalesOrderNo = await waitForErpNumber(app);

  expect(await sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'DOCK' })).toMatchObject([
    { SalesOrderNo, OrderType: 'Q' },
  ]);
});

test('a quote that was just booked turns into an order from its transaction', async ({
  app,
  sage,
}) => {
  await startOrder(app, 'Dockside Bakery');
  await app.openTab('Quote');
  await addItem(app, CHAI, '1');
  await openReview(app);
  await app.tapButton('Save quote');

  await app.tapButton('Turn into order');
  await openReview(app);
  await app.tapButton('Save order');

  await expect
    .poll(() => sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'DOCK' }))
    .toMatchObject([{ OrderType: 'S' }]);
});

for (const { typeName, invoiceType } of [
  { typeName: 'Invoice', invoiceType: 'IN' },
  { typeName: 'Credit memo', invoiceType: 'CM' },
]) {
  test(`${typeName} reaches the ERP once, as ${invoiceType}`, async ({ app, sage }) => {
    await startOrder(app, 'Dockside Bakery');
    await tapMenuAction(app, `Change to ${typeName}`);
    await addItem(app, CHAI, '2');
    await openReview(app);
    await app.tapButton(`Save ${typeName.toLowerCase()}`);

    const InvoiceNo = await waitForErpNumber(app);

    expect(await sage.findRows('SO_InvoiceHeader', { CustomerNo: 'DOCK' })).toMatchObject([
      { InvoiceNo, InvoiceType: invoiceType },
    ]);
  });
}

test('a price that changed in the ERP is booked only after the user accepts it', async ({
  app,
  sage,
}) => {
  await app.setOffline(true);
  await reviewChaiOrder(app, 'Alder Grove Market', '2');
  await sage.upsertRows('CI_Item', [{ ItemCode: 'TEA-CHAI-6', StandardUnitPrice: '52.00' }]);
  await app.setOffline(false);
  await expect(app.getText('Was $50.00')).toBeVisible();

  await app.tapButton('Accept new prices');
  await app.tapButton('Save order');

  const [line] = await sage.findRows('SO_SalesOrderDetail', {
    SalesOrderNo: await waitForErpNumber(app),
  });
  expect(Number(line?.UnitPrice)).toBe(52);
});

test('with the ERP down, Review keeps its totals and the order waits until it is back', async ({
  app,
  sage,
}) => {
  await sage.setFaults({ isDown: true });
  await reviewChaiOrder(app, 'Dockside Bakery', '2');
  await expect(app.getText('(code erp_unavailable). The last totals are kept.')).toBeVisible();
  await expect(app.getText(/^\$100\.00$/)).toBeVisible();
  await app.tapButton('Save order');
  await expect(app.getText("Sage 100 isn't answering right now.")).toBeVisible();

  await sage.setFaults({});

  await waitForErpNumber(app);
  expect(await sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'DOCK' })).toHaveLength(1);
});
