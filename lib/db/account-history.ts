import type { LocalDays } from '@/lib/rules/account';
import { AccountHistory } from '@/lib/rules/account-history';
import { mondayOf, shiftDate } from '@/lib/rules/dates';
import { recordDate, recordKey } from '@/lib/rules/merge';
import type { Stats } from '@/lib/rules/stats';
import type { AccountRecord, IsoDate } from '@/types/records';

import type { Sql } from './database';
import { localState, type LocalValues } from './local-state';

export interface RecordRow {
  kind: string;
  body: string;
}

export const toRecord = ({ kind, body }: RecordRow): AccountRecord =>
  ({ kind, body: JSON.parse(body) as unknown }) as AccountRecord;

export const changeCounter = localState<number>('change');

export const daysState = localState<LocalDays>('days');

export interface LoadedHistory {
  owner: string;
  history: AccountHistory;
  /** Of the newest stats that are stored, or empty. */
  lastSunday: IsoDate;
}

/**
 * Loads everything from the week before `from`, which is needed because a challenge's reward can be dated
 * in the week after it. The sessions of the go at an exercise named by `progressId` come too, however old.
 */
export async function loadHistory(
  sql: Sql,
  owner: string,
  from: IsoDate,
  progressId = '',
): Promise<LoadedHistory> {
  // `/` is the character after `.`, so the keys between the two are those that start with `ID.`.
  const loaded = await sql.getFirstAsync<{ past: string | null; lastSunday: IsoDate | null; rows: string }>(
    `WITH past AS (SELECT sunday, stats FROM weeks WHERE owner = ?1 AND sunday < ?2 ORDER BY sunday DESC LIMIT 1)
     SELECT
       (SELECT stats FROM past) AS past,
       (SELECT MAX(sunday) FROM weeks WHERE owner = ?1) AS lastSunday,
       json_group_array(json_array(json_object('kind', kind, 'body', json(body)), change)) AS rows
     FROM (
       SELECT * FROM records WHERE owner = ?1 AND date > COALESCE((SELECT sunday FROM past), '')
       UNION ALL SELECT * FROM records WHERE owner = ?1 AND date IS NULL
       UNION ALL SELECT * FROM records WHERE owner = ?1 AND kind = 'session' AND key BETWEEN ?3 AND ?4)`,
    [owner, shiftDate(mondayOf(from), -7), `${progressId}.`, `${progressId}/`],
  );
  const rows = JSON.parse(loaded?.rows ?? '[]') as [AccountRecord, change: number][];
  const history = new AccountHistory(
    JSON.parse(loaded?.past ?? 'null') as Stats | null,
    rows.map(([record]) => record),
    rows.flatMap(([record, change]) => (change === 0 ? [] : record)),
  );
  return { owner, history, lastSunday: loaded?.lastSunday ?? '' };
}

/** Returns whether any change is for the server. */
async function saveRecords(
  sql: Sql,
  values: LocalValues,
  { owner, history }: LoadedHistory,
): Promise<boolean> {
  const { changes, removed } = history;
  for (const [kind, key] of removed) {
    await sql.runAsync('DELETE FROM records WHERE owner = ? AND kind = ? AND key = ?', [owner, kind, key]);
  }
  if (changes.length === 0) return false;

  const lastChange = values.get(changeCounter, owner) ?? 0;
  let change = lastChange;
  const rows = changes.map(({ record, origin }) => [
    record.kind,
    recordKey(record),
    recordDate(record),
    JSON.stringify(record.body),
    origin === 'local' ? ++change : 0,
  ]);
  await sql.runAsync(
    `INSERT OR REPLACE INTO records
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [owner, JSON.stringify(rows)],
  );
  values.set(changeCounter, change, owner);
  return change > lastChange;
}

async function saveWeeks(sql: Sql, { owner, history, lastSunday }: LoadedHistory): Promise<void> {
  const { closedWeeks, changedDates, today } = history;
  const isCurrent = lastSunday === (closedWeeks.at(-1)?.date ?? '');
  if (isCurrent && [...changedDates].every((date) => date > lastSunday)) return;

  if (lastSunday >= today)
    await sql.runAsync('DELETE FROM weeks WHERE owner = ? AND sunday >= ?', [owner, today]);
  const weeks = closedWeeks.map((stats) => [stats.date, stats.totalXp, JSON.stringify(stats)]);
  await sql.runAsync(
    'INSERT OR REPLACE INTO weeks SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    [owner, JSON.stringify(weeks)],
  );
}

/** Writes a history's changes and its weekly stats. Returns whether any change is for the server. */
export async function saveHistory(sql: Sql, values: LocalValues, loaded: LoadedHistory): Promise<boolean> {
  await saveWeeks(sql, loaded);
  return saveRecords(sql, values, loaded);
}
