import { seenSides, type Body, type Side } from '../body';
import { above, elevationDeg } from '../geometry';
import { least, mean, most } from '../maths';
import type { HoldRule } from '../rule';
import { kneeAngleDeg, thighRise, wholeBody } from './measures';

const legs = (body: Body) => seenSides(body, 'knee', 'ankle');

/**
 * About 1 for the straighter leg standing and 0 for a level thigh. A high phone shortens the shins and a low one
 * the torso, so the thigh's height is held against both.
 */
function thighSlope(body: Body): number {
  const slope = ({ hip, knee, ankle }: Side) =>
    (2 * above(hip, knee)) / (above(knee, ankle) + 0.8 * body.torsoPx);
  // A tilted phone steepens one thigh a little and flattens the other. Standing on one leg does so a lot.
  return Math.max(mean(legs(body), slope), most(legs(body), slope) - 0.1);
}

export const wallSit: HoldRule = {
  kind: 'hold',
  tracked: ['shoulder', 'hip', 'knee', 'ankle'],
  framed: wholeBody,
  planted: ['ankle'],
  posture: [
    {
      name: 'the shins stand on the floor',
      measure: (body) => least(legs(body), ({ ankle, knee }) => elevationDeg(ankle, knee)),
      min: 48,
      margin: 10,
    },
    {
      name: "they are a shin's height, not folded away or drawn up",
      measure: (body) => above(body.knee, body.ankle) / body.torsoPx,
      min: 0.38,
      max: 1.32,
      margin: 0.1,
    },
    {
      name: 'the thighs are near level',
      // From above a level thigh slopes in the picture, but the knee's angle still shows it.
      unless: (body) => most(legs(body), kneeAngleDeg) < 120,
      measure: thighSlope,
      max: 0.79,
      margin: 0.06,
      hint: 'go_lower',
    },
    { name: 'the hips are off the floor', measure: thighRise, min: -0.45, margin: 0.15, hint: 'come_up' },
    {
      name: 'the back is upright',
      measure: ({ shoulder, hip, sizePx }) => above(shoulder, hip) / sizePx,
      min: 0.75,
      margin: 0.1,
      hint: 'chest_up',
    },
  ],
};
