import type { ExerciseId } from '@/types/exercise';

import {
  alternating,
  armsOut,
  FOREARM_PLANK,
  GUARD,
  HIGH_PLANK,
  jumpingJack,
  kneeDrive,
  kneePushup,
  propped,
  punch,
  pushup,
  reaching,
  runningClimbers,
  SEATED,
  SETS,
  sitUp,
  squat,
  wallSit,
} from './exercises';
import { padded, repeat, sequence, still, swings, through, towards, type Motion, type Shape } from './motion';
import { both, LENGTH_M, posture, radians, STANDING, type Posture } from './skeleton';

const REPS = 4;
const SECONDS = 4;

const set = (shape: Shape, periodMs = 2000) => padded(swings(shape, REPS, periodMs));
const hold = (pose: Posture) => still(pose, SECONDS * 1000 + 200);
const squatTo = (bottom: Partial<Posture>) => towards(STANDING, posture(bottom, squat(1)));

/** With a stop at each end of every rep. */
function pausing(shape: Shape, atDepthMs: number, atRestMs: number): Motion {
  const down: Motion = { ...swings(shape, 1, 1800), durationMs: 900 };
  const up: Motion = { durationMs: 900, at: (timeMs) => down.at(900 - timeMs) };
  return repeat(REPS, sequence(still(shape(0), atRestMs), down, still(shape(1), atDepthMs), up));
}

/** With the hips this many degrees above the body's line, or below it. */
const bentAtTheHips = (pose: Posture, deg: number): Posture =>
  posture(
    {
      torso: pose.torso + deg * 0.62,
      thigh: both(pose.thigh[0] + deg * 0.38),
      shin: both(pose.shin[0] + deg * 0.38),
    },
    pose,
  );

/** Leaning this far from upright, with the hands on something that is `handsDeg` from straight below the shoulders. */
const raisedPushup =
  (leanDeg: number, handsDeg: number): Shape =>
  (extent) => {
    const bodyM = LENGTH_M.torso + LENGTH_M.thigh + LENGTH_M.shin;
    const shoulders = (deg: number) =>
      [bodyM * Math.sin(radians(deg)), bodyM * Math.cos(radians(deg))] as const;
    const torso = leanDeg + 12 * extent;
    const [[topAheadM, topUpM], [aheadM, upM]] = [shoulders(leanDeg), shoulders(torso)];
    const arms = reaching(
      topAheadM + 0.54 * Math.sin(radians(handsDeg)) - aheadM,
      upM - topUpM + 0.54 * Math.cos(radians(handsDeg)),
    );
    return posture({ torso, thigh: both(-torso), shin: both(-torso), ...arms });
  };

/** One foot steps out and back, and the other stays. */
const stepJack = (side: 0 | 1): Shape =>
  towards(
    STANDING,
    posture({ ...armsOut(150), thighOut: both(13), shinOut: both(13), leftM: side ? -0.16 : 0.16 }),
  );

/** The elbow comes up to the side, and the forearm swings across. */
const hook = (side: 0 | 1): Shape => {
  const arm = (angle: number, inGuard: number): [number, number] =>
    side ? [inGuard, angle] : [angle, inGuard];
  const swung = {
    upperArm: arm(85, 25),
    upperArmOut: arm(35, 8),
    forearm: arm(95, 160),
    forearmOut: arm(-55, 8),
  };
  return towards(GUARD, posture(swung, GUARD));
};

/** Each punch sets out while the last is on its way back. */
const flurry: Motion = {
  durationMs: (REPS + 1) * 220,
  at(timeMs) {
    const extent = (side: number) => {
      const turn = timeMs / 440 - side / 2;
      return turn < 0 || turn > REPS / 2 ? 0 : Math.sin(Math.PI * turn) ** 2;
    };
    const [left, right] = [punch(0)(extent(0)), punch(1)(extent(1))];
    return posture(
      { upperArm: [left.upperArm[0], right.upperArm[1]], forearm: [left.forearm[0], right.forearm[1]] },
      GUARD,
    );
  },
};

export const KNEE_PLANK = posture(
  { upperArm: both(0), forearm: both(90), shin: both(-90) },
  bentAtTheHips(propped(0.29, 'knees'), 10),
);
export const KNEE_PLANK_FEET_UP = posture({ shin: both(-160) }, KNEE_PLANK);
const slowDrives = repeat(
  REPS / 2,
  sequence(
    ...([0, 1] as const).map((side) =>
      padded(
        through(1300, kneeDrive(side)(0), kneeDrive(side)(1), kneeDrive(side)(1), kneeDrive(side)(0)),
        400,
      ),
    ),
  ),
);

