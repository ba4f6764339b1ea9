import { breadth, SEEN_SCORE, seenSides, type Body, type Side } from '../body';
import { above, across } from '../geometry';
import { least, most, range } from '../maths';
import type { RepRule } from '../rule';
import { atPeak, elbowAngleDeg, upperBody, upright, withoutStopping } from './measures';

/** In torsos from the shoulders. A straight arm reaches about 1.1. */
const FULL_REACH = 0.75;
const MIN_TRAVEL = 0.2;

/** From an angle one shoulder is ahead of the other, so the arm gets the better of two starting points. */
const reach = (body: Body, { wrist, shoulder }: Side) =>
  Math.max(across(wrist, body.shoulder), across(wrist, shoulder)) / body.torsoPx;
const handLift = (body: Body, { wrist }: Side) => above(wrist, body.shoulder) / body.torsoPx;
const arms = (body: Body) => body.sides.filter(({ wrist }) => wrist.score >= 0.15);
const leadIndex = (body: Body) => (reach(body, body.sides[0]) >= reach(body, body.sides[1]) ? 0 : 1);
const lead = (body: Body) => body.sides[leadIndex(body)];
const guard = (body: Body) => body.sides[leadIndex(body) ? 0 : 1];
/** 1 for a punch to the picture's right, -1 to its left. */
const heading = (body: Body) => Math.sign(lead(body).wrist.x - body.shoulder.x);

/** Tracks whichever wrist is farther out, since the model swaps the arms as they cross. */
export const shadowBoxing: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'wrist', 'hip'],
  framed: upperBody,
  posture: [
    upright(55),
    {
      name: 'the member is not sitting up from the floor',
      unless: ({ knee }) => knee.score < SEEN_SCORE,
      measure: ({ hip, knee, torsoPx }) => above(hip, knee) / torsoPx,
      min: -0.15,
    },
  ],
  start: [
    {
      name: 'a fist is up',
      measure: (body) => most(seenSides(body, 'wrist'), (arm) => handLift(body, arm)),
      min: -0.5,
      max: 0.65,
    },
    {
      name: 'an arm is bent',
      measure: (body) => least(seenSides(body, 'elbow', 'wrist'), elbowAngleDeg),
      max: 110,
    },
  ],
  level: (body) => most(arms(body), (arm) => reach(body, arm)),
  depth: (level, rest) => (level - rest) / Math.max(FULL_REACH - rest, MIN_TRAVEL),
  returnShare: 0.55,
  smoothingMs: 10,
  maxDepthPerSecond: 40,
  restFadeMs: 4000,
  movement: [
    withoutStopping(2500),
    {
      name: 'it goes out at shoulder height',
      measure: (rep) => atPeak(rep, (body) => handLift(body, lead(body))),
      min: -0.45,
      max: 0.55,
    },
    {
      name: 'the arms do not open to both sides',
      measure: (rep) =>
        atPeak(rep, (body) => (heading(body) * (body.shoulder.x - guard(body).wrist.x)) / body.torsoPx),
      max: 0.5,
    },
    {
      name: 'both fists start from the guard',
      measure: ({ start }) => least(seenSides(start, 'wrist'), (arm) => handLift(start, arm)),
      min: -0.75,
    },
    {
      name: 'the member stays standing',
      measure: ({ frames, start }) => range(frames, ({ hip }) => hip.y) / start.torsoPx,
      max: 0.4,
    },
  ],
  opening: [
    {
      name: 'the fists come back to the guard',
      measure: ({ end }) => least(seenSides(end, 'wrist'), (arm) => handLift(end, arm)),
      min: -0.75,
    },
    {
      name: 'the fist travels level, rather than swinging up from below',
      measure: ({ frames }) => least(frames, (body) => handLift(body, lead(body))),
      min: -0.65,
    },
    {
      name: 'it does not go out behind the head',
      measure: (rep) => atPeak(rep, (body) => (heading(body) * (body.nose.x - body.ear.x)) / body.torsoPx),
      min: -0.05,
    },
    {
      name: 'the arm straightens',
      measure: (rep) => most(rep.peak, (body) => elbowAngleDeg(lead(body))),
      min: 130,
      hint: 'punch_further',
    },
    {
      name: 'the other fist stays back',
      measure: (rep) => least(rep.peak, (body) => reach(body, guard(body)) / reach(body, lead(body))),
      max: 0.75,
    },
    {
      name: 'its elbow stays down, unlike a clap or a push',
      unless: (rep) => atPeak(rep, (body) => guard(body).elbow.score) < SEEN_SCORE,
      measure: (rep) =>
        most(rep.peak, (body) => above(guard(body).shoulder, guard(body).elbow) / body.torsoPx),
      min: 0.15,
    },
    {
      name: 'the other fist stays up',
      unless: (rep) => atPeak(rep, (body) => guard(body).wrist.score) < SEEN_SCORE,
      measure: (rep) => atPeak(rep, (body) => handLift(body, guard(body))),
      min: -0.75,
    },
    {
      name: 'with the elbows down',
      measure: ({ start }) =>
        least(seenSides(start, 'elbow'), ({ shoulder, elbow }) => above(shoulder, elbow)) / start.torsoPx,
      min: 0.15,
    },
  ],
  hints: {
    tooShallow: (body) => (breadth(body) > 0.6 ? 'turn_sideways' : 'punch_further'),
    notReturned: 'start_pose',
  },
};
