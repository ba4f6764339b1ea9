import type { Sql } from './database';
import { localState, THIS_PHONE } from './local-state';

const TABLES = ['records', 'weeks', 'local_state'];

export const activeOwner = localState<string>('owner');
const previousOwner = localState<string>('previous-owner');

/** An account's e-mail address. One that database version 1 left signed out has none. */
export const addressState = localState<string>('address');

/** The account whose data the app shows. Signing out does not change it, so today's mission stays. */
export const readOwner = async (sql: Sql): Promise<string> => (await activeOwner.read(sql)) ?? THIS_PHONE;

export async function writeOwner(sql: Sql, owner: string): Promise<void> {
  await previousOwner.write(sql, await activeOwner.read(sql));
  await activeOwner.write(sql, owner);
}

/** False for an account that has not been through onboarding. */
export const hasProgram = async (sql: Sql, owner: string): Promise<boolean> =>
  (await sql.getFirstAsync("SELECT 1 FROM records WHERE owner = ? AND kind = 'profile' LIMIT 1", [owner])) !==
  null;

/** An account without a program has no mission to open the apps with, so the phone goes back to the one before. */
export async function leaveUnfinishedOwner(sql: Sql): Promise<void> {
  const previous = await previousOwner.read(sql);
  if (previous === null || (await hasProgram(sql, await readOwner(sql)))) return;
  if (await hasProgram(sql, previous)) await activeOwner.write(sql, previous);
}

/** An account on this phone that had the same address under another id. */
export async function findEarlierOwner(sql: Sql, email: string, owner: string): Promise<string | null> {
  const row = await sql.getFirstAsync<{ owner: string }>(
    "SELECT owner FROM local_state WHERE name = 'address' AND value = ? AND owner != ?",
    [JSON.stringify(email), owner],
  );
  return row?.owner ?? null;
}

/** Files an account's data under a new id. */
export async function renameOwner(sql: Sql, from: string, to: string): Promise<void> {
  for (const table of TABLES)
    await sql.runAsync(`UPDATE OR REPLACE ${table} SET owner = ? WHERE owner = ?`, [to, from]);
  if ((await readOwner(sql)) === from) await activeOwner.write(sql, to);
}

/** If it was the account shown, the phone shows none afterwards, and does not go back to the one before. */
export async function eraseOwner(sql: Sql, owner: string): Promise<void> {
  for (const table of TABLES) await sql.runAsync(`DELETE FROM ${table} WHERE owner = ?`, [owner]);
  const wasShown = (await readOwner(sql)) === owner;
  if (wasShown) await activeOwner.write(sql, null);
  if (wasShown || (await previousOwner.read(sql)) === owner) await previousOwner.write(sql, null);
}
