import { useLocales } from 'expo-localization';

import type { Language } from '@/locales';
import { useSettings } from '@/stores/settings';

interface Locale {
  language: Language;
  /** The chosen language in the device's region, such as `es-US`. */
  languageTag: string;
  decimalSeparator: string;
}

export function useLocale(): Locale {
  const setting = useSettings((settings) => settings.language);
  const [deviceLocale] = useLocales();
  const deviceLanguage = deviceLocale.languageCode === 'es' ? 'es' : 'en';
  const language = setting === 'device' ? deviceLanguage : setting;
  return {
    language,
    languageTag: `${language}-${deviceLocale.regionCode ?? 'US'}`,
    decimalSeparator: deviceLocale.decimalSeparator ?? '.',
  };
}
