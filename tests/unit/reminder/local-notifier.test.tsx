import { localNotifier } from '@/lib/services/notifier/local-notifier';
import { createReminder } from '@/lib/services/notifier/reminder';

jest.mock('expo-notifications/build/warnOfExpoGoPushUsage');

// Only the native modules are replaced, so expo-notifications' own checks of the trigger still run.
const mockScheduled = new Map();
let mockPermission;
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: async (id, _content, trigger) => void mockScheduled.set(id, trigger),
  cancelScheduledNotificationAsync: async (id) => void mockScheduled.delete(id),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: async () => mockPermission,
}));

beforeEach(() => {
  jest.spyOn(console, 'debug').mockImplementation();
  mockScheduled.clear();
  mockPermission = { status: 'granted', granted: true, canAskAgain: true };
});

test('there is never more than one reminder, and the last change stands', async () => {
  const reminder = createReminder(localNotifier);
  await Promise.all(['07:30', null, '08:09', '19:05'].map(reminder.follow));
  expect([...mockScheduled.values()]).toMatchObject([{ type: 'daily', hour: 19, minute: 5 }]);
  await Promise.all(['07:30', null].map(reminder.follow));
  expect(mockScheduled.size).toBe(0);
});

test.each([
  ['not asked yet', { status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'refused'],
  ['held but switched off on Android', { status: 'denied', granted: true, canAskAgain: true }, 'refused'],
])('nothing is scheduled while permission is %s', async (_, status, permission) => {
  mockPermission = status;
  expect(await localNotifier.requestPermission()).toBe(permission);
  await localNotifier.scheduleDaily('07:30');
  expect(mockScheduled.size).toBe(0);
});
