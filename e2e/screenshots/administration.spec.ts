import {
  createOrderInReview,
  createPendingPayment,
  openAdministration,
} from '../support/administration';
import { ApiDriver, buildOrder } from '../support/ApiDriver';
import { expect, test } from '../support/fixtures';
import { FIRST_ADMIN, test as productionTest } from '../support/productionServer';

test('administration', async ({ app, t, server, sage, capture }) => {
  const rep = await ApiDriver.signIn(server.url, 'rep');
  await rep.pushOrders(buildOrder('01-DOCK', 4), buildOrder('01-PENA'));
  await createOrderInReview(rep, sage);
  await createPendingPayment(rep, sage);
  const openArea = (name: 'users' | 'devices' | 'company' | 'submissions' | 'payments' | 'audit') =>
    app.getRow(t(`admin.${name}.description`)).click();
  const goBack = () => app.tapButton(t('common.back'));

  await openAdministration(app);
  await capture('administration');

  await openArea('submissions');
  await capture('administration-submissions');
  await app.tapButton(t('admin.submissions.actions.link'));
  await capture('administration-link');
  await app.tapButton(t('admin.submissions.actions.link'));
  await goBack();

  await openArea('users');
  await capture('administration-users');
  await app.getRow('Luis Ortega').click();
  await capture('administration-user');
  await app.getField(t('admin.users.addCustomer')).fill('market');
  await app.getField(t('admin.permissions.create_order')).scrollIntoViewIfNeeded();
  await capture('administration-user-customers');
  await app.getField(t('admin.permissions.view_stock')).click();
  await capture('administration-user-permissions');
  await app.tapButton(t('common.save'));
  await app.tapButton(t('admin.users.new'));
  await app.tapButton(t('admin.users.create'));
  await capture('administration-new-user');
  await goBack();
  await goBack();

  for (const name of ['devices', 'company', 'payments', 'audit'] as const) {
    await openArea(name);
    await capture(`administration-${name}`);
    await goBack();
  }

  await app.getRow(t('admin.erp.description')).click();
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
  await goBack();
  await goBack();

  await app.setOffline(true);
  await openArea('audit');
  await capture('administration-offline');
});

productionTest('first run', async ({ app, t, capture }) => {
  await app.page.goto('/');
  await app.submitSignIn(app.serverUrl, FIRST_ADMIN.userName, FIRST_ADMIN.password);
  await expect(app.getText(t('admin.erp.introduction'))).toBeVisible();
  await capture('first-run-connection');
  await app.tapButton(t('common.back'));
  await capture('first-run-overview');
});
