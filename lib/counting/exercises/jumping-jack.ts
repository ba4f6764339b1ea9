import { breadth, SEEN_SCORE, type Body, type Side } from '../body';
import { elevationDeg } from '../geometry';
import { least, mean, most, range } from '../maths';
import type { Rep, RepRule } from '../rule';
import { atPeak, hipHeight, stance, standing, torsoRise, upright, wholeBody } from './measures';

const OPEN_DEG = 95;
const MIN_SPREAD = 0.18;
const MIN_SWEEP_DEG = 50;

/** 0 hanging, 180 overhead. Hands often leave the picture, and then the elbow speaks alone. */
function armRaiseDeg({ shoulder, elbow, wrist }: Side): number {
  const hand = wrist.score >= SEEN_SCORE ? wrist : elbow;
  return 90 + (elevationDeg(shoulder, elbow) + elevationDeg(shoulder, hand)) / 2;
}

/** In a dim room the model may lose an arm, so each speaks by how well it is seen. */
function armsDeg({ sides }: Body): number {
  const weight = ({ elbow }: Side) => 1e-6 + Math.min(elbow.score, 2 * SEEN_SCORE) ** 3;
  return mean(sides, (side) => weight(side) * armRaiseDeg(side)) / mean(sides, weight);
}

/** How far the feet open or close as the arms go up, in torsos. The two are often out of step. */
const spread = (rep: Rep) =>
  most([rep.start, rep.end], (end) => Math.abs(atPeak(rep, stance) - stance(end))) / rep.start.torsoPx;

/** How far the whole body goes up and down, in torsos. */
const bounce = ({ frames, start }: Rep) =>
  least(['shoulder', 'hip', 'ankle'] as const, (part) => range(frames, (body) => body[part].y)) /
  start.torsoPx;

/** Side-on the feet open along the line of sight, so the hops have to show it. */
const isSideOn = (rep: Rep) => atPeak(rep, breadth) < 0.5 && breadth(rep.start) < 0.5;

export const jumpingJack: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'elbow', 'hip', 'knee'],
  framed: wholeBody,
  start: [upright(60), standing, { name: 'the arms are down', measure: armsDeg, max: 85 }],
  depth: (body, start) =>
    (armsDeg(body) - armsDeg(start)) / Math.max(OPEN_DEG - armsDeg(start), MIN_SWEEP_DEG),
  returnShare: 0.5,
  maxSpike: { still: 4, moving: 10 },
  movement: [
    {
      name: 'the feet open',
      unless: isSideOn,
      measure: spread,
      min: MIN_SPREAD,
      hint: 'feet_wider',
    },
    {
      name: 'side-on, they hop',
      unless: (rep) => !isSideOn(rep) || spread(rep) > 1.5 * MIN_SPREAD,
      measure: bounce,
      min: 0.11,
      hint: 'face_camera',
    },
    {
      name: 'the body stays tall, unlike a squat or a toe touch',
      measure: (rep) =>
        atPeak(rep, (body) => Math.min(hipHeight(body) / hipHeight(rep.start), torsoRise(body))),
      min: 0.66,
    },
  ],
  form: [
    {
      name: 'the hands go overhead',
      measure: (rep) => most(rep.peak, armsDeg),
      min: 120,
      hint: 'arms_higher',
    },
  ],
  tooShallow: 'arms_higher',
};
