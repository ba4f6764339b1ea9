import { readOwner, renameOwner } from '@/lib/db/accounts';
import type { Database, Sql } from '@/lib/db/database';
import { localState } from '@/lib/db/local-state';
import { markRefused, markSent, queueAll, queueRefused, readOutbox } from '@/lib/db/outbox';
import type { Clock } from '@/lib/services/clock/clock';
import type { Training } from '@/lib/services/training/training';
import { ApiError, SYNC_VERSION, type Call } from '@/types/api';
import { recordSchema, type AccountRecord } from '@/types/records';

/** Small enough to upload within the timeout on a poor connection. */
const RECORDS_PER_PUSH = 250;

const OLDER_SERVER = 'The server is older than this app. Sync goes on once it has been updated.';

/** How far this phone has read the account on the server. */
interface Position {
  cursor: number;
  /** Of the newest write that it knows. A server that has forgotten it was restored from a backup. */
  receipt?: string;
}

interface Pull {
  records: AccountRecord[];
  position: Position;
  restored: boolean;
}

const positionState = localState<Position>('sync-position');

export interface SyncClientDependencies {
  database: Database;
  clock: Pick<Clock, 'confirm' | 'read'>;
  training: Pick<Training, 'mergeRemote' | 'openAccount'>;
  /** Told of each record that the server finds invalid, which is a fault of the app's. */
  onRefused: (error: ApiError) => void;
}

/** Leaves out a record whose only fault is a date out of bounds: earlier servers stored those. */
function readRecord(pulled: unknown): AccountRecord[] {
  const { data, error } = recordSchema.safeParse(pulled);
  if (data) return [data];
  if (error.issues.every(({ code }) => code === 'custom')) return [];
  throw new ApiError(
    'newer_version',
    'Update the app to sync: your account holds something that this version does not know. Nothing was changed.',
  );
}

/**
 * Moves records between this phone and the server. The position and the queue only advance after the step
 * that they record, and a repeated merge changes nothing, so an interruption anywhere is safe.
 */
export function createSyncClient({ database, clock, training, onRefused }: SyncClientDependencies) {
  /** A record that was refused gets one more try at each launch, since either side may have been updated. */
  const retriedOwners = new Set<string>();

  /** Writes nothing for an account that was erased while its request was under way. */
  const whileShown = (userId: string, write: (sql: Sql) => Promise<void>) =>
    database.transact(async (sql) => ((await readOwner(sql)) === userId ? write(sql) : undefined));

  /** Every page is gathered first, since part of a history would read as days missed. */
  async function fetchPages(userId: string, call: Call): Promise<Pull> {
    const position = (await database.transact((sql) => positionState.read(sql, userId))) ?? { cursor: 0 };
    const pull: Pull = { records: [], position, restored: false };
    for (let more = true; more;) {
      const { cursor, receipt } = pull.position;
      const page = await call('pull', { since: cursor, ...(receipt && { receipt }) });
      // Its records would be stored in their old shape, and the server's migration sends none again.
      if (page.version < SYNC_VERSION) throw new ApiError('unavailable', OLDER_SERVER);
      pull.records.push(...page.records.flatMap(readRecord));
      pull.position = { cursor: page.cursor, receipt: page.receipt };
      pull.restored ||= page.restored;
      more = page.more;
    }
    return pull;
  }

  const savePosition = (userId: string, { position, restored }: Pull) =>
    whileShown(userId, async (sql) => {
      if (restored) await queueAll(sql, userId);
      else if (!retriedOwners.has(userId)) await queueRefused(sql, userId);
      retriedOwners.add(userId);
      await positionState.write(sql, position, userId);
    });

  /**
   * Asks for the changes and the time together, and takes the time last: it settles the work that was waiting,
   * which must be paid from the whole history. A `/time` that fails alone leaves the last trusted time in use.
   */
  async function mergeThenConfirm(
    userId: string,
    call: Call,
    merge: (records: AccountRecord[]) => Promise<unknown>,
  ): Promise<Position> {
    const merged = fetchPages(userId, call).then(async (pull) => {
      await merge(pull.records);
      await savePosition(userId, pull);
      return pull.position;
    });
    await Promise.allSettled([merged, clock.confirm(merged)]);
    return merged;
  }

  /** A refused batch is halved until the record at fault is alone. That one is kept, and the rest go on. */
  async function push(userId: string, call: Call, pulled: Position): Promise<void> {
    let position = pulled;
    let limit = RECORDS_PER_PUSH;
    for (let more = true; more;) {
      const { records, throughChange } = await database.transact((sql) => readOutbox(sql, userId, limit));
      if (records.length === 0) return;
      try {
        const { previousCursor, cursor, receipt } = await call('push', { version: SYNC_VERSION, records });
        // With no other writer in between, there is no need to pull these records back.
        if (previousCursor === position.cursor) position = { cursor, receipt };
        else if (previousCursor > position.cursor) position = { ...position, receipt };
        await whileShown(userId, async (sql) => {
          await markSent(sql, userId, throughChange);
          await positionState.write(sql, position, userId);
        });
        more = records.length === limit;
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'invalid')) throw error;
        limit = records.length > 1 ? Math.ceil(records.length / 2) : RECORDS_PER_PUSH;
        if (records.length > 1) continue;
        await database.transact((sql) => markRefused(sql, userId, throughChange));
        onRefused(error);
      }
    }
  }

  return {
    /** Makes an account the one that this phone shows, with all that the server holds for it. */
    async open(userId: string, call: Call, hasApps: () => boolean): Promise<void> {
      await mergeThenConfirm(userId, call, (records) =>
        training.openAccount(userId, records, { hasApps: hasApps() }),
      );
    },

    /** Pulls, then sends the queue. It has failed while the time is unconfirmed, since work waits for that. */
    async sync(userId: string, call: Call): Promise<void> {
      const position = await mergeThenConfirm(
        userId,
        call,
        async (records) => records.length > 0 && training.mergeRemote(userId, records),
      );
      await push(userId, call, position);
      if (!(await clock.read()).confirmed) {
        throw new ApiError(
          'unavailable',
          "The server has not confirmed today's date. The app will ask again.",
        );
      }
    },

    /** Gives the history of an account that the server has lost to the one made under its address. */
    carryOver: (lostId: string, userId: string): Promise<void> =>
      database.transact(async (sql) => {
        await renameOwner(sql, lostId, userId);
        await positionState.write(sql, null, userId);
        await queueAll(sql, userId);
      }),
  };
}

export type SyncClient = ReturnType<typeof createSyncClient>;
