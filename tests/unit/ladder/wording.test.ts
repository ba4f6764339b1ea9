import { adjustmentSentence, jokerWarning, streakBonusText } from '@/components/home/wording';
import { formatDay } from '@/lib/utils/format';
import { effortTo, goalSentence, markPassed } from '@/components/ladder/wording';
import { shiftDate } from '@/lib/rules/dates';
import { historyBefore } from '@/tests/support/history';
import { completeMission, createPhone } from '@/tests/support/phone';

const MONDAY = '2027-03-08';

async function morningAfter(days: string, date = MONDAY, script = {}) {
  const phone = createPhone(`${date}T08:00:00Z`);
  return { phone, today: await phone.training.openAccount('member', historyBefore(date, days, script)) };
}

test.each([
  [360, 60, 2, '140 XP to Cadet, about 2 missions'],
  [460, 0, 1, '40 XP to Cadet, about 1 mission'],
  [440, 60, 1, "60 XP to Cadet: today's mission gets you there"],
  [9000, 120, 25, '3,000 XP to Master, about 25 missions'],
  [12_600, 120, 4, '400 XP to the 13,000 mark, about 4 missions'],
])('the goal at %i XP', (totalXp, aheadXp, missions, sentence) => {
  expect(goalSentence(totalXp, aheadXp, missions)).toBe(sentence);
});

test.each([
  [1390, 1400, 1400],
  [1400, 1490, undefined],
  [990, 1080, undefined],
  [11_950, 12_050, undefined],
  [14_950, 15_050, 15_000],
])('the mark passed from %i to %i XP', (fromXp, totalXp, markXp) => {
  expect(markPassed(fromXp, totalXp)).toBe(markXp);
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

describe("Monday's sentence", () => {
  test.each([
    ['CCCCCCC', 'You completed 7 of 7 missions last week, so difficulty rises from 4 to 6.'],
    ['CCCJCCC', 'You completed 6 of 6 missions last week, so difficulty rises from 4 to 6.'],
    ['CCCCMMC', 'You completed 5 of 7 missions last week, so difficulty eases from 4 to 3.'],
    ['MMMMMMM', 'A new week is a fresh start, so difficulty eases from 4 to 2.'],
    ['M'.repeat(21), 'A new week is a fresh start, and difficulty stays at 1, the gentlest.'],
    ['C'.repeat(63), 'You completed 7 of 7 missions last week, and difficulty stays at 20, the top.'],
    ['', null],
  ])('after %s', async (days, sentence) => {
    expect(adjustmentSentence((await morningAfter(days)).today)).toBe(sentence);
  });

  test('stays past Monday until a mission of the new week is done', async () => {
    const { phone, today } = await morningAfter('CCCCCCCM', shiftDate(MONDAY, 1));
    expect(adjustmentSentence(today)).toMatch(/rises from 4 to 6/);
    expect(adjustmentSentence(await completeMission(phone.training))).toBeNull();
  });

  test('names a change of level when that set the difficulty', async () => {
    const { phone } = await morningAfter('CCCCCC', shiftDate(MONDAY, -1));
    await phone.training.editProfile({ level: 'advanced' });
    phone.passTo(`${MONDAY}T08:00:00Z`);
    expect(adjustmentSentence(await phone.today())).toBe('Difficulty is now 12, to match your new level.');
  });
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
  expect(jokerWarning(today)).toContain(`you give up today's ${mission.xpEarned} XP`);
});
