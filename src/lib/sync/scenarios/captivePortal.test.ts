import { buildErrorResponse } from '@dev/api/routes';
import { createSyncFixture, loadStates, queueOrders } from '@dev/testing/sync';

test.each([
  [
    'field scenario 19: an HTML page',
    { status: 200, body: '<h1>Wi-Fi</h1>' },
    'server_unreachable',
  ],
  ["JSON that is not the API's", { status: 200, body: { login: true } }, 'server_unreachable'],
  ['a missing result', { status: 200, body: { results: [] } }, 'server_unreachable'],
  ["a proxy's error page", { status: 502, body: 'Bad Gateway' }, 'server_unreachable'],
  ['a dropped connection', null, 'server_unreachable'],
  ['a server error', buildErrorResponse(503, 'database_unavailable'), 'database_unavailable'],
  ['a 401', buildErrorResponse(401, 'session_expired'), 'session_expired'],
])('%s in answer to a push leaves records queued', async (_name, response, expectedCode) => {
  const { api, database, syncAll } = await createSyncFixture();
  await queueOrders(database, ['A']);
  api.intercept = () => response;

  const report = await syncAll();

  expect(report.error?.code).toBe(expectedCode);
  expect(await loadStates(database)).toEqual({ A: 'queued' });
});

test.each([
  ["JSON that is not the API's", { login: true }],
  ['an HTML page', '<h1>Wi-Fi</h1>'],
  ['truncated JSON', '{"cursor":"1","changes":{"items":[{"id":'],
  ['an empty body', ''],
])('%s in answer to a pull is an unreachable server', async (_name, body) => {
  const { api, syncAll } = await createSyncFixture();
  api.intercept = () => ({ status: 200, body });

  expect((await syncAll()).error?.code).toBe('server_unreachable');
});
