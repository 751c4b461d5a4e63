// Bundles the release app for both phones, then checks what would ship.
import assert from 'node:assert/strict';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {execa} from 'execa';
import {resolveRepositoryPath} from '../paths.js';

/** The microphone, notifications, and permissions that show no prompt. */
const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];

const outputDirectory = resolveRepositoryPath('.cache/native-export');
// Metro caches inlined variables under TMPDIR. A private one keeps the example
// URL out of real builds.
const temporaryDirectory = resolveRepositoryPath('.cache/native-export-tmp');

const runCommand = execa({
  cwd: resolveRepositoryPath(),
  preferLocal: true,
  env: {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    TMPDIR: temporaryDirectory,
  },
});

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkIosConfig({infoPlist, entitlements}) {
  assert.deepEqual(
    Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ['NSMicrophoneUsageDescription'],
  );
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
  assert.deepEqual(entitlements, {});
}

function checkAndroidManifest({manifest}) {
  const unexpectedPermissions = manifest['uses-permission']
    .filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name'])
    .filter(name => !ALLOWED_ANDROID_PERMISSIONS.includes(name));
  assert.deepEqual(unexpectedPermissions, []);

  const attributes = manifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:supportsRtl'], 'false');
}

function checkBundle(platform, bundlePath) {
  const {sources} = readJson(`${bundlePath}.map`);
  assert.ok(
    sources.includes('/src/App.js'),
    `${platform} source map does not list /src/App.js`,
  );
  assert.deepEqual(
    sources.filter(source => /^\/(dev|e2e)\//.test(source)),
    [],
  );
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, nothing from dev/`);
}

mkdirSync(temporaryDirectory, {recursive: true});

const {stdout} = await runCommand`expo config --type introspect --json`;
const {ios, android} = JSON.parse(stdout)._internal.modResults;
checkIosConfig(ios);
checkAndroidManifest(android.manifest);
console.log('Native config: asks for the microphone and notifications only');

await runCommand`expo export --platform ios --platform android --source-maps --output-dir ${outputDirectory}`;
const {fileMetadata} = readJson(path.join(outputDirectory, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  checkBundle(
    platform,
    path.join(outputDirectory, fileMetadata[platform].bundle),
  );
}
