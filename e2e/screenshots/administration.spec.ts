import {
  createOrderInReview,
  createPendingPayment,
  openAdministration,
  pushSignedOrder,
} from '../support/administration';
import { ApiDriver, buildOrder } from '../support/ApiDriver';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { FIRST_ADMIN, test as productionTest } from '../support/productionServer';

type Area =
  'users' | 'devices' | 'company' | 'erp' | 'submissions' | 'payments' | 'signatures' | 'audit';

const openArea = (app: AppDriver, name: Area) =>
  app.getRow(app.t(`admin.${name}.description`)).click();
const goBack = (app: AppDriver) => app.tapButton(app.t('common.back'));

test('submissions, payments and signatures', async ({ app, t, page, server, sage, capture }) => {
  const rep = await ApiDriver.signIn(server.url, 'rep');
  await pushSignedOrder(page, rep, buildOrder('01-ALDER', 1));
  await rep.pushOrders(buildOrder('01-PENA'));
  await pushSignedOrder(page, rep, buildOrder('01-DOCK', 4));
  await createOrderInReview(rep, sage);
  await createPendingPayment(rep, sage);
  await openAdministration(app);
  await capture('administration');

  await openArea(app, 'submissions');
  await capture('administration-submissions');
  await app.tapButton(t('admin.submissions.actions.link'));
  await capture('administration-link');
  await app.tapButton(t('common.cancel'));
  await app.tapButton(t('admin.submissions.actions.release'));
  await capture('administration-release');
  await app.tapButton(t('admin.notNow'));
  await app.tapButton(t('admin.signatures.view'));
  await capture('administration-signature');
  await goBack(app);
  await goBack(app);

  await openArea(app, 'payments');
  await capture('administration-payments');
  await app.tapButton(t('admin.payments.approved.label'));
  await capture('administration-payment-approval');
  await app.tapButton(t('common.cancel'));
  await goBack(app);

  await openArea(app, 'signatures');
  await capture('administration-signatures');
  await app.getRow('Alder Grove Market').click();
  await goBack(app);
  await capture('administration-signatures-split', ['tablet']);
});

test('users, company settings and the audit log', async ({ app, t, server, capture }) => {
  await ApiDriver.signIn(server.url, 'rep');
  await openAdministration(app);
  for (const name of ['devices', 'company'] as const) {
    await openArea(app, name);
    await capture(`administration-${name}`);
    await goBack(app);
  }

  await openArea(app, 'users');
  await capture('administration-users');
  await app.tapButton(t('admin.users.new'));
  await app.tapButton(t('admin.users.create'));
  await capture('administration-new-user');
  await goBack(app);
  await app.getRow('Luis Ortega').click();
  await capture('administration-user');
  await app.getRow(t('admin.users.resetPassword')).click();
  await capture('administration-reset-password');
  await app.tapButton(t('common.cancel'));
  await app.getField(t('admin.users.addCustomer')).fill('market');
  await app.getRow('Alder Grove Market').scrollIntoViewIfNeeded();
  await capture('administration-user-customers');
  await app.getField(t('admin.permissions.view_stock')).click();
  await capture('administration-user-permissions');
  await app.tapButton(t('common.save'));
  await expect(app.getText(t('admin.users.saved'))).toBeVisible();
  await expect(app.getText(t('admin.users.saved'))).toBeHidden();
  await goBack(app);

  await openArea(app, 'audit');
  await capture('administration-audit');
});

test('empty lists and failures', async ({ app, t, page, sage, capture }) => {
  await openAdministration(app);
  for (const name of ['submissions', 'signatures'] as const) {
    await openArea(app, name);
    await capture(`administration-${name}-empty`);
    await goBack(app);
  }

  await page.route('**/admin/sessions', (route) => route.abort());
  await openArea(app, 'devices');
  await capture('administration-error');
  await goBack(app);

  await openArea(app, 'erp');
  await sage.setFaults({ isDown: true });
  await app.tapButton(t('admin.erp.refreshNow'));
  await expect(app.getText(t('admin.erp.lastError'))).toBeVisible();
  await capture('administration-erp-failing');
  await app.tapButton(t('admin.erp.edit'));
  await sage.setFaults({ hasSdata: false });
  await app.tapButton(t('admin.erp.check.start'));
  await expect(app.getText(t('admin.erp.check.failedTitle'))).toBeVisible();
  await capture('administration-erp-test');
  await app.tapButton(t('common.done'));
  await goBack(app);
  await goBack(app);

  await app.setOffline(true);
  await openArea(app, 'audit');
  await capture('administration-offline');
});

productionTest('first run', async ({ app, t, capture }) => {
  await app.page.goto('/');
  await app.submitSignIn(app.serverUrl, FIRST_ADMIN.userName, FIRST_ADMIN.password);
  await expect(app.getText(t('admin.erp.introduction'))).toBeVisible();
  await capture('first-run-connection');
  await goBack(app);
  await capture('first-run-overview');
});
