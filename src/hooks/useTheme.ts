import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, themes } from '@/constants/theme';
import { useSettings } from '@/stores/settings';

export function useThemeName(): 'light' | 'dark' {
  const setting = useSettings((settings) => settings.theme);
  const deviceScheme = useColorScheme();
  if (setting !== 'device') return setting;
  return deviceScheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return themes[useThemeName()];
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
