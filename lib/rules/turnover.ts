import { millisecondsInHour } from 'date-fns/constants';

import { daysBetween, shiftDate } from './dates';
import type { AccountHistory } from './account-history';
import { missIfOpen, newMission, settleRewards, type Context } from './mission';
import { endOfDate } from './zones';

/** A date that a change of zone leaves shorter than this was lost to travel. */
const SHORTEST_DAY_MS = 12 * millisecondsInHour;
const DAYS_BETWEEN_SKIPS = 30;

/**
 * Replays every midnight up to `untilMs`, once and in order. A day ends at its own deadline; the
 * zone that the phone is in now applies from the next one.
 */
export function turnDays(history: AccountHistory, untilMs: number, context: Context): void {
  for (let ended = history.mission; ended && Date.parse(ended.deadline) <= untilMs; ended = history.mission) {
    missIfOpen(history, ended);

    const startMs = Date.parse(ended.deadline);
    let date = shiftDate(ended.date, 1);
    const { lastSkipDate } = history.through(ended.date);
    const maySkip = !lastSkipDate || daysBetween(lastSkipDate, date) >= DAYS_BETWEEN_SKIPS;
    if (maySkip && endOfDate(date, context.now.timeZone) - startMs < SHORTEST_DAY_MS) {
      history.put({ kind: 'skip', body: { date } });
      date = shiftDate(date, 1);
    }
    history.put({ kind: 'mission', body: newMission(history.morning(date), date, startMs, context) });
    settleRewards(history, date, startMs);
  }
}
