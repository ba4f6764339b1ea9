import { SEEN_SCORE, type Body } from '../body';
import { above, angleDeg, elevationDeg } from '../geometry';
import type { RepRule } from '../rule';
import { atPeak, humanPace, sink, torsoElevationDeg, wholeBody } from './measures';

/** A crunch lifts the upper body by 15° to 35°, a sit-up by 70° or more. */
const FULL_CURL_DEG = 12;

/** The back curls, so the head rises further than the shoulders. Together they are steadier than either. */
function upperBack({ ear, shoulder }: Body) {
  return ear.score >= SEEN_SCORE / 2
    ? { x: (ear.x + shoulder.x) / 2, y: (ear.y + shoulder.y) / 2 }
    : shoulder;
}

const curlDeg = (body: Body) => elevationDeg(body.hip, upperBack(body));
const foldDeg = (body: Body) => angleDeg(upperBack(body), body.hip, body.knee);

export const crunch: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'hip', 'knee'],
  framed: wholeBody,
  posture: [
    { name: 'the knees are up', measure: (body) => above(body.knee, body.hip) / body.sizePx, min: 0.1 },
  ],
  start: [{ name: 'the member lies back', measure: torsoElevationDeg, min: -30, max: 42 }],
  level: curlDeg,
  depth: (level, rest) => (level - rest) / FULL_CURL_DEG,
  returnShare: 0.45,
  smoothingMs: 70,
  maxDepthPerSecond: 15,
  restFadeMs: 10_000,
  movement: [
    humanPace(400),
    {
      name: 'the shoulders rise, rather than the hips sink',
      measure: (rep) => sink(rep, 'shoulder') / (sink(rep, 'shoulder') - sink(rep, 'hip')),
      min: 0.5,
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
  ],
  hints: { tooShallow: 'curl_higher', notReturned: 'go_lower' },
};
