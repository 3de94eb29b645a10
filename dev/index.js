import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { getApiUrl } from './apiUrl';
import { createBackgroundTask } from './fakes/backgroundTask';
import { crashReporter } from './fakes/crashReporter';
import { createNotifications } from './fakes/notifications';

const platformAdapters =
  Platform.OS === 'web'
    ? require('./fakes/browserAdapters').browserAdapters
    : require('../src/adapters/deviceAdapters').deviceAdapters;

// Globals, so that browser tests and the console can inspect and drive these two fakes.
globalThis.sheafBackgroundTask = createBackgroundTask();
globalThis.sheafNotifications = createNotifications(globalThis.sheafNotificationOptions);

// Crashlytics, notifications and background tasks are faked on a phone too: Expo Go lacks them.
registerApp({
  ...platformAdapters,
  apiUrl: getApiUrl(),
  backgroundTask: globalThis.sheafBackgroundTask,
  crashReporter,
  notifications: globalThis.sheafNotifications,
});
