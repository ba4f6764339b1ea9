import { countPoses } from '@/scripts/replay';
import { GETTING_INTO_POSITION, NEAR_MISSES, padded } from '@/tests/support/bodies';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { fromAround, miscounts } from './readings';

const YAWS = [0, 30, 60, 90, 135, 180];

/**
 * Everything that a near miss earns. Each group of five is one angle, seen from the floor, a chair, a shelf, the
 * floor close by and a shelf close by. A dot is nothing, and 9 is nine or more. Most movements are done three times.
 */
const COUNTED = `
0°    30°   60°   90°   135°  180°
..... ..... 1.... ..... ..... .....  walking up as pushup
3333. 33132 33333 33333 23313 133.3  picking something up as squat
33333 33333 33333 33333 33333 33313  deadlifts as squat
33333 33333 33333 33333 33333 33333  lunges as squat
33333 33333 33333 33333 33333 33333  split squats as squat
33333 33333 33333 33333 33333 33333  side lunges as squat
233.3 33333 33333 33333 33333 .....  kneeling and standing as squat
..... 33333 66666 442.2 33313 .....  clapping as shadow_boxing
..... 33333 33333 33333 33333 .....  pushing both arms out as shadow_boxing
44444 ..... ..... ..... ..... 44.4.  all fours as plank
41151 ..... ..... ..... ..... 12.1.  bird dogs as plank
33333 33333 ..... ..... 3..3. 33.3.  bending the arms on all fours as pushup
....4 ....4 ..... ..... ..... .....  lying face down as plank
.33.6 .33.6 ..... ..... ..... .....  sphinx as plank
..... ..... ..... ..... ..... ..3.2  sphinx as wall_sit
33333 .23.3 ..... ..... ....3 3..3.  cobras as pushup
..... ..... ..... ..... ..... ..5.4  cobras as wall_sit
6..6. 66.6. 66666 66666 66666 66666  a reverse plank as plank
66666 66.6. ..... ..... ..... 6..6.  downward dog as plank
..... ..2.2 ..1.2 ..... ..... .....  glute bridges as crunch
..3.3 ..... ..... ..... ..... .....  leg raises as squat
..... ..... ..... ..... ..... ....4  sitting on the floor as plank
..4.4 ....4 ..... ..... ..... .....  sitting on the floor as wall_sit
11111 11111 11111 11... ..... 1111.  lying down and getting up as squat
1.11. 1.11. 11.1. ..... ..... 1111.  lying down and getting up as pushup
..... 11111 11111 11111 11.1. .....  lying down and getting up as crunch
63363 53333 43333 66363 66666 67666  burpees as squat
..... ..... 33... 33333 ..... .....  burpees as jumping_jack
`.split('\n');

test.each(Object.keys(NEAR_MISSES))('%s counts only as the table says', (name) => {
  const views = fromAround(NEAR_MISSES[name]!, YAWS, { fps: 8 });
  const rows = EXERCISE_IDS.flatMap((id) => {
    const marks = views.map(({ poses }) => Math.min(9, countPoses(id, poses)) || '.').join('');
    return /\d/.test(marks) ? `${marks.match(/.{5}/g)!.join(' ')}  ${name} as ${id}` : [];
  });
  expect(rows).toEqual(COUNTED.filter((row) => row.includes(`  ${name} as `)));
});

test('walking to the phone and back counts no squat at the full frame rate either', () => {
  expect(miscounts('squat', fromAround(NEAR_MISSES['walking up and back']!, YAWS), 0)).toEqual([]);
});

test.each(Object.entries(GETTING_INTO_POSITION))(
  'getting into position for %s counts nothing',
  (id, motion) => {
    expect(miscounts(id as ExerciseId, fromAround(padded(motion, 400), YAWS), 0)).toEqual([]);
  },
);
