import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  existsSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import appJson from '../app.json';
import packageJson from '../package.json';

let folder;
const generated = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const path of ['package.json', 'plugins']) cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  // Resizing the icons is most of a prebuild's time.
  const withoutImages = (key, value) => (typeof value === 'string' && value.endsWith('.png') ? undefined : value);
  writeFileSync(join(folder, 'app.json'), JSON.stringify(appJson, withoutImages));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(folder, { recursive: true }));

/** What is left once the libraries', the app's and the build type's manifests are merged, the last having its way. */
function androidPermissions(buildType) {
  const libraries = readdirSync('node_modules')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const own = ['main', buildType].map((source) => `android/app/src/${source}/AndroidManifest.xml`);
  const manifests = [...libraries, ...own].map(generated).join('');
  const permissions = new Set();
  for (const [tag, name] of manifests.matchAll(/<uses-permission[^>]*name="[\w.]+\.(\w+)"[^>]*>/g)) {
    if (tag.includes('tools:node="remove"')) permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

test('an Android release has the camera and fast sensors, and no network', () => {
  expect(androidPermissions('release')).toEqual(['CAMERA', 'HIGH_SAMPLING_RATE_SENSORS']);
});

test('an Android debug build can still reach Metro', () => {
  expect(androidPermissions('debug')).toContain('INTERNET');
});

test("Android's cloud backup is off", () => {
  expect(generated('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test('iOS asks for the camera alone, and says why', () => {
  const plist = generated('ios/PlumbingRoutePlanner/Info.plist');
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSCameraUsageDescription']);
  expect(plist).toContain('AR Assist');
});

test('the barcode scanner is left out of both builds', () => {
  expect(generated('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  expect(JSON.parse(generated('ios/Podfile.properties.json'))['expo.camera.barcode-scanner-enabled']).toBe('false');
  // The ready-built Android library has the scanner whatever the property says.
  expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
});
