import type { Sql } from './database';

/** The owner of state that belongs to the phone itself. */
export const THIS_PHONE = '';

export interface LocalState<T> {
  name: string;
  read(sql: Sql, owner?: string): Promise<T | null>;
  /** Null removes the value. */
  write(sql: Sql, value: T | null, owner?: string): Promise<void>;
}

/** A named JSON value that stays on this phone. */
export function localState<T>(name: string): LocalState<T> {
  return {
    name,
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

export type LocalRow = [owner: string, name: string, value: string];

/** A working copy of rows that were read together, for a transaction that needs several. */
export function localValues(stored: readonly LocalRow[]) {
  const rows = new Map(stored.map((row) => [`${row[0]}/${row[1]}`, row]));
  const textOf = (owner: string, name: string) => rows.get(`${owner}/${name}`)?.[2] ?? 'null';

  return {
    get: <T>({ name }: LocalState<T>, owner = THIS_PHONE) => JSON.parse(textOf(owner, name)) as T | null,

    set<T>({ name }: LocalState<T>, value: T | null, owner = THIS_PHONE): void {
      const text = JSON.stringify(value);
      if (text !== textOf(owner, name)) rows.set(`${owner}/${name}`, [owner, name, text]);
    },

    /** Writes those that `set` has changed. */
    async save(sql: Sql): Promise<void> {
      const changed = [...rows.values()].filter((row) => !stored.includes(row));
      if (changed.length === 0) return;
      await sql.runAsync(
        'INSERT OR REPLACE INTO local_state SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
        [JSON.stringify(changed)],
      );
    },
  };
}

export type LocalValues = ReturnType<typeof localValues>;
