import type { Body, Side } from '../body';
import { above, across, distance } from '../geometry';
import { least, most } from '../maths';
import type { Rep, RepRule } from '../rule';
import {
  atPeak,
  extent,
  hipHeight,
  kneeAngleDeg,
  sink,
  standing,
  thighRise,
  upright,
  wholeBody,
} from './measures';

/** At the down threshold: the shares of their height that the hips and the shoulders lose, and the knee's bend. */
const FULL = { hipDrop: 0.17, shoulderDrop: 0.15, kneeDeg: 52, thighDrop: 0.34 };

const shoulderHeight = ({ shoulder, ankle }: Side) => above(shoulder, ankle);
const thighHeight = ({ hip, knee }: Side) => above(hip, knee);
const LENGTHS: ((body: Body) => number)[] = [
  ({ sizePx }) => sizePx,
  ({ hip, knee }) => distance(hip, knee),
  ({ knee, ankle }) => distance(knee, ankle),
];

/** The share of a height that has been lost, other than by stepping away from the phone. */
function drop(height: (body: Body) => number, body: Body, start: Body): number {
  // Bending shortens some of these in the picture. Only distance shortens them all.
  const scale = most(LENGTHS, (length) => length(body) / length(start));
  return 1 - height(body) / (Math.min(1, 1.07 * scale) * height(start));
}

/** Side-on the knee's bend shows as its angle, and head-on as the thigh's loss of height. */
const kneeDepth = (body: Body, start: Body) =>
  Math.max(
    (kneeAngleDeg(start) - kneeAngleDeg(body)) / FULL.kneeDeg,
    drop(thighHeight, body, start) / FULL.thighDrop,
  );

/** The middle one of three readings, since any one of them can mislead from some place for the phone. */
function depth(body: Body, start: Body): number {
  const hips = drop(hipHeight, body, start) / FULL.hipDrop;
  const shoulders = drop(shoulderHeight, body, start) / FULL.shoulderDrop;
  return [hips, shoulders, kneeDepth(body, start)].sort((a, b) => a - b)[1]!;
}

/** 1 upright and 0 level, from any side. */
const chestLift = (rep: Rep) => atPeak(rep, ({ shoulder, hip }) => above(shoulder, hip)) / rep.start.torsoPx;

const shoulderRise = (rep: Rep) =>
  (atPeak(rep, ({ shoulder }) => shoulder.y) - rep.end.shoulder.y) / hipHeight(rep.start);

export const squat: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'hip', 'knee', 'ankle'],
  framed: wholeBody,
  planted: ['ankle'],
  start: [
    upright(50),
    standing,
    { name: 'the thighs are upright', measure: thighRise, min: 0.6 },
    { name: 'the knees are straight', measure: kneeAngleDeg, min: 130 },
  ],
  depth,
  returnShare: 0.4,
  maxSpike: { still: 2, moving: 6 },
  movement: [
    {
      name: 'the hips go down, rather than the feet up',
      measure: (rep) => sink(rep, 'hip') / hipHeight(rep.start) / extent(rep),
      min: 0.105,
      hint: 'steady_phone',
    },
    {
      name: 'the knees bend',
      measure: (rep) => atPeak(rep, (body) => kneeDepth(body, rep.start)) / extent(rep),
      min: 0.45,
      hint: 'go_lower',
    },
    {
      name: 'the member stands up, rather than walks toward the phone',
      measure: (rep) => least(LENGTHS, (length) => length(rep.end) / atPeak(rep, length)),
      max: 1.4,
    },
    {
      name: 'the shoulders come back up, unlike a stride',
      // A member who stalls has yet to. Only in a stride do the shoulders sink further as the depth eases.
      unless: (rep) => !!rep.isPaused && (rep.peak.includes(rep.end) || shoulderRise(rep) > -0.01),
      measure: (rep) => shoulderRise(rep) / extent(rep),
      min: 0.1,
    },
    {
      name: 'the member stays on their feet',
      measure: (rep) => atPeak(rep, ({ shoulder, ankle }) => across(shoulder, ankle)) / hipHeight(rep.start),
      max: 1,
    },
  ],
  form: [{ name: 'the chest stays up', measure: chestLift, min: 0.45, hint: 'chest_up' }],
  tooShallow: 'go_lower',
};
