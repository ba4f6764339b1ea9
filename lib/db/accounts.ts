import type { Sql } from './database';
import { localState, THIS_PHONE } from './local-state';

const activeOwner = localState<string>('owner');

/** The account whose data the app shows. Signing out does not change it, so today's mission stays. */
export const readOwner = async (sql: Sql): Promise<string> => (await activeOwner.read(sql)) ?? THIS_PHONE;

/** Shows another account's data. The first account on a phone adopts the records made before it. */
export async function switchOwner(sql: Sql, owner: string): Promise<void> {
  for (const table of ['records', 'weeks']) {
    await sql.runAsync(`UPDATE OR IGNORE ${table} SET owner = ? WHERE owner = ?`, [owner, THIS_PHONE]);
  }
  await activeOwner.write(sql, owner);
}

export async function eraseOwner(sql: Sql, owner: string): Promise<void> {
  for (const table of ['records', 'weeks', 'local_state']) {
    await sql.runAsync(`DELETE FROM ${table} WHERE owner = ?`, [owner]);
  }
  await activeOwner.write(sql, null);
}
