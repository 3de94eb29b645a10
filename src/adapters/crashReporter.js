import Constants from 'expo-constants';

// Without the Firebase service files the native module is not linked, and importing it throws.
// Importing it also installs its handler for uncaught errors.
const crashlytics = Constants.expoConfig.extra.hasFirebaseConfig
  ? require('@react-native-firebase/crashlytics')
  : null;

export const crashReporter = {
  reportCrash(error) {
    crashlytics?.recordError(crashlytics.getCrashlytics(), error);
  },
};
