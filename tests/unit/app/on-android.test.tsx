import { pass, perform, phone, press, readToday, startApp, tick } from '@/tests/support/screens-rig';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from 'expo-router/testing-library';

const mockPhone = phone;
jest.mock('@/components/camera/PoseCamera', () => ({
  PoseCamera: (props) => void (mockPhone.camera = props),
}));

const ABOUT_A_LOCK = /\b(un)?b?lock(s|ed|ing)?\b|\bapps\b|screen time/i;

/** True on Android: that it blocks nothing, and that a badge is not yet earned. */
const TRUE_HERE = [/^Blocking needs an iPhone$/, /^No apps are blocked on this phone\./, /, locked$/];

/** Every text and every label for a screen reader. */
function wordsOf(node): string[] {
  if (Array.isArray(node)) return node.flatMap(wordsOf);
  if (typeof node === 'string') return [node];
  if (!node) return [];
  const labels = ['aria-label', 'accessibilityLabel', 'accessibilityHint'].map((name) => node.props[name]);
  return [...labels.filter(Boolean), ...wordsOf(node.children)];
}

/** A dialog's button, which comes after the one of the same name that opened it. */
async function confirm(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await pass(2000);
}

test('on Android no screen, dialog or spoken line says that apps lock', async () => {
  const untrue = new Set<string>();
  async function read(landmark: string | RegExp) {
    await screen.findAllByText(landmark);
    for (const words of [...wordsOf(screen.toJSON()), ...phone.spoken]) {
      if (ABOUT_A_LOCK.test(words) && !TRUE_HERE.some((known) => known.test(words))) untrue.add(words);
    }
  }
  const openTab = (name: string) => press(new RegExp(`^${name}, tab`));

  // Late enough for the evening's and the midnight's warnings.
  const app = await startApp('android', '2027-01-06T23:40:00Z');
  await read(/The camera counts your reps/);
  await app.signIn();
  fireEvent.changeText(await screen.findByLabelText('Age'), '70');
  await read('About you');
  await press('Continue');
  await read('Camera');
  await press('Continue');
  await read('Blocking needs an iPhone');
  await press('Create my program');

  await read("Today's mission");
  await press('Use joker');
  await read(/can't be undone/);
  await press('Cancel');

  // By now the app has forgotten that it holds the camera's permission, as at each launch.
  await pass(6 * 60_000);
  await press(/^Start/);
  for (const { exerciseId, target } of (await readToday()).mission.targets) {
    await read(/midnight/i);
    await perform(exerciseId, target);
  }
  await read('Mission complete');
  expect(phone.spoken).not.toEqual([]);
  await pass(10_000);
  await read('Mission complete');
  await press('Done');
  await read(/mission/i);

  jest.setSystemTime(Date.parse('2027-01-07T12:00:00Z'));
  await readToday();
  await press('Use joker');
  await confirm('Use joker');
  expect((await readToday()).mission.status).toBe('joker');
  await read(/joker/i);

  await openTab('Progress');
  for (const name of ['Ranks', 'Badges', 'History', 'Exercises']) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    await pass(1000);
    await read(name);
  }
  await openTab('Challenges');
  await read('See Pro');
  await press('See Pro');
  await read(/Restore/);
  await press('Back');
  await openTab('Profile');
  for (const [row, landmark] of [
    [/^About and help/, 'Notices'],
    [/^Export/, 'Export CSV'],
  ] as const) {
    await press(row);
    await read(landmark);
    await press('Back');
  }

  // The time comes from Android's dialog, which keeps the date that it was given.
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ value, onValueChange }) => {
    const timestamp = new Date(value).setUTCHours(6, 45);
    onValueChange!({ nativeEvent: { timestamp, utcOffset: 0 } }, new Date(timestamp));
  });
  await press(/^Reminder/);
  await tick('Remind me each day');
  await press(/^Reminder time/);
  await read(/reminded at 06:45/);
  for (const { content } of phone.notifications.pending.values())
    expect(`${content.title} ${content.body}`).not.toMatch(ABOUT_A_LOCK);
  await press('Back');

  await press(/^Account/);
  await press('Delete account');
  await read(/can't be undone/);
  await press('Cancel');
  await press('Sign out');
  await read(/Sign out\?/);
  await confirm('Sign out');
  await read('Welcome back');

  expect([...untrue]).toEqual([]);
  // Even a request that shows nothing sends an Android app to the background, which pauses a workout.
  expect(phone.cameraRequests).toBe(0);
}, 300_000);
