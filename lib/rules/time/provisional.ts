import type { AccountRecord, Mission, WorkoutSession } from '@/types/records';
import type { ClockReading } from '@/types/time';

import type { AccountHistory } from '../history/account-history';
import type { Stats } from '../history/stats';
import { isStarted } from '../merging/merge';
import {
  isEarned,
  isOpen,
  newMission,
  recordJoker,
  recordMission,
  revise,
  settleRewards,
  withoutReps,
  withSessions,
  withStatus,
  type Context,
} from '../missions/mission';
import { editRecords, type TimedEdit } from '../program/profile';
import { isMet } from '../program/program';
import { shiftDate, toInstant } from './dates';
import { missionOf, sendSkips, skipsNextDate, turnDays, type Day } from './day';
import { stampOf, trueTime, type Stamp } from './stamp';
import { deadlineOf, localDate } from './zones';

/**
 * What was done on one day while the time was unconfirmed. It keeps the lock working, but stays on this
 * phone and pays nothing until the server tells the time, and is then entered on its true date.
 */
export interface ProvisionalDay {
  mission: Mission;
  sessions: WorkoutSession[];
  edits: (TimedEdit & { stamp: Stamp })[];
  /** Opened by iOS's relock before any clock had ended the day before it, whose deadline it keeps. */
  isEarly?: boolean;
  /** The clock at the last work done while the mission was open. */
  stamp: Stamp;
}

export const provisionalDay = (mission: Mission, now: ClockReading): ProvisionalDay => ({
  mission,
  sessions: [],
  edits: [],
  stamp: stampOf(now),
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
  return { ...provisionalDay(newMission(stats(), date, deadlineMs, context), now), isEarly: !hasEnded };
}

/** The missions that stand for their dates. An early day gives its date up to the day that follows it. */
export const provisionalMissions = (days: readonly ProvisionalDay[]): Mission[] =>
  days.filter((day) => !day.isEarly || day === days.at(-1)).map(({ mission }) => mission);

/** An open provisional mission, with what other phones have done on its date. Its deadline stays. */
export function withOthersWork(
  history: AccountHistory,
  { mission, sessions }: ProvisionalDay,
  atMs: number,
): Mission {
  const { date, deadline, timeZone } = mission;
  const theirs = history.startedMission(date);
  if (!theirs || !isOpen(mission)) return mission;
  if (isEarned(theirs) || !isStarted(mission)) return { ...theirs, deadline, timeZone };
  const summed = withSessions(mission, [...history.on(date, 'session'), ...sessions]);
  return summed === mission ? mission : withStatus(summed, atMs);
}

/** The history as it will be if the provisional dates prove true, but for their XP. */
export function assumedHistory(
  history: AccountHistory,
  confirmed: Mission,
  days: readonly ProvisionalDay[],
  deviceId: string,
): AccountHistory {
  const shown = days.at(-1);
  if (!shown) return history;
  const { lastSkipDate } = history.through(confirmed.date);
  const records = days.flatMap(({ mission, sessions, edits }, index): AccountRecord[] => {
    const previous = days[index - 1]?.mission ?? confirmed;
    const isAfterSkip = skipsNextDate(previous, mission.timeZone, lastSkipDate);
    return [
      ...(isAfterSkip ? [{ kind: 'skip', body: { date: shiftDate(previous.date, 1) } } as const] : []),
      ...sessions.map((body) => ({ kind: 'session', body }) as const),
      ...edits.flatMap((edit) => editRecords(edit, mission.date, deviceId)),
    ];
  });
  const missions = provisionalMissions(days).map((mission): AccountRecord => {
    const { reopened } = history.get('mission', mission.date) ?? mission;
    return { kind: 'mission', body: { ...mission, reopened } };
  });
  return history.assuming([...records, ...missions], shown.mission.date);
}

/** The true date's mission. The one that was worked on stands, though that date may have set other targets. */
function standingMission({ mission: shown, sessions }: ProvisionalDay, onto: Mission): Mission {
  const isSameDate = shown.date === onto.date;
  // Reps that were done before the restart belong to the date on screen, and complete no other.
  const { targets, difficulty, activeSec } = isSameDate ? shown : withSessions(withoutReps(shown), sessions);
  const stands = targets.every(isMet) || (isSameDate && isStarted(shown) && !isStarted(onto));
  return stands ? { ...onto, targets, difficulty, activeSec } : onto;
}

/** Enters a provisional day on the date of `atMs`. If that is already earned, only the reps count. */
function enterDay(
  history: AccountHistory,
  day: Day,
  provisional: ProvisionalDay,
  atMs: number,
  now: ClockReading,
): void {
  const { mission: shown, sessions, stamp } = provisional;
  const mission = missionOf(history, day);
  const { date, deadline } = mission;
  for (const session of sessions) {
    const missionId = session.missionId && mission.id;
    const startedAt = toInstant(Date.parse(session.startedAt) + atMs - stamp.assumedMs);
    history.put({ kind: 'session', body: { ...session, date, startedAt, missionId } });
  }
  // A completed mission outweighs another phone's joker, as it would in a merge.
  const counts =
    isOpen(mission) || (mission.status === 'joker' && shown.status === 'completed' && shown.date === date);
  const worked = counts
    ? withStatus(withSessions(standingMission(provisional, mission), history.on(date, 'session')), atMs)
    : mission;
  // Until its date is over, a joker on an earned one has opened nothing, and so is given back.
  const usesJoker =
    spentJoker(history, provisional) && (isOpen(worked) || Date.parse(deadline) <= now.trustedMs);
  if (usesJoker) recordJoker(history, date);
  const settled = usesJoker && isOpen(worked) ? revise(worked, { status: 'joker' }) : worked;
  if (counts && isStarted(settled)) recordMission(history, settled, atMs);
  settleRewards(history, date, atMs);
}

/** A day that only continues a recorded joker day has spent none. */
const spentJoker = (history: AccountHistory, { mission }: ProvisionalDay): boolean =>
  mission.status === 'joker' && !history.isJokerSpentOn(mission.date);

/** Enters everything that was done while unconfirmed on its true date, and returns the last such day. */
export function settleProvisional(
  history: AccountHistory,
  from: Day,
  days: readonly ProvisionalDay[],
  context: Context,
): Day {
  const { now, deviceId } = context;
  let day = from;
  for (const provisional of days) {
    const { mission, sessions, edits, stamp } = provisional;
    if (sessions.length + edits.length === 0 && !spentJoker(history, provisional)) continue;
    const atMs = trueTime(stamp, from.opened, now);
    day = turnDays(history, day, atMs, { ...context, now: { ...now, timeZone: mission.timeZone } });
    for (const [index, edit] of edits.entries()) {
      const editedMs = Math.max(edit.atMs, trueTime(edit.stamp, from.opened, now) + index);
      for (const record of editRecords({ ...edit, atMs: editedMs }, day.mission.date, deviceId)) {
        history.merge(record, 'local');
      }
    }
    enterDay(history, day, provisional, atMs, now);
    day = sendSkips(history, day);
  }
  return day;
}
