import type { DateRange, DayMarks } from '@/lib/rules/history/calendar';
import type { Stats } from '@/lib/rules/history/stats';
import { daysBetween, mondayOf, shiftDate } from '@/lib/rules/time/dates';
import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, LedgerEntry } from '@/types/records';

import type { Sql } from './database';

/** Reads of an account's past. Each touches a bounded run of an index, however long the history is. */

export interface XpPoint {
  date: IsoDate;
  /** As that date ended. */
  totalXp: number;
}

export type XpSpan = Pick<Stats, 'startedOn' | 'date' | 'totalXp'>;

const DAILY_CURVE_DAYS = 42;
const SAMPLED_WEEKS = 24;
export const LEDGER_PAGE_SIZE = 30;

async function readDailyCurve(sql: Sql, owner: string, { startedOn, date }: XpSpan): Promise<XpPoint[]> {
  const rows = await sql.getAllAsync<{ date: IsoDate; xp: number }>(
    `SELECT date, SUM(body ->> 'amount') AS xp FROM records
     WHERE owner = ? AND kind = 'ledger' AND date BETWEEN ? AND ? GROUP BY date`,
    [owner, startedOn, date],
  );
  const earned = new Map(rows.map((row) => [row.date, row.xp]));
  let totalXp = 0;
  return Array.from({ length: daysBetween(startedOn, date) }, (_, day) => {
    const date = shiftDate(startedOn, day);
    return { date, totalXp: (totalXp += earned.get(date) ?? 0) };
  });
}

function readWeeklyCurve(sql: Sql, owner: string, { startedOn, date }: XpSpan): Promise<XpPoint[]> {
  const weeks = daysBetween(mondayOf(startedOn), mondayOf(date)) / 7;
  const step = Math.ceil(weeks / SAMPLED_WEEKS);
  const lastSunday = shiftDate(mondayOf(date), -1);
  const sundays = Array.from({ length: Math.ceil(weeks / step) }, (_, i) =>
    shiftDate(lastSunday, -7 * step * i),
  );
  return sql.getAllAsync<XpPoint>(
    `SELECT sunday AS date, total_xp AS totalXp FROM weeks
     WHERE owner = ? AND sunday IN (SELECT value FROM json_each(?)) ORDER BY sunday`,
    [owner, JSON.stringify(sundays)],
  );
}

/** From zero on the eve of sign-up to the present: each day at first, later a sample of Sundays. */
export async function readXpCurve(sql: Sql, owner: string, span: XpSpan): Promise<XpPoint[]> {
  const { startedOn, date, totalXp } = span;
  const read = daysBetween(startedOn, date) <= DAILY_CURVE_DAYS ? readDailyCurve : readWeeklyCurve;
  return [
    { date: shiftDate(startedOn, -1), totalXp: 0 },
    ...(await read(sql, owner, span)),
    { date, totalXp },
  ];
}

/** A mission done on one phone outweighs another's skip of that date, as it does for the streak. */
export async function readDayMarks(sql: Sql, owner: string, { from, to }: DateRange): Promise<DayMarks> {
  const rows = await sql.getAllAsync<{ date: IsoDate; mark: DayMarks[IsoDate] }>(
    `SELECT date, COALESCE(body ->> 'status', 'skipped') AS mark FROM records
     WHERE owner = ? AND kind IN ('skip', 'mission') AND date BETWEEN ? AND ?
       AND mark IN ('completed', 'joker', 'skipped') ORDER BY kind DESC`,
    [owner, from, to],
  );
  return Object.fromEntries(rows.map(({ date, mark }) => [date, mark]));
}

export interface ExerciseTotal {
  exerciseId: ExerciseId;
  count: number;
}

/** What was done and paid in some days. */
export interface Activity {
  /** Missions and extra sessions alike, largest first. */
  totals: ExerciseTotal[];
  entries: LedgerEntry[];
}

const toEntries = (rows: { body: string }[]) => rows.map(({ body }) => JSON.parse(body) as LedgerEntry);

export async function readActivity(sql: Sql, owner: string, { from, to }: DateRange): Promise<Activity> {
  const totals = await sql.getAllAsync<ExerciseTotal>(
    `SELECT body ->> 'exerciseId' AS exerciseId, SUM(body ->> 'count') AS count FROM records
     WHERE owner = ? AND kind = 'session' AND date BETWEEN ? AND ?
     GROUP BY exerciseId HAVING count > 0 ORDER BY count DESC, exerciseId`,
    [owner, from, to],
  );
  const rows = await sql.getAllAsync<{ body: string }>(
    "SELECT body FROM records WHERE owner = ? AND kind = 'ledger' AND date BETWEEN ? AND ?",
    [owner, from, to],
  );
  return { totals, entries: toEntries(rows) };
}

export interface ExerciseRange extends DateRange {
  exerciseId: ExerciseId;
}

export interface ExerciseWeek {
  monday: IsoDate;
  total: number;
  /** The most in one session. One that crosses midnight counts whole, on the date that it ends. */
  best: number;
  /** The most without a break, or 0 where no session of the week stored it. */
  longestSet: number;
}

/** Oldest first, without the weeks in which the exercise was not done. */
export const readExerciseWeeks = (sql: Sql, owner: string, { exerciseId, from, to }: ExerciseRange) =>
  sql.getAllAsync<ExerciseWeek>(
    `SELECT date(date, 'weekday 0', '-6 days') AS monday, SUM(body ->> 'count') AS total,
       MAX((body ->> 'count') + COALESCE(body ->> 'countBefore', 0)) AS best,
       COALESCE(MAX(body ->> 'longestSet'), 0) AS longestSet
     FROM records WHERE owner = ? AND kind = 'session' AND date BETWEEN ? AND ? AND body ->> 'exerciseId' = ?
     GROUP BY monday HAVING total > 0 ORDER BY monday`,
    [owner, from, to, exerciseId],
  );

export type LedgerCursor = Pick<LedgerEntry, 'date' | 'id'>;

/** Newest first, from the entry that follows `after`. */
export async function readLedgerPage(
  sql: Sql,
  owner: string,
  after: LedgerCursor | null,
): Promise<LedgerEntry[]> {
  const { date, id } = after ?? { date: '9999-12-31', id: '' };
  const rows = await sql.getAllAsync<{ body: string }>(
    `SELECT body FROM records WHERE owner = ? AND kind = 'ledger' AND date <= ? AND (date < ? OR key < ?)
     ORDER BY date DESC, key DESC LIMIT ?`,
    [owner, date, date, id, LEDGER_PAGE_SIZE],
  );
  return toEntries(rows);
}
