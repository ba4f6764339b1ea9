import { breadth, seenSides, SEEN_SCORE, type Body, type Side } from '../body';
import { elevationDeg } from '../geometry';
import { least, mean, range } from '../maths';
import type { Rep, RepRule } from '../rule';
import {
  atPeak,
  hipHeight,
  humanPace,
  notEndOn,
  stance,
  standing,
  upright,
  wholeBody,
  withoutStopping,
} from './measures';

const OPEN_DEG = 110;
const MIN_SWEEP_DEG = 50;

/** 0 hanging, 180 overhead. Hands often leave the picture, and then the elbow speaks alone. */
function armRaiseDeg({ shoulder, elbow, wrist }: Side): number {
  const hand = wrist.score >= SEEN_SCORE ? wrist : elbow;
  return 90 + (elevationDeg(shoulder, elbow) + elevationDeg(shoulder, hand)) / 2;
}

const lowerArmDeg = (body: Body) => least(seenSides(body, 'elbow'), armRaiseDeg);

/** How much wider the feet are with the arms up, in torsos. */
const spread = (rep: Rep) => (atPeak(rep, stance) - mean([rep.start, rep.end], stance)) / rep.start.torsoPx;

/** How far the body lands with the arms up, after one hop and before the next, in torsos. */
function landing({ frames, peak, start }: Rep): number {
  const lowest = peak.reduce((low, body) => (body.hip.y > low.hip.y ? body : low));
  const highest = (bodies: Body[]) => least(bodies, ({ hip }) => hip.y);
  const before = highest(frames.filter(({ timeMs }) => timeMs <= lowest.timeMs));
  const after = highest(frames.filter(({ timeMs }) => timeMs >= lowest.timeMs));
  return (lowest.hip.y - Math.max(before, after)) / start.torsoPx;
}

const MIN_SPREAD = 0.25;
/** Side-on the feet open along the line of sight, so the two hops have to show it. */
const isSideOn = (rep: Rep) => atPeak(rep, breadth) < 0.4 && breadth(rep.start) < 0.45;

export const jumpingJack: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'elbow', 'hip', 'ankle'],
  framed: wholeBody,
  posture: [upright(60), notEndOn, standing],
  start: [{ name: 'the arms are down', measure: lowerArmDeg, max: 78 }],
  level: lowerArmDeg,
  depth: (level, rest) => (level - rest) / Math.max(OPEN_DEG - rest, MIN_SWEEP_DEG),
  returnShare: 0.45,
  smoothingMs: 15,
  maxDepthPerSecond: 20,
  restFadeMs: 4000,
  movement: [
    humanPace(250),
    withoutStopping(3000),
    { name: 'the feet open', unless: isSideOn, measure: spread, min: MIN_SPREAD, hint: 'feet_wider' },
    {
      name: 'it is two hops',
      unless: (rep) => !isSideOn(rep),
      measure: landing,
      min: 0.09,
      hint: 'face_camera',
    },
    {
      name: 'with the feet off the floor',
      unless: (rep) => !isSideOn(rep),
      measure: ({ frames, start }) => range(frames, ({ ankle }) => ankle.y) / start.torsoPx,
      min: 0.08,
      hint: 'face_camera',
    },
    {
      name: 'the legs stay long, unlike a squat or a lunge',
      measure: (rep) => 1 - atPeak(rep, hipHeight) / Math.max(hipHeight(rep.start), hipHeight(rep.end)),
      max: 0.33,
    },
  ],
  hints: { tooShallow: () => 'arms_higher', notReturned: 'start_pose' },
};
