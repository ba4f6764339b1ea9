import { breadth, SEEN_SCORE, type Body, type Side } from '../body';
import type { Gate } from '../gates';
import { above, across } from '../geometry';
import { least, most, range } from '../maths';
import type { Rep, RepRule } from '../rule';
import { atPeak, elbowAngleDeg, leading, torsoRise, upperBody } from './measures';

/** The down threshold, and the least way to it, in torsos. A guard is near -0.8, and a straight arm near 0.5. */
const FULL_THRUST = -0.2;
const MIN_TRAVEL = 0.45;

/** The model loses a wrist that points at the phone, and the elbow then stands in. */
const hasWrist = ({ wrist }: Side) => wrist.score >= SEEN_SCORE / 2;
const fist = (arm: Side) => (hasWrist(arm) ? arm.wrist : arm.elbow);

/** The height that the arm's two halves take up. Extending the wrist brings it to 0, seen from any side. */
function fold(arm: Side): number {
  const upperPx = above(arm.shoulder, arm.elbow);
  return upperPx + (hasWrist(arm) ? Math.abs(above(arm.wrist, arm.elbow)) : upperPx);
}

/** From the side, the fist's reach shows too. */
const extension = (body: Body, arm: Side) =>
  (0.3 * across(fist(arm), arm.shoulder) - fold(arm)) / body.torsoPx;
const thrust = (body: Body) => leading(body, (arm) => extension(body, arm));

function depth(body: Body, start: Body): number {
  const rest = thrust(start);
  return (thrust(body) - rest) / Math.max(FULL_THRUST - rest, MIN_TRAVEL);
}

const leadIndex = (body: Body) => (extension(body, body.sides[0]) >= extension(body, body.sides[1]) ? 0 : 1);
const lead = (body: Body) => body.sides[leadIndex(body)];
const guard = (body: Body) => body.sides[leadIndex(body) ? 0 : 1];
const elbowLift = ({ shoulder, elbow }: Side) => above(elbow, shoulder);

/** The model moves an arm that it hardly sees from guess to guess, even in a still picture. */
const ARM_SEEN: Gate<Rep> = {
  name: 'the punching arm is seen',
  measure({ frames, peak }) {
    const side = leadIndex(peak[peak.length >> 1]!);
    return most(frames, ({ sides }) => (sides[side].wrist.score + sides[side].elbow.score) / 2);
  },
  min: 0.45,
  hint: 'more_light',
};

const ONE_ARM: Gate<Rep> = {
  name: 'the other fist stays back, unlike a clap or a push',
  measure: ({ peak }) => most(peak, ({ sides, torsoPx }) => range(sides, fold) / torsoPx),
  min: 0.2,
};

export const shadowBoxing: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'elbow', 'wrist', 'hip'],
  framed: upperBody,
  start: [
    { name: 'the torso is upright', measure: torsoRise, min: 0.65 },
    {
      name: 'the member is not sitting up from the floor',
      unless: ({ knee }) => knee.score < SEEN_SCORE,
      measure: ({ hip, knee, torsoPx }) => above(hip, knee) / torsoPx,
      min: -0.15,
    },
    {
      name: 'a fist is up, above its elbow',
      measure: ({ sides, torsoPx }) => most(sides, (arm) => above(fist(arm), arm.elbow)) / torsoPx,
      min: 0,
    },
    { name: 'the elbows are down', measure: thrust, max: -0.35 },
  ],
  depth,
  returnShare: 0.58,
  maxSpike: { still: 5, moving: Infinity },
  isQuick: true,
  needsEveryFrame: true,
  opening: [
    ARM_SEEN,
    ONE_ARM,
    {
      name: 'the elbow comes up, unlike a twist',
      measure: ({ start, peak }) =>
        (most(peak, (body) => elbowLift(lead(body))) - least(start.sides, elbowLift)) / start.torsoPx,
      min: 0.16,
      hint: 'punch_further',
    },
  ],
  movement: [
    // Side-on the model often draws the hidden arm on the other.
    { ...ONE_ARM, unless: ({ start }) => breadth(start) < 0.5 },
    {
      name: 'an arm is bent, unlike a stretch',
      measure: ({ frames }) => least(frames, ({ sides }) => least(sides, elbowAngleDeg)),
      max: 125,
    },
    {
      name: 'the other fist keeps its guard, unlike a wave',
      unless: (rep) => atPeak(rep, (body) => guard(body).wrist.score) < SEEN_SCORE,
      measure: (rep) => atPeak(rep, (body) => above(fist(guard(body)), body.shoulder) / body.torsoPx),
      min: -0.75,
      max: 0.65,
    },
    {
      name: 'the member stays standing',
      measure: ({ frames, start }) => range(frames, ({ hip }) => hip.y) / start.torsoPx,
      max: 0.5,
    },
  ],
  tooShallow: 'punch_further',
};
