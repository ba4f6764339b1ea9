import BetterSqlite from 'better-sqlite3';

import type { Sql } from '@/lib/db/database';

/** Real SQLite behind expo-sqlite's async API. */
export function openSqlite(file: string | Buffer = ':memory:'): Sql & { raw: BetterSqlite.Database } {
  const raw = new BetterSqlite(file);
  return {
    raw,
    execAsync: async (sql) => void raw.exec(sql),
    runAsync: async (sql, params) => raw.prepare(sql).run(...params),
    getFirstAsync: async (sql, params) => (raw.prepare(sql).get(...params) as never) ?? null,
    getAllAsync: async (sql, params) => raw.prepare(sql).all(...params) as never,
    async withTransactionAsync(task) {
      raw.exec('BEGIN');
      try {
        await task();
        raw.exec('COMMIT');
      } catch (error) {
        raw.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
