import type { Clock } from '@/lib/services/clock/clock';

import type { Training } from './training';

const RETRY_MS = 5000;

/** Keeps the day current: at the deadline, when the server tells the time, and at each call of `refresh`. */
export function watchDay(training: Training, clock: Clock) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const refreshIn = (delayMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(refresh, delayMs);
  };
  const refresh = (): void => void training.refresh().catch(() => refreshIn(RETRY_MS));

  const stops = [
    // `remainingMs` was read before the transaction, and any time may have passed since.
    training.subscribe((today) => today && refreshIn(today.deadlineDeviceMs - Date.now())),
    clock.onConfirmed(refresh),
    () => clearTimeout(timer),
  ];
  return { refresh, stop: () => stops.forEach((stop) => stop()) };
}
