const { existsSync } = require('node:fs');
const path = require('node:path');

const firebaseFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Gates the Firebase plugins, autolinking and import, so that a build works without the files. */
const hasFirebaseConfig = Object.values(firebaseFiles).every((file) =>
  existsSync(path.join(__dirname, '..', file)),
);

module.exports = { firebaseFiles, hasFirebaseConfig };
