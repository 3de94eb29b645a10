import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '../stores/preferences';
import { colorSchemes, tileColors } from './tokens';

export * from './tokens';

/** @returns {'light' | 'dark'} */
export function useThemeName() {
  const systemScheme = useColorScheme();
  const preference = usePreferences((preferences) => preferences.theme);
  if (preference !== 'system') return preference;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

export function useColors() {
  return colorSchemes[useThemeName()];
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(colorSchemes.light)),
    dark: StyleSheet.create(buildStyles(colorSchemes.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}

export function getTileColor(id) {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tileColors[checksum % tileColors.length];
}
