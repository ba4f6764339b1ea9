/**
 * Checks what can be known of the phone builds without building them. Run it after
 * `expo export --platform all --output-dir dist/all` and `expo prebuild --no-install`.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import config from '@/app.config';

import { xcodeBuilds } from './xcode-builds';

const EXTENSIONS = {
  ActivityMonitorExtension: 'com.apple.deviceactivity.monitor-extension',
  ShieldAction: 'com.apple.ManagedSettings.shield-action-service',
  ShieldConfiguration: 'com.apple.ManagedSettingsUI.shield-configuration-service',
};

const { bundleIdentifier, appleTeamId, associatedDomains } = config.ios ?? {};
const appGroup = `group.${bundleIdentifier}`;
const builds = xcodeBuilds();

const readPlist = (path: string) =>
  structuredClone(plist.parse(readFileSync(join('ios', path), 'utf8'))) as Record<string, unknown>;

function autolinked(platform: string): string {
  const command = ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform];
  return execFileSync('npx', ['--no', '--', ...command], { encoding: 'utf8' });
}

/** Hermes bytecode keeps its strings as they are. */
function bundleOf(platform: string): string {
  const folder = join('dist/all/_expo/static/js', platform);
  return readdirSync(folder)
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
    const passkeys = PRODUCT_BUNDLE_IDENTIFIER === bundleIdentifier && associatedDomains;
    assert.deepEqual(readPlist(CODE_SIGN_ENTITLEMENTS), {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [appGroup],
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

void test('the privacy manifest gives the reason for reading the time since boot', () => {
  assert.match(
    JSON.stringify(readPlist('WorkoutBlocker/PrivacyInfo.xcprivacy')),
    /SystemBootTime[^}]*35F9\.1/,
  );
});

void test('iOS asks for the camera, and for the local network that development builds need', () => {
  const asked = Object.keys(readPlist('WorkoutBlocker/Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(asked.sort(), ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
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
