import fc from 'fast-check';

import { challengesOfWeek } from '@/lib/rules/ladder/challenges';
import { programProblem } from '@/lib/rules/program/rotation';
import { shiftDate } from '@/lib/rules/time/dates';
import { simulate } from '@/scripts/simulation';
import { historyBefore } from '@/tests/support/history';
import {
  completeMission,
  createPhone,
  DAY_MS,
  onboardedPhone,
  PROGRAM_SETTINGS,
  sessionProgress,
  stored,
} from '@/tests/support/training-rig';
import { EXERCISE_IDS } from '@/types/exercise';

const WEEK = '2027-01-04';
const MONDAY = `${WEEK}T12:00:00Z`;
const SUNDAY = '2027-01-10T12:00:00Z';
const extra = ({ exerciseId }, count) => sessionProgress(exerciseId, count, { forMission: false });
const exercisesOf = (challenges) => challenges.map(({ exerciseId }) => exerciseId);
const allBut = (kept: string[]) => EXERCISE_IDS.filter((id) => !kept.includes(id));

async function joined(at = MONDAY) {
  const phone = await onboardedPhone(at, { isPro: true });
  const [challenge] = (await phone.today()).challenges;
  await phone.training.joinChallenge(challenge.id);
  return { phone, challenge };
}

/** The exercises on offer in each of some weeks, smallest first. */
function weeksOf(kept: string[], weeks: number, start = WEEK) {
  const { history } = simulate({ ...PROGRAM_SETTINGS, excludedExercises: allBut(kept), start, moves: [] });
  return Array.from({ length: weeks }, (_, week) =>
    exercisesOf(challengesOfWeek(history, shiftDate(start, 7 * week))),
  );
}

describe('the offer', () => {
  test("is 4, 6 and 9 times Monday's target, for 20, 30 and 50 XP", async () => {
    const phone = await onboardedPhone(MONDAY);
    const base = {
      squat: 20,
      pushup: 10,
      jumping_jack: 32,
      breathing: 10,
      crunch: 16,
      plank: 32,
      mountain_climber: 32,
      wall_sit: 32,
      shadow_boxing: 64,
    };
    await phone.training.editProfile({ level: 'advanced' });
    phone.pass(2 * DAY_MS);
    const { challenges } = await phone.today();
    expect(challenges.map(({ goal, exerciseId, rewardXp }) => [goal / base[exerciseId], rewardXp])).toEqual([
      [4, 20],
      [6, 30],
      [9, 50],
    ]);
  });

  test('is three different exercises of the program, which take turns, with breathing only the smallest', () => {
    const programs = fc.subarray([...EXERCISE_IDS], { minLength: 3 }).filter((kept) => !programProblem(kept));
    fc.assert(
      fc.property(programs, fc.nat(500), (kept, week) => {
        const weeks = weeksOf(kept, 9, shiftDate(WEEK, 7 * week));
        const inSize = (size: number) => new Set(weeks.map((three) => three[size]));
        for (const three of weeks) expect(new Set(three).size).toBe(3);
        expect(new Set(weeks.flat())).toEqual(new Set(kept));
        for (const size of [1, 2]) {
          expect(inSize(size).has('breathing')).toBe(false);
          expect(inSize(size).size).toBeGreaterThan(1);
        }
      }),
      { seed: 24, numRuns: 150 },
    );
  });

  test('with all nine, repeats no exercise of the week before', () => {
    weeksOf([...EXERCISE_IDS], 19).reduce((before, three) => {
      expect(new Set([...before, ...three]).size).toBe(6);
      return three;
    });
  });

  test('follows what was left out by Monday, and then stands for the week', async () => {
    const nextWeek = weeksOf([...EXERCISE_IDS], 2)[1];
    const phone = await onboardedPhone(SUNDAY, { isPro: true });
    await phone.training.editProfile({ excludedExercises: nextWeek });
    phone.pass(DAY_MS);
    const offered = exercisesOf((await phone.today()).challenges);
    expect(new Set([...offered, ...nextWeek]).size).toBe(6);

    await phone.training.editProfile({ excludedExercises: offered });
    phone.pass(DAY_MS);
    expect(exercisesOf((await phone.today()).challenges)).toEqual(offered);
  });

  test('is the same for a free member, and a purchase opens it at once', async () => {
    const phone = await onboardedPhone(MONDAY);
    const { challenges } = await phone.today();
    await expect(phone.training.joinChallenge(challenges[1].id)).rejects.toThrow('Pro');
    phone.isPro = true;
    const after = await phone.training.joinChallenge(challenges[1].id);
    expect(after.challenges).toEqual([challenges[0], { ...challenges[1], joined: true }, challenges[2]]);
  });
});

