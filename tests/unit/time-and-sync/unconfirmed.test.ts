import { readOutbox } from '@/lib/db/outbox';
import { statusOn } from '@/lib/rules/history/calendar';
import { DAY, HOUR, MINUTE, worlds } from '@/tests/support/services-rig';
import { PROGRAM_SETTINGS, sessionProgress, stored } from '@/tests/support/training-rig';

const newWorld = worlds();
const ME = 'me@example.com';
const [MON, TUE, WED, THU, FRI] = ['04', '05', '06', '07', '08'].map((day) => `2027-01-${day}`);

/** A member who has just completed their first mission, at 20:00. */
async function trainedOn(date: string, options = {}) {
  const world = newWorld(`${date}T20:00:00Z`);
  const phone = await world.newPhone(options).setUp(ME);
  const { progress } = await phone.train();
  return { world, phone, firstXp: progress.totalXp };
}

const earned = (phone) => stored(phone.device, 'mission').map(({ date, status }) => `${date} ${status}`);
const payments = (phone) => stored(phone.device, 'ledger').map(({ amount }) => amount);

describe('a moved clock gains nothing', () => {
  test('onboarding offline with the date a year ahead opens one day', async () => {
    const world = newWorld(`${WED}T12:00:00Z`);
    const phone = world.newPhone();
    await phone.open();
    await phone.signIn(ME);
    phone.device.skewMs = 365 * DAY;
    phone.restartOffline();
    await phone.open();
    await phone.pickApps();
    await phone.app.training.begin(PROGRAM_SETTINGS);
    await phone.spendJoker();
    expect(phone.blocks()).toBe(false);

    world.pass(DAY);
    expect((await phone.open()).unlocked).toBe(false);
    world.pass(90 * DAY);
    expect(await phone.goOnline()).toMatchObject({
      mission: { date: '2027-04-07' },
      stats: { startedOn: WED },
    });
    expect([phone.blocks(), earned(phone)]).toEqual([true, [`${WED} joker`]]);
  });

  test('a phone that has never been told the time makes no first mission', async () => {
    const phone = newWorld(`${WED}T12:00:00Z`).newPhone();
    phone.link = 'no_time';
    await phone.open();
    await phone.signIn(ME);
    await expect(phone.app.training.begin(PROGRAM_SETTINGS)).rejects.toThrow('date can be confirmed');
    await phone.goOnline();
    expect((await phone.app.training.begin(PROGRAM_SETTINGS))?.mission.date).toBe(WED);
  });

  test.each([
    ['offline', 12 * HOUR],
    ['offline', DAY],
    ['slow', 12 * HOUR],
    ['slow', DAY],
  ] as const)(
    "going back to yesterday's completed mission keeps the shield up (%s, %d ms)",
    async (link, ms) => {
      const { world, phone } = await trainedOn(WED);
      phone.kill();
      world.pass(ms);
      await phone.use();
      phone.device.skewMs = -ms;
      phone.reboot();
      phone.link = link;
      expect(await phone.open()).toMatchObject({ unlocked: false, canEditApps: false });
      expect(phone.blocks()).toBe(true);
      await expect(phone.app.shield.select(null)).rejects.toThrow('locked');

      phone.kill();
      phone.link = 'offline';
      await phone.open();
      expect(phone.blocks()).toBe(true);
      await phone.catchUp();
      expect(await phone.open()).toMatchObject({ unlocked: false, mission: { date: THU } });
    },
  );

  test('the list cannot be edited until the time is confirmed, even on an earned day', async () => {
    const { phone } = await trainedOn(WED);
    phone.restartOffline();
    expect(await phone.open()).toMatchObject({ unlocked: true, provisional: false, canEditApps: false });
    await expect(phone.app.shield.select(null)).rejects.toThrow('date can be confirmed');
    await phone.goOnline();
    await phone.app.shield.select(null);
    expect(phone.status().selection).toBeNull();
  });

  test.each([
    ['left back', async () => undefined],
    ['put right', async (phone) => void (phone.device.skewMs = 0)],
    ['left back through another restart', async (phone) => phone.reboot()],
  ])('a missed day cannot be done afterwards, with the clock %s', async (_, then) => {
    const { world, phone, firstXp } = await trainedOn(TUE);
    world.passTo(`${WED}T20:00:00Z`);
    await phone.open();
    world.passTo(`${THU}T20:00:00Z`);
    phone.device.skewMs = -DAY;
    phone.restartOffline();
    expect(await phone.train()).toMatchObject({
      unlocked: true,
      provisional: true,
      mission: { date: WED },
      progress: { totalXp: firstXp },
    });
    await then(phone);
    expect((await phone.goOnline()).progress.currentStreak).toBe(1);
    expect(earned(phone)).toEqual([`${TUE} completed`, `${THU} completed`]);
  });

  test('a callback that iOS made on the true date gives a rewind away, also across two restarts', async () => {
    const { world, phone } = await trainedOn(TUE);
    phone.kill();
    world.passTo(`${THU}T09:00:00Z`);
    await phone.use();
    phone.device.skewMs = -13 * HOUR;
    phone.restartOffline();
    await phone.train();
    phone.device.skewMs = 0;
    phone.reboot();
    await phone.goOnline();
    expect(earned(phone)).toEqual([`${TUE} completed`, `${THU} completed`]);
  });

  test("yesterday's reps do not finish today's mission", async () => {
    const { world, phone } = await trainedOn(TUE);
    world.pass(DAY);
    for (const { exerciseId, target } of (await phone.open()).mission.targets) {
      await phone.app.training.saveProgress(sessionProgress(exerciseId, target - 1));
    }
    world.pass(DAY);
    phone.device.skewMs = -DAY;
    phone.restartOffline();
    await phone.train();
    expect(await phone.goOnline()).toMatchObject({
      unlocked: false,
      mission: { date: THU, status: 'in_progress' },
    });
  });

  test("on a Monday, last week's joker is this week's", async () => {
    const { world, phone } = await trainedOn('2027-01-09');
    world.pass(DAY);
    await phone.open();
    world.pass(DAY);
    phone.device.skewMs = -DAY;
    phone.restartOffline();
    await phone.open();
    await phone.spendJoker();
    expect(await phone.goOnline()).toMatchObject({ joker: 'spent', progress: { currentStreak: 1 } });
    expect(earned(phone)).toEqual(['2027-01-09 completed', '2027-01-11 joker']);
  });

  test('a joker used on a date set ahead stays spent', async () => {
    const { world, phone } = await trainedOn(TUE);
    phone.device.skewMs = DAY;
    phone.restartOffline();
    await phone.open();
    await phone.spendJoker();
    world.pass(2 * DAY);
    expect(await phone.goOnline()).toMatchObject({ joker: 'spent', unlocked: false });
    expect(earned(phone)).toEqual([`${TUE} completed`]);
  });

  test.each(['joker', 'mission'])("extra reps on yesterday's %s day do not open today", async (way) => {
    const { world, phone } = await trainedOn(TUE);
    await phone.app.shield.select(null);
    world.pass(DAY);
    await (way === 'joker' ? phone.spendJoker() : phone.train());
    world.pass(DAY);
    phone.device.skewMs = -DAY;
    phone.restartOffline();
    await phone.open();
    await phone.app.training.saveProgress(sessionProgress('squat', 1, { forMission: false }));
    expect(await phone.goOnline()).toMatchObject({ unlocked: false, mission: { date: THU } });
  });

  test('three missions done on dates set ahead pay nothing and open no later day', async () => {
    const { world, phone, firstXp } = await trainedOn(WED);
    phone.restartOffline();
    for (let day = 0; day < 3; day++) {
      phone.device.skewMs += DAY;
      await phone.train();
    }
    world.pass(DAY);
    expect(await phone.goOnline()).toMatchObject({
      unlocked: false,
      mission: { date: THU },
      progress: { totalXp: firstXp, currentStreak: 1 },
    });
  });

  test('winding the clock back does not stretch a provisional unlock', async () => {
    const { world, phone } = await trainedOn(WED);
    phone.restartOffline(12 * HOUR);
    await phone.train();
    world.pass(16 * HOUR);
    phone.device.skewMs = -16 * HOUR;
    expect((await phone.open()).unlocked).toBe(false);
  });
});

