import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { it } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { found, inApp, reactNative, read, readPlist } from './project.mjs';

/** What the phones must declare once a device module contains `use`. */
const NEEDS = [
  { use: /IOS\.CAMERA/, pod: 'Camera', ios: ['NSCameraUsageDescription'] },
  { use: /IOS\.MICROPHONE/, pod: 'Microphone', ios: ['NSMicrophoneUsageDescription'] },
  { use: /requestNotifications/, pod: 'Notifications', android: ['POST_NOTIFICATIONS'] },
  { use: /createTriggerNotification/, android: ['RECEIVE_BOOT_COMPLETED'] },
  {
    use: /FOREGROUND_SERVICE_TYPE_MICROPHONE/,
    android: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE'],
    service: 'microphone',
  },
  {
    use: /showNotificationControls/,
    android: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'],
    ios: ['UIBackgroundModes'],
    service: 'mediaPlayback',
  },
  {
    use: /react-native-(webrtc|incall-manager)/,
    android: ['MODIFY_AUDIO_SETTINGS', 'ACCESS_NETWORK_STATE', 'WAKE_LOCK'],
    ios: ['NSLocalNetworkUsageDescription'],
  },
  { use: /react-native-haptic-feedback/, android: ['VIBRATE'] },
  // It links the Photos framework, and the App Store refuses an upload without the string.
  { use: /react-native-fs/, ios: ['NSPhotoLibraryUsageDescription'] },
  { use: /'Steps'/, android: ['health.READ_STEPS'] },
  { use: /'Distance'/, android: ['health.READ_DISTANCE'] },
  {
    use: /HKQuantityTypeIdentifier/,
    ios: [
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'com.apple.developer.healthkit',
    ],
  },
];

const code = readdirSync(inApp('src/device'), { recursive: true })
  .filter((path) => /\.tsx?$/.test(path) && !/\.(web|test)\./.test(path))
  .map((path) => read(`src/device/${path}`))
  .join('\n');

const needed = (key) =>
  NEEDS.filter(({ use }) => use.test(code)).flatMap((need) => need[key] ?? []);
const missing = (wanted, present) => wanted.filter((each) => !present.includes(each));

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['uses-permission', 'service'].includes(name),
});
const manifestOf = (folder) =>
  parser.parse(read(`${folder}/src/main/AndroidManifest.xml`), true).manifest;
const nameOf = (permission) => permission['android:name'].replace('android.permission.', '');

const manifest = manifestOf('android/app');
const declared = manifest['uses-permission'].filter((each) => !each['tools:node']).map(nameOf);

it('Android declares every permission and service that the code asks for', () => {
  const prompted = found(code, /PERMISSIONS\.ANDROID\.(\w+)/g);
  assert.deepEqual(missing([...prompted, ...needed('android')], declared), []);
  const services = manifest.application.service.map(
    (each) => each['android:foregroundServiceType'],
  );
  assert.deepEqual(missing(needed('service'), services), []);
});

it('no library slips in an Android permission that we neither declare nor remove', async () => {
  const merged = Object.values(JSON.parse(await reactNative('config')).dependencies)
    .map(({ platforms }) => platforms.android?.sourceDir)
    .filter((folder) => folder && existsSync(`${folder}/src/main/AndroidManifest.xml`))
    .flatMap((folder) => manifestOf(folder)['uses-permission'] ?? []);
  assert.deepEqual(missing(merged.map(nameOf), manifest['uses-permission'].map(nameOf)), []);
});

it('iOS declares every permission that the code asks for', () => {
  const settings = { ...readPlist('Info.plist'), ...readPlist('Respite.entitlements') };
  assert.deepEqual(
    needed('ios').filter((key) => !settings[key]),
    [],
  );
  const [pods] = found(read('ios/Podfile'), /setup_permissions\(%w\[(.+)\]\)/g);
  assert.deepEqual(pods.split(' ').sort(), needed('pod').sort());
  // A new prompt needs a row in NEEDS.
  assert.deepEqual(found(code, /PERMISSIONS\.IOS\.(\w+)/g).sort(), ['CAMERA', 'MICROPHONE']);
});

it('Android opens the same links as the server offers to iOS', () => {
  const [offered] = found(read('../backend/src/infra/http/pages.ts'), /APP_LINKS = \[(.+)\]/g);
  assert.deepEqual(
    found(read('android/app/src/main/AndroidManifest.xml'), /pathPrefix="(.+)"/g),
    found(offered, /'(.+?)\*'/g),
  );
});
