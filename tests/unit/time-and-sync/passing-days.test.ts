import { DAY, HOUR, worlds, type World } from '@/tests/support/services-rig';
import { PROGRAM_SETTINGS, sessionProgress } from '@/tests/support/training-rig';

const newWorld = worlds();
const ME = 'me@example.com';
const MONDAY = '2027-01-04T12:00:00Z';
const LOS_ANGELES = { timeZone: 'America/Los_Angeles' };

const onServer = async ({ backend }: World) => (await backend.signIn(ME)).records();

async function trainFor(world: World, phone, days: number) {
  for (let day = 0; day < days; day++, world.pass(DAY)) await phone.train();
}

describe('a phone that only lets time pass', () => {
  test.each([0, 1])('changes no difficulty after four weeks (phone %d trains)', async (trained) => {
    const world = newWorld(MONDAY);
    const phones = [await world.newPhone().setUp(ME), await world.newPhone().setUp(ME)];
    const [used, idle] = [phones[trained], phones[1 - trained]];
    await trainFor(world, used, 28);
    const { mission, progress } = await used.open();
    const records = await onServer(world);
    expect(mission.difficulty).toBe(12);

    expect(await idle.open()).toMatchObject({
      mission: { difficulty: 12, targets: mission.targets },
      progress,
    });
    expect(await used.open()).toMatchObject({ mission, progress });
    expect(await onServer(world)).toEqual(records);
  });

  test.each([
    ['Europe/Paris', 0],
    ['Europe/Paris', 3],
    ['Australia/Sydney', 0],
  ])('in %s ends no day in Los Angeles (%d reps done)', async (timeZone, reps) => {
    const world = newWorld('2027-01-04T20:00:00Z');
    const phone = await world.newPhone(LOS_ANGELES).setUp(ME);
    const tablet = await world.newPhone({ timeZone }).setUp(ME);
    await trainFor(world, phone, 2);
    const { exerciseId } = (await phone.open()).mission.targets[0];
    if (reps > 0) await phone.app.training.saveProgress(sessionProgress(exerciseId, reps));
    await phone.sync();
    const records = await onServer(world);

    world.passTo('2027-01-06T23:30:00Z');
    const onTablet = await tablet.open();
    expect(await onServer(world)).toEqual(records);
    expect(await phone.open()).toMatchObject({ mission: { date: '2027-01-06' }, remainingMs: 8.5 * HOUR });
    // The tablet's untouched day gives way to a started one.
    if (reps > 0) expect(onTablet.mission).toEqual((await phone.today()).mission);

    const { progress } = await phone.train();
    expect(progress.currentStreak).toBe(3);
    expect(await tablet.open()).toMatchObject({ unlocked: true, progress });
  });

  test('sends a date lost to travel only with its next work', async () => {
    const world = newWorld('2027-01-04T20:00:00Z');
    const phone = await world.newPhone(LOS_ANGELES).setUp(ME);
    const tablet = await world.newPhone(LOS_ANGELES).setUp(ME);
    await trainFor(world, phone, 3);
    world.passTo('2027-01-07T21:00:00Z');
    phone.device.timeZone = tablet.device.timeZone = 'Australia/Sydney';
    const skips = async () => (await onServer(world)).filter(({ kind }) => kind === 'skip');
    const arrived = { mission: { date: '2027-01-08' }, progress: { currentStreak: 3 } };
    expect([await phone.open(), await tablet.open(), await skips()]).toMatchObject([arrived, arrived, []]);

    await tablet.train();
    expect(await skips()).toMatchObject([{ body: { date: '2027-01-07' } }]);
    expect((await phone.open()).progress.currentStreak).toBe(4);
  });
});

test("work in a zone further east pays at once, and leaves the west's day running", async () => {
  const world = newWorld('2027-01-04T20:00:00Z');
  const phone = await world.newPhone(LOS_ANGELES).setUp(ME);
  const tablet = await world.newPhone({ timeZone: 'Europe/Paris' }).setUp(ME);
  world.passTo('2027-01-04T23:30:00Z');
  const { totalXp } = (await tablet.train()).progress;
  expect(await phone.open()).toMatchObject({
    unlocked: false,
    mission: { date: '2027-01-04' },
    progress: { totalXp },
  });
  await phone.train();
  world.pass(9 * HOUR);
  expect(await phone.open()).toMatchObject({ unlocked: true, progress: { currentStreak: 2 } });
});

