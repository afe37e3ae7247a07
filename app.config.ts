import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

// As in lib/theme.ts, which the tool that reads this file cannot import.
const PAGE_COLORS = { light: '#F2F8F6', dark: '#0E1513' };

// The stores take only a build whose number is higher than the last: 1.3.0 is 10300.
const buildNumber = version.split('.').reduce((number, part) => number * 100 + Number(part), 0);
const APP_ID = 'app.siterotation.logbook';

// Restoring the largest backup over a log of that size holds both at once, plus SQLite's overhead.
export const DATABASE_SIZE_MB = 200;

const withRoomyDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key),
      { type: 'property', key, value: String(DATABASE_SIZE_MB) },
    ];
    return gradle;
  });

// A development build reaches Metro over the network; every other build has no permission at all.
const reachesMetro = process.env.APP_VARIANT === 'development';
const blockedPermissions = [
  ...(reachesMetro ? [] : ['INTERNET']),
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Site Rotation',
  slug: 'site-rotation',
  scheme: 'site-rotation',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#1F7A68',
    },
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Built with Xcode 27, an app that does not use scenes is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: PAGE_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: PAGE_COLORS.dark },
      },
    ],
  ],
};

export default withRoomyDatabase(config);
