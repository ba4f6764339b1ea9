import { pass, passAboutAndCamera, phone, pickApps, press, startApp } from '@/tests/support/phone-app';

import { act, screen } from 'expo-router/testing-library';

jest.mock('@/components/camera/PoseCamera', () => ({ PoseCamera: () => null }));

test('setup asks for notifications with the reason, and the shield promises one only while they are allowed', async () => {
  phone.notificationsAnswer = 'denied';
  const app = await startApp('ios');
  await app.signIn();
  await passAboutAndCamera();
  await press('Allow Screen Time');
  await screen.findByText(/can't open this one, but it can send a notification/);
  expect(phone.notifications).toBe('undetermined');

  await press('Allow notifications');
  await pickApps(['Clips']);
  await press('Create my program');
  expect(phone.ios.isBlocked({ name: 'Clips' })).toBe(true);
  expect(JSON.stringify(phone.ios.shield())).not.toMatch(/notification/i);
  expect(phone.ios.shield()!.look.primaryButtonLabel).toBe('Close');

  // The member allows them in Settings, and the next return to the app reconciles.
  phone.notifications = 'granted';
  await act(() => require('@/lib/services/shield').shield.reconcile());
  await pass(1000);
  const { look, actions } = phone.ios.shield()!;
  expect(look.subtitle).toMatch('tap the notification');
  expect(actions.primary.actions).toEqual([expect.objectContaining({ type: 'sendNotification' })]);
}, 300_000);