describe('an honest member loses nothing', () => {
  test('an iPhone that was off overnight, opened at a longer uptime than before', async () => {
    const world = newWorld(`${WED}T19:00:00Z`);
    const phone = world.newPhone();
    phone.reboot();
    await phone.setUp(ME);
    await phone.train();
    phone.restartOffline(11 * HOUR);
    world.pass(HOUR);
    expect(await phone.open()).toMatchObject({ unlocked: false, provisional: true, mission: { date: THU } });
    expect(phone.blocks()).toBe(true);
    await phone.train();
    expect(phone.blocks()).toBe(false);
    world.pass(DAY);
    expect((await phone.goOnline()).progress.currentStreak).toBe(2);
  });

  test('days offline, switched off each night, are paid as they were shown', async () => {
    const { world, phone, firstXp } = await trainedOn(MON);
    const shown = [firstXp];
    for (const [index, date] of [TUE, WED, THU].entries()) {
      phone.restartOffline(12 * HOUR);
      const today = await phone.train();
      expect(today).toMatchObject({
        unlocked: true,
        provisional: true,
        mission: { date },
        progress: { totalXp: firstXp, currentStreak: index + 2 },
      });
      shown.push(today.reward.amount);
      world.pass(12 * HOUR);
    }
    phone.restartOffline(12 * HOUR);
    const { exerciseId } = (await phone.open()).mission.targets[0];
    await phone.app.training.saveProgress(sessionProgress(exerciseId, 3));
    expect(await phone.goOnline()).toMatchObject({
      provisional: false,
      mission: { date: FRI, status: 'in_progress' },
      progress: { currentStreak: 4 },
    });
    expect(payments(phone)).toEqual(shown);
  });

  test('a mission begun before a restart and finished after it counts each rep once, and waits unsent', async () => {
    const { world, phone } = await trainedOn(TUE);
    world.pass(DAY);
    const { exerciseId, target } = (await phone.open()).mission.targets[0];
    const session = sessionProgress(exerciseId, 5);
    const before = (await phone.app.training.saveProgress(session))!.stats.totals[exerciseId];
    await phone.sync();
    phone.restartOffline(MINUTE);
    await phone.open();
    await phone.app.training.saveProgress({ ...session, count: target });
    expect((await phone.train()).news.completion?.mission.date).toBe(WED);
    const queue = await phone.app.database.transact((sql) => readOutbox(sql, phone.authState!.userId, 99));
    expect(queue.records).toEqual([]);
    expect(await phone.goOnline()).toMatchObject({
      mission: { date: WED, status: 'completed' },
      stats: { streak: 2, totals: { [exerciseId]: before + target - 5 } },
    });
  });

  test("a profile edit leaves the mission on screen alone, and applies to the next day's", async () => {
    const { world, phone } = await trainedOn(TUE);
    phone.restartOffline(12 * HOUR);
    const { mission } = await phone.open();
    expect(await phone.app.training.editProfile({ level: 'advanced' })).toMatchObject({
      mission,
      profile: { level: 'advanced' },
    });
    expect((await phone.goOnline()).mission).toEqual(mission);
    world.pass(DAY);
    expect((await phone.open()).mission.difficulty).toBe(12);
  });

  test('the streak shown follows the days that the phone believes have passed', async () => {
    const { world, phone } = await trainedOn(MON);
    phone.restartOffline(12 * HOUR);
    expect((await phone.open()).progress.currentStreak).toBe(1);
    await phone.spendJoker();
    expect((await phone.today()).progress.currentStreak).toBe(2);
    world.pass(3 * DAY);
    expect((await phone.open()).progress).toMatchObject({ currentStreak: 0 });
  });

  test("a new week's joker and Monday's adjustment wait for the server", async () => {
    const { world, phone } = await trainedOn(FRI);
    phone.restartOffline(12 * HOUR);
    await phone.open();
    await phone.spendJoker();
    world.pass(2 * DAY);
    expect(await phone.open()).toMatchObject({
      joker: 'waiting',
      mission: { date: '2027-01-11', difficulty: 4 },
    });
    await expect(phone.spendJoker()).rejects.toThrow('date');
    expect(await phone.goOnline()).toMatchObject({
      joker: 'available',
      mission: { difficulty: 2 },
      progress: { currentStreak: 0, bestStreak: 2 },
    });
  });

  test("a repeated callback locks early, and costs no later day's mission", async () => {
    const { world, phone } = await trainedOn(WED);
    phone.restartOffline();
    phone.ios.runCallback({ activityName: 'day', callbackName: 'intervalDidStart' });
    expect((await phone.open()).unlocked).toBe(false);
    await phone.train();
    expect(phone.blocks()).toBe(false);
    world.pass(12 * HOUR);
    expect(await phone.open()).toMatchObject({ unlocked: false, mission: { date: THU } });
    await phone.train();
    expect((await phone.goOnline()).progress.currentStreak).toBe(2);
  });

  test('the block that registering the schedules brings ends no day', async () => {
    const { phone } = await trainedOn(WED);
    phone.ios.revoke();
    phone.restartOffline();
    await phone.open();
    await phone.pickApps();
    expect(await phone.open()).toMatchObject({ unlocked: true, mission: { date: WED } });
    expect(phone.blocks()).toBe(false);
  });
});

