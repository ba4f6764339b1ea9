import fc from 'fast-check';

import { availableExercises, EXERCISES } from '@/lib/rules/program/exercises';
import {
  exercisesOfDay,
  missionTargets,
  programExercises,
  programProblem,
} from '@/lib/rules/program/rotation';
import { DAY_MS, onboardedPhone } from '@/tests/support/training-rig';
import { EXERCISE_IDS } from '@/types/exercise';
import { GOALS } from '@/types/records';

const seeded = { seed: 11, numRuns: 200 };

const POOLS = {
  strength: ['pushup', 'squat', 'crunch', 'plank', 'wall_sit'],
  endurance: ['jumping_jack', 'squat', 'mountain_climber', 'shadow_boxing'],
  mobility: ['squat', 'breathing', 'mountain_climber', 'plank'],
};

const missions = (profile, isPro: boolean, days: number, first = 0) =>
  Array.from({ length: days }, (_, day) => exercisesOfDay(profile, isPro, first + day));

const plans = GOALS.flatMap((goal) => [[goal, false] as const, [goal, true] as const]);

test.each(plans)('%s, Pro %s: every exercise comes up in any two weeks', (goal, isPro) => {
  for (let first = 0; first < 100; first++) {
    expect(new Set(missions({ goal }, isPro, 14, first).flat())).toEqual(new Set(availableExercises(isPro)));
  }
});

test.each(GOALS)('%s: a Pro member meets 20 or more different missions in any eight weeks', (goal) => {
  for (let first = 0; first < 100; first++) {
    expect(new Set(missions({ goal }, true, 56, first).map(String)).size).toBeGreaterThanOrEqual(20);
  }
});

test.each(Object.entries(POOLS))('two of three come from the %s pool', (goal, pool) => {
  for (const mission of [...missions({ goal }, true, 60), ...missions({ goal }, false, 8)]) {
    expect(mission.filter((id) => pool.includes(id))).toHaveLength(2);
  }
});

test('a short pool is filled from the other', () => {
  expect(exercisesOfDay({ goal: 'strength', excludedExercises: ['squat'] }, false, 5)).toEqual([
    'jumping_jack',
    'breathing',
    'pushup',
  ]);
  const onlyFocus = EXERCISE_IDS.filter((id) => !POOLS.strength.includes(id));
  expect(new Set(missions({ goal: 'strength', excludedExercises: onlyFocus }, true, 10).flat())).toEqual(
    new Set(POOLS.strength),
  );
});

test('a program needs three exercises, and one that is more than light', () => {
  expect(programProblem(['squat', 'pushup'])).toMatch(/three/);
  expect(programProblem(['breathing', 'wall_sit', 'shadow_boxing'])).toMatch(/other than/);
  expect(programProblem(['breathing', 'wall_sit', 'crunch'])).toBeNull();
});

test('a lapse of Pro puts back only as many as are needed', () => {
  const excluded = ['squat', 'pushup'] as const;
  expect(programExercises(excluded, true)).toHaveLength(7);
  expect(programExercises(excluded, false)).toEqual(['pushup', 'jumping_jack', 'breathing']);
});

test('whatever is left out, a mission is three different exercises of the program, grouped by position', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...GOALS),
      fc.subarray([...EXERCISE_IDS]),
      fc.boolean(),
      fc.integer({ min: -400, max: 4000 }),
      (goal, excludedExercises, isPro, day) => {
        const mission = exercisesOfDay({ goal, excludedExercises }, isPro, day);
        const wanted = availableExercises(isPro).filter((id) => !excludedExercises.includes(id));
        expect(new Set(mission).size).toBe(3);
        expect(programProblem(wanted) ? availableExercises(isPro) : wanted).toEqual(
          expect.arrayContaining(mission),
        );
        const positions = mission.map((id) => EXERCISES[id].position);
        const moves = positions.filter((position, i) => i > 0 && position !== positions[i - 1]).length;
        expect(moves).toBe(new Set(positions).size - 1);
      },
    ),
    seeded,
  );
});

test('an exercise is left out from the next day', async () => {
  const phone = await onboardedPhone('2027-01-04T12:00:00Z');
  const exercises = (today) => today.mission.targets.map(({ exerciseId }) => exerciseId);
  expect(exercises(await phone.training.editProfile({ excludedExercises: ['squat'] }))).toContain('squat');
  for (let day = 0; day < 5; day++) {
    phone.pass(DAY_MS);
    expect(exercises(await phone.training.refresh())).toEqual(['jumping_jack', 'breathing', 'pushup']);
  }
});

test.each(plans)(
  '%s, Pro %s: day one is the mission that onboarding showed, without what it left out',
  async (goal, isPro) => {
    const answers = { ageYears: 64, level: 'intermediate', goal, excludedExercises: ['squat'] };
    const { mission } = await (await onboardedPhone('2027-01-06T12:00:00Z', { ...answers, isPro })).today();
    expect(mission.targets).toEqual(missionTargets(answers, 8, isPro, 0));
    expect(mission.targets.map(({ exerciseId }) => exerciseId)).not.toContain('squat');
  },
);
