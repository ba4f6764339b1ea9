import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { IsoDate } from '@/types/records';

import { shiftDate } from './dates';

const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formats.set(timeZone, format);
  return format;
}

/** The calendar date that a wall clock in `timeZone` shows at an instant. */
export function localDate(ms: number, timeZone: string): IsoDate {
  const [month, day, year] = formatIn(timeZone).format(ms).split('/');
  return `${year}-${month}-${day}`;
}

/** A phone can name a zone that its `Intl` does not know. The nearest whole-hour offset then stands in. */
export function usableZone(timeZone: string, deviceMs: number): string {
  try {
    formatIn(timeZone);
    return timeZone;
  } catch {
    const hoursWest = Math.round(new Date(deviceMs).getTimezoneOffset() / 60);
    return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  }
}

/** Every zone's offset is a whole number of quarter hours. */
const STEP_MS = 15 * millisecondsInMinute;

/**
 * The first instant at which `timeZone` shows a later date. It is searched for, not computed from
 * "00:00", because some zones change their clocks at midnight, which then happens twice or never.
 */
export function endOfDate(date: IsoDate, timeZone: string): number {
  const utcMidnightMs = Date.parse(shiftDate(date, 1));
  let before = (utcMidnightMs - 15 * millisecondsInHour) / STEP_MS;
  let after = (utcMidnightMs + 13 * millisecondsInHour) / STEP_MS;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (localDate(middle * STEP_MS, timeZone) > date) after = middle;
    else before = middle;
  }
  return after * STEP_MS;
}

/** No unlock outlasts this, however far west the member flies. */
export const LONGEST_DAY_MS = 36 * millisecondsInHour;

export const deadlineOf = (date: IsoDate, startMs: number, timeZone: string): number =>
  Math.min(endOfDate(date, timeZone), startMs + LONGEST_DAY_MS);
