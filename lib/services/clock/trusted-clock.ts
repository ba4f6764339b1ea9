import type { Database } from '@/lib/db/database';
import { localState } from '@/lib/db/local-state';
import type { ClockReading } from '@/types/time';

import type { Clock, DeviceTime, Elapsed } from './clock';

/** What was known at one reading of the elapsed time. */
type Anchor = Elapsed & Pick<ClockReading, 'trustedMs' | 'exact' | 'uptimeMs' | 'boot'>;

export interface ClockDependencies {
  database: Database;
  device: DeviceTime;
  serverTime: () => Promise<number>;
}

const anchorState = localState<Anchor>('clock');

/** No restart is quicker, so a reading that was never saved cannot make time fall. */
const SAVE_EVERY_MS = 1000;
/** Longer than a request may take: the app was suspended while the answer waited. */
const STALE_ANSWER_MS = 10_000;

function advance(anchor: Anchor, now: Elapsed): Anchor {
  const rebooted = now.bootId !== anchor.bootId || now.elapsedMs < anchor.elapsedMs;
  const passedMs = rebooted ? Math.max(now.elapsedMs, SAVE_EVERY_MS) : now.elapsedMs - anchor.elapsedMs;
  return {
    ...now,
    trustedMs: anchor.trustedMs + passedMs,
    exact: anchor.exact && !rebooted,
    uptimeMs: anchor.uptimeMs + passedMs,
    boot: anchor.boot + Number(rebooted),
  };
}

/** The last server time plus the time elapsed since. The device's date is only the first guess of a new install. */
export function createClock({ database, device, serverTime }: ClockDependencies): Clock {
  const listeners = new Set<() => void>();
  let anchor: Anchor | undefined;
  let savedUptimeMs = -Infinity;

  async function load(): Promise<Anchor> {
    const stored = await database.transact((sql) => anchorState.read(sql));
    return (anchor ??= stored ?? {
      ...device.elapsed(),
      trustedMs: device.nowMs(),
      exact: false,
      uptimeMs: 0,
      boot: 0,
    });
  }

  async function save(next: Anchor): Promise<void> {
    anchor = next;
    await database.transact((sql) => anchorState.write(sql, next));
    savedUptimeMs = next.uptimeMs;
  }

  async function askServer(): Promise<{ serverMs: number; at: Elapsed }> {
    const askedMs = device.elapsed().elapsedMs;
    const serverMs = await serverTime();
    const at = device.elapsed();
    return at.elapsedMs - askedMs > STALE_ANSWER_MS ? askServer() : { serverMs, at };
  }

  return {
    async read() {
      const now = advance(anchor ?? (await load()), device.elapsed());
      const { trustedMs, exact, uptimeMs, boot } = now;
      const reading = {
        trustedMs,
        exact,
        uptimeMs,
        boot,
        deviceMs: device.nowMs(),
        timeZone: device.timeZone(),
      };
      if (uptimeMs - savedUptimeMs >= SAVE_EVERY_MS) await save(now);
      return reading;
    },

    async confirm() {
      const loaded = anchor ?? (await load());
      const { serverMs, at } = await askServer();
      const now = advance(anchor ?? loaded, device.elapsed());
      await save({ ...now, trustedMs: serverMs + now.elapsedMs - at.elapsedMs, exact: true });
      for (const listener of listeners) listener();
    },

    onConfirmed(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
