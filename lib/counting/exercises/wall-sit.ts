import { seenSides, type Body } from '../body';
import { above, elevationDeg } from '../geometry';
import { least, most } from '../maths';
import type { HoldRule } from '../rule';
import { stance, thighRise, upright, wholeBody } from './measures';

const legs = (body: Body) => seenSides(body, 'knee', 'ankle');

export const wallSit: HoldRule = {
  kind: 'hold',
  tracked: ['hip', 'knee', 'ankle'],
  framed: wholeBody,
  posture: [
    upright(70),
    {
      name: 'the shins stand on the floor',
      measure: (body) => least(legs(body), ({ ankle, knee }) => elevationDeg(ankle, knee)),
      min: 55,
    },
    {
      name: 'they are not folded away',
      measure: (body) => above(body.knee, body.ankle) / body.torsoPx,
      min: 0.45,
    },
    { name: 'the thighs are near level', measure: thighRise, max: 0.72, hint: 'go_lower' },
    { name: 'both of them', measure: (body) => most(legs(body), thighRise), max: 0.9, hint: 'go_lower' },
    {
      name: 'both feet are down',
      measure: ({ sides, torsoPx }) => Math.abs(above(sides[0].ankle, sides[1].ankle)) / torsoPx,
      max: 0.5,
    },
    { name: 'the hips are off the floor', measure: thighRise, min: -0.35, hint: 'come_up' },
    { name: 'the feet are not spread wide', measure: (body) => stance(body) / body.torsoPx, max: 1.3 },
  ],
};
