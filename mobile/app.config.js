const ACCENT = '#0369a1';
const APP_ID = process.env.APP_ID ?? 'app.furnishedrentals.desk';

export default {
  name: 'Furnished Rentals',
  slug: 'furnished-rentals',
  version: '0.1.0',
  scheme: 'furnishedrentals',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  // metro.config.cjs refuses a release bundle for a phone unless this is an https address.
  extra: { apiUrl: process.env.API_URL ?? 'http://127.0.0.1:3000' },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      // Keeps AsyncStorage, and the tokens in it, out of iCloud and computer backups.
      RCTAsyncStorageExcludeFromBackup: true,
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ACCENT },
    permissions: ['INTERNET', 'ACCESS_NETWORK_STATE'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: ACCENT },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: ACCENT },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withAndroidStorage.cjs',
  ],
};
