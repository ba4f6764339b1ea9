import { createSerialQueue } from '@/lib/utils/serial-queue';

import type { NotificationPermission, Notifier } from './notifier';

export function createReminder(notifier: Notifier) {
  const enqueue = createSerialQueue();

  async function apply(time: string | null): Promise<NotificationPermission> {
    const permission = await notifier.permission();
    await (time !== null && permission === 'granted' ? notifier.scheduleDaily(time) : notifier.cancel());
    return permission;
  }

  return {
    /** Makes the phone's schedule match `time`; null is off. Calls take turns, so the last one stands. */
    follow: (time: string | null) => enqueue(() => apply(time)),
    requestPermission: () => notifier.requestPermission(),
  };
}
