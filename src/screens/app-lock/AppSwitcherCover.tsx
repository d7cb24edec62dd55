import { useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { HeroGradient } from '@/components/ui/HeroCard';
import { Logo } from '@/components/ui/Logo';
import { Column } from '@/components/ui/Stack';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Hides the data from iOS's app switcher. The overlay mounts last, so it also covers open sheets
 * and dialogs, which the blur of expo-screen-capture stays beneath.
 */
export function AppSwitcherCover() {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  if (appState !== 'inactive' && appState !== 'background') return null;
  return (
    <FullWindowOverlay>
      <HeroGradient style={StyleSheet.absoluteFill}>
        <Column grows align="center" justify="center" testID="appSwitcherCover">
          <Logo size={80} />
        </Column>
      </HeroGradient>
    </FullWindowOverlay>
  );
}
