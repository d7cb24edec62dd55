import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createApiClient } from '@/lib/api/client';
import { createSession, type UserRow } from '@/lib/api/generated';
import type { DeviceServices } from '@/lib/device/services';

interface SessionState {
  /** The last address and user name stay after sign-out to prefill the form. */
  serverUrl: string;
  userName: string;
  user: UserRow | null;
  /** Null with a `user` means that the session expired: offline work goes on. */
  token: string | null;
}

const TOKEN_KEY = 'session-token';

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ serverUrl: '', userName: '', user: null, token: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ serverUrl, userName, user }) => ({ serverUrl, userName, user }),
    skipHydration: true,
  }),
);

export async function restoreSession({ secureStorage }: DeviceServices): Promise<void> {
  await useSession.persist.rehydrate();
  useSession.setState({ token: await secureStorage.getItemAsync(TOKEN_KEY) });
}

export async function signIn(
  { httpAdapter, secureStorage }: DeviceServices,
  { serverUrl, userName, password }: { serverUrl: string; userName: string; password: string },
): Promise<void> {
  const { data } = await createSession({
    client: createApiClient({ serverUrl, adapter: httpAdapter }),
    body: { userName, password, deviceName: `${Platform.OS} ${Platform.Version}` },
  });
  await secureStorage.setItemAsync(TOKEN_KEY, data.token);
  useSession.setState({ serverUrl, userName: data.user.userName, ...data });
}

export function expireSession(): void {
  useSession.setState({ token: null });
}
