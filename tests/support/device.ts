import { createDatabase } from '@/lib/db/database';
import type { DeviceTime } from '@/lib/services/clock/clock';
import { createClock } from '@/lib/services/clock/trusted-clock';

import { openSqlite } from './sqlite';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const BOOT_MS = 20_000;

/** A device in the true time, with its storage, its settable date and its link to the server. */
export function createDevice(startAt: string, { timeZone = 'UTC', hasBootId = false } = {}) {
  const sql = openSqlite();
  let bootedMs = Date.parse(startAt) - 3 * DAY;
  let boots = 0;

  const time: DeviceTime = {
    elapsed: () => ({ elapsedMs: device.trueMs - bootedMs, ...(hasBootId && { bootId: String(boots) }) }),
    nowMs: () => device.trueMs + device.skewMs,
    timeZone: () => device.timeZone,
  };

  const device = {
    sql,
    time,
    trueMs: Date.parse(startAt),
    /** How far the member has moved the date. */
    skewMs: 0,
    timeZone,
    online: true,
    pass: (ms: number) => void (device.trueMs += ms),
    passTo: (instant: string) => void (device.trueMs = Date.parse(instant)),
    restart(offMs = 0) {
      bootedMs = device.trueMs + offMs;
      device.trueMs = bootedMs + BOOT_MS;
      boots++;
    },
    async serverTime() {
      if (!device.online) throw new Error('Offline');
      return device.trueMs;
    },
    /** The database and the clock of a new launch of the app. */
    start() {
      const database = createDatabase(async () => sql);
      return {
        database,
        clock: createClock({ database, device: time, serverTime: () => device.serverTime() }),
      };
    },
  };
  return device;
}
