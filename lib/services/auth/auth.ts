import { createStore } from 'zustand/vanilla';

import {
  addressState,
  findEarlierOwner,
  hasProgram,
  leaveUnfinishedOwner,
  readOwner,
} from '@/lib/db/accounts';
import type { Api } from '@/lib/services/api/client';
import type { Shield } from '@/lib/services/shield/shield';
import type { SyncClient } from '@/lib/services/sync/sync-client';
import type { Training } from '@/lib/services/training/training';
import { ApiError, type Credentials, type Input, type Output } from '@/types/api';

import { createLockHolder, type LockHolderDependencies } from './lock-holder';
import { createSignIn, isUnauthorized, readSaved, type SignIn, type TokenStore } from './sign-in';

/** The phone's passkey sheet. Null means that the member dismissed it. */
export interface Authenticator {
  create(options: Output<'startPasskeyRegistration'>): Promise<Input<'verifyPasskeyRegistration'> | null>;
  get(options: Output<'startPasskeySignIn'>): Promise<Input<'verifyPasskeySignIn'> | null>;
}

export interface AuthDependencies extends LockHolderDependencies {
  api: Api;
  tokenStore: TokenStore;
  syncClient: SyncClient;
  authenticator: Authenticator;
  training: Pick<Training, 'refresh' | 'readLock' | 'eraseAccount'>;
  shield: Pick<Shield, 'hasApps' | 'erase'>;
}

export type AuthState =
  | { status: 'loading' }
  | { status: 'signed_in'; userId: string; email: string }
  | {
      status: 'signed_out';
      reason?: 'expired' | 'deleted';
      /** This address came back under a new id, and its sign-in waits for `chooseOldHistory`. */
      oldHistoryOf?: string;
    };

export type OldHistoryChoice = 'keep' | 'erase';

