/**
 * Checks what can be known of the phone builds without building them. Run it after
 * `expo export --platform all --source-maps --output-dir dist/all` and `expo prebuild --no-install`.
 */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import config from '@/app.config';
import notices from '@/assets/notices.json';
import packageJson from '@/package.json';

import { autolinked, BUNDLES, linkedInRelease, shippedPackages } from './shipped-packages';
import { bundledFolders, xcodeBuilds } from './xcode-builds';

const EXTENSIONS = {
  ActivityMonitorExtension: 'com.apple.deviceactivity.monitor-extension',
  ShieldAction: 'com.apple.ManagedSettings.shield-action-service',
  ShieldConfiguration: 'com.apple.ManagedSettingsUI.shield-configuration-service',
};

const CAMERA_PACKAGES = {
  'react-native-vision-camera': '5.2.3',
  'react-native-vision-camera-resizer': '5.2.1',
  'react-native-vision-camera-worklets': '5.2.3',
  'react-native-worklets': '0.10.1',
  'react-native-fast-tflite': '3.0.1',
};

const { bundleIdentifier, appleTeamId, associatedDomains } = config.ios ?? {};
const appGroup = `group.${bundleIdentifier}`;
const builds = xcodeBuilds();

const readPlist = (path: string) =>
  structuredClone(plist.parse(readFileSync(join('ios', path), 'utf8'))) as Record<string, unknown>;

/** Hermes bytecode keeps its strings as they are. */
function bundleOf(platform: string): string {
  const folder = join(BUNDLES, platform);
  return readdirSync(folder)
    .filter((file) => !file.endsWith('.map'))
    .map((file) => readFileSync(join(folder, file), 'latin1'))
    .join();
}

void test('the app and its three extensions have their ids, in Debug and Release', () => {
  const ids = [bundleIdentifier, ...Object.keys(EXTENSIONS).map((name) => `${bundleIdentifier}.${name}`)];
  assert.deepEqual(builds.map((build) => build.PRODUCT_BUNDLE_IDENTIFIER).sort(), [...ids, ...ids].sort());
  assert.match(
    readFileSync('android/app/build.gradle', 'utf8'),
    RegExp(`applicationId '${config.android?.package}'`),
  );
});

void test('all four share one iOS version, team and app group', () => {
  for (const build of builds) {
    assert.equal(build.IPHONEOS_DEPLOYMENT_TARGET, '18.0');
    assert.equal(build.DEVELOPMENT_TEAM, appleTeamId);
    assert.equal(build.REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP, appGroup);
  }
});

void test('all four hold Family Controls and the app group, and no entitlement that is not used', () => {
  for (const { CODE_SIGN_ENTITLEMENTS = '', PRODUCT_BUNDLE_IDENTIFIER } of builds) {
    const isApp = PRODUCT_BUNDLE_IDENTIFIER === bundleIdentifier;
    const passkeys = isApp && associatedDomains;
    assert.deepEqual(readPlist(CODE_SIGN_ENTITLEMENTS), {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [appGroup],
      ...(isApp && { 'com.apple.developer.usernotifications.time-sensitive': true }),
      ...(passkeys && { 'com.apple.developer.associated-domains': passkeys }),
    });
  }
});

void test('each extension names its extension point', () => {
  for (const [name, point] of Object.entries(EXTENSIONS)) {
    const build = builds.find((each) => each.PRODUCT_BUNDLE_IDENTIFIER?.endsWith(name));
    assert.ok(JSON.stringify(readPlist(build?.INFOPLIST_FILE ?? '')).includes(point), name);
  }
});

void test('autolinking finds the clock on both platforms, and Screen Time on iOS', () => {
  const apple = autolinked('apple');
  assert.ok(apple.includes('"ElapsedTimeModule"') && apple.includes('"ReactNativeDeviceActivityModule"'));
  assert.ok(autolinked('android').includes('"expo.modules.elapsedtime.ElapsedTimeModule"'));
});

// Most of them are devDependencies, which Expo's autolinking follows in the app's own package.json.
void test('every package with native code is linked in a release build', () => {
  const packages = Object.keys({ ...packageJson.dependencies, ...packageJson.devDependencies });
  for (const [platform, buildFile] of [
    ['ios', /\.podspec$/],
    ['android', /^build\.gradle/],
  ] as const) {
    const native = packages.filter((name) =>
      [join('node_modules', name), join('node_modules', name, platform)].some(
        (folder) => existsSync(folder) && readdirSync(folder).some((file) => buildFile.test(file)),
      ),
    );
    const linked = linkedInRelease(platform);
    // The native projects name React Native themselves.
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      ['react-native'],
      platform,
    );
  }
  assert.match(readFileSync('ios/Podfile', 'utf8'), /expo-modules-autolinking'[^\]]*'react-native-config'/);
  assert.match(readFileSync('android/settings.gradle', 'utf8'), /expoAutolinking\.rnConfigCommand/);
});

