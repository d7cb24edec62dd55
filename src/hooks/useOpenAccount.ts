import type { QueryClient } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect, useState } from 'react';

import type { Account } from '@/lib/account';
import { createApiClient } from '@/lib/api/client';
import { createDatabase } from '@/lib/db/database';
import { prepareDatabase } from '@/lib/db/prepareDatabase';
import type { DeviceServices } from '@/lib/device/services';
import { createQueryClient } from '@/lib/queryClient';
import { requeueUnansweredRecords } from '@/lib/sync/pushRecords';
import { restoreDraft } from '@/stores/draft';
import { expireSession, useSession } from '@/stores/session';

import { LOCAL_QUERY_KEY } from './useLocalQuery';
import { useServices } from './useServices';

const ACCOUNT_KEY_LENGTH = 24;

async function reloadLocalQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone leaves a first load running, which may have read the rows before the commit.
  await queryClient.cancelQueries({ queryKey: [LOCAL_QUERY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
}

async function openAccount(
  services: DeviceServices,
  queryClient: QueryClient,
  serverUrl: string,
  userId: string,
) {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${serverUrl} ${userId}`);
  const key = digest.slice(0, ACCOUNT_KEY_LENGTH);
  const connection = await services.openSqlite(`orderlane-${key}.db`);
  const database = createDatabase(connection, () => void reloadLocalQueries(queryClient));
  await prepareDatabase(database);
  const { searchIndex } = services;
  await searchIndex.prepare(database);
  await requeueUnansweredRecords(database);
  await restoreDraft(key);

  // A request that outlives this account's session must not use or expire the next user's.
  const isSignedIn = () => {
    const session = useSession.getState();
    return session.serverUrl === serverUrl && session.user?.id === userId;
  };
  const client = createApiClient({
    serverUrl,
    adapter: services.httpAdapter,
    getToken: () => (isSignedIn() ? (useSession.getState().token ?? undefined) : undefined),
    onSessionExpired: () => isSignedIn() && expireSession(),
  });
  return { key, serverUrl, database, searchIndex, client };
}

/** Returns a null `account` until its database is migrated, and closes it on unmount. */
export function useOpenAccount(serverUrl: string, userId: string) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const opening = openAccount(services, queryClient, serverUrl, userId);
    opening.then(setAccount, setError);
    return () => {
      queryClient.clear();
      opening.then(({ database }) => database.close(), setError);
    };
  }, [services, queryClient, serverUrl, userId]);

  if (error) throw error;
  return { account, queryClient };
}
