const { hasFirebaseConfig, firebaseFiles } = require('./scripts/firebaseConfig');

const BRAND_COLOR = '#095ec2';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const applicationId = process.env.SHEAF_APPLICATION_ID ?? 'app.sheaf.mobile';

if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be the address of the Sheaf server');
}
const serverHost = new URL(apiUrl).hostname;

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

module.exports = {
  name: 'Sheaf',
  slug: 'sheaf',
  version: require('./package.json').version,
  scheme: 'sheaf',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { hasFirebaseConfig },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: [`applinks:${serverHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet needs it.
      NSPhotoLibraryAddUsageDescription:
        'Sheaf saves the pictures and videos that you choose to your photo library.',
    },
    ...(hasFirebaseConfig && { googleServicesFile: firebaseFiles.ios }),
  },
  android: {
    package: applicationId,
    // A backup would copy cached company documents to the user's personal account.
    allowBackup: false,
    // Without it, Android 12 and later can delay a timed reminder's local notification.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: serverHost, pathPrefix: '/d/' }],
      },
    ],
    ...(hasFirebaseConfig && { googleServicesFile: firebaseFiles.android }),
  },
  plugins: [
    // The first plugin's changes are applied last.
    './scripts/withLocalData',
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'expo-sqlite',
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Sheaf uses the camera to photograph documents and evidence for your work.',
        photosPermission: 'Sheaf opens the photos that you choose to upload.',
        microphonePermission: false,
      },
    ],
    ...(hasFirebaseConfig ? firebasePlugins : []),
  ],
};
