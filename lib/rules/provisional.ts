import type { Mission, WorkoutSession } from '@/types/records';
import type { ClockReading } from '@/types/time';

import { challengeFor } from './challenges';
import { shiftDate } from './dates';
import type { AccountHistory } from './account-history';
import {
  isEarned,
  isOpen,
  newMission,
  recordMission,
  revise,
  settleRewards,
  withWork,
  type Context,
} from './mission';
import { turnDays } from './turnover';
import { localDate } from './zones';

/**
 * After a reboot without a connection the true date is unknown. Days then follow the device's clock,
 * so the lock keeps working, but they stay on this phone and pay nothing until the server tells the time.
 */
export interface Provisional {
  /** The device's time at `uptimeMs`, kept from running backwards. */
  assumedMs: number;
  uptimeMs: number;
  days: ProvisionalDay[];
}

export interface ProvisionalDay {
  mission: Mission;
  sessions: WorkoutSession[];
  /** The clock when the mission last changed, from which its true date is worked out. */
  stamp: ClockReading;
}

/** The latest time that it could honestly be. */
export function assumedTime(provisional: Provisional | null, now: ClockReading): number {
  const carriedMs = provisional ? provisional.assumedMs + now.uptimeMs - provisional.uptimeMs : 0;
  return now.exact ? now.trustedMs : Math.max(now.trustedMs, now.deviceMs, carriedMs);
}

/** Opens a provisional mission if the current one's deadline has passed on the device's clock. */
export function followDevice(
  history: AccountHistory,
  provisional: Provisional | null,
  context: Context,
): Provisional | null {
  const { now } = context;
  const confirmed = history.mission;
  const current = provisional?.days.at(-1)?.mission ?? confirmed;
  const assumedMs = assumedTime(provisional, now);
  if (!confirmed || !current || assumedMs < Date.parse(current.deadline)) return provisional;

  const shown = localDate(assumedMs, now.timeZone);
  const date = shown > current.date ? shown : shiftDate(current.date, 1);
  const mission = newMission(history.through(confirmed.date), date, assumedMs, context);
  const days = [...(provisional?.days ?? []), { mission, sessions: [], stamp: now }];
  return { assumedMs, uptimeMs: now.uptimeMs, days };
}

/** The streak that the newest provisional day would add to, if the device's dates prove true. */
export function assumedStreak(streak: number, confirmed: Mission, { days }: Provisional): number {
  let previous = confirmed;
  let run = isEarned(confirmed) ? streak - 1 : 0;
  for (const { mission } of days) {
    run = isEarned(previous) && mission.date === shiftDate(previous.date, 1) ? run + 1 : 0;
    previous = mission;
  }
  return run;
}

/**
 * When a stamp was really made. Within one boot that is exact. Across a reboot the time spent switched
 * off is unknown, and the device's clock is believed only within the bounds that uptime proves.
 */
function trueTime(stamp: ClockReading, now: ClockReading): number {
  const latestMs = now.trustedMs - (now.uptimeMs - stamp.uptimeMs);
  return stamp.boot === now.boot ? latestMs : Math.min(Math.max(stamp.deviceMs, stamp.trustedMs), latestMs);
}

function carriedOver(from: Mission, onto: Mission, atMs: number): Mission {
  if (from.status === 'joker') return revise(onto, { status: 'joker' });
  const counts = Object.fromEntries(from.targets.map(({ exerciseId, done }) => [exerciseId, done]));
  // The mission that was finished stands, though the true date would have set other targets.
  const base =
    from.status === 'completed' ? { ...onto, targets: from.targets, difficulty: from.difficulty } : onto;
  return withWork(base, counts, from.activeSec, atMs);
}

/** Enters each provisional day on its true date. A date that is already closed gains nothing but the reps. */
export function settleProvisional(history: AccountHistory, { days }: Provisional, context: Context): void {
  for (const day of days) {
    const atMs = trueTime(day.stamp, context.now);
    turnDays(history, atMs, context);
    const { mission } = history;
    if (!mission) continue;
    const { date } = mission;
    for (const session of day.sessions) {
      const challengeId = challengeFor(history, date, session.exerciseId, context.isPro);
      const missionId = session.missionId && mission.id;
      history.put({ kind: 'session', body: { ...session, date, missionId, challengeId } });
    }
    if (isOpen(mission)) recordMission(history, carriedOver(day.mission, mission, atMs));
    settleRewards(history, date, atMs);
  }
}
