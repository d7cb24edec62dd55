import { buildErrorResponse } from '@dev/api/routes';
import {
  buildResponse,
  openAdministration,
  renderWithResponses,
} from '@dev/testing/administration';
import { fillField, pressButtons, pressTab } from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function fillNewUser() {
  await openAdministration(/^Users/, 'New user');
  await fillField('Name', ' Rosa Peña ');
  await fillField('User name', 'rosa');
  await fillField('Password', 'rosa-orders-1');
}

test("choosing the portal role replaces the permissions with that role's", async () => {
  const { sentBodies } = await renderWithResponses({ 'POST /admin/users': buildResponse({}) });
  await fillNewUser();

  await pressTab('Portal');
  await pressButtons('Create user');

  await screen.findByText('User created');
  expect(sentBodies['POST /admin/users']).toMatchObject({
    name: 'Rosa Peña',
    role: 'portal',
    permissions: ['create_order', 'view_orders'],
    allowedCustomerIds: [],
  });
});

test('a user name in use is shown, and the input stays', async () => {
  await renderWithResponses({ 'POST /admin/users': buildErrorResponse(409, 'user_name_taken') });
  await fillNewUser();

  await pressButtons('Create user');

  expect(await screen.findByText('Another user has that user name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('User name')).toHaveDisplayValue('rosa');
});

test('going offline blocks saving and keeps the input', async () => {
  const { setConnected } = await renderWithResponses();
  await fillNewUser();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Create user' })).toBeDisabled();
  expect(screen.getByLabelText('User name')).toHaveDisplayValue('rosa');
});

test('leaving with unsaved input asks first', async () => {
  await renderWithResponses();
  await fillNewUser();

  await pressButtons('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit sends the changed permissions, and no password', async () => {
  const { sentBodies } = await renderWithResponses({
    'PUT /admin/users/user-1': buildResponse({}),
  });
  await openAdministration(/^Users/, /Dana Reyes/);

  fireEvent(await screen.findByLabelText('Quotes'), 'valueChange', false);
  await pressButtons('Save');

  await screen.findByText('User saved');
  expect(sentBodies['PUT /admin/users/user-1']).toEqual({
    name: 'Dana Reyes',
    role: 'rep',
    permissions: ['create_order', 'view_orders'],
    customerScope: 'all',
    allowedCustomerIds: [],
    salespersonCode: '01-0100',
    isDisabled: false,
  });
});

test('Reset password sends the new password', async () => {
  const route = 'PUT /admin/users/user-1/password';
  const { sentBodies } = await renderWithResponses({ [route]: buildResponse({}) });
  await openAdministration(/^Users/, /Dana Reyes/, 'Reset password');

  await fillField('New password', 'a-longer-secret');
  await pressButtons('Set password');

  await screen.findByText('Password changed');
  expect(sentBodies[route]).toEqual({ password: 'a-longer-secret' });
});
