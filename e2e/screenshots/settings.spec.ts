import { openSettings } from '../support/administration';
import { ApiDriver } from '../support/ApiDriver';
import { expect, test } from '../support/fixtures';

test('settings', async ({ app, page, t, server, capture }) => {
  await app.signIn('admin');
  await app.runFirstSync();
  await openSettings(app);
  await capture('settings');

  await app.getRow(t('settings.theme.title')).click();
  await capture('settings-theme');
  await app.getRow(t('settings.theme.device')).last().press('Escape');

  await app.getRow(t('settings.shipDays.title')).click();
  await capture('settings-ship-days');
  await app.tapButton(t('common.cancel'));

  await app.tapButton(t('settings.signOut.label'));
  await capture('settings-sign-out');
  await app.tapButton(t('common.cancel'));
  await capture('settings-end');

  await app.getRow(t('settings.password.title')).click();
  await app.tapButton(t('settings.password.title'));
  await capture('change-password');
  await app.setOffline(true);
  await capture('change-password-offline');
  await app.setOffline(false);
  await app.tapButton(t('common.back'));

  const otherDevice = await ApiDriver.signIn(server.url, 'admin');
  const passwords = { currentPassword: 'admin-demo-1', newPassword: 'changed-elsewhere' };
  await otherDevice.sendRequest('PUT', '/auth/password', passwords);
  await app.getRow(t('admin.title')).click();
  await expect(app.getButton(t('signIn.prompt.later'))).toBeVisible();
  await capture('password-prompt');
  await app.tapButton(t('signIn.prompt.later'));
  await capture('administration-session-ended');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.back'));
  await capture('home-session-ended');
  await openSettings(app);

  page.once('dialog', (dialog) => dialog.accept());
  await app.getField(t('settings.appLock.title')).click();
  await expect(app.getField(t('settings.appLock.title'))).toBeChecked();
  await page.reload();
  await expect(app.getText(t('settings.appLock.lockedTitle'))).toBeVisible();
  await capture('app-lock');
});
