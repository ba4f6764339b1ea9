import { randomInt, randomUUID } from 'node:crypto';

import { createApi } from '@/lib/services/api/client';
import { keyOf, winners } from '@/server/sync';
import { CODE_LIFE_SEC, CODE_TRIES, inboxOf, wrongCode } from '@/server/auth/codes';
import { refusePasskey, registrationOptions } from '@/server/auth/passkeys';
import { RATE_LIMITS, tooManyTries } from '@/server/auth/rate-limits';
import { accountDeleted, signInAgain, TOKEN_LIFE_SEC } from '@/server/auth/sign-ins';
import { createRouter, type SignedInUser } from '@/server/router';
import { RECORDS_PER_REQUEST, SYNC_VERSION } from '@/types/api';
import type { AccountRecord } from '@/types/records';

import { membersOf } from './backend';

interface Account {
  user: SignedInUser;
  /** Oldest write first. */
  rows: Map<string, { record: AccountRecord; sequence: number }>;
  sequence: number;
  /** Oldest first. */
  receipts: string[];
}

interface SignIn {
  account: Account;
  generation: number;
  open: boolean;
}

/**
 * The backend in memory, with no socket or database, behind the same contract and router. It limits
 * addresses but not networks, and takes a passkey's signature on trust.
 */
export function createFakeBackend({ now = Date.now } = {}) {
  const accounts = new Map<string, Account>();
  const deletedIds = new Set<string>();
  const mailbox = new Map<string, string>();
  const codes = new Map<string, { code: string; tries: number; endsMs: number }>();
  const tokens = new Map<string, { purpose: string; signIn: SignIn; generation: number; endsMs: number }>();
  const uses = new Map<string, { count: number; endsMs: number }>();
  const challenges = new Set<string>();
  const passkeys = new Map<string, Account>();

  const exists = (account?: Account) => account !== undefined && accounts.get(account.user.email) === account;

  function limit(rule: keyof typeof RATE_LIMITS, email: string) {
    const { most, perSec } = RATE_LIMITS[rule];
    const earlier = uses.get(rule + email);
    const window = earlier && earlier.endsMs > now() ? earlier : { count: 0, endsMs: now() + perSec * 1000 };
    uses.set(rule + email, window);
    if (++window.count > most) throw tooManyTries(Math.ceil((window.endsMs - now()) / 1000));
  }

  function issue(signIn: SignIn, generation: number) {
    const token = (purpose: 'access' | 'refresh') => {
      const text = randomUUID();
      tokens.set(text, { purpose, signIn, generation, endsMs: now() + TOKEN_LIFE_SEC[purpose] * 1000 });
      return text;
    };
    return { accessToken: token('access'), refreshToken: token('refresh'), ...signIn.account.user };
  }

  const openSignIn = (account: Account) => issue({ account, generation: 0, open: true }, 0);

  function accept(text: string, purpose: string) {
    const token = tokens.get(text);
    if (token?.purpose !== purpose || token.endsMs <= now()) throw signInAgain();
    const { account, open } = token.signIn;
    if (deletedIds.has(account.user.userId)) throw accountDeleted();
    if (!exists(account) || !open) throw signInAgain();
    token.signIn.generation = Math.max(token.signIn.generation, token.generation);
    return token;
  }

  function ask() {
    const challenge = randomUUID();
    challenges.add(challenge);
    return { challenge, timeout: 300_000 };
  }

  function spendChallenge({ clientDataJSON }: { clientDataJSON: string }) {
    const challenge = /"challenge":"(.+?)"/.exec(Buffer.from(clientDataJSON, 'base64url').toString())?.[1];
    if (!challenge || !challenges.delete(challenge)) refusePasskey();
  }

  const router = createRouter({
    networkOf: () => '',
    authenticate: async (token) => accept(token, 'access').signIn.account.user,
    handlers: {
      health: async () => ({ ok: true }),
      time: async () => ({ now: new Date(now()).toISOString() }),

      async startCode({ email }) {
        limit('codesToAddress', inboxOf(email));
        limit('dailyCodesToAddress', inboxOf(email));
        const code = String(randomInt(100_000, 1_000_000));
        codes.set(email, { code, tries: 0, endsMs: now() + CODE_LIFE_SEC * 1000 });
        mailbox.set(email, code);
        return {};
      },
      async verifyCode({ email, code }) {
        const sent = codes.get(email);
        if (!sent || ++sent.tries > CODE_TRIES || sent.endsMs <= now()) throw wrongCode();
        limit('guessesAtAddress', email);
        if (sent.code !== code) throw wrongCode();
        codes.delete(email);
        if (!accounts.has(email)) {
          accounts.set(email, {
            user: { userId: randomUUID(), email },
            rows: new Map(),
            sequence: 0,
            receipts: [],
          });
        }
        return openSignIn(accounts.get(email)!);
      },
      async refresh({ refreshToken }) {
        const { signIn, generation } = accept(refreshToken, 'refresh');
        if (generation < signIn.generation) throw signInAgain();
        return issue(signIn, generation + 1);
      },
      async signOut({ refreshToken }) {
        const token = tokens.get(refreshToken);
        if (token?.purpose === 'refresh') token.signIn.open = false;
        return {};
      },

      async startPasskeyRegistration(_, { user }) {
        const held = [...passkeys].flatMap(([id, account]) => (account.user === user ? [id] : []));
        return { ...registrationOptions('localhost', user, held), ...ask() };
      },
      async verifyPasskeyRegistration({ id, response }, { user }) {
        spendChallenge(response);
        if (exists(passkeys.get(id))) refusePasskey();
        passkeys.set(id, accounts.get(user.email)!);
        return {};
      },
      startPasskeySignIn: async () => ({ rpId: 'localhost', userVerification: 'required', ...ask() }),
      async verifyPasskeySignIn({ id, response }) {
        spendChallenge(response);
        return exists(passkeys.get(id)) ? openSignIn(passkeys.get(id)!) : refusePasskey();
      },

      async pull({ since: asked, receipt }, { user }) {
        const account = accounts.get(user.email)!;
        const restored = asked > account.sequence || (!!receipt && !account.receipts.includes(receipt));
        const since = restored ? 0 : asked;
        const rows = [...account.rows.values()].filter(({ sequence }) => sequence > since);
        const page = rows.slice(0, RECORDS_PER_REQUEST);
        return {
          version: SYNC_VERSION,
          records: structuredClone(page.map(({ record }) => record)),
          cursor: page.at(-1)?.sequence ?? since,
          more: rows.length > page.length,
          receipt: account.receipts.at(-1),
          restored,
        };
      },
      async push({ records }, { user }) {
        const account = accounts.get(user.email)!;
        const previousCursor = account.sequence;
        const held = new Map([...account.rows.values()].map(({ record }) => [keyOf(record), record]));
        for (const [key, record] of winners(held, records)) {
          account.rows.delete(key);
          account.rows.set(key, { record, sequence: ++account.sequence });
        }
        if (account.sequence > previousCursor) account.receipts.push(randomUUID());
        return { previousCursor, cursor: account.sequence, receipt: account.receipts.at(-1) };
      },
      async deleteAccount(_, { user }) {
        accounts.delete(user.email);
        deletedIds.add(user.userId);
        return {};
      },
      wasDeleted: async ({ userId }) => ({ deleted: deletedIds.has(userId) }),
    },
  });

  const fetch = async (path: string, init?: RequestInit) => router.request(path, init);
  const api = createApi('', fetch);
  const codeFor = (email: string) => mailbox.get(email)!;
  /** As a restore from an older backup does: no mark of a deletion is left. */
  const lose = (email: string) => void accounts.delete(email);
  return { api, fetch, codeFor, lose, signIn: membersOf(api, codeFor), close: async () => {} };
}
