import { WebView } from 'react-native-webview';

import { database } from './database';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { network } from './network';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';

/** The adapters that work in every phone build, Expo Go included. */
export const deviceAdapters = {
  database,
  DateTimePicker,
  filePicker,
  fileSystem,
  network,
  printer,
  secureStore,
  shareSheet,
  WebView,
};
