import { JOINT } from '@/lib/pose/joints';
import * as bodies from '@/tests/support/bodies';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

import { edited, hintsOf, lastReading, readings } from './readings';

const { emptyRoom, film, NEAR_MISSES, padded, posture, sequence, SETS, splice, still, swings, through } =
  bodies;
const SIDE_ON = { yawDeg: 90 };
const standing = (filming = {}) => film(still(bodies.STANDING, 3000), filming);
const halfUp = sequence(
  through(1000, bodies.squat(0), bodies.squat(1)),
  swings(bodies.squat, 3, 1500, 0.6, 1),
);

const FIDGETING = Object.values(NEAR_MISSES).map((motion) => film(motion, { yawDeg: 75 }));

const CASES: [string, ExerciseId, Pose[]][] = [
  ['step_in', 'squat', emptyRoom(3000)],
  ['more_light', 'squat', emptyRoom(3000, 0.03)],
  ['more_light', 'squat', film(SETS.squat.of(2), { score: 0.5, brightness: 0.1 })],
  ['move_back', 'squat', standing({ distanceM: 1.4 })],
  ['move_closer', 'squat', film(SETS.squat.of(2), { score: 0.5, distanceM: 8 })],
  ['move_closer', 'breathing', film(still(bodies.SEATED, 3000), { distanceM: 3 })],
  ['face_camera', 'breathing', film(still(bodies.SEATED, 3000), { distanceM: 1.6, yawDeg: 80 })],
  ['turn_sideways', 'mountain_climber', film(SETS.mountain_climber.of(4))],
  ['hips_up', 'plank', film(still(bodies.SPHINX, 3000), SIDE_ON)],
  ['knees_back', 'plank', film(NEAR_MISSES['all fours']!, SIDE_ON)],
  ['hips_up', 'pushup', film(NEAR_MISSES.cobras!, SIDE_ON)],
  ['hips_up', 'plank', film(bodies.IDLE['lying on the back']!, SIDE_ON)],
  ['chest_up', 'wall_sit', film(still(posture({ torso: 50 }, bodies.SEATED), 3000), SIDE_ON)],
  ['start_pose', 'pushup', standing()],
  ['start_pose', 'crunch', standing()],
  ['start_pose', 'plank', standing()],
  ['go_lower', 'squat', film(SETS.squat.of(2, 0.42), SIDE_ON)],
  ['go_lower', 'pushup', film(SETS.pushup.of(2, 0.33), SIDE_ON)],
  ['go_lower', 'wall_sit', film(still(bodies.wallSit(0.3), 3000))],
  ['come_up', 'squat', film(halfUp, SIDE_ON)],
  ['arms_higher', 'jumping_jack', film(SETS.jumping_jack.of(3, 0.5))],
  ['feet_wider', 'jumping_jack', film(NEAR_MISSES['waving both arms']!)],
  ['curl_higher', 'crunch', film(SETS.crunch.of(2, 0.3), SIDE_ON)],
  ['knees_further', 'mountain_climber', film(SETS.mountain_climber.of(3, 0.4), SIDE_ON)],
  ['punch_further', 'shadow_boxing', film(SETS.shadow_boxing.of(3, 0.4), SIDE_ON)],
  ['hips_in_line', 'plank', film(NEAR_MISSES['downward dog']!, SIDE_ON)],
  ['knees_back', 'pushup', film(NEAR_MISSES['bending the arms on all fours']!, SIDE_ON)],
  ['hold_still', 'wall_sit', film(swings(bodies.wallSit, 4, 2000, 1.15, 0.65), SIDE_ON)],
];

test.each(CASES)('says %s for %s', (hint, id, poses) => {
  expect([...new Set(hintsOf(id, poses))]).toEqual([hint]);
});

test.each(Object.entries(SETS))('says nothing during good reps of %s', (id, { of, yaws }) => {
  expect(yaws.flatMap((yawDeg) => hintsOf(id as ExerciseId, film(of(8), { yawDeg })))).toEqual([]);
});

test('a shallow squat is told to go lower though its knees hardly seem to bend', () => {
  const poses = film(SETS.squat.of(1, 0.42));
  const [hips, knees] = [
    [JOINT.leftHip, JOINT.rightHip],
    [JOINT.leftKnee, JOINT.rightKnee],
  ].map((joints) => joints.map((joint) => 3 * joint + 1));
  const thighPx = poses[0].points[knees[0]] - poses[0].points[hips[0]];
  const stiff = edited(poses, (points) =>
    knees.forEach((y, side) => (points[y] = points[hips[side]] + thighPx)),
  );
  expect([hintsOf('squat', stiff), lastReading('squat', stiff).count]).toEqual([['go_lower'], 0]);
});

test('a good rep clears the hint', () => {
  const poses = film(sequence(SETS.squat.of(1, 0.42), SETS.squat.of(1)), SIDE_ON);
  expect(hintsOf('squat', poses)).toEqual(['go_lower']);
  expect(lastReading('squat', poses)).toMatchObject({ count: 1, hint: null });
});

test.each(EXERCISE_IDS)('no hint for %s flickers', (id) => {
  const shownMs = FIDGETING.flatMap((poses) => {
    const changes = readings(id, poses).filter(({ hint }, i, all) => hint !== (all[i - 1]?.hint ?? null));
    return changes.flatMap(({ hint, timeMs }, i) =>
      hint ? (changes[i + 1]?.timeMs ?? Infinity) - timeMs : [],
    );
  });
  expect(Math.min(...shownMs)).toBeGreaterThan(1499);
});

