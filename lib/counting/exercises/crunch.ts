import { SEEN_SCORE, type Body } from '../body';
import { above, across, angleDeg, elevationDeg, type Point } from '../geometry';
import type { RepRule } from '../rule';
import { atPeak, faceUp, humanPace, kneeAngleDeg, sink, torsoElevationDeg, wholeBody } from './measures';

/** A crunch lifts the upper body by 15° to 35°, a sit-up by 70° or more. */
const FULL_CURL_DEG = 12;

/** The back curls, so the head rises further than the shoulders. This point is at the neck. */
function upperBack({ ear, shoulder }: Body): Point {
  if (ear.score < SEEN_SCORE / 2) return shoulder;
  return { x: 0.7 * ear.x + 0.3 * shoulder.x, y: 0.7 * ear.y + 0.3 * shoulder.y };
}

const curlDeg = (body: Body) => elevationDeg(body.hip, upperBack(body));
const foldDeg = (body: Body) => angleDeg(upperBack(body), body.hip, body.knee);

const hasKneesUp = (body: Body) => above(body.knee, body.hip) > 0.1 * body.sizePx && kneeAngleDeg(body) < 140;

export const crunch: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'hip', 'knee'],
  framed: wholeBody,
  posture: [
    {
      name: 'the member has not got up',
      measure: ({ knee, hip, sizePx }) => above(knee, hip) / sizePx,
      min: -0.5,
    },
    {
      name: 'the member is on their back',
      unless: hasKneesUp,
      measure: faceUp,
      min: 0.02,
    },
  ],
  start: [
    { name: 'the member lies back', measure: torsoElevationDeg, min: -30, max: 45 },
    {
      name: 'away from the feet',
      measure: ({ shoulder, hip, ankle }) => angleDeg(shoulder, hip, ankle),
      min: 85,
    },
    {
      name: 'and across the picture',
      measure: ({ shoulder, hip, sizePx }) => across(shoulder, hip) / sizePx,
      min: 0.45,
      hint: 'turn_sideways',
    },
  ],
  level: curlDeg,
  depth: (level, rest) => (level - rest) / FULL_CURL_DEG,
  returnShare: 0.45,
  smoothingMs: 70,
  maxDepthPerSecond: 15,
  restFadeMs: 20_000,
  movement: [
    humanPace(400),
    {
      name: 'the member lies back the way they came',
      measure: ({ start, end }) => (end.shoulder.x - end.hip.x) / (start.shoulder.x - start.hip.x),
      min: 0,
    },
    {
      name: 'the shoulders rise, rather than the hips sink',
      measure: (rep) => sink(rep, 'shoulder') / (sink(rep, 'shoulder') - sink(rep, 'hip')),
      min: 0.4,
    },
    {
      name: 'the shoulders leave the floor, not just the head',
      measure: (rep) => atPeak(rep, torsoElevationDeg) - torsoElevationDeg(rep.start),
      min: 6,
      hint: 'curl_higher',
    },
    {
      name: 'the body folds, rather than the picture turns',
      measure: (rep) => foldDeg(rep.start) - atPeak(rep, foldDeg),
      min: 5,
      hint: 'steady_phone',
    },
    {
      name: 'with straight legs, it is a whole sit-up',
      unless: ({ start }) => hasKneesUp(start),
      measure: (rep) => foldDeg(rep.start) - atPeak(rep, foldDeg),
      min: 25,
    },
  ],
  hints: { tooShallow: () => 'curl_higher', notReturned: 'go_lower' },
};
