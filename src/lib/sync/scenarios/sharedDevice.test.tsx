import logins from '@dev/logins.json';
import { openNodeSqlite } from '@dev/stand-ins/nodeSqlite';
import { buildCustomer, buildDraft, buildLine } from '@dev/testing/factories';
import { renderConnectedApp } from '@dev/testing/renderConnectedApp';
import { startTestApi } from '@dev/testing/sync';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createDatabase, type SqliteConnection } from '@/lib/db/database';
import { customers } from '@/lib/db/schema';
import { getDraft, setDraftContent, updateDraft } from '@/stores/draft';
import { signIn, signOut } from '@/stores/session';
import { useSyncStatus } from '@/stores/sync';

test('field scenario 18: a second user sees nothing of the first, whose draft resumes', async () => {
  const api = await startTestApi([{ changes: { customers: [buildCustomer()] } }, {}]);
  let failPull = () => {};
  const failure = new Promise<null>((resolve) => (failPull = () => resolve(null)));
  api.intercept = ({ url }, handle) => (url.searchParams.has('since') ? failure : handle());
  const files = new Map<string, SqliteConnection>();
  async function openSqlite(fileName: string) {
    const connection = files.get(fileName) ?? openNodeSqlite();
    files.set(fileName, connection);
    return { ...connection, close: async () => undefined };
  }
  const countCustomersByFile = () =>
    Promise.all([...files.values()].map((file) => createDatabase(file).$count(customers)));
  const { services } = await renderConnectedApp(api, { services: { openSqlite } });
  async function switchUser(userName: string) {
    const password = logins.find((login) => login.userName === userName)?.password ?? '';
    await act(() => signOut(services));
    await act(() => signIn(services, { serverUrl: api.url, userName, password }));
    await screen.findAllByRole('tab');
  }
  await act(async () =>
    setDraftContent({ draft: buildDraft({ lines: [buildLine({ qty: '5' })] }) }),
  );
  await fireEventAsync.press(screen.getByRole('button', { name: 'Sync All' }));
  await waitFor(async () => expect(await countCustomersByFile()).toEqual([1]));

  await act(async () => updateDraft({ lines: [buildLine({ qty: '7' })] }));
  await switchUser('luis');
  failPull();

  expect(getDraft()).toBeNull();
  expect(await countCustomersByFile()).toEqual([1, 0]);
  expect(useSyncStatus.getState()).toMatchObject({
    isSheetOpen: false,
    isSyncing: false,
    report: null,
  });
  await switchUser('dana');
  expect(getDraft()?.lines).toMatchObject([{ qty: '7' }]);
});
