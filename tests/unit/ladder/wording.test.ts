import fc from 'fast-check';

import {
  effortSentence,
  jokerWarning,
  lockTitle,
  lostStreakSentence,
  rewardTag,
  stakeSentence,
  streakBonusText,
} from '@/components/home/wording';
import { highlightOf } from '@/components/ladder/highlight';
import {
  badgeCount,
  effortTo,
  giftsOf,
  goalSentence,
  reachedSentence,
  titleAt,
} from '@/components/ladder/wording';
import { BADGES } from '@/lib/rules/ladder/badges';
import { shiftDate } from '@/lib/rules/time/dates';
import { rankDates } from '@/lib/rules/ladder/forecast';
import { rankOf, starsOf } from '@/lib/rules/ladder/ranks';
import { formatDay, formatMinutes, formatOrdinal } from '@/lib/utils/format';
import { historyBefore } from '@/tests/support/history';
import { completeMission, createPhone, sessionProgress } from '@/tests/support/training-rig';

const MONDAY = '2027-03-08';

async function morningAfter(days: string, date = MONDAY, script = {}) {
  const phone = createPhone(`${date}T08:00:00Z`);
  return { phone, today: await phone.training.openAccount('member', historyBefore(date, days, script)) };
}

test.each([
  [360, 60, 2, '140 XP to Cadet, about 2 missions'],
  [460, 0, 1, '40 XP to Cadet, about 1 mission'],
  [440, 60, 1, "60 XP to Cadet: today's mission gets you there"],
  [1844, 0, 4, '356 XP to Corporal II, about 4 missions'],
  [2700, 0, 3, '300 XP to Sergeant, about 3 missions'],
  [12_600, 120, 4, '400 XP to Master 3, about 4 missions'],
  [14_600, 120, 4, '400 XP to your 1st star, about 4 missions'],
])('the goal at %i XP', (totalXp, aheadXp, missions, sentence) => {
  expect(goalSentence(totalXp, aheadXp, missions)).toBe(sentence);
});

test.each([
  [1390, 1400, 'You reached Private II'],
  [1400, 1490, null],
  [190, 255, 'You reached Trainee'],
  [1790, 1880, 'You reached Corporal I'],
  [11_950, 12_050, 'You reached Master 1'],
  [15_450, 15_550, 'You reached Master 8'],
  [17_950, 18_050, 'You earned your 2nd star'],
])('from %i to %i XP', (fromXp, totalXp, sentence) => {
  expect(reachedSentence(fromXp, totalXp)).toBe(sentence);
});

test('a gain is marked exactly when it changes the title', () => {
  fc.assert(
    fc.property(fc.nat(40_000), fc.nat(250), (xp, gain) => {
      const changed = titleAt(xp) !== titleAt(xp + gain);
      expect(reachedSentence(xp, xp + gain) !== null).toBe(changed);
      expect(titleAt(xp)).toMatch(new RegExp(`^${rankOf(xp).name}( [IV]+| \\d+)?$`));
    }),
    { seed: 4, numRuns: 500 },
  );
});

test("a Master's title never steps back", () => {
  expect([14_999, 15_000, 18_000].map(titleAt)).toEqual(['Master 6', 'Master 7', 'Master 13']);
  const stretches = Array.from({ length: 1000 }, (_, i) => i);
  expect(stretches.map((i) => titleAt(12_000 + 500 * i))).toEqual(stretches.map((i) => `Master ${i + 1}`));
});

test('a Master gets a star for each further 3,000 XP', () => {
  expect([0, 12_000, 14_999, 15_000, 42_000].map(starsOf)).toEqual([0, 0, 0, 1, 10]);
});

test('a rank says what it brings', () => {
  expect([2, 3, 4, 9].map(giftsOf)).toEqual([
    ['Its bronze insignia on Home'],
    ['Its silver insignia on Home', 'Home and your workouts in silver', 'The titles Private I and II'],
    ['Its silver insignia on Home', 'The Corporal badge', 'The titles Corporal I to III'],
    [
      'Its amethyst insignia on Home',
      'Home and your workouts in amethyst',
      'The Master badge',
      'The titles Master 1, 2, 3 and on',
      'A star for each further 3,000 XP',
    ],
  ]);
});

