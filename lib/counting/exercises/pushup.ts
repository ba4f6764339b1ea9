import { breadth, seenSides, SEEN_SCORE, type Body, type Part, type Side } from '../body';
import { above, aboveLine, across, distance } from '../geometry';
import { least, most } from '../maths';
import type { Rep, RepRule } from '../rule';
import {
  atPeak,
  hipAngleDeg,
  humanPace,
  isHeadOn,
  scaleAlike,
  shoulderHeight,
  sink,
  wholeBody,
  withoutStopping,
} from './measures';

/** The share of their height over the hands that the shoulders give up: an elbow angle of about 100°. */
const FULL_DROP = 0.28;
const ARMS: Part[] = ['shoulder', 'elbow', 'wrist'];

const arms = (body: Body) => seenSides(body, 'elbow', 'wrist');
/** The upper arm's height over the forearm's: about 1 for a straight arm and 0 for a level upper arm. */
const upperArmRise = ({ shoulder, elbow, wrist }: Side) =>
  above(shoulder, elbow) / Math.max(above(elbow, wrist), 1e-6);
const spanPx = ({ shoulder, wrist }: Body) => distance(shoulder, wrist);
/** The hands and the feet stay put, so only distance changes this. */
const footprintPx = ({ sides, wrist, ankle }: Body) =>
  Math.max(across(sides[0].wrist, sides[1].wrist), across(wrist, ankle));
const armPx = ({ shoulder, elbow, wrist }: Body) => distance(shoulder, elbow) + distance(elbow, wrist);
/** How far the body stretches across the picture, in arm lengths. */
const length = (body: Body) => across(body.shoulder, body.knee) / armPx(body);
const isLineHidden = (body: Body) => isHeadOn(body) || length(body) < 0.55 || body.knee.score < SEEN_SCORE;
const hipsOverHands = ({ hip, wrist }: Body) => above(hip, wrist);
const drop = (rep: Rep) => shoulderHeight(rep.start) - atPeak(rep, shoulderHeight);

/** In arm lengths. Side-on, a tilted phone or a view from behind lowers the legs in the picture. */
function legsBelowHands(body: Body): number {
  const seen = [body.knee, body.ankle].filter(({ score }) => score >= SEEN_SCORE);
  return (
    most([body.hip, ...seen], (joint) => above(body.wrist, joint) - 0.3 * across(body.wrist, joint)) /
    armPx(body)
  );
}

/** The elbow's bend is read from the shoulders' height over the wrists, which is the same from every side. */
export const pushup: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'wrist', 'hip'],
  // Well before it is head-on, the torso starts to hide the legs.
  framed: (body) => (breadth(body) > 0.55 ? ARMS : wholeBody()),
  posture: [{ name: 'the hands are on the floor', measure: legsBelowHands, max: 0.3 }],
  start: [
    {
      name: 'the arms are straight under the shoulders',
      measure: (body) => shoulderHeight(body) / armPx(body),
      min: 0.78,
    },
    {
      name: 'they lift the chest well clear',
      measure: (body) => shoulderHeight(body) / body.sizePx,
      min: 0.5,
    },
    {
      name: 'the hips are off the floor',
      unless: ({ hip }) => hip.score < SEEN_SCORE,
      measure: (body) => (above(body.hip, body.wrist) + 0.15 * across(body.hip, body.wrist)) / armPx(body),
      min: 0.2,
      hint: 'hips_in_line',
    },
    {
      name: 'the body is in line',
      unless: isLineHidden,
      measure: hipAngleDeg,
      min: 125,
      hint: 'hips_in_line',
    },
    {
      name: 'the back is not arched, as in a cobra',
      unless: isLineHidden,
      measure: (body) => aboveLine(body.hip, body.shoulder, body.knee) / armPx(body),
      min: -0.22,
      hint: 'hips_in_line',
    },
  ],
  level: shoulderHeight,
  depth: (level, rest) => (1 - level / rest) / FULL_DROP,
  returnShare: 0.4,
  smoothingMs: 30,
  maxDepthPerSecond: 12,
  restFadeMs: 12_000,
  hasRescaled: (start, body) =>
    scaleAlike(0.8, footprintPx(body) / footprintPx(start), armPx(body) / armPx(start)),
  movement: [
    humanPace(200),
    withoutStopping(8000),
    {
      name: 'the shoulders go down, rather than the hands up',
      measure: (rep) => sink(rep, 'shoulder') / drop(rep),
      min: 0.4,
    },
    {
      name: 'the arms shorten, rather than the picture turns',
      measure: (rep) => atPeak(rep, spanPx) / spanPx(rep.start),
      max: 0.95,
      hint: 'go_lower',
    },
    {
      name: 'the elbows bend, rather than the picture shrinks',
      unless: ({ start }) => !isHeadOn(start),
      measure: (rep) => atPeak(rep, (body) => least(arms(body), upperArmRise)),
      max: 0.85,
      hint: 'go_lower',
    },
    {
      name: 'the elbows stay off the floor',
      measure: (rep) =>
        atPeak(rep, (body) => most(arms(body), ({ elbow, wrist }) => above(elbow, wrist))) /
        shoulderHeight(rep.start),
      min: 0.12,
    },
    {
      name: 'the hips go down too',
      // From an angle the model places the hips too roughly to tell.
      unless: ({ start }) => breadth(start) > 0.35,
      measure: (rep) => (hipsOverHands(rep.start) - atPeak(rep, hipsOverHands)) / drop(rep),
      min: 0.08,
      hint: 'hips_in_line',
    },
  ],
  hints: { tooShallow: () => 'go_lower', notReturned: 'come_up' },
};
