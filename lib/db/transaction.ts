import type { Sql } from './database';

/**
 * SQLite rolls back by itself when the disk is full. expo-sqlite's `withTransactionAsync` then throws
 * its own failure to roll back, which hides the cause.
 */
export async function inTransaction<T>(sql: Sql, task: () => Promise<T>): Promise<T> {
  await sql.execAsync('BEGIN');
  try {
    const result = await task();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
