import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createIphone } from '@/lib/services/shield/simulator/iphone';
import { newSystem } from '@/lib/services/shield/simulator/system';
import { film, SETS } from '@/tests/support/bodies';
import { createFakeBackend } from '@/tests/support/fake-backend';

// The whole app on React Native's renderer, with its phone files in place of the browser's. Only the
// camera and the native modules are replaced.

const START_MS = Date.parse('2027-01-06T12:00:00Z');
const mockElapsed = () => ({ elapsedMs: Date.now() - START_MS + 1 });
const mockIphone = createIphone(newSystem(), {
  device: { nowMs: () => Date.now(), timeZone: () => 'UTC' },
  askMember: async () => true,
});
const mockNative: Record<string, any> = {};

jest.mock('@/global.css', () => ({}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('@/tests/support/sqlite').openSqlite(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-camera', () => {
  const allow = async () => ({ granted: true, status: 'granted' });
  return {
    PermissionStatus: { DENIED: 'denied' },
    Camera: { getCameraPermissionsAsync: allow, requestCameraPermissionsAsync: allow },
  };
});
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: async () => undefined,
  isSpeakingAsync: async () => false,
  getAvailableVoicesAsync: async () => [],
}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  cancelScheduledNotificationAsync: async () => undefined,
  getPermissionsAsync: async () => ({ status: 'granted' }),
}));
jest.mock('react-native-passkeys', () => ({ isSupported: () => false }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/lib/services/clock/elapsed', () => ({ elapsed: () => mockElapsed() }));
jest.mock('@/components/camera/PoseCamera', () => ({
  PoseCamera: (props) => void (mockNative.camera = props),
}));
jest.mock('react-native-device-activity', () => ({
  ...mockIphone.launch(),
  DeviceActivitySelectionSheetView: (props) => void (mockNative.picker = props),
}));

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await pass(500);
}

async function perform(exerciseId, reps: number) {
  const startMs = Date.now();
  for (const pose of film(SETS[exerciseId].of(reps), { yawDeg: SETS[exerciseId].yaws[0] })) {
    await pass(Math.max(0, startMs + pose.timeMs - Date.now()));
    act(() => mockNative.camera.onPose({ ...pose, timeMs: Date.now() }));
  }
  await pass(3000);
}

test('a new member signs in, blocks an app, does the mission and sees every tab on an iPhone', async () => {
  const errors = jest.spyOn(console, 'error');
  const backend = createFakeBackend({ now: () => Date.now() });
  global.fetch = (url, init) => backend.fetch(String(url), init);
  jest.useFakeTimers({ now: START_MS });
  renderRouter('./app');

  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'member@example.com');
  await press('Send me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), backend.codeFor('member@example.com'));

  fireEvent.changeText(await screen.findByLabelText('Age'), '70');
  await press('Continue');
  await press('Continue');
  await press('Allow Screen Time');
  await press('Pick apps');
  act(() => mockNative.picker.onSelectionChange({ nativeEvent: mockIphone.pick({ apps: ['Clips'] }) }));
  act(() => mockNative.picker.onDismissRequest());
  await press('Create my program');
  await screen.findByText('Locked');
  expect(mockIphone.isBlocked({ name: 'Clips' })).toBe(true);

  await press('Start');
  await perform('squat', 14);
  await perform('jumping_jack', 22);
  await perform('pushup', 7);
  await screen.findByText('Mission complete');
  expect(mockIphone.isBlocked({ name: 'Clips' })).toBe(false);
  await press('Done');
  await screen.findByText('Unlocked until midnight');

  for (const [tab, text] of [
    ['Progress', 'Weekly reps'],
    ['Challenges', 'See Pro'],
    ['Profile', 'Up to date'],
  ]) {
    await press(new RegExp(`^${tab}, tab`));
    await screen.findByText(text);
  }
  expect(errors.mock.calls).toEqual([]);
}, 300_000);
