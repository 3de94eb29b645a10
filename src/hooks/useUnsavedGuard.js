import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmAction } from '../components/overlays/ConfirmDialog';

export const confirmDiscard = () =>
  confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });

/**
 * Asks before the user leaves a screen with unsaved input. Call the returned function after a
 * successful save, before navigating away.
 */
export function useUnsavedGuard(hasUnsavedChanges, confirmLeaving = confirmDiscard) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });
  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
