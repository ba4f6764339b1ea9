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
  };
}

/** One in-memory database after another, as the files on a phone. */
export function sqliteFile(first = openSqlite()) {
  const file = {
    sql: first,
    setAsideEarlier: [] as (typeof first)[],
    open: async () => file.sql,
    async setAside() {
      file.setAsideEarlier.push(file.sql);
      file.sql = openSqlite();
    },
    deleteThoseSetAside: async () => void (file.setAsideEarlier = []),
  };
  return file;
}

/** The file as one launch of the app holds it. A kill undoes its open transaction, and it runs no further. */
export function killableFile(file: ReturnType<typeof sqliteFile>) {
  let isKilled = false;
  const sql = new Proxy({} as Sql, {
    get: (_, call) => (isKilled && call in file.sql ? () => new Promise(() => undefined) : file.sql[call]),
  });
  return {
    ...file,
    open: async () => sql,
    kill() {
      isKilled = true;
      if (file.sql.raw.isOpen && file.sql.raw.inTransaction) file.sql.raw.exec('ROLLBACK');
    },
  };
}

/** The version, the schema and every row, to show that nothing was changed. */
export const dumpOf = ({ raw }: { raw: Database }) => ({
  version: raw.get('PRAGMA user_version'),
  tables: raw
    .all("SELECT name, sql FROM sqlite_master WHERE type = 'table'")
    .map(({ name, sql }) => ({ sql, rows: raw.all(`SELECT * FROM ${name} ORDER BY 1, 2, 3`) })),
});
