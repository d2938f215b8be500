const { version } = require('./package.json');
const LANGUAGES = require('./src/constants/languages.json');

const APPLICATION_ID = 'com.aminote.app';
const BRAND_COLOR = '#2563eb';

function readInfoPlistStrings(language) {
  const { system } = require(`./src/i18n/locales/${language}.json`);
  return { NSCameraUsageDescription: system.cameraPermission };
}

function readNativeLocales() {
  return Object.fromEntries(
    Object.entries(LANGUAGES).map(([language, { languageTag }]) => [
      languageTag,
      { ios: readInfoPlistStrings(language) },
    ]),
  );
}

module.exports = {
  name: 'Aminote',
  slug: 'aminote',
  version,
  scheme: 'aminote',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: readNativeLocales(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: readInfoPlistStrings('en'),
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      // The foreground is white on transparent, so it is also the themed icon's mask.
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    '@sentry/react-native/expo',
    ['./plugins/withAndroidAccentColor', { light: BRAND_COLOR, dark: '#93c5fd' }],
    './plugins/withDatabaseExcludedFromBackup',
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-localization',
      // `supportsRTL` and `forcesRTL` would overwrite I18nManager.forceRTL at each iOS launch.
      { supportedLocales: Object.values(LANGUAGES).map(({ languageTag }) => languageTag) },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#f5f7fb',
        dark: { backgroundColor: '#0f172a' },
      },
    ],
  ],
  extra: {
    sentryDsn: process.env.SENTRY_DSN,
    contactAddress: process.env.CONTACT_ADDRESS,
  },
};
