import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createApiClient } from '@/lib/api/client';
import { createSession, deleteSession, type UserRow } from '@/lib/api/generated';
import type { DeviceServices } from '@/lib/device/services';

import { archiveUserSettings, restoreUserSettings } from './settings';

interface SessionState {
  /** The last address and user name stay after sign-out to prefill the form. */
  serverUrl: string;
  userName: string;
  user: UserRow | null;
  /** Null with a `user` means that the session expired: offline work goes on. */
  token: string | null;
  /** True once the password was accepted since launch, which also passes the app lock. */
  hasEnteredPassword: boolean;
}

const TOKEN_KEY = 'session-token';
const MAX_DEVICE_NAME_LENGTH = 100;

export const useSession = create<SessionState>()(
  persist(
    (): SessionState => ({
      serverUrl: '',
      userName: '',
      user: null,
      token: null,
      hasEnteredPassword: false,
    }),
    {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ serverUrl, userName, user }) => ({ serverUrl, userName, user }),
      skipHydration: true,
    },
  ),
);

export const usePasswordPrompt = create(() => ({ isOpen: false }));

export async function restoreSession({ secureStorage }: DeviceServices): Promise<void> {
  await useSession.persist.rehydrate();
  // Android's keystore can fail to decrypt at every launch. The app then asks for the password.
  const token = await secureStorage.getItemAsync(TOKEN_KEY).catch((error: unknown) => {
    console.warn('The session token is unreadable and is treated as expired.', error);
    return null;
  });
  useSession.setState({ token });
}

export async function signIn(
  { httpAdapter, secureStorage }: DeviceServices,
  { serverUrl, userName, password }: { serverUrl: string; userName: string; password: string },
): Promise<void> {
  const deviceName = [...(Constants.deviceName ?? Platform.OS)].slice(0, MAX_DEVICE_NAME_LENGTH);
  const { data } = await createSession({
    client: createApiClient({ serverUrl, adapter: httpAdapter }),
    body: { userName, password, deviceName: deviceName.join('') },
  });
  await secureStorage.setItemAsync(TOKEN_KEY, data.token);
  if (!useSession.getState().user) await restoreUserSettings(serverUrl, data.user.id);
  useSession.setState({
    serverUrl,
    userName: data.user.userName,
    hasEnteredPassword: true,
    ...data,
  });
  usePasswordPrompt.setState({ isOpen: false });
}

export function openPasswordPrompt(): void {
  usePasswordPrompt.setState({ isOpen: true });
}

export function expireSession(): void {
  useSession.setState({ token: null });
  openPasswordPrompt();
}

/** Works offline, and leaves the user's database and draft for their next sign-in. */
export async function signOut({ httpAdapter, secureStorage }: DeviceServices): Promise<void> {
  const { serverUrl, user, token } = useSession.getState();
  if (!user) return;
  await secureStorage.deleteItemAsync(TOKEN_KEY);
  useSession.setState({ user: null, token: null });
  usePasswordPrompt.setState({ isOpen: false });
  await archiveUserSettings(serverUrl, user.id);
  if (!token) return;
  const client = createApiClient({ serverUrl, adapter: httpAdapter, getToken: () => token });
  // Without a connection the session row stays until it expires, but no device holds its token.
  await deleteSession({ client, throwOnError: false });
}
