import { seenSides, type Body } from '../body';
import { above } from '../geometry';
import { least, most, range } from '../maths';
import type { Rep, RepRule } from '../rule';
import {
  atPeak,
  hipHeight,
  humanPace,
  sink,
  stance,
  thighRise,
  torsoElevationDeg,
  upright,
  wholeBody,
} from './measures';

/** The share of standing hip height that a squat gives up: a knee angle of about 110°. */
const FULL_DROP = 0.2;

const legs = (body: Body) => seenSides(body, 'knee', 'ankle');
const inLegs = (rep: Rep, measure: (body: Body) => number) => atPeak(rep, measure) / hipHeight(rep.start);
/** 1 upright and 0 level, from any side. */
const chestLift = (rep: Rep) => atPeak(rep, ({ shoulder, hip }) => above(shoulder, hip)) / rep.start.torsoPx;

/** Bending shortens the torso or the shins in the picture. Only distance changes both alike. */
function hasWalked(start: Body, body: Body): boolean {
  const torso = body.torsoPx / start.torsoPx;
  const shin = above(body.knee, body.ankle) / above(start.knee, start.ankle);
  return Math.max(torso, shin) < 0.85 || Math.min(torso, shin) > 1 / 0.85;
}

/** The knee's bend is read from the hips' height over the ankles, which is the same from every side. */
export const squat: RepRule = {
  kind: 'reps',
  tracked: ['hip', 'knee', 'ankle'],
  framed: wholeBody,
  posture: [
    {
      name: 'the member is on their feet',
      measure: (body) => above(body.knee, body.ankle) / body.sizePx,
      min: 0.15,
    },
    { name: 'the head stays above the hips', measure: torsoElevationDeg, min: 5 },
  ],
  start: [upright(55), { name: 'the legs are straight', measure: thighRise, min: 0.72 }],
  level: hipHeight,
  depth: (level, rest) => (1 - level / rest) / FULL_DROP,
  returnShare: 0.35,
  smoothingMs: 40,
  maxDepthPerSecond: 10,
  restFadeMs: 1200,
  hasWalked,
  movement: [
    humanPace(350),
    {
      name: 'the hips go down, rather than the feet up',
      measure: (rep) => sink(rep, 'hip') / (hipHeight(rep.start) - atPeak(rep, hipHeight)),
      min: 0.35,
      hint: 'steady_phone',
    },
    {
      name: 'both knees bend',
      measure: (rep) => atPeak(rep, (body) => most(legs(body), thighRise)) / thighRise(rep.start),
      max: 0.8,
      hint: 'go_lower',
    },
    {
      name: 'neither knee drops, as in a lunge',
      measure: (rep) => inLegs(rep, (body) => range(legs(body), ({ knee }) => knee.y)),
      max: 0.22,
    },
    {
      name: 'the feet stay planted',
      measure: (rep) => inLegs(rep, (body) => stance(body) - Math.max(stance(rep.start), stance(rep.end))),
      max: 0.4,
    },
    { name: 'the chest stays up', measure: chestLift, min: 0.35 },
    {
      name: 'the hands are not picking something up',
      unless: (rep) => chestLift(rep) > 0.8 && inLegs(rep, hipHeight) < 0.6,
      measure: (rep) =>
        inLegs(rep, (body) => least(seenSides(body, 'wrist'), ({ wrist }) => above(wrist, body.ankle))),
      min: 0.33,
    },
  ],
  hints: { tooShallow: 'go_lower', notReturned: 'come_up' },
};
