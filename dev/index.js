import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { getApiUrl } from './apiUrl';
import { backgroundTask } from './fakes/backgroundTask';
import { crashReporter } from './fakes/crashReporter';
import { notifications } from './fakes/notifications';

const platformAdapters =
  Platform.OS === 'web'
    ? require('./fakes/browserAdapters').browserAdapters
    : require('../src/adapters/deviceAdapters').deviceAdapters;

// Crashlytics, notifications and background tasks are faked on a phone too: Expo Go lacks them.
registerApp({
  ...platformAdapters,
  apiUrl: getApiUrl(),
  backgroundTask,
  crashReporter,
  notifications,
});
