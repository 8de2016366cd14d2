const {existsSync} = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase's build steps fail without its configuration file. `null` disables
// autolinking on a platform.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_PATHS)
    .filter(([, configPath]) => !existsSync(path.join(__dirname, configPath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': {platforms},
    '@react-native-firebase/crashlytics': {platforms},
  },
};
