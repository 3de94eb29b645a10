import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { colorSchemes, useThemeName } from '.';

function buildLibraryThemes(colors, paperTheme, navigationTheme) {
  const { accent: primary, background, surface, surfaceInset: surfaceVariant } = colors;
  return {
    paper: {
      ...paperTheme,
      colors: { ...paperTheme.colors, primary, background, surface, surfaceVariant },
    },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, primary, background, card: surface },
    },
  };
}

const libraryThemes = {
  light: buildLibraryThemes(colorSchemes.light, MD3LightTheme, DefaultTheme),
  dark: buildLibraryThemes(colorSchemes.dark, MD3DarkTheme, DarkTheme),
};

/** Applies the tokens to Paper, the navigators and the system bars. */
export function ThemeProviders({ children }) {
  const themeName = useThemeName();
  useEffect(() => {
    setBackgroundColorAsync(colorSchemes[themeName].background);
  }, [themeName]);

  return (
    <PaperProvider theme={libraryThemes[themeName].paper}>
      <ThemeProvider value={libraryThemes[themeName].navigation}>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
