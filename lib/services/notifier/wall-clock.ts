import { millisecondsInDay } from 'date-fns/constants';

import type { IsoDate } from '@/types/records';

export type WallTime = Record<'year' | 'month' | 'day' | 'hour' | 'minute', number>;

export function wallClock(timeZone: string) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });

  function read(ms: number): WallTime {
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = format.format(ms).split(/\D+/).map(Number);
    // Some engines write the hour after midnight as 24.
    return { year, month, day, hour: hour % 24, minute };
  }

  function offsetAt(ms: number): number {
    const { year, month, day, hour, minute } = read(ms);
    return Date.UTC(year, month - 1, day, hour, minute) - ms;
  }

  /** A time that daylight saving repeats is its first, and one that it skips comes an hour later. */
  function instantOf(date: IsoDate, time: string): number {
    const wallMs = Date.parse(`${date}T${time}:00Z`);
    const byOldClock = wallMs - offsetAt(wallMs - millisecondsInDay);
    const byNewClock = wallMs - offsetAt(wallMs + millisecondsInDay);
    return [byOldClock, byNewClock].find((ms) => ms + offsetAt(ms) === wallMs) ?? byOldClock;
  }

  return { read, instantOf };
}
