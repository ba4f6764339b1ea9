import { AccountHistory } from '@/lib/rules/history/account-history';
import type { Stats } from '@/lib/rules/history/stats';
import type { LocalDays } from '@/lib/rules/member';
import { recordDate, recordKey } from '@/lib/rules/merging/merge';
import type { AccountRecord, IsoDate } from '@/types/records';

import { activeOwner } from './accounts';
import type { Sql } from './database';
import { localState, localValues, type LocalRow, type LocalValues } from './local-state';

export interface RecordRow {
  kind: string;
  body: string;
}

export const toRecord = ({ kind, body }: RecordRow): AccountRecord =>
  ({ kind, body: JSON.parse(body) as unknown }) as AccountRecord;

export const changeCounter = localState<number>('change');

export const daysState = localState<LocalDays>('days');

/** What one transaction works on. */
export interface Loaded {
  owner: string;
  history: AccountHistory;
  values: LocalValues;
  /** Of the newest stats that are stored, or empty. */
  lastSunday: IsoDate;
}

// `/` is the character after `.`, so the keys between the two are those that start with `ID.`.
const LOAD = `
  WITH shown (id) AS (
    SELECT COALESCE((SELECT value ->> '$' FROM local_state WHERE owner = '' AND name = '${activeOwner.name}'), '')
  ), phone (date) AS (
    SELECT COALESCE(value ->> '$.day.heldSkips[0]', value ->> '$.day.mission.date')
    FROM local_state WHERE owner = (SELECT id FROM shown) AND name = '${daysState.name}'
  ), base AS (
    SELECT sunday, stats FROM weeks
    WHERE owner = (SELECT id FROM shown) AND sunday < date(MIN(?1, COALESCE((SELECT date FROM phone), ?1)), '-7 days')
    ORDER BY sunday DESC LIMIT 1
  ), owned AS NOT MATERIALIZED (SELECT * FROM records WHERE owner = (SELECT id FROM shown))
  SELECT
    (SELECT id FROM shown) AS owner,
    (SELECT json_group_array(json_array(owner, name, value)) FROM local_state) AS local,
    COALESCE((SELECT stats FROM base), 'null') AS base,
    COALESCE((SELECT MAX(sunday) FROM weeks WHERE owner = (SELECT id FROM shown)), '') AS lastSunday,
    json_group_array(json_array(json_object('kind', kind, 'body', json(body)), change)) AS records
  FROM (
    SELECT * FROM owned WHERE date > COALESCE((SELECT sunday FROM base), '')
    UNION ALL SELECT * FROM owned WHERE date IS NULL
    UNION ALL SELECT * FROM owned WHERE kind = 'session' AND key BETWEEN ?2 || '.' AND ?2 || '/')`;

/**
 * Loads the account that the phone shows, in one statement, since each call crosses to the database's thread.
 * Its records start a week before `from`, or before the phone's own day if that is earlier, because a challenge's
 * reward can be dated in the week after it. The parts of the session `progressId` come too, however old.
 */
export async function loadHistory(sql: Sql, from: IsoDate, progressId = ''): Promise<Loaded> {
  type Row = Record<'owner' | 'local' | 'base' | 'lastSunday' | 'records', string>;
  const { owner, local, base, lastSunday, records } = (await sql.getFirstAsync<Row>(LOAD, [
    from,
    progressId,
  ]))!;
  const rows = JSON.parse(records) as [AccountRecord, change: number][];
  const history = new AccountHistory(
    JSON.parse(base) as Stats | null,
    rows.map(([record]) => record),
    rows.flatMap(([record, change]) => (change === 0 ? [] : record)),
  );
  return { owner, history, values: localValues(JSON.parse(local) as LocalRow[]), lastSunday };
}

/** Returns whether any change is for the server. */
async function saveRecords(sql: Sql, { owner, history, values }: Loaded): Promise<boolean> {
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

async function saveWeeks(sql: Sql, { owner, history, lastSunday }: Loaded): Promise<void> {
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

/** Writes what has changed, and the weekly stats. Returns whether any of it is for the server. */
export async function saveHistory(sql: Sql, loaded: Loaded): Promise<boolean> {
  await saveWeeks(sql, loaded);
  const wrote = await saveRecords(sql, loaded);
  await loaded.values.save(sql);
  return wrote;
}
