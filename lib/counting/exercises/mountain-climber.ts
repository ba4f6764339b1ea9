import { SEEN_SCORE, type Body, type Side } from '../body';
import { above, aboveLine, across, angleDeg, distance } from '../geometry';
import { least, most } from '../maths';
import type { RepRule } from '../rule';
import {
  atPeak,
  legsInView,
  kneeAngleDeg,
  shoulderHeight,
  torsoElevationDeg,
  wholeBody,
  withoutStopping,
} from './measures';

const DRIVE_DEG = 46;
const MIN_SWEEP_DEG = 25;

const thighDeg = (body: Body) => (side: Side) => angleDeg(body.shoulder, body.hip, side.knee);
const frontThighDeg = (body: Body) => least(body.sides, thighDeg(body));
const rearThighDeg = (body: Body) => most(body.sides, thighDeg(body));
const rearLeg = (body: Body) => body.sides[thighDeg(body)(body.sides[0]) === rearThighDeg(body) ? 0 : 1];
const kneeClearance = (body: Body) => aboveLine(body.knee, body.wrist, body.ankle) / shoulderHeight(body);

function splitDeg({ sides: [a, b] }: Body): number {
  // From an angle the two hips are apart in the picture, which is no split.
  const knee = { x: b.knee.x + a.hip.x - b.hip.x, y: b.knee.y + a.hip.y - b.hip.y };
  return angleDeg(a.knee, a.hip, knee);
}

/** Tracks the angle between the thighs, which does not depend on telling left from right. */
export const mountainClimber: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'hip', 'knee'],
  framed: wholeBody,
  posture: [
    legsInView,
    { name: 'the torso is level', measure: torsoElevationDeg, min: -35, max: 40 },
    { name: 'the arms hold the body up', measure: (body) => shoulderHeight(body) / body.torsoPx, min: 0.4 },
    {
      name: 'the hands are on the floor',
      measure: (body) =>
        (above(body.wrist, body.ankle) - 0.3 * across(body.wrist, body.ankle)) / body.torsoPx,
      max: 0.2,
    },
  ],
  start: [{ name: 'a leg is stretched back', measure: rearThighDeg, min: 80 }],
  level: splitDeg,
  depth: (level, rest) => (level - rest) / Math.max(DRIVE_DEG - rest, MIN_SWEEP_DEG),
  returnShare: 0.5,
  smoothingMs: 10,
  maxDepthPerSecond: 30,
  restFadeMs: 4000,
  movement: [
    {
      name: 'a knee comes forward',
      measure: (rep) => least(rep.peak, frontThighDeg),
      max: 135,
      hint: 'knees_further',
    },
    {
      name: 'the other leg stays long',
      measure: (rep) => most(rep.peak, (body) => kneeAngleDeg(rearLeg(body))),
      min: 120,
    },
    {
      name: 'its foot is on the floor, not kicking the air',
      measure: (rep) => atPeak(rep, (body) => above(body.hip, rearLeg(body).ankle) / shoulderHeight(body)),
      min: 0.15,
    },
    {
      name: 'the driving leg bends',
      measure: (rep) => least(rep.peak, (body) => least(body.sides, kneeAngleDeg)),
      max: 132,
      hint: 'knees_further',
    },
    {
      name: 'the shoulders stay up',
      measure: (rep) => atPeak(rep, shoulderHeight) / shoulderHeight(rep.start),
      min: 0.75,
    },
    withoutStopping(2500),
    {
      name: 'both knees are seen',
      measure: (rep) => atPeak(rep, ({ sides }) => least(sides, ({ knee }) => knee.score)),
      min: SEEN_SCORE,
      hint: 'turn_sideways',
    },
  ],
  opening: [
    {
      name: 'it is more than a flicker of one frame',
      measure: ({ frames }) => frames.filter((body) => splitDeg(body) > MIN_SWEEP_DEG + 5).length,
      min: 2,
    },
    {
      name: 'the foot comes forward with its knee',
      measure: (rep) =>
        most(rep.peak, ({ sides, torsoPx }) => distance(sides[0].ankle, sides[1].ankle) / torsoPx),
      min: 0.22,
      hint: 'knees_further',
    },
    {
      name: 'a set does not start by stepping back from all fours',
      unless: ({ start }) => rearThighDeg(start) > 130,
      measure: ({ start }) => kneeClearance(start),
      min: 0.04,
    },
    {
      name: 'nor by stepping forward to get up',
      measure: (rep) => frontThighDeg(rep.end) - least(rep.peak, frontThighDeg),
      min: 5,
    },
  ],
  hints: { tooShallow: () => 'knees_further', notReturned: 'start_pose' },
};
