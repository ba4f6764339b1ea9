import { setImmediate } from 'node:timers/promises';

import { createIphone } from '@/lib/services/shield/simulator/iphone';
import { newSystem } from '@/lib/services/shield/simulator/system';
import type { Picks } from '@/lib/services/shield/simulator/tokens';
import type { ScreenTime } from '@/lib/services/shield/library';
import { selectionOf } from '@/lib/services/shield/selection';
import { createShield } from '@/lib/services/shield/shield';
import { signalsOf } from '@/lib/services/shield/signals';
import { createTraining } from '@/lib/services/training/training';

import { createDevice } from './device';
import { completeMission, PROGRAM_SETTINGS } from './phone';

let ids = 0;

/** The real clock, training service and shield, on real SQLite, over the simulator of Screen Time. */
export function createLockedPhone(startAt: string, options?: Parameters<typeof createDevice>[1]) {
  const device = createDevice(startAt, options);
  const system = newSystem();
  const ios = createIphone(system, { device: device.time, askMember: async () => phone.allows });
  let running: ReturnType<typeof launch> | null = null;

  function launch() {
    const library = ios.launch();
    const screenTime = new Proxy(library, {
      get:
        (_, name: keyof ScreenTime) =>
        (...args: never[]) => {
          phone.calls.push(name);
          phone.beforeCall?.(name);
          return ((phone.faults[name] ?? library[name]) as (...args: never[]) => unknown)(...args);
        },
    });
    const { database, clock } = device.start(signalsOf(screenTime));
    const training = createTraining({
      database,
      clock,
      isProAt: (trustedMs) => phone.isProAt(trustedMs),
      newId: () => `id${++ids}`,
    });
    const shield = createShield({ screenTime, training, canNotify: async () => true });
    return { database, clock, training, shield, library, stop: shield.watch() };
  }

  const phone = {
    device,
    system,
    ios,
    /** The member's answer to the Screen Time prompt. */
    allows: true,
    isProAt: async (_trustedMs: number) => false,
    /** Replaces calls of the library. */
    faults: {} as Partial<ScreenTime>,
    beforeCall: undefined as ((name: keyof ScreenTime) => void) | undefined,
    calls: [] as string[],

    get isRunning() {
      return running !== null;
    },
    get app() {
      if (!running) throw new Error('The app is not running.');
      return running;
    },

    /** Lets the app and iOS answer each other until both are quiet. */
    async settle() {
      do {
        ios.deliverCallbacks();
        await setImmediate();
      } while (system.callbacks.length > 0);
    },

    launch: () => void (running ??= launch()),

    /** Launches the app, or brings it to the foreground. */
    async open() {
      await phone.use();
      if (running) void running.shield.reconcile();
      running ??= launch();
      await running.training.refresh();
      await running.clock.confirm().then(running.training.refresh, () => undefined);
      await phone.use();
      return (await running.training.refresh())!;
    },

    /** The member picks the phone up, without opening this app. */
    async use() {
      ios.queueCallbacks();
      await phone.settle();
    },

    kill() {
      running?.stop();
      running = null;
      ios.kill();
    },

    reboot(offMs = 0) {
      phone.kill();
      device.restart(offMs);
    },

    async select(names: Partial<Picks>) {
      await phone.app.shield.select(selectionOf(ios.pick(names)));
      await phone.settle();
    },

    async onboard(names: Partial<Picks> = { apps: ['Clips', 'Feed'] }) {
      await phone.open();
      await phone.app.shield.requestPermission();
      await phone.select(names);
      await phone.app.training.begin(PROGRAM_SETTINGS);
      await phone.settle();
      return phone;
    },

    async complete() {
      const today = await completeMission(phone.app.training);
      await phone.settle();
      return today;
    },

    async spendJoker() {
      await phone.app.training.spendJoker();
      await phone.settle();
    },

    status: () => phone.app.shield.status()!,
    blocks: (name = 'Clips', category?: string) => ios.isBlocked({ name, category }),
  };
  return phone;
}

export type LockedPhone = ReturnType<typeof createLockedPhone>;

/** Each test's phones are killed after it, since a running app holds a timer. */
export function lockedPhones() {
  const phones: LockedPhone[] = [];
  afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));
  return (...args: Parameters<typeof createLockedPhone>) => {
    phones.push(createLockedPhone(...args));
    return phones.at(-1)!;
  };
}
