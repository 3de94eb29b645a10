import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { durations } from '../theme/tokens';
import { hideSnackbar } from './snackbar';

export const useOverlays = create(() => ({ overlays: [] }));

export const selectTopOverlay = ({ overlays }) => overlays.findLast(({ isClosing }) => !isClosing);

let nextOverlayId = 1;

function updateOverlays(update) {
  useOverlays.setState(({ overlays }) => ({ overlays: update(overlays) }));
}

/**
 * Renders `Component`, which returns a `Sheet` or a `Dialog`, above the app. It receives `props`
 * and `onClose`. Resolves to the value passed to `onClose`, or undefined if the user dismisses it.
 */
export function showOverlay(Component, props) {
  // A focused field beneath the overlay would keep the keyboard and receive what is typed.
  Keyboard.dismiss();
  // The snackbar is drawn above overlays, so that their own errors are visible.
  hideSnackbar();
  return new Promise((resolve) => {
    const id = nextOverlayId++;
    function closeOverlay(result) {
      Keyboard.dismiss();
      updateOverlays((overlays) =>
        overlays.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
      );
      const removeOverlay = (overlays) => overlays.filter((overlay) => overlay.id !== id);
      setTimeout(() => updateOverlays(removeOverlay), durations.short);
      resolve(result);
    }
    updateOverlays((overlays) => [...overlays, { id, Component, props, closeOverlay }]);
  });
}

/** Skips the closing animation, during which an overlay could render without a membership. */
export function closeAllOverlays() {
  for (const overlay of useOverlays.getState().overlays) overlay.closeOverlay();
  updateOverlays(() => []);
}