test('positions and lengths of time read as people say them', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 112, 2000].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 112th 2,000th',
  );
  expect([1, 60, 200].map(formatMinutes)).toEqual(['1 min', '1 h', '3 h 20 min']);
});

test('a date names its year only when that is another', () => {
  expect(formatDay('2027-01-01', '2027-12-31')).toBe('1 Jan');
  expect(formatDay('2028-01-01', '2027-12-31')).toBe('1 Jan 2028');
});

test('a rank counts its days from sign-up, both ends included', async () => {
  const { today } = await morningAfter('CCCCC');
  const { date, totalReps } = today.stats.promotions[0];
  expect(date).toBe(shiftDate(today.stats.startedOn, 3));
  expect(effortTo(today.stats, 1)).toEqual({ date, days: 4, reps: totalReps });
  expect(effortTo(today.stats, 2)).toBeNull();
});

test('the streak names the bonus of the next mission', async () => {
  expect(streakBonusText((await morningAfter('CCM')).today)).toBe('+5 XP bonus today');
  const { phone, today } = await morningAfter('CCC');
  expect(streakBonusText(today)).toBe('+20 XP bonus today');
  expect(streakBonusText(await completeMission(phone.training))).toBe('+25 XP bonus tomorrow');
});

test('the joker warns of exactly the XP that the mission would pay', async () => {
  const { phone, today } = await morningAfter('CCC');
  const { mission } = await completeMission(phone.training);
  expect(jokerWarning(today, true)).toContain(`you give up today's ${mission.xpEarned} XP`);
});

test('a phone with no apps to lock is never told of a lock', async () => {
  const { phone, today } = await morningAfter('CCC');
  const done = await completeMission(phone.training);
  expect([today, done].map((day) => lockTitle(day, true))).toEqual(['Locked', 'Unlocked until midnight']);
  expect([today, done].map((day) => lockTitle(day, false))).toEqual(['Mission to do', 'Done for today']);
  expect(jokerWarning(today, false)).toMatch(/^Your streak goes on, but/);
});

test('after a flight the lock names the hour at which it closes', async () => {
  const done = await completeMission((await morningAfter('CCC')).phone.training);
  const deadlineDeviceMs = new Date(2027, 2, 8, 14, 59, 59).getTime();
  expect(lockTitle({ ...done, endsAtMidnight: false, deadlineDeviceMs }, true)).toBe('Unlocked until 15:00');
});

test('the minutes to go fall as the mission is done', async () => {
  const { phone, today } = await morningAfter('');
  expect(effortSentence(today)).toBe('About 4 min to go');
  expect(effortSentence(await phone.training.saveProgress(sessionProgress('squat', 20)))).toBe(
    'About 2 min to go',
  );
  expect(effortSentence(await completeMission(phone.training))).toBeNull();
});

test('the evening names what is at stake', async () => {
  expect(stakeSentence((await morningAfter('')).today)).toBe(
    '44 XP and the first day of a streak are at stake.',
  );
  const { today } = await morningAfter('CCC');
  expect(stakeSentence(today)).toBe(`Your 3-day streak and ${today.reward.amount} XP are at stake.`);
});

test.each([
  ['CCCCCM', 'Your last streak ran for 5 days, your best so far.'],
  ['CCCCCMCCMMM', 'Your last streak ran for 2 days, and your best of 5 still stands.'],
  ['CCCCCMC', undefined],
  ['CM', undefined],
  ['MM', undefined],
])('the lost streak after %s', async (days, sentence) => {
  expect(lostStreakSentence((await morningAfter(days)).today)?.split(' You keep')[0]).toBe(sentence);
});

test.each([
  ['CCCCCCMMCC', 'streak-7', '2 of 7 days'],
  ['CCCCCCM', 'full-week', '0 of 7 days'],
  ['CCC', 'missions-50', '3 of 50 missions'],
  ['', 'rank-corporal', '0 of 1,800 XP'],
  ['M'.repeat(14), 'difficulty-20', '1 of 20 steps'],
  ['', 'plank-hour', '0 of 60 minutes'],
  ['', 'challenge-month', '0 of 4 challenges'],
])('after %s, the locked badge %s stands at %s', async (days, badgeId, count) => {
  const { today } = await morningAfter(days);
  expect(
    badgeCount(
      BADGES.find(({ id }) => id === badgeId),
      today.stats,
    ),
  ).toBe(count);
});

