import { BADGES } from '@/lib/rules/ladder/badges';
import { missionsToReach, rankDates } from '@/lib/rules/ladder/forecast';
import { RANKS } from '@/lib/rules/ladder/ranks';
import { simulate } from '@/scripts/simulation';
import { historyBefore } from '@/tests/support/history';
import {
  sessionProgress,
  completeMission,
  createPhone,
  DAY_MS,
  onboardedPhone,
  stored,
  PROGRAM_SETTINGS,
} from '@/tests/support/training-rig';
import { LEVELS } from '@/types/records';

const MONDAY = '2027-01-04T12:00:00Z';
const extra = ({ exerciseId }, count) => sessionProgress(exerciseId, count, { forMission: false });

describe('badges', () => {
  const earned = (days: string, script = {}) => {
    const { history } = simulate({
      ...PROGRAM_SETTINGS,
      start: '2027-01-04',
      moves: [...days] as never,
      ...script,
    });
    return Object.fromEntries(
      history.on(null, 'badge').map(({ badgeId, awardedOn }) => [badgeId, awardedOn]),
    );
  };

  test('there are 24, four of them Pro', () => {
    expect(new Set(BADGES.map(({ id }) => id)).size).toBe(24);
    expect(BADGES.filter(({ proOnly }) => proOnly)).toHaveLength(4);
  });

  test('a free member can earn exactly the other twenty, each dated when it was first due', () => {
    const badges = earned(`MMM${'C'.repeat(260)}`);
    expect(Object.keys(badges).sort()).toEqual(
      BADGES.filter(({ proOnly }) => !proOnly)
        .map(({ id }) => id)
        .sort(),
    );
    expect(badges).toMatchObject({
      comeback: '2027-01-07',
      'streak-7': '2027-01-13',
      'full-week': '2027-01-17',
    });
  });

  test('a joker keeps a streak badge in reach, but spoils the full week and is no comeback', () => {
    expect(Object.keys(earned('CCCJCCC'))).toEqual(['missions-1', 'streak-3', 'streak-7']);
    expect(earned('MMMJ').comeback).toBeUndefined();
    expect(earned('MMCMC').comeback).toBeUndefined();
  });

  test('Pro missions bring all nine exercises and an hour of plank', () => {
    expect(earned('C'.repeat(200), { isPro: true })).toMatchObject({
      'all-exercises': '2027-01-06',
      'plank-hour': expect.any(String),
    });
  });

  test.each([
    ['2027-01-18T12:00:00Z', true],
    ['2027-01-25T12:00:00Z', false],
  ])('four challenges must fall in one calendar month (from %s: %s)', async (at, due) => {
    const phone = await onboardedPhone(at, { isPro: true });
    for (let week = 0; week < 2; week++, phone.pass(7 * DAY_MS)) {
      for (const challenge of (await phone.today()).challenges) {
        await phone.training.joinChallenge(challenge.id);
        await phone.training.saveProgress(extra(challenge, challenge.goal));
      }
    }
    expect(stored(phone, 'badge').some(({ badgeId }) => badgeId === 'challenge-month')).toBe(due);
  });
});

describe('promotions', () => {
  test('wait until they are celebrated, also two at once', async () => {
    const phone = createPhone(MONDAY);
    const records = historyBefore('2027-01-04', 'C'.repeat(9)).filter(({ kind }) => kind !== 'ceremony');
    expect((await phone.training.openAccount('member', records))?.uncelebratedRanks).toEqual([1, 2]);
    expect((await phone.training.celebrate(1))?.uncelebratedRanks).toEqual([2]);
    expect((await phone.training.celebrate(2))?.uncelebratedRanks).toEqual([]);
  });
});

describe('forecasts', () => {
  test.each(LEVELS)(
    '%s: the missions to the next rank are those that never missing then needs',
    async (level) => {
      const phone = await onboardedPhone('2027-01-07T12:00:00Z', { level });
      const promised: { xp: number; onDay: number }[] = [];
      const totals: number[] = [];
      for (let day = 0; (totals.at(-1) ?? 0) < 12_000; day++, phone.pass(DAY_MS)) {
        const today = await phone.today();
        const { xp } = RANKS[today.progress.rankIndex + 1];
        promised.push({ xp, onDay: day + missionsToReach(today, xp) - 1 });
        totals.push((await completeMission(phone.training)).progress.totalXp);
      }
      for (const { xp, onDay } of promised) expect(totals.findIndex((total) => total >= xp)).toBe(onDay);
    },
  );

  test("rank dates follow the member's own pace", async () => {
    const datesAfter = async (days: string) =>
      rankDates(
        (await createPhone(MONDAY).training.openAccount('member', historyBefore('2027-01-04', days)))!,
      );
    const steady = await datesAfter('C'.repeat(28));
    const patchy = await datesAfter('CCMCM'.repeat(6));
    expect(steady[0]).toBe('2026-12-07');
    expect(steady[9]).toBe('2027-03-22');
    expect(patchy[9]! > '2027-12').toBe(true);
    expect((await datesAfter('M'.repeat(28))).slice(1)).toEqual(Array(9).fill(null));
  });
});
