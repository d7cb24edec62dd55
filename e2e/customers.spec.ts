import { addItem, openReview } from './support/editorSteps';
import { expect, test, VIEWPORTS } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
  await app.openTab('Customers');
});

test("acceptance 5: an inactive customer's New Transaction is disabled with a message", async ({
  app,
  page,
}) => {
  await page.getByRole('radio', { name: 'Inactive' }).click();
  await app.getRow('Old Mill Grocery').click();

  await expect(app.getText('This customer is inactive.')).toBeVisible();
  await expect(app.getButton('New Transaction')).toBeDisabled();
});

test('acceptance 9: a new customer has the defaults and gets its ERP number at sync', async ({
  app,
  sage,
}) => {
  await app.setOffline(true);
  await app.tapButton('New customer');
  await expect(app.getField('Tax schedule')).toHaveValue('OR');
  await expect(app.getField('Terms')).toHaveValue('30');
  await expect(app.getField('Price level')).toHaveValue('1');
  await app.getField('Name').fill('Hilltop Provisions');
  await app.getField('State').fill('or');
  await app.tapButton('Save customer');
  await expect(app.getText('Number assigned at sync')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getText('01-0001001 · Net 30')).toBeVisible();
  await app.tapButton('Back');
  await app.getField('Name or number').fill('hilltop');
  await expect(app.getRow('Hilltop Provisions')).toContainText('01-0001001');
  expect(await sage.findRows('AR_Customer', { CustomerName: 'Hilltop Provisions' })).toMatchObject([
    { CustomerNo: '0001001', State: 'OR', TaxSchedule: 'OR', TermsCode: '30', PriceLevel: '1' },
  ]);
});

test("a rejected customer's offline order is booked once the customer is corrected", async ({
  app,
  sage,
}) => {
  await app.setOffline(true);
  await app.tapButton('New customer');
  await app.getField('Name').fill('Hilltop Provisions');
  await app.getField('ZIP code').fill('00000');
  await app.tapButton('Save customer');
  await expect(app.getText('Number assigned at sync')).toBeVisible();
  await app.tapButton('New Transaction');
  await addItem(app, 'Chai Concentrate, case of 6');
  await openReview(app);
  await app.tapButton('Save order');
  await expect(app.getText('Queued')).toBeVisible();

  await app.setOffline(false);
  await app.tapButton('Back');
  await app.openTab('Customers');
  await app.getRow(/Hilltop Provisions.*Rejected/).click();
  await app.tapButton('Correct');
  await app.getField('ZIP code').fill('97031');
  await app.tapButton('Save customer');

  // The rejected attempt used up the number 0001001.
  await expect(app.getText('01-0001002 · Net 30')).toBeVisible();
  await expect
    .poll(() => sage.findRows('SO_SalesOrderHeader', { CustomerNo: '0001002' }))
    .toHaveLength(1);
});

test('a tablet shows the customer beside the list, and rotating keeps both', async ({
  app,
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await app.getField('Name or number').fill('bayview');
  await app.getRow('Bayview Café').click();
  await app.openTab('Invoices');
  await expect(app.getText('Outstanding')).toBeVisible();

  await page.setViewportSize({ width: VIEWPORTS.tablet.height, height: VIEWPORTS.tablet.width });

  await expect(app.getField('Name or number')).toHaveValue('bayview');
  await expect(app.getText('Outstanding')).toBeVisible();
});
