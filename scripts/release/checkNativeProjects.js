import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import packageLock from '../../package-lock.json';
import { ROOT_DIRECTORY } from '../appSources';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/icons'];
const MANIFEST_FILE = 'AndroidManifest.xml';
const JAPANESE_APP_NAME = 'ポケットブロンコ';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

function generateNativeProjects(directory) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], directory);
}

/** Returns the permissions of the merged manifests. `manifestPaths` ascend in merge priority. */
async function mergePermissions(manifestPaths) {
  const permissions = new Set();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions];
}

function listLibraryManifests() {
  return Object.keys(packageLock.packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath, 'android/src/main', MANIFEST_FILE))
    .filter((manifestPath) => existsSync(manifestPath));
}

async function checkAndroid(directory) {
  const sourceDirectory = path.join(directory, 'android/app/src');
  const mainManifestPath = path.join(sourceDirectory, 'main', MANIFEST_FILE);
  const releaseManifests = [...listLibraryManifests(), mainManifestPath];
  const debugManifests = [...releaseManifests, path.join(sourceDirectory, 'debug', MANIFEST_FILE)];
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(mainManifestPath));
  const japaneseStringsPath = path.join(sourceDirectory, 'main/res/values-b+ja/strings.xml');

  assert.deepEqual(await mergePermissions(releaseManifests), ['android.permission.VIBRATE']);
  assert.ok((await mergePermissions(debugManifests)).includes('android.permission.INTERNET'));
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.ok(readFileSync(japaneseStringsPath, 'utf8').includes(JAPANESE_APP_NAME));
}

function checkIos(directory) {
  const readTargetFile = (file) =>
    readFileSync(path.join(directory, 'ios/PocketBronch', file), 'utf8');
  const privacyManifest = readTargetFile('PrivacyInfo.xcprivacy');

  assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(privacyManifest, /<key>NSPrivacyTrackingDomains<\/key>\s*<array\/>/);
  assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  assert.doesNotMatch(readTargetFile('Info.plist'), /UsageDescription/);
  assert.ok(readTargetFile('Supporting/ja.lproj/InfoPlist.strings').includes(JAPANESE_APP_NAME));
}

async function checkNativeProjects() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'pocketbronch-prebuild-'));
  try {
    generateNativeProjects(directory);
    await checkAndroid(directory);
    checkIos(directory);
    console.log('Android asks only for vibration, and iOS declares no tracking or collected data.');
  } finally {
    rmSync(directory, { recursive: true });
  }
}

checkNativeProjects();
