import { setImmediate } from 'node:timers/promises';

import { createDatabase } from '@/lib/db/database';
import { readOutbox } from '@/lib/db/outbox';
import { createApi } from '@/lib/services/api/client';
import { createAuth, type AuthState } from '@/lib/services/auth/auth';
import { watchPro } from '@/lib/services/billing/pro-watch';
import { createSubscription } from '@/lib/services/billing/subscription';
import { createClock } from '@/lib/services/clock/trusted-clock';
import type { ScreenTime } from '@/lib/services/shield/library';
import { selectionOf } from '@/lib/services/shield/selection';
import { createShield } from '@/lib/services/shield/shield';
import { signalsOf } from '@/lib/services/shield/signals';
import { createIphone } from '@/lib/services/shield/simulator/iphone';
import { newSystem } from '@/lib/services/shield/simulator/system';
import type { Picks } from '@/lib/services/shield/simulator/tokens';
import { createSyncClient } from '@/lib/services/sync/sync-client';
import { createTraining } from '@/lib/services/training/training';

import { createFlags, createScriptedBilling } from './billing';
import { createFakeBackend } from './fake-backend';
import { createPasskey } from './passkey';
import { killableFile, openSqlite, sqliteFile } from './sqlite';
import { completeMission, PROGRAM_SETTINGS } from './training-rig';

/**
 * The rig for anything that involves time, the shield, a sign-in or sync: one server and any number of iPhones
 * in one true time. Each phone runs every real service on real SQLite, over the simulator of Screen Time, with no
 * screens. Nothing happens by a timer: a test calls `open` or `sync`.
 */

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const BOOT_MS = 20_000;

/**
 * `no_time`: only `/time` fails. `late_time` and `late_pull`: that answer comes once the app has dealt with the
 * other. `slow`: everything waits until `catchUp` is called.
 */
export type Link = 'online' | 'offline' | 'no_time' | 'late_time' | 'late_pull' | 'slow';

const LATE_REQUEST = { late_time: 'GET /time', late_pull: 'GET /profile' };

let ids = 0;

export function createWorld(startAt: string, realBackend?: ReturnType<typeof createFakeBackend>) {
  const phones: Phone[] = [];
  const world = {
    trueMs: Date.parse(startAt),
    /** How wrong the server's `/time` is. */
    serverAheadMs: 0,
    backend: realBackend ?? createFakeBackend({ now: () => world.trueMs }),
    pass: (ms: number) => void (world.trueMs += ms),
    passTo: (instant: string) => void (world.trueMs = Date.parse(instant)),
    newPhone(options: PhoneOptions = {}) {
      phones.push(createPhone(world, options));
      return phones.at(-1)!;
    },
    /** An app whose shield has failed holds a timer. */
    close: () => phones.forEach((phone) => phone.kill()),
  };
  return world;
}

/** Makes worlds that are closed after each Jest test. */
export function worlds() {
  const made: World[] = [];
  afterEach(() => made.splice(0).forEach((world) => world.close()));
  return (startAt: string) => {
    made.push(createWorld(startAt));
    return made.at(-1)!;
  };
}

interface PhoneOptions {
  timeZone?: string;
  /** As on Android. */
  hasBootId?: boolean;
  sql?: ReturnType<typeof openSqlite>;
  /** Whatever the store says. */
  isPro?: boolean;
}

/** The hardware: its storage, its uptime and its settable date. */
function createDevice(world: World, { timeZone = 'UTC', hasBootId = false, sql }: PhoneOptions) {
  let bootedMs = world.trueMs - 3 * DAY;
  const device = {
    file: sqliteFile(sql),
    get sql() {
      return device.file.sql;
    },
    /** How far the member has moved the date. */
    skewMs: 0,
    timeZone,
    time: {
      elapsed: () => ({ elapsedMs: world.trueMs - bootedMs, ...(hasBootId && { bootId: String(bootedMs) }) }),
      nowMs: () => world.trueMs + device.skewMs,
      timeZone: () => device.timeZone,
    },
    restart(offMs: number) {
      bootedMs = world.trueMs + offMs;
      world.trueMs = bootedMs + BOOT_MS;
    },
  };
  return device;
}

