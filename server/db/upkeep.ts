import { lt } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';

import type { Db } from './open';
import { challenges, codes, generated, rateLimits, signIns } from './schema';

/** Kept in the database, so that restarts and other copies accept the same tokens. */
export async function generatedSecret(db: Db): Promise<string> {
  const name = 'secret';
  const [row] = await db
    .insert(generated)
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: generated.name, set: { name } })
    .returning();
  return row!.value;
}

export async function removeExpired(db: Db, nowMs: number): Promise<void> {
  for (const table of [challenges, codes, rateLimits, signIns]) {
    await db.delete(table).where(lt(table.expiresAt, new Date(nowMs)));
  }
}
