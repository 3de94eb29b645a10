const { hasFirebaseConfig } = require('./scripts/firebaseConfig');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebaseConfig
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
