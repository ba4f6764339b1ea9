import { JOINT } from '@/lib/pose/joints';
import { countPoses } from '@/scripts/replay';
import {
  alternating,
  film,
  fromAround,
  GETTING_INTO_POSITION,
  kneeDrive,
  padded,
  posture,
  pushup,
  sequence,
  SETS,
  splice,
  squat,
  STANDING,
  still,
  swings,
  through,
} from '@/tests/support/bodies';

import { edited, miscounts } from './readings';

const SIDE_ON = { yawDeg: 90 };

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

test('a punch at the phone counts by its elbow when the model loses the wrist', () => {
  const facing = fromAround(SETS.shadow_boxing.of(6), [0]).map(({ view, poses }) => ({
    view,
    poses: edited(poses, (points) => {
      for (const side of [0, 1]) {
        const [elbowY, wrist] = [(JOINT.leftElbow + side) * 3 + 1, (JOINT.leftWrist + side) * 3];
        if (points[elbowY]! < poses[0]!.points[elbowY]! - 15) points.splice(wrist, 3, 320, 400, 0.08);
      }
    }),
  }));
  expect(miscounts('shadow_boxing', facing, 6)).toEqual([]);
});

test('an arm that the model hardly sees, and draws now in and now out, throws no punch', () => {
  const guesses = edited(film(SETS.shadow_boxing.of(6)), (points) => {
    for (let joint = JOINT.leftElbow; joint <= JOINT.rightWrist; joint++) points[joint * 3 + 2] = 0.35;
  });
  expect(countPoses('shadow_boxing', guesses)).toBe(0);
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
