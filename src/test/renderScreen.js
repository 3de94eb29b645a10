import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '../components/overlays/OverlayHost';
import { SnackbarHost } from '../components/overlays/SnackbarHost';

/** Renders `element` with the sheets and the snackbar, as the route with `params`. */
export function renderScreen(element, params = {}) {
  useLocalSearchParams.mockReturnValue(params);
  return render(
    <GestureHandlerRootView>
      <OverlayHost>{element}</OverlayHost>
      <SnackbarHost />
    </GestureHandlerRootView>,
  );
}

export async function pressButton(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited: one that opens a sheet settles only when the sheet closes.
  await act(async () => {
    fireEvent.press(control);
  });
}
