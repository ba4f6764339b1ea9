import { SEEN_SCORE, seenSides, type Body, type Part } from '../body';
import { above, aboveLine, elevationDeg } from '../geometry';
import { least } from '../maths';
import type { HoldRule } from '../rule';
import { faceUp, hipAngleDeg, kneeAngleDeg, legsInView, wholeBody } from './measures';

/** Height over the floor, which runs from the elbows or hands to the feet, as a share of the shoulders'. */
function clearance(body: Body, part: Part): number {
  const support = body.wrist.y > body.elbow.y ? body.wrist : body.elbow;
  return aboveLine(body[part], support, body.ankle) / aboveLine(body.shoulder, support, body.ankle);
}

export const plank: HoldRule = {
  kind: 'hold',
  tracked: ['shoulder', 'hip', 'ankle'],
  framed: wholeBody,
  posture: [
    legsInView,
    {
      name: 'the body is level',
      measure: ({ ankle, shoulder }) => elevationDeg(ankle, shoulder),
      min: -25,
      max: 38,
    },
    {
      name: 'the upper arms prop it up',
      measure: ({ elbow, shoulder }) => elevationDeg(elbow, shoulder),
      min: 45,
    },
    {
      name: 'the hands are on the floor',
      measure: (body) => above(body.wrist, body.elbow) / body.torsoPx,
      max: 0.35,
    },
    {
      name: 'the chest faces the floor',
      measure: ({ sides, torsoPx }) => Math.abs(above(sides[0].shoulder, sides[1].shoulder)) / torsoPx,
      max: 0.45,
    },
    {
      name: 'and so does the face',
      unless: ({ nose }) => nose.score < SEEN_SCORE,
      measure: faceUp,
      max: 0.08,
    },
    {
      name: 'both legs are straight',
      measure: (body) => least(seenSides(body, 'knee', 'ankle'), kneeAngleDeg),
      min: 140,
    },
    { name: 'the hips are not piked', measure: hipAngleDeg, min: 135, hint: 'hips_in_line' },
    {
      name: 'the hips are off the floor',
      measure: (body) => clearance(body, 'hip'),
      min: 0.4,
      hint: 'hips_in_line',
    },
    { name: 'the knees are off the floor', measure: (body) => clearance(body, 'knee'), min: 0.02 },
  ],
};
