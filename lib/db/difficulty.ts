import type { IsoDate } from '@/types/records';

import type { Sql } from './database';

export interface WeekDifficulty {
  monday: IsoDate;
  /** As the week ended. */
  difficulty: number;
}

const PAST_WEEKS = 11;

/** The latest weeks that were over by `date`, oldest first. */
export async function readPastDifficulty(sql: Sql, owner: string, date: IsoDate): Promise<WeekDifficulty[]> {
  const weeks = await sql.getAllAsync<WeekDifficulty>(
    `SELECT date(sunday, '-6 days') AS monday, stats ->> 'difficulty' AS difficulty FROM weeks
     WHERE owner = ? AND sunday < ? ORDER BY sunday DESC LIMIT ?`,
    [owner, date, PAST_WEEKS],
  );
  return weeks.reverse();
}
