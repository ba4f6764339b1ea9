import { passAboutAndCamera, phone, press, readToday, startApp } from '@/tests/support/screens-rig';

import { screen } from 'expo-router/testing-library';

jest.mock('@/components/camera/PoseCamera', () => ({ PoseCamera: () => null }));

test("Home's reminder leads to the prompt by Continue alone, and a refusal shows the way to Settings", async () => {
  const app = await startApp('android');
  await app.signIn();
  await passAboutAndCamera();
  await press('Create my program');

  await press('Remind me at 19:00');
  expect(phone.notifications.permission).toBe('undetermined');
  expect(screen.queryByRole('button', { name: /^Dismiss/ })).toBeNull();

  phone.notifications.answer = 'denied';
  await press('Continue');
  await screen.findByRole('button', { name: 'Open Settings' });
  expect([phone.notifications.permission, (await readToday()).profile.reminderTime]).toEqual([
    'denied',
    '19:00',
  ]);
});
