import { millisecondsInHour } from 'date-fns/constants';

import type { IsoDate, Mission } from '@/types/records';
import type { ClockReading } from '@/types/time';

import type { AccountHistory } from '../history/account-history';
import { newMission, settleRewards, type Context } from '../missions/mission';
import { daysBetween, shiftDate } from './dates';
import { deadlineOf, endOfDate, localDate } from './zones';

/**
 * The confirmed date that this phone is on. It stays on the phone: only work enters the history, and a
 * date that passes without any is a miss.
 */
export interface Day {
  /** Untouched. Once any phone starts the date's mission, the history's copy takes its place. */
  mission: Mission;
  /** The plan that the mission was made for. Absent in a day from database version 1. */
  isPro?: boolean;
  /** The clock when this phone came to the date. */
  opened: Pick<ClockReading, 'trustedMs' | 'deviceMs' | 'uptimeMs'>;
  /** The last missions to end, oldest first, for work that was counted in time and is saved late. */
  ended: Mission[];
  /** Dates lost to travel. They are sent with the next work, so that an idle phone abroad sends nothing. */
  heldSkips: IsoDate[];
}

/** A date that a change of zone leaves shorter than this was lost to travel. */
const SHORTEST_DAY_MS = 12 * millisecondsInHour;
const DAYS_BETWEEN_SKIPS = 30;
const ENDED_MISSIONS_KEPT = 7;

export const missionOf = (history: AccountHistory, { mission }: Pick<Day, 'mission'>): Mission =>
  history.startedMission(mission.date) ?? mission;

function openDay(history: AccountHistory, date: IsoDate, startMs: number, context: Context): Day {
  const { trustedMs, deviceMs, uptimeMs, timeZone } = context.now;
  history.today = date;
  return {
    mission: newMission(history.morning(date), date, deadlineOf(date, startMs, timeZone), context),
    isPro: context.isPro,
    opened: { trustedMs, deviceMs, uptimeMs },
    ended: [],
    heldSkips: [],
  };
}

/** The day for a phone that has none: that of `lastWorked`, or else the date at `atMs`. */
export function resumeDay(
  history: AccountHistory,
  lastWorked: Mission | undefined,
  atMs: number,
  context: Context,
): Day {
  const date = lastWorked?.date ?? localDate(atMs, context.now.timeZone);
  const firstDate = history.firstDate ?? date;
  // On a new install `atMs` is zero until the server answers, but the account shows how late it is at least.
  const knownMs = Date.parse(lastWorked?.deadline ?? history.morning(firstDate).profile.createdAt);
  return openDay(history, date < firstDate ? firstDate : date, Math.max(atMs, knownMs), context);
}

/** Whether the move to `timeZone` leaves too little of the date after a mission to count as a day. */
const losesNextDate = (ended: Mission, timeZone: string): boolean =>
  endOfDate(shiftDate(ended.date, 1), timeZone) - Date.parse(ended.deadline) < SHORTEST_DAY_MS;

/** Whether the date after a mission is excused as lost to travel. */
export const skipsNextDate = (ended: Mission, timeZone: string, lastSkipDate: IsoDate | null): boolean =>
  losesNextDate(ended, timeZone) &&
  (lastSkipDate === null || daysBetween(lastSkipDate, shiftDate(ended.date, 1)) >= DAYS_BETWEEN_SKIPS);

/** Holds the date after a mission as skipped, if travel lost it. Returns that date. */
function holdSkip(history: AccountHistory, ended: Mission, timeZone: string): IsoDate[] {
  const date = shiftDate(ended.date, 1);
  const isRecorded = history.startedMission(date) ?? history.get('skip', date);
  if (isRecorded || !skipsNextDate(ended, timeZone, history.through(ended.date).lastSkipDate)) return [];
  history.put({ kind: 'skip', body: { date } }, 'held');
  return [date];
}

/**
 * Replays every midnight up to `untilMs`, once and in order. A day ends at its own deadline; the
 * zone that the phone is in now applies from the next one.
 */
export function turnDays(history: AccountHistory, from: Day, untilMs: number, context: Context): Day {
  const { timeZone } = context.now;
  let day = from;
  for (let ended = missionOf(history, day); Date.parse(ended.deadline) <= untilMs;) {
    const startMs = Date.parse(ended.deadline);
    const heldSkips = [...day.heldSkips, ...holdSkip(history, ended, timeZone)];
    const isSkipped = history.get('skip', shiftDate(ended.date, 1)) && losesNextDate(ended, timeZone);
    const date = shiftDate(ended.date, isSkipped ? 2 : 1);
    day = {
      ...openDay(history, date, startMs, context),
      heldSkips,
      ended: [...day.ended, ended].slice(-ENDED_MISSIONS_KEPT),
    };
    settleRewards(history, date, startMs);
    ended = missionOf(history, day);
  }
  return day;
}

export function sendSkips(history: AccountHistory, day: Day): Day {
  for (const date of day.heldSkips) history.put({ kind: 'skip', body: { date } });
  return { ...day, heldSkips: [] };
}

/** Makes the untouched mission again from the history. Its date and deadline stay. */
export function remakeDay(history: AccountHistory, day: Day, context: Context): Day {
  const { date, deadline, timeZone } = day.mission;
  const mission = newMission(history.morning(date), date, Date.parse(deadline), context);
  return { ...day, mission: { ...mission, timeZone }, isPro: context.isPro };
}

/**
 * Lets `change` alter the history before today, and makes the untouched mission again if that bears on it.
 * Otherwise it stays exactly as it is, even one that an earlier release made by other rules.
 */
export function amendPast(
  history: AccountHistory,
  day: Day,
  context: Context,
  change: (day: Day) => Day,
): Day {
  // A purchase or a lapse changes missions only from tomorrow.
  const remake = (from: Day) => remakeDay(history, from, { ...context, isPro: from.isPro ?? context.isPro });
  const before = JSON.stringify(remake(day).mission);
  const changed = change(day);
  const remade = remake(changed);
  return JSON.stringify(remade.mission) === before ? changed : remade;
}

/**
 * Puts the day in line with a mission that another phone worked on an earlier date. If that one's day is
 * still running, as in a zone further west, an untouched day gives way to it.
 */
export function followMission(history: AccountHistory, day: Day, worked: Mission, context: Context): Day {
  const isRunning = Date.parse(worked.deadline) > context.now.assumedMs;
  const givesWay = isRunning && !history.startedMission(day.mission.date);
  // Skips that this phone worked out without knowing of the mission are worked out again.
  const outdated = day.heldSkips.filter((date) => givesWay || date <= worked.date);
  for (const date of outdated) history.remove({ kind: 'skip', body: { date } });
  if (givesWay) return resumeDay(history, worked, context.now.trustedMs, context);

  const heldSkips = day.heldSkips.filter((date) => !outdated.includes(date));
  const hasGap = daysBetween(worked.date, day.mission.date) > 1 && heldSkips.length === 0;
  return { ...day, heldSkips: hasGap ? holdSkip(history, worked, day.mission.timeZone) : heldSkips };
}
