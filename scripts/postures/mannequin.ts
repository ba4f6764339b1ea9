import { degrees, radians, type Vector } from '@/tests/support/bodies/skeleton';

import { around, between } from './dice';

/** Places a bone's far end. `outward` is 1 on the body's left and -1 on its right. */
export type Bone = (from: Vector, lengthM: number, outward: number) => Vector;
export type Limb = [upper: Bone, lower: Bone];

export interface Arrangement {
  hipsM: number;
  /** 0 face down, 90 upright and 180 face up. */
  spineDeg: number;
  /** The share of its length that a rounded back loses. */
  slump?: number;
  /** About the spine, as when lying on one side. */
  rollDeg?: number;
  /** The shoulders' own turn about the spine, and their slant to it. */
  twistDeg?: number;
  skewDeg?: number;
  /** The chin toward the chest. */
  nodDeg?: number;
  arms: [Limb, Limb];
  legs: [Limb, Limb];
}

/** The lengths between the joints of someone's body, as the model would place them. */
export function anyBuild() {
  const [arm, leg] = [around(1, 0.06), around(1, 0.07)];
  return {
    torso: around(0.48, 0.05),
    neck: around(0.19, 0.03),
    shoulders: around(0.335, 0.04),
    hips: around(0.2, 0.025),
    upperArm: arm * around(0.28, 0.015),
    forearm: arm * around(0.245, 0.02),
    thigh: leg * around(0.41, 0.02),
    shin: leg * around(0.395, 0.03),
  };
}

export type Build = ReturnType<typeof anyBuild>;

/** The angle over the level of a bone whose far end is `riseM` higher. */
export const slopeDeg = (riseM: number, lengthM: number): number =>
  degrees(Math.asin(Math.max(-1, Math.min(1, riseM / lengthM))));

/** A heading of 0 is forward, 90 away from the body's side and 180 backward. */
export const pointing =
  (headingDeg: number, riseDeg: number): Bone =>
  ([forward, up, left], lengthM, outward) => {
    const levelM = lengthM * Math.cos(radians(riseDeg));
    return [
      forward + levelM * Math.cos(radians(headingDeg)),
      Math.max(0.04, up + lengthM * Math.sin(radians(riseDeg))),
      left + levelM * Math.sin(radians(headingDeg)) * outward,
    ];
  };

/** Ends at this height over the floor, or as near as it reaches. */
export const ending =
  (headingDeg: number, heightM: number): Bone =>
  (from, lengthM, outward) =>
    pointing(headingDeg, slopeDeg(heightM - from[1], lengthM))(from, lengthM, outward);

const along = (from: Vector, direction: Vector, lengthM: number) =>
  from.map((value, axis) => value + direction[axis]! * lengthM) as Vector;

/** Turns two directions, which are at a right angle, in their own plane. */
function turned(a: Vector, b: Vector, deg: number): [Vector, Vector] {
  const [cos, sin] = [Math.cos(radians(deg)), Math.sin(radians(deg))];
  return [along(along([0, 0, 0], a, cos), b, sin), along(along([0, 0, 0], b, cos), a, -sin)];
}

/** The 17 joints in COCO order. */
export function arrange(build: Build, arrangement: Arrangement): Vector[] {
  const {
    hipsM,
    spineDeg,
    slump = 0,
    rollDeg = around(0, 3),
    nodDeg = around(0, 15),
    arms,
    legs,
  } = arrangement;
  const { twistDeg = around(0, 5), skewDeg = around(0, 5) } = arrangement;
  const [spine, belly] = turned([1, 0, 0], [0, -1, 0], -spineDeg);
  const [front, left] = turned(belly, [0, 0, 1], rollDeg);
  const [shoulderLine] = turned(turned(front, left, twistDeg)[1], spine, skewDeg);
  const [neck, gaze] = turned(spine, front, nodDeg);
  const [face, earLine] = turned(gaze, left, around(0, between(0, 45)));
  const hips: Vector = [0, hipsM, 0];
  const chest = along(hips, spine, build.torso * (1 - slump));
  const head = along(chest, neck, build.neck);

  const sides = [1, -1].map((outward, side) => {
    const beside = (centre: Vector, line: Vector, widthM: number) =>
      along(centre, line, (outward * widthM) / 2);
    const limb = (root: Vector, [upper, lower]: Limb, upperM: number, lowerM: number) => {
      const middle = upper(root, upperM, outward);
      return [root, middle, lower(middle, lowerM, outward)];
    };
    return [
      beside(along(head, face, 0.08), earLine, 0.06),
      beside(head, earLine, 0.15),
      ...limb(beside(chest, shoulderLine, build.shoulders), arms[side]!, build.upperArm, build.forearm),
      ...limb(beside(hips, left, build.hips), legs[side]!, build.thigh, build.shin),
    ];
  });
  return [along(head, face, 0.1), ...sides[0]!.flatMap((joint, i) => [joint, sides[1]![i]!])];
}
