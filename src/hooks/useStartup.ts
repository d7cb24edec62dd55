import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { i18n } from '@/locales';
import { useConnectivity } from '@/stores/connectivity';
import { restoreSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

import { useLocale } from './useLocale';
import { useServices } from './useServices';

void SplashScreen.preventAutoHideAsync();

/** Returns true once the fonts, the settings and the stored session have loaded. */
export function useStartup(): boolean {
  const services = useServices();
  const { languageTag } = useLocale();
  const theme = useSettings((settings) => settings.theme);
  const [isReady, setIsReady] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    Promise.all([
      loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }),
      useSettings.persist.rehydrate(),
      restoreSession(services),
    ])
      .then(() => setIsReady(true), setError)
      .finally(SplashScreen.hide);
    return services.subscribeToConnectivity((isConnected) =>
      useConnectivity.setState({ isConnected }),
    );
  }, [services]);

  useEffect(() => {
    // The region selects the digit grouping of counts, as it does in `createFormatters`.
    void i18n.changeLanguage(languageTag);
  }, [languageTag]);

  useEffect(() => {
    services.setColorScheme(theme === 'device' ? 'unspecified' : theme);
  }, [services, theme]);

  if (error) throw error;
  return isReady;
}
