import type { Body, Side } from '../body';
import { above, across, angleDeg, distance } from '../geometry';
import { least, most, range } from '../maths';
import type { RepRule } from '../rule';
import { atPeak, handsOverFloor, isHeadOn, SHOULDERS_TO_KNEES, torsoElevationDeg } from './measures';

/** Between the torso and the driving thigh. */
const DRIVE_DEG = 103;
const MIN_SWEEP_DEG = 22;

/** From an angle the two hips are apart in the picture, so each thigh is measured from its own. */
const thighDeg =
  ({ shoulder, hip }: Body) =>
  (side: Side) =>
    angleDeg(shoulder, hip, { x: side.knee.x + hip.x - side.hip.x, y: side.knee.y + hip.y - side.hip.y });
const frontThighDeg = (body: Body) => least(body.sides, thighDeg(body));
const shoulderHeight = ({ shoulder, wrist }: Body) => above(shoulder, wrist);

const worseKneeScore = ({ sides }: Body) => least(sides, ({ knee }) => knee.score);

function depth(body: Body, start: Body): number {
  const sweepDeg = Math.max(frontThighDeg(start) - DRIVE_DEG, MIN_SWEEP_DEG);
  const reading = (frontThighDeg(start) - frontThighDeg(body)) / sweepDeg;
  // A knee that the model loses under the chest is drawn back at rest, which is no return.
  const isKneeLost = worseKneeScore(body) < Math.min(0.4, 0.55 * worseKneeScore(start));
  return isKneeLost && reading < 1 ? NaN : reading;
}

/** Follows whichever knee is further forward, which holds when the model swaps the legs or draws both as one. */
export const mountainClimber: RepRule = {
  kind: 'reps',
  tracked: SHOULDERS_TO_KNEES,
  framed: () => SHOULDERS_TO_KNEES,
  planted: ['wrist'],
  start: [
    {
      name: 'the legs are not hidden behind the torso',
      unless: (body) => !isHeadOn(body),
      measure: ({ shoulder, ankle, sizePx }) => across(shoulder, ankle) / sizePx,
      min: 1,
      hint: 'turn_sideways',
    },
    { name: 'the torso is level', measure: torsoElevationDeg, min: -40, max: 45 },
    { name: 'the arms hold it up', measure: (body) => shoulderHeight(body) / body.torsoPx, min: 0.4 },
    { name: 'the hands are on the floor', measure: handsOverFloor, max: 0.3 },
  ],
  depth,
  returnShare: 0.55,
  maxSpike: { still: 10, moving: Infinity },
  countsOnArrival: true,
  movement: [
    {
      name: 'one leg stays back',
      measure: ({ frames }) => most(frames, (body) => range(body.sides, thighDeg(body))),
      min: 25,
      margin: 10,
      hint: 'knees_further',
    },
    {
      name: 'the foot comes forward with its knee',
      measure: ({ frames }) =>
        most(frames, ({ sides, torsoPx }) => distance(sides[0].ankle, sides[1].ankle) / torsoPx),
      min: 0.3,
      margin: 0.15,
      hint: 'knees_further',
    },
    {
      name: 'the other foot is on the floor',
      measure: (rep) =>
        atPeak(rep, (body) => least(body.sides, ({ ankle }) => above(body.hip, ankle))) / rep.start.torsoPx,
      min: 0,
      margin: 0.2,
    },
    {
      name: 'the shoulders stay where they are',
      measure: (rep) =>
        atPeak(rep, ({ shoulder }) => distance(shoulder, rep.start.shoulder)) / rep.start.torsoPx,
      max: 0.45,
      margin: 0.2,
    },
    {
      name: 'it is a drive, not a rest on the knees',
      measure: ({ peak }) => range(peak, ({ timeMs }) => timeMs),
      max: 2500,
      margin: 1000,
    },
  ],
  tooShallow: () => 'knees_further',
};
