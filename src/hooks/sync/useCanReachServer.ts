import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/stores/connectivity';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the app is in the foreground and online. */
export function useCanReachServer(): boolean {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  return useIsOnline() && !isInBackground;
}
