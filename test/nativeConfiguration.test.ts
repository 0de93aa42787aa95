import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import branding from '../branding.json';
import { dependencies } from '../package.json';

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
function introspectConfig(variables = {}) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: 'https://app.library.example',
      EXPO_PUBLIC_PORTAL_URL: 'https://portal.library.example',
      ...variables,
    },
  });
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

describe('release configuration', () => {
  let config;
  let manifest;

  beforeAll(() => {
    config = introspectConfig();
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  test('takes the application id from branding.json', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      branding.applicationId,
      branding.applicationId,
    ]);
  });

  test('grants only the Android permissions that the app needs', () => {
    const entries = manifest['uses-permission'].map((entry) => entry.$);
    const permissions = new Set([
      ...listLibraryPermissions(),
      ...entries.map((entry) => entry['android:name']),
    ]);
    entries
      .filter((entry) => entry['tools:node'] === 'remove')
      .forEach((entry) => permissions.delete(entry['android:name']));

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('forbids cleartext traffic and backups on Android', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:allowBackup': 'false',
    });
  });

  test('forbids cleartext traffic on iOS', () => {
    expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('asks iOS for Face ID only, in German', () => {
    const descriptions = Object.entries(config.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSFaceIDUsageDescription: expect.stringContaining('Bibliothekskonto'),
      // A build phase of expo-dev-client deletes exactly this text from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has no iOS entitlement and only the background mode of the sync', () => {
    const { entitlements, infoPlist } = config._internal.modResults.ios;

    expect([entitlements, infoPlist.UIBackgroundModes]).toEqual([{}, ['processing']]);
  });
});

test('refuses a release configuration whose server address is not HTTPS', () => {
  expect(() => introspectConfig({ EXPO_PUBLIC_API_URL: 'http://app.library.example' })).toThrow(
    'EXPO_PUBLIC_API_URL must be an HTTPS URL',
  );
});
