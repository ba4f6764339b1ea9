import { JOINT } from '@/lib/pose/joints';
import { countPoses } from '@/scripts/replay';
import {
  alternating,
  film,
  GETTING_INTO_POSITION,
  kneeDrive,
  NEAR_MISSES,
  padded,
  posture,
  pushup,
  repeat,
  sequence,
  SETS,
  splice,
  squat,
  STANDING,
  still,
  swings,
  through,
} from '@/tests/support/bodies';

import { edited, fromAround, miscounts } from './readings';

const SIDE_ON = { yawDeg: 90 };
const jacks = (times: number) => SETS.jumping_jack.of(times);
/** Jacks in which the model does not see the feet open. */
const waves = NEAR_MISSES['waving both arms']!;

test('one failed gate refuses a rep by itself, and not one like the good rep before it', () => {
  expect(countPoses('jumping_jack', film(waves))).toBe(0);
  expect(countPoses('jumping_jack', film(sequence(jacks(1), waves, jacks(1))))).toBe(5);
});

test('one good rep vouches for four at most, and not after a break', () => {
  expect(countPoses('jumping_jack', film(sequence(jacks(1), repeat(4, waves))))).toBe(5);
  expect(countPoses('jumping_jack', film(sequence(jacks(1), still(STANDING, 7000), waves)))).toBe(1);
});

test.each(Object.entries(SETS))('good reps of %s do not vouch for a third of one', (id, { of }) => {
  const poses = film(sequence(of(2), of(4, 1 / 3)), { yawDeg: 80 });
  expect(countPoses(id as keyof typeof SETS, poses)).toBe(2);
});

test('hands that the model loses at the bottom of a push-up stay planted', () => {
  const set = film(SETS.pushup.of(3), SIDE_ON);
  const shoulderY = JOINT.leftShoulder * 3 + 1;
  const lost = edited(set, (points) => {
    if (points[shoulderY]! < set[0]!.points[shoulderY]! + 20) return;
    for (const wrist of [JOINT.leftWrist, JOINT.rightWrist]) points.splice(wrist * 3, 3, 30, 120, 0.3);
  });
  expect(countPoses('pushup', lost)).toBe(3);
});

test('a driving knee that the model loses for a moment makes no second drive', () => {
  const slow = film(padded(alternating(kneeDrive, 4, 1200)), SIDE_ON);
  const lost = edited(slow, (points, frame) => {
    if (frame < 9 || ![8, 9, 10].includes((frame - 9) % 18)) return;
    for (const knee of [JOINT.leftKnee * 3, JOINT.rightKnee * 3])
      points.splice(knee, 3, slow[0]!.points[knee]!, slow[0]!.points[knee + 1]!, 0.28);
  });
  expect(countPoses('mountain_climber', lost)).toBe(4);
});

test('getting down to the floor does not cost the first push-up', () => {
  const onTheSpot = swings((extent) => ({ ...pushup(extent), forwardM: -1.25 }), 2, 1600);
  const motion = sequence(GETTING_INTO_POSITION.pushup, padded(onTheSpot, 200));
  expect(miscounts('pushup', fromAround(motion, SETS.pushup.yaws), 2)).toEqual([]);
});

test('backing away from the phone does not cost the first squat', () => {
  const motion = sequence(
    through(2000, posture({ forwardM: 1.2 }), STANDING),
    swings(squat, 2, 1800),
    still(STANDING, 300),
  );
  expect(miscounts('squat', fromAround(motion, [0, 45]), 2)).toEqual([]);
});

test('a start pose that the model misread costs no rep', () => {
  const tooTall = edited(film(still(STANDING, 300), SIDE_ON), (points) => {
    for (let joint = 0; joint <= JOINT.rightHip; joint++) points[joint * 3 + 1]! -= 70;
  });
  expect(countPoses('squat', splice(tooTall, film(SETS.squat.of(4, 0.8), SIDE_ON)))).toBe(4);
});
