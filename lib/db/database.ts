import { createSerialQueue } from '@/lib/utils/serial-queue';

import { migrate } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface Sql {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface Database {
  /** Runs a task in a transaction of its own. Tasks run one at a time, in the order given; do not nest them. */
  transact<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
}

/** Opens and migrates on first use. A failure to open reaches the caller, and the next use tries again. */
export function createDatabase(open: () => Promise<Sql>): Database {
  let connection: Sql | undefined;
  let migrated = false;
  const enqueue = createSerialQueue();

  async function run<T>(task: (sql: Sql) => Promise<T>): Promise<T> {
    const sql = (connection ??= await open());
    if (!migrated) await migrate(sql);
    migrated = true;
    let result!: T;
    await sql.withTransactionAsync(async () => {
      result = await task(sql);
    });
    return result;
  }

  return { transact: (task) => enqueue(() => run(task)) };
}