describe('the Full week badge', () => {
  const SATURDAY = shiftDate(MONDAY, 5);
  const fullWeek = BADGES.find(({ id }) => id === 'full-week');
  const standing = ({ stats }) => [fullWeek.now(stats), badgeCount(fullWeek, stats)];

  test.each([
    ['CCCCC', 5, '5 of 7 days'],
    ['MCCCCC', 5, '5 of 7 days'],
    ['CMCCC', 0, 'It starts again on Monday'],
    ['CJCCC', 0, 'It starts again on Monday'],
    ['CCCCM', 0, 'It starts again on Monday'],
    ['CCC', 0, 'It starts on Monday'],
  ])('on Saturday after %s', async (days, ...expected) => {
    expect(standing((await morningAfter(days, SATURDAY)).today)).toEqual(expected);
  });

  test("follows today's mission or joker", async () => {
    const saturday = async () => (await morningAfter('CCCCC', SATURDAY)).phone.training;
    expect(standing(await completeMission(await saturday()))).toEqual([6, '6 of 7 days']);
    expect(standing(await (await saturday()).spendJoker())).toEqual([0, 'It starts again on Monday']);
  });
});

test('no two badges of a family share both their number and their metal', () => {
  expect(new Set(BADGES.map(({ family, goal, metal }) => `${family} ${goal} ${metal}`)).size).toBe(
    BADGES.length,
  );
});

test('a joker on day one leaves a date for every rank', async () => {
  const { phone } = await morningAfter('');
  const dates = rankDates(await phone.training.spendJoker());
  expect(dates).not.toContain(null);
  expect(dates[1]).toBe(shiftDate(MONDAY, 4));
});

test('a joker day denies only the XP of its mission, since a challenge may have paid', async () => {
  const { phone } = await morningAfter('CC');
  phone.isPro = true;
  const [{ id, exerciseId, goal }] = (await phone.today()).challenges;
  await phone.training.joinChallenge(id);
  const { progress } = await phone.training.saveProgress(
    sessionProgress(exerciseId, goal, { forMission: false }),
  );
  const today = await phone.training.spendJoker();
  expect([today.challenges[0].paid, today.progress.totalXp]).toEqual([true, progress.totalXp]);
  expect(rewardTag(today).label).toBe('Joker used, no mission XP');
});

describe('the line that marks the day', () => {
  async function lineAfter(days: string) {
    const { phone } = await morningAfter(days, '2027-03-10');
    const { mission, stats } = await completeMission(phone.training);
    return highlightOf(mission, stats);
  }

  test.each([
    ['', 'Your first mission'],
    ['CCMCC', 'Your longest streak'],
    ['CM', 'The first day of a new streak'],
    ['C'.repeat(49), 'Your 50th mission'],
  ])('after %s', async (days, line) => expect(await lineAfter(days)).toBe(line));

  test('does not call a streak the longest while it only equals the best', async () => {
    expect(await lineAfter('CCMC')).not.toBe('Your longest streak');
  });

  test('names a best that was really set, and never a target that has risen', async () => {
    const { phone, today } = await morningAfter('C'.repeat(21));
    const done = await completeMission(phone.training);
    const [{ exerciseId, target }] = done.mission.targets;
    expect(target).toBeGreaterThan(today.stats.bests[exerciseId].count);
    expect(done.newBests).toEqual([]);

    const line = (...ids) =>
      highlightOf(
        { ...done.mission, targets: [] },
        done.stats,
        ids.map((id) => ({ exerciseId: id })),
      );
    expect(line()).not.toMatch(/best/);
    expect(line('pushup', 'pushup')).toBe('A new best in push-ups');
    expect(line('pushup', 'squat')).toBe('New bests in 2 exercises');
  });

  test('names a round total only on the day that passes it', async () => {
    const { phone } = await morningAfter('CC', '2027-03-10');
    const { mission, stats } = await completeMission(phone.training);
    const day = { ...mission, targets: [{ exerciseId: 'squat', target: 20, done: 20 }] };
    const lineAt = (squat) => highlightOf(day, { ...stats, totals: { ...stats.totals, squat } });
    expect([2000, 2019].map(lineAt)).toEqual(Array(2).fill('Your 2,000th squat'));
    for (const squat of [1999, 2020]) expect(lineAt(squat)).toBe('Your 3rd mission');
  });
});
