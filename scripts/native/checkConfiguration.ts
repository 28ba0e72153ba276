import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import packageJson from '../../package.json';
import { PROJECT_ROOT, runCommand } from './runCommand';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.health.READ_STEPS',
];

const EXPECTED_USAGE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
/** Added by expo-dev-client, whose build phase removes it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

interface ModResults {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: object; expoPlist: { EXUpdatesEnabled: boolean } };
}

/** Lists the permissions in the dependencies' manifests, which Gradle merges into the app's. */
function listLibraryPermissions(): string[] {
  return Object.keys(packageJson.dependencies)
    .map((name) =>
      path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission[^>]+name=")[^"]+/g) ?? [],
    );
}

function checkAndroidManifest({ manifest }: AndroidManifest): void {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);

  const applicationAttributes = manifest.application?.[0]?.$;
  assert.equal(applicationAttributes?.['android:allowBackup'], 'false');
  assert.equal(applicationAttributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
}

function checkIosConfiguration({ infoPlist, entitlements, expoPlist }: ModResults['ios']): void {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) assert.match(String(infoPlist[key]), /^Oatmile /);
  assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
  assert(
    infoPlist.UIApplicationSceneManifest,
    'The iOS 27 SDK requires UIApplicationSceneManifest',
  );
  assert.deepEqual(entitlements, {});
  assert.equal(expoPlist.EXUpdatesEnabled, false);

  const linkedModules = runCommand('expo-modules-autolinking', [
    'resolve',
    '-p',
    'apple',
    '--json',
  ]);
  assert(
    linkedModules.includes('BackupExclusionSubscriber'),
    'Autolinking must include BackupExclusionSubscriber',
  );
}

/** Checks the manifest, Info.plist and entitlements that the config plugins generate. */
export function checkConfiguration(): void {
  const output = runCommand('expo', ['config', '--type', 'introspect', '--json']);
  const modResults: ModResults = JSON.parse(output)._internal.modResults;
  checkAndroidManifest(modResults.android.manifest);
  checkIosConfiguration(modResults.ios);
  console.log('Permissions, entitlements and backup settings match the expected lists');
}
