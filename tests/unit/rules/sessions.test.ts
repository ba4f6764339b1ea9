import fc from 'fast-check';

import { newBestsOf, withBests } from '@/lib/rules/ladder/bests';
import { dumpOf } from '@/tests/support/sqlite';
import {
  completeMission,
  DAY_MS,
  HOUR_MS,
  onboardedPhone,
  sessionProgress,
  stored,
} from '@/tests/support/training-rig';

const MONDAY = '2027-01-04T12:00:00Z';

describe('past the target', () => {
  test('reps feed totals, bests and badges but no XP, and their time is not in the average session', async () => {
    const { training } = await onboardedPhone(MONDAY);
    await training.saveProgress(sessionProgress('squat', 30, { durationSec: 700, surplusSec: 600 }));
    await training.saveProgress(sessionProgress('jumping_jack', 32));
    const pushups = sessionProgress('pushup', 10);
    await training.saveProgress(pushups);
    const today = await training.saveProgress({
      ...pushups,
      count: 100,
      longestSet: 40,
      durationSec: 900,
      surplusSec: 800,
    });
    expect(today).toMatchObject({
      stats: {
        totalXp: 44,
        week: { activeSec: 300 },
        totals: { squat: 30, pushup: 100 },
        bests: { pushup: { count: 100, date: '2027-01-04' } },
        longestSets: { pushup: { count: 40, date: '2027-01-04' } },
        firstDoneOn: { pushup: '2027-01-04' },
      },
      news: { completion: { reward: { amount: 44 } }, badgeIds: ['missions-1', 'pushups-100'] },
    });
  });
});

describe('a best', () => {
  test('is a whole session, also across midnight', async () => {
    const phone = await onboardedPhone('2027-01-04T23:59:00Z');
    await phone.training.saveProgress(sessionProgress('squat', 4, { forMission: false }));
    const squats = sessionProgress('squat', 3, { forMission: false });
    await phone.training.saveProgress(squats);
    phone.pass(90_000);
    const today = await phone.training.saveProgress({ ...squats, count: 6 });
    expect(today?.stats).toMatchObject({
      totals: { squat: 10 },
      bests: { squat: { count: 6, date: '2027-01-05' } },
    });
  });

  test.each([
    ['a first session', [], [25, 25], 20, []],
    ['a target that has risen', [[20, 20]], [22, 22], 22, []],
    [
      'a target that has risen, after one longer session with breaks',
      [
        [20, 20],
        [40, 15],
      ],
      [22, 22],
      22,
      [],
    ],
    ['one more than a risen target', [[20, 20]], [23, 23], 22, ['session']],
    ['past the target but short of the best', [[30, 30]], [25, 25], 22, []],
    ['a tie', [[30, 12]], [30, 12], 0, []],
    ['the target in fewer goes', [[19, 8]], [19, 12], 19, ['set']],
    ['more, and in longer goes', [[19, 8]], [21, 12], 0, ['session', 'set']],
  ])('%s', (_, earlier, [count, longestSet], target, kinds) => {
    const before = earlier
      .map(([count, longestSet]) => ({ exerciseId: 'squat', date: '2027-01-04', count, longestSet }))
      .reduce(withBests, { bests: {}, longestSets: {} });
    const found = newBestsOf({ exerciseId: 'squat', count, longestSet }, before, target);
    expect(found.map(({ kind }) => kind)).toEqual(kinds);
  });

  test.each([true, false])(
    'set in the mission is told with the day (time confirmed: %s)',
    async (confirmed) => {
      const phone = await onboardedPhone(MONDAY);
      await phone.training.saveProgress(sessionProgress('squat', 22, { forMission: false }));
      await phone.training.saveProgress(sessionProgress('pushup', 5, { forMission: false }));
      phone.pass(HOUR_MS);
      phone.now.confirmed = confirmed;
      await phone.training.saveProgress(sessionProgress('squat', 24));
      expect((await completeMission(phone.training)).newBests).toEqual([
        { exerciseId: 'squat', kind: 'session', count: 24, previous: 22 },
      ]);
    },
  );
});

