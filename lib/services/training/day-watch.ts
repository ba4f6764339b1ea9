import { AppState } from 'react-native';

import { clock } from '@/lib/services/clock';

import { training } from '.';

const RETRY_MS = 5000;

/** Keeps the day current while the app runs: at the deadline, on foreground, and when the server tells the time. */
export function watchDay(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const refreshIn = (delayMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(refresh, delayMs);
  };
  const refresh = () => void training.refresh().catch(() => refreshIn(RETRY_MS));

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && refresh());
  const stops = [
    training.subscribe((today) => today && refreshIn(today.remainingMs)),
    clock.onConfirmed(refresh),
    () => foreground.remove(),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