void test('the privacy manifest gives the reason for reading the time since boot', () => {
  assert.match(
    JSON.stringify(readPlist('WorkoutBlocker/PrivacyInfo.xcprivacy')),
    /SystemBootTime[^}]*35F9\.1/,
  );
});

void test('the privacy manifest declares what leaves the phone, and no tracking', () => {
  const manifest = readPlist('WorkoutBlocker/PrivacyInfo.xcprivacy');
  const collected = manifest.NSPrivacyCollectedDataTypes as Record<string, unknown>[];
  assert.deepEqual(
    collected.map((kind) =>
      String(kind.NSPrivacyCollectedDataType).replace('NSPrivacyCollectedDataType', ''),
    ),
    ['EmailAddress', 'UserID', 'DeviceID', 'Fitness', 'PurchaseHistory', 'CrashData', 'OtherDataTypes'],
  );
  assert.ok(collected.every((kind) => kind.NSPrivacyCollectedDataTypeTracking === false));
  assert.equal(manifest.NSPrivacyTracking, false);
});

void test('About has a notice for each package in the app', () => {
  const listed = notices.works.map(({ name }) => name);
  const missing = [...shippedPackages().keys()].filter((name) => !listed.includes(name));
  assert.deepEqual(missing, [], `Run "npx tsx scripts/notices.ts" to add ${missing.join(', ')}.`);
});

void test('each extension bundles a privacy manifest with the reason for reading UserDefaults', () => {
  assert.deepEqual(bundledFolders().sort(), Object.keys(EXTENSIONS));
  for (const name of Object.keys(EXTENSIONS)) {
    const manifest = readPlist(`../targets/${name}/PrivacyInfo.xcprivacy`);
    assert.match(JSON.stringify(manifest), /UserDefaults[^}]*1C8F\.1/, name);
  }
});

void test('the iOS app starts from a scene, as the iOS 27 SDK demands', () => {
  const scenes = readPlist('WorkoutBlocker/Info.plist').UIApplicationSceneManifest;
  assert.match(JSON.stringify(scenes ?? null), /EXExpoAppSceneDelegate/);
  assert.doesNotMatch(readFileSync('ios/WorkoutBlocker/AppDelegate.swift', 'utf8'), /startReactNative/);
});

void test("Android needs API 28, as a frame's native buffer does", () => {
  assert.match(readFileSync('android/gradle.properties', 'utf8'), /^android\.minSdkVersion=28$/m);
});

void test("the camera's packages are the versions that its stand-in was written from", () => {
  for (const [name, version] of Object.entries(CAMERA_PACKAGES)) {
    const installed = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')) as {
      version: string;
    };
    assert.equal(installed.version, version, `Reread ${name}, as docs/workout.md says.`);
  }
});

void test("a release build's bundle is refused without the server's HTTPS address or the operator", () => {
  for (const [platform, url, needed] of [
    ['ios', '', /needs EXPO_PUBLIC_API_URL/],
    ['android', 'http://localhost:8787', /needs EXPO_PUBLIC_API_URL/],
    ['ios', 'https://localhost', /needs OPERATOR_NAME/],
  ] as const) {
    const bundle = ['--platform', platform, '--dev', 'false', '--bundle-output', 'dist/refused.js'];
    const { status, stderr } = spawnSync('npx', ['--no', '--', 'expo', 'export:embed', ...bundle], {
      env: { ...process.env, EXPO_PUBLIC_API_URL: url, OPERATOR_NAME: '' },
      encoding: 'utf8',
    });
    assert.equal(status, 1);
    assert.match(stderr, needed);
  }
});

void test('iOS has a reason for each access that the app, its libraries or a development build could ask for', () => {
  const asked = Object.keys(readPlist('WorkoutBlocker/Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(asked.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
  assert.equal(readPlist('WorkoutBlocker/Info.plist').UIBackgroundModes, undefined);
});

void test("Android's manifest asks for the camera, the network and vibration, and removes the microphone", async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml',
  );
  const names = (removed: boolean) =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(names(false).sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
  assert.ok(names(true).includes('RECORD_AUDIO'));
});

void test('the simulator and its panel are in the browser bundle alone', () => {
  const marks = ['simulated-iphone', 'MonitoringError.unauthorized', 'Example iPhone'];
  const found = (platform: string, among: string[]) =>
    among.filter((mark) => bundleOf(platform).includes(mark));
  assert.deepEqual(found('web', marks), marks);
  for (const platform of ['ios', 'android']) {
    assert.deepEqual(
      found(platform, [...marks, 'Locked until you move']),
      ['Locked until you move'],
      platform,
    );
  }
});