test('a best set after the last required rep is still in the news the next day, and weeks later', async () => {
  const phone = await onboardedPhone(MONDAY);
  await completeMission(phone.training);
  phone.pass(HOUR_MS);
  await phone.training.saveProgress(sessionProgress('pushup', 13));
  for (const days of [1, 30, 1]) {
    phone.pass(days * DAY_MS);
    expect((await phone.today()).news.completion).toMatchObject({
      reward: { amount: 44 },
      newBests: [{ exerciseId: 'pushup', count: 13, previous: 10 }],
    });
  }
});

describe('work counted at 23:31 on Sunday and saved after midnight', () => {
  const CASES = [true, false].flatMap((confirmed) => [true, false].map((turned) => ({ confirmed, turned })));

  test.each(CASES)(
    'completes Sunday (time confirmed: $confirmed, day turned first: $turned)',
    async ({ confirmed, turned }) => {
      const phone = await onboardedPhone('2027-01-05T12:00:00Z');
      let { tomorrow } = await phone.today();
      for (let day = 0; day < 5; day++, phone.pass(DAY_MS))
        ({ tomorrow } = await completeMission(phone.training));
      phone.now.confirmed = confirmed;
      if (turned) await phone.today();
      phone.passTo('2027-01-11T00:31:00Z');
      if (turned) await phone.today();
      for (const { exerciseId, target } of tomorrow) {
        await phone.training.saveProgress(sessionProgress(exerciseId, target, { ageMs: HOUR_MS }));
      }
      expect(await phone.today()).toMatchObject({
        unlocked: false,
        progress: { currentStreak: 6 },
        news: { completion: { mission: { date: '2027-01-10' }, reward: { date: '2027-01-10' } } },
      });
      phone.now.confirmed = true;
      expect((await phone.today()).mission).toMatchObject({
        date: '2027-01-11',
        status: 'pending',
        difficulty: 6,
      });
      expect(stored(phone, 'mission').at(-1)).toMatchObject({
        date: '2027-01-10',
        completedAt: '2027-01-10T23:31:00.000Z',
      });
    },
  );

  test('however late each save comes, every rep is on the date on which it was counted', async () => {
    const minutes = fc.integer({ min: 0, max: 40 });
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(minutes, minutes), { minLength: 1, maxLength: 8 }), async (reps) => {
        const phone = await onboardedPhone('2027-01-04T23:00:00Z');
        const squats = sessionProgress('squat', 0);
        const expected = {};
        let countedMs = phone.now.trustedMs;
        for (const [gap, delay] of reps) {
          countedMs += gap * 60_000;
          phone.pass(Math.max(countedMs + delay * 60_000 - phone.now.trustedMs, 0));
          const date = new Date(countedMs).toISOString().slice(0, 10);
          expected[date] = (expected[date] ?? 0) + 1;
          await phone.training.saveProgress({
            ...squats,
            count: ++squats.count,
            ageMs: phone.now.trustedMs - countedMs,
          });
        }
        expect(Object.fromEntries(stored(phone, 'session').map(({ date, count }) => [date, count]))).toEqual(
          expected,
        );
        expect((await phone.today()).stats.bests.squat?.count).toBe(reps.length);
      }),
      { seed: 12, numRuns: 25 },
    );
  });
});

test.each(['records', 'local_state'])(
  "the last rep's save leaves nothing if its write to %s fails",
  async (table) => {
    const { training, sql } = await onboardedPhone(MONDAY);
    await training.saveProgress(sessionProgress('squat', 20));
    await training.saveProgress(sessionProgress('pushup', 10));
    const before = dumpOf(sql);
    sql.raw.exec(
      `CREATE TRIGGER fails BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'I/O error'); END`,
    );
    await expect(training.saveProgress(sessionProgress('jumping_jack', 32))).rejects.toThrow('I/O error');
    expect(dumpOf(sql)).toEqual(before);
  },
);
