import { createAccount, type AccountState } from '@/lib/services/account/account';
import { createApi } from '@/lib/services/api/client';
import { watchPro } from '@/lib/services/billing/pro-watch';
import { createSubscription } from '@/lib/services/billing/subscription';
import { createSyncClient } from '@/lib/services/sync/sync-client';
import type { ProgramSettings } from '@/types/records';

import { createFlags, createScriptedBilling } from './billing';
import type { createDevice } from './device';
import { createFakeBackend } from './fake-backend';
import { createLockedPhone } from './iphone';
import { createPasskey } from './passkey';
import { completeMission, PROGRAM_SETTINGS } from './phone';

/** `no_time`: only `/time` fails. `slow`: everything waits until `catchUp` is called. */
export type Link = 'online' | 'offline' | 'no_time' | 'slow';

/** One server and any number of iPhones in one true time. Each runs every real service, as the app wires them. */
export function createWorld(startAt: string) {
  const world = {
    trueMs: Date.parse(startAt),
    /** How wrong the server's `/time` is. */
    serverAheadMs: 0,
    backend: createFakeBackend({ now: () => world.trueMs }),
    pass: (ms: number) => void (world.trueMs += ms),
    passTo: (instant: string) => void (world.trueMs = Date.parse(instant)),
    newPhone,
    close: () => phones.forEach((phone) => phone.kill()),
  };
  const phones: { kill(): void }[] = [];

  function newPhone(options: Parameters<typeof createDevice>[1] = {}) {
    const iphone = createLockedPhone(startAt, { ...options, world });
    const { device } = iphone;
    const flags = createFlags();
    const waiting: (() => void)[] = [];
    let keychain: string | null = null;
    let services: ReturnType<typeof startServices>;
    let background: Promise<unknown> = Promise.resolve();

    const api = createApi('', async (url, init) => {
      if (phone.link === 'slow') await new Promise<void>((answer) => waiting.push(answer));
      if (phone.link === 'offline' || (phone.link === 'no_time' && url === '/time'))
        throw new TypeError('offline');
      return world.backend.fetch(url, init);
    });
    device.serverTime = async () => (await api.time()) + world.serverAheadMs;

    function startServices() {
      const { database, clock, training, shield } = iphone.app;
      const subscription = createSubscription({ billing: phone.store.billing, flags, clock });
      iphone.isProAt = subscription.isProAt;
      watchPro(subscription, clock, training);
      clock.onConfirmed(() => void training.refresh());
      const account = createAccount({
        api,
        database,
        clock,
        training,
        shield,
        tokenStore: { read: async () => keychain, write: async (text) => void (keychain = text) },
        authenticator: createPasskey(),
        syncClient: createSyncClient({ database, clock, training, onRefused: () => undefined }),
      });
      account.subscribe((state) => (phone.session = state));
      return { account, subscription };
    }

    const phone = Object.assign(Object.create(iphone) as typeof iphone, {
      link: 'online' as Link,
      session: undefined as AccountState | undefined,
      store: createScriptedBilling(() => world.trueMs),
      account: () => services.account,
      subscription: () => services.subscription,
      today: async () => (await iphone.app.training.refresh())!,

      /** Launches the app or brings it to the foreground, which asks for the time and syncs. */
      async open() {
        await iphone.use();
        if (!iphone.isRunning) {
          iphone.launch();
          services = startServices();
          await services.account.restore();
        }
        void iphone.app.shield.reconcile();
        await iphone.app.training.refresh();
        return phone.sync();
      },

      async sync() {
        const { clock } = iphone.app;
        const isSignedIn = phone.session?.status === 'signed_in';
        background = (isSignedIn ? services.account.sync() : clock.confirm()).catch((error) => {
          if (!['unavailable', 'unauthorized', 'account_deleted'].includes(error.code)) throw error;
        });
        if (phone.link !== 'slow') await background;
        await iphone.settle();
        return phone.today();
      },

      /** The slow connection answers at last. */
      async catchUp() {
        phone.link = 'online';
        for (const answer of waiting.splice(0)) answer();
        await background;
        await iphone.settle();
        return phone.today();
      },

      async signIn(email: string) {
        if (phone.session?.status === 'signed_in') await services.account.signOut();
        await services.account.sendCode(email);
        await services.account.signInWithCode({ email, code: world.backend.codeFor(email) });
        return phone.sync();
      },

      async pickApps() {
        await iphone.app.shield.requestPermission();
        await iphone.select({ apps: ['Clips', 'Feed'] });
      },

      /** A fresh install: signs in, picks two apps, and makes a program if the account has none. */
      async setUp(email: string, settings: Partial<ProgramSettings> = {}) {
        await phone.open();
        await phone.signIn(email);
        await phone.pickApps();
        await iphone.app.training.begin({ ...PROGRAM_SETTINGS, ...settings });
        await phone.sync();
        return phone;
      },

      /** Opens the app, does the mission, and syncs if it can. */
      async train() {
        await phone.open();
        await completeMission(iphone.app.training);
        return phone.sync();
      },

      restartOffline(offMs = 0) {
        phone.link = 'offline';
        iphone.reboot(offMs);
      },

      goOnline() {
        phone.link = 'online';
        return phone.open();
      },
    });
    phones.push(phone);
    return phone;
  }

  return world;
}

export type World = ReturnType<typeof createWorld>;
export type WorldPhone = ReturnType<World['newPhone']>;

/** Each test's phones are killed after it, since a running app holds a timer. */
export function worlds() {
  const made: World[] = [];
  afterEach(() => made.splice(0).forEach((world) => world.close()));
  return (startAt: string) => {
    made.push(createWorld(startAt));
    return made.at(-1)!;
  };
}
