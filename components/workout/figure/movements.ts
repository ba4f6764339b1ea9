import { CUE_MS, cueLevel } from '@/lib/counting';
import type { ExerciseId } from '@/types/exercise';

import {
  ARM_BONE,
  between,
  LEG_BONE,
  mix,
  NECK,
  reach,
  shift,
  sideOn,
  symmetric,
  TORSO,
  toward,
  type Body,
  type Limb,
  type Point,
} from './body';

/** Each exercise's usual form goes by the exercise's own id. */
export type FormId =
  | ExerciseId
  | 'chair_squat'
  | 'knee_pushup'
  | 'head_on_pushup'
  | 'counter_pushup'
  | 'wall_pushup'
  | 'step_jack'
  | 'knee_plank';

export interface Movement {
  periodMs: number;
  /** The body at a share of the period. At 0 it is in the start pose. */
  at: (share: number) => Body;
  /** The lines of a wall, a chair or a counter. */
  furniture?: Limb[];
}

/** From 0 to 1 and back, resting a moment at each end. */
const swing = (share: number): number => {
  const eased = (1 - Math.cos(2 * Math.PI * share)) / 2;
  return mix(eased, eased * eased * (3 - 2 * eased), 0.5);
};

/** How far each side has gone, in a movement that takes the sides in turn. */
const inTurn = (share: number): [number, number] =>
  share < 0.5 ? [swing(share * 2), 0] : [0, swing(share * 2)];

const straightArm = (shoulder: Point, degrees: number): Limb => [
  shoulder,
  toward(shoulder, degrees, ARM_BONE),
  toward(shoulder, degrees, 2 * ARM_BONE),
];

/** A leg whose knee bends forward, with its foot flat. */
const standingLeg = (hip: Point, ankle: Point): Limb => [
  ...reach(hip, ankle, LEG_BONE, -1),
  shift(ankle, 7, 1),
];

/** A leg whose knee bends toward the floor, on its toes. */
const proneLeg = (hip: Point, ankle: Point): Limb => [...reach(hip, ankle, LEG_BONE, -1), shift(ankle, 2, 6)];

const HEELS: Point = [-44, -8];

const KNEES: Point = [-22, -3];

/** A straight body that leans on its heels or its knees, `degrees` from upright. */
function leaning(pivot: Point, legLength: number, degrees: number) {
  const along = (distance: number) => toward(pivot, degrees, legLength + distance);
  return { hip: along(0), shoulder: along(TORSO), head: along(TORSO + NECK) };
}

/** A straight body, face down, with its shoulders at a height. */
function prone(shoulderHeight: number, pivot = HEELS, legLength = 2 * LEG_BONE) {
  const radians = Math.acos((shoulderHeight + pivot[1]) / (legLength + TORSO));
  return leaning(pivot, legLength, (radians * 180) / Math.PI);
}

const kneelingLeg = (hip: Point): Limb => [hip, KNEES, shift(KNEES, -21, -11), shift(KNEES, -27, -11)];

function squat(share: number): Body {
  const depth = swing(share);
  const hip = between([-1, -51], [-17, -25], depth);
  const shoulder = toward(hip, mix(0, 35, depth), TORSO);
  const head = toward(shoulder, mix(5, 20, depth), NECK);
  return sideOn(head, straightArm(shoulder, mix(170, 90, depth)), standingLeg(hip, [0, -3]));
}

function pushup(share: number): Body {
  const { hip, shoulder, head } = prone(mix(36, 15, swing(share)));
  return sideOn(head, reach(shoulder, [28, -2], ARM_BONE, 1), proneLeg(hip, HEELS));
}

function kneePushup(share: number): Body {
  const { hip, shoulder, head } = prone(mix(35, 15, swing(share)), KNEES, LEG_BONE);
  return sideOn(head, reach(shoulder, [24, -2], ARM_BONE, 1), kneelingLeg(hip));
}

/** The body lies behind the shoulders, so little of it shows. */
function headOnPushup(share: number): Body {
  const height = mix(35, 17, swing(share));
  const hip: Point = [5, -0.6 * height];
  return symmetric([0, -height - 7], reach([11, -height], [20, -2], ARM_BONE, -1), [
    hip,
    between(hip, [4, -4], 0.5),
    [4, -4],
    [4, -2],
  ]);
}

/** A push-up on the feet, with the hands on something raised. */
const raisedPushup =
  (hands: Point, topDegrees: number, bottomDegrees: number) =>
  (share: number): Body => {
    const ankle: Point = [-30, -3];
    const { hip, shoulder, head } = leaning(
      ankle,
      2 * LEG_BONE,
      mix(topDegrees, bottomDegrees, swing(share)),
    );
    return sideOn(head, reach(shoulder, hands, ARM_BONE, 1), standingLeg(hip, ankle));
  };

function jumpingJack(share: number): Body {
  const open = swing(share);
  const legDegrees = mix(179, 160, open);
  const hop = 3 * Math.sin(Math.PI * open);
  const hip: Point = [5.5, 2 * LEG_BONE * Math.cos((legDegrees * Math.PI) / 180) - 3 - hop];
  const shoulder: Point = [10, hip[1] - TORSO];
  const elbow = toward(shoulder, mix(168, 28, open), ARM_BONE);
  const ankle = toward(hip, legDegrees, 2 * LEG_BONE);
  return symmetric(
    [0, shoulder[1] - NECK],
    [shoulder, elbow, toward(elbow, mix(172, -8, open), ARM_BONE)],
    [hip, between(hip, ankle, 0.5), ankle, shift(ankle, 3, 1.5)],
  );
}

