import { createDatabase } from '@/lib/db/database';
import { createTraining, type Training } from '@/lib/services/training/training';
import type { ClockReading } from '@/types/time';

import { openSqlite, sqliteFile } from './sqlite';

/**
 * The rig for a rule of the program or the ladder, and the smallest of three: the real training service on real
 * SQLite, with a clock and a Pro flag that the test sets. Take `services-rig` for restarts, the shield, a sign-in
 * or sync, and `screens-rig` for what a phone's screens show.
 */

export const PROGRAM_SETTINGS = { ageYears: 30, level: 'beginner', goal: 'general' } as const;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

let phones = 0;

export function createPhone(startAt: string, { timeZone = 'UTC', sql = openSqlite(), isPro = false } = {}) {
  const name = `phone${++phones}`;
  const startMs = Date.parse(startAt);
  let ids = 0;
  const phone = {
    sql,
    isPro,
    database: createDatabase(sqliteFile(sql)),
    now: {
      trustedMs: startMs,
      assumedMs: startMs,
      deviceMs: startMs,
      confirmed: true,
      relocked: false,
      timeZone,
      uptimeMs: 0,
      boot: 0,
    } as ClockReading,
    training: undefined as unknown as Training,
    pass(ms: number) {
      const { trustedMs, deviceMs, uptimeMs } = phone.now;
      phone.now = {
        ...phone.now,
        trustedMs: trustedMs + ms,
        assumedMs: trustedMs + ms,
        deviceMs: deviceMs + ms,
        uptimeMs: uptimeMs + ms,
      };
    },
    passTo: (instant: string) => phone.pass(Date.parse(instant) - phone.now.trustedMs),
    today: async () => (await phone.training.refresh())!,
  };
  phone.training = createTraining({
    database: phone.database,
    clock: { read: async () => phone.now },
    isProAt: async () => phone.isPro,
    newId: () => `${name}-${++ids}`,
  });
  return phone;
}

export async function onboardedPhone(startAt: string, { timeZone = 'UTC', isPro = false, ...settings } = {}) {
  const phone = createPhone(startAt, { timeZone, isPro });
  await phone.training.begin({ ...PROGRAM_SETTINGS, ...settings });
  return phone;
}

/** The bodies of every stored record of a kind, in the order of their keys. */
export const stored = ({ sql }, kind: string) =>
  sql.raw
    .all('SELECT body FROM records WHERE kind = ? ORDER BY key', kind)
    .map(({ body }) => JSON.parse(body));

let sessions = 0;

export const sessionProgress = (exerciseId, count: number, more = {}) => ({
  id: `session${++sessions}`,
  exerciseId,
  forMission: true,
  count,
  durationSec: 100,
  avgConfidence: 0.8,
  ...more,
});

/** Does what is left of today's mission, in five minutes. */
export async function completeMission(training: Training) {
  let today = (await training.refresh())!;
  for (const { exerciseId, target, done } of today.mission.targets) {
    if (done < target) today = (await training.saveProgress(sessionProgress(exerciseId, target - done)))!;
  }
  return today;
}
