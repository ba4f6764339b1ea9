import fc from 'fast-check';

import { mondayReason, mondaySentence, trendSentence } from '@/components/program/wording';
import { shiftDate } from '@/lib/rules/time/dates';
import { isOpen } from '@/lib/rules/missions/mission';
import { mondayOutlook, restOfWeek, tomorrowOf } from '@/lib/rules/program/outlook';
import { createPast } from '@/lib/services/past/past';
import { historyBefore } from '@/tests/support/history';
import {
  completeMission,
  createPhone,
  DAY_MS,
  onboardedPhone,
  sessionProgress,
} from '@/tests/support/training-rig';
import { GOALS } from '@/types/records';

const MONDAY = '2027-03-08';

/** An intermediate member, who joined `joinedOn` days after a Monday, on the morning after `days`. */
async function morningAfter(days: string, joinedOn = 0, script = {}) {
  const date = shiftDate(MONDAY, joinedOn + days.length);
  const phone = createPhone(`${date}T08:00:00Z`, script);
  const history = historyBefore(date, days, { level: 'intermediate', ...script });
  return { phone, today: await phone.training.openAccount('member', history) };
}

const said = (today) => {
  const outlook = mondayOutlook(today);
  return `${mondaySentence(outlook)}. ${mondayReason(outlook, today.assumedStats)}`;
};

test.each([
  [
    '',
    0,
    /^Six more missions, and difficulty rises to 10\. Missions must average under 10 min, or it eases\.$/,
  ],
  ['CCCCC', 0, /^One more mission, and difficulty rises to 10\..* Yours average 5 min/],
  ['CCCCCC', 0, /^Difficulty rises to 10 on Monday/],
  ['CCJCCC', 0, /^One more mission, and difficulty rises to 10/],
  ['CMJ', 0, /^Difficulty eases to 6, or to 7 after two more missions\..*too few days are left/],
  ['MMMMC', 0, /^Difficulty eases to 6 on Monday\..*too few days are left/],
  ['', 1, /^Six more missions, and difficulty rises to 10/],
  ['M', 1, /^Difficulty eases to 6, or to 7 after four more missions\..*too few days are left/],
  ['', 2, /^Difficulty eases to 6, or to 7 after four more missions\..*first week this short/],
  ['', 6, /^Difficulty eases to 6 on Monday\..*first week this short/],
  ['C'.repeat(45), 0, /^Three more missions, and difficulty stays at 20/],
  ['M'.repeat(31), 0, /^Difficulty stays at 1 on Monday/],
])('after "%s" from weekday %i, Monday is foretold', async (days, joinedOn, sentence) => {
  expect(said((await morningAfter(days, joinedOn)).today)).toMatch(sentence);
});

test('each difficulty within reach is listed with the missions that it takes', async () => {
  expect(mondayOutlook((await morningAfter('CC')).today).outcomes).toEqual([
    { missions: 0, from: 8, to: 6 },
    { missions: 2, from: 8, to: 7 },
    { missions: 4, from: 8, to: 10 },
  ]);
});

test('long missions are named as what stands in the way of a rise', async () => {
  const phone = await onboardedPhone(`${MONDAY}T08:00:00Z`);
  for (const { exerciseId, target } of (await phone.today()).mission.targets) {
    await phone.training.saveProgress(sessionProgress(exerciseId, target, { durationSec: 220 }));
  }
  expect(said(await phone.today())).toMatch(
    /or to 3 after three more missions\..*under 10 min.*Yours average 11 min/,
  );
});

test("an edit on Sunday is named as Monday's reason", async () => {
  const { phone } = await morningAfter('C'.repeat(13));
  expect(said(await phone.training.editProfile({ easier: true }))).toBe(
    'Difficulty eases to 8 on Monday. That follows from your change to the program.',
  );
});

test('"Make it easier" brings what it showed, from tomorrow, and Monday rises from there', async () => {
  const { phone, today } = await morningAfter('C'.repeat(23));
  expect([today.mission.difficulty, tomorrowOf(today, true).difficulty]).toEqual([14, 8]);
  const eased = await phone.training.editProfile({ easier: true });
  expect(eased.mission).toEqual(today.mission);
  expect(said(eased)).toMatch(/^Four more missions, and difficulty rises to 10/);
  phone.pass(DAY_MS);
  expect((await phone.today()).mission.difficulty).toBe(8);
});

test('the week that is then lived brings the missions and the Monday that were foretold', async () => {
  const edits = [
    {},
    { easier: true },
    { level: 'advanced' },
    { level: 'beginner', ageYears: 65 },
    { excludedExercises: ['squat'] },
  ];
  const member = fc.record({
    days: fc.string({ unit: fc.constantFrom(...'CCCCCCJM'), maxLength: 20, size: 'max' }),
    joinedOn: fc.nat(6),
    script: fc.record({ isPro: fc.boolean(), goal: fc.constantFrom(...GOALS) }),
    edit: fc.constantFrom(...edits),
    isTodayDone: fc.boolean(),
    misses: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  });
  await fc.assert(
    fc.asyncProperty(member, async ({ days, joinedOn, script, edit, isTodayDone, misses }) => {
      const { phone } = await morningAfter(days, joinedOn, script);
      if (isTodayDone) await completeMission(phone.training);
      const today = await phone.training.editProfile(edit);
      const { outcomes } = mondayOutlook(today);

      let completed = 0;
      for (const [index, { date, targets }] of restOfWeek(today).entries()) {
        const { mission } = await phone.today();
        expect(mission).toMatchObject({ date, targets });
        if (isOpen(mission) && !misses.includes(index)) {
          await completeMission(phone.training);
          completed++;
        }
        phone.pass(DAY_MS);
      }
      const foretold = outcomes.findLast(({ missions }) => missions <= completed);
      expect((await phone.today()).mission.difficulty).toBe(foretold.to);
    }),
    { seed: 24, numRuns: 60 },
  );
});

test('the trend reads the last eleven weeks, however many there are', async () => {
  const pastAfter = async (days: string) => {
    const { phone, today } = await morningAfter(days);
    return createPast(phone.database).pastDifficulty(today.stats.date);
  };
  expect(await pastAfter('CCCCCC')).toEqual([]);
  const weeks = await pastAfter(`${'C'.repeat(14)}${'M'.repeat(14)}`);
  expect(weeks).toEqual(
    [8, 10, 12, 10].map((difficulty, week) => ({ monday: shiftDate(MONDAY, 7 * week), difficulty })),
  );
  expect([0, 1, 2].map((first) => trendSentence(weeks.slice(first)))).toEqual([
    '2 steps higher than 3 weeks ago.',
    'The same as 2 weeks ago.',
    '2 steps lower than last week.',
  ]);
  const long = await pastAfter('M'.repeat(140));
  expect([long.length, long.at(-1).monday]).toEqual([11, shiftDate(MONDAY, 133)]);
});
