const { version } = require('./package.json');

const APP_ID = process.env.EMC_APP_ID || 'org.energycompanion.app';

// Only a build that asks for it may use plain HTTP, to reach a demo on the local network.
const allowsHttp = process.env.EMC_ALLOW_HTTP === '1';

const FACE_ID = { faceIDPermission: 'Face ID unlocks your account on this phone.' };

// Expo's template and libraries ask for these, and the app has no use for them.
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECEIVE_BOOT_COMPLETED',
].map((name) => `android.permission.${name}`);

module.exports = {
  name: 'Energy Companion',
  slug: 'energy-companion',
  version,
  scheme: ['org.energycompanion.app', 'app'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsHttp } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0284c7',
    },
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    ['expo-secure-store', FACE_ID],
    ['expo-local-authentication', FACE_ID],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#0284c7', defaultChannel: 'notices' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#151718' },
      },
    ],
    ['./plugins/withPrivateNetworking', { allowsHttp }],
  ],
};
