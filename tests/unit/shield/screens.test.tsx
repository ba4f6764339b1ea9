/** @jest-environment node */
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BlockedAppsScreen } from '@/components/lock/BlockedAppsScreen';
import { LockNotices } from '@/components/lock/LockNotices';
import { NoHistory } from '@/components/progress/NoHistory';
import { TodayContext } from '@/lib/hooks/use-today';
import { DAY, worlds } from '@/tests/support/services-rig';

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
jest.mock('expo-linking', () => ({}));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

const newWorld = worlds();
const NOON = '2026-03-04T12:00:00Z';
const button = (name: string) => screen.findByRole('button', { name });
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

test('Home shows a failed unlock, and its button retries', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  phone.faults.resetBlocks = () => undefined;
  await phone.complete();
  await show(phone.app, <LockNotices today={await phone.today()} />);
  expect(screen.getByText('Your apps are still blocked')).toBeTruthy();
  phone.faults = {};
  await press('Try again');
  await act(phone.settle);
  expect([screen.queryByText('Your apps are still blocked'), phone.blocks()]).toEqual([null, false]);
});

test('a 51st app shows the reason and cannot be saved, though it is reported after the dismissal', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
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

test('while locked, Blocked apps says when they open and lock again, and leads to the mission', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  await show(phone.app, <BlockedAppsScreen />);
  expect(screen.getByText("They open when today's mission is done")).toBeTruthy();
  expect(screen.getByText('They lock again at midnight')).toBeTruthy();
  expect(await button('Edit')).toBeDisabled();
  await press("Do today's mission");
  expect(router.push).toHaveBeenCalledWith('/workout');
});

test.each([
  ['complete', 'The server has not answered yet. Your mission counts, and its XP arrives with the answer.'],
  ['spendJoker', 'The server has not answered yet. Your joker still counts.'],
])('when only /time fails, Home says no more than is so after %s', async (way, words) => {
  const phone = await newWorld(NOON).newPhone().setUp();
  phone.reboot();
  phone.link = 'no_time';
  await phone.open();
  await phone[way]();
  await show(phone.app, <LockNotices today={await phone.today()} />);
  expect(screen.getByText(words)).toBeTruthy();
});

test('a first mission that waits for the server is still called done after midnight', async () => {
  const phone = await newWorld(NOON).newPhone().setUp();
  phone.restartOffline();
  await phone.train();
  phone.world.pass(DAY);
  await show(phone.app, <NoHistory today={await phone.open()} />);
  expect(screen.getByText('Your first mission is done')).toBeTruthy();
});
