import { DAY, HOUR, MINUTE, worlds } from '@/tests/support/services-rig';
import { sessionProgress, stored } from '@/tests/support/training-rig';

const newWorld = worlds();

/** Two phones of one account, which began on a Monday at noon. */
async function twoPhones(settings = {}) {
  const world = newWorld('2027-01-04T12:00:00Z');
  const a = await world.newPhone().setUp('me@example.com', settings);
  const b = await world.newPhone().setUp('me@example.com');
  return {
    world,
    a,
    b,
    async trainOnA(days: number) {
      for (let day = 0; day < days; day++, world.pass(DAY)) await a.train();
    },
    /** What each phone shows once both have synced. */
    async syncBoth() {
      for (const phone of [a, b]) await phone.goOnline();
      return [await a.sync(), await b.sync()];
    },
  };
}

const bonuses = (phone) => stored(phone.device, 'ledger').map(({ parts }) => parts.at(-1).xp);
const badgeIds = ({ badges }) => badges.map(({ badgeId }) => badgeId);
const done = ({ mission }) =>
  Object.fromEntries(mission.targets.map((target) => [target.exerciseId, target.done]));

describe('edits', () => {
  test('leaving out squats on one phone and changing the age on the other both hold', async () => {
    const { world, a, b, syncBoth } = await twoPhones();
    await a.app.training.editProfile({ excludedExercises: ['squat'] });
    await a.app.training.editProfile({ goal: 'strength' });
    world.pass(MINUTE);
    await b.app.training.editProfile({ ageYears: 41, level: 'beginner', goal: 'general' });
    world.pass(DAY);
    for (const today of await syncBoth()) {
      expect(today.profile).toMatchObject({ excludedExercises: ['squat'], goal: 'strength', ageYears: 41 });
      expect(done(today)).not.toHaveProperty('squat');
    }
  });

  test('a reminder set after two weeks switched off, and offline, is the latest', async () => {
    const { world, a, b, syncBoth } = await twoPhones();
    world.pass(HOUR);
    await a.app.training.editProfile({ reminderTime: '06:00' });
    await a.sync();
    b.restartOffline(14 * DAY);
    await b.open();
    expect((await b.app.training.editProfile({ reminderTime: '19:30' }))?.profile.reminderTime).toBe('19:30');
    for (const { profile } of await syncBoth()) expect(profile.reminderTime).toBe('19:30');
  });

  test.each([0, 365 * DAY])(
    'an unconfirmed edit loses to a later one, with the clock %d ms ahead',
    async (skewMs) => {
      const { world, a, b, syncBoth } = await twoPhones();
      b.device.skewMs = skewMs;
      b.restartOffline();
      await b.open();
      await b.app.training.editProfile({ reminderTime: '19:30', ageYears: 50, goal: 'mobility' });
      world.pass(HOUR);
      await a.app.training.editProfile({ reminderTime: '06:00', ageYears: 41 });
      for (const { profile } of await syncBoth()) {
        expect(profile).toMatchObject({ reminderTime: '06:00', ageYears: 41, goal: 'mobility' });
      }
    },
  );

  test("making it easier goes back to the level's start from tomorrow, on both phones, and only once", async () => {
    const { world, a, trainOnA, syncBoth } = await twoPhones({ level: 'intermediate' });
    await trainOnA(7);
    await a.train();
    await a.app.training.editProfile({ easier: true });
    const [{ tomorrow }, onB] = await syncBoth();
    expect(onB).toMatchObject({ profile: { easier: true }, stats: { difficulty: 10 } });
    world.pass(DAY);
    for (const today of await syncBoth()) {
      expect(today).toMatchObject({
        profile: { easier: false },
        mission: { difficulty: 8, targets: tomorrow },
      });
    }
    await trainOnA(6);
    for (const { mission } of await syncBoth()) expect(mission.difficulty).toBe(10);
  });
});

describe('the streak bonus', () => {
  test.each([
    ['after a restart', (phone) => phone.restartOffline()],
    ['with its time still confirmed', (phone) => void (phone.link = 'offline')],
  ])(
    'an eleventh day, done offline on the other phone %s, pays 50 and is no comeback',
    async (_, goOffline) => {
      const { a, b, trainOnA, syncBoth } = await twoPhones();
      await trainOnA(10);
      goOffline(b);
      await b.train();
      for (const today of await syncBoth()) {
        expect(today.progress.currentStreak).toBe(11);
        expect([...badgeIds(today), ...today.news.badgeIds]).not.toContain('comeback');
      }
      expect([bonuses(a).at(-1), bonuses(b).at(-1)]).toEqual([50, 50]);
    },
  );

  test('a true comeback made offline stays', async () => {
    const { world, a, b, trainOnA, syncBoth } = await twoPhones();
    await trainOnA(2);
    world.pass(3 * DAY);
    b.link = 'offline';
    await b.train();
    for (const today of await syncBoth()) expect(badgeIds(today)).toContain('comeback');
    expect(bonuses(a)).toEqual([5, 10, 5]);
  });

  test.each(['online', 'no_time'] as const)("a late day 13 tops day 14's up to 50 (%s)", async (link) => {
    const { a, b, trainOnA } = await twoPhones();
    await trainOnA(12);
    a.link = 'offline';
    await trainOnA(1);
    const before = await b.train();
    expect(bonuses(b).at(-1)).toBe(5);
    a.link = link;
    await a.open();
    const { mission, reward, progress } = await b.sync();
    expect([bonuses(b).slice(-2), progress.currentStreak]).toEqual([[50, 50], 14]);
    expect([mission.xpEarned, reward.amount]).toEqual([before.reward.amount + 45, before.reward.amount + 45]);
  });

  test('a day that syncs a month late, after a restart, tops up every bonus that it bears on', async () => {
    const { world, a, b, trainOnA } = await twoPhones();
    await trainOnA(2);
    a.link = 'offline';
    await trainOnA(1);
    for (let day = 0; day < 9; day++, world.pass(DAY)) await b.train();
    world.pass(21 * DAY);
    await a.open();
    a.reboot();
    await a.goOnline();
    expect(bonuses(a)).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 50, 50]);
  });

  test('a date that only an idle phone lost to travel tops nothing up', async () => {
    const { world, a, b } = await twoPhones();
    await a.train();
    await b.sync();
    b.device.timeZone = 'Pacific/Kiritimati';
    world.passTo('2027-01-06T08:00:00Z');
    await b.open();
    await a.train();
    await b.sync();
    await a.sync();
    expect(bonuses(a)).toEqual([5, 5]);
  });
});