/** A phone's way to the server, which a test can meddle with. */
function createNetwork(world: World, link: () => Link) {
  const waiting: (() => void)[] = [];
  const network = {
    /** `METHOD /path` of each request made. */
    log: [] as string[],
    /** Stands between the phone and the server. `send` makes the request. */
    through: (_request: string, send: () => Promise<Response>) => send(),
    mend: () => void (network.through = (_, send) => send()),
    /** The next such request reaches the server, and its reply is lost. */
    dropReplyTo(target: string) {
      network.through = async (request, send) => {
        const response = await send();
        if (request !== target) return response;
        network.mend();
        throw new TypeError('connection reset');
      };
    },
    isWaiting: () => waiting.length > 0,
    answerWaiting: () => waiting.splice(0).forEach((answer) => answer()),
    api: createApi('', async (url, init) => {
      const request = `${init.method} ${url.split('?')[0]}`;
      network.log.push(request);
      if (link() === 'slow') await new Promise<void>((answer) => waiting.push(answer));
      if (link() === 'offline' || (link() === 'no_time' && url === '/time')) throw new TypeError('offline');
      const response = await network.through(request, () => world.backend.fetch(url, init));
      if (request === LATE_REQUEST[link()]) await setImmediate();
      return response;
    }),
  };
  return network;
}

