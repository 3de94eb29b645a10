import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from '../components/overlays/OverlayHost';
import { SnackbarHost } from '../components/overlays/SnackbarHost';
import { loadStores, startSynchronization } from '../stores/startApp';
import { headingFontFamily } from '../theme';
import { ThemeProviders } from '../theme/ThemeProviders';

const fonts = { [headingFontFamily]: Manrope_800ExtraBold, ...MaterialCommunityIcons.font };

export function RootLayout() {
  const [startup, setStartup] = useState({ isReady: false, error: null });

  useEffect(() => {
    const started = Promise.all([loadStores(), loadFonts(fonts)])
      .then(() => {
        setStartup({ isReady: true });
        return startSynchronization();
      })
      .catch((error) => setStartup({ error }))
      .finally(hideSplashScreen);
    return () => {
      started.then((stopSynchronization) => stopSynchronization?.());
    };
  }, []);

  if (startup.error) throw startup.error;
  if (!startup.isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProviders>
          <OverlayHost>
            <Stack screenOptions={{ animation: 'fade', headerShown: false }} />
          </OverlayHost>
          <SnackbarHost />
        </ThemeProviders>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
