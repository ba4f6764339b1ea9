import type { DateComponents, DeviceActivitySchedule } from 'react-native-device-activity';

import { localDate, usableZone } from '@/lib/rules/time/zones';

const SHORTEST_SEC = 15 * 60;

const secondsOf = ({ hour = 0, minute = 0, second = 0 }: DateComponents): number =>
  (hour * 60 + minute) * 60 + second;

export const isLongEnough = ({ intervalStart, intervalEnd }: DeviceActivitySchedule): boolean =>
  secondsOf(intervalEnd) - secondsOf(intervalStart) >= SHORTEST_SEC;

const formats = new Map<string, Intl.DateTimeFormat>();

/** The date of the occurrence of a daily schedule that a wall clock is in, or null between two. */
export function occurrenceAt(schedule: DeviceActivitySchedule, ms: number, zone: string): string | null {
  const timeZone = usableZone(zone, ms);
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'medium', hourCycle: 'h23' });
  formats.set(timeZone, format);
  const [hour, minute, second] = format.format(ms).split(':').map(Number);
  const now = secondsOf({ hour, minute, second });
  const inside = now >= secondsOf(schedule.intervalStart) && now <= secondsOf(schedule.intervalEnd);
  return inside ? localDate(ms, timeZone) : null;
}
