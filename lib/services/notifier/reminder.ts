import type { Today } from '@/lib/rules/today';
import type { DeviceTime } from '@/lib/services/clock/clock';
import { createSerialQueue } from '@/lib/utils/serial-queue';

import type { NotificationPermission, Notifier } from './notifier';
import { dayAhead } from './rings';

export function createReminder(notifier: Notifier, device: Pick<DeviceTime, 'nowMs' | 'timeZone'>) {
  const enqueue = createSerialQueue();

  async function apply(today: Today | null): Promise<NotificationPermission> {
    const permission = await notifier.permission();
    const time = today?.profile.reminderTime;
    await (time && permission === 'granted'
      ? notifier.scheduleDaily(time, dayAhead(today, device.nowMs(), device.timeZone()))
      : notifier.cancel());
    return permission;
  }

  return {
    /** Makes the phone's schedule match the day. Calls take turns, and each reads the day in its turn. */
    follow: (readToday: () => Today | null) => enqueue(() => apply(readToday())),
    requestPermission: () => notifier.requestPermission(),
  };
}
