const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, test } = require('node:test');

const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const { packages } = require('../../package-lock.json');
const { PROJECT_DIRECTORY, createTemporaryDirectory, runCommand } = require('./support');

const buildDirectory = createTemporaryDirectory();

function readText(relativePath) {
  return fs.readFileSync(path.join(buildDirectory, relativePath), 'utf8');
}

function readInfoPlist() {
  return plist.parse(readText('ios/Ajour/Info.plist'));
}

function readIosTexts(language) {
  const lines = readText(`ios/Ajour/Supporting/${language}.lproj/InfoPlist.strings`).matchAll(/(\w+)"? = "(.*)";/g);
  return Object.fromEntries([...lines].map(([, key, text]) => [key, text]));
}

function listUsageKeys() {
  // expo-dev-client adds the local network text, and removes it from a release build.
  return Object.keys(readInfoPlist())
    .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();
}

async function readManifest(manifestPath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function readAppManifest(variant) {
  return readManifest(path.join(buildDirectory, `android/app/src/${variant}/AndroidManifest.xml`));
}

async function readApplicationAttributes(variant) {
  return (await readAppManifest(variant)).application[0].$;
}

/** Merges the permissions of the app and its npm packages, as Gradle does. Maven dependencies are not covered. */
async function listAndroidPermissions() {
  const libraryManifests = Object.keys(packages)
    .map((packagePath) => path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter(fs.existsSync)
    .map(readManifest);
  const manifests = await Promise.all([...libraryManifests, readAppManifest('main')]);
  const names = new Set();
  for (const { $: attributes } of manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(buildDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(buildDirectory, 'node_modules'));
  runCommand(['expo', 'prebuild', '--no-install'], { cwd: buildDirectory });
});

test('iOS asks only for the camera, Face ID and photos', () => {
  assert.deepEqual(listUsageKeys(), [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS explains every permission in Russian', () => {
  for (const key of listUsageKeys()) assert.match(readIosTexts('ru')[key], /[а-я]/, key);
});

test('iOS explains every permission in English, without a default text of a library', () => {
  for (const key of listUsageKeys()) assert.equal(readInfoPlist()[key], readIosTexts('en')[key]);
});

test('iOS has no entitlements', () => {
  assert.deepEqual(Object.keys(plist.parse(readText('ios/Ajour/Ajour.entitlements'))), []);
});

test('iOS permits the background task and no other background work', () => {
  const { UIBackgroundModes, BGTaskSchedulerPermittedIdentifiers } = readInfoPlist();
  assert.deepEqual(UIBackgroundModes, ['processing']);
  assert.deepEqual(BGTaskSchedulerPermittedIdentifiers, ['com.expo.modules.backgroundtask.processing']);
});

test('iOS uses the scene life cycle', () => {
  assert.ok(readInfoPlist().UIApplicationSceneManifest);
});

test('iOS permits plain HTTP only on the local network', () => {
  const expectedSettings = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true };
  assert.deepEqual({ ...readInfoPlist().NSAppTransportSecurity }, expectedSettings);
});

test('iOS links the module that keeps documents out of backups', () => {
  const { modules } = JSON.parse(runCommand(['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json']));
  assert.ok(modules.flatMap((module) => module.appDelegateSubscribers).includes('BackupExclusionSubscriber'));
});

test('the Russian name is Ажур on both platforms', () => {
  assert.equal(readIosTexts('ru').CFBundleDisplayName, 'Ажур');
  assert.match(readText('android/app/src/main/res/values-b+ru/strings.xml'), /name="app_name">"Ажур"</);
});

test('Android has only the permissions that the app uses', async () => {
  assert.deepEqual(await listAndroidPermissions(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android has the storage permission only up to version 9', async () => {
  const permissions = (await readAppManifest('main'))['uses-permission'].map(({ $: attributes }) => attributes);
  const storagePermission = permissions.find((permission) => /WRITE_EXTERNAL/.test(permission['android:name']));
  assert.equal(storagePermission['android:maxSdkVersion'], '28');
});

test('Android keeps data out of backups and phone-to-phone transfers', async () => {
  const attributes = await readApplicationAttributes('main');
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
});

test('Android permits plain HTTP only in a development build', async () => {
  assert.equal((await readApplicationAttributes('main'))['android:usesCleartextTraffic'], undefined);
  assert.equal((await readApplicationAttributes('debug'))['android:usesCleartextTraffic'], 'true');
});

test("Android's own controls take the brand color", () => {
  assert.match(readText('android/app/src/main/res/values/styles.xml'), /name="colorAccent">@color\/colorPrimary</);
  assert.match(readText('android/app/src/main/res/values/colors.xml'), /name="colorPrimary">#0A37F0</);
  assert.match(readText('android/app/src/main/res/values-night/colors.xml'), /name="colorPrimary">#6AAEFF</);
});
