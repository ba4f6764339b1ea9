import fc from 'fast-check';

import { Refusal } from '@/lib/rules/account';
import { createWorld, DAY, HOUR, MINUTE, type Phone } from '@/tests/support/services-rig';
import { bestStandingOf, dayOf, enter, newDeed, standingOf, weekOf, type Deed } from '@/tests/support/model';
import { PROGRAM_SETTINGS, sessionProgress } from '@/tests/support/phone';
import { runs } from '@/tests/support/runs';

const RUNS = runs({ quick: 10, all: 100 });
const START = '2027-01-06T12:00:00Z';
const EMAILS = ['one@example.com', 'two@example.com'];
const AGES = [30, 45];
/** In winter, these agree on the date from 05:00 to 23:00 UTC. */
const ZONES = ['UTC', 'Europe/Paris', 'America/New_York'];

const WORK = ['complete', 'joker', 'some', 'extra'];

const span = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const of = (weight: number, kind: string, value: fc.Arbitrary<unknown> = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), value, phone: fc.constantFrom(0, 0, 1) }),
});

const event = fc.oneof(
  of(10, 'complete', fc.boolean()),
  of(2, 'joker', fc.boolean()),
  of(1, 'some', fc.boolean()),
  of(2, 'extra', fc.boolean()),
  of(3, 'open'),
  of(2, 'signIn', fc.constantFrom(0, 1)),
  of(1, 'signOut'),
  of(10, 'pass', span(MINUTE, 26 * HOUR)),
  of(2, 'use'),
  of(2, 'kill'),
  // An iPhone cannot see a restart if its uptime has grown longer again by the next launch.
  of(3, 'restart', span(6 * MINUTE, 12 * HOUR)),
  of(1, 'repeatCallback'),
  of(3, 'moveClock', fc.oneof(fc.constantFrom(0, -DAY, DAY, 365 * DAY), span(-3 * DAY, 8 * DAY))),
  of(1, 'fly', fc.constantFrom(...ZONES)),
  of(4, 'link', fc.constantFrom('online', 'online', 'offline', 'offline', 'no_time', 'slow')),
);

const lifeOf = (cheats: boolean) =>
  fc.record({
    cheats: fc.constant(cheats),
    travels: fc.boolean(),
    hasBootIds: fc.tuple(fc.boolean(), fc.boolean()),
    secondAccount: fc.constantFrom(0, 0, 1),
    events: fc.noBias(fc.array(event, { minLength: 0, maxLength: 120, size: 'max' })),
  });

/** What the model holds about one phone. It never asks the app. */
interface Seen {
  phone: Phone;
  account: number;
  signedIn: boolean;
  /** By account. */
  known: Set<Deed>[];
  /** Done since a restart, and not yet entered. */
  waiting: Deed[];
  restarted: boolean;
  clockMoved: boolean;
  /** What earned the day on which another account signed in. */
  leftOpenBy: Deed[];
}

const wasRefused = (action: Promise<unknown>) =>
  action.then(
    () => false,
    (error) => (error instanceof Refusal ? true : Promise.reject(error)),
  );

