import { breadth } from '../body';
import { above } from '../geometry';
import { least } from '../maths';
import type { BreathRule } from '../rule';
import { upperBody, upright } from './measures';

export const breathing: BreathRule = {
  kind: 'cycles',
  tracked: ['shoulder'],
  framed: upperBody,
  posture: [
    upright(70),
    { name: 'the member faces the camera', measure: breadth, min: 0.42, max: 1.3, hint: 'face_camera' },
    {
      name: 'a breath is large enough to see',
      measure: (body) => body.shouldersPx / body.pictureWidthPx,
      min: 0.14,
      hint: 'move_closer',
    },
    {
      name: 'the arms are down',
      measure: (body) =>
        least(body.sides, ({ shoulder, elbow }) => above(shoulder, elbow)) / body.shouldersPx,
      min: 0.3,
    },
  ],
};
