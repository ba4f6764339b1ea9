import { readOutbox } from '@/lib/db/outbox';
import { createAccount, type AccountState } from '@/lib/services/account/account';
import { createApi, type Fetch } from '@/lib/services/api/client';
import { createSyncClient } from '@/lib/services/sync/sync-client';

import { createPasskey } from './passkey';
import { createPhone } from './phone';

interface Backend {
  fetch: Fetch;
  codeFor: (email: string) => string | Promise<string>;
}

interface Options {
  /** Another phone's, to relaunch it. */
  sql?: ReturnType<typeof createPhone>['sql'];
  keychain?: { text: string | null };
}

/** A phone with the real account and sync services, whose connection the test can meddle with. */
export function createSyncedPhone(
  backend: Backend,
  at: string,
  { sql, keychain = { text: null } }: Options = {},
) {
  const base = createPhone(at, { sql });
  const network = {
    /** `METHOD /path` of each request made. */
    log: [] as string[],
    /** Stands between the phone and the server. `send` makes the request. */
    through: (_request: string, send: () => Promise<Response>) => send(),
    mend: () => void (network.through = (_, send) => send()),
    cut: () => void (network.through = () => Promise.reject(new TypeError('offline'))),
    /** The next such request reaches the server, and its reply is lost. */
    dropReplyTo(target: string) {
      network.through = async (request, send) => {
        const response = await send();
        if (request !== target) return response;
        network.mend();
        throw new TypeError('connection reset');
      };
    },
  };
  const api = createApi('', (url, init) => {
    const request = `${init.method} ${url.split('?')[0]}`;
    network.log.push(request);
    return network.through(request, () => backend.fetch(url, init));
  });
  const { database, training } = base;
  const clock = { confirm: async () => void (await api.time()) };
  const account = createAccount({
    api,
    database,
    tokenStore: { read: async () => keychain.text, write: async (text) => void (keychain.text = text) },
    authenticator: createPasskey(),
    clock,
    training,
    shield: { hasApps: () => false, erase: async () => void (phone.shieldLifted = true) },
    syncClient: createSyncClient({
      database,
      training,
      clock,
      onRefused: (error) => phone.refused.push(error),
    }),
  });
  const phone = Object.assign(base, {
    account,
    network,
    keychain,
    state: undefined as AccountState | undefined,
    shieldLifted: false,
    refused: [] as Error[],
    async signIn(email: string) {
      await account.sendCode(email);
      await account.signInWithCode({ email, code: await backend.codeFor(email) });
    },
    unsent: async (userId: string) => (await database.transact((tx) => readOutbox(tx, userId, 1e6))).records,
  });
  account.subscribe((state) => (phone.state = state));
  return phone;
}

export type SyncedPhone = ReturnType<typeof createSyncedPhone>;
