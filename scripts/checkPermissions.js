const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];
// Gradle merges these in from library manifests unless the app's manifest removes them.
const EXPECTED_REMOVED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

function getSortedNames(permissions) {
  return permissions.map((permission) => permission['android:name']).sort();
}

function checkAndroid({ manifest }) {
  const permissions = manifest['uses-permission'].map((element) => element.$);
  const requested = permissions.filter((permission) => permission['tools:node'] !== 'remove');
  const removed = permissions.filter((permission) => permission['tools:node'] === 'remove');

  assert.deepEqual(getSortedNames(requested), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(getSortedNames(removed), EXPECTED_REMOVED_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
}

function checkIos({ infoPlist, entitlements }) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys, ['NSCameraUsageDescription']);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(entitlements, {});
}

function checkPermissionTranslations(locales) {
  for (const [languageTag, locale] of Object.entries(locales)) {
    // Expo writes the text into InfoPlist.strings without escaping it.
    assert.match(
      locale.ios.NSCameraUsageDescription,
      /^[^"\\]+$/,
      `system.cameraPermission of ${languageTag} is missing or contains a double quote or backslash.`,
    );
  }
}

const config = JSON.parse(execSync('npx expo config --type introspect --json'));
const { android, ios } = config._internal.modResults;
checkAndroid(android.manifest);
checkIos(ios);
checkPermissionTranslations(config.locales);
console.log('Permissions and entitlements are as expected.');
