import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createIphone } from '@/lib/services/shield/simulator/iphone';
import { newSystem } from '@/lib/services/shield/simulator/system';

import { film, SETS } from './bodies';
import { createFakeBackend } from './fake-backend';
import { notificationCentre } from './notification-centre';

/**
 * The whole app on React Native's renderer, with its phone files in place of the browser's and only native
 * modules replaced. The app's services exist once, so a test file can start one app. The file also brings
 * its camera: `./phone-camera`, or a `PoseCamera` that hands its props to `phone.camera`.
 */

const mockPhone = {
  bootMs: 0,
  notifications: notificationCentre,
  /** The files that were handed to the share sheet. */
  shared: [] as string[],
  cameraRequests: 0,
  spoken: [] as string[],
  camera: null as any,
  picker: null as any,
  ios: createIphone(newSystem(), {
    device: { nowMs: () => Date.now(), timeZone: () => 'UTC' },
    askMember: async () => true,
  }),
};
export const phone = mockPhone;

jest.mock('@/global.css', () => ({}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('./sqlite').openSqlite(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-camera', () => {
  const allow = async () => ({ granted: true, status: 'granted' });
  return {
    PermissionStatus: { DENIED: 'denied' },
    Camera: {
      getCameraPermissionsAsync: allow,
      requestCameraPermissionsAsync: () => (mockPhone.cameraRequests++, allow()),
    },
  };
});
jest.mock('expo-speech', () => ({
  speak: (text: string) => mockPhone.spoken.push(text),
  stop: async () => undefined,
  isSpeakingAsync: async () => false,
  getAvailableVoicesAsync: async () => [{ identifier: 'local', language: 'en-US' }],
}));
jest.mock('expo-sharing', () => ({ shareAsync: async (uri: string) => void mockPhone.shared.push(uri) }));
jest.mock('react-native-passkeys', () => ({ isSupported: () => false }));
jest.mock('@sentry/react-native', () => ({ init() {}, setUser() {}, captureException() {} }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/lib/services/clock/elapsed', () => ({
  elapsed: () => ({ elapsedMs: Date.now() - mockPhone.bootMs }),
}));
jest.mock('react-native-device-activity', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? {
        ...mockPhone.ios.launch(),
        DeviceActivitySelectionSheetView: (props) => void (mockPhone.picker = props),
      }
    : { isAvailable: () => false },
);

// Expo Router's test library puts Reanimated's own mock in place, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await pass(1000);
}

export async function tick(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
  await pass(1000);
}

/** Launches the app at `time`, and shows Welcome. */
export async function startApp(platform: 'ios' | 'android', time = '2027-01-06T12:00:00Z') {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.useFakeTimers({ now: Date.parse(time) });
  phone.bootMs = Date.now() - 1;
  const backend = createFakeBackend({ now: () => Date.now() });
  global.fetch = (url, init) => backend.fetch(String(url), init);
  renderRouter('./app');
  await screen.findByLabelText('E-mail address');

  return {
    backend,
    async signIn(address = 'member@example.com') {
      fireEvent.changeText(screen.getByLabelText('E-mail address'), address);
      await press('Send me a code');
      fireEvent.changeText(await screen.findByLabelText('Code'), backend.codeFor(address));
      await pass(1000);
    },
  };
}

/** Onboarding's first two steps, as a beginner of 70, whose mission is short. */
export async function passAboutAndCamera() {
  fireEvent.changeText(await screen.findByLabelText('Age'), '70');
  await press('Continue');
  await press('Continue');
}

export async function pickApps(apps: string[]) {
  await press('Pick apps');
  act(() => phone.picker.onSelectionChange({ nativeEvent: phone.ios.pick({ apps }) }));
  act(() => phone.picker.onDismissRequest());
}

/** Today's state, from the app's own service. */
export const readToday = () => act(() => jest.requireActual('@/lib/services/training').training.refresh());

/** Hands a generated body's poses to `phone.camera`, in real time. */
export async function perform(exerciseId, reps: number) {
  const startMs = Date.now();
  for (const pose of film(SETS[exerciseId].of(reps), { yawDeg: SETS[exerciseId].yaws[0] })) {
    await pass(Math.max(0, startMs + pose.timeMs - Date.now()));
    act(() => phone.camera.onPose({ ...pose, timeMs: Date.now() }));
  }
  await pass(3000);
}
