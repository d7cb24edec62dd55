import { expect, test } from '../support/fixtures';

test('sign-in', async ({ app, t, capture }) => {
  await app.page.goto('/');
  await expect(app.getButton(t('signIn.submit'))).toBeVisible();
  await capture('sign-in');
  await app.tapButton(t('signIn.submit'));
  await capture('sign-in-missing-fields');

  await app.submitSignIn(app.serverUrl, 'dana', 'wrong password');
  await expect(app.getText(t('errors.wrong_credentials'))).toBeVisible();
  await capture('sign-in-wrong-credentials');
});
