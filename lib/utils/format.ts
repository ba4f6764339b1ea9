import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import type { IsoDate } from '@/types/records';

const NUMBERS = new Intl.NumberFormat('en-US');

export const formatNumber = (amount: number): string => NUMBERS.format(amount);

export const formatXp = (amount: number): string => `${formatNumber(amount)} XP`;

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 day", "1,200 reps". */
export const pluralize = (amount: number, noun: string): string =>
  `${formatNumber(amount)} ${noun}${amount === 1 ? '' : 's'}`;

/** "1st", "12th", "2,000th". Hermes has no Intl.PluralRules. */
export function formatOrdinal(position: number): string {
  const isTeen = Math.floor((position % 100) / 10) === 1;
  return `${formatNumber(position)}${(!isTeen && ['th', 'st', 'nd', 'rd'][position % 10]) || 'th'}`;
}

/** "45 min", "2 h", "3 h 5 min". */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes % 60} min`;
}

/** When the day ends: "midnight", or after a flight the hour on the phone's own clock. */
export const formatDeadline = (day: { endsAtMidnight: boolean; deadlineDeviceMs: number }): string =>
  day.endsAtMidnight ? 'midnight' : format(roundToNearestMinutes(day.deadlineDeviceMs), 'HH:mm');

/** "4:05". */
export const formatClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** A calendar date has no zone, so it is read and written in UTC. */
export const formatDate = (date: IsoDate, pattern: string): string =>
  format(Date.parse(date), pattern, { in: utc });

/** Names the year only when it is not the present one. */
export const formatDay = (date: IsoDate, today: IsoDate): string =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