/** Who is signed in. Only deletion touches the shield. */
export function createAuth(dependencies: AuthDependencies) {
  const { api, tokenStore, database, syncClient, authenticator, clock, training, shield } = dependencies;
  const store = createStore<AuthState>(() => ({ status: 'loading' }));
  const lockHolder = createLockHolder(dependencies);
  let current: SignIn | null = null;
  /** A code works once, so its tokens are kept for another try if the first pull fails. */
  let verified: (Input<'verifyCode'> & { credentials: Credentials }) | null = null;
  let awaitingChoice: SignIn | null = null;

  const announce = (state: AuthState) => store.setState(state, true);

  /** Full storage must not keep the member out, and this is done again at each launch. */
  const rememberHolder = () => lockHolder.remember().catch(() => undefined);

  async function begin(signIn: SignIn): Promise<void> {
    current = signIn;
    announce({ status: 'signed_in', userId: signIn.saved.userId, email: signIn.saved.email });
    await rememberHolder();
  }

  /** Leaves Welcome with a mission to offer, if this phone has had one. */
  async function keepWayToUnlock(): Promise<void> {
    await database.transact(leaveUnfinishedOwner);
    await training.refresh();
    await rememberHolder();
  }

  /** The shield goes first and the tokens last, so that a wipe that is cut short is done again. */
  async function wipe(userId: string): Promise<void> {
    if ((await database.transact(readOwner)) === userId) {
      await shield.erase();
      await lockHolder.forget();
    }
    await training.eraseAccount(userId);
  }

  async function end(signIn: SignIn, reason?: 'expired' | 'deleted'): Promise<void> {
    if (current !== signIn) return;
    current = null;
    signIn.close();
    announce({ status: 'signed_out', reason });
    if (reason === 'deleted') await wipe(signIn.saved.userId);
    await tokenStore.write(null);
    await keepWayToUnlock();
  }

  async function whileSignedIn<T>(task: (signIn: SignIn) => Promise<T>): Promise<T> {
    const signIn = current;
    if (!signIn) throw new ApiError('unauthorized', 'Sign in first.');
    try {
      return await task(signIn);
    } catch (error) {
      if (isUnauthorized(error)) await end(signIn, error.code === 'account_deleted' ? 'deleted' : 'expired');
      throw error;
    }
  }

  const saveAddress = ({ userId, email }: Credentials) =>
    database.transact((sql) => addressState.write(sql, email, userId));

  /**
   * An address that comes back under a new id was deleted, or lost in a restore from backup. Returns the earlier
   * id if this phone holds a history for it and the server knows of no deletion.
   */
  async function findOldHistory({ saved, call }: SignIn): Promise<string | null> {
    const earlierId = await database.transact((sql) => findEarlierOwner(sql, saved.email, saved.userId));
    if (earlierId === null) return null;
    if ((await call('wasDeleted', { userId: earlierId })).deleted) await wipe(earlierId);
    else if (await database.transact((sql) => hasProgram(sql, earlierId))) return earlierId;
    else await training.eraseAccount(earlierId);
    return null;
  }

  async function enter(signIn: SignIn, choice?: OldHistoryChoice): Promise<void> {
    const { userId, email } = signIn.saved;
    await lockHolder.refuseOthers(signIn.saved);
    const earlierId = await findOldHistory(signIn);
    if (earlierId && !choice) {
      awaitingChoice = signIn;
      return announce({ status: 'signed_out', oldHistoryOf: email });
    }
    if (earlierId && choice === 'keep') await syncClient.carryOver(earlierId, userId);
    await syncClient.open(userId, signIn.call, shield.hasApps);
    await saveAddress(signIn.saved);
    // Only now, so that the lock has passed to the new account, and an earned day with it.
    if (earlierId && choice === 'erase') await training.eraseAccount(earlierId);
    await signIn.save();
    awaitingChoice = null;
    await begin(signIn);
  }

  const enterWith = (credentials: Credentials) => enter(createSignIn(api, tokenStore, credentials));

  return {
    subscribe: store.subscribe,

    /** Picks up the last sign-in, without the network. */
    async restore(): Promise<void> {
      const [saved, owner] = await Promise.all([readSaved(tokenStore), database.transact(readOwner)]);
      if (saved?.userId === owner) {
        // Database version 1 did not keep the address. Full storage must not sign the member out.
        await saveAddress(saved).catch(() => undefined);
        return begin(createSignIn(api, tokenStore, saved));
      }
      announce({ status: 'signed_out' });
      // Tokens without their data: the keychain outlived an uninstall, or the database was set aside.
      if (saved) await tokenStore.write(null);
      await keepWayToUnlock();
    },

    ownerAddress: lockHolder.address,

    sendCode: async (email: string): Promise<void> => {
      await lockHolder.refuseOthers({ email });
      await api.call('startCode', { email });
      verified = null;
    },

    signInWithCode: async (answer: Input<'verifyCode'>): Promise<void> => {
      await lockHolder.refuseOthers(answer);
      if (verified?.email !== answer.email || verified.code !== answer.code) {
        verified = { ...answer, credentials: await api.call('verifyCode', answer) };
      }
      await enterWith(verified.credentials);
      verified = null;
    },

    /** Resolves to false if the sheet gave no passkey. */
    signInWithPasskey: async (): Promise<boolean> => {
      const answer = await authenticator.get(await api.call('startPasskeySignIn', {}));
      if (answer) await enterWith(await api.call('verifyPasskeySignIn', answer));
      return answer !== null;
    },

    /** Finishes the sign-in that was waiting for this. Null gives it up, and changes nothing. */
    chooseOldHistory: async (choice: OldHistoryChoice | null): Promise<void> => {
      if (!awaitingChoice) return;
      if (choice) return enter(awaitingChoice, choice);
      awaitingChoice = null;
      announce({ status: 'signed_out' });
    },

    /** Resolves to whether one was added. */
    addPasskey: (): Promise<boolean> =>
      whileSignedIn(async ({ call }) => {
        const answer = await authenticator.create(await call('startPasskeyRegistration', {}));
        if (answer) await call('verifyPasskeyRegistration', answer);
        return answer !== null;
      }),

    /** Signed out, there is only the time to ask for. */
    sync: (): Promise<void> =>
      current ? whileSignedIn(({ saved, call }) => syncClient.sync(saved.userId, call)) : clock.confirm(),

    /** Works offline. The server is told if it can be; otherwise the discarded tokens run out. */
    signOut: (): Promise<void> =>
      whileSignedIn(async (signIn) => {
        api.call('signOut', { refreshToken: signIn.saved.refreshToken }).catch(() => undefined);
        await end(signIn);
      }),

    deleteAccount: (): Promise<void> =>
      whileSignedIn(async (signIn) => {
        await signIn.call('deleteAccount', {}).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
        });
        await end(signIn, 'deleted');
      }),

    /** Starts again from an empty database. The shield stays, and only its holder can sign in. */
    setDataAside: async (): Promise<void> => {
      await database.setAside();
      await (current ? end(current) : training.refresh());
    },
  };
}

export type Auth = ReturnType<typeof createAuth>;
