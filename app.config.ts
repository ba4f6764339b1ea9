import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const bundleId = process.env.APP_BUNDLE_ID ?? 'com.example.workoutblocker';
const cameraReason = 'The camera counts your reps. Its pictures stay on this phone and are never saved.';

const config: ExpoConfig = {
  name: 'Workout Blocker',
  slug: 'screen-time-workout-blocker',
  scheme: 'workoutblocker',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: bundleId },
  android: {
    package: bundleId,
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: '#7c3aed' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-secure-store',
    'expo-notifications',
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 240, backgroundColor: '#7c3aed' },
    ],
    // The camera's resizer needs Android 8.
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
  ],
};

export default config;
