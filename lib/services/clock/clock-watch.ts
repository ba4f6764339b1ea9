import type { Clock } from './clock';

const RETRY_MS = 30_000;

/** Confirms the clock now and at each call of `confirm`, and keeps trying until the server answers. */
export function watchClock(clock: Clock) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelRetry = () => clearTimeout(timer);
  const confirm = (): void => {
    cancelRetry();
    timer = setTimeout(confirm, RETRY_MS);
    clock.confirm().catch(() => undefined);
  };

  const stops = [clock.onConfirmed(cancelRetry), cancelRetry];
  confirm();
  return { confirm, stop: () => stops.forEach((stop) => stop()) };
}
