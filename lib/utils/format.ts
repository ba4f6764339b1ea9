import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

import type { IsoDate } from '@/types/records';

const NUMBERS = new Intl.NumberFormat('en-US');

export const formatNumber = (amount: number): string => NUMBERS.format(amount);

export const formatXp = (amount: number): string => `${formatNumber(amount)} XP`;

/** "1 day", "1,200 reps". */
export const pluralize = (amount: number, noun: string): string =>
  `${formatNumber(amount)} ${noun}${amount === 1 ? '' : 's'}`;

/** A calendar date has no zone, so it is read and written in UTC. */
export const formatDate = (date: IsoDate, pattern: string): string =>
  format(Date.parse(date), pattern, { in: utc });

/** Names the year only when it is not the present one. */
export const formatDay = (date: IsoDate, today: IsoDate): string =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
