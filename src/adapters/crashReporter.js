import Constants from 'expo-constants';

// Without the Firebase service files the native module is not linked, and importing it throws.
const firebase = Constants.expoConfig.extra.hasFirebaseConfig
  ? require('@react-native-firebase/crashlytics')
  : null;

// Creating the instance installs the handler for uncaught errors.
const crashlytics = firebase?.getCrashlytics();

export const crashReporter = {
  reportCrash(error) {
    firebase?.recordError(crashlytics, error);
  },
};
