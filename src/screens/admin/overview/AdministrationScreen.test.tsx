import { buildErrorResponse } from '@dev/api/routes';
import {
  buildResponse,
  buildSubmissionPage,
  ERP_REPORT,
  openAdministration,
  renderWithResponses,
} from '@dev/testing/administration';
import { pressButtons } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

test('the overview counts what needs attention', async () => {
  const page = buildSubmissionPage({ state: 'hold' }, { state: 'hold' });
  await renderWithResponses({ 'GET /admin/submissions': buildResponse(page) });

  await openAdministration();

  expect(await screen.findByRole('button', { name: 'On credit hold' })).toHaveTextContent(/2/);
  expect(screen.queryByText('To review')).toBeNull();
});

test('a server without an ERP connection opens its form at launch', async () => {
  const mirror = { ...ERP_REPORT.mirror, state: 'not_configured' };

  await renderWithResponses({
    'GET /admin/erp-connection': buildResponse({ connection: null, mirror }),
  });

  expect(await screen.findByLabelText('Company code')).toBeOnTheScreen();
});

test('offline, the overview says so and loads on reconnect', async () => {
  const { setConnected } = await renderWithResponses();
  await setConnected(false);
  await openAdministration();
  await screen.findByText("You're offline");

  await setConnected(true);

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('a failed load names its cause, and Retry loads the overview', async () => {
  const { responses } = await renderWithResponses({
    'GET /admin/payments': buildErrorResponse(503, 'database_unavailable'),
  });
  await openAdministration();
  await screen.findByText(/The server's database is down/);
  responses['GET /admin/payments'] = buildResponse([]);

  await pressButtons('Retry');

  expect(await screen.findByText('Nothing right now')).toBeOnTheScreen();
});

test('a demoted administrator sees the no-permission state', async () => {
  await renderWithResponses({
    'GET /admin/erp-connection': buildErrorResponse(403, 'permission_denied'),
  });

  await openAdministration();

  expect(await screen.findByText('Not available to you')).toBeOnTheScreen();
});

test('after a dismissed password prompt, the overview offers it again', async () => {
  await renderWithResponses({ 'GET /admin/users': buildErrorResponse(401, 'session_expired') });
  await openAdministration();

  await pressButtons('Keep working offline', 'Enter your password');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
