import { mondayOf, shiftDate } from '@/lib/rules/time/dates';
import type { IsoDate } from '@/types/records';

export const CHART_WEEKS = 12;

/** The Mondays of the chart that lies `back` pages before the present. None is before the week of `first`. */
export function chartMondays(first: IsoDate, today: IsoDate, back: number): [IsoDate, ...IsoDate[]] {
  const wanted = shiftDate(today, 7 * (1 - CHART_WEEKS * (back + 1)));
  const start = mondayOf(wanted > first ? wanted : first);
  return [start, ...Array.from({ length: CHART_WEEKS - 1 }, (_, week) => shiftDate(start, 7 * (week + 1)))];
}

/** Short enough for a bar to carry: "850", "1.2k", "14k". */
export const barLabel = (count: number): string =>
  count < 1000 ? String(count) : `${Number((count / 1000).toPrecision(2))}k`;
