import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import type { Database } from '@/lib/db/database';
import { localState } from '@/lib/db/local-state';
import { toInstant } from '@/lib/rules/time/dates';
import { usableZone } from '@/lib/rules/time/zones';
import { ApiError } from '@/types/api';
import { isInThisCentury } from '@/types/records';
import type { ClockReading } from '@/types/time';

import type { Clock, DeviceTime, Elapsed, SystemSignals } from './clock';

/** What was known at one reading of the elapsed time. */
interface Anchor
  extends Elapsed, Pick<ClockReading, 'trustedMs' | 'confirmed' | 'deviceMs' | 'uptimeMs' | 'boot'> {
  /** The latest device time seen since the last confirmation, carried forward by elapsed time. */
  latestMs: number;
  /** The latest callback of iOS that `latestMs` has taken into account, or that the server has outdated. */
  callbackMs: number;
}

export interface ClockDependencies {
  database: Database;
  device: DeviceTime;
  signals: SystemSignals;
  serverTime: () => Promise<number>;
}

const anchorState = localState<Anchor>('clock');

/**
 * Readings are saved at most this often, so up to this much can be lost at a kill. Every restart counts
 * as at least this long, which keeps the time from falling below a reading that was lost.
 */
const SAVE_EVERY_MS = 1000;
/** Longer than a request may take: the app was suspended while the answer waited. */
const STALE_ANSWER_MS = 10_000;
/** A device's clock that strays further from the elapsed time was set, or the device was off. */
const STRAY_MS = 5 * millisecondsInMinute;

/** An earlier time than the lower bound corrects a wrong one only if the device's clock agrees. */
const isBelievable = (serverMs: number, known: Anchor): boolean =>
  serverMs >= Math.min(known.trustedMs, known.deviceMs) - millisecondsInHour &&
  isInThisCentury(toInstant(serverMs));

/** The last server time plus the time elapsed since. */
export function createClock({ database, device, signals, serverTime }: ClockDependencies): Clock {
  const confirmations = createStore(() => 0);
  let anchor: Anchor | undefined;
  let savedUptimeMs = -Infinity;

  function advance(from: Anchor, isLaunch = false): Anchor {
    const now = device.elapsed();
    const deviceMs = device.nowMs();
    const sawRestart = now.bootId !== from.bootId || now.elapsedMs < from.elapsedMs;
    const passedMs = sawRestart ? Math.max(now.elapsedMs, SAVE_EVERY_MS) : now.elapsedMs - from.elapsedMs;
    // Without a boot id, a restart between two launches is hidden by a longer uptime.
    const strayed = Math.abs(deviceMs - from.deviceMs - passedMs) > STRAY_MS;
    const restarted = sawRestart || (isLaunch && now.bootId === undefined && strayed);
    const callbackMs = isLaunch ? Math.max(signals.latestCallbackMs(), from.callbackMs) : from.callbackMs;
    return {
      ...now,
      trustedMs: from.trustedMs + passedMs,
      confirmed: from.confirmed && !restarted,
      deviceMs,
      latestMs: Math.max(from.latestMs + passedMs, deviceMs, callbackMs > from.callbackMs ? callbackMs : 0),
      callbackMs,
      uptimeMs: from.uptimeMs + passedMs,
      boot: from.boot + Number(restarted),
    };
  }

  async function load(): Promise<Anchor> {
    const stored = await database.transact((sql) => anchorState.read(sql));
    // A new install knows no time at all, and zero is a lower bound too.
    const unknown = { trustedMs: 0, confirmed: false, latestMs: 0, callbackMs: 0, uptimeMs: 0, boot: 0 };
    return (anchor ??= advance(
      stored ?? { ...device.elapsed(), deviceMs: device.nowMs(), ...unknown },
      true,
    ));
  }

  async function save(next: Anchor): Promise<void> {
    savedUptimeMs = next.uptimeMs;
    // An older anchor gives the same time or a lower bound, so full storage need not stop the clock.
    await database.transact((sql) => anchorState.write(sql, next)).catch(() => undefined);
  }

  async function askServer(): Promise<{ serverMs: number; at: Elapsed }> {
    const askedMs = device.elapsed().elapsedMs;
    const serverMs = await serverTime();
    const at = device.elapsed();
    return at.elapsedMs - askedMs > STALE_ANSWER_MS ? askServer() : { serverMs, at };
  }

  return {
    async read() {
      const now = (anchor = advance(anchor ?? (await load())));
      const { trustedMs, confirmed, deviceMs, uptimeMs, boot } = now;
      const reading = {
        trustedMs,
        confirmed,
        assumedMs: confirmed ? trustedMs : Math.max(trustedMs, now.latestMs),
        relocked: !confirmed && signals.hasRelocked(),
        deviceMs,
        timeZone: usableZone(device.timeZone(), deviceMs),
        uptimeMs,
        boot,
      };
      if (uptimeMs - savedUptimeMs >= SAVE_EVERY_MS) await save(now);
      return reading;
    },

    async confirm(first) {
      const loaded = anchor ?? (await load());
      const { serverMs, at } = await askServer();
      await Promise.allSettled([first]);
      const now = advance(anchor ?? loaded);
      const trustedMs = serverMs + now.elapsedMs - at.elapsedMs;
      if (!isBelievable(trustedMs, now))
        throw new ApiError('unavailable', "The server's clock is wrong. The app will ask again.");
      anchor = {
        ...now,
        trustedMs,
        confirmed: true,
        latestMs: trustedMs,
        callbackMs: signals.latestCallbackMs(),
      };
      await save(anchor);
      confirmations.setState((count) => count + 1);
    },

    onConfirmed: confirmations.subscribe,
  };
}
