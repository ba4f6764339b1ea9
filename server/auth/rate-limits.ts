import { and, eq, sql } from 'drizzle-orm';

import { ApiError } from '@/types/api';

import { digest, secondsAhead, type Context } from '../context';
import { rateLimits } from '../db/schema';

/** The limits on a network are loose, because a mobile carrier puts many phones behind one IP address. */
export const RATE_LIMITS = {
  codesToAddress: { most: 5, perSec: 15 * 60 },
  dailyCodesToAddress: { most: 20, perSec: 24 * 60 * 60 },
  codesFromNetwork: { most: 300, perSec: 60 * 60 },
  guessesAtAddress: { most: 15, perSec: 15 * 60 },
  guessesFromNetwork: { most: 600, perSec: 60 * 60 },
  passkeyChallenges: { most: 600, perSec: 60 * 60 },
};

export function tooManyTries(waitSec: number): ApiError {
  const [count, unit] =
    waitSec > 3600 ? [Math.ceil(waitSec / 3600), 'hour'] : [Math.ceil(waitSec / 60), 'minute'];
  return new ApiError(
    'rate_limited',
    `Too many tries. Try again in ${count} ${unit}${count > 1 ? 's' : ''}.`,
    waitSec,
  );
}

/**
 * Counts one use in a single statement, so that copies of the server share the limit exactly. Resolves to
 * the way to take that use back.
 */
export async function limit(
  context: Context,
  rule: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<() => Promise<void>> {
  const { most, perSec } = RATE_LIMITS[rule];
  const nowMs = context.now();
  const lapsed = sql`${rateLimits.expiresAt} <= ${new Date(nowMs).toISOString()}`;
  const [row] = await context.db
    .insert(rateLimits)
    .values({
      subjectDigest: digest(context, subject),
      rule,
      count: 1,
      expiresAt: secondsAhead(context, perSec),
    })
    .onConflictDoUpdate({
      target: [rateLimits.subjectDigest, rateLimits.rule],
      set: {
        count: sql`CASE WHEN ${lapsed} THEN 1 ELSE ${rateLimits.count} + 1 END`,
        expiresAt: sql`CASE WHEN ${lapsed} THEN excluded.expires_at ELSE ${rateLimits.expiresAt} END`,
      },
    })
    .returning();
  const { count, expiresAt, subjectDigest } = row!;
  if (count > most) throw tooManyTries(Math.ceil((expiresAt.getTime() - nowMs) / 1000));

  return async () => {
    await context.db
      .update(rateLimits)
      // Refused tries have raised the count past the limit, and are not uses.
      .set({ count: sql`LEAST(${rateLimits.count}, ${most}) - 1` })
      .where(
        and(
          eq(rateLimits.subjectDigest, subjectDigest),
          eq(rateLimits.rule, rule),
          eq(rateLimits.expiresAt, expiresAt),
        ),
      );
  };
}
