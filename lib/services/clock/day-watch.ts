import { millisecondsInDay } from 'date-fns/constants';

import type { Training } from '@/lib/services/training/training';

import type { Clock } from './clock';

const RETRY_MS = 5000;
/** Whatever the deadline, the timer neither spins nor passes the 24 days at which it would fire at once. */
const WAIT_MS = { shortest: 500, longest: millisecondsInDay };

/** Keeps the day current: at the deadline, when the server tells the time, and at each call of `refresh`. */
export function watchDay(
  training: Pick<Training, 'refresh' | 'subscribe'>,
  clock: Pick<Clock, 'onConfirmed'>,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const refreshIn = (delayMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(refresh, Math.min(Math.max(delayMs, WAIT_MS.shortest), WAIT_MS.longest));
  };
  const refresh = (): void => void training.refresh().catch(() => refreshIn(RETRY_MS));

  const stops = [
    training.subscribe((today, _wrote, lock) => {
      // Apps that another account left open have a deadline of their own.
      const dueMs = Math.min(today?.deadlineDeviceMs ?? Infinity, lock.openUntilDeviceMs ?? Infinity);
      // Any time may have passed since the transaction read the clock.
      refreshIn(dueMs - Date.now());
    }),
    clock.onConfirmed(refresh),
    () => clearTimeout(timer),
  ];
  return { refresh, stop: () => stops.forEach((stop) => stop()) };
}
