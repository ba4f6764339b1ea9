/** @jest-environment node */
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { useEffect } from 'react';

import { ChallengesScreen } from '@/components/challenges/ChallengesScreen';
import { PaywallScreen } from '@/components/paywall/PaywallScreen';
import { ReminderScreen } from '@/components/profile/ReminderScreen';
import { queryClient } from '@/lib/hooks/queries';
import { useProChecks } from '@/lib/hooks/use-billing';
import { useErrorReports } from '@/lib/hooks/use-error-reports';
import { useReminderSchedule } from '@/lib/hooks/use-reminder';
import { mirrorTraining, TodayContext, useTodayQuery } from '@/lib/hooks/use-today';
import { createSubscription } from '@/lib/services/billing/subscription';
import { reportError, setCrashUser } from '@/lib/services/crash';
import { createReminder } from '@/lib/services/notifier/reminder';
import { createTraining } from '@/lib/services/training/training';
import { useAuth } from '@/stores/auth';
import { createFlags, createScriptedBilling } from '@/tests/support/billing';
import { createRecordingNotifier } from '@/tests/support/notifier';
import { sessionProgress, createPhone, PROGRAM_SETTINGS } from '@/tests/support/training-rig';

// The real screens, hooks, rules and SQLite, over the scriptable store and the recording notifier.
let mockApp;
const mockService = (name) =>
  new Proxy(
    {},
    {
      get:
        (_, method) =>
        (...args) =>
          mockApp[name][method](...args),
    },
  );
jest.mock('@/lib/services/training', () => ({
  get training() {
    return mockService('training');
  },
}));
jest.mock('@/lib/services/billing', () => ({
  get subscription() {
    return mockService('subscription');
  },
}));
jest.mock('@/lib/services/notifier', () => ({
  get reminder() {
    return mockService('reminder');
  },
}));
jest.mock('@/lib/services/crash', () => ({ reportError: jest.fn(), setCrashUser: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  router: {},
  useFocusEffect: () => undefined,
}));

const DAY = 86_400_000;

async function setUp(permission?) {
  const phone = createPhone('2026-03-02T09:00:00Z');
  const clock = { read: async () => phone.now };
  const store = createScriptedBilling(() => phone.now.trustedMs);
  const notifications = createRecordingNotifier(permission);
  const subscription = createSubscription({ billing: store.billing, flags: createFlags(), clock });
  const training = createTraining({
    database: phone.database,
    clock,
    isProAt: subscription.isProAt,
    newId: () => 'id',
  });
  const device = { nowMs: () => phone.now.deviceMs, timeZone: () => 'UTC' };
  mockApp = { training, subscription, reminder: createReminder(notifications.notifier, device) };
  await training.openAccount('member', []);
  await training.begin(PROGRAM_SETTINGS);
  return { phone, store, notifications, training };
}

function Root({ children }) {
  useEffect(() => mirrorTraining(), []);
  useErrorReports();
  useProChecks();
  useReminderSchedule();
  const { data: today } = useTodayQuery();
  return today && <TodayContext value={today}>{children}</TodayContext>;
}

const show = (content) =>
  render(
    <QueryClientProvider client={queryClient}>
      <Root>{content}</Root>
    </QueryClientProvider>,
  );
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
async function press(name) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
  await pass(1);
}
async function comeBack() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await pass(1);
}
const wheels = () => screen.findByLabelText('Reminder time');
const onWheels = async () => new Date((await wheels()).props.date).toISOString().slice(11, 16);
async function toggleReminder() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Remind me each day' }));
  await pass(1);
}
async function setReminder(time) {
  await toggleReminder();
  // The wheels keep the date that they were given, and show it in their zone.
  const { date, timeZoneName, onChange } = (await wheels()).props;
  expect(timeZoneName).toBe('UTC');
  const timestamp = Date.parse(`${new Date(date).toISOString().slice(0, 11)}${time}Z`);
  act(() => onChange({ nativeEvent: { timestamp } }));
  await pass(1);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  queryClient.clear();
});

