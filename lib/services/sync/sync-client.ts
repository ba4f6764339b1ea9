import type { Database } from '@/lib/db/database';
import { localState } from '@/lib/db/local-state';
import { markSent, readOutbox } from '@/lib/db/outbox';
import type { Clock } from '@/lib/services/clock/clock';
import type { Training } from '@/lib/services/training/training';
import { SYNC_VERSION, type Call } from '@/types/api';
import type { AccountRecord } from '@/types/records';

/** Small enough to upload within the timeout on a poor connection. */
const RECORDS_PER_PUSH = 250;

const cursorState = localState<number>('sync-cursor');

export interface SyncClientDependencies {
  database: Database;
  clock: Pick<Clock, 'confirm'>;
  training: Pick<Training, 'mergeRemote' | 'openAccount'>;
}

/**
 * Moves records between this phone and the server. The cursor and the queue only advance after the step
 * that they record, and a repeated merge changes nothing, so an interruption anywhere is safe.
 */
export function createSyncClient({ database, clock, training }: SyncClientDependencies) {
  /** Every page is gathered first, since part of a history would read as days missed. */
  async function fetchChanges(userId: string, call: Call) {
    const since = (await database.transact((sql) => cursorState.read(sql, userId))) ?? 0;
    const records: AccountRecord[] = [];
    let page = { cursor: since, more: true };
    while (page.more) {
      const next = await call('pull', { since: page.cursor });
      records.push(...next.records);
      page = next;
    }
    return { records, cursor: page.cursor };
  }

  const saveCursor = (userId: string, cursor: number) =>
    database.transact((sql) => cursorState.write(sql, cursor, userId));

  async function push(userId: string, call: Call, pulledThrough: number): Promise<void> {
    let cursor = pulledThrough;
    for (let full = true; full;) {
      const { records, throughChange } = await database.transact((sql) =>
        readOutbox(sql, userId, RECORDS_PER_PUSH),
      );
      if (records.length === 0) return;
      const saved = await call('push', { version: SYNC_VERSION, records });
      // With no other writer in between, there is no need to pull these records back.
      if (saved.previousCursor === cursor) cursor = saved.cursor;
      await database.transact(async (sql) => {
        await markSent(sql, userId, throughChange);
        await cursorState.write(sql, cursor, userId);
      });
      full = records.length === RECORDS_PER_PUSH;
    }
  }

  return {
    /** Makes an account the one that this phone shows, with all that the server holds for it. */
    async open(userId: string, call: Call): Promise<void> {
      const [{ records, cursor }] = await Promise.all([
        fetchChanges(userId, call),
        clock.confirm().catch(() => undefined),
      ]);
      await training.openAccount(userId, records);
      await saveCursor(userId, cursor);
    },

    /** Pulls, then sends the queue. */
    async sync(userId: string, call: Call): Promise<void> {
      const [{ records, cursor }] = await Promise.all([fetchChanges(userId, call), clock.confirm()]);
      if (records.length > 0) {
        await training.mergeRemote(userId, records);
        await saveCursor(userId, cursor);
      }
      await push(userId, call, cursor);
    },
  };
}

export type SyncClient = ReturnType<typeof createSyncClient>;
