import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { mergeRecord, recordKey } from '@/lib/rules/merging/merge';
import { ApiError, RECORDS_PER_REQUEST, SYNC_VERSION } from '@/types/api';
import type { AccountRecord } from '@/types/records';

import { accountDeleted } from './auth/sign-ins';
import { digest, type Context } from './context';
import { codes, deletedAccounts, rateLimits, receipts, records, users } from './db/schema';
import { idDigest, wasDeleted } from './deleted-accounts';
import type { Handlers } from './router';

/** Over a century of daily missions. */
export const RECORDS_PER_ACCOUNT = 250_000;

export const keyOf = (record: AccountRecord): string => `${record.kind}/${recordKey(record)}`;

/** The records that win their merge, by key. A repeated request has none. */
export function winners(held: ReadonlyMap<string, AccountRecord>, incoming: AccountRecord[]) {
  const won = new Map<string, AccountRecord>();
  for (const record of incoming) {
    const key = keyOf(record);
    if (mergeRecord(won.get(key) ?? held.get(key), record) === record) won.set(key, record);
  }
  return won;
}

export function syncHandlers(
  context: Context,
): Pick<Handlers, 'pull' | 'push' | 'deleteAccount' | 'wasDeleted'> {
  const { db } = context;

  const changedSince = db
    .select({ record: records.record, sequence: records.sequence })
    .from(records)
    .where(and(eq(records.userId, sql.placeholder('userId')), gt(records.sequence, sql.placeholder('since'))))
    .orderBy(records.sequence)
    .limit(RECORDS_PER_REQUEST + 1)
    .prepare('');

  const positionOf = db
    .select({ sequence: users.sequence, newest: users.receipt, known: receipts.id })
    .from(users)
    .leftJoin(receipts, and(eq(receipts.userId, users.id), eq(receipts.id, sql.placeholder('receipt'))))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('');

  return {
    async pull({ since: asked, receipt = null }, { user: { userId } }) {
      const [position] = await positionOf.execute({ userId, receipt });
      if (!position) throw accountDeleted();
      const restored = asked > position.sequence || position.known !== receipt;
      const since = restored ? 0 : asked;
      const rows = since < position.sequence ? await changedSince.execute({ userId, since }) : [];
      const page = rows.slice(0, RECORDS_PER_REQUEST);
      return {
        version: SYNC_VERSION,
        records: page.map(({ record }) => record),
        cursor: page.at(-1)?.sequence ?? since,
        more: rows.length > page.length,
        receipt: position.newest ?? undefined,
        restored,
      };
    },

    push: ({ records: incoming }, { user: { userId } }) =>
      db.transaction(async (tx) => {
        // Writers to one account take turns, so sequence numbers commit in order and no cursor skips one.
        const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
        if (!user) throw accountDeleted();
        const rows = await tx
          .select({ key: records.key, record: records.record })
          .from(records)
          .where(and(eq(records.userId, userId), inArray(records.key, incoming.map(keyOf))));
        const held = new Map(rows.map(({ key, record }) => [key, record]));
        const won = [...winners(held, incoming)];

        const recordCount = user.recordCount + won.filter(([key]) => !held.has(key)).length;
        if (recordCount > RECORDS_PER_ACCOUNT) {
          throw new ApiError('too_large', `An account holds at most ${RECORDS_PER_ACCOUNT} records.`);
        }
        const cursor = user.sequence + won.length;
        let { receipt } = user;
        if (won.length > 0) {
          receipt = randomUUID();
          await tx.insert(receipts).values({ userId, id: receipt });
          await tx
            .insert(records)
            .values(
              won.map(([key, record], index) => ({
                userId,
                key,
                record,
                sequence: user.sequence + index + 1,
              })),
            )
            .onConflictDoUpdate({
              target: [records.userId, records.key],
              set: { record: sql`excluded.record`, sequence: sql`excluded.sequence` },
            });
          await tx.update(users).set({ sequence: cursor, recordCount, receipt }).where(eq(users.id, userId));
        }
        return { previousCursor: user.sequence, cursor, receipt: receipt ?? undefined };
      }),

    async deleteAccount(_, { user }) {
      await db.transaction(async (tx) => {
        const address = digest(context, user.email);
        await tx.delete(users).where(eq(users.id, user.userId));
        await tx
          .insert(deletedAccounts)
          .values({ idDigest: idDigest(user.userId) })
          .onConflictDoNothing();
        await tx.delete(codes).where(eq(codes.addressDigest, address));
        await tx.delete(rateLimits).where(eq(rateLimits.subjectDigest, address));
      });
      // The account is gone either way, and the next deletion clears what this one could not.
      await context.scrub?.().catch(console.error);
      return {};
    },

    wasDeleted: async ({ userId }) => ({ deleted: await wasDeleted(context, userId) }),
  };
}
