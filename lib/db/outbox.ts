import type { AccountRecord } from '@/types/records';

import type { Sql } from './database';
import { toRecord, type RecordRow } from './account-history';

/** The queue of writes is the records themselves: those changed here that the server has not confirmed. */
export interface Outgoing {
  records: AccountRecord[];
  /** Pass to `markSent` once the server has them. */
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
