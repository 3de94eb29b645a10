import { filePicker } from '../../src/adapters/filePicker';
import { network } from '../../src/adapters/network';
import { database } from './database';
import { DateTimePicker } from './DateTimePicker';
import { fileSystem } from './fileSystem';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { WebView } from './WebView';

export const browserAdapters = {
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
