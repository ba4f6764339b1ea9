import type { Sql } from './database';
import { localState, THIS_PHONE } from './local-state';

const TABLES = ['records', 'weeks', 'local_state'];

const activeOwner = localState<string>('owner');

/** An account's e-mail address. One that database version 1 left signed out has none. */
export const addressState = localState<string>('address');

/** The account whose data the app shows. Signing out does not change it, so today's mission stays. */
export const readOwner = async (sql: Sql): Promise<string> => (await activeOwner.read(sql)) ?? THIS_PHONE;

export const writeOwner = (sql: Sql, owner: string): Promise<void> => activeOwner.write(sql, owner);

export async function findOwner(sql: Sql, email: string): Promise<string | null> {
  const row = await sql.getFirstAsync<{ owner: string }>(
    "SELECT owner FROM local_state WHERE name = 'address' AND value = ?",
    [JSON.stringify(email)],
  );
  return row?.owner ?? null;
}

/** Files an account's data under a new id. */
export async function renameOwner(sql: Sql, from: string, to: string): Promise<void> {
  for (const table of TABLES)
    await sql.runAsync(`UPDATE OR REPLACE ${table} SET owner = ? WHERE owner = ?`, [to, from]);
  if ((await readOwner(sql)) === from) await writeOwner(sql, to);
}

export async function eraseOwner(sql: Sql, owner: string): Promise<void> {
  for (const table of TABLES) await sql.runAsync(`DELETE FROM ${table} WHERE owner = ?`, [owner]);
  if ((await readOwner(sql)) === owner) await activeOwner.write(sql, null);
}
