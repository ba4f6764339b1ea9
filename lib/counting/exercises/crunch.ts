import { SEEN_SCORE, type Body } from '../body';
import { above, across, angleDeg, distance, type Point } from '../geometry';
import type { RepRule } from '../rule';
import {
  atPeak,
  extent,
  helpedBy,
  kneeAngleDeg,
  sink,
  SHOULDERS_TO_KNEES,
  torsoElevationDeg,
} from './measures';

/** A crunch lifts the upper body by 15° to 35°, a sit-up by 70° or more. */
const FULL_CURL_DEG = 11;
const FULL_FOLD_DEG = 12.5;
const BACK_PER_SHOULDERS = 1.75;

/** The back curls, so the head rises further than the shoulders. This point is at the neck. */
function neck({ ear, shoulder }: Body): Point {
  if (ear.score < SEEN_SCORE / 2) return shoulder;
  return { x: 0.7 * ear.x + 0.3 * shoulder.x, y: 0.7 * ear.y + 0.3 * shoulder.y };
}

/** From an angle the back looks shorter, and so steeper, by as much as the shoulders look wider. */
function curlDeg(body: Body, start: Body): number {
  const hiddenPx = BACK_PER_SHOULDERS * across(start.sides[0].shoulder, start.sides[1].shoulder);
  const backPx = Math.hypot(distance(neck(start), start.hip), hiddenPx);
  return (Math.asin(Math.max(-1, Math.min(1, above(neck(body), body.hip) / backPx))) * 180) / Math.PI;
}

const foldDeg = (body: Body) => angleDeg(neck(body), body.hip, body.knee);

/** From above the curl looks small, and the angle at the hips makes up for it. */
const depth = (body: Body, start: Body) =>
  helpedBy(
    (curlDeg(body, start) - curlDeg(start, start)) / FULL_CURL_DEG,
    (foldDeg(start) - foldDeg(body)) / FULL_FOLD_DEG,
  );

const hasKneesUp = (body: Body) => above(body.knee, body.hip) > 0.1 * body.sizePx && kneeAngleDeg(body) < 140;

/** How far the nose is from the spine's line toward the ceiling or, once sitting, the feet. Negative face down. */
function faceUp({ nose, ear, hip, ankle, torsoPx }: Body): number {
  const cross = (ear.x - hip.x) * (nose.y - hip.y) - (ear.y - hip.y) * (nose.x - hip.x);
  return (Math.sign(ankle.x - hip.x) * cross) / distance(hip, ear) / torsoPx;
}

export const crunch: RepRule = {
  kind: 'reps',
  tracked: SHOULDERS_TO_KNEES,
  framed: () => SHOULDERS_TO_KNEES,
  start: [
    { name: 'the member lies back', measure: torsoElevationDeg, min: -35, max: 50 },
    { name: 'on the floor', measure: ({ knee, hip, sizePx }) => above(knee, hip) / sizePx, min: -0.4 },
    { name: 'face up', unless: hasKneesUp, measure: faceUp, min: 0.02 },
    {
      name: 'and across the picture',
      measure: ({ shoulder, hip, sizePx }) => across(shoulder, hip) / sizePx,
      min: 0.4,
      hint: 'turn_sideways',
    },
  ],
  depth,
  returnShare: 0.45,
  maxSpike: { still: 2, moving: 6 },
  movement: [
    {
      name: 'the shoulders rise, rather than the head alone or the hips sinking',
      measure: (rep) => -sink(rep, 'shoulder') / rep.start.sizePx / extent(rep),
      min: 0.06,
      hint: 'curl_higher',
    },
    {
      name: 'the body folds, rather than the picture turns',
      // With straight legs only a whole sit-up tells it from a push-up, or from looking up while face down.
      measure: (rep) =>
        (foldDeg(rep.start) - atPeak(rep, foldDeg)) / (hasKneesUp(rep.start) ? 1 : 5) / extent(rep),
      min: 4,
      hint: 'curl_higher',
    },
  ],
  tooShallow: 'curl_higher',
};
