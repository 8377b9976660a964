const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

// Firebase comes with expo-notifications, and would otherwise call Google on first launch.
const SWITCHED_OFF = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** Android settings that the app config has no key for. */
module.exports = (config, { allowsHttp }) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = String(allowsHttp);
    for (const name of SWITCHED_OFF) addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });
