import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_FOLDER, runExpo } from './support/expo.ts';
import { ROOT } from './support/install.js';

const IOS_PERMISSIONS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

/** The first eight bytes of a Hermes bytecode file. */
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

interface AndroidPermission {
  $: { 'android:name': string; 'tools:node'?: string };
}

interface NativeProjects {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': AndroidPermission[] } } };
}

function checkIos({ infoPlist }: NativeProjects['ios']): void {
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.toSorted(), IOS_PERMISSIONS, 'The iOS permissions differ from the allowed list');
  for (const key of asked) {
    assert.doesNotMatch(String(infoPlist[key]), /PRODUCT_NAME/, `${key} has a library's stock wording`);
  }
  console.log(`iOS asks for ${asked.length} permissions, each allowed and worded`);
}

/** Gradle merges each library's manifest into the app's, so these count as well. */
async function librariesPermissions(): Promise<string[]> {
  const { dependencies } = JSON.parse(await readFile(join(APP_FOLDER, 'package.json'), 'utf8'));
  const manifests = Object.keys(dependencies)
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const texts = await Promise.all(manifests.map((path) => readFile(path, 'utf8')));
  return texts.flatMap((text) => text.match(/(?<=<uses-permission\b[^>]*android:name=")[^"]+/g) ?? []);
}

async function checkAndroid({ manifest }: NativeProjects['android']): Promise<void> {
  const asked = new Set(await librariesPermissions());
  for (const { $: permission } of manifest.manifest['uses-permission']) {
    if (permission['tools:node'] === 'remove') asked.delete(permission['android:name']);
    else asked.add(permission['android:name']);
  }
  const names = [...asked].map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(names.toSorted(), ANDROID_PERMISSIONS, 'The Android permissions differ from the allowed list');
  console.log(`Android asks for ${names.length} permissions, each allowed`);
}

async function checkBytecode(): Promise<void> {
  const folder = join(APP_FOLDER, 'dist/native');
  console.log('Exporting the iOS and Android bytecode (a few minutes the first time)…');
  await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder]);
  const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundle = await readFile(join(folder, fileMetadata[platform].bundle));
    assert.equal(bundle.readBigUInt64LE(), HERMES_MAGIC, `The ${platform} bundle is not Hermes bytecode`);
    console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode`);
  }
  await rm(folder, { recursive: true });
}

const projects: NativeProjects = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']))._internal
  .modResults;
checkIos(projects.ios);
await checkAndroid(projects.android);
await checkBytecode();
