import { readOwner } from '@/lib/db/accounts';
import type { Database, Sql } from '@/lib/db/database';
import { readPastDifficulty } from '@/lib/db/difficulty';
import { readActivity, readDayMarks, readExerciseWeeks, readLedgerPage, readXpCurve } from '@/lib/db/past';

/** The past of the account that the phone shows. */
export function createPast(database: Database) {
  const reader =
    <Key, Result>(read: (sql: Sql, owner: string, key: Key) => Promise<Result>) =>
    (key: Key) =>
      database.transact(async (sql) => read(sql, await readOwner(sql), key));

  return {
    xpCurve: reader(readXpCurve),
    dayMarks: reader(readDayMarks),
    activity: reader(readActivity),
    pastDifficulty: reader(readPastDifficulty),
    exerciseWeeks: reader(readExerciseWeeks),
    ledgerPage: reader(readLedgerPage),
  };
}
