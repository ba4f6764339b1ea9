import type { NotificationPermission, Notifier } from './notifier';

export function createReminder(notifier: Notifier) {
  let queue: Promise<unknown> = Promise.resolve();

  async function apply(time: string | null): Promise<NotificationPermission> {
    const permission = await notifier.permission();
    await (time !== null && permission === 'granted' ? notifier.scheduleDaily(time) : notifier.cancel());
    return permission;
  }

  return {
    /** Makes the phone's schedule match `time`; null is off. Calls take turns, so the last one stands. */
    follow(time: string | null): Promise<NotificationPermission> {
      const result = queue.then(() => apply(time));
      queue = result.catch(() => undefined);
      return result;
    },
    requestPermission: () => notifier.requestPermission(),
  };
}
