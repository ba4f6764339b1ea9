import { randomUUID } from 'node:crypto';
import type { TestContext } from 'node:test';

import { createApi, type Api } from '@/lib/services/api/client';
import { createApp } from '@/server/app';
import type { Db } from '@/server/db/open';
import { listen } from '@/server/listen';
import { codeSender } from '@/server/mail';
import { readSettings } from '@/server/settings';
import { RECORDS_PER_REQUEST, SYNC_VERSION } from '@/types/api';
import type { AccountRecord } from '@/types/records';

import { sharedPglite } from './stores';

export const newAddress = () => `member-${randomUUID().slice(0, 8)}@example.com`;

/** A clock that starts at an instant, runs, and can be moved. */
export function runningClock(at: string | number | Date) {
  let offsetMs = new Date(at).getTime() - Date.now();
  return { now: () => Date.now() + offsetMs, pass: (ms: number) => void (offsetMs += ms) };
}

/** What a test does with any backend, as a member would: sign in by a code, then read and write. */
export function membersOf(api: Api, codeFor: (email: string) => string | Promise<string>) {
  return async function signIn(email = newAddress()) {
    await api.call('startCode', { email });
    const credentials = await api.call('verifyCode', { email, code: await codeFor(email) });
    const { accessToken } = credentials;
    return {
      ...credentials,
      async put(records: readonly AccountRecord[]) {
        for (let start = 0; start < records.length; start += RECORDS_PER_REQUEST) {
          const batch = records.slice(start, start + RECORDS_PER_REQUEST);
          await api.call('push', { version: SYNC_VERSION, records: batch }, accessToken);
        }
      },
      async records() {
        const all: AccountRecord[] = [];
        for (let page = { cursor: 0, more: true }; page.more;) {
          const next = await api.call('pull', { since: page.cursor }, accessToken);
          all.push(...next.records);
          page = next;
        }
        return all;
      },
    };
  };
}

export interface BackendOptions {
  db?: Db;
  now?: () => number;
  env?: Record<string, string>;
  webRoot?: string;
  /** Really sends the codes, to the server at `env.SMTP_URL`. */
  mail?: boolean;
  /** Awaited before each request is handled. */
  gate?: () => unknown;
}

/** The real server on a loopback port of this process. Its codes go to `codeFor` in place of a mailbox. */
export async function startBackend({
  db,
  now = Date.now,
  env = {},
  webRoot,
  mail,
  gate,
}: BackendOptions = {}) {
  const store = db ? { db, close: async () => {} } : await sharedPglite();
  const codes = new Map<string, string>();
  const settings = readSettings(env);
  const app = createApp(
    {
      db: store.db,
      settings,
      // A secret of its own also gives each backend its own rate limits in a shared database.
      secret: env.AUTH_SECRET ?? randomUUID(),
      now,
      sendCode: mail ? codeSender(settings) : async (email, code) => void codes.set(email, code),
    },
    webRoot,
  );
  const respond = async (request: Request, bindings: unknown) => {
    await gate?.();
    return app.fetch(request, bindings);
  };
  const server = await listen(respond, '127.0.0.1', 0);
  const url = `http://localhost:${server.port}`;
  const direct = `http://127.0.0.1:${server.port}`;
  const api = createApi(direct, fetch);
  const codeFor = (email: string) => codes.get(email)!;
  return {
    url,
    port: server.port,
    api,
    fetch: (path: string, init?: RequestInit) => fetch(direct + path, init),
    codeFor,
    signIn: membersOf(api, codeFor),
    close: () => server.close(0).then(store.close),
  };
}

/** The same, for the length of one test. */
export async function backendFor(t: TestContext, options?: BackendOptions) {
  const backend = await startBackend(options);
  t.after(backend.close);
  return backend;
}

export type TestBackend = Awaited<ReturnType<typeof startBackend>>;