function stepJack(share: number): Body {
  const steps = inTurn(share);
  const closed = jumpingJack(0);
  const { arms } = jumpingJack(share * 2);
  const leg = (side: 0 | 1): Limb => {
    const outward = 18 * steps[side] * (side === 0 ? -1 : 1);
    return closed.legs[side].map((point, joint) => shift(point, (outward * Math.min(joint, 2)) / 2, 0));
  };
  return { ...closed, arms, legs: [leg(0), leg(1)] };
}

function breathing(share: number): Body {
  const rise = 4 * cueLevel(share * CUE_MS);
  return symmetric([0, -52 - rise / 2], reach([11, -39 - rise], [22, -12], ARM_BONE - 1, -1), [
    [6, -9],
    [26, -7],
    [4, -3],
    [-2, -2],
  ]);
}

function crunch(share: number): Body {
  const degrees = mix(-88, -48, swing(share));
  const hip: Point = [2, -6];
  const shoulder = toward(hip, degrees, TORSO);
  const head = toward(shoulder, degrees + 12, NECK);
  const elbow = toward(shoulder, degrees + 135, ARM_BONE);
  return sideOn(head, [shoulder, elbow, toward(elbow, degrees + 150, ARM_BONE)], standingLeg(hip, [34, -3]));
}

function plank(share: number): Body {
  const { hip, shoulder, head } = prone(mix(20, 21, swing(share)));
  const elbow: Point = [shoulder[0], -3];
  return sideOn(head, [shoulder, elbow, shift(elbow, ARM_BONE, 0)], proneLeg(hip, HEELS));
}

function kneePlank(share: number): Body {
  const { hip, shoulder, head } = prone(mix(20, 21, swing(share)), KNEES, LEG_BONE);
  const elbow: Point = [shoulder[0], -3];
  return sideOn(head, [shoulder, elbow, shift(elbow, ARM_BONE, 0)], kneelingLeg(hip));
}

function mountainClimber(share: number): Body {
  const { shoulder, head, hip: level } = prone(36);
  const hip = shift(level, 0, -3);
  const leg = (drive: number): Limb => {
    const knee = toward(hip, mix(246, 128, drive), LEG_BONE);
    const ankle = toward(
      knee,
      mix(246, 268, Math.sin((drive * Math.PI) / 2)) + 22 * Math.sin(drive * Math.PI),
      LEG_BONE,
    );
    return [hip, knee, ankle, shift(ankle, 2, 6)];
  };
  const [near, far] = inTurn(share);
  return sideOn(head, reach(shoulder, [28, -2], ARM_BONE, 1), leg(near), { leg: leg(far) });
}

function wallSit(share: number): Body {
  const hip: Point = [-12, -27];
  const shoulder = shift(hip, 0, -TORSO - swing(share));
  const arm = reach(shoulder, [5, -33], ARM_BONE, 1);
  return sideOn(toward(shoulder, 8, NECK), arm, standingLeg(hip, [12, -3]));
}

function shadowBoxing(share: number): Body {
  const [near, far] = inTurn(share);
  const hip: Point = [-8, -48];
  const shoulder = toward(hip, 5 + 5 * (near + far), TORSO);
  const arm = (punch: number) =>
    reach(shoulder, shift(shoulder, mix(12, 33.8, punch), mix(-4, -2, punch)), ARM_BONE, 1);
  return sideOn(toward(shoulder, 10, NECK), arm(near), standingLeg(hip, [-22, -3]), {
    arm: arm(Math.max(far, 0.15)).map((point, index) => shift(point, index ? 4 : 2, -2.4)),
    leg: standingLeg(hip, [6, -3]),
  });
}

const wall = (x: number, height: number): Limb => [
  [x, 2],
  [x, -height],
];

/** A seat or a worktop, from its left edge to its right. */
const table = (left: number, right: number, height: number): Limb => [
  [left, 2],
  [left, -height],
  [right, -height],
  [right, 2],
];

export const MOVEMENTS: Record<FormId, Movement> = {
  squat: { periodMs: 2400, at: squat },
  pushup: { periodMs: 2400, at: pushup },
  jumping_jack: { periodMs: 1400, at: jumpingJack },
  breathing: { periodMs: CUE_MS, at: breathing },
  crunch: { periodMs: 2400, at: crunch },
  plank: { periodMs: 4000, at: plank },
  mountain_climber: { periodMs: 1800, at: mountainClimber },
  wall_sit: { periodMs: 4000, at: wallSit, furniture: [wall(-19, 78)] },
  shadow_boxing: { periodMs: 1600, at: shadowBoxing },
  chair_squat: { periodMs: 2800, at: squat, furniture: [table(-33, -11, 19), wall(-33, 46)] },
  knee_pushup: { periodMs: 2400, at: kneePushup },
  head_on_pushup: { periodMs: 2400, at: headOnPushup },
  counter_pushup: { periodMs: 2400, at: raisedPushup([35, -44], 30, 45), furniture: [table(33, 54, 41)] },
  wall_pushup: { periodMs: 2400, at: raisedPushup([20, -72], 13, 26), furniture: [wall(23, 96)] },
  step_jack: { periodMs: 3200, at: stepJack },
  knee_plank: { periodMs: 4000, at: kneePlank },
};
