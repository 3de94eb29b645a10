import * as Haptics from 'expo-haptics';

export const playSelectionHaptic = () => Haptics.selectionAsync();
export const playSuccessHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
export const playErrorHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
