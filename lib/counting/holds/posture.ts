import type { Body, Joint, Part } from '../body';
import { clamp01 } from '../maths';
import { activations, chancesOf } from './network';
import WEIGHTS from './weights.json';

/** The two holds, and the ways not to be in one. `npm run fit-postures` fits the weights to them. */
export const POSTURES = [
  'plank',
  'lying',
  'kneeling',
  'piked',
  'wall_sit',
  'standing',
  'crouching',
  'leaning',
  'sitting',
] as const;

export type Posture = (typeof POSTURES)[number];

const PAIRS: Part[] = ['ear', 'shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'];

/** 0 for a joint that the model only guesses at, and 1 for one that it sees. */
const sureness = ({ score }: Joint) => clamp01((score - 0.15) / 0.2);

/** The body's shape. It is the same at any place or size, in a mirror, and with any left and right swapped. */
export function shapeOf(body: Body): number[] {
  const { shoulder, hip, knee, sides } = body;
  const unitPx = Math.hypot(body.torsoPx, body.shouldersPx);
  const xUnitPx = shoulder.x + hip.x >= 2 * knee.x ? unitPx : -unitPx;
  const place = (joint: Joint) => {
    const weight = sureness(joint);
    return [
      (weight * (joint.x - (shoulder.x + hip.x) / 2)) / xUnitPx,
      (weight * (joint.y - (shoulder.y + hip.y) / 2)) / unitPx,
      1 - weight,
    ];
  };
  const spread = (a: Joint, b: Joint) => {
    const [x, y] = [(a.x - b.x) / xUnitPx, (a.y - b.y) / unitPx];
    const weight = Math.min(sureness(a), sureness(b));
    // The line between a pair, with its angle doubled so that it has no direction.
    const scale = (2 * weight) / (Math.hypot(x, y) + 1e-6);
    return [scale * (x * x - y * y), scale * 2 * x * y, 1 - weight];
  };
  return place(body.nose).concat(
    ...PAIRS.map((part) => place(body[part]).concat(spread(sides[0][part], sides[1][part]))),
  );
}

/** The chance of each of `POSTURES`. */
export const postureChances = (body: Body): number[] =>
  chancesOf(activations(WEIGHTS, shapeOf(body)).at(-1)!);
