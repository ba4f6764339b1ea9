import assert from 'node:assert/strict';

import { Refusal } from '@/lib/rules/member';
import * as model from '@/tests/support/model';
import { createWorld, DAY, HOUR, MINUTE, type Phone } from '@/tests/support/services-rig';
import { PROGRAM_SETTINGS, sessionProgress } from '@/tests/support/training-rig';

/** In winter, these agree on the date from 05:00 to 23:00 UTC. */
export const ZONES = ['UTC', 'Europe/Paris', 'America/New_York'];

const LINKS_WITH_TIME = ['online', 'late_time', 'late_pull'];

function newAccount(name: string, ageYears: number) {
  const profile = { ...PROGRAM_SETTINGS, ageYears, excludedExercises: [], reminderTime: null };
  const history = { acts: [] as model.Act[], onServer: new Set<model.Act>(), mayHaveComeback: false };
  return { name, email: `${name}@example.com`, profile, firstDay: NaN, ...history };
}
type Account = ReturnType<typeof newAccount>;

/** What the test knows about one phone without asking the app. */
interface Seen {
  phone: Phone;
  account: Account;
  /** The accounts that it showed before, oldest first. */
  earlier: Account[];
  signedIn: boolean;
  /** What it has entered or pulled, of any account. */
  entered: Set<model.Act>;
  /** Done since a restart, and not yet entered. */
  waiting: model.Act[];
  /** When another account last signed in on an earned day. */
  leftOpenAtMs: number;
  restarted?: boolean;
  clockMoved?: boolean;
  /** iOS may have signalled a midnight that was none. */
  falseMidnight?: boolean;
}

const wasRefused = (action: Promise<unknown>) =>
  action.then(
    () => false,
    (error) => (error instanceof Refusal ? true : Promise.reject(error)),
  );

function check(what: string, shown: unknown, ...allowed: unknown[]) {
  const [got, ...owed] = [shown, ...allowed].map((value) => JSON.stringify(value));
  assert.ok(owed.includes(got), `${what}: expected ${owed.join(' or ')}, got ${got}`);
}

/**
 * Plays a member's life on two phones, and holds each against the model whenever the app is opened.
 * Resolves to whether every act could be dated.
 */
