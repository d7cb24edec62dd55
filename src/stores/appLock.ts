import { create } from 'zustand';

/** A layer that opened now would cover the lock screen, so dialogs and sheets wait for the unlock. */
export const useIsAppLocked = create(() => false);
