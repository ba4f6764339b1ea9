import type { AccountRecord } from '@/types/records';

import { changeCounter, toRecord, type RecordRow } from './account-history';
import type { Sql } from './database';

/**
 * The queue of writes is the records themselves. `change` is positive for one that waits to be sent,
 * zero once the server has it, and negative if the server refused it.
 */
export interface Outgoing {
  records: AccountRecord[];
  /** Pass to `markSent` once the server has them, or to `markRefused`. */
  throughChange: number;
}

export async function readOutbox(sql: Sql, owner: string, limit: number): Promise<Outgoing> {
  const rows = await sql.getAllAsync<RecordRow & { change: number }>(
    'SELECT kind, body, change FROM records WHERE owner = ? AND change > 0 ORDER BY change LIMIT ?',
    [owner, limit],
  );
  return { records: rows.map(toRecord), throughChange: rows.at(-1)?.change ?? 0 };
}

/** A record rewritten since it was read has a higher counter, and so stays in the queue. */
export async function markSent(sql: Sql, owner: string, throughChange: number): Promise<void> {
  await sql.runAsync('UPDATE records SET change = 0 WHERE owner = ? AND change > 0 AND change <= ?', [
    owner,
    throughChange,
  ]);
}

export async function markRefused(sql: Sql, owner: string, change: number): Promise<void> {
  await sql.runAsync('UPDATE records SET change = -change WHERE owner = ? AND change = ?', [owner, change]);
}

export async function queueRefused(sql: Sql, owner: string): Promise<void> {
  await sql.runAsync('UPDATE records SET change = -change WHERE owner = ? AND change < 0', [owner]);
}

/** For a server that has lost some of them. */
export async function queueAll(sql: Sql, owner: string): Promise<void> {
  const lastChange = (await changeCounter.read(sql, owner)) ?? 0;
  await sql.runAsync('UPDATE records SET change = ? + rowid WHERE owner = ?', [lastChange, owner]);
  const newest = await sql.getFirstAsync<{ change: number | null }>(
    'SELECT MAX(change) AS change FROM records WHERE owner = ?',
    [owner],
  );
  await changeCounter.write(sql, newest?.change ?? lastChange, owner);
}
