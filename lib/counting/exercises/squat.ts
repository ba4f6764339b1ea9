import { SEEN_SCORE, seenSides, type Body, type Part, type Side } from '../body';
import { above, across } from '../geometry';
import { least, most, range } from '../maths';
import type { Rep, RepRule } from '../rule';
import {
  atPeak,
  hipHeight,
  humanPace,
  notEndOn,
  scaleAlike,
  sink,
  stance,
  standing,
  thighRise,
  torsoElevationDeg,
  upright,
  wholeBody,
} from './measures';

/** The share of standing hip height that a squat gives up: a knee angle of about 100°. */
const FULL_DROP = 0.26;

const legs = (body: Body) => seenSides(body, 'knee', 'ankle');
const shinHeight = ({ knee, ankle }: Side) => above(knee, ankle);
const unevenness = (body: Body, part: Part) => range(seenSides(body, part), (side) => side[part].y);
const inLegs = (rep: Rep, measure: (body: Body) => number) => atPeak(rep, measure) / hipHeight(rep.start);
/** 1 upright and 0 level, from any side. */
const chestLift = (rep: Rep) => atPeak(rep, ({ shoulder, hip }) => above(shoulder, hip)) / rep.start.torsoPx;

/** Bending shortens the trunk or the shins in the picture. Only distance changes both alike. */
function hasRescaled(start: Body, body: Body): boolean {
  const isRescaled = scaleAlike(0.87, body.sizePx / start.sizePx, shinHeight(body) / shinHeight(start));
  return isRescaled && thighRise(body) > 0.85 * thighRise(start);
}

/** The knee's bend is read from the hips' height over the ankles, which is the same from every side. */
export const squat: RepRule = {
  kind: 'reps',
  tracked: ['hip', 'knee', 'ankle'],
  framed: wholeBody,
  posture: [
    {
      name: 'the member is on their feet',
      measure: (body) => shinHeight(body) / body.sizePx,
      min: 0.15,
    },
    { name: 'the head stays above the hips', measure: torsoElevationDeg, min: 5 },
    {
      name: 'the hands stay off the floor, unlike a burpee',
      unless: ({ wrist }) => wrist.score < SEEN_SCORE,
      measure: ({ wrist, ankle, sizePx }) => above(wrist, ankle) / sizePx,
      min: 0.15,
    },
  ],
  start: [upright(55), notEndOn, standing, { name: 'the legs are straight', measure: thighRise, min: 0.72 }],
  level: hipHeight,
  depth: (level, rest) => (1 - level / rest) / FULL_DROP,
  returnShare: 0.35,
  smoothingMs: 40,
  maxDepthPerSecond: 10,
  restFadeMs: 6000,
  hasRescaled,
  movement: [
    humanPace(350),
    {
      name: 'the feet are seen at the bottom',
      measure: (rep) => atPeak(rep, ({ ankle }) => ankle.score),
      min: SEEN_SCORE,
      hint: 'move_back',
    },
    {
      name: 'the hips go down, rather than the feet up',
      measure: (rep) => sink(rep, 'hip') / (hipHeight(rep.start) - atPeak(rep, hipHeight)),
      min: 0.35,
      hint: 'steady_phone',
    },
    {
      name: 'the shoulders go down with them',
      measure: (rep) => sink(rep, 'shoulder') / hipHeight(rep.start),
      min: 0.2,
      hint: 'go_lower',
    },
    {
      name: 'the knees bend',
      measure: (rep) => atPeak(rep, (body) => least(legs(body), thighRise)) / thighRise(rep.start),
      max: 0.8,
      hint: 'go_lower',
    },
    {
      name: 'in a wide stance both do, unlike a side lunge',
      unless: (rep) => inLegs(rep, stance) < 0.6,
      measure: (rep) => atPeak(rep, (body) => most(legs(body), thighRise)),
      max: 0.8,
    },
    {
      name: 'both shins stay up, unlike a lunge or a kneel',
      measure: (rep) => atPeak(rep, (body) => least(legs(body), shinHeight)) / shinHeight(rep.start),
      min: 0.38,
    },
    {
      name: 'neither knee drops below the other',
      // Seen from above, the nearer leg is lower in the picture all along.
      measure: (rep) => inLegs(rep, (body) => unevenness(body, 'knee') - unevenness(rep.start, 'ankle')),
      max: 0.17,
    },
    {
      name: 'the member stays on the spot',
      measure: ({ start, end }) => across(start.hip, end.hip) / hipHeight(start),
      max: 0.5,
    },
    {
      name: 'the feet stay planted',
      measure: (rep) => inLegs(rep, (body) => stance(body) - Math.max(stance(rep.start), stance(rep.end))),
      max: 0.3,
    },
    {
      name: 'the chest stays up',
      unless: (rep) => inLegs(rep, hipHeight) < 0.5,
      measure: chestLift,
      min: 0.35,
    },
    {
      name: 'the hands are not picking something up',
      unless: (rep) => chestLift(rep) > 0.7 && inLegs(rep, hipHeight) < 0.6,
      measure: (rep) =>
        inLegs(rep, (body) => least(seenSides(body, 'wrist'), ({ wrist }) => above(wrist, body.knee))),
      min: -0.06,
    },
  ],
  hints: { tooShallow: () => 'go_lower', notReturned: 'come_up' },
};
