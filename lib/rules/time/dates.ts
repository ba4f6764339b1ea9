import { utc, UTCDateMini } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { millisecondsInDay } from 'date-fns/constants';

import type { IsoDate } from '@/types/records';

/** Calendar dates have no zone, so their arithmetic runs in UTC, where every day has 24 hours. */

export const toInstant = (ms: number): string => new Date(ms).toISOString();

const toDate = (day: Date): IsoDate => day.toISOString().slice(0, 10);

export const shiftDate = (date: IsoDate, days: number): IsoDate =>
  toDate(addDays(new UTCDateMini(Date.parse(date)), days));

export const mondayOf = (date: IsoDate): IsoDate => toDate(startOfISOWeek(Date.parse(date), { in: utc }));

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

export const isMonday = (date: IsoDate): boolean => new Date(date).getUTCDay() === 1;

/** Monday to Sunday. */
export const datesOfWeek = (monday: IsoDate): IsoDate[] =>
  Array.from({ length: 7 }, (_, day) => shiftDate(monday, day));
