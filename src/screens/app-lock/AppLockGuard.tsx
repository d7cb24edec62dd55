import { usePreventScreenCapture } from 'expo-screen-capture';
import { type ReactNode, useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { useIsAppLocked } from '@/stores/appLock';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

import { AppSwitcherCover } from './AppSwitcherCover';
import { LockScreen } from './LockScreen';

/** A call, the map or the camera's permission dialog takes the app away for less than this. */
const LOCK_DELAY_MS = 60_000;

/** Android takes its snapshot before JavaScript can draw a cover, but not of a secure window. */
function SecureWindow() {
  usePreventScreenCapture();
  return null;
}

/** Covers the app at launch and after time in the background. `children` show when unlocked. */
export function AppLockGuard({ children }: { children: ReactNode }) {
  const isEnabled = useSettings((settings) => settings.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(
    () => isEnabled && !useSession.getState().hasEnteredPassword,
  );
  const unlockApp = useCallback(() => setIsLocked(false), []);

  useLayoutEffect(() => {
    useIsAppLocked.setState(isLocked);
    return () => useIsAppLocked.setState(false);
  }, [isLocked]);

  useEffect(() => {
    if (!isEnabled || isLocked) return;
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state !== 'active' || backgroundedAt === null) return;
      // The absolute value also locks after the clock was set back.
      if (Math.abs(Date.now() - backgroundedAt) >= LOCK_DELAY_MS) setIsLocked(true);
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, [isEnabled, isLocked]);

  return (
    <>
      {isLocked ? <LockScreen onUnlock={unlockApp} /> : children}
      {isEnabled && !isLocked && Platform.OS === 'ios' && <AppSwitcherCover />}
      {isEnabled && Platform.OS === 'android' && <SecureWindow />}
    </>
  );
}