describe('progress', () => {
  test("counts the day's mission when joined after it, but no earlier day", async () => {
    const excludedExercises = allBut(['squat', 'pushup', 'jumping_jack']);
    const phone = await onboardedPhone(MONDAY, { isPro: true, excludedExercises });
    await completeMission(phone.training);
    phone.pass(DAY_MS);
    const squats = ({ challenges }) => challenges.find(({ exerciseId }) => exerciseId === 'squat');
    const offer = squats(await completeMission(phone.training));
    expect(offer).toMatchObject({ joined: false, progress: 20 });
    expect(squats(await phone.training.joinChallenge(offer.id))).toMatchObject({
      joined: true,
      progress: 20,
    });
    phone.pass(DAY_MS);
    expect(squats(await completeMission(phone.training)).progress).toBe(40);
  });

  test('pays on joining when the day has already met the goal, and not before', async () => {
    const phone = await onboardedPhone(MONDAY, { isPro: true });
    const [challenge] = (await phone.today()).challenges;
    expect((await phone.training.saveProgress(extra(challenge, challenge.goal))).progress.totalXp).toBe(0);
    const { progress, news } = await phone.training.joinChallenge(challenge.id);
    expect([progress.totalXp, news.challenges.length]).toEqual([20, 1]);
  });

  test('pays at the goal, once', async () => {
    const { phone, challenge } = await joined();
    expect((await phone.training.saveProgress(extra(challenge, challenge.goal - 1))).progress.totalXp).toBe(
      0,
    );
    await phone.training.saveProgress(extra(challenge, 1));
    await phone.training.joinChallenge(challenge.id);
    const today = await phone.training.saveProgress(extra(challenge, challenge.goal));
    expect(today.challenges[0]).toMatchObject({ progress: challenge.goal, paid: true });
    expect(today.progress.totalXp).toBe(20);
    expect(today.badges.map(({ badgeId }) => badgeId)).toContain('challenge-1');
  });

  test('ends on Sunday at midnight', async () => {
    const { phone, challenge } = await joined();
    phone.passTo('2027-01-11T00:00:00Z');
    expect((await phone.training.saveProgress(extra(challenge, challenge.goal))).progress.totalXp).toBe(0);
    await expect(phone.training.joinChallenge(challenge.id)).rejects.toThrow('ended');
  });

  test('finished on a joker Sunday pays on Monday', async () => {
    const { phone, challenge } = await joined(SUNDAY);
    await phone.training.spendJoker();
    expect((await phone.training.saveProgress(extra(challenge, challenge.goal))).progress.totalXp).toBe(0);
    phone.pass(20 * DAY_MS);
    expect((await phone.today()).progress.totalXp).toBe(20);
    expect(stored(phone, 'ledger')).toMatchObject([{ date: '2027-01-11', cause: 'challenge' }]);
  });

  test('freezes while Pro has lapsed, and what was done meanwhile never counts', async () => {
    const { phone, challenge } = await joined();
    await phone.training.saveProgress(extra(challenge, 3));
    phone.isPro = false;
    expect((await phone.training.saveProgress(extra(challenge, challenge.goal))).challenges[0].progress).toBe(
      3,
    );
    phone.isPro = true;
    expect((await phone.training.saveProgress(extra(challenge, 2))).challenges[0].progress).toBe(5);
  });
});

test('a size pays once, also when two phones finished different exercises in it', async () => {
  const [a, b] = [0, 1].map(() => createPhone(SUNDAY, { isPro: true }));
  for (const phone of [a, b]) await phone.training.openAccount('member', historyBefore('2027-01-10', ''));
  await a.training.editProfile({ excludedExercises: [weeksOf([...EXERCISE_IDS], 2)[1][0]] });
  for (const phone of [a, b]) {
    phone.pass(DAY_MS);
    const [small] = (await phone.today()).challenges;
    await phone.training.joinChallenge(small.id);
    await phone.training.saveProgress(extra(small, small.goal));
  }
  expect(exercisesOf(stored(a, 'challenge'))).not.toEqual(exercisesOf(stored(b, 'challenge')));

  const recordsOf = (phone) =>
    ['challenge', 'session', 'ledger'].flatMap((kind) => stored(phone, kind).map((body) => ({ kind, body })));
  const [fromA, fromB] = [a, b].map(recordsOf);
  const merged = [
    await a.training.mergeRemote('member', fromB),
    await b.training.mergeRemote('member', fromA),
  ];
  expect(merged.map(({ progress }) => progress.totalXp)).toEqual([20, 20]);
  expect(merged[0].challenges[0]).toEqual(merged[1].challenges[0]);
});

test.each(EXERCISE_IDS)(
  'one on %s that was joined under another offer keeps its place, in any size',
  (exerciseId) => {
    for (const size of [0, 1, 2]) {
      const { history } = simulate({ ...PROGRAM_SETTINGS, start: WEEK, moves: [] });
      const {
        joined: _joined,
        progress: _progress,
        paid: _paid,
        ...offer
      } = challengesOfWeek(history, WEEK)[size];
      const body = { ...offer, exerciseId, goal: 171 };
      history.put({ kind: 'challenge', body });
      const challenges = challengesOfWeek(history, WEEK);
      expect(challenges[size]).toMatchObject({ ...body, joined: true });
      expect(new Set(exercisesOf(challenges)).size).toBe(3);
      expect(exercisesOf(challenges.slice(1).filter((other) => !other.joined))).not.toContain('breathing');
    }
  },
);
