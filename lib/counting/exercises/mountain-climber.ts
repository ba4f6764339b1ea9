import { SEEN_SCORE, type Body, type Side } from '../body';
import { above, aboveLine, across, angleDeg } from '../geometry';
import { least, most } from '../maths';
import type { RepRule } from '../rule';
import { atPeak, isHeadOn, kneeAngleDeg, shoulderHeight, torsoElevationDeg, wholeBody } from './measures';

const DRIVE_DEG = 42;
const MIN_SWEEP_DEG = 25;
const COLLAPSE_MS = 300;

const thighDeg = (body: Body) => (side: Side) => angleDeg(body.shoulder, body.hip, side.knee);
const frontThighDeg = (body: Body) => least(body.sides, thighDeg(body));
const rearThighDeg = (body: Body) => most(body.sides, thighDeg(body));
const rearLeg = (body: Body) => body.sides[thighDeg(body)(body.sides[0]) === rearThighDeg(body) ? 0 : 1];
const splitDeg = ({ sides, hip }: Body) => angleDeg(sides[0].knee, hip, sides[1].knee);

/** The model sometimes draws both legs on one. Real legs never meet that fast while one of them keeps still. */
function hasCollapsed(body: Body, previous: Body): boolean {
  if (body.timeMs - previous.timeMs > COLLAPSE_MS || splitDeg(body) > 15) return false;
  const moves = [frontThighDeg, rearThighDeg].map((thigh) => Math.abs(thigh(body) - thigh(previous)));
  return Math.max(...moves) > 35 && Math.min(...moves) < Math.max(...moves) / 5;
}

/** Tracks the angle between the thighs, which does not depend on telling left from right. */
export const mountainClimber: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'hip', 'knee'],
  framed: wholeBody,
  posture: [
    {
      name: 'the legs can be seen',
      measure: (body) => Number(isHeadOn(body)),
      max: 0,
      hint: 'turn_sideways',
    },
    { name: 'the torso is level', measure: torsoElevationDeg, min: -35, max: 40 },
    { name: 'the arms hold the body up', measure: (body) => shoulderHeight(body) / body.torsoPx, min: 0.4 },
    {
      name: 'the hands are on the floor',
      measure: (body) =>
        (above(body.wrist, body.ankle) - 0.3 * across(body.wrist, body.ankle)) / body.torsoPx,
      max: 0.2,
    },
  ],
  start: [{ name: 'a leg is stretched back', measure: rearThighDeg, min: 100 }],
  level: (body, previous) =>
    body.sides.some(({ knee }) => knee.score < SEEN_SCORE / 2) || hasCollapsed(body, previous)
      ? null
      : splitDeg(body),
  depth: (level, rest) => (level - rest) / Math.max(DRIVE_DEG - rest, MIN_SWEEP_DEG),
  returnShare: 0.5,
  smoothingMs: 10,
  maxDepthPerSecond: 30,
  restFadeMs: 4000,
  countsOutward: true,
  movement: [
    {
      name: 'a knee comes forward',
      measure: (rep) => least(rep.peak, frontThighDeg),
      max: 120,
      hint: 'knees_further',
    },
    {
      name: 'the other leg stays long',
      measure: (rep) => atPeak(rep, (body) => kneeAngleDeg(rearLeg(body))),
      min: 110,
    },
    {
      name: 'its foot is on the floor, not kicking the air',
      measure: (rep) => atPeak(rep, (body) => above(body.hip, rearLeg(body).ankle) / shoulderHeight(body)),
      min: 0.15,
    },
    {
      name: 'the front knee is off the floor',
      measure: (rep) =>
        atPeak(
          rep,
          (body) =>
            least(body.sides, ({ knee }) => aboveLine(knee, body.wrist, rearLeg(body).ankle)) /
            shoulderHeight(body),
        ),
      min: -1,
    },
  ],
  hints: { tooShallow: 'knees_further', notReturned: 'start_pose' },
};
