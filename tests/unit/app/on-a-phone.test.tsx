import {
  passAboutAndCamera,
  perform,
  phone,
  pickApps,
  press,
  readToday,
  startApp,
} from '@/tests/support/phone-app';

import { act, screen } from 'expo-router/testing-library';

const mockPhone = phone;
jest.mock('@/components/camera/PoseCamera', () => ({
  PoseCamera: (props) => void (mockPhone.camera = props),
}));

test('a new member signs in, blocks an app, does the mission and sees every tab on an iPhone', async () => {
  const errors = jest.spyOn(console, 'error');
  const app = await startApp('ios');
  await app.signIn();
  await passAboutAndCamera();
  await press('Continue');

  // Notifications are asked for after their reason, and refused.
  await screen.findByText(/a notification takes you to today's mission/);
  expect(phone.notifications).toBe('undetermined');
  phone.notificationsAnswer = 'denied';
  await press('Continue');

  await pickApps(['Clips']);
  await press('Create my program');
  await screen.findByText('Locked');
  expect(phone.ios.isBlocked({ name: 'Clips' })).toBe(true);
  expect(phone.ios.shield()!.look.primaryButtonLabel).toBe('Close');
  expect(JSON.stringify(phone.ios.shield())).not.toMatch(/notification/i);

  // Once they are allowed in Settings, the shield leads into the app.
  phone.notifications = 'granted';
  await act(() => jest.requireActual('@/lib/services/shield').shield.reconcile());
  const { look, actions } = phone.ios.shield()!;
  expect(look.subtitle).toMatch('tap the notification');
  expect(actions.primary.actions).toEqual([expect.objectContaining({ type: 'sendNotification' })]);

  await press(/^Start/);
  for (const { exerciseId, target } of (await readToday()).mission.targets) await perform(exerciseId, target);
  await screen.findByText('Mission complete');
  expect(phone.ios.isBlocked({ name: 'Clips' })).toBe(false);
  await press('Done');
  await screen.findByText(/^Unlocked/);

  for (const [tab, text] of [
    ['Progress', 'Ranks'],
    ['Challenges', 'See Pro'],
    ['Profile', 'Up to date'],
  ]) {
    await press(new RegExp(`^${tab}, tab`));
    await screen.findByText(text);
  }
  expect(errors.mock.calls).toEqual([]);
}, 300_000);
