import { Database } from 'node-sqlite3-wasm';

import type { Sql } from '@/lib/db/database';

/** Real SQLite behind expo-sqlite's async API. */
export function openSqlite(file = ':memory:'): Sql & { raw: Database } {
  const raw = new Database(file);
  return {
    raw,
    execAsync: async (sql) => raw.exec(sql),
    runAsync: async (sql, params) => raw.run(sql, params),
    getFirstAsync: async (sql, params) => raw.get(sql, params) as never,
    getAllAsync: async (sql, params) => raw.all(sql, params) as never,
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

/** The version, the schema and every row, to show that nothing was changed. */
export const dumpOf = ({ raw }: { raw: Database }) => ({
  version: raw.get('PRAGMA user_version'),
  tables: raw
    .all("SELECT name, sql FROM sqlite_master WHERE type = 'table'")
    .map(({ name, sql }) => ({ sql, rows: raw.all(`SELECT * FROM ${name}`) })),
});
