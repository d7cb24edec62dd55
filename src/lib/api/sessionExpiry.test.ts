import { nodeHttpAdapter } from '@dev/testing/services';
import { startTestApi } from '@dev/testing/sync';

import { createApiClient } from './client';
import { pullChanges } from './generated';

test.each([
  ['revoked-token', 1],
  ['renewed-token', 0],
])('a 401 that arrives while the token is %s expires %i sessions', async (laterToken, count) => {
  const api = await startTestApi();
  let token = 'revoked-token';
  api.intercept = (_request, handle) => {
    token = laterToken;
    return handle();
  };
  const onSessionExpired = jest.fn();
  const options = { serverUrl: api.url, adapter: nodeHttpAdapter, getToken: () => token };

  const pull = pullChanges({ client: createApiClient({ ...options, onSessionExpired }) });

  await expect(pull).rejects.toMatchObject({ code: 'session_expired' });
  expect(onSessionExpired).toHaveBeenCalledTimes(count);
});
