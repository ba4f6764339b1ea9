import fc from 'fast-check';

import { rankOf, RANKS, rankSpanOf } from '@/lib/rules/ladder/ranks';
import { missionReward } from '@/lib/rules/ladder/xp';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { adjustDifficulty, difficultyAtLevel, targetOf } from '@/lib/rules/program/program';
import { EXERCISE_IDS } from '@/types/exercise';

const seeded = { seed: 4, numRuns: 300 };

describe('targets', () => {
  test.each([
    ['squat', 4, 30, 20],
    ['squat', 8, 39, 25],
    ['squat', 8, 40, 21],
    ['squat', 8, 59, 21],
    ['squat', 8, 60, 18],
    ['squat', 2, 30, 18],
    ['squat', 6, 30, 23],
    ['pushup', 1, 99, 5],
    ['plank', 20, 13, 64],
    ['shadow_boxing', 12, 45, 82],
  ] as const)('%s at difficulty %i and age %i is %i', (id, difficulty, age, target) => {
    expect(targetOf(id, difficulty, age)).toBe(target);
  });
});

describe("Monday's adjustment", () => {
  test.each([
    ['7 of 7', 8, 7, 7, 300, 10],
    ['6 of 7 is over 85%', 8, 6, 7, 599, 10],
    ['a ten-minute average is not under ten minutes', 8, 7, 7, 600, 7],
    ['5 of 6 is under 85%', 8, 5, 6, 300, 7],
    ['3 of 6 is not under half', 8, 3, 6, 300, 7],
    ['3 of 7', 8, 3, 7, 300, 6],
    ['stops at 20', 19, 7, 7, 300, 20],
    ['stops at 1', 2, 0, 7, 0, 1],
  ])('%s', (_, from, completed, outOf, averageSec, to) => {
    expect(adjustDifficulty(from, { completed, outOf, activeSec: completed * averageSec }).to).toBe(to);
  });

  test("a change of level moves difficulty only as far as that level's start", () => {
    expect(difficultyAtLevel(5, 'beginner', 'advanced')).toBe(12);
    expect(difficultyAtLevel(16, 'beginner', 'advanced')).toBe(16);
    expect(difficultyAtLevel(16, 'advanced', 'intermediate')).toBe(8);
    expect(difficultyAtLevel(2, 'advanced', 'beginner')).toBe(2);
  });
});

describe('mission XP', () => {
  const targets = (amounts) =>
    Object.entries(amounts).map(([exerciseId, target]) => ({ exerciseId, target, done: target })) as never;

  test('is rounded once, half up', () => {
    // 13.5 + 13 + 13.5 rounded one by one would give 41.
    expect(missionReward('2027-01-05', targets({ breathing: 10, squat: 20, pushup: 10 }), 2).amount).toBe(50);
    expect(missionReward('2027-01-05', targets({ squat: 20, pushup: 10, jumping_jack: 30 }), 1).amount).toBe(
      44,
    );
  });

  test('the streak bonus stops at 50', () => {
    const bonus = (streak) => missionReward('2027-01-05', targets({ squat: 20 }), streak).parts.at(-1)?.xp;
    expect([1, 9, 10, 400].map(bonus)).toEqual([5, 45, 50, 50]);
  });

  test('the parts add up exactly, each within a point of its share', () => {
    const target = fc.record({
      exerciseId: fc.constantFrom(...EXERCISE_IDS),
      target: fc.integer({ min: 1, max: 180 }),
      done: fc.constant(0),
    });
    fc.assert(
      fc.property(fc.tuple(target, target, target), fc.integer({ min: 1, max: 30 }), (three, streak) => {
        const { amount, parts } = missionReward('2027-01-05', three, streak);
        expect(parts.reduce((sum, { xp }) => sum + xp, 0)).toBe(amount);
        three.forEach(({ exerciseId, target }, i) => {
          expect(Math.abs(parts[i].xp - target * EXERCISES[exerciseId].xpPerUnit)).toBeLessThan(1);
        });
      }),
      seeded,
    );
  });
});

describe('ranks', () => {
  test('each begins exactly at its threshold', () => {
    const names = 'Recruit Trainee Cadet Private Corporal Sergeant Lieutenant Captain Commander Master'.split(
      ' ',
    );
    [0, 200, 500, 1000, 1800, 3000, 4500, 6500, 9000, 12000].forEach((xp, index) => {
      expect(rankOf(xp).name).toBe(names[index]);
      if (index > 0) expect(rankOf(xp - 1).name).toBe(names[index - 1]);
    });
    expect(RANKS).toHaveLength(10);
  });

  test('a whole-numbered goal always lies at most 500 XP ahead, also past Master', () => {
    fc.assert(
      fc.property(fc.nat(30_000), (xp) => {
        const { fromXp, toXp, nearGoalXp } = rankSpanOf(xp);
        expect(fromXp <= xp && xp < nearGoalXp && nearGoalXp <= toXp).toBe(true);
        expect(nearGoalXp - xp).toBeLessThanOrEqual(500);
        expect(Number.isInteger(nearGoalXp)).toBe(true);
      }),
      seeded,
    );
  });
});