function createPhone(world: World, options: PhoneOptions) {
  const device = createDevice(world, options);
  const network = createNetwork(world, () => phone.link);
  const system = newSystem();
  const ios = createIphone(system, { device: device.time, askMember: async () => phone.allows });
  const flags = createFlags();
  const authenticator = createPasskey();
  let running: ReturnType<typeof startApp> | null = null;
  const slowSyncs: Promise<unknown>[] = [];

  function startApp() {
    const { api } = network;
    const library = ios.launch();
    const screenTime = new Proxy(library, {
      get:
        (_, name: keyof ScreenTime) =>
        (...args: never[]) => {
          phone.beforeCall?.(name);
          return ((phone.faults[name] ?? library[name]) as (...args: never[]) => unknown)(...args);
        },
    });
    const file = killableFile(device.file);
    const database = createDatabase(file);
    const clock = createClock({
      database,
      device: device.time,
      signals: signalsOf(screenTime),
      serverTime: () => api.time().then(() => world.trueMs + world.serverAheadMs),
    });
    const subscription = createSubscription({ billing: phone.store.billing, flags, clock });
    const isProAt = options.isPro ? async () => true : subscription.isProAt;
    const training = createTraining({ database, clock, isProAt, newId: () => `id${++ids}` });
    const shield = createShield({ screenTime, training, canNotify: async () => true });
    const onRefused = (error: Error) => phone.refused.push(error);
    const auth = createAuth({
      api,
      database,
      flags,
      clock,
      training,
      shield,
      authenticator,
      tokenStore: { read: async () => phone.keychain, write: async (text) => void (phone.keychain = text) },
      syncClient: createSyncClient({ database, clock, training, onRefused }),
    });
    auth.subscribe((state) => (phone.authState = state));
    clock.onConfirmed(() => void training.refresh().catch(() => undefined));
    watchPro(subscription, clock, training);
    const stops = [shield.watch(), file.kill];
    return {
      database,
      clock,
      training,
      shield,
      auth,
      subscription,
      stop: () => stops.forEach((stop) => stop()),
    };
  }

  const phone = {
    world,
    device,
    network,
    system,
    ios,
    store: createScriptedBilling(() => world.trueMs),
    link: 'online' as Link,
    keychain: null as string | null,
    authState: undefined as AuthState | undefined,
    /** The server's refusals of single records. */
    refused: [] as Error[],
    /** The member's answer to the Screen Time prompt. */
    allows: true,
    /** Replaces calls of the Screen Time library. */
    faults: {} as Partial<ScreenTime>,
    beforeCall: undefined as ((name: keyof ScreenTime) => void) | undefined,

    get isRunning() {
      return running !== null;
    },
    get app() {
      if (!running) throw new Error('The app is not running.');
      return running;
    },
    today: async () => (await phone.app.training.refresh())!,
    status: () => phone.app.shield.store.getState().status!,
    blocks: (name = 'Clips', category?: string) => ios.isBlocked({ name, category }),
    unsent: async (userId: string) =>
      (await phone.app.database.transact((sql) => readOutbox(sql, userId, 1e6))).records,

    /** Lets the app and iOS answer each other until both are quiet. */
    async settle() {
      do {
        ios.deliverCallbacks();
        await setImmediate();
      } while (system.callbacks.length > 0);
    },

    /** The member picks the phone up, without opening this app. */
    async use() {
      ios.queueCallbacks();
      await phone.settle();
    },

    /** Starts the services afresh, and does nothing with them. */
    launch() {
      phone.kill();
      return (running = startApp());
    },

    /** Launches the app or brings it to the foreground, which syncs. */
    async open() {
      await phone.use();
      if (running) void running.shield.reconcile();
      else await phone.launch().auth.restore();
      await phone.today();
      return phone.sync();
    },

    /** A server that cannot be reached, or that ends the sign-in, is no failure here. */
    async sync() {
      const sync = phone.app.auth.sync().catch((error) => {
        if (!['unavailable', 'unauthorized', 'account_deleted'].includes(error.code)) throw error;
      });
      if (phone.link === 'slow') slowSyncs.push(sync);
      else await sync;
      await phone.settle();
      return phone.today();
    },

    /** The slow connection answers at last. */
    async catchUp() {
      phone.link = 'online';
      network.answerWaiting();
      await Promise.all(slowSyncs.splice(0));
      await phone.settle();
      return phone.today();
    },

    goOnline() {
      phone.link = 'online';
      return phone.open();
    },

    kill() {
      running?.stop();
      running = null;
      slowSyncs.length = 0;
      ios.kill();
    },

    reboot(offMs = 0) {
      phone.kill();
      device.restart(offMs);
    },

    restartOffline(offMs = 0) {
      phone.link = 'offline';
      phone.reboot(offMs);
    },

    async signIn(email: string) {
      if (!running) await phone.open();
      const { auth } = phone.app;
      if (phone.authState?.status === 'signed_in') await auth.signOut();
      await auth.sendCode(email);
      await auth.signInWithCode({ email, code: await world.backend.codeFor(email) });
      return phone.sync();
    },

    async select(names: Partial<Picks>) {
      await phone.app.shield.select(selectionOf(ios.pick(names)));
      await phone.settle();
    },

    async pickApps(names: Partial<Picks> = { apps: ['Clips', 'Feed'] }) {
      await phone.app.shield.requestPermission();
      await phone.select(names);
    },

    /** A fresh install: signs in, picks apps, and makes a program if the account has none. */
    async setUp(email = 'member@example.com', settings = {}, apps?: Partial<Picks>) {
      await phone.signIn(email);
      await phone.pickApps(apps);
      await phone.app.training.begin({ ...PROGRAM_SETTINGS, ...settings });
      await phone.sync();
      return phone;
    },

    /** Does the mission in the running app. */
    async complete() {
      const today = await completeMission(phone.app.training);
      await phone.settle();
      return today;
    },

    /** Opens the app, does the mission, and syncs if it can. */
    async train() {
      await phone.open();
      await phone.complete();
      return phone.sync();
    },

    async spendJoker() {
      await phone.app.training.spendJoker();
      await phone.settle();
    },
  };
  return phone;
}

export type World = ReturnType<typeof createWorld>;
export type Phone = ReturnType<typeof createPhone>;
