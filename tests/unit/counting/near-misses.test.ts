import { GETTING_INTO_POSITION, NEAR_MISSES, padded } from '@/tests/support/bodies';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { fromAround, miscounts } from './readings';

const YAWS = [0, 30, 60, 90, 135, 180];

/** From the other sides these give the same 17 points as an exercise. The counting page lists them as limits. */
const TOLD_APART_FROM: Record<string, number[]> = {
  'side lunges': [0, 30, 135, 180],
  cobras: [60, 90, 135, 180],
  'bending the arms on all fours': [60, 90],
  'picking something up': [0, 30, 60, 90, 135],
  burpees: [0, 30, 60, 90, 135],
  clapping: [0, 30, 90, 180],
  'pushing both arms out': [0, 90, 180],
};

test.each(Object.keys(NEAR_MISSES))('%s counts as nothing', (name) => {
  const views = fromAround(NEAR_MISSES[name]!, TOLD_APART_FROM[name] ?? YAWS);
  expect(EXERCISE_IDS.flatMap((id) => miscounts(id, views, 0))).toEqual([]);
});

test.each(Object.entries(GETTING_INTO_POSITION))(
  'getting into position for %s counts nothing',
  (id, motion) => {
    const yaws = id === 'mountain_climber' ? [60, 90, 135] : YAWS;
    expect(miscounts(id as ExerciseId, fromAround(padded(motion, 400), yaws), 0)).toEqual([]);
  },
);
