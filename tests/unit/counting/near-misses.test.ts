import { fromAround, GETTING_INTO_POSITION, IDLE, NEAR_MISSES, padded } from '@/tests/support/bodies';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { miscounts } from './readings';

const YAWS = [0, 30, 60, 90, 135, 180];

// These are the places that the app asks for. `npm run accuracy -- --generated` measures the rest too.
test.each(Object.entries(IDLE))('%s earns nothing, facing or side-on to a low phone', (_, motion) => {
  const views = fromAround(motion, [0, 30, 60, 90, -90], {}, ['floor', 'chair']);
  expect(EXERCISE_IDS.flatMap((id) => miscounts(id, views, 0))).toEqual([]);
});

test('walking to the phone and back counts no squat from any place', () => {
  expect(miscounts('squat', fromAround(NEAR_MISSES['walking up and back']!, YAWS), 0)).toEqual([]);
});

test.each(Object.entries(GETTING_INTO_POSITION))(
  'getting into position for %s counts nothing',
  (id, motion) => {
    expect(miscounts(id as ExerciseId, fromAround(padded(motion, 400), YAWS), 0)).toEqual([]);
  },
);
