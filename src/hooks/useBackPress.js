import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { selectTopOverlay, useOverlays } from '../stores/overlays';

/**
 * While `isEnabled`, Android's back button calls `onPress` instead of navigating. `BackHandler`
 * calls only the newest listener, whatever is on top, so a covered component must disable its own.
 */
export function useBackPress(isEnabled, onPress) {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}

/** `useBackPress` for a screen, which another screen or an overlay can cover. */
export function useScreenBackPress(isEnabled, onPress) {
  const isFocused = useIsFocused();
  const hasOverlay = useOverlays((state) => Boolean(selectTopOverlay(state)));
  useBackPress(isEnabled && isFocused && !hasOverlay, onPress);
}