describe.each([
  ['a year', 365 * DAY],
  ['thirteen hours', 13 * HOUR],
])('a server time %s ahead', (_, aheadMs) => {
  async function misled() {
    const world = newWorld(MONDAY);
    const phone = await world.newPhone().setUp(ME);
    await trainFor(world, phone, 9);
    const before = await phone.open();
    world.serverAheadMs = aheadMs;
    expect((await phone.open()).progress.currentStreak).toBe(0);
    return { world, phone, before };
  }

  test('leaves no trace once it is corrected, here or after a reinstall', async () => {
    const { world, phone, before } = await misled();
    world.serverAheadMs = 0;
    expect(await phone.open()).toEqual(before);
    const reinstalled = await world.newPhone().setUp(ME);
    expect(await reinstalled.today()).toMatchObject({
      stats: before.stats,
      mission: { date: before.mission.date },
    });
  });

  test('leaves work its XP and its true date, and opens no later day', async () => {
    const { world, phone, before } = await misled();
    const { mission, progress } = await phone.train();
    world.serverAheadMs = 0;
    const kept = { totalXp: progress.totalXp, currentStreak: 10 };
    expect(await phone.open()).toMatchObject({
      unlocked: true,
      mission: { date: before.mission.date },
      progress: kept,
    });
    const other = await world.newPhone().setUp(ME);
    expect((await other.today()).progress).toMatchObject(kept);

    world.passTo(`${mission.date}T12:00:00Z`);
    await other.open();
    expect(await other.signIn(ME)).toMatchObject({ unlocked: false, mission: { date: mission.date } });
    const paid = await other.train();
    expect(paid.progress.totalXp).toBe(progress.totalXp + paid.mission.xpEarned);
    await phone.open();
    expect(await phone.signIn(ME)).toMatchObject({ unlocked: true, progress: paid.progress });
  });

  test('opens no later day after a reinstall either', async () => {
    const { world, phone, before } = await misled();
    const { mission, progress } = await phone.train();
    world.serverAheadMs = 0;
    const reinstalled = await world.newPhone().setUp(ME);
    expect(await reinstalled.today()).toMatchObject({
      mission: { date: before.mission.date, difficulty: before.mission.difficulty },
      progress: { totalXp: progress.totalXp, currentStreak: 9 },
    });
    world.passTo(`${mission.date}T12:00:00Z`);
    expect((await reinstalled.open()).unlocked).toBe(false);
  });

  test('spends a joker in the true week, and applies an edit from the true tomorrow', async () => {
    const { world, phone } = await misled();
    await phone.spendJoker();
    await phone.app.training.editProfile({ level: 'advanced' });
    world.serverAheadMs = 0;
    expect(await phone.open()).toMatchObject({ joker: 'spent', unlocked: true });
    world.pass(DAY);
    expect(await phone.open()).toMatchObject({ unlocked: false, mission: { difficulty: 12 } });
  });

  test('does not date an account', async () => {
    const world = newWorld(MONDAY);
    world.serverAheadMs = aheadMs;
    const phone = await world.newPhone().setUp(ME, PROGRAM_SETTINGS);
    world.serverAheadMs = 0;
    expect(await phone.open()).toMatchObject({ mission: { date: '2027-01-04', difficulty: 4 } });
  });
});

test('a server time a year behind undoes no work', async () => {
  const world = newWorld(MONDAY);
  const phone = await world.newPhone().setUp(ME);
  await trainFor(world, phone, 9);
  const before = await phone.train();
  const records = await onServer(world);
  world.serverAheadMs = -365 * DAY;
  await phone.open();
  world.serverAheadMs = 0;
  expect([await phone.open(), await onServer(world)]).toEqual([before, records]);
});

describe('a Pro member back after nine days', () => {
  async function away(days: number, leave = (phone) => phone.kill()) {
    const world = newWorld(MONDAY);
    const phone = await world.newPhone().setUp(ME, { goal: 'strength' });
    await phone.app.subscription.buy();
    const endMs = world.trueMs + days * DAY;
    leave(phone);
    world.trueMs = Math.max(endMs, world.trueMs);
    return phone;
  }
  const hasProExercise = ({ mission }) =>
    mission.targets.some(
      ({ exerciseId }) => !['squat', 'pushup', 'jumping_jack', 'breathing'].includes(exerciseId),
    );

  test('has the untouched mission remade when the store confirms', async () => {
    const phone = await away(9);
    phone.store.script.reach = 'fail';
    expect(hasProExercise(await phone.open())).toBe(false);
    phone.store.script.reach = 'answer';
    await phone.app.subscription.check();
    const today = await phone.today();
    expect([today.isPro, hasProExercise(today)]).toEqual([true, true]);
  });

  test('is Pro without another foreground, though the store answered before the server', async () => {
    const phone = await away(9, (phone) => phone.reboot(9 * DAY));
    phone.link = 'slow';
    await phone.open();
    await phone.app.subscription.check();
    await phone.catchUp();
    const today = await phone.today();
    expect([today.isPro, hasProExercise(today)]).toEqual([true, true]);
  });

  test('keeps a mission that is started', async () => {
    const phone = await away(9);
    phone.store.script.reach = 'fail';
    const { exerciseId } = (await phone.open()).mission.targets[0];
    const { mission } = (await phone.app.training.saveProgress(sessionProgress(exerciseId, 1)))!;
    phone.store.script.reach = 'answer';
    await phone.app.subscription.check();
    expect(await phone.today()).toMatchObject({ isPro: true, mission });
  });

  test("a purchase, by contrast, leaves today's mission alone", async () => {
    const phone = await newWorld(MONDAY).newPhone().setUp(ME, { goal: 'strength' });
    const { mission } = await phone.today();
    await phone.app.subscription.buy();
    await phone.app.subscription.check();
    expect(await phone.today()).toMatchObject({ isPro: true, mission });
  });
});
