import { cueLevel } from '@/lib/counting';

import { padded, pausing, swings, towards, type Motion, type Shape } from './motion';
import {
  blend,
  both,
  degrees,
  LENGTH_M,
  posture,
  radians,
  SHOULDERS_M,
  STANDING,
  type Posture,
} from './skeleton';

export const squat = towards(
  STANDING,
  posture({
    torso: 38,
    thigh: both(85),
    shin: both(-28),
    thighOut: both(14),
    upperArm: both(80),
    forearm: both(90),
  }),
);

/** Arm angles that put the wrist this far ahead of and below the shoulder, with the elbow back. */
export function reaching(aheadM: number, belowM: number): Partial<Posture> {
  const { upperArm, forearm } = LENGTH_M;
  const spanM = Math.min(Math.hypot(aheadM, belowM), upperArm + forearm - 1e-6);
  const corner = (near: number, far: number) =>
    degrees(Math.acos((near ** 2 + spanM ** 2 - far ** 2) / (2 * near * spanM)));
  const heading = degrees(Math.atan2(aheadM, belowM));
  return {
    upperArm: both(heading - corner(upperArm, forearm)),
    forearm: both(heading + corner(forearm, upperArm)),
  };
}

/** A straight body, propped on the toes or the knees, with its shoulders this far above the hands. */
export function propped(shouldersM: number, on: 'toes' | 'knees' = 'toes'): Posture {
  const lengthM = LENGTH_M.torso + LENGTH_M.thigh + (on === 'toes' ? LENGTH_M.shin : 0);
  const toesM = on === 'toes' ? 0.08 : 0;
  const lean = (heightM: number) => degrees(Math.acos((heightM - toesM) / lengthM));
  const ahead = (heightM: number) => lengthM * Math.sin(radians(lean(heightM)));
  const torso = lean(shouldersM);
  const legs = { thigh: both(-torso), shin: both(on === 'toes' ? -torso : -115) };
  return posture({ torso, ...legs, ...reaching(ahead(0.54) - ahead(shouldersM), shouldersM) });
}

export const pushup: Shape = (extent) => propped(0.54 - 0.33 * extent);
export const kneePushup: Shape = (extent) => propped(0.54 - 0.33 * extent, 'knees');
export const HIGH_PLANK = pushup(0);
export const FOREARM_PLANK = posture({ upperArm: both(0), forearm: both(90) }, propped(0.29));

export const armsOut = (deg: number): Partial<Posture> => ({
  upperArmOut: both(deg),
  forearmOut: both(deg * 1.08),
});
export const jumpingJack =
  (range = 1): Shape =>
  (extent) => {
    const legsDeg = both(2 + 18 * range * extent);
    const liftM = 0.13 * Math.sin(Math.PI * extent);
    return posture({ ...armsOut(8 + 152 * range * extent), thighOut: legsDeg, shinOut: legsDeg, liftM });
  };

export const ON_THE_BACK = posture({
  torso: -90,
  thigh: both(135),
  shin: both(42),
  upperArm: both(130),
  forearm: both(250),
});
export const crunch = towards(ON_THE_BACK, posture({ torso: -70, neck: 15 }, ON_THE_BACK));
export const sitUp = towards(
  ON_THE_BACK,
  posture({ torso: -12, neck: 10, upperArm: both(50), forearm: both(170) }, ON_THE_BACK),
);

const CLIMBER_BASE = posture({
  torso: 82,
  thigh: both(-60),
  shin: both(-64),
  upperArm: both(0),
  forearm: both(0),
  pivot: 1,
});
export const kneeDrive = (side: 0 | 1): Shape =>
  towards(
    CLIMBER_BASE,
    posture({ thigh: side ? [-60, 28] : [28, -60], shin: side ? [-64, -85] : [-85, -64] }, CLIMBER_BASE),
  );

export const GUARD = posture({
  torso: 6,
  thigh: [18, -8],
  shin: [0, -22],
  upperArm: both(25),
  forearm: both(160),
});
export const punch = (side: 0 | 1): Shape =>
  towards(
    GUARD,
    posture({ upperArm: side ? [25, 88] : [88, 25], forearm: side ? [160, 92] : [92, 160] }, GUARD),
  );

/** Left, then right. */
export const alternating = (
  shape: (side: 0 | 1) => Shape,
  times: number,
  periodMs: number,
  far = 1,
): Motion => ({
  durationMs: times * periodMs,
  at: (timeMs) => swings(shape(Math.floor(timeMs / periodMs) % 2 ? 1 : 0), times, periodMs, far).at(timeMs),
});

/** Climbers at a run: the legs pass each other in the air and never rest together. */
export const runningClimbers = (times: number, periodMs: number): Motion => ({
  durationMs: times * periodMs,
  at: (timeMs) => blend(kneeDrive(1)(1), kneeDrive(0)(1), (1 + Math.sin((Math.PI * timeMs) / periodMs)) / 2),
});

export const wallSit = towards(STANDING, posture({ thigh: both(88), thighOut: both(8) }));
export const SEATED = posture({ upperArm: both(10), forearm: both(70) }, wallSit(1));

/** Seated, with the shoulders rising by `rise` of their width as the cue's curve does. */
export const breaths = (times: number, rise: number, lagMs = 0, cycleMs = 10_000): Motion => ({
  durationMs: times * cycleMs + 400,
  at: (timeMs) =>
    posture({ shrugM: rise * SHOULDERS_M * cueLevel(((timeMs - lagMs) * 10_000) / cycleMs) }, SEATED),
});

/** A set of each rep exercise at its usual pace, to `far` of its usual range, and the angles it works from. */
export const SETS = {
  squat: {
    yaws: [0, 45, 90, 135, 180, -70],
    of: (times: number, far = 1) => padded(swings(squat, times, 2200, far)),
  },
  pushup: {
    yaws: [0, 30, 60, 90, 115, -90],
    of: (times: number, far = 1) => padded(swings(pushup, times, 1600, far)),
  },
  jumping_jack: {
    yaws: [0, 30, 60, 90, 180],
    of: (times: number, far = 1) => padded(swings(jumpingJack(far), times, 950)),
  },
  crunch: {
    yaws: [55, 90, 120, -90],
    of: (times: number, far = 1) => padded(swings(crunch, times, 2000, far)),
  },
  mountain_climber: {
    yaws: [35, 55, 90, 120, -90],
    of: (times: number, far = 1) => padded(alternating(kneeDrive, times, 800, far)),
  },
  shadow_boxing: {
    yaws: [0, 30, 60, 90, 105, -90],
    of: (times: number, far = 1) => padded(alternating(punch, times, 600, far)),
  },
};

/** One rep to four fifths of its range, which stops for 2 s at each of six places on its way back. */
export function stalledReps(id: keyof typeof SETS): Motion[] {
  const rep = SETS[id].of(1, 0.8);
  const turnMs = rep.durationMs / 2;
  return [0.1, 0.2, 0.3, 0.4, 0.5, 0.6].map((share) => pausing(rep, turnMs + share * (turnMs - 600), 2000));
}
