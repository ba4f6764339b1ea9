import { JOINT } from '@/lib/pose/joints';
import type { Pose } from '@/types/pose';

import { distance, type Point } from './geometry';
import { clamp01, mean } from './maths';

export interface Joint extends Point {
  score: number;
}

/** The left one of each pair. The right one follows it. */
const PARTS = {
  ear: JOINT.leftEar,
  shoulder: JOINT.leftShoulder,
  elbow: JOINT.leftElbow,
  wrist: JOINT.leftWrist,
  hip: JOINT.leftHip,
  knee: JOINT.leftKnee,
  ankle: JOINT.leftAnkle,
};

export type Part = keyof typeof PARTS;
export type Side = Record<Part, Joint>;

/** Its own joints lie midway between the two sides. The model mixes sides up, so no rule names one. */
export interface Body extends Side {
  timeMs: number;
  sides: readonly [Side, Side];
  nose: Joint;
  pictureWidthPx: number;
  torsoPx: number;
  shouldersPx: number;
  /** About a torso's length from any side, even head-on, where the torso itself shrinks to nothing. */
  sizePx: number;
  /** Mean score of the exercise's three best-seen joints. A hidden limb does not make the rest less sure. */
  confidence: number;
}

/** A joint under this score is a guess. */
export const SEEN_SCORE = 0.3;
/** Nothing counts unless the pose reaches this confidence during it. */
export const COUNTING_CONFIDENCE = 0.6;
/** Frames under this confidence are not read at all. */
export const READABLE_CONFIDENCE = 0.3;

const SURE_JOINTS = 3;
const TORSO_PER_SHOULDERS = 1.3;

export const jointIndexes = (parts: readonly Part[]): number[] =>
  parts.flatMap((part) => [PARTS[part], PARTS[part] + 1]);

function jointAt(points: readonly number[], index: number): Joint {
  const x = points[index * 3]!;
  const y = points[index * 3 + 1]!;
  return Number.isFinite(x + y) ? { x, y, score: clamp01(points[index * 3 + 2]!) } : { x: 0, y: 0, score: 0 };
}

/** Well-seen joints weigh the same, or the midpoint would wander as their scores do. */
const weightOf = ({ score }: Joint) => 1e-6 + clamp01((score - 0.1) / 0.4) ** 2;

function between(a: Joint, b: Joint): Joint {
  const weight = weightOf(b);
  const share = weight / (weightOf(a) + weight);
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share, score: Math.max(a.score, b.score) };
}

const sideOf = (joint: (part: Part) => Joint): Side => ({
  ear: joint('ear'),
  shoulder: joint('shoulder'),
  elbow: joint('elbow'),
  wrist: joint('wrist'),
  hip: joint('hip'),
  knee: joint('knee'),
  ankle: joint('ankle'),
});

export function readBody({ points, width }: Pose, timeMs: number, tracked: readonly Part[]): Body {
  const left = sideOf((part) => jointAt(points, PARTS[part]));
  const right = sideOf((part) => jointAt(points, PARTS[part] + 1));
  const middle = sideOf((part) => between(left[part], right[part]));
  const sides = [left, right] as const;
  const torsoPx = distance(middle.shoulder, middle.hip);
  const hasBothShoulders = Math.min(left.shoulder.score, right.shoulder.score) >= SEEN_SCORE;
  const shouldersPx = hasBothShoulders ? distance(left.shoulder, right.shoulder) : 0;
  const scores = tracked.map((part) => middle[part].score).sort((a, b) => b - a);
  return Object.assign(middle, {
    timeMs,
    sides,
    nose: jointAt(points, JOINT.nose),
    pictureWidthPx: width,
    torsoPx,
    shouldersPx,
    sizePx: Math.max(torsoPx, shouldersPx * TORSO_PER_SHOULDERS),
    confidence: mean(scores.slice(0, SURE_JOINTS), (score) => score),
  });
}

/** The sides on which all of `parts` are seen, or the body's middle when neither is. */
export function seenSides(body: Body, ...parts: Part[]): Side[] {
  const seen = body.sides.filter((side) => parts.every((part) => side[part].score >= SEEN_SCORE));
  return seen.length > 0 ? seen : [body];
}

/** About 0.7 when standing face-on, 0 side-on, and above 1 when the body points at the camera. */
export const breadth = (body: Body): number => body.shouldersPx / body.torsoPx;
