import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '@/types/api';

import { digest, secondsAhead, type Context } from '../context';
import { codes, users } from '../db/schema';
import type { Handlers } from '../router';
import { limit } from './rate-limits';
import type { SignIns } from './sign-ins';

export const CODE_LIFE_SEC = 10 * 60;
export const CODE_TRIES = 5;

/** Below the app's 8 s, so that the member hears why. */
const MAIL_WAIT_MS = 5000;

export const wrongCode = () =>
  new ApiError('wrong_code', 'That code is wrong or has expired. Check it, or send a new one.');

/** Where an address's mail lands. Mail servers ignore what follows a plus sign, and Gmail ignores dots. */
export function inboxOf(email: string): string {
  const [mailbox = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
  return ['gmail.com', 'googlemail.com'].includes(domain)
    ? `${mailbox.replaceAll('.', '')}@gmail.com`
    : `${mailbox}@${domain}`;
}

/** A code is stored only once the mail server has taken it, so failed mail costs the address nothing. */
async function deliverCode(context: Context, email: string): Promise<void> {
  const refunds = [
    await limit(context, 'codesToAddress', inboxOf(email)),
    await limit(context, 'dailyCodesToAddress', inboxOf(email)),
  ];
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeDigest: digest(context, `${email} ${code}`),
    tries: 0,
    expiresAt: secondsAhead(context, CODE_LIFE_SEC),
  };

  try {
    await context.sendCode(email, code);
  } catch (error) {
    for (const refund of refunds) await refund();
    throw error;
  }

  await context.db
    .insert(codes)
    .values({ addressDigest: digest(context, email), ...fresh })
    // Slow mail must not end a code that was asked for later.
    .onConflictDoUpdate({
      target: codes.addressDigest,
      set: fresh,
      setWhere: lte(codes.expiresAt, fresh.expiresAt),
    });
}

/** Ends the request and not the delivery, or a mail server that is always slow would let nobody in. */
async function giveUpOnMail(): Promise<never> {
  await sleep(MAIL_WAIT_MS, undefined, { ref: false });
  throw new ApiError('unavailable', 'E-mail is slow right now. If the code arrives, it will still work.');
}

/** Neither call looks at whether the address has an account until a code has proved it to be the caller's. */
export const codeHandlers = (
  context: Context,
  signIns: SignIns,
): Pick<Handlers, 'startCode' | 'verifyCode'> => ({
  async startCode({ email }, { network }) {
    await limit(context, 'codesFromNetwork', network);
    await Promise.race([deliverCode(context, email), giveUpOnMail()]);
    return {};
  },

  async verifyCode({ email, code }, { network }) {
    const { db } = context;
    await limit(context, 'guessesFromNetwork', network);

    // The try is counted before it is judged, so that guesses sent together get no more than their share.
    const ofAddress = eq(codes.addressDigest, digest(context, email));
    const tried = await db
      .update(codes)
      .set({ tries: sql`${codes.tries} + 1` })
      .where(and(ofAddress, lt(codes.tries, CODE_TRIES), gt(codes.expiresAt, new Date(context.now()))))
      .returning();
    if (tried.length === 0) throw wrongCode();
    // Only a guess that could be right costs the address anything.
    await limit(context, 'guessesAtAddress', email);
    const matches = and(ofAddress, eq(codes.codeDigest, digest(context, `${email} ${code}`)));
    if ((await db.delete(codes).where(matches).returning()).length === 0) throw wrongCode();

    const [user] = await db
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    return signIns.open({ userId: user!.id, email });
  },
});
