/** Metres: forward from the body, up, and to its left. */
export type Vector = [forward: number, up: number, left: number];
type Pair = [left: number, right: number];

/** Limb angles are degrees from hanging straight down: forward, and (`…Out`) away from the body's side. */
export interface Posture {
  /** Degrees forward from upright. */
  torso: number;
  /** Degrees further forward than the torso. */
  neck: number;
  thigh: Pair;
  shin: Pair;
  thighOut: Pair;
  shinOut: Pair;
  upperArm: Pair;
  forearm: Pair;
  upperArmOut: Pair;
  forearmOut: Pair;
  shrugM: number;
  /** Off the floor, as in a jump. */
  liftM: number;
  forwardM: number;
  leftM: number;
  /** Which stays on the spot: 0 the feet, 1 the shoulders. */
  pivot: number;
}

export const LENGTH_M = { torso: 0.5, thigh: 0.43, shin: 0.41, upperArm: 0.29, forearm: 0.26 };
export const SHOULDERS_M = 0.36;
const HIPS_M = 0.2;
/** A joint's centre is this far above the floor that it rests on. */
const FLESH_M = 0.06;

export const both = (value: number): Pair => [value, value];
export const radians = (degrees: number) => (degrees * Math.PI) / 180;
export const degrees = (angle: number) => (angle * 180) / Math.PI;

export const STANDING: Posture = {
  torso: 0,
  neck: 0,
  thigh: both(0),
  shin: both(0),
  thighOut: both(2),
  shinOut: both(2),
  upperArm: both(0),
  forearm: both(5),
  upperArmOut: both(8),
  forearmOut: both(8),
  shrugM: 0,
  liftM: 0,
  forwardM: 0,
  leftM: 0,
  pivot: 0,
};

export const posture = (changes: Partial<Posture>, base = STANDING): Posture => ({ ...base, ...changes });

export function blend(from: Posture, to: Posture, share: number): Posture {
  const mix = (a: number, b: number) => a + (b - a) * share;
  const entries = Object.entries(from).map(([key, a]) => {
    const b = to[key as keyof Posture];
    return [
      key,
      Array.isArray(a) ? a.map((value, side) => mix(value, (b as Pair)[side]!)) : mix(a, b as number),
    ];
  });
  return Object.fromEntries(entries);
}

function extend([x, y, z]: Vector, lengthM: number, forwardDeg: number, leftDeg = 0): Vector {
  const inPlaneM = lengthM * Math.cos(radians(leftDeg));
  const forward = radians(forwardDeg);
  return [
    x + inPlaneM * Math.sin(forward),
    y - inPlaneM * Math.cos(forward),
    z + lengthM * Math.sin(radians(leftDeg)),
  ];
}

/** The 17 joints in COCO order, resting on the floor. */
export function jointsOf(p: Posture): Vector[] {
  const chest = extend([0, 0, 0], LENGTH_M.torso + p.shrugM, 180 - p.torso);
  const head = extend(chest, 0.19, 180 - p.torso - p.neck);
  const face = (aheadM: number) => extend(head, aheadM, 90 - p.torso - p.neck);
  const sides = ([0, 1] as const).map((side) => {
    const sign = side ? -1 : 1;
    const beside = ([x, y]: Vector, widthM: number): Vector => [x, y, (sign * widthM) / 2];
    const limb = (from: Vector, part: 'thigh' | 'shin' | 'upperArm' | 'forearm') =>
      extend(from, LENGTH_M[part], p[part][side], sign * p[`${part}Out`][side]);
    const [shoulder, hip] = [beside(chest, SHOULDERS_M), beside([0, 0, 0], HIPS_M)];
    const [elbow, knee] = [limb(shoulder, 'upperArm'), limb(hip, 'thigh')];
    const [eye, ear] = [beside(face(0.08), 0.06), beside(head, 0.15)];
    return [eye, ear, shoulder, elbow, limb(elbow, 'forearm'), hip, knee, limb(knee, 'shin')];
  });
  const joints = [face(0.1), ...sides[0]!.flatMap((joint, i) => [joint, sides[1]![i]!])];

  const feet = (axis: 0 | 2) => (joints[15]![axis] + joints[16]![axis]) / 2;
  const pivotX = feet(0) + (chest[0] - feet(0)) * p.pivot;
  const floorY = Math.min(...joints.slice(5).map(([, y]) => y)) - FLESH_M - p.liftM;
  return joints.map(([x, y, z]) => [x - pivotX + p.forwardM, y - floorY, z - feet(2) + p.leftM]);
}
