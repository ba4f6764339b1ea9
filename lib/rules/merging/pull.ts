import type { AccountRecord, RecordKind } from '@/types/records';

import type { AccountHistory } from '../history/account-history';
import type { Context } from '../missions/mission';
import { amendPast, followMission, type Day } from '../time/day';
import { recordKey } from './merge';

const find = (records: readonly AccountRecord[], kind: RecordKind, key: string) =>
  records.find((record) => record.kind === kind && recordKey(record) === key);

export function mergeRecords(history: AccountHistory, pulled: readonly AccountRecord[]): void {
  for (const record of pulled) history.merge(record, 'remote');
}

/** The one badge that rests on days missed. If another phone did them, it is taken back before it is sent. */
export function withdrawFalseComeback(history: AccountHistory, pulled: readonly AccountRecord[]): void {
  const award = !find(pulled, 'badge', 'comeback') && find(history.unsent, 'badge', 'comeback');
  if (award && history.through(history.today).comebacks === 0) history.remove(award);
}

/** Merges a pull, and returns the phone's day as the merged history leaves it. */
export function mergeIntoDay(
  history: AccountHistory,
  day: Day,
  pulled: readonly AccountRecord[],
  context: Context,
): Day {
  const heldSkips = day.heldSkips.filter((date) => !find(pulled, 'skip', date));
  return amendPast(history, { ...day, heldSkips }, context, (from) => {
    mergeRecords(history, pulled);
    const worked = history.startedMissions().findLast(({ date }) => date < day.mission.date);
    return worked && find(pulled, 'mission', worked.date)
      ? followMission(history, from, worked, context)
      : from;
  });
}