export async function live({ cheats, travels, hasBootIds, events }): Promise<boolean> {
  const world = createWorld('2027-01-06T12:00:00Z');
  const accounts = [newAccount('one', 30), newAccount('two', 45)];
  const phones: Seen[] = [];
  let serial = 0;
  /** False once the clock was moved between two restarts around some work, whose date then nothing proves. */
  let isDatable = true;

  const today = () => model.dayOf(world.trueMs);
  const hour = () => (world.trueMs % DAY) / HOUR;
  const zonesAgree = () => !travels || (hour() >= 5 && hour() < 23);
  const waitUntilZonesAgree = () => zonesAgree() || world.pass(Math.round(((29.5 - hour()) % 24) * HOUR));
  const knownTo = ({ account, entered, waiting }: Seen) =>
    account.acts.filter((act) => entered.has(act) || waiting.includes(act));

  function learnTime(seen: Seen) {
    for (const act of seen.waiting.splice(0)) {
      const wasNeedless = model.dayOf(act.atMs) === today() && model.isEarned(knownTo(seen), today());
      if (act.joker && wasNeedless) act.joker = 'given back';
      seen.entered.add(act);
    }
    Object.assign(seen, {
      restarted: false,
      falseMidnight: false,
      clockMoved: seen.phone.device.skewMs !== 0,
    });
  }

  /** Whichever answers first, the pull goes in before the time. */
  function exchange(seen: Seen) {
    const { account, phone } = seen;
    const syncs = seen.signedIn && phone.link !== 'offline' && phone.link !== 'slow';
    if (syncs) for (const act of account.onServer) seen.entered.add(act);
    if (LINKS_WITH_TIME.includes(phone.link)) learnTime(seen);
    if (!syncs) return;
    for (const act of account.acts) if (seen.entered.has(act)) account.onServer.add(act);
    account.mayHaveComeback ||= model.mayBeComeback([...account.onServer], account.firstDay);
  }

  /** Holds for a cheat too, once the time is known. */
  function checkOpenDayWasBought(seen: Seen) {
    if (seen.phone.blocks() || !isDatable) return;
    const days = zonesAgree() ? [today()] : [0, 1].map((next) => model.dayOf(world.trueMs - 5 * HOUR) + next);
    const isBought = (day) =>
      model.mayBeEarned(seen.account.acts, day) || model.dayOf(seen.leftOpenAtMs) === day;
    if (LINKS_WITH_TIME.includes(seen.phone.link) || !seen.clockMoved)
      assert.ok(days.some(isBought), 'The apps are open on a day that nobody earned');
    const lastMs = Math.max(
      seen.leftOpenAtMs,
      ...seen.account.acts.map(({ atMs, edit }) => (edit ? 0 : atMs)),
    );
    assert.ok(seen.restarted || world.trueMs - lastMs < 36 * HOUR, 'An unlock has lasted over 36 hours');
  }

  function checkNothingIsLost(seen: Seen, { mission, profile, joker }) {
    const known = knownTo(seen);
    if (model.isEarned(known, today())) check('Blocked on an earned day', seen.phone.blocks(), false);
    if (!model.mayBeEarned(known, today())) {
      for (const { exerciseId, target, done } of mission.targets)
        check(`Progress of ${exerciseId}`, done, Math.min(target, model.repsOn(known, today(), exerciseId)));
    }
    if (seen.restarted) return;
    check('The joker', joker, model.isJokerSpent(known, today()) ? 'spent' : 'available');
    for (const [field, value] of Object.entries(model.profileAfter(seen.account.profile, known)))
      check(field, { excludedExercises: [], ...profile }[field], value);
  }

  async function open(seen: Seen, answer = seen.phone.open) {
    const { phone } = seen;
    await phone.use();
    const wasBlocked = phone.blocks();
    const shown = await answer();
    exchange(seen);
    if (wasBlocked && seen.restarted && phone.link !== 'no_time')
      assert.ok(phone.blocks(), 'An unconfirmed clock opened the apps');
    checkOpenDayWasBought(seen);
    check('Has a program', shown !== null, !Number.isNaN(seen.account.firstDay));
    if (shown && !cheats && zonesAgree() && !(seen.restarted && seen.falseMidnight))
      checkNothingIsLost(seen, shown);
    return shown;
  }

  async function finishOnboarding({ phone, account }: Seen) {
    const { reminderTime: _, ...settings } = account.profile;
    account.firstDay ||= today();
    return phone.app.training.begin(settings);
  }

  async function signOut(seen: Seen) {
    if (!seen.signedIn || !seen.phone.isRunning || seen.phone.link === 'slow') return;
    await seen.phone.app.auth.signOut();
    await seen.phone.settle();
    seen.signedIn = false;
    if (Number.isNaN(seen.account.firstDay)) seen.account = seen.earlier.pop()!;
  }

  async function signIn(seen: Seen, account: Account) {
    const { phone } = seen;
    phone.link = 'online';
    await open(seen);
    await signOut(seen);
    const isLockedOut = phone.blocks() && account !== seen.account;
    check('Another address is refused', await wasRefused(phone.signIn(account.email)), isLockedOut);
    if (isLockedOut) return;
    if (account !== seen.account) {
      seen.earlier.push(seen.account);
      seen.leftOpenAtMs = world.trueMs;
    }
    exchange(Object.assign(seen, { account, signedIn: true }));
    if (accounts.includes(account)) await finishOnboarding(seen);
    await open(seen);
  }

  /** Opens the app and lets `deed` act on what it shows. The deed returns what the model should note, if anything. */
  async function act(seen: Seen, deed: (shown) => Promise<Omit<model.Act, 'atMs'> | void>) {
    waitUntilZonesAgree();
    const done = await deed((await open(seen)) ?? (await finishOnboarding(seen)));
    await seen.phone.settle();
    if (!done) return;
    if (done.finishes || done.joker) check('Blocked after earning the day', seen.phone.blocks(), false);
    seen.waiting.push({ ...done, atMs: world.trueMs });
    seen.account.acts.push(seen.waiting.at(-1)!);
    if (!seen.restarted && !seen.clockMoved) learnTime(seen);
  }

  const count = ({ phone, account }: Seen, exerciseId: string, reps: number, forMission = true) =>
    phone.app.training.saveProgress(
      sessionProgress(exerciseId, reps, { id: `${account.name}-${++serial}`, forMission, durationSec: 10 }),
    );

  /** Does up to `most(index)` reps of each of the mission's exercises. */
  const exercise = (seen: Seen, most: (index: number) => number) =>
    act(seen, async ({ mission: { status, targets } }) => {
      const left = targets.map(({ target, done }) => target - done);
      const counts = left.map((reps, index) => Math.min(reps, most(index)));
      if (status === 'completed' || status === 'joker' || counts.every((reps) => reps === 0)) return;
      const reps = Object.fromEntries(targets.map(({ exerciseId }, index) => [exerciseId, counts[index]]));
      for (const exerciseId in reps)
        if (reps[exerciseId] > 0) await count(seen, exerciseId, reps[exerciseId]);
      const turn = model.mayBeEarned(knownTo(seen), today()) ? 'again' : 'first';
      return { reps, targets, finishes: String(counts) === String(left) ? turn : undefined };
    });

  /** These open the app. */
  const IN_APP = {
    open: (seen) => open(seen),
    complete: (seen) => exercise(seen, () => Infinity),
    some: (seen, which) => exercise(seen, (index) => (index === which ? 3 : 0)),
    async split(seen, first) {
      await exercise(seen, (index) => (index < first ? Infinity : 0));
      await exercise(
        phones.find((other) => other !== seen)!,
        (index) => (index < first ? 0 : Infinity),
      );
    },
    extra: (seen) => act(seen, async () => void (await count(seen, 'squat', 50, false))),
    joker: (seen) =>
      act(seen, async () => {
        if (await wasRefused(seen.phone.app.training.spendJoker())) return;
        assert.ok(!isDatable || !model.isJokerSpent(knownTo(seen), today()), 'A second joker in one week');
        return { joker: 'spent' };
      }),
    edit: (seen, edit) =>
      act(seen, async ({ profile }) => {
        const edited = await seen.phone.app.training.editProfile(edit);
        const [[field, value]] = Object.entries(edit);
        const [before, after] = [profile, edited.profile].map(
          (shown) => ({ excludedExercises: [], ...shown })[field],
        );
        check(`${field}, just edited`, after, value);
        if (String(before) !== String(value)) return { edit };
      }),
    async editList(seen) {
      await open(seen);
      const isFrozen = seen.phone.blocks() || Boolean(seen.restarted);
      const refused = await wasRefused(seen.phone.select({ apps: ['Clips', `App ${++serial}`] }));
      if (isFrozen || !cheats) check('An edit of the list is refused', refused, isFrozen);
    },
    /** A new address stops at the first step of onboarding, and goes on only when it wants to do something. */
    async signIn(seen, who) {
      const { link } = seen.phone;
      // The server sends one address only so many codes in a quarter of an hour.
      world.pass(15 * MINUTE);
      waitUntilZonesAgree();
      await signIn(seen, accounts[who] ?? newAccount(`new${++serial}`, 20));
      seen.phone.link = link;
    },
  };

  const OUTSIDE = {
    signOut,
    pass: (_, ms) => world.pass(ms),
    use: ({ phone }) => phone.use(),
    kill: ({ phone }) => phone.kill(),
    link: ({ phone }, link) => (phone.link = link),
    restart(seen, offMs) {
      seen.phone.reboot(offMs);
      seen.restarted = true;
    },
    fly(seen, timeZone) {
      if (!travels) return;
      seen.phone.device.timeZone = timeZone;
      seen.falseMidnight = true;
    },
    repeatCallback(seen) {
      seen.phone.ios.runCallback({ activityName: 'day', callbackName: 'intervalDidStart' });
      seen.falseMidnight = true;
      return seen.phone.settle();
    },
    moveClock(seen, skewMs) {
      if (!cheats) return;
      seen.phone.device.skewMs = skewMs;
      seen.clockMoved = true;
    },
  };

  async function play({ phone: index, kind, value, syncs }) {
    world.pass(1000);
    await (IN_APP[kind] ?? OUTSIDE[kind])(phones[index], value);
    if (kind in IN_APP && syncs) await open(phones[index]);
    for (const [which, seen] of phones.entries()) {
      const { phone } = seen;
      // Without a boot id, a launch after the clock was moved looks like a restart.
      const mayLookRestarted =
        (kind === 'restart' && which === index) || !(phone.isRunning || hasBootIds[which]);
      if (seen.clockMoved && seen.restarted && mayLookRestarted && seen.waiting.length > 0) isDatable = false;
      if (!phone.network.isWaiting()) continue;
      await open(seen, phone.catchUp);
      phone.link = 'slow';
    }
  }

  async function checkAccount(account: Account) {
    const { acts, firstDay, name } = account;
    const records = await (await world.backend.signIn(account.email)).records();
    const held = (kind: string) => records.filter((record) => record.kind === kind).map(({ body }) => body);
    const heldOn = (kind: string, day: number) =>
      held(kind).filter(({ date }) => model.dayOf(Date.parse(date)) === day);
    const outcomeOf = (day: number) =>
      heldOn('mission', day).find(({ status }) => status !== 'in_progress')?.status ?? 'missed';
    const xpOf = (entries) => entries.reduce((sum, { amount }) => sum + amount, 0);

    check(
      "Another account's sessions",
      held('session').filter(({ id }) => !id.startsWith(`${name}-`)),
      [],
    );
    assert.ok(held('joker').length <= acts.filter(({ joker }) => joker).length, 'A joker that nobody spent');
    const repsDone = acts.flatMap(({ reps = {} }) => Object.values(reps)).reduce((a, b) => a + b, 0);
    const completed = held('mission').filter(({ status }) => status === 'completed');
    const repsPaid = completed.flatMap(({ targets }) => targets).reduce((sum, { target }) => sum + target, 0);
    assert.ok(repsPaid <= repsDone && held('ledger').length === completed.length, 'A rep was paid twice');
    if (!isDatable) return;

    const owed = model.standingOf(
      account,
      today(),
      cheats ? (day) => model.outcomesOf(acts, day)[0] : outcomeOf,
    );
    for (let day = firstDay; day <= today(); day++) {
      const [label, paid, pay] = [
        `Day ${day - firstDay + 1}`,
        xpOf(heldOn('ledger', day)),
        owed.pay[day] ?? [0],
      ];
      assert.ok(paid <= Math.max(...pay), `${label} paid ${paid}, more than ${Math.max(...pay)}`);
      if (cheats) continue;
      check(label, outcomeOf(day), ...model.outcomesOf(acts, day));
      check(`${label}'s XP`, paid, ...pay);
    }
    for (const { phone } of phones) {
      const { progress, stats, mission, profile, badges } = await phone.today();
      check('XP', progress.totalXp, xpOf(held('ledger')));
      assert.ok(progress.currentStreak <= owed.streak, 'The streak is too long');
      if (cheats) continue;
      check(
        'Streak and difficulty',
        [progress.currentStreak, stats.difficulty],
        [owed.streak, owed.difficulty],
      );
      check(
        'Comeback',
        badges.some(({ badgeId }) => badgeId === 'comeback'),
        false,
        account.mayHaveComeback,
      );
      for (const { exerciseId, target } of mission.targets) {
        check(
          `Target of ${exerciseId}`,
          target,
          model.targetOf(exerciseId, owed.difficulty, profile.ageYears),
        );
        assert.ok(!profile.excludedExercises?.includes(exerciseId), `${exerciseId} was left out`);
      }
    }
  }

  /** With Screen Time off, each phone may sign in to each account and send what it holds. */
  async function syncEverything() {
    world.pass(DAY);
    waitUntilZonesAgree();
    for (const seen of phones) {
      seen.phone.link = 'online';
      await open(seen);
    }
    for (const seen of phones) {
      seen.phone.ios.revoke();
      seen.leftOpenAtMs = world.trueMs;
    }
    for (const account of accounts) {
      for (const seen of [...phones, phones[0]]) await signIn(seen, account);
      await checkAccount(account);
    }
  }

  try {
    const [account] = accounts;
    account.firstDay = today();
    for (const [index, hasBootId] of hasBootIds.entries()) {
      const phone = world.newPhone({ hasBootId, timeZone: travels ? ZONES[index + 1] : 'UTC' });
      await phone.setUp(account.email);
      phones.push({
        phone,
        account,
        earlier: [],
        signedIn: true,
        entered: new Set(),
        waiting: [],
        leftOpenAtMs: 0,
      });
    }
    for (const event of events) await play(event);
    await syncEverything();
    return isDatable;
  } finally {
    world.close();
  }
}
