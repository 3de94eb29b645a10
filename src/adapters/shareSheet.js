import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareSheet = {
  shareFile: ({ uri, mimeType, name }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  // expo-sharing takes only files on Android.
  shareText: (message) => Share.share({ message }),
};
