import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/stores/connectivity';
import { useSession } from '@/stores/session';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the app is in the foreground, online and signed in. */
export function useCanReachServer(): boolean {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const hasToken = useSession((session) => session.token !== null);
  return useIsOnline() && hasToken && !isInBackground;
}
