import { breadth, type Body, type Part, type Side } from '../body';
import type { Gate } from '../gates';
import { above, across, angleDeg, distance, elevationDeg } from '../geometry';
import { median, range } from '../maths';
import type { Rep } from '../rule';

const DOWN_TO_THE_FEET: Part[] = ['shoulder', 'hip', 'knee', 'ankle'];
const FROM_THE_HIPS_UP: Part[] = ['shoulder', 'hip'];
export const wholeBody = (): readonly Part[] => DOWN_TO_THE_FEET;
export const upperBody = (): readonly Part[] => FROM_THE_HIPS_UP;

/** 90 upright, 0 lying. */
export const torsoElevationDeg = ({ hip, shoulder }: Side): number => elevationDeg(hip, shoulder);
export const hipAngleDeg = ({ shoulder, hip, knee }: Side): number => angleDeg(shoulder, hip, knee);
export const kneeAngleDeg = ({ hip, knee, ankle }: Side): number => angleDeg(hip, knee, ankle);
export const elbowAngleDeg = ({ shoulder, elbow, wrist }: Side): number => angleDeg(shoulder, elbow, wrist);

/** The thigh's height over the shin's: about 1 for a straight leg and 0 for a level thigh, from any side. */
export const thighRise = ({ hip, knee, ankle }: Side): number =>
  above(hip, knee) / Math.max(above(knee, ankle), 1e-6);

export const hipHeight = ({ hip, ankle }: Side): number => above(hip, ankle);
export const shoulderHeight = ({ shoulder, wrist }: Side): number => above(shoulder, wrist);
export const stance = ({ sides }: Body): number => across(sides[0].ankle, sides[1].ankle);

/** How far the nose is from the spine's line toward the ceiling or, once sitting, the feet. Negative face down. */
export function faceUp({ nose, ear, hip, ankle, torsoPx }: Body): number {
  const cross = (ear.x - hip.x) * (nose.y - hip.y) - (ear.y - hip.y) * (nose.x - hip.x);
  return (Math.sign(ankle.x - hip.x) * cross) / distance(hip, ear) / torsoPx;
}

/** On the floor with the head toward the camera, where the torso hides the legs. */
export const isHeadOn = (body: Body): boolean => breadth(body) > 0.8;

/** Two lengths have both shrunk under `limit` of what they were, or both grown as much. */
export const scaleAlike = (limit: number, a: number, b: number): boolean =>
  Math.max(a, b) < limit || Math.min(a, b) > 1 / limit;

/** The typical value at a rep's far end. One bad frame does not decide it. */
export const atPeak = (rep: Rep, measure: (body: Body) => number): number => median(rep.peak, measure);

/** How far a joint went down the picture in a rep. */
export const sink = (rep: Rep, part: Part): number =>
  // Start and end together cancel the drift of a hand-held camera.
  atPeak(rep, (body) => body[part].y) - (rep.start[part].y + rep.end[part].y) / 2;

export const upright = (minDeg: number): Gate<Body> => ({
  name: 'the torso is upright',
  measure: torsoElevationDeg,
  min: minDeg,
});

export const standing: Gate<Body> = {
  name: 'the member stands',
  measure: (body) => hipHeight(body) / body.torsoPx,
  min: 0.85,
};

/** Lying along the line of sight can look upright, but shortens the torso. */
export const notEndOn: Gate<Body> = { name: 'the body is not lying end-on', measure: breadth, max: 1.25 };

export const legsInView: Gate<Body> = {
  name: 'the legs are not hidden behind the torso',
  unless: (body) => !isHeadOn(body),
  measure: ({ shoulder, ankle, sizePx }) => across(shoulder, ankle) / sizePx,
  min: 1.1,
  hint: 'turn_sideways',
};

export const humanPace = (minMs: number): Gate<Rep> => ({
  name: 'it takes as long as a person needs',
  measure: ({ start, end }) => end.timeMs - start.timeMs,
  min: minMs,
});

export const withoutStopping = (maxMs: number): Gate<Rep> => ({
  name: 'it is a rep, not a stretch or a rest',
  measure: ({ peak }) => range(peak, ({ timeMs }) => timeMs),
  max: maxMs,
});
