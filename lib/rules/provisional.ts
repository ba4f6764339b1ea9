import type { Mission, WorkoutSession } from '@/types/records';
import type { ClockReading } from '@/types/time';

import type { AccountHistory } from './account-history';
import { challengeFor } from './challenges';
import { shiftDate, toInstant } from './dates';
import { losesNextDate, missionOf, sendSkips, turnDays, type Day } from './day';
import { isStarted } from './merge';
import {
  isEarned,
  isOpen,
  newMission,
  recordJoker,
  recordMission,
  revise,
  settleRewards,
  withoutReps,
  withStatus,
  withWork,
  type Context,
} from './mission';
import { recordProgramEdit, type ProgramEdit } from './profile';
import { isMet } from './program';
import type { Stats } from './stats';
import { deadlineOf, localDate } from './zones';

/**
 * What was done on one day while the time was unconfirmed. It keeps the lock working, but stays on this
 * phone and pays nothing until the server tells the time, and is then entered on its true date.
 */
export interface ProvisionalDay {
  mission: Mission;
  sessions: WorkoutSession[];
  edit?: ProgramEdit;
  /** Opened by iOS's relock before any clock had ended the day before it, whose deadline it keeps. */
  isEarly?: boolean;
  /** The clock when the mission last changed. */
  stamp: Stamp;
}

/** `deviceMs` is the latest device time seen, so winding the clock back does not lower it. */
type Stamp = Pick<ClockReading, 'trustedMs' | 'deviceMs' | 'uptimeMs' | 'boot'>;

export const stampOf = ({ trustedMs, assumedMs, uptimeMs, boot }: ClockReading): Stamp => ({
  trustedMs,
  deviceMs: assumedMs,
  uptimeMs,
  boot,
});

/** The day that follows `current`, once a clock or iOS says that it is over. */
export function nextProvisionalDay(
  { mission: current, isEarly }: Pick<ProvisionalDay, 'mission' | 'isEarly'>,
  stats: () => Stats,
  context: Context,
): ProvisionalDay | null {
  const { now } = context;
  const hasEnded = Date.parse(current.deadline) <= now.assumedMs;
  if (!hasEnded && !(now.relocked && isEarned(current))) return null;

  const deviceDate = localDate(now.assumedMs, now.timeZone);
  const nextDate = shiftDate(current.date, isEarly ? 0 : 1);
  const date = deviceDate > nextDate ? deviceDate : nextDate;
  const deadlineMs = hasEnded ? deadlineOf(date, now.assumedMs, now.timeZone) : Date.parse(current.deadline);
  const mission = newMission(stats(), date, deadlineMs, context);
  return { mission, sessions: [], isEarly: !hasEnded, stamp: stampOf(now) };
}

/** The streak as the last of these missions began, if their dates prove true. */
export function assumedStreak(streakBefore: number, first: Mission, later: readonly Mission[]): number {
  let streak = streakBefore;
  let previous = first;
  for (const mission of later) {
    if (mission.date !== previous.date) {
      const days = losesNextDate(previous, mission.timeZone) ? 2 : 1;
      streak = isEarned(previous) && mission.date <= shiftDate(previous.date, days) ? streak + 1 : 0;
    }
    previous = mission;
  }
  return streak;
}

/**
 * When a stamp was really made. Within one boot that is exact. Across a restart the time spent switched
 * off is unknown, and the device's clock is believed only within the bounds that uptime proves.
 */
function trueTime(stamp: Stamp, now: ClockReading): number {
  const latestMs = now.trustedMs - (now.uptimeMs - stamp.uptimeMs);
  if (stamp.boot === now.boot) return latestMs;
  const deviceBehindMs = Math.max(now.trustedMs - now.deviceMs, 0);
  return Math.min(Math.max(stamp.deviceMs + deviceBehindMs, stamp.trustedMs), latestMs);
}

/** The true date's mission, with a provisional day's work added. */
function carriedOver({ mission: shown, sessions }: ProvisionalDay, onto: Mission, atMs: number): Mission {
  const addWork = (mission: Mission) =>
    sessions
      .filter(({ missionId }) => missionId !== null)
      .reduce((sum, session) => withWork(sum, session, atMs), mission);
  const isSameDate = shown.date === onto.date;
  // Reps that were done before the restart belong to the date on screen, and complete no other.
  const isFinished =
    shown.status === 'completed' && (isSameDate || addWork(withoutReps(shown)).targets.every(isMet));
  // The mission that was worked on stands, though the true date may have set other targets.
  const stands = isFinished || (isSameDate && isStarted(shown) && !isStarted(onto));
  const { targets, difficulty, activeSec } = shown;
  return stands ? withStatus({ ...onto, targets, difficulty, activeSec }, atMs) : addWork(onto);
}

/** Enters a provisional day on its true date. If that is already earned, only the reps count and the joker is lost. */
export function settleProvisional(
  history: AccountHistory,
  from: Day,
  provisional: ProvisionalDay,
  context: Context,
): Day {
  const { sessions, edit, stamp, mission: shown } = provisional;
  // A day that only continues a confirmed joker day has spent none.
  const spentJoker = shown.status === 'joker' && !history.isJokerSpentOn(shown.date);
  if (sessions.length === 0 && !edit && !spentJoker) return from;

  const atMs = trueTime(stamp, context.now);
  const then = { ...context, now: { ...context.now, timeZone: shown.timeZone } };
  const day = turnDays(history, from, atMs, then);
  const mission = missionOf(history, day);
  const { date } = mission;
  for (const session of sessions) {
    const challengeId = challengeFor(history, date, session.exerciseId, session.challengeId !== null);
    const missionId = session.missionId && mission.id;
    const startedAt = toInstant(Date.parse(session.startedAt) + atMs - stamp.deviceMs);
    history.put({ kind: 'session', body: { ...session, date, startedAt, missionId, challengeId } });
  }
  if (edit) recordProgramEdit(history, edit, atMs, then);
  if (spentJoker) recordJoker(history, date);
  const worked = isOpen(mission) ? carriedOver(provisional, mission, atMs) : mission;
  const carried = spentJoker && isOpen(worked) ? revise(worked, { status: 'joker' }) : worked;
  if (carried !== mission && isStarted(carried)) recordMission(history, carried, atMs);
  settleRewards(history, date, atMs);
  return sendSkips(history, day);
}
