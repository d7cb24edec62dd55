import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const settingsSchema = z.object({
  language: z.enum(['device', 'en', 'es']).catch('device'),
  theme: z.enum(['device', 'light', 'dark']).catch('device'),
  itemListDefault: z.enum(['select', 'lastPurchase', 'none']).catch('none'),
  /** Null uses the company's value. */
  shipDays: z.number().nullable().catch(null),
  showSrp: z.boolean().catch(true),
  showMemos: z.boolean().catch(true),
  sendAutomatically: z.boolean().catch(true),
  isAppLockEnabled: z.boolean().catch(false),
});

type Settings = z.infer<typeof settingsSchema>;

export const useSettings = create<Settings>()(
  persist(() => settingsSchema.parse({}), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => settingsSchema.parse(stored ?? {}),
    skipHydration: true,
  }),
);

/** Language and theme also apply to the sign-in screen, so they stay with the device. */
const userSettingsSchema = settingsSchema.omit({ language: true, theme: true });

function buildUserSettingsKey(serverUrl: string, userId: string): string {
  return `settings ${serverUrl} ${userId}`;
}

/** Stores the user's own settings for their next sign-in, and resets them to the defaults. */
export async function archiveUserSettings(serverUrl: string, userId: string): Promise<void> {
  const json = JSON.stringify(userSettingsSchema.parse(useSettings.getState()));
  await AsyncStorage.setItem(buildUserSettingsKey(serverUrl, userId), json);
  useSettings.setState(userSettingsSchema.parse({}));
}

export async function restoreUserSettings(serverUrl: string, userId: string): Promise<void> {
  const json = await AsyncStorage.getItem(buildUserSettingsKey(serverUrl, userId));
  if (json) useSettings.setState(userSettingsSchema.parse(JSON.parse(json)));
}
