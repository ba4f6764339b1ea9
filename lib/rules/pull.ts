import type { AccountRecord, IsoDate } from '@/types/records';

import type { AccountHistory } from './account-history';
import { followMission, remakeDay, type Day } from './day';
import { isWork } from './merge';
import type { Context } from './mission';

export function mergeRecords(history: AccountHistory, pulled: readonly AccountRecord[]): void {
  for (const record of pulled.filter(isWork)) history.merge(record, 'remote');
}

/**
 * Merges a pull, and returns the phone's day as the merged history leaves it. A mission that the pull has
 * no bearing on stays exactly as it is, even one that an earlier release made by other rules.
 */
export function mergeIntoDay(
  history: AccountHistory,
  day: Day,
  pulled: readonly AccountRecord[],
  context: Context,
): Day {
  // A purchase or a lapse changes missions only from tomorrow.
  const remake = (from: Day) => remakeDay(history, from, { ...context, isPro: from.isPro ?? context.isPro });
  const wasPulled = (kind: 'skip' | 'mission', date: IsoDate) =>
    pulled.some((record) => record.kind === kind && record.body.date === date);

  const before = remake(day).mission;
  mergeRecords(history, pulled);
  let merged: Day = { ...day, heldSkips: day.heldSkips.filter((date) => !wasPulled('skip', date)) };
  const worked = history.startedMissions().findLast(({ date }) => date < day.mission.date);
  if (worked && wasPulled('mission', worked.date) && context.now.confirmed) {
    merged = followMission(history, merged, worked, context);
  }
  const remade = remake(merged);
  return JSON.stringify(remade.mission) === JSON.stringify(before) ? merged : remade;
}
