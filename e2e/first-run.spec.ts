import { signOut } from './support/administration';
import { expect } from './support/fixtures';
import { FIRST_ADMIN, test } from './support/productionServer';

test('first run: an administrator takes an empty server to a working company', async ({
  app,
  server,
}) => {
  await app.page.goto('/');
  await app.submitSignIn(server.url, FIRST_ADMIN.userName, FIRST_ADMIN.password);
  await expect(app.page.getByRole('heading', { name: 'Connect Sage 100' })).toBeVisible();

  await app.getField('Company code').fill('hsc');
  await app.getField('User name').fill('orderlane');
  await app.getField('Sage 100 password').fill('mistyped');
  await app
    .getField('Web services address')
    .fill(`${server.sageUrl}/eBusinessWebServices/MasService.svc?wsdl`);
  await app.getField('SData address').fill(server.sageUrl);
  await app.tapButton('Test connection');
  await expect(app.getText('SData refused the user name or password')).toBeVisible();
  await app.tapButton('Done');

  await app.getField('Sage 100 password').fill('sage-demo-1');
  await app.tapButton('Test connection');
  await expect(app.getText('The connection works')).toBeVisible();
  await app.tapButton('Done');
  await app.tapButton('Save');
  await expect(app.getText(/^Connected$/)).toBeVisible();

  await app.getRow('Name your company').click();
  await app.getField('Name').fill('Harbor Supply Co.');
  await app.tapButton('Save');

  await app.getRow('Add the first user').click();
  await app.getField('Name').fill('Dana Reyes');
  await app.getField('User name').fill('Dana');
  await app.getField('Password').fill('a-new-password');
  await app.getField('Salesperson').selectOption('01-0100');
  await app.tapButton('Create user');
  await expect(app.getText('Needs attention')).toBeVisible();
  await expect(app.getText(/^Set-up/)).toBeHidden();

  await app.tapButton('Back');
  await app.tapButton('Open settings');
  await signOut(app);
  await app.submitSignIn(server.url, 'dana', 'a-new-password');
  await app.runFirstSync();
  await app.openTab('Customers');
  await expect(app.getRow('Alder Grove Market')).toBeVisible();
});
