import type { ExpoConfig } from 'expo/config';

const appId = process.env.CREWSCHED_APP_ID ?? 'com.example.crewsched';

const config: ExpoConfig = {
  name: process.env.CREWSCHED_APP_NAME ?? 'Crew Schedule',
  slug: 'crewsched',
  scheme: process.env.CREWSCHED_APP_SCHEME ?? 'crewsched',
  version: '0.2.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: appId,
    googleServicesFile: process.env.CREWSCHED_GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#7132F5' },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#7132F5' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // The system's photo picker needs no access to the library, and the app uses no camera or microphone.
    ['expo-image-picker', { photosPermission: false, cameraPermission: false, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: '#7132F5' }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serverUrl: process.env.CREWSCHED_SERVER_URL },
};

export default config;