describe('a joker spent on a day that was already earned', () => {
  async function lockedOutEarly() {
    const { world, phone } = await trainedOn(WED);
    phone.restartOffline();
    phone.ios.runCallback({ activityName: 'day', callbackName: 'intervalDidStart' });
    await phone.open();
    await phone.spendJoker();
    return { world, phone };
  }

  test('is given back if the time is confirmed that day', async () => {
    const { phone } = await lockedOutEarly();
    expect(await phone.goOnline()).toMatchObject({ joker: 'available', unlocked: true });
    expect(earned(phone)).toEqual([`${WED} completed`]);
  });

  test('stays spent once that day is over', async () => {
    const { world, phone } = await lockedOutEarly();
    world.pass(DAY);
    expect(await phone.goOnline()).toMatchObject({ joker: 'spent', unlocked: false });
  });

  test("is given back after a flight west, where iOS's midnight comes before the day's end", async () => {
    const { world, phone } = await trainedOn(TUE);
    phone.device.timeZone = 'America/New_York';
    world.passTo(`${WED}T01:00:00Z`);
    await phone.train();
    phone.restartOffline(12 * HOUR);
    phone.ios.runCallback({ activityName: 'day', callbackName: 'intervalDidStart' });
    expect((await phone.open()).unlocked).toBe(false);
    await phone.spendJoker();
    expect(await phone.goOnline()).toMatchObject({ joker: 'available', unlocked: true });
  });
});

