import {
  pass,
  passAboutAndCamera,
  perform,
  phone,
  pickApps,
  press,
  readToday,
  startApp,
  tick,
} from '@/tests/support/screens-rig';

import { File } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import config from '@/app.config';
import { styleAsOnAPhone, styleFaults } from '@/tests/support/native-styles';

const mockPhone = phone;
jest.mock('@/components/camera/PoseCamera', () => ({
  PoseCamera: (props) => void (mockPhone.camera = props),
}));

const voiceOver = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([words]) => words);

async function tapNotification(identifier: string) {
  act(() => phone.notifications.tap(identifier));
  await pass(1000);
  await pass(1000);
}

test("a new member's daily loop on an iPhone, styled by NativeWind's native runtime", async () => {
  styleAsOnAPhone();
  // NativeWind logs when a change of classes makes it mount a component anew.
  const logs = (['error', 'warn', 'log'] as const).map((level) => jest.spyOn(console, level));
  const faults = new Set<string>();
  async function see(text: string | RegExp) {
    await screen.findAllByText(text);
    for (const fault of styleFaults(screen.toJSON())) faults.add(fault);
  }
  const isBlocked = () => phone.ios.isBlocked({ name: 'Clips' });

  const { backend } = await startApp('ios');
  await press('Send me a code');
  expect(voiceOver()).toEqual([expect.stringMatching(/address/)]);
  await see(voiceOver()[0]);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'member@example.com');
  await press('Send me a code');
  await press('Send a new code');
  await see('Check your e-mail');
  expect(voiceOver().at(-1)).toMatch('A new code is on its way');
  fireEvent.changeText(screen.getByLabelText('Code'), backend.codeFor('member@example.com'));
  await pass(1000);
  await see('About you');
  await passAboutAndCamera();
  await press('Continue');

  // Notifications are asked for after their reason, and refused.
  await see(/a notification takes you to today's mission/);
  expect(phone.notifications.permission).toBe('undetermined');
  phone.notifications.answer = 'denied';
  await press('Continue');
  await see('Notifications are off');
  await press('Continue');

  await pickApps(['Clips']);
  await see('Create my program');
  await press('Create my program');
  await see('Locked');
  expect(isBlocked()).toBe(true);
  expect(phone.ios.shield()!.look.primaryButtonLabel).toBe('Close');
  expect(JSON.stringify(phone.ios.shield())).not.toMatch(/notification/i);

  // Once they are allowed in Settings, the shield leads to the mission, also under a Focus.
  phone.notifications.permission = 'granted';
  await act(() => jest.requireActual('@/lib/services/shield').shield.reconcile());
  const { look, actions } = phone.ios.shield()!;
  expect(look.subtitle).toMatch('tap the notification');
  const [{ type, payload }] = actions.primary.actions as any[];
  expect(type).toBe('sendNotification');
  expect(phone.notifications.passesFocus(payload, config.ios!.entitlements)).toBe(true);

  await press(/^Profile, tab/);
  await press(/^Reminder/);
  await tick('Remind me each day');
  await see(/reminded at 19:00/);
  await press('Back');
  await press(/^Home, tab/);
  await tapNotification(payload.identifier);
  await tapNotification(payload.identifier);
  expect(screen).toHavePathname('/workout');
  expect(screen.getAllByRole('button', { name: 'Pause', includeHiddenElements: true })).toHaveLength(1);

  for (const { exerciseId, target } of (await readToday()).mission.targets) {
    await see(/./);
    await perform(exerciseId, target);
  }
  await see('Mission complete');
  expect(isBlocked()).toBe(false);
  await press('Done');
  await see(/^Unlocked/);

  for (const [tab, text] of [
    ['Progress', 'Ranks'],
    ['Challenges', 'See Pro'],
    ['Profile', 'member@example.com'],
  ]) {
    await press(new RegExp(`^${tab}, tab`));
    await see(text);
  }

  await press(/^Export/);
  await press('Export JSON');
  await see('Your whole history');
  const exported = new File(phone.shared[0]);
  expect(JSON.parse(await exported.text())).toMatchObject({
    email: 'member@example.com',
    progress: { currentStreak: 1 },
  });
  await press('Back');

  // Signing out keeps the lock, and so the reminder, but not the export.
  await press(/^Account/);
  await press('Sign out');
  await see('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await pass(2000);
  await see('Welcome back');
  expect(exported.exists).toBe(false);
  await tapNotification(payload.identifier);
  expect(screen).toHavePathname('/welcome');

  // The app sleeps until the next evening's warning is tapped.
  const eveningMs = Date.parse('2027-01-07T21:05:00Z');
  expect(phone.notifications.deliver(Date.now(), eveningMs)).toEqual([
    '2027-01-07 19:00 Time to move',
    '2027-01-07 21:00 Your 1-day streak is at stake',
  ]);
  jest.setSystemTime(eveningMs);
  await tapNotification('streak-warning');
  expect(screen).toHavePathname('/workout');
  expect(isBlocked()).toBe(true);

  expect([...faults]).toEqual([]);
  expect(logs.flatMap((log) => log.mock.calls)).toEqual([]);
}, 300_000);
