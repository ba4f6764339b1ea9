import type { Sql } from './database';

/** The owner of state that belongs to the phone itself. */
export const THIS_PHONE = '';

export interface LocalState<T> {
  read(sql: Sql, owner?: string): Promise<T | null>;
  /** Null removes the value. */
  write(sql: Sql, value: T | null, owner?: string): Promise<void>;
}

/** A named JSON value that stays on this phone. */
export function localState<T>(name: string): LocalState<T> {
  return {
    async read(sql, owner = THIS_PHONE) {
      const row = await sql.getFirstAsync<{ value: string }>(
        'SELECT value FROM local_state WHERE owner = ? AND name = ?',
        [owner, name],
      );
      return row && (JSON.parse(row.value) as T);
    },
    async write(sql, value, owner = THIS_PHONE) {
      await (value === null
        ? sql.runAsync('DELETE FROM local_state WHERE owner = ? AND name = ?', [owner, name])
        : sql.runAsync('INSERT OR REPLACE INTO local_state VALUES (?, ?, ?)', [
            owner,
            name,
            JSON.stringify(value),
          ]));
    },
  };
}