/** Resolves to whether every deed could be dated. */
async function live({ cheats, travels, hasBootIds, secondAccount, events }): Promise<boolean> {
  const world = createWorld(START);
  const accounts = EMAILS.map(() => ({ firstDay: NaN, deeds: [] as Deed[], onServer: new Set<Deed>() }));
  const phones: Seen[] = [];
  let sessions = 0;

  const hour = () => (world.trueMs % DAY) / HOUR;
  const zonesAgree = () => !travels || (hour() >= 5 && hour() < 23);
  const waitUntilZonesAgree = () => zonesAgree() || world.pass(((29.5 - hour()) % 24) * HOUR);
  const bought = (seen: Seen) => [...accounts[seen.account].deeds, ...seen.leftOpenBy];

  function learnTime(seen: Seen) {
    for (const deed of seen.waiting.splice(0)) {
      enter(deed, [...seen.known[seen.account]]);
      seen.known[seen.account].add(deed);
    }
    seen.restarted = false;
    seen.clockMoved = seen.phone.device.skewMs !== 0;
  }

  function exchange(seen: Seen) {
    const { link } = seen.phone;
    if (link === 'online') learnTime(seen);
    if (!seen.signedIn || link === 'offline' || link === 'slow') return;
    const { onServer } = accounts[seen.account];
    for (const deed of onServer) seen.known[seen.account].add(deed);
    for (const deed of seen.known[seen.account]) onServer.add(deed);
  }

  /** Each open day was bought, and for an honest member who is online, each bought day is open. */
  function checkShield(seen: Seen) {
    const deeds = bought(seen);
    const isOpen = !seen.phone.blocks();
    const isToday = ({ day }: Deed) =>
      zonesAgree() ? day === dayOf(world.trueMs) : Math.abs(day - dayOf(world.trueMs - 5 * HOUR) - 0.5) < 1;
    const isOnline = seen.phone.link === 'online';
    if (deeds.some(({ undatable }) => undatable)) return;
    if (isOpen && (isOnline || !seen.clockMoved)) expect(deeds.some(isToday)).toBe(true);
    if (isOpen && !seen.restarted)
      expect(deeds.some(({ atMs }) => world.trueMs - atMs < 36 * HOUR)).toBe(true);
    if (!cheats && zonesAgree() && isOnline && [...seen.known[seen.account]].some(isToday))
      expect(isOpen).toBe(true);
  }

  async function open(seen: Seen) {
    const { phone } = seen;
    await phone.use();
    const wasBlocked = phone.blocks();
    const today = await phone.open();
    exchange(seen);
    // An unconfirmed clock only tightens the lock.
    if (wasBlocked && seen.restarted && phone.link !== 'no_time') expect(phone.blocks()).toBe(true);
    checkShield(seen);
    return today;
  }

  async function signIn(seen: Seen, account: number) {
    const { phone } = seen;
    const isBlocked = phone.blocks();
    seen.signedIn = false;
    const refused = await wasRefused(phone.signIn(EMAILS[account]));
    expect(refused).toBe(isBlocked && account !== seen.account);
    if (refused) return;
    if (account !== seen.account) seen.leftOpenBy = bought(seen);
    Object.assign(seen, { account, signedIn: true });
    exchange(seen);
    accounts[account].firstDay ||= dayOf(world.trueMs);
    await phone.app.training.begin({ ...PROGRAM_SETTINGS, ageYears: AGES[account] });
    await phone.sync();
  }

  async function work(seen: Seen, kind: string) {
    const { phone, account } = seen;
    const { status, targets } = (await open(seen)).mission;
    const doReps = (exerciseId, count: number, forMission = true) =>
      phone.app.training.saveProgress(
        sessionProgress(exerciseId, count, {
          id: `account${account}-${++sessions}`,
          forMission,
          durationSec: 20,
        }),
      );
    if (kind === 'extra') return void (await doReps('squat', 50, false));
    if (status === 'completed' || status === 'joker') return;
    if (kind === 'some') return void (await doReps(targets[0].exerciseId, 1));
    if (kind === 'joker' && (await wasRefused(phone.app.training.spendJoker()))) return;
    if (kind === 'complete')
      for (const { exerciseId, target, done } of targets) await doReps(exerciseId, target - done);
    await phone.settle();
    expect(phone.blocks()).toBe(false);

    const deed = newDeed(world.trueMs, kind === 'joker' ? 'joker' : targets);
    const jokers = [...seen.known[account], ...seen.waiting].filter(
      ({ isJoker, undatable }) => isJoker && !undatable,
    );
    if (deed.isJoker) expect(jokers.map(({ day }) => weekOf(day))).not.toContain(weekOf(deed.day));
    accounts[account].deeds.push(deed);
    seen.waiting.push(deed);
    if (!seen.restarted && !seen.clockMoved) learnTime(seen);
  }

  async function play(seen: Seen, kind: string, value) {
    const { phone } = seen;
    if (kind === 'pass') world.pass(value);
    if (kind === 'use') await phone.use();
    if (kind === 'link') phone.link = value;
    if (kind === 'fly' && travels) phone.device.timeZone = value;
    if (kind === 'repeatCallback')
      phone.ios.runCallback({ activityName: 'day', callbackName: 'intervalDidStart' });
    if (kind === 'moveClock' && cheats) {
      phone.device.skewMs = value;
      seen.clockMoved = true;
    }
    if (kind === 'kill') phone.kill();
    if (kind === 'restart') {
      phone.reboot(value);
      seen.restarted = true;
    }
    if (kind === 'signOut' && seen.signedIn && phone.isRunning && phone.link !== 'slow') {
      await phone.app.account.signOut();
      seen.signedIn = false;
    }
    // Without a boot id, a launch after the clock was moved looks like a restart.
    const mayLookRestarted = kind === 'restart' || (!phone.isRunning && !hasBootIds[phones.indexOf(seen)]);
    if (seen.clockMoved && seen.restarted && mayLookRestarted)
      for (const deed of seen.waiting) deed.undatable = true;

    if (kind === 'open') await open(seen);
    if (kind === 'signIn') {
      // The server sends one address only so many codes in a quarter of an hour.
      world.pass(15 * MINUTE);
      waitUntilZonesAgree();
      phone.link = 'online';
      await open(seen);
      await signIn(seen, value);
    }
    if (WORK.includes(kind)) {
      waitUntilZonesAgree();
      await work(seen, kind);
      if (value && phone.link !== 'slow') await open(seen);
    }
    if (phone.link === 'slow' && (kind === 'open' || WORK.includes(kind))) {
      await phone.catchUp();
      exchange(seen);
      checkShield(seen);
      phone.link = 'slow';
    }
  }

  /** With Screen Time off, each phone may sign in to each account and send what it holds. */
  async function syncEverything() {
    world.pass(DAY);
    waitUntilZonesAgree();
    for (const seen of phones) {
      seen.phone.link = 'online';
      await open(seen);
      seen.phone.ios.revoke();
      await seen.phone.open();
    }
    for (const account of [0, 1]) {
      for (const seen of [...phones, phones[0]]) await signIn(seen, account);
      await checkAccount(account);
    }
  }

  async function checkAccount(account: number) {
    const { deeds, firstDay } = accounts[account];
    const records = await (await world.backend.signIn(EMAILS[account])).records();
    const held = (kind: string) => records.filter((record) => record.kind === kind).map(({ body }) => body);
    const missions = deeds.filter(({ isJoker }) => !isJoker);
    expect(held('session').filter(({ id }) => !id.startsWith(`account${account}-`))).toEqual([]);
    expect(held('profile').map(({ ageYears }) => ageYears)).toEqual([AGES[account]]);
    expect(held('joker').length).toBeLessThanOrEqual(deeds.length - missions.length);
    expect(held('mission').filter(({ status }) => status === 'completed').length).toBeLessThanOrEqual(
      missions.length,
    );

    for (const { phone } of phones) {
      const { progress, stats } = await phone.today();
      const shown = { xp: progress.totalXp, streak: progress.currentStreak, difficulty: stats.difficulty };
      const today = dayOf(world.trueMs);
      if (!cheats) expect(shown).toEqual(standingOf(deeds, firstDay, today));
      expect(shown.xp).toBeLessThanOrEqual(
        missions.reduce((sum, { exerciseXp }) => sum + exerciseXp + 50, 0),
      );
      if (deeds.some(({ undatable }) => undatable)) continue;
      for (const [figure, best] of Object.entries(bestStandingOf(deeds, firstDay, today))) {
        expect({ [figure]: Math.max(shown[figure], best) }).toEqual({ [figure]: best });
      }
    }
  }

  try {
    for (const [index, account] of [0, secondAccount].entries()) {
      const phone = world.newPhone({
        hasBootId: hasBootIds[index],
        timeZone: travels ? ZONES[index + 1] : 'UTC',
      });
      const seen = { phone, account, known: [new Set<Deed>(), new Set<Deed>()], waiting: [], leftOpenBy: [] };
      phones.push({ ...seen, signedIn: true, restarted: false, clockMoved: false });
      await phone.setUp(EMAILS[account], { ageYears: AGES[account] });
      accounts[account].firstDay = dayOf(world.trueMs);
    }
    for (const { phone, kind, value } of events) await play(phones[phone], kind, value);
    await syncEverything();
    return accounts.every(({ deeds }) => deeds.every(({ undatable }) => !undatable));
  } finally {
    world.close();
  }
}

test.each([
  ["an honest member's XP, streak and difficulty equal the model's", false],
  ["a cheat's never exceed the model's", true],
])(
  'on two phones and two accounts, %s',
  async (_, cheats) => {
    const datable: boolean[] = [];
    await fc.assert(
      fc.asyncProperty(lifeOf(cheats), async (life) => void datable.push(await live(life))),
      { seed: Number(process.env.SEED ?? 14), numRuns: RUNS, endOnFailure: true },
    );
    expect(datable.filter(Boolean).length).toBeGreaterThan(RUNS / 4);
    if (process.env.RUNS)
      console.log(`${datable.filter(Boolean).length} of ${RUNS} runs had no undatable deed`);
  },
  3_600_000,
);
