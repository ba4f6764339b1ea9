/** Writes that come close together go in one request. */
export const QUIET_MS = 1000;
export const RETRY_MS = { first: 2000, longest: 5 * 60 * 1000 };

export type SyncState = { phase: 'waiting' | 'syncing' | 'synced' } | { phase: 'failed'; error: Error };

/** Decides when to sync: one run at a time, and after a failure with growing waits. A hold stops all but `now`. */
export function createScheduler(sync: () => Promise<void>, report: (state: SyncState) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let due = false;
  let urgent = false;
  let running = false;
  let held = false;
  let stopped = false;
  let failures = 0;

  function runIn(delayMs: number): void {
    clearTimeout(timer);
    if (due && !running && (urgent || !held) && !stopped) timer = setTimeout(() => void run(), delayMs);
  }

  /** Spread at random, so that phones don't all return at once after an outage. */
  const backoffMs = () =>
    Math.min(RETRY_MS.first * 2 ** (failures - 1), RETRY_MS.longest) * (1 - Math.random() / 4);

  async function run(): Promise<void> {
    due = urgent = false;
    running = true;
    report({ phase: 'syncing' });
    const error = await sync().then(
      () => null,
      (reason: Error) => reason,
    );
    running = false;
    if (stopped) return;
    failures = error ? failures + 1 : 0;
    if (error) due = true;
    report(error ? { phase: 'failed', error } : { phase: due ? 'waiting' : 'synced' });
    runIn(error ? backoffMs() : QUIET_MS);
  }

  return {
    /** For when there is reason to think that it will work: a launch, a connection, the member's request. */
    now: (): void => {
      due = urgent = true;
      failures = 0;
      runIn(0);
    },

    /** For a write. A retry that is already waiting will carry it. */
    soon: (): void => {
      if (!due && !running) report({ phase: 'waiting' });
      due = true;
      if (failures === 0 && !urgent) runIn(QUIET_MS);
    },

    hold: (next: boolean): void => {
      if (held === next) return;
      held = next;
      runIn(0);
    },

    stop: (): void => {
      stopped = true;
      clearTimeout(timer);
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
