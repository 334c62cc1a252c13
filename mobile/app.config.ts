import type { ExpoConfig } from 'expo/config';
import purposes from './locales/en/purposes.json';

const appId = process.env.CREWSCHED_APP_ID ?? 'com.example.crewsched';

const INK = '#0E1113';
const LIGHT_GROUND = '#F7F8F4';
/** Android draws a notification's icon in this on white, where lime would not show. */
const DEEP_GREEN = '#4F6E19';

const config: ExpoConfig = {
  name: process.env.CREWSCHED_APP_NAME ?? 'Crew Schedule',
  slug: 'crewsched',
  scheme: process.env.CREWSCHED_APP_SCHEME ?? 'crewsched',
  version: '0.5.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: './locales/en/purposes.json', ja: './locales/ja/purposes.json' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    // Apple refuses an upload without a purpose for each protected call that a library links, used or not.
    infoPlist: {
      ...purposes.ios,
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: appId,
    googleServicesFile: process.env.CREWSCHED_GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK,
    },
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/disc.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/disc.png',
        imageWidth: 160,
        backgroundColor: LIGHT_GROUND,
        dark: { image: './assets/disc.png', backgroundColor: INK },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-image-picker',
    'expo-calendar',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: DEEP_GREEN }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    // Built with Xcode 27, an app with no scene manifest crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withNoDataTransfer',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serverUrl: process.env.CREWSCHED_SERVER_URL },
};

export default config;