describe('a mission split between phones', () => {
  test('3 squats offline on one and the jacks on the other both count', async () => {
    const { a, b, syncBoth } = await twoPhones();
    await a.app.training.saveProgress(sessionProgress('squat', 3));
    await b.app.training.saveProgress(sessionProgress('jumping_jack', 32));
    for (const today of await syncBoth()) {
      expect([done(today), today.unlocked]).toEqual([{ squat: 3, jumping_jack: 32, pushup: 0 }, false]);
    }
  });

  test.each([0, 1, 20])('completes and pays once when they sync %d days later', async (days) => {
    const { world, a, b, syncBoth } = await twoPhones();
    await a.app.training.saveProgress(sessionProgress('squat', 12));
    await a.app.training.saveProgress(sessionProgress('pushup', 10));
    await b.app.training.saveProgress(sessionProgress('squat', 8));
    await b.app.training.saveProgress(sessionProgress('jumping_jack', 32));
    world.pass(days * DAY);
    for (const today of await syncBoth()) {
      expect(today).toMatchObject({ unlocked: days === 0, stats: { missions: 1, totalXp: 44 } });
    }
    expect(stored(a.device, 'mission')).toMatchObject([{ status: 'completed', activeSec: 400 }]);
  });

  test('is no missed day, so a mission two days later is no comeback', async () => {
    const { world, a, b, syncBoth } = await twoPhones();
    world.pass(DAY);
    b.link = 'offline';
    for (const [index, { exerciseId, target }] of (await a.open()).mission.targets.entries()) {
      await (index === 0 ? a : b).app.training.saveProgress(sessionProgress(exerciseId, target));
    }
    world.pass(2 * DAY);
    expect(badgeIds(await b.train())).toContain('comeback');
    for (const today of await syncBoth()) expect(badgeIds(today)).not.toContain('comeback');
  });

  test('extra sessions are no part of it', async () => {
    const { a, b, syncBoth } = await twoPhones();
    await a.app.training.saveProgress(sessionProgress('squat', 20, { forMission: false }));
    await b.app.training.saveProgress(sessionProgress('squat', 1));
    for (const today of await syncBoth()) expect(done(today).squat).toBe(1);
  });
});

test("a mission completed after an offline restart outweighs the other phone's joker", async () => {
  const { a, b, syncBoth } = await twoPhones();
  await a.spendJoker();
  b.restartOffline();
  await b.train();
  for (const today of await syncBoth()) {
    expect(today).toMatchObject({ mission: { status: 'completed' }, stats: { totalXp: 44 }, joker: 'spent' });
  }
});

describe('a pull while /time fails', () => {
  async function oneRepOnB(daysOnA: number) {
    const phones = await twoPhones();
    const { b, trainOnA } = phones;
    await trainOnA(daysOnA);
    b.restartOffline();
    const { exerciseId } = (await b.open()).mission.targets[0];
    await b.app.training.saveProgress(sessionProgress(exerciseId, 1));
    b.link = 'no_time';
    return phones;
  }

  test.each([0, 4])('unlocks a day that the other phone completed, after %d others', async (days) => {
    const { a, b } = await oneRepOnB(days);
    const { progress } = await a.train();
    const shown = { totalXp: progress.totalXp, currentStreak: days + 1 };
    const earned = { unlocked: true, provisional: false, mission: { status: 'completed' }, progress: shown };
    expect(await b.sync()).toMatchObject({ ...earned, canEditApps: false });
    expect(b.blocks()).toBe(false);
    expect(await b.goOnline()).toMatchObject(earned);
  });

  test("unlocks by the other phone's joker, in a later week too", async () => {
    const { a, b } = await oneRepOnB(8);
    await a.open();
    await a.spendJoker();
    await a.sync();
    expect(await b.sync()).toMatchObject({ unlocked: true, joker: 'spent' });
  });

  test("adds the other phone's reps to an open mission, once", async () => {
    const { a, b } = await oneRepOnB(0);
    await a.app.training.saveProgress(sessionProgress('squat', 5));
    await a.sync();
    expect(done(await b.sync()).squat).toBe(6);
    expect(done(await b.goOnline()).squat).toBe(6);
  });
});
