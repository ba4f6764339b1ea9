import { createDatabase } from '@/lib/db/database';
import type { DeviceTime, SystemSignals } from '@/lib/services/clock/clock';
import { createClock } from '@/lib/services/clock/trusted-clock';

import { openSqlite, sqliteFile } from './sqlite';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const BOOT_MS = 20_000;

const NO_SIGNALS: SystemSignals = { latestCallbackMs: () => 0, hasRelocked: () => false };

/** A device in the true time, with its storage, its settable date and its link to the server. */
export function createDevice(
  startAt: string,
  { timeZone = 'UTC', hasBootId = false, world = { trueMs: Date.parse(startAt) }, sql = openSqlite() } = {},
) {
  const file = sqliteFile(sql);
  let bootedMs = world.trueMs - 3 * DAY;
  let boots = 0;

  const time: DeviceTime = {
    elapsed: () => ({ elapsedMs: device.trueMs - bootedMs, ...(hasBootId && { bootId: String(boots) }) }),
    nowMs: () => device.trueMs + device.skewMs,
    timeZone: () => device.timeZone,
  };

  const device = {
    file,
    time,
    get sql() {
      return file.sql;
    },
    /** Devices that were given one `world` share it. */
    get trueMs() {
      return world.trueMs;
    },
    /** How far the member has moved the date. */
    skewMs: 0,
    timeZone,
    online: true,
    pass: (ms: number) => void (world.trueMs += ms),
    passTo: (instant: string) => void (world.trueMs = Date.parse(instant)),
    restart(offMs = 0) {
      bootedMs = world.trueMs + offMs;
      world.trueMs = bootedMs + BOOT_MS;
      boots++;
    },
    async serverTime() {
      if (!device.online) throw new Error('Offline');
      return device.trueMs;
    },
    /** The database and the clock of a new launch of the app. */
    start(signals = NO_SIGNALS) {
      const database = createDatabase(file);
      return {
        database,
        clock: createClock({ database, device: time, signals, serverTime: () => device.serverTime() }),
      };
    },
  };
  return device;
}
