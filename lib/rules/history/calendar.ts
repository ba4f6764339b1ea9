import type { IsoDate, MissionStatus } from '@/types/records';

import { mondayOf, shiftDate } from '../time/dates';
import type { Today } from '../today';

/** Both ends included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** How each date of a range ended that was earned or lost to travel. Any other that is over was missed. */
export type DayMarks = Partial<Record<IsoDate, 'completed' | 'joker' | 'skipped'>>;

/** Monday to Sunday. */
export const weekOf = (date: IsoDate): DateRange => ({
  from: mondayOf(date),
  to: shiftDate(mondayOf(date), 6),
});

/** Undefined for a blank date: before sign-up, lost to travel, still to come, or not yet known to be missed. */
export function statusOn(
  date: IsoDate,
  marks: DayMarks,
  { mission, stats, waitingDays }: Today,
): MissionStatus | undefined {
  if (date === mission.date) return mission.status;
  const mark = waitingDays[date] ?? marks[date];
  if (mark) return mark === 'skipped' ? undefined : mark;
  return date >= stats.startedOn && date < stats.date ? 'missed' : undefined;
}
