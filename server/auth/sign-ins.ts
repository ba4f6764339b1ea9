import { and, eq, lt, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { randomUUID, subtle } from 'node:crypto';

import { ApiError, type Credentials } from '@/types/api';

import { secondsAhead, type Context } from '../context';
import { signIns, users } from '../db/schema';
import { wasDeleted } from '../deleted-accounts';
import type { SignedInUser } from '../router';

export const TOKEN_LIFE_SEC = { access: 15 * 60, refresh: 180 * 24 * 60 * 60 };

type Purpose = keyof typeof TOKEN_LIFE_SEC;

type Claims = { sub: string; sid: string; gen: number };

export const signInAgain = () =>
  new ApiError('unauthorized', 'The token is missing or has ended. Sign in again.');
export const accountDeleted = () => new ApiError('account_deleted', 'This account has been deleted.');

/**
 * Each refresh issues the next generation of tokens. The refresh token before it stays good until one of
 * the new pair is used, which is the only proof that the reply arrived.
 */
export function createSignIns(context: Context) {
  const { db, now } = context;
  const key = subtle.importKey('raw', Buffer.from(context.secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  const findSignIn = db
    .select({ email: users.email, generation: signIns.generation })
    .from(users)
    .leftJoin(signIns, eq(signIns.id, sql.placeholder('sid')))
    .where(eq(users.id, sql.placeholder('sub')))
    .prepare('');

  async function issue(user: SignedInUser, sid: string, gen: number): Promise<Credentials> {
    const sign = async (purpose: Purpose) =>
      new SignJWT({ sub: user.userId, sid, gen } satisfies Claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(purpose)
        .setJti(randomUUID())
        .setExpirationTime(secondsAhead(context, TOKEN_LIFE_SEC[purpose]))
        .sign(await key);
    return { accessToken: await sign('access'), refreshToken: await sign('refresh'), ...user };
  }

  async function claimsOf(token: string, audience: Purpose): Promise<Claims | null> {
    const options = { audience, algorithms: ['HS256'], currentDate: new Date(now()) };
    return jwtVerify<Claims>(token, await key, options).then(
      ({ payload }) => payload,
      () => null,
    );
  }

  /** Looks the sign-in up on every use, so that signing out and deleting the account take effect at once. */
  async function accept(token: string, purpose: Purpose) {
    const claims = await claimsOf(token, purpose);
    if (!claims) throw signInAgain();
    const [found] = await findSignIn.execute(claims);
    // Phones wipe a deleted account, so one that a restored backup merely lacks must not pass for that.
    if (!found) throw (await wasDeleted(context, claims.sub)) ? accountDeleted() : signInAgain();
    if (found.generation === null) throw signInAgain();
    if (claims.gen > found.generation) {
      await db
        .update(signIns)
        .set({ generation: claims.gen })
        .where(and(eq(signIns.id, claims.sid), lt(signIns.generation, claims.gen)));
    }
    return {
      ...claims,
      superseded: claims.gen < found.generation,
      user: { userId: claims.sub, email: found.email },
    };
  }

  const expiry = () => ({ expiresAt: secondsAhead(context, TOKEN_LIFE_SEC.refresh) });

  return {
    async open(user: SignedInUser): Promise<Credentials> {
      const id = randomUUID();
      await db.insert(signIns).values({ id, userId: user.userId, ...expiry() });
      return issue(user, id, 0);
    },

    authenticate: async (accessToken: string): Promise<SignedInUser> =>
      (await accept(accessToken, 'access')).user,

    async refresh(refreshToken: string): Promise<Credentials> {
      const { user, sid, gen, superseded } = await accept(refreshToken, 'refresh');
      if (superseded) throw signInAgain();
      await db.update(signIns).set(expiry()).where(eq(signIns.id, sid));
      return issue(user, sid, gen + 1);
    },

    async close(refreshToken: string): Promise<void> {
      const claims = await claimsOf(refreshToken, 'refresh');
      if (claims) await db.delete(signIns).where(eq(signIns.id, claims.sid));
    },
  };
}

export type SignIns = ReturnType<typeof createSignIns>;
