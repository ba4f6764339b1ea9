import { readOwner } from '@/lib/db/accounts';
import type { Database } from '@/lib/db/database';
import type { Api } from '@/lib/services/api/client';
import type { SyncClient } from '@/lib/services/sync/sync-client';
import { ApiError, type Credentials, type Input, type Output } from '@/types/api';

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
  /** Removes the account's data from this phone and lifts the shield. */
  wipe: (userId: string) => Promise<void>;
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
  wipe,
}: AccountDependencies) {
  const listeners = new Set<(state: AccountState) => void>();
  let current: Session | null = null;
  /** A code works once, so its tokens are kept for another try if the first pull fails. */
  let verified: (Input<'verifyCode'> & { credentials: Credentials }) | null = null;
  let syncing: Promise<unknown> = Promise.resolve();

  const announce = (state: AccountState) => listeners.forEach((listener) => listener(state));

  function begin(session: Session): void {
    current = session;
    announce({ status: 'signed_in', userId: session.saved.userId, email: session.saved.email });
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
      if (isUnauthorized(error)) {
        const deletedFromHere = error.code === 'account_deleted' && session.saved.deletionAsked;
        await end(session, deletedFromHere ? 'deleted' : 'expired');
      }
      throw error;
    }
  }

  async function enter(credentials: Credentials): Promise<void> {
    const session = createSession(api, tokenStore, credentials);
    await syncClient.open(credentials.userId, session.call);
    await session.save();
    begin(session);
  }

  return {
    /** Picks up the last sign-in, without the network. */
    async restore(): Promise<void> {
      const [saved, owner] = await Promise.all([readSaved(tokenStore), database.transact(readOwner)]);
      if (saved?.userId === owner) return begin(createSession(api, tokenStore, saved));
      announce({ status: 'signed_out' });
      // Tokens without their data: the keychain outlived an uninstall, or a wipe was cut short.
      if (saved?.deletionAsked) await wipe(saved.userId);
      if (saved) await tokenStore.write(null);
    },

    sendCode: async (email: string): Promise<void> => {
      await api.call('startCode', { email });
      verified = null;
    },

    signInWithCode: async (answer: Input<'verifyCode'>): Promise<void> => {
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

    sync: (): Promise<void> => {
      const run = whileSignedIn(({ saved, call }) => syncClient.sync(saved.userId, call));
      syncing = run.catch(() => undefined);
      return run;
    },

    /** Works offline. The server is told if it can be; otherwise the discarded tokens run out. */
    signOut: (): Promise<void> =>
      whileSignedIn(async (session) => {
        api.call('signOut', { refreshToken: session.saved.refreshToken }).catch(() => undefined);
        await end(session);
      }),

    deleteAccount: (): Promise<void> =>
      whileSignedIn(async (session) => {
        await session.save({ deletionAsked: true });
        await session.call('deleteAccount', {}).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
        });
        // A sync under way would write its cursor after the wipe.
        await syncing;
        await end(session, 'deleted');
      }),

    subscribe(listener: (state: AccountState) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type AccountService = ReturnType<typeof createAccount>;
