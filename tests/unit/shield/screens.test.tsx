/** @jest-environment node */
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { BlockedAppsScreen } from '@/components/lock/BlockedAppsScreen';
import { LockStatus } from '@/components/lock/LockStatus';
import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { TodayContext } from '@/lib/hooks/use-today';
import { createShield } from '@/lib/services/shield/shield';
import { lockedPhones } from '@/tests/support/iphone';

// What the browser's simulation cannot show, through the phone's own files.
let mockApp;
const mockService = (name) => new Proxy({}, { get: (_, method) => mockApp[name][method] });
jest.mock('@/lib/services/training', () => ({
  get training() {
    return mockService('training');
  },
}));
jest.mock('@/lib/services/shield', () => ({
  get shield() {
    return mockService('shield');
  },
}));
jest.mock('react-native-device-activity', () => ({ DeviceActivitySelectionSheetView: 'Picker' }));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true, status: 'granted' }) },
  PermissionStatus: { DENIED: 'denied' },
}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-router', () => ({}));
jest.mock('@rn-primitives/radio-group', () => ({ Root: 'Radios', Item: 'Radio' }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const newPhone = lockedPhones();
const NOON = '2026-03-04T12:00:00Z';
const button = (name: string) => screen.findByRole('button', { name }, { timeout: 30_000 });
const press = async (name: string) => {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
};

async function show(app, ui) {
  mockApp = app;
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  const today = await app.training.refresh();
  render(
    <QueryClientProvider client={client}>
      <TodayContext value={today}>{ui}</TodayContext>
    </QueryClientProvider>,
  );
}

const onAndroid = ({ training }) => ({
  training,
  shield: createShield({ screenTime: { isAvailable: () => false } as never, training }),
});

test('Android says that blocking needs an iPhone, and shows no lock', async () => {
  const phone = await newPhone(NOON).onboard();
  await show(onAndroid(phone.app), <LockStatus />);
  expect(screen.getByText('Blocking needs an iPhone')).toBeTruthy();
  expect(screen.queryByText('Locked')).toBeNull();
});

test('Android onboards without the Screen Time step', async () => {
  const phone = newPhone(NOON);
  await phone.open();
  await show(onAndroid(phone.app), <OnboardingScreen />);
  fireEvent.changeText(screen.getByLabelText('Age'), '30');
  await press('Continue');
  await screen.findByText('Camera access is on.', {}, { timeout: 30_000 });
  await press('Continue');
  expect(screen.getByText('Step 3 of 3')).toBeTruthy();
  expect(screen.getByText('Blocking needs an iPhone')).toBeTruthy();
  await press('Create my program');
  await act(phone.settle);
  expect((await phone.app.training.refresh())?.profile.ageYears).toBe(30);
});

test('Home shows a failed unlock, and its button retries', async () => {
  const phone = await newPhone(NOON).onboard();
  phone.faults.resetBlocks = () => undefined;
  await phone.complete();
  await show(phone.app, <LockStatus />);
  expect(screen.getByText('Your apps are still blocked')).toBeTruthy();
  phone.faults = {};
  await press('Try again');
  await act(phone.settle);
  expect(screen.getByText('2 apps open')).toBeTruthy();
});

test('a 51st app shows the reason and cannot be saved, though it is reported after the dismissal', async () => {
  const phone = await newPhone(NOON).onboard();
  await phone.complete();
  await show(phone.app, <BlockedAppsScreen />);
  await press('Edit');
  const picker = () => screen.UNSAFE_getByType('Picker' as never);
  const apps = Array.from({ length: 51 }, (_, index) => `App ${index}`);
  fireEvent(picker(), 'dismissRequest');
  fireEvent(picker(), 'selectionChange', { nativeEvent: phone.ios.pick({ apps }) });
  expect(screen.getByText(/at most 50 apps, and you picked 51/)).toBeTruthy();
  expect(await button('Save')).toBeDisabled();
  await press('Discard changes');
  expect(screen.getByText('2 apps')).toBeTruthy();
});
