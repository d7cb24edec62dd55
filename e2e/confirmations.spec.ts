import type { Page } from '@playwright/test';

import { drawSignature, reviewChaiOrder, waitForErpNumber } from './support/checkoutSteps';
import { expect, test } from './support/fixtures';

function waitForSignatureUpload(page: Page) {
  return page.waitForResponse(
    (response) => response.url().includes('/signatures/') && response.request().method() === 'PUT',
  );
}

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.runFirstSync();
});

test.describe('a signature taken offline', () => {
  test.beforeEach(async ({ app }) => {
    await app.setOffline(true);
    await reviewChaiOrder(app, 'Alder Grove Market', '2');
    await app.tapButton('Add signature');
    await drawSignature(app, 'Luis Ortega');
    await app.tapButton('Done');
    await app.tapButton('Save order');
    await expect(app.getText('Queued')).toBeVisible();
  });

  test('is in the PDF', async ({ app, page }) => {
    const popup = page.waitForEvent('popup');
    await app.tapButton('Print or share');
    await app.tapButton('Share PDF');

    await expect((await popup).locator('img.signature')).toBeVisible();
  });

  test('is uploaded after reconnecting', async ({ app, page }) => {
    const upload = waitForSignatureUpload(page);
    await app.setOffline(false);

    expect(await (await upload).json()).toMatchObject({
      signer: 'Luis Ortega',
      signedTotal: '100.00',
    });
  });
});

test("an open order's signature is queued offline and uploaded later", async ({ app, page }) => {
  await app.setOffline(true);
  await app.tapButton('Open Orders');
  await app.getRow(/Bayview Café.*Back/).click();
  await app.getRow('Capture signature').click();
  await drawSignature(app, 'Luis Ortega');
  await app.tapButton('Done');
  await expect(app.getText('Queued')).toBeVisible();

  const upload = waitForSignatureUpload(page);
  await app.setOffline(false);

  expect(await (await upload).json()).toMatchObject({
    signer: 'Luis Ortega',
    customerId: '01-BAYVIEW',
  });
  await expect(app.getText(/^Synced$/)).toBeVisible();
});

test('the server e-mails one confirmation with the ERP number', async ({ app, sage }) => {
  await reviewChaiOrder(app, 'Alder Grove Market', '2');
  await app.getField('E-mail a confirmation').click();
  await app.getField('E-mail address').fill(' buyer@alder.example ');
  await app.tapButton('Done');
  await app.tapButton('Save order');

  const subject = expect.stringContaining(await waitForErpNumber(app));

  await expect
    .poll(() => sage.sendRequest('GET', 'mail'))
    .toMatchObject([{ subject, to: expect.stringContaining('buyer@alder.example') }]);
});
