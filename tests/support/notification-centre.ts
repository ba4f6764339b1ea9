import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

/**
 * Stands in for the native side of expo-notifications, after its `SchedulerModule.swift`, `TriggerRecords.swift`,
 * `EmitterModule.swift` and `NotificationScheduler.kt`. The library's JavaScript runs on top. Import it first.
 */

const IOS_LIMIT = 64;
const STEP_MS = 15 * 60_000;

const mockEvents = new EventEmitter();

const mockCentre = {
  permission: 'undetermined',
  /** What the member answers when asked. */
  answer: 'granted',
  /** Android only: the permission is held, but the app's notifications are off. */
  switchedOff: false,
  pending: new Map<string, { content: any; trigger: any }>(),
  lastResponse: null as unknown,

  status: () => ({
    status: mockCentre.switchedOff ? 'denied' : mockCentre.permission,
    granted: mockCentre.permission === 'granted',
    canAskAgain: mockCentre.permission !== 'denied',
  }),

  add(identifier: string, content, trigger) {
    const isPast = trigger.type === 'date' && Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now();
    if (Platform.OS === 'android') {
      if (trigger.type === 'calendar')
        throw new Error('Trigger of type: calendar is not supported on Android.');
      if (isPast) return;
    } else {
      if (isPast) throw new Error('time interval must be greater than 0');
      if (mockCentre.pending.size === IOS_LIMIT && !mockCentre.pending.has(identifier)) return;
    }
    mockCentre.pending.set(identifier, { content, trigger });
  },

  /** Delivers what falls due on a phone in `timeZone`, a quarter of an hour at a time, as "DATE TIME TITLE". */
  deliver(fromMs: number, toMs: number, timeZone = 'UTC'): string[] {
    const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const rung: string[] = [];
    for (let ms = Math.ceil(fromMs / STEP_MS) * STEP_MS; ms <= toMs; ms += STEP_MS) {
      const shown = clock.format(ms);
      const [year, month, day, hour, minute] = shown.split(/\D/).map(Number);
      for (const [identifier, { content, trigger: at }] of mockCentre.pending) {
        const isDate = at.type === 'daily' || (at.year === year && at.month === month && at.day === day);
        if (!(at.type === 'date' ? at.timestamp <= ms : isDate && at.hour === hour && at.minute === minute))
          continue;
        rung.push(`${shown} ${content.title}`);
        if (at.type !== 'daily') mockCentre.pending.delete(identifier);
      }
    }
    return rung;
  },

  /** By Apple's rule, only a time-sensitive notification does, and only for an app with that entitlement. */
  passesFocus: (content, entitlements = {}) =>
    content.interruptionLevel === 'timeSensitive' &&
    entitlements['com.apple.developer.usernotifications.time-sensitive'] === true,

  tap(identifier: string) {
    mockCentre.lastResponse = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { request: { identifier, content: {} } },
    };
    mockEvents.emit('onDidReceiveNotificationResponse', mockCentre.lastResponse);
  },
};
export const notificationCentre = mockCentre;

jest.mock('expo-notifications/build/warnOfExpoGoPushUsage', () => ({ warnOfExpoGoPushUsage() {} }));
jest.mock('expo-notifications/build/setNotificationChannelAsync', () => ({
  setNotificationChannelAsync: async () => null,
}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: async (identifier, content, trigger) =>
    mockCentre.add(identifier, content, trigger),
  getAllScheduledNotificationsAsync: async () =>
    [...mockCentre.pending].map(([identifier, request]) => ({ identifier, ...request })),
  cancelScheduledNotificationAsync: async (identifier) => void mockCentre.pending.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockCentre.pending.clear(),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => mockCentre.status(),
  async requestPermissionsAsync() {
    if (mockCentre.permission === 'undetermined') mockCentre.permission = mockCentre.answer;
    return mockCentre.status();
  },
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  __expo_module_name__: 'ExpoNotificationsEmitter',
  addListener(event, listener) {
    mockEvents.on(event, listener);
    return { remove: () => void mockEvents.off(event, listener) };
  },
  emit: (event, payload) => mockEvents.emit(event, payload),
  getLastNotificationResponse: () => mockCentre.lastResponse,
  clearLastNotificationResponse: () => void (mockCentre.lastResponse = null),
}));
