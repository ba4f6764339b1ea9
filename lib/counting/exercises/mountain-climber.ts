import type { Body, Side } from '../body';
import { above, across, distance } from '../geometry';
import { least, most, range } from '../maths';
import type { RepRule } from '../rule';
import { atPeak, handsOverFloor, isHeadOn, leading, SHOULDERS_TO_KNEES, torsoElevationDeg } from './measures';

/** The down threshold, and the least way to it, in torsos. A plank is near -0.7, and a full drive near 1. */
const FULL_DRIVE = 0.1;
const MIN_TRAVEL = 0.32;

/** How far a knee is ahead of its own hip. A view from an angle shortens this and the torso alike. */
const kneeAhead =
  (start: Body) =>
  ({ hip, knee }: Side) =>
    (Math.sign(start.shoulder.x - start.hip.x) * (knee.x - hip.x)) /
    Math.max(start.torsoPx, 0.85 * start.sizePx);
const frontKnee = (body: Body, start: Body) => most(body.sides, kneeAhead(start));
const drive = (body: Body, start: Body) => leading(body, kneeAhead(start));

const worseKneeScore = ({ sides }: Body) => least(sides, ({ knee }) => knee.score);

function depth(body: Body, start: Body): number {
  const rest = drive(start, start);
  const reading = (drive(body, start) - rest) / Math.max(FULL_DRIVE - rest, MIN_TRAVEL);
  // A knee that the model loses under the chest is drawn back at rest, which is no return.
  const isKneeLost = worseKneeScore(body) < Math.min(0.4, 0.55 * worseKneeScore(start));
  return isKneeLost && reading < 1 ? NaN : reading;
}

const PROPPED = {
  name: 'the arms hold the body up',
  measure: ({ shoulder, wrist, sizePx }: Body) => above(shoulder, wrist) / sizePx,
  min: 0.38,
};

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
    PROPPED,
    { name: 'the hands are on the floor', measure: handsOverFloor, max: 0.3 },
    {
      name: 'the knees are behind the hips',
      measure: (body) => frontKnee(body, body),
      max: 0.1,
      hint: 'knees_back',
    },
  ],
  depth,
  returnShare: 0.5,
  maxSpike: { still: 12, moving: Infinity },
  isQuick: true,
  movement: [
    { ...PROPPED, measure: (rep) => atPeak(rep, PROPPED.measure) },
    {
      name: 'a knee comes forward, rather than a leg going back',
      measure: ({ start, peak }) => most(peak, (body) => frontKnee(body, start)) - frontKnee(start, start),
      min: 0.15,
      hint: 'knees_further',
    },
    {
      name: 'one leg stays back',
      measure: ({ start, frames }) => most(frames, ({ sides }) => range(sides, kneeAhead(start))),
      min: 0.25,
      hint: 'knees_further',
    },
    {
      name: 'the shoulders stay where they are',
      measure: (rep) =>
        atPeak(rep, ({ shoulder }) => distance(shoulder, rep.start.shoulder)) / rep.start.sizePx,
      max: 0.52,
    },
  ],
  tooShallow: 'knees_further',
};
