import { millisecondsInMinute } from 'date-fns/constants';

import type { AccountRecord, Bodies, IsoDate, Mission, UserProfile } from '@/types/records';
import type { ClockReading } from '@/types/time';

import type { AccountHistory } from '../history/account-history';
import { missionEntryId } from '../ladder/xp';
import {
  isEarned,
  isOpen,
  recordJoker,
  recordWork,
  revise,
  withoutReps,
  type Context,
} from '../missions/mission';
import { withEdits } from '../program/profile';
import { shiftDate, toInstant } from './dates';
import { missionOf, resumeDay, turnDays, type Day } from './day';
import { localDate, LONGEST_DAY_MS } from './zones';

/** Undoes what the server caused by telling a time that was ahead, once it has corrected itself. */

/** Clocks that differ by less are both right. */
const TOLERANCE_MS = 5 * millisecondsInMinute;

/** The device's clock must agree, since the new answer could as well be the wrong one. */
const isInFuture = (ms: number, now: ClockReading): boolean =>
  ms > Math.max(now.trustedMs, now.deviceMs) + TOLERANCE_MS;

const earliestStartMs = (mission: Mission): number => Date.parse(mission.deadline) - LONGEST_DAY_MS;

function workedMs(mission: Mission): number {
  const instant = mission.workedAt ?? mission.completedAt;
  return instant ? Date.parse(instant) : earliestStartMs(mission);
}

/** The newest started mission whose date is not the work of a wrong time. */
export const lastWorkedMission = (history: AccountHistory, now: ClockReading): Mission | undefined =>
  history.startedMissions().findLast((mission) => !isInFuture(workedMs(mission), now));

/** Makes a date's mission open again, on every phone. Its XP and reps move to `trueDate`. */
function reopen(history: AccountHistory, mission: Mission, trueDate: IsoDate): void {
  const payment = history.get('ledger', missionEntryId(mission));
  if (payment) history.put({ kind: 'ledger', body: { ...payment, date: trueDate } });
  for (const session of history.on(mission.date, 'session')) {
    history.put({ kind: 'session', body: { ...session, date: trueDate } });
  }
  const untouched = { status: 'pending', xpEarned: 0, completedAt: null } as const;
  const reopened = (mission.reopened ?? 0) + 1;
  history.put({ kind: 'mission', body: revise(withoutReps(mission), { ...untouched, reopened }) });
}

/** Lets an earned mission stand for the date on which it was really done. It has been paid already. */
function credit(history: AccountHistory, earned: Mission, onto: Mission, atMs: number): void {
  const { status, targets, difficulty, activeSec, xpEarned } = earned;
  if (status === 'joker') recordJoker(history, onto.date);
  if (!isEarned(earned) || !isOpen(onto)) return;
  const completedAt = earned.completedAt && toInstant(atMs);
  recordWork(history, revise(onto, { status, targets, difficulty, activeSec, xpEarned, completedAt }), atMs);
}

/** An account made under the wrong time starts on `date` instead. */
function moveSignUp(history: AccountHistory, date: IsoDate, now: ClockReading): void {
  const first = history.firstDate && history.get('profile', history.firstDate);
  if (first && first.appliesFrom > date && isInFuture(Date.parse(first.createdAt), now)) {
    history.put({ kind: 'profile', body: { ...first, appliesFrom: date } });
  }
}

/** An edit made under the wrong time applies from tomorrow instead. */
function moveEdit(history: AccountHistory, now: ClockReading): void {
  const appliesFrom = shiftDate(history.today, 1);
  const isMisdated = (edit: UserProfile | Bodies['edit']) => {
    const { profile } = history.morning(appliesFrom);
    return isInFuture(Date.parse(edit.editedAt), now) && withEdits(profile, [edit]) !== profile;
  };
  for (const kind of ['profile', 'edit'] as const) {
    for (const edit of history.after(appliesFrom, kind).filter(isMisdated)) {
      history.merge({ kind, body: { ...edit, appliesFrom } } as AccountRecord, 'local');
    }
  }
}

/** Returns the day to go on from: `stored`, unless that is missing or lies in the future. */
export function undoWrongTime(history: AccountHistory, stored: Day | null, context: Context): Day {
  const { now } = context;
  const goesBack =
    stored !== null && isInFuture(Math.max(stored.opened.trustedMs, earliestStartMs(stored.mission)), now);
  // Only the phone that was told the wrong time knows by how much, and so when the work was really done.
  const aheadMs = goesBack
    ? stored.opened.trustedMs + now.uptimeMs - stored.opened.uptimeMs - now.trustedMs
    : 0;
  const trueMs = (mission: Mission) => Math.min(workedMs(mission) - aheadMs, now.trustedMs);
  const misdated = history
    .startedMissions(localDate(now.trustedMs, now.timeZone))
    .filter((mission) => isInFuture(workedMs(mission), now));

  let day = stored;
  if (!day || goesBack) {
    const fromMs = Math.min(now.trustedMs, ...misdated.map(trueMs));
    for (const date of day?.heldSkips ?? []) history.remove({ kind: 'skip', body: { date } });
    moveSignUp(history, localDate(fromMs, now.timeZone), now);
    day = resumeDay(history, lastWorkedMission(history, now), fromMs, context);
  }
  for (const mission of misdated) {
    if (aheadMs > TOLERANCE_MS) day = turnDays(history, day, trueMs(mission), context);
    if (mission.date <= day.mission.date) continue;
    reopen(history, mission, day.mission.date);
    if (aheadMs > TOLERANCE_MS) credit(history, mission, missionOf(history, day), trueMs(mission));
  }
  moveEdit(history, now);
  return day;
}
