import type { NotificationPermission, Notifier } from '@/lib/services/notifier/notifier';

/** Records what it is asked to do. `answer` is what the member says to the system's question. */
export function createRecordingNotifier(permission: NotificationPermission = 'askable') {
  const device = {
    permission,
    answer: 'granted' as NotificationPermission,
    scheduled: null as string | null,
  };
  const calls: string[] = [];
  const notifier: Notifier = {
    permission: async () => device.permission,
    async requestPermission() {
      calls.push('requestPermission');
      if (device.permission === 'askable') device.permission = device.answer;
      return device.permission;
    },
    async scheduleDaily(time) {
      calls.push(`scheduleDaily ${time}`);
      if (device.permission === 'granted') device.scheduled = time;
    },
    async cancel() {
      calls.push('cancel');
      device.scheduled = null;
    },
    onTap: () => () => undefined,
  };
  return { notifier, device, calls };
}