describe('Paywall', () => {
  test("shows the store's price; a failed buy says so, a cancelled one nothing, and the next succeeds", async () => {
    const { store } = await setUp();
    show(<PaywallScreen />);
    await screen.findByText('$4.99 a month');

    store.script.buy = 'fail';
    await press('Buy');
    await screen.findByText(/didn't go through/);

    store.script.buy = 'cancel';
    await press('Buy');
    expect(screen.queryByText(/didn't go through|You have Pro/)).toBeNull();

    store.script.buy = 'succeed';
    await press('Buy');
    await screen.findByText('You have Pro');
    expect(store.calls.filter((call) => call === 'buy')).toHaveLength(3);
    expect(reportError).not.toHaveBeenCalled();
  });

  test('offers no Buy without a price, and loads it on another try', async () => {
    const { store } = await setUp();
    store.script.reach = 'fail';
    show(<PaywallScreen />);
    await screen.findByText('The price could not be loaded');
    expect(screen.queryByText('Buy')).toBeNull();
    store.script.reach = 'answer';
    await press('Try again');
    await screen.findByText('Buy');
  });

  test('Restore tells a failure, no purchase and a purchase apart', async () => {
    const { store } = await setUp();
    show(<PaywallScreen />);
    await press('Restore purchases');
    await screen.findByText('No earlier purchase was found.');
    Object.assign(store.script, { reach: 'fail', owned: true });
    await press('Restore purchases');
    await screen.findByText(/The store can't be reached/);
    store.script.reach = 'answer';
    await press('Restore purchases');
    await screen.findByText('You have Pro');
  });

  test('a failed check is retried with growing waits until the store answers', async () => {
    const { store } = await setUp();
    Object.assign(store.script, { reach: 'fail', owned: true });
    show(<PaywallScreen />);
    await pass(60_000);
    expect(store.calls.filter((call) => call === 'status')).toHaveLength(4);
    store.script.reach = 'answer';
    await pass(20_000);
    await screen.findByText('You have Pro');
  });
});

describe('Challenges', () => {
  async function joinFirst() {
    const app = await setUp();
    app.store.script.owned = true;
    show(<ChallengesScreen />);
    await pass(1);
    await press(/^Join/);
    await screen.findByText('Train now');
    const [challenge] = (await app.training.refresh())!.challenges;
    const train = (count) =>
      act(() =>
        app.training.saveProgress(sessionProgress(challenge.exerciseId, count, { forMission: false })),
      );
    return { ...app, challenge, train };
  }

  test('extra sessions fill a joined challenge, which pays once', async () => {
    const { challenge, train, training } = await joinFirst();
    await train(10);
    await screen.findByText(new RegExp(`^10 of ${challenge.goal} `));
    await train(challenge.goal);
    await train(challenge.goal);
    await screen.findByText('Completed. You earned 20 XP.');
    expect((await training.refresh())!.progress.totalXp).toBe(20);
  });

  test('one finished on a joker day says that its XP comes tomorrow', async () => {
    const { challenge, train, training, phone } = await joinFirst();
    await act(() => training.spendJoker());
    await train(challenge.goal);
    await screen.findByText(/20 XP arrive tomorrow/);
    phone.pass(DAY);
    await comeBack();
    await screen.findByText('Completed. You earned 20 XP.');
  });

  test('a lapse, noticed on foreground, freezes it', async () => {
    const { store, train } = await joinFirst();
    await train(10);
    store.script.owned = false;
    await comeBack();
    await screen.findByText(/Paused without Pro/);
    await train(5);
    await pass(1);
    screen.getByText(/^10 of /);
  });
});

describe('reminder', () => {
  test('permission is asked for when it is turned on, not at launch; turning it off cancels', async () => {
    const { notifications } = await setUp();
    show(<ReminderScreen />);
    await pass(1);
    expect(notifications.calls).not.toContain('requestPermission');
    await setReminder('18:45');
    await screen.findByText("You'll be reminded at 18:45 on days that are not done yet.");
    expect(notifications.device.scheduled).toBe('18:45');
    await toggleReminder();
    await waitFor(() => expect(notifications.device.scheduled).toBeNull());
  });

  test('a refusal schedules nothing and shows the hint; allowing it in Settings is enough', async () => {
    const { notifications } = await setUp();
    notifications.device.answer = 'refused';
    show(<ReminderScreen />);
    await setReminder('07:30');
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    expect(notifications.calls).not.toContain('scheduleDaily 07:30');
    notifications.device.permission = 'granted';
    await comeBack();
    await screen.findByText(/reminded at 07:30/);
    expect(notifications.device.scheduled).toBe('07:30');
  });

  test('it follows an edit made on another phone, and ends with the account', async () => {
    const { notifications, training } = await setUp('granted');
    show(<ReminderScreen />);
    await setReminder('07:30');
    await screen.findByText(/reminded at 07:30/);
    const body = { time: '21:15', editedAt: '2026-03-02T10:00:00.000Z', deviceId: 'other' };
    await act(() => training.mergeRemote('member', [{ kind: 'reminder', body }]));
    await pass(1);
    expect(await onWheels()).toBe('21:15');
    await waitFor(() => expect(notifications.device.scheduled).toBe('21:15'));
    await act(() => training.eraseAccount('member'));
    await waitFor(() => expect(notifications.device.scheduled).toBeNull());
  });

  test('a failure to schedule is shown, and can be retried', async () => {
    const { notifications } = await setUp('granted');
    const scheduleDaily = jest
      .spyOn(notifications.notifier, 'scheduleDaily')
      .mockRejectedValue(new Error('No alarms'));
    show(<ReminderScreen />);
    await setReminder('07:30');
    await screen.findByText(/could not be scheduled/);
    scheduleDaily.mockRestore();
    await press('Try again');
    await screen.findByText(/reminded at 07:30/);
  });
});

describe('error reports', () => {
  test('a failed save is shown and reported, and the picked time stays for another try', async () => {
    const { phone } = await setUp();
    show(<ReminderScreen />);
    await pass(1);
    const failure = new Error('disk I/O error');
    const disk = jest.spyOn(phone.sql, 'runAsync').mockRejectedValue(failure);
    await setReminder('18:45');
    await screen.findByText(failure.message);
    expect(await onWheels()).toBe('18:45');
    expect(jest.mocked(reportError).mock.calls).toEqual([[failure], [failure]]);
    disk.mockRestore();
    await press('Try again');
    await screen.findByText(/reminded at 18:45/);
  });

  test('a refusal is shown but not reported', async () => {
    const { phone, store } = await setUp();
    store.script.owned = true;
    show(<ChallengesScreen />);
    await pass(1);
    phone.passTo('2026-03-09T08:00:00Z');
    await press(/^Join/);
    await screen.findByText('That challenge has ended.');
    expect(reportError).not.toHaveBeenCalled();
  });

  test('they carry the id of whoever is signed in', async () => {
    await setUp();
    show(null);
    for (const userId of ['member', null]) {
      await act(async () => useAuth.setState({ userId }));
      expect(setCrashUser).toHaveBeenLastCalledWith(userId);
    }
  });
});
