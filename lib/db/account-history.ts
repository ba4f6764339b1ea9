import { AccountHistory } from '@/lib/rules/account-history';
import { mondayOf, shiftDate } from '@/lib/rules/dates';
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

export const changeCounter = localState<number>('change');

/**
 * Loads everything from the week before `from`, which is needed because a challenge's reward can be dated
 * in the week after it. The sessions of the go at an exercise named by `progressId` come too, however old.
 */
export async function loadHistory(
  sql: Sql,
  owner: string,
  from: IsoDate,
  progressId = '',
): Promise<AccountHistory> {
  const week = await sql.getFirstAsync<{ stats: string }>(
    'SELECT stats FROM weeks WHERE owner = ? AND sunday < ? ORDER BY sunday DESC LIMIT 1',
    [owner, shiftDate(mondayOf(from), -7)],
  );
  const past = week && (JSON.parse(week.stats) as Stats);
  // `/` is the character after `.`, so the keys between the two are those that start with `ID.`.
  const rows = await sql.getAllAsync<RecordRow>(
    `SELECT kind, body FROM records WHERE owner = ? AND date > ?
     UNION ALL SELECT kind, body FROM records WHERE owner = ? AND date IS NULL
     UNION ALL SELECT kind, body FROM records WHERE owner = ? AND kind = 'session' AND key BETWEEN ? AND ?`,
    [owner, past?.date ?? '', owner, owner, `${progressId}.`, `${progressId}/`],
  );
  return new AccountHistory(past, rows.map(toRecord));
}

/** Returns whether any change is for the server. */
async function saveRecords(
  sql: Sql,
  owner: string,
  { changes, removedSkips }: AccountHistory,
): Promise<boolean> {
  for (const date of removedSkips) {
    await sql.runAsync("DELETE FROM records WHERE owner = ? AND kind = 'skip' AND key = ?", [owner, date]);
  }
  if (changes.length === 0) return false;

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
  return change > lastChange;
}

async function saveWeeks(sql: Sql, owner: string, history: AccountHistory): Promise<void> {
  const { closedWeeks, today } = history;
  const stored = await sql.getFirstAsync<{ sunday: IsoDate | null }>(
    'SELECT MAX(sunday) AS sunday FROM weeks WHERE owner = ?',
    [owner],
  );
  const lastSunday = stored?.sunday ?? '';
  const isCurrent = lastSunday === (closedWeeks.at(-1)?.date ?? '');
  if (isCurrent && history.changes.length + history.removedSkips.size === 0) return;

  if (lastSunday >= today)
    await sql.runAsync('DELETE FROM weeks WHERE owner = ? AND sunday >= ?', [owner, today]);
  const weeks = closedWeeks.map((stats) => [stats.date, stats.totalXp, JSON.stringify(stats)]);
  await sql.runAsync(
    'INSERT OR REPLACE INTO weeks SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    [owner, JSON.stringify(weeks)],
  );
}

/** Writes a history's changes and its weekly stats. Returns whether any change is for the server. */
export async function saveHistory(sql: Sql, owner: string, history: AccountHistory): Promise<boolean> {
  await saveWeeks(sql, owner, history);
  return saveRecords(sql, owner, history);
}