describe('what waits for the server is shown', () => {
  test("a new member's first day is marked as waiting after midnight", async () => {
    const world = newWorld(`${WED}T12:00:00Z`);
    const phone = await world.newPhone().setUp(ME);
    phone.restartOffline();
    await phone.train();
    world.pass(DAY);
    const today = await phone.open();
    expect([today.waitingDays, statusOn(WED, {}, today)]).toEqual([{ [WED]: 'completed' }, 'completed']);
    expect(today.assumedStats.missions).toBe(1);
    expect((await phone.goOnline()).waitingDays).toEqual({});
  });

  test('a mission done after an early lock does not mark the next day once that begins', async () => {
    const { world, phone } = await trainedOn(WED);
    phone.restartOffline();
    phone.ios.runCallback({ activityName: 'day', callbackName: 'intervalDidStart' });
    await phone.train();
    world.pass(12 * HOUR);
    const { mission, waitingDays, progress } = await phone.open();
    expect([mission.date, mission.status, waitingDays, progress.currentStreak]).toEqual([
      THU,
      'pending',
      {},
      1,
    ]);
  });

  test("a sixth mission on Sunday shows Monday's real targets", async () => {
    const { world, phone } = await trainedOn(MON);
    for (let day = 0; day < 4; day++) {
      world.pass(DAY);
      await phone.train();
    }
    phone.restartOffline(2 * DAY);
    const { tomorrow } = await phone.train();
    world.pass(DAY);
    expect((await phone.goOnline()).mission).toMatchObject({ difficulty: 6, targets: tomorrow });
  });
});

describe.each([10 * MINUTE, 3 * HOUR, -10 * MINUTE])('a clock that is always %d ms fast', (skewMs) => {
  test('leaves a mission finished at 23:55 on its day, across another restart', async () => {
    const world = newWorld(`${TUE}T12:00:00Z`);
    const phone = world.newPhone({ hasBootId: true });
    phone.device.skewMs = skewMs;
    await phone.setUp(ME);
    world.passTo(`${TUE}T23:54:00Z`);
    await phone.open();
    phone.restartOffline();
    await phone.train();
    phone.reboot(8 * HOUR);
    expect(await phone.goOnline()).toMatchObject({ unlocked: false, mission: { date: WED } });
    expect(earned(phone)).toEqual([`${TUE} completed`]);
  });
});

test('a clock set a day ahead after the work, and after a restart, moves no mission into the past', async () => {
  const { phone } = await trainedOn(TUE);
  phone.restartOffline(2 * DAY);
  await phone.train();
  phone.reboot();
  phone.device.skewMs = DAY;
  await phone.goOnline();
  expect(earned(phone)).toEqual([`${TUE} completed`, `${THU} completed`]);
});
