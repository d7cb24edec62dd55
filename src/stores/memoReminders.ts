import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const remindersSchema = z
  .object({ date: z.string(), dismissedKeys: z.array(z.string()) })
  .catch({ date: '', dismissedKeys: [] });

/** The reminders dismissed on `date`. A key joins an account's key and a memo's id. */
export const useMemoReminders = create<z.infer<typeof remindersSchema>>()(
  persist(() => remindersSchema.parse(null), {
    name: 'memo-reminders',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => remindersSchema.parse(stored),
  }),
);

export function dismissReminders(keys: string[], today: string): void {
  useMemoReminders.setState(({ date, dismissedKeys }) => ({
    date: today,
    dismissedKeys: date === today ? [...dismissedKeys, ...keys] : keys,
  }));
}
