import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { usePreferences } from '../stores/preferences';
import { colorSchemes, tileColors } from './tokens';

export * from './tokens';

// One listener for the whole app: every text and icon reads the theme.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

/** @returns {'light' | 'dark'} */
export function useThemeName() {
  const systemScheme = useAppearance((appearance) => appearance.colorScheme);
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
