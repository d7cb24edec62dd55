import {
  createOrderInReview,
  createPendingPayment,
  openAdministration,
  pushSignedOrder,
  signOut,
} from './support/administration';
import { ApiDriver, buildOrder } from './support/ApiDriver';
import { expect, test } from './support/fixtures';

test('acceptance 8: a portal user sees only the allowed customers', async ({ app, server }) => {
  await openAdministration(app);
  await app.getRow('Roles, customers and permissions').click();
  await app.tapButton('New user');
  await app.getField('Name').fill('Rosa Peña');
  await app.getField('User name').fill('rosa');
  await app.getField('Password').fill('rosa-orders-1');
  await app.openTab('Portal');
  await app.getField('Add a customer').fill('pena');
  await app.getRow('Mercado Peña').click();
  await app.getField('Add a customer').fill('dockside');
  await app.getRow('Dockside Bakery').click();
  await app.tapButton('Create user');
  await expect(app.getRow('Rosa Peña')).toContainText('2 customers');

  await app.page.reload();
  await app.tapButton('Open settings');
  await signOut(app);
  await app.submitSignIn(server.url, 'rosa', 'rosa-orders-1');
  await app.runFirstSync();
  await app.openTab('Customers');

  await expect(app.page.getByRole('button', { name: /0\d-[A-Z]/ })).toHaveText([
    /Dockside Bakery/,
    /Mercado Peña/,
  ]);
});

test('field scenario 22: the administrator links an order in review', async ({
  app,
  server,
  sage,
}) => {
  const number = await createOrderInReview(await ApiDriver.signIn(server.url, 'rep'), sage);
  await openAdministration(app);

  await app.getRow('To review').click();
  await app.tapButton('Link');
  await expect(app.getField('Sage 100 number')).toHaveValue(number);
  await app.tapButton('Link');

  await expect(app.getText(`Linked to ${number}`)).toBeVisible();
  await expect(app.getText('All clear')).toBeVisible();
  expect(await sage.findRows('SO_SalesOrderHeader', { CustomerPONo: 'LOST-REPLY' })).toHaveLength(
    1,
  );
});

test('a released credit hold reaches Sage 100 and the audit log', async ({ app, server, sage }) => {
  const rep = await ApiDriver.signIn(server.url, 'rep');
  await rep.pushOrders(buildOrder('01-DOCK', 4));
  await openAdministration(app);

  await app.getRow('On credit hold').click();
  await expect(app.getText('$1,100.00, over the limit of $1,000.00')).toBeVisible();
  await app.tapButton('Release');
  await expect(app.getText('Release the hold?')).toBeVisible();
  await app.tapButton('Release');

  await expect
    .poll(() => sage.findRows('SO_SalesOrderHeader', { CustomerNo: 'DOCK' }))
    .toHaveLength(1);
  await app.tapButton('Back');
  await app.getRow('Audit log').click();
  await app.page.getByRole('radio', { name: 'Credit' }).click();
  await expect(app.getText('Credit overridden · 01-DOCK')).toBeVisible();
  await expect(app.getText('Signed in')).toBeHidden();
});

test('a card payment of unknown result is recorded as approved', async ({ app, server, sage }) => {
  await createPendingPayment(await ApiDriver.signIn(server.url, 'rep'), sage);
  await openAdministration(app);

  await app.getRow('Unresolved card payments').click();
  await app.tapButton('It was approved');
  await app.getField('Authorization number').fill('A12345');
  await app.getField('Transaction ID').fill('T998877');
  await app.tapButton('Save');

  await expect(app.getText("Dana Reyes hasn't sent the transaction yet.")).toBeVisible();
});

test("the office finds a booked order's signature", async ({ app, page, server }) => {
  const rep = await ApiDriver.signIn(server.url, 'rep');
  await pushSignedOrder(page, rep, buildOrder('01-ALDER', 3));
  await openAdministration(app);

  await app.getRow('Signatures').click();
  await app.getField('Customer, signer or number').fill('alder');
  await app.getRow('Alder Grove Market').click();

  await expect(page.getByLabel('Signature of Luis Ortega').first()).toBeVisible();
});

test('a revoked device is refused on its next request', async ({ app, server }) => {
  const rep = await ApiDriver.signIn(server.url, 'rep', 'Pixel 9');
  await openAdministration(app);

  await app.getRow('Signed-in devices').click();
  await app.tapButton('Revoke Pixel 9 of Dana Reyes');
  await app.tapButton('Revoke');

  await expect(app.getText(/^Pixel 9$/)).toBeHidden();
  await expect(rep.sendRequest('GET', '/sync/pull')).rejects.toThrow('session_expired');
});

test('Refresh now shows an outage of Sage 100, and its end', async ({ app, sage }) => {
  await openAdministration(app);
  await app.getRow('Sage 100 connection').click();

  await sage.setFaults({ isDown: true });
  await app.tapButton('Refresh now');
  await expect(app.getText('The last refresh failed')).toBeVisible();

  await sage.setFaults({});
  await app.tapButton('Refresh now');
  await expect(app.getText(/^Connected$/)).toBeVisible();
});
