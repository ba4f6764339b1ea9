import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { datesOfWeek, mondayOf, shiftDate } from '@/lib/rules/time/dates';
import type { IsoDate } from '@/types/records';

/** As YYYY-MM. */
export const monthBefore = (date: IsoDate, months: number): string =>
  format(subMonths(Date.parse(date), months, { in: utc }), 'yyyy-MM');

/** Rows of Monday to Sunday, with null for the days of the neighbouring months. */
export function weeksOfMonth(month: string): (IsoDate | null)[][] {
  const firstMonday = mondayOf(`${month}-01`);
  return Array.from({ length: 6 }, (_, week) =>
    datesOfWeek(shiftDate(firstMonday, 7 * week)).map((date) => (date.startsWith(month) ? date : null)),
  ).filter((week) => week.some(Boolean));
}
