import { eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';

import type { Context } from './context';
import { deletedAccounts } from './db/schema';

/** An id is random, so a plain hash hides it, and outlasts a change of the server's secret. */
export const idDigest = (userId: string): string => createHash('sha256').update(userId).digest('base64url');

/** Phones erase a deleted account. One that is merely missing, after a restore from backup, they send again. */
export async function wasDeleted({ db }: Pick<Context, 'db'>, userId: string): Promise<boolean> {
  return (await db.$count(deletedAccounts, eq(deletedAccounts.idDigest, idDigest(userId)))) > 0;
}
