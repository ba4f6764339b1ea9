import { breadth, SEEN_SCORE, type Body, type Part, type Side } from '../body';
import type { Gate } from '../gates';
import { above, across, angleDeg, elevationDeg } from '../geometry';
import { median, most, range } from '../maths';
import type { Rep } from '../rule';

const DOWN_TO_THE_FEET: Part[] = ['shoulder', 'hip', 'knee', 'ankle'];
const FROM_THE_HIPS_UP: Part[] = ['shoulder', 'hip'];
export const SHOULDERS_TO_KNEES: readonly Part[] = ['shoulder', 'hip', 'knee'];
export const wholeBody = (): readonly Part[] => DOWN_TO_THE_FEET;
export const upperBody = (): readonly Part[] => FROM_THE_HIPS_UP;

/** 90 upright, 0 lying. */
export const torsoElevationDeg = ({ hip, shoulder }: Side): number => elevationDeg(hip, shoulder);
/** 1 upright and 0 lying, even when the body points at the phone. */
export const torsoRise = ({ shoulder, hip, sizePx }: Body): number => above(shoulder, hip) / sizePx;
export const hipAngleDeg = ({ shoulder, hip, knee }: Side): number => angleDeg(shoulder, hip, knee);
export const kneeAngleDeg = ({ hip, knee, ankle }: Side): number => angleDeg(hip, knee, ankle);
export const elbowAngleDeg = ({ shoulder, elbow, wrist }: Side): number => angleDeg(shoulder, elbow, wrist);

/** The thigh's height over the shin's: about 1 for a straight leg and 0 for a level thigh, from any side. */
export const thighRise = ({ hip, knee, ankle }: Side): number =>
  above(hip, knee) / Math.max(above(knee, ankle), 1e-6);

export const hipHeight = ({ hip, ankle }: Side): number => above(hip, ankle);
export const stance = ({ sides }: Body): number => across(sides[0].ankle, sides[1].ankle);

/** On the floor with the head toward the camera, where the torso hides the legs. */
export const isHeadOn = (body: Body): boolean => breadth(body) > 0.8;

/**
 * How far the hands are above the floor that the legs are on, in body sizes. A tilted phone or a view from
 * behind lowers the legs in the picture, the more the further they are from the hands.
 */
export function handsOverFloor({ wrist, hip, knee, ankle, sizePx }: Body): number {
  const legs = [hip, ...[knee, ankle].filter(({ score }) => score >= SEEN_SCORE)];
  return most(legs, (joint) => above(wrist, joint) - 0.3 * across(wrist, joint)) / sizePx;
}

/** A depth read from heights, which a joint's angle may add to. The angle is the less sure, so it cannot act alone. */
export const helpedBy = (byHeight: number, byAngle: number): number =>
  byHeight > 0 ? Math.min(Math.max(byHeight, (byHeight + byAngle) / 2), 1.4 * byHeight) : byHeight;

/**
 * For limbs that take turns: the one that is further out, and half of its lead over the other. That dips as they
 * pass, even if neither comes to rest, and holds when the model swaps them or draws both as one.
 */
export const leading = ({ sides }: Body, measure: (limb: Side) => number): number =>
  most(sides, measure) + 0.5 * range(sides, measure);

/** The typical value at a rep's far end. One bad frame does not decide it. */
export const atPeak = (rep: Rep, measure: (body: Body) => number): number => median(rep.peak, measure);

/** How far a joint went down the picture in a rep. */
export const sink = (rep: Rep, part: Part): number => atPeak(rep, (body) => body[part].y) - rep.start[part].y;

/** A gate divides by this to ask less of a shallow rep, which is then told to go further rather than ignored. */
export const extent = (rep: Rep): number => Math.min(1, rep.depth) ** 2;

export const upright = (minDeg: number): Gate<Body> => ({
  name: 'the torso is upright',
  measure: torsoElevationDeg,
  min: minDeg,
});

export const standing: Gate<Body> = {
  name: 'the member stands',
  measure: (body) => hipHeight(body) / body.sizePx,
  min: 0.7,
};
