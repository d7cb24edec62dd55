import {
  buildResponse,
  openAdministration,
  renderWithResponses,
} from '@dev/testing/administration';
import { fillField, pressButtons } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

const openForm = () => openAdministration(/^Sage 100 connection/, 'Edit connection');

test("the server's demand for the password is shown at its field", async () => {
  const body = { code: 'erp_credentials_required', message: '', params: { field: 'password' } };
  await renderWithResponses({ 'PUT /admin/erp-connection': { status: 409, body } });
  await openForm();

  await fillField('SData address', 'https://other.example');
  await pressButtons('Save');

  expect(await screen.findByText(/A new address or user name always needs it/)).toBeOnTheScreen();
});

test('the SData reader needs its address before anything is sent', async () => {
  const { sentBodies } = await renderWithResponses();
  await openForm();

  await fillField('SData address', ' ');
  await pressButtons('Save');

  await screen.findByText('Enter the address, or read tables with SQL Server.');
  expect(sentBodies).toEqual({});
});

test('Test connection shows the error of the service that failed', async () => {
  const checks = [
    { service: 'webServices', errorText: null, warnings: [] },
    { service: 'tables', errorText: 'SData answered HTTP 404.', warnings: [] },
  ];
  await renderWithResponses({ 'POST /admin/erp-connection/check': buildResponse(checks) });
  await openForm();

  await pressButtons('Test connection');

  expect(await screen.findByText('The connection has a problem')).toBeOnTheScreen();
  expect(screen.getByText('SData answered HTTP 404.')).toBeOnTheScreen();
});
