import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const bundleId = process.env.APP_BUNDLE_ID ?? 'com.example.workoutblocker';
const appGroup = `group.${bundleId}`;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const cameraReason = 'The camera counts your reps. Its pictures stay on this phone and are never saved.';

const config: ExpoConfig = {
  name: 'Workout Blocker',
  slug: 'screen-time-workout-blocker',
  scheme: 'workoutblocker',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // Passkeys belong to the server's domain, which must be served over HTTPS.
    associatedDomains: apiUrl?.startsWith('https:')
      ? [`webcredentials:${new URL(apiUrl).hostname}`]
      : undefined,
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        // The trusted clock measures the time between events in the app.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        // The app shares the selection with its extensions, through their app group.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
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
    // The camera's resizer needs Android 8. The shield's extensions need iOS 18, and on an older
    // iPhone the app would install and never lock again.
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { deploymentTarget: '18.0' } }],
    [
      'expo-camera',
      {
        cameraPermission: cameraReason,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['react-native-fast-tflite', { enableCoreMLDelegate: false }],
    ['react-native-device-activity', { appGroup }],
  ],
};

// expo-notifications adds the push entitlement, but every notification here is local.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
