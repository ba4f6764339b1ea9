import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/lib/utils/serial-queue';

import { migrate } from './migrations';
import { inTransaction } from './transaction';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface Sql {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** Where the database is kept. */
export interface DatabaseFile {
  open(): Promise<Sql>;
  /** Makes `open` start an empty file. The present one is kept. */
  setAside(): Promise<void>;
  deleteThoseSetAside(): Promise<void>;
}

export interface Database {
  /** Runs a task in a transaction of its own. Tasks run one at a time, in the order given; do not nest them. */
  transact<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
  /** The failure that showed the file to be damaged, whoever met it, until it is set aside or tried again. */
  damage: StoreApi<{ error: Error | null }>;
  /** Starts again from an empty database, in place of one that cannot be read. */
  setAside(): Promise<void>;
  /** Leaves no deleted row readable in any file. */
  scrub(): Promise<void>;
}

export class StorageFull extends Error {
  constructor(cause: unknown) {
    super("This phone's storage is full. Free some space, then try again.", { cause });
  }
}

/**
 * SQLite is asked, because expo-sqlite can replace a statement's error with its failure to finalize. It does not
 * look inside a row, where damage shows as broken JSON.
 */
async function isDamaged(sql: Sql, error: Error): Promise<boolean> {
  if (error.name === 'SyntaxError' || /malformed JSON/.test(error.message)) return true;
  const check = await sql
    .getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)', [])
    .catch(() => null);
  return check?.quick_check !== 'ok';
}

/** Opens and migrates on first use. A failure to open reaches the caller, and the next use tries again. */
export function createDatabase(file: DatabaseFile): Database {
  let connection: Sql | undefined;
  let migrated = false;
  const enqueue = createSerialQueue();
  const damage = createStore<{ error: Error | null }>(() => ({ error: null }));

  async function connect(): Promise<Sql> {
    const sql = (connection ??= await file.open());
    if (!migrated) await migrate(sql);
    migrated = true;
    return sql;
  }

  async function explain(error: Error): Promise<never> {
    if (/disk is full|QuotaExceeded/i.test(String(error))) throw new StorageFull(error);
    if (connection && !damage.getState().error && (await isDamaged(connection, error)))
      damage.setState({ error });
    throw error;
  }

  const withConnection = <T>(task: (sql: Sql) => Promise<T>) =>
    enqueue(() => connect().then(task).catch(explain));

  return {
    transact: (task) => withConnection((sql) => inTransaction(sql, () => task(sql))),

    damage,

    setAside: () =>
      enqueue(async () => {
        await file.setAside();
        connection = undefined;
        migrated = false;
        damage.setState({ error: null });
      }),

    scrub: () =>
      withConnection(async (sql) => {
        // SQLite only marks a deleted row's space as free. This writes the file anew.
        await sql.execAsync('VACUUM');
        await file.deleteThoseSetAside();
      }),
  };
}
