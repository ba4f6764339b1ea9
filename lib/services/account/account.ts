import { addressState, findOwner, readOwner } from '@/lib/db/accounts';
import type { Database } from '@/lib/db/database';
import { Refusal } from '@/lib/rules/account';
import type { Api } from '@/lib/services/api/client';
import type { Clock } from '@/lib/services/clock/clock';
import type { Shield } from '@/lib/services/shield/shield';
import type { SyncClient } from '@/lib/services/sync/sync-client';
import type { Training } from '@/lib/services/training/training';
import { ApiError, type Credentials, type Input, type Output } from '@/types/api';
import { readableAddress } from '@/types/input';

import { createSession, isUnauthorized, readSaved, type Session, type TokenStore } from './session';

/** The phone's passkey sheet. Null means that the member dismissed it. */
export interface Authenticator {
  create(options: Output<'startPasskeyRegistration'>): Promise<Input<'verifyPasskeyRegistration'> | null>;
  get(options: Output<'startPasskeySignIn'>): Promise<Input<'verifyPasskeySignIn'> | null>;
}

export interface AccountDependencies {
  api: Api;
  tokenStore: TokenStore;
  database: Database;
  syncClient: SyncClient;
  authenticator: Authenticator;
  clock: Pick<Clock, 'confirm'>;
  training: Pick<Training, 'readLock' | 'eraseAccount'>;
  shield: Pick<Shield, 'hasApps' | 'erase'>;
}

export type AccountState =
  | { status: 'signed_in'; userId: string; email: string }
  | { status: 'signed_out'; reason?: 'expired' | 'deleted' };

/** Who is signed in. Only deletion touches the local data, the queue or the shield. */
export function createAccount({
  api,
  tokenStore,
  database,
  syncClient,
  authenticator,
  clock,
  training,
  shield,
}: AccountDependencies) {
  const listeners = new Set<(state: AccountState) => void>();
  let current: Session | null = null;
  /** A code works once, so its tokens are kept for another try if the first pull fails. */
  let verified: (Input<'verifyCode'> & { credentials: Credentials }) | null = null;

  const announce = (state: AccountState) => listeners.forEach((listener) => listener(state));

  function begin(session: Session): void {
    current = session;
    announce({ status: 'signed_in', userId: session.saved.userId, email: session.saved.email });
  }

  /** The shield goes first and the tokens last, so that a wipe that is cut short is done again. */
  async function wipe(userId: string): Promise<void> {
    if ((await database.transact(readOwner)) === userId) await shield.erase();
    await training.eraseAccount(userId);
  }

  async function end(session: Session, reason?: 'expired' | 'deleted'): Promise<void> {
    if (current !== session) return;
    current = null;
    session.close();
    announce({ status: 'signed_out', reason });
    if (reason === 'deleted') await wipe(session.saved.userId);
    await tokenStore.write(null);
  }

  async function whileSignedIn<T>(task: (session: Session) => Promise<T>): Promise<T> {
    const session = current;
    if (!session) throw new ApiError('unauthorized', 'Sign in first.');
    try {
      return await task(session);
    } catch (error) {
      if (isUnauthorized(error)) await end(session, error.code === 'account_deleted' ? 'deleted' : 'expired');
      throw error;
    }
  }

  /** Of the account that this phone shows, signed in or not. */
  const ownerAddress = () => database.transact(async (sql) => addressState.read(sql, await readOwner(sql)));

  /** The one address that may sign in while apps are being blocked, or null if anyone may. */
  async function lockedBy(): Promise<string | null> {
    if (!shield.hasApps() || (await training.readLock()).editable) return null;
    return ownerAddress();
  }

  async function refuseIfLockedByOther(email: string): Promise<void> {
    if (((await lockedBy()) ?? email) === email) return;
    // The day may be earned, and only waiting for the server's time.
    await clock.confirm().catch(() => undefined);
    const address = await lockedBy();
    if (address === null) return;
    throw new Refusal(
      `Only ${readableAddress(address)} can sign in on this phone until today's mission is done.`,
    );
  }

  /** An address that comes back under a new id was either deleted, or lost in a restore from backup. */
  async function settleEarlierAccount({ userId, email }: Credentials, { call }: Session): Promise<void> {
    const earlierId = await database.transact((sql) => findOwner(sql, email));
    if (earlierId === null || earlierId === userId) return;
    const { deleted } = await call('wasDeleted', { userId: earlierId });
    await (deleted ? wipe(earlierId) : syncClient.carryOver(earlierId, userId));
  }

  const saveAddress = ({ userId, email }: Credentials) =>
    database.transact((sql) => addressState.write(sql, email, userId));

  async function enter(credentials: Credentials): Promise<void> {
    const session = createSession(api, tokenStore, credentials);
    await settleEarlierAccount(credentials, session);
    await syncClient.open(credentials.userId, session.call, shield.hasApps);
    await saveAddress(credentials);
    await session.save();
    begin(session);
  }

  return {
    /** Picks up the last sign-in, without the network. */
    async restore(): Promise<void> {
      const [saved, owner] = await Promise.all([readSaved(tokenStore), database.transact(readOwner)]);
      if (saved?.userId === owner) {
        // Database version 1 did not keep the address. Full storage must not sign the member out.
        await saveAddress(saved).catch(() => undefined);
        return begin(createSession(api, tokenStore, saved));
      }
      announce({ status: 'signed_out' });
      // Tokens without their data: the keychain outlived an uninstall, or the database was set aside.
      if (saved) await tokenStore.write(null);
    },

    ownerAddress,

    sendCode: async (email: string): Promise<void> => {
      await refuseIfLockedByOther(email);
      await api.call('startCode', { email });
      verified = null;
    },

    signInWithCode: async (answer: Input<'verifyCode'>): Promise<void> => {
      await refuseIfLockedByOther(answer.email);
      if (verified?.email !== answer.email || verified.code !== answer.code) {
        verified = { ...answer, credentials: await api.call('verifyCode', answer) };
      }
      await enter(verified.credentials);
      verified = null;
    },

    /** Resolves to false if the sheet gave no passkey. */
    signInWithPasskey: async (): Promise<boolean> => {
      const answer = await authenticator.get(await api.call('startPasskeySignIn', {}));
      if (answer) await enter(await api.call('verifyPasskeySignIn', answer));
      return answer !== null;
    },

    /** Resolves to whether one was added. */
    addPasskey: (): Promise<boolean> =>
      whileSignedIn(async ({ call }) => {
        const answer = await authenticator.create(await call('startPasskeyRegistration', {}));
        if (answer) await call('verifyPasskeyRegistration', answer);
        return answer !== null;
      }),

    sync: (): Promise<void> => whileSignedIn(({ saved, call }) => syncClient.sync(saved.userId, call)),

    /** Works offline. The server is told if it can be; otherwise the discarded tokens run out. */
    signOut: (): Promise<void> =>
      whileSignedIn(async (session) => {
        api.call('signOut', { refreshToken: session.saved.refreshToken }).catch(() => undefined);
        await end(session);
      }),

    deleteAccount: (): Promise<void> =>
      whileSignedIn(async (session) => {
        await session.call('deleteAccount', {}).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
        });
        await end(session, 'deleted');
      }),

    subscribe(listener: (state: AccountState) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type AccountService = ReturnType<typeof createAccount>;
