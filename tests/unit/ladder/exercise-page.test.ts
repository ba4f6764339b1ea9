import fc from 'fast-check';

import { barLabel, CHART_WEEKS, chartMondays } from '@/components/progress/exercise/chart-weeks';
import { growthSentence, standingIn, targetToday } from '@/components/progress/exercise/wording';
import { mondayOf, shiftDate } from '@/lib/rules/time/dates';
import { createPast } from '@/lib/services/past/past';
import { historyBefore } from '@/tests/support/history';
import { createPhone, sessionProgress } from '@/tests/support/training-rig';

const SUNDAY = '2027-03-07';
const ALWAYS = { from: '2000-01-01', to: '2099-01-01' };

async function memberWith(days: string, time = '12:00') {
  const records = historyBefore(SUNDAY, days);
  const phone = createPhone(`${SUNDAY}T${time}:00Z`);
  const today = await phone.training.openAccount('member', records);
  return { phone, today, records, past: createPast(phone.database) };
}

test("an exercise's weeks hold exactly its sessions, and agree with its total and its best", async () => {
  const days = fc.string({ unit: fc.constantFrom(...'CCJMM'), maxLength: 100, size: 'max' });
  await fc.assert(
    fc.asyncProperty(days, async (moves) => {
      const { past, today, records } = await memberWith(moves);
      const squats = records.flatMap(({ kind, body }) =>
        kind === 'session' && body.exerciseId === 'squat' ? [body] : [],
      );
      const expected = [...new Set(squats.map(({ date }) => mondayOf(date)))].sort().map((monday) => {
        const counts = squats.filter(({ date }) => mondayOf(date) === monday).map(({ count }) => count);
        return { monday, total: counts.reduce((sum, count) => sum + count), best: Math.max(...counts) };
      });
      const weeks = await past.exerciseWeeks({ exerciseId: 'squat', ...ALWAYS });
      expect(weeks).toMatchObject(expected);
      expect(weeks.reduce((sum, { total }) => sum + total, 0)).toBe(today.stats.totals.squat);
      expect(standingIn(weeks)?.best).toBe(today.stats.bests.squat?.count);
    }),
    { seed: 4, numRuns: 12 },
  );
});

test('a session that runs from Sunday into Monday is one best, and its reps stay in their own weeks', async () => {
  const { phone, past } = await memberWith('', '23:59');
  const go = sessionProgress('pushup', 12, { forMission: false, longestSet: 7 });
  await phone.training.saveProgress(go);
  phone.passTo('2027-03-08T00:01:00Z');
  await phone.training.saveProgress({ ...go, count: 30, longestSet: 18 });
  expect(await past.exerciseWeeks({ exerciseId: 'pushup', ...ALWAYS })).toEqual([
    { monday: '2027-03-01', total: 12, best: 12, longestSet: 7 },
    { monday: '2027-03-08', total: 18, best: 30, longestSet: 18 },
  ]);
});

describe('the sentence that compares', () => {
  const first = { best: 10, longestSet: 4 };
  const opening = 'In your first week your best was 10 reps in sets of up to 4, and';

  test.each([
    [{ best: 25, longestSet: 25 }, `${opening} now it is 25 reps in one go.`],
    [{ best: 10, longestSet: 8 }, `${opening} now it is 10 reps in sets of up to 8.`],
    [{ best: 8, longestSet: 0 }, `${opening} now it is 8 reps.`],
    [{ best: 10, longestSet: 4 }, `${opening} it still is.`],
    [null, `${opening} your next session will show where you stand now.`],
    [first, 'Your best in this first week is 10 reps in sets of up to 4: the mark to grow from.'],
  ])('the first week with %j', (now, sentence) =>
    expect(growthSentence('pushup', first, now)).toBe(sentence),
  );
});

test("today's target says how it stands in the mission", async () => {
  const { phone, today } = await memberWith('');
  const [{ exerciseId, target }] = today.mission.targets;
  const after = async (count) =>
    targetToday(exerciseId, await phone.training.saveProgress(sessionProgress(exerciseId, count)));
  expect(targetToday(exerciseId, today)).toEqual({ count: target, detail: "In today's mission" });
  expect((await after(3)).detail).toBe('3 done so far');
  expect((await after(target)).detail).toBe('Done for today');

  expect(targetToday('plank', today)).toEqual({ count: 32, detail: 'In missions only with Pro' });
  expect(targetToday('breathing', today)).toEqual({ count: 10, detail: "Next in tomorrow's mission" });
  const edited = await phone.training.editProfile({ excludedExercises: ['breathing'] });
  expect(targetToday('breathing', edited).detail).toBe('Left out of your missions');
});

test("the chart's pages show every week from the first to this one, and none before", () => {
  fc.assert(
    fc.property(fc.nat(800), fc.nat(6), (days, weekday) => {
      const today = shiftDate(SUNDAY, weekday);
      const first = shiftDate(today, -days);
      const pages = [chartMondays(first, today, 0)];
      while (pages[0][0] > first) pages.unshift(chartMondays(first, today, pages.length));
      const shown = [...new Set(pages.flat())];
      expect(shown).toEqual(shown.map((_, week) => shiftDate(mondayOf(first), 7 * week)));
      expect(pages.at(-1)).toContain(mondayOf(today));
      expect(pages.at(-1)).toHaveLength(CHART_WEEKS);
    }),
    { seed: 4 },
  );
});

test("a bar's figure has at most four characters", () => {
  expect([7, 999, 1000, 1249, 9990, 14_400].map(barLabel)).toEqual(['7', '999', '1k', '1.2k', '10k', '14k']);
});
