import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { PERMISSION_TEXTS } from '../../apps/mobile/native-config/permission-texts';

// Introspection runs every config plugin and returns the resulting manifests, without a native SDK.
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    cwd: 'apps/mobile',
    env: { ...process.env, APP_URL: 'https://nearhand.plant.test', APP_IDENTIFIER: 'test.plant.nearhand' },
    encoding: 'utf8',
  }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const androidPermissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

test.each([
  ['NSCameraUsageDescription', PERMISSION_TEXTS.camera],
  ['NSMicrophoneUsageDescription', PERMISSION_TEXTS.microphone],
  ['NSPhotoLibraryUsageDescription', PERMISSION_TEXTS.photos],
  ['NSLocationWhenInUseUsageDescription', PERMISSION_TEXTS.location],
  ['NSSpeechRecognitionUsageDescription', PERMISSION_TEXTS.speech],
  ['NSMotionUsageDescription', PERMISSION_TEXTS.motion],
])('Info.plist sets %s', (key, expectedText) => {
  expect(infoPlist[key]).toBe(expectedText);
});

test('Info.plist keeps no default permission text from a plugin', () => {
  const permissionTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(permissionTexts.filter(([, text]) => String(text).includes('$(PRODUCT_NAME)'))).toEqual([]);
});

test('iOS keeps call audio running in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('audio');
});

test('iOS has the push entitlement', () => {
  expect(entitlements).toHaveProperty('aps-environment');
});

test('iOS claims links to APP_URL', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:nearhand.plant.test']);
});

test.each(['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'ACCESS_FINE_LOCATION', 'VIBRATE'])(
  'Android requests %s',
  (permission) => {
    expect(androidPermissions).toContain(permission);
  },
);

test('Android does not request background location', () => {
  expect(androidPermissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

test('Android claims the app scheme, the SSO redirect scheme and links to APP_URL', () => {
  const mainActivity = manifest.application[0].activity.find(
    ({ $ }) => $['android:name'] === '.MainActivity',
  );
  const linkFilters = mainActivity['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $));
  expect(linkFilters).toEqual(
    expect.arrayContaining([
      { 'android:scheme': 'nearhand' },
      { 'android:scheme': 'test.plant.nearhand' },
      { 'android:scheme': 'https', 'android:host': 'nearhand.plant.test' },
    ]),
  );
});

test.each([
  'expo-camera',
  'expo-image-picker',
  'expo-location',
  'expo-notifications',
  'expo-speech-recognition',
  'expo-splash-screen',
])('the %s config plugin runs', (pluginName) => {
  expect(config._internal.pluginHistory).toHaveProperty(pluginName);
});
