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

function explain(error: unknown): never {
  throw /disk is full|QuotaExceeded/i.test(String(error)) ? new StorageFull(error) : error;
}

/** Opens and migrates on first use. A failure to open reaches the caller, and the next use tries again. */
export function createDatabase(file: DatabaseFile): Database {
  let connection: Sql | undefined;
  let migrated = false;
  const enqueue = createSerialQueue();

  async function connect(): Promise<Sql> {
    const sql = (connection ??= await file.open());
    if (!migrated) await migrate(sql);
    migrated = true;
    return sql;
  }

  const withConnection = <T>(task: (sql: Sql) => Promise<T>) =>
    enqueue(() => connect().then(task).catch(explain));

  return {
    transact: (task) => withConnection((sql) => inTransaction(sql, () => task(sql))),

    setAside: () =>
      enqueue(async () => {
        await file.setAside();
        connection = undefined;
        migrated = false;
      }),

    scrub: () =>
      withConnection(async (sql) => {
        // SQLite only marks a deleted row's space as free. This writes the file anew.
        await sql.execAsync('VACUUM');
        await file.deleteThoseSetAside();
      }),
  };
}
