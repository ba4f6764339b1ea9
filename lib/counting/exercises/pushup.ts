import { SEEN_SCORE, seenSides, type Body, type Part } from '../body';
import { aboveLine, across, angleDeg, distance, elevationDeg, type Point } from '../geometry';
import { least, mean, most } from '../maths';
import type { Rep, RepRule } from '../rule';
import { atPeak, elbowAngleDeg, handsOverFloor, helpedBy, hipAngleDeg, isHeadOn } from './measures';

/** The share of their distance from the hands that the shoulders give up: an elbow angle of about 100°. */
const FULL_DROP = 0.28;
/** How far the elbows close at the same depth. */
const FULL_BEND_DEG = 65;

const ARMS: Part[] = ['shoulder', 'wrist'];
const ARMS_AND_HIPS: Part[] = ['shoulder', 'wrist', 'hip'];

const spanPx = ({ shoulder, wrist }: Body) => distance(shoulder, wrist);
const armPx = ({ shoulder, elbow, wrist }: Body) => distance(shoulder, elbow) + distance(elbow, wrist);

/**
 * How far `point` is from `origin` along the arms as they were at the `start`, in arm's lengths. That is a height
 * over the floor, or a distance from a wall or a counter.
 */
function alongArms(start: Body, origin: Point, point: Point): number {
  const { shoulder, wrist } = start;
  const dot = (point.x - origin.x) * (shoulder.x - wrist.x) + (point.y - origin.y) * (shoulder.y - wrist.y);
  return dot / spanPx(start) ** 2;
}

function drop(body: Body, start: Body): number {
  // A body that has shrunk in the picture is only further away.
  const scale = Math.min(1, (1.1 * body.sizePx) / start.sizePx);
  return 1 - alongArms(start, body.wrist, body.shoulder) / scale;
}

const elbowsDeg = (body: Body) => mean(seenSides(body, 'elbow', 'wrist'), elbowAngleDeg);

/** From above the drop looks small, and the elbows' angle makes up for it. Side-on they may hide their bend. */
const depth = (body: Body, start: Body) =>
  helpedBy(drop(body, start) / FULL_DROP, (elbowsDeg(start) - elbowsDeg(body)) / FULL_BEND_DEG);

/** How far a joint goes toward the floor or the wall, as a share of what the arms give. */
const travel = (rep: Rep, part: Part) =>
  atPeak(rep, (body) => alongArms(rep.start, body[part], rep.start[part])) / (rep.depth * FULL_DROP);

const isOnTheFloor = (body: Body) => handsOverFloor(body) < 0.3;

/** How far from upright the body leans toward the hands. */
function leanDeg({ shoulder, hip, knee, wrist }: Body): number {
  const base = knee.score < SEEN_SCORE ? hip : knee;
  return Math.sign((wrist.x - hip.x) * (shoulder.x - base.x)) * (90 - elevationDeg(base, shoulder));
}

export const pushup: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'elbow', 'wrist', 'hip'],
  framed: (body) => (isHeadOn(body) ? ARMS : ARMS_AND_HIPS),
  planted: ['wrist'],
  start: [
    { name: 'the arms are nearly straight', measure: (body) => spanPx(body) / armPx(body), min: 0.8 },
    { name: 'they hold the chest well clear', measure: (body) => spanPx(body) / body.sizePx, min: 0.45 },
    {
      name: 'the hands are not overhead',
      measure: ({ shoulder, wrist }) => elevationDeg(shoulder, wrist),
      max: 25,
    },
    { name: 'the body leans on the hands', unless: isOnTheFloor, measure: leanDeg, min: 4 },
    {
      name: 'the arms are out in front of it',
      unless: isOnTheFloor,
      measure: ({ hip, shoulder, wrist }) => angleDeg(hip, shoulder, wrist),
      min: 40,
    },
  ],
  depth,
  returnShare: 0.45,
  maxSpike: { still: 3, moving: 9 },
  opening: [
    {
      name: 'the member is not walking',
      measure: ({ start, end }) => across(start.hip, end.hip) / start.sizePx,
      max: 0.6,
    },
  ],
  movement: [
    {
      name: 'the shoulders go to the hands, rather than the hands to them',
      measure: (rep) => travel(rep, 'shoulder'),
      min: 0.28,
    },
    {
      name: 'the hands stay where they are',
      measure: (rep) =>
        least([rep.start, rep.end], (end) => atPeak(rep, ({ wrist }) => distance(wrist, end.wrist))) /
        spanPx(rep.start),
      max: 0.8,
    },
    {
      name: 'the arms shorten, rather than the picture turns',
      unless: (rep) => elbowsDeg(rep.start) - atPeak(rep, elbowsDeg) > FULL_BEND_DEG / 2,
      measure: (rep) => atPeak(rep, spanPx) / spanPx(rep.start),
      max: 0.97,
      hint: 'go_lower',
    },
    {
      name: 'the body is stretched out, not crouching or on all fours',
      unless: ({ start }) => isHeadOn(start) || start.knee.score < SEEN_SCORE,
      // Off the floor it must be straighter, or a squat with the arms forward would pass.
      measure: (rep) => atPeak(rep, hipAngleDeg) - (isOnTheFloor(rep.start) ? 0 : 25),
      min: 105,
      hint: 'knees_back',
    },
    {
      name: 'the hips are off the floor',
      unless: ({ start }) => isHeadOn(start) || !isOnTheFloor(start),
      measure: ({ start, end }) =>
        most([start, end], ({ hip, wrist, knee }) => aboveLine(hip, wrist, knee)) / spanPx(start),
      min: 0.12,
      hint: 'hips_up',
    },
  ],
  form: [
    {
      name: 'the body is in line',
      unless: ({ start }) => start.knee.score < SEEN_SCORE || start.shouldersPx > 0.4 * start.torsoPx,
      measure: (rep) => atPeak(rep, hipAngleDeg),
      min: 145,
      hint: 'hips_in_line',
    },
  ],
  tooShallow: 'go_lower',
};
