import { present } from '@/tests/support/presentation';
import { pass, press, startApp } from '@/tests/support/screens-rig';

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { historyBefore } from '@/tests/support/history';

jest.mock('@/components/camera/PoseCamera', () => ({ PoseCamera: () => null }));

const shows = (name: string) => screen.queryByRole('heading', { name }) !== null;

test('on an iPhone, a ceremony that a sync brings is shown whatever was open', async () => {
  const app = await startApp('ios', '2027-01-06T12:00:00Z');
  const otherPhone = await app.backend.signIn('member@example.com');
  await otherPhone.put(historyBefore('2027-01-06', 'C'));
  await app.signIn('member@example.com');
  const earnElsewhere = async (amount: number) => {
    const body = { id: `challenge:${amount}`, date: '2027-01-06', cause: 'challenge', amount, parts: [] };
    await otherPhone.put([{ kind: 'ledger', body }]);
    await act(() => jest.requireActual('@/lib/services/auth').auth.sync());
    await pass(1000);
  };

  // It waits for a sheet.
  await press(/^Progress, tab/);
  await press(/^Captain/);
  await earnElsewhere(200);
  expect(shows('Captain')).toBe(true);
  expect(shows('Promoted to Trainee')).toBe(false);
  await press('Close');
  expect(shows('Promoted to Trainee')).toBe(true);
  await press('Continue');

  // A sheet hides its screen from a screen reader, and steps aside with it, as when a notification is tapped.
  await press(/^Captain/);
  expect(shows('Progress')).toBe(false);
  act(() => router.navigate('/'));
  await pass(1000);
  expect(shows('Captain')).toBe(false);

  // It waits for a question to be answered.
  await press('Use joker');
  await earnElsewhere(300);
  expect(screen.queryByText('Promoted to', { includeHiddenElements: true })).toBeNull();
  await press('Cancel');
  expect(shows('Promoted to Cadet')).toBe(true);
  await press('Continue');

  // It is there when a sheet of the system's, such as the app picker, has gone.
  const dismiss = present()!;
  await earnElsewhere(500);
  dismiss();
  expect(shows('Promoted to Private')).toBe(true);
  await press('Continue');
  expect(shows("Today's mission")).toBe(true);
}, 300_000);
