import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const JAPANESE_PATTERN = /[ぁ-んァ-ヶ]/;

/** Resolves app.config.js with every config plugin applied, as a native build does. */
async function resolveConfig(appVariant) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { locales, _internal: internal } = JSON.parse(stdout);
  const { ios, android } = internal.modResults;
  return { locales, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

describe('a store build', () => {
  let config;

  beforeAll(async () => {
    config = await resolveConfig('');
  });

  function listAndroidPermissions({ isRemoved }) {
    return config.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  // expo-dev-client's build phase deletes its local network key from every non-Debug build.
  function listUsageKeys() {
    return Object.keys(config.infoPlist)
      .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
      .sort();
  }

  test('declares only the camera, network and vibration on Android', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('removes the unused Android permissions that libraries declare', () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('declares only the camera and photos on iOS', () => {
    expect(listUsageKeys()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('keeps the default local network text, by which the build phase finds the key', () => {
    expect(config.infoPlist.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  });

  test('explains each iOS permission in English and Japanese', () => {
    for (const key of listUsageKeys()) {
      expect(config.locales.en.ios[key]).toBe(config.infoPlist[key]);
      expect(config.locales.ja.ios[key]).toMatch(JAPANESE_PATTERN);
    }
  });

  test('allows no cleartext traffic', () => {
    expect(config.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(config.manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('is left out of Android backups', () => {
    expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("registers no development client's URL scheme", () => {
    expect(JSON.stringify([config.infoPlist, config.manifest])).not.toContain('exp+');
  });
});

test('a development build allows cleartext traffic on the local network only', async () => {
  const { infoPlist } = await resolveConfig('development');

  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