test('a member who rests in the start pose is told nothing', () => {
  const all = readings('squat', film(still(bodies.STANDING, 20_000)));
  expect(all.filter(({ hint, isInStartPose }) => hint || !isInStartPose)).toEqual([]);
});

test('the dark first frames of a camera do not ask for light', () => {
  expect(hintsOf('squat', splice(emptyRoom(1200, 0.02), standing()))).toEqual([]);
});

test('a good jack in a dim room counts, though the model loses the hands at the top', () => {
  const dim = film(SETS.jumping_jack.of(5), { score: 0.65, brightness: 0.1 });
  const handless = edited(dim, (points) => {
    for (const wrist of [JOINT.leftWrist, JOINT.rightWrist]) {
      const hip = (wrist + 2) * 3;
      if (points[wrist * 3 + 1]! < points[1]!)
        points.splice(wrist * 3, 3, points[hip]!, points[hip + 1]!, 0.2);
    }
  });
  expect([lastReading('jumping_jack', handless).count, hintsOf('jumping_jack', handless)]).toEqual([5, []]);
});

test('a jack whose arms are lost in the dark asks for light, not for higher arms', () => {
  const dim = film(SETS.jumping_jack.of(3, 0.5), { score: 0.65, brightness: 0.1 });
  const armless = edited(dim, (points) => {
    const isRaised = points[JOINT.leftElbow * 3 + 1]! < points[JOINT.leftShoulder * 3 + 1]! + 35;
    for (let joint = JOINT.leftElbow; isRaised && joint <= JOINT.rightWrist; joint++)
      points[joint * 3 + 2] = 0.25;
  });
  expect(hintsOf('jumping_jack', armless)).toEqual(['more_light']);
});

test.each([
  ['feet', 'squat', standing({ distanceM: 2, aimUpM: 0.35 })],
  ['head', 'squat', standing({ distanceM: 2, aimUpM: -0.55 })],
  [
    'hands',
    'pushup',
    film(still(bodies.HIGH_PLANK, 3000), { ...SIDE_ON, distanceM: 2, heightM: 0.3, aimUpM: 0.75 }),
  ],
  [null, 'squat', standing()],
  [null, 'squat', emptyRoom(3000)],
] as const)('names %s as out of view for %s', (area, id, poses) => {
  expect(lastReading(id, poses).outOfView).toBe(area);
});

test('each attempt is reported once, with its depth and its reason or tip', () => {
  const leaning = swings(bodies.towards(bodies.STANDING, posture({ torso: 80 }, bodies.squat(1))), 1, 3000);
  const motion = sequence(SETS.squat.of(1), SETS.squat.of(1, 0.42), padded(leaning));
  const [good, shallow, tipped, ...others] = readings('squat', film(motion, SIDE_ON)).flatMap(
    ({ attempt }) => attempt ?? [],
  );
  expect([good, shallow, tipped, others]).toMatchObject([
    { isCounted: true, hint: null },
    { isCounted: false, hint: 'go_lower' },
    { isCounted: true, hint: 'chest_up' },
    [],
  ]);
  expect([good!.depth > 2, shallow!.depth < 1]).toEqual([true, true]);
});

test('counting starts in the start pose, pauses after 3 s out of frame, and resumes', () => {
  const set = film(SETS.squat.of(2));
  const all = readings('squat', splice(emptyRoom(1000), set, emptyRoom(5000), set));
  const changes = all.filter(({ phase }, i) => phase !== all[i - 1]?.phase);
  expect(changes.map(({ phase }) => phase)).toEqual(['waiting', 'counting', 'away', 'counting']);
  expect(changes[2]!.timeMs - (1067 + set.at(-1)!.timeMs)).toBeCloseTo(3050, -2.1);
  expect(changes[2]).toMatchObject({ hint: 'step_in', count: 2 });
  expect(all.at(-1)).toMatchObject({ count: 4, meanConfidence: expect.closeTo(0.8, 1) });
});

test('reps with the feet out of the picture count nothing', () => {
  const reading = lastReading('squat', film(SETS.squat.of(4), { distanceM: 2, aimUpM: 0.35 }));
  expect(reading).toMatchObject({ count: 0, phase: 'away', hint: 'move_back' });
});

test('boxing needs the body only from the hips up', () => {
  expect(
    lastReading(
      'shadow_boxing',
      film(SETS.shadow_boxing.of(6), { yawDeg: 90, distanceM: 1.8, heightM: 1.2, aimUpM: 0.6 }),
    ).count,
  ).toBe(6);
});

test('every frame is asked for only as a squat comes back up', () => {
  const all = readings('squat', film(SETS.squat.of(1), { fps: 30 }));
  const eager = all.filter(({ frameIntervalMs }) => frameIntervalMs === 0);
  expect(all[all.indexOf(eager.at(-1)!) + 1]!.attempt).toMatchObject({ isCounted: true });
  expect(eager.length / 30).toBeLessThan(0.5);
});

test('holds and breathing ask for at most half the frames of reps, and an empty room for a fifth', () => {
  const intervalMs = (id: ExerciseId, poses = standing()) => lastReading(id, poses).frameIntervalMs;
  const repsMs = intervalMs('squat');
  expect(repsMs).toBeLessThan(1000 / 15);
  for (const id of ['plank', 'wall_sit', 'breathing'] as const)
    expect(intervalMs(id)).toBeGreaterThanOrEqual(2 * repsMs);
  for (const id of EXERCISE_IDS) expect(intervalMs(id, emptyRoom(3000))).toBeGreaterThanOrEqual(5 * repsMs);
  expect(intervalMs('squat', splice(emptyRoom(3000), standing().slice(0, 1)))).toBe(repsMs);
});