const SQUAT_YAWS = SETS.squat.yaws;
const PUSHUP_YAWS = SETS.pushup.yaws;
const SIDE_ON = [60, 90, 115, -90];
export const PLANK_YAWS = [10, 25, 45, 90, 125, -90];

/** Honest work as beginners do it, and the easier forms. Each is four reps or seconds, from every angle listed. */
export const AMATEURS: [name: string, id: ExerciseId, motion: Motion, yaws: number[]][] = [
  ['leaning far forward', 'squat', set(squatTo({ torso: 80, thigh: both(70), shin: both(-18) })), SQUAT_YAWS],
  [
    'with a rounded back and hanging hands',
    'squat',
    set(squatTo({ torso: 58, neck: 35, shrugM: -0.08, upperArm: both(5), forearm: both(5) })),
    SQUAT_YAWS,
  ],
  [
    'with a wide stance',
    'squat',
    set(
      towards(
        posture({ thighOut: both(18), shinOut: both(18) }),
        posture({ thighOut: both(40), shinOut: both(0) }, squat(0.9)),
      ),
    ),
    SQUAT_YAWS,
  ],
  ['never quite standing', 'squat', padded(swings(squat, REPS, 1800, 1, 0.25)), SQUAT_YAWS],
  ['with long pauses', 'squat', padded(pausing(squat, 3000, 7000)), [0, 90]],
  [
    'to a chair',
    'squat',
    padded(pausing(towards(STANDING, posture({ thigh: both(78), torso: 12 }, SEATED)), 1200, 500)),
    SQUAT_YAWS,
  ],
  ['with high hips', 'pushup', set((extent) => bentAtTheHips(pushup(extent), 35)), PUSHUP_YAWS],
  [
    'with sagging hips and a hanging head',
    'pushup',
    set((extent) => posture({ neck: 45 }, bentAtTheHips(pushup(extent), -14))),
    PUSHUP_YAWS,
  ],
  ['with long pauses', 'pushup', padded(pausing(pushup, 3000, 7000)), [0, 90]],
  ['from the knees', 'pushup', set(kneePushup), PUSHUP_YAWS],
  ['on a counter', 'pushup', set(raisedPushup(38, 48)), SIDE_ON],
  ['against a wall', 'pushup', set(raisedPushup(10, 82)), SIDE_ON],
  ['stepping out', 'jumping_jack', padded(alternating(stepJack, REPS, 1600)), [0, 30, 180]],
  [
    'with the arms only just above the shoulders',
    'jumping_jack',
    set((extent) => posture(armsOut(8 + 102 * extent), jumpingJack()(extent)), 1000),
    [0, 30, 180],
  ],
  [
    'with the feet opening as the arms come down',
    'jumping_jack',
    set((extent) => posture(armsOut(8 + 152 * extent), jumpingJack()(1 - extent)), 1000),
    [0, 45, 90],
  ],
  ['as hooks', 'shadow_boxing', padded(alternating(hook, REPS, 700)), SETS.shadow_boxing.yaws],
  ['in a flurry', 'shadow_boxing', padded(flurry), SETS.shadow_boxing.yaws],
  ['as a sit-up', 'crunch', set(sitUp, 2600), SETS.crunch.yaws],
  ['slowly, holding each knee in', 'mountain_climber', slowDrives, SIDE_ON],
  ['at a run', 'mountain_climber', runningClimbers(REPS, 280), SIDE_ON],
  [
    'with high hips and a hanging head',
    'plank',
    hold(posture({ neck: 50 }, bentAtTheHips(FOREARM_PLANK, 35))),
    PLANK_YAWS,
  ],
  ['on the hands, with high hips', 'plank', hold(bentAtTheHips(HIGH_PLANK, 35)), PLANK_YAWS],
  ['with low hips', 'plank', hold(bentAtTheHips(FOREARM_PLANK, -8)), PLANK_YAWS],
  ['from the knees', 'plank', hold(KNEE_PLANK), PLANK_YAWS],
  ['from the knees, with the feet up', 'plank', hold(KNEE_PLANK_FEET_UP), [10, 25, 45, 90, -90]],
  ['from the knees, on the hands', 'plank', hold(bentAtTheHips(kneePushup(0), 10)), PLANK_YAWS],
  [
    'leaning on the thighs, with the feet forward',
    'wall_sit',
    hold(posture({ torso: 14, thigh: both(80), shin: both(15) }, wallSit(1))),
    [0, 45, 90, -70],
  ],
];
