import { AppState } from 'react-native';

import { clock } from '.';

const RETRY_MS = 30_000;

/** Confirms the clock now and on each foreground, and keeps trying until the server answers. */
export function watchClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelRetry = () => clearTimeout(timer);
  const confirm = () => {
    cancelRetry();
    timer = setTimeout(confirm, RETRY_MS);
    clock.confirm().catch(() => undefined);
  };

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && confirm());
  const stops = [clock.onConfirmed(cancelRetry), () => foreground.remove(), cancelRetry];
  confirm();
  return () => stops.forEach((stop) => stop());
}
