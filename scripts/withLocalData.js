/** A config plugin that keeps the native projects from sending data to Apple or Google. */
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const LAUNCH_STATEMENT = '    let delegate = ReactNativeDelegate()';
const BACKUP_EXCLUSION = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsUrl.setResourceValues(backupValues)
`;

/** The iOS counterpart of `allowBackup: false`. The cache and drafts are in that directory. */
function excludeDocumentsFromBackup(config) {
  const { contents } = config.modResults;
  if (contents.includes(BACKUP_EXCLUSION)) return config;
  if (!contents.includes(LAUNCH_STATEMENT)) {
    throw new Error(`AppDelegate.swift does not contain "${LAUNCH_STATEMENT.trim()}"`);
  }
  config.modResults.contents = contents.replace(LAUNCH_STATEMENT, `${BACKUP_EXCLUSION}\n$&`);
  return config;
}

/** expo-notifications adds the entitlement, which local notifications do not need. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-notifications links Firebase Messaging, which the Crashlytics service file would start. */
function disableFirebaseMessaging(config) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const application = getMainApplicationOrThrow(config.modResults);
  addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
  return config;
}

module.exports = function withLocalData(config) {
  config = withAppDelegate(config, excludeDocumentsFromBackup);
  config = withEntitlementsPlist(config, removePushEntitlement);
  return withAndroidManifest(config, disableFirebaseMessaging);
};
