import type { Notifier } from './notifier';

/** A web page cannot schedule a notification for a time when it is closed. */
export const localNotifier: Notifier = {
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  scheduleDaily: async () => undefined,
  cancel: async () => undefined,
  onTap: () => () => undefined,
};
