import {
  APPROVED_CARD,
  DECLINED_CARD,
  fillCard,
  reviewChaiOrder,
  waitForErpNumber,
} from './support/checkoutSteps';
import { openReview } from './support/editorSteps';
import { expect, test } from './support/fixtures';

const CHARGE_ROUTE = '**/payments/card';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
  await reviewChaiOrder(app, 'Alder Grove Market', '3');
  await app.tapButton('Add payment');
});

test('cash travels with the order', async ({ app, sage }) => {
  await app.tapButton('Add payment');
  await app.tapButton('Save order');

  const [order] = await sage.findRows('SO_SalesOrderHeader', {
    SalesOrderNo: await waitForErpNumber(app),
  });

  expect([order?.PaymentType, Number(order?.DepositAmt)]).toEqual(['CASH', 150]);
});

test('a check taken offline travels with the order', async ({ app, sage }) => {
  await app.setOffline(true);
  await app.openTab('Check');
  await app.getField('Amount').fill('100');
  await app.getField('Check number').fill('4417');
  await app.tapButton('Add payment');
  await app.tapButton('Save order');
  await app.setOffline(false);

  const [order] = await sage.findRows('SO_SalesOrderHeader', {
    SalesOrderNo: await waitForErpNumber(app),
  });

  expect([order?.CheckNoForDeposit, Number(order?.DepositAmt)]).toEqual(['4417', 100]);
});

test('after a declined card, another card pays for the order', async ({ app, sage }) => {
  await fillCard(app, DECLINED_CARD);
  await app.tapButton('Pay');
  await expect(app.getText('The card was declined.')).toBeVisible();
  await fillCard(app, APPROVED_CARD);
  await app.tapButton('Pay');
  await app.tapButton('Save order');

  const payments = await sage.findRows('SO_SalesOrderPayment', {
    SalesOrderNo: await waitForErpNumber(app),
  });

  expect(payments.map((payment) => Number(payment.TransactionAmt))).toEqual([150]);
});

test('a card fails at once when offline', async ({ app }) => {
  await app.setOffline(true);
  await fillCard(app, APPROVED_CARD);

  await app.tapButton('Pay');

  await expect(app.getText("Not charged. You're offline.")).toBeVisible();
});

test('field scenario 5: paying again after a lost approval charges once', async ({ app, sage }) => {
  await app.page.route(CHARGE_ROUTE, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await fillCard(app, APPROVED_CARD);
  await app.getField('Amount').fill('75');
  await app.tapButton('Pay');
  await expect(app.getText('The result is unknown.')).toBeVisible();

  await app.tapButton('Pay');

  await expect(app.getText(/^Approved$/)).toBeVisible();
  expect(await sage.findRows('CardAuthorization', {})).toHaveLength(1);
});

test('field scenario 23: an approval that a kill interrupts is attached to the resumed order', async ({
  app,
  sage,
}) => {
  await fillCard(app, APPROVED_CARD);
  const approval = new Promise((resolve) =>
    app.page.route(CHARGE_ROUTE, (route) => resolve(route.fetch())),
  );
  await app.tapButton('Pay');
  await approval;

  await app.page.reload();
  await app.getRow('Resume transaction').click();
  await openReview(app);
  await expect(app.getText('Card ending in 1111')).toBeVisible();
  await app.tapButton('Save order');

  const payments = await sage.findRows('SO_SalesOrderPayment', {
    SalesOrderNo: await waitForErpNumber(app),
  });
  expect(payments).toHaveLength(1);
  expect(await sage.findRows('CardAuthorization', {})).toHaveLength(1);
});
