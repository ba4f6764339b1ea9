import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const bundleId = process.env.APP_BUNDLE_ID ?? 'com.example.workoutblocker';
const appGroup = `group.${bundleId}`;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const operator = {
  name: process.env.OPERATOR_NAME?.trim() || undefined,
  email: process.env.OPERATOR_EMAIL?.trim() || undefined,
};
const cameraReason = 'The camera counts your reps. Its pictures stay on this phone and are never saved.';
/** App Store Connect refuses an upload whose libraries could record, as the camera's and the tones' can, without one. */
const microphoneReason = 'This app never uses the microphone.';

/** Xcode and Gradle make a release build's bundle with `export:embed`, and `expo run` makes it for them. */
const isPhoneRelease =
  process.env.NODE_ENV === 'production' && /^(export:embed|run:ios|run:android)$/.test(process.argv[2] ?? '');

// A release build is allowed no plain HTTP, and without an address it could never sign in.
if (isPhoneRelease && !apiUrl?.startsWith('https://')) {
  throw new Error("A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address.");
}

if (isPhoneRelease && !(operator.name && operator.email?.includes('@'))) {
  throw new Error(
    'A release build needs OPERATOR_NAME and OPERATOR_EMAIL, for its privacy page and its help.',
  );
}

/** What leaves the phone, as the privacy page lists it. A session notes Pro, and "other" is age and time zone. */
const COLLECTED_DATA = [
  'EmailAddress',
  'UserID',
  'DeviceID',
  'Fitness',
  'PurchaseHistory',
  'CrashData',
  'OtherDataTypes',
];

/** The app and its extensions share the selection through their app group. */
const SHARED_DEFAULTS = {
  NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
  NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
};

const config: ExpoConfig = {
  name: 'Workout Blocker',
  slug: 'screen-time-workout-blocker',
  scheme: 'workoutblocker',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  extra: { operator },
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: process.env.APP_BUILD_NUMBER ?? '1',
    // The app uses only the system's own HTTPS, keychain and passkeys. Unless told so, TestFlight holds each build.
    config: { usesNonExemptEncryption: false },
    // Without it, Save Image in the share sheet ends the app.
    infoPlist: { NSPhotoLibraryAddUsageDescription: 'The picture of your rank is saved to your photos.' },
    // Lets the shield's notification through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // Passkeys belong to the server's domain, which must be served over HTTPS.
    associatedDomains: apiUrl?.startsWith('https:')
      ? [`webcredentials:${new URL(apiUrl).hostname}`]
      : undefined,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: [
        // The trusted clock measures the time between events in the app.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        SHARED_DEFAULTS,
      ],
    },
  },
  android: {
    package: bundleId,
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: '#7c3aed' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 240, backgroundColor: '#7c3aed' },
    ],
    [
      'expo-build-properties',
      {
        // The resizer reads a frame's native buffer, which needs Android 9.
        android: { minSdkVersion: 28 },
        // The shield's extensions need iOS 18: on an older iPhone the app would never lock again.
        // Built with the iOS 27 SDK, an app without scene support is ended at launch.
        ios: { deploymentTarget: '18.0', enableSceneSupport: true },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: cameraReason,
        microphonePermission: microphoneReason,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['react-native-fast-tflite', { enableCoreMLDelegate: false }],
    ['react-native-device-activity', { appGroup }],
  ],
};

/** expo-notifications adds the push entitlement, but every notification here is local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Each extension needs its own privacy manifest. Xcode bundles whatever lies in an extension's folder. */
const withExtensionManifests: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const targets = path.join(mod.modRequest.projectRoot, 'targets');
      const manifest = plist.build({ NSPrivacyAccessedAPITypes: [SHARED_DEFAULTS] });
      for (const entry of readdirSync(targets, { withFileTypes: true })) {
        if (entry.isDirectory())
          writeFileSync(path.join(targets, entry.name, 'PrivacyInfo.xcprivacy'), manifest);
      }
      return mod;
    },
  ]);

export default withExtensionManifests(withoutPush(config));
