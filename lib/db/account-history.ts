import { mondayOf, shiftDate } from '@/lib/rules/dates';
import { AccountHistory } from '@/lib/rules/account-history';
import { recordDate, recordKey } from '@/lib/rules/merge';
import type { Stats } from '@/lib/rules/stats';
import type { AccountRecord, IsoDate } from '@/types/records';

import type { Sql } from './database';
import { localState } from './local-state';

export interface RecordRow {
  kind: string;
  body: string;
}

export const toRecord = ({ kind, body }: RecordRow): AccountRecord =>
  ({ kind, body: JSON.parse(body) as unknown }) as AccountRecord;

const changeCounter = localState<number>('change');

/** What an action needs beyond the last two weeks. */
export interface Reach {
  reachBackTo?: IsoDate;
  /** A go at an exercise whose sessions are needed, however old. */
  progressId?: string;
}

/**
 * Loads this week and the last, or from the week before `reachBackTo` if that is earlier. The week
 * before is needed because a challenge's reward can be dated in the week after it.
 */
export async function loadHistory(
  sql: Sql,
  owner: string,
  { reachBackTo, progressId = '' }: Reach = {},
): Promise<AccountHistory> {
  const newest = await sql.getFirstAsync<{ date: IsoDate | null }>(
    "SELECT MAX(date) AS date FROM records WHERE owner = ? AND kind = 'mission'",
    [owner],
  );
  const anchor = reachBackTo && newest?.date && reachBackTo < newest.date ? reachBackTo : newest?.date;
  const week = await sql.getFirstAsync<{ stats: string }>(
    'SELECT stats FROM weeks WHERE owner = ? AND sunday < ? ORDER BY sunday DESC LIMIT 1',
    [owner, anchor ? shiftDate(mondayOf(anchor), -7) : ''],
  );
  const past = week && (JSON.parse(week.stats) as Stats);
  const rows = await sql.getAllAsync<RecordRow>(
    `SELECT kind, body FROM records WHERE owner = ? AND date > ?
     UNION ALL SELECT kind, body FROM records WHERE owner = ? AND date IS NULL
     UNION ALL SELECT kind, body FROM records WHERE owner = ? AND kind = 'session' AND key BETWEEN ? AND ?`,
    [owner, past?.date ?? '', owner, owner, `${progressId}.`, `${progressId}/`],
  );
  return new AccountHistory(past, rows.map(toRecord));
}

/** Writes a history's changes, and the weekly stats that they outdate. Returns whether any is for the server. */
export async function saveHistory(sql: Sql, owner: string, history: AccountHistory): Promise<boolean> {
  const { changes, closedWeeks } = history;
  if (changes.length === 0 && closedWeeks.length <= 1) return false;

  const lastChange = (await changeCounter.read(sql, owner)) ?? 0;
  let change = lastChange;
  const rows = changes.map(({ record, origin }) => [
    record.kind,
    recordKey(record),
    recordDate(record),
    JSON.stringify(record.body),
    origin === 'local' ? ++change : 0,
  ]);
  // One statement for all rows: each call crosses to the database's thread.
  await sql.runAsync(
    `INSERT OR REPLACE INTO records
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [owner, JSON.stringify(rows)],
  );
  await changeCounter.write(sql, change, owner);

  const weeks = closedWeeks.map((stats) => [stats.date, stats.totalXp, JSON.stringify(stats)]);
  await sql.runAsync(
    'INSERT OR REPLACE INTO weeks SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    [owner, JSON.stringify(weeks)],
  );
  return change > lastChange;
}
