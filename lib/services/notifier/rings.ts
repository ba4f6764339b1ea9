import { millisecondsInHour } from 'date-fns/constants';

import { shiftDate } from '@/lib/rules/time/dates';
import { skipsNextDate } from '@/lib/rules/time/day';
import { isEarned } from '@/lib/rules/missions/mission';
import type { Today } from '@/lib/rules/today';
import { formatNumber } from '@/lib/utils/format';
import type { IsoDate } from '@/types/records';

import { wallClock, type WallTime } from './wall-clock';

export const WARNING_TIME = '21:00';
/** After a flight west, the day can end before the evening. */
const LEAST_WARNING_MS = 2 * millisecondsInHour;
/** iOS keeps 64 notifications for an app. */
export const DAYS_AHEAD = 60;
/** iOS refuses a moment that has passed by the time it is asked. */
const SCHEDULING_MS = 5000;

/** The first day that is still to be earned. Its times are on the device's clock, by which notifications ring. */
export interface DayAhead {
  date: IsoDate;
  /** Nothing rings before this. */
  fromMs: number;
  /** Null until the day has begun, which fixes its deadline in that zone. */
  deadlineMs: number | null;
  /** What missing the day would end. */
  streak: number;
  timeZone: string;
}

export interface Ring {
  id: string;
  title: string;
  body: string;
  atMs: number;
  /** Given when it should keep its time of day in another zone. */
  wallTime?: WallTime;
}

export function dayAhead(today: Today, nowMs: number, timeZone: string): DayAhead {
  const { mission, deadlineDeviceMs, progress, stats } = today;
  const soonestMs = nowMs + SCHEDULING_MS;
  const streak = progress.currentStreak;
  if (!isEarned(mission))
    return { date: mission.date, fromMs: soonestMs, deadlineMs: deadlineDeviceMs, streak, timeZone };

  const date = shiftDate(mission.date, skipsNextDate(mission, timeZone, stats.lastSkipDate) ? 2 : 1);
  const fromMs = Math.max(soonestMs, Date.parse(mission.deadline));
  return { date, fromMs, deadlineMs: null, streak, timeZone };
}

/** Only the first day can have a streak at stake: a member who earns it opens the app, which plans again. */
export function planRings(time: string, { date, fromMs, deadlineMs, streak, timeZone }: DayAhead): Ring[] {
  const clock = wallClock(timeZone);
  const reminders = Array.from({ length: DAYS_AHEAD }, (_, days): Ring => {
    const on = shiftDate(date, days);
    const atMs = clock.instantOf(on, time);
    const words = { title: 'Time to move', body: "Tap to start today's mission." };
    return { id: `reminder-${on}`, ...words, atMs, wallTime: clock.read(atMs) };
  });
  const eveningMs = clock.instantOf(date, WARNING_TIME);
  const warning: Ring = {
    id: 'streak-warning',
    title: `Your ${formatNumber(streak)}-day streak is at stake`,
    body: "There is still time. Tap to start today's mission.",
    ...(deadlineMs === null
      ? { atMs: eveningMs, wallTime: clock.read(eveningMs) }
      : { atMs: Math.min(eveningMs, deadlineMs - LEAST_WARNING_MS) }),
  };
  const rings = streak > 0 ? [warning, ...reminders.filter(({ atMs }) => atMs !== warning.atMs)] : reminders;
  return rings.filter(({ atMs }) => atMs >= fromMs);
}
