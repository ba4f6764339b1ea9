import { breadth, SEEN_SCORE, seenSides, type Body, type Side } from '../body';
import { above, across } from '../geometry';
import { least, most, range } from '../maths';
import type { RepRule } from '../rule';
import { atPeak, elbowAngleDeg, upperBody, upright } from './measures';

/** In torsos from the shoulders. A straight arm reaches about 1.1. */
const FULL_REACH = 0.78;
const MIN_TRAVEL = 0.23;

/** From an angle one shoulder is ahead of the other, so the arm gets the better of two starting points. */
const reach = (body: Body, { wrist, shoulder }: Side) =>
  Math.max(across(wrist, body.shoulder), across(wrist, shoulder)) / body.torsoPx;
const elbowDrop = (body: Body, { shoulder, elbow }: Side) => above(shoulder, elbow) / body.torsoPx;
const handLift = (body: Body, { wrist }: Side) => above(wrist, body.shoulder) / body.torsoPx;
const arms = (body: Body) => body.sides.filter(({ wrist }) => wrist.score >= 0.15);
const leadIndex = (body: Body) => (reach(body, body.sides[0]) >= reach(body, body.sides[1]) ? 0 : 1);
const lead = (body: Body) => body.sides[leadIndex(body)];
const guard = (body: Body) => body.sides[leadIndex(body) ? 0 : 1];
const longestReach = (body: Body) => most(arms(body), (arm) => reach(body, arm));

/** Follows whichever wrist is farther out, since the model swaps the arms as they cross. */
export const shadowBoxing: RepRule = {
  kind: 'reps',
  tracked: ['shoulder', 'elbow', 'wrist', 'hip'],
  framed: upperBody,
  start: [
    upright(55),
    {
      name: 'the member is not sitting up from the floor',
      unless: ({ knee }) => knee.score < SEEN_SCORE,
      measure: ({ hip, knee, torsoPx }) => above(hip, knee) / torsoPx,
      min: -0.15,
    },
    {
      name: 'a fist is up',
      measure: (body) => most(seenSides(body, 'wrist'), (arm) => handLift(body, arm)),
      min: -0.5,
      max: 0.65,
    },
    { name: 'the fists are pulled in', measure: longestReach, max: 0.85 },
  ],
  depth: (body, start) =>
    (longestReach(body) - longestReach(start)) / Math.max(FULL_REACH - longestReach(start), MIN_TRAVEL),
  returnShare: 0.55,
  maxSpike: { still: 14, moving: Infinity },
  countsOnArrival: true,
  movement: [
    {
      name: 'the fist is seen',
      measure: (rep) => most(rep.peak, (body) => lead(body).wrist.score),
      min: 0.22,
      margin: 0.1,
      hint: 'turn_sideways',
    },
    {
      name: 'the fist travels level, at about shoulder height',
      measure: ({ frames }) => most(frames, (body) => Math.abs(handLift(body, lead(body)))),
      max: 0.7,
      margin: 0.15,
    },
    {
      name: 'the arm straightens',
      measure: (rep) => most(rep.peak, (body) => elbowAngleDeg(lead(body))),
      min: 115,
      margin: 15,
      hint: 'punch_further',
    },
    {
      name: 'its elbow comes up',
      measure: (rep) => least(rep.peak, (body) => elbowDrop(body, lead(body))),
      min: -0.5,
      max: 0.41,
      margin: 0.14,
      hint: 'punch_further',
    },

    {
      name: 'the other fist stays back, unlike a clap or a push',
      measure: (rep) => least(rep.peak, (body) => reach(body, guard(body)) / reach(body, lead(body))),
      max: 0.85,
      margin: 0.12,
    },
    {
      name: 'it stays up, unlike a wave',
      unless: (rep) => atPeak(rep, (body) => guard(body).wrist.score) < SEEN_SCORE,
      measure: (rep) => atPeak(rep, (body) => handLift(body, guard(body))),
      min: -0.75,
      margin: 0.15,
    },
    {
      name: 'the member stays standing',
      measure: ({ frames, start }) => range([start, ...frames], ({ hip }) => hip.y) / start.torsoPx,
      max: 0.4,
      margin: 0.15,
    },
    {
      name: 'the fist comes straight back',
      measure: ({ peak }) => range(peak, ({ timeMs }) => timeMs),
      max: 2500,
      margin: 1000,
      hint: 'come_up',
    },
  ],
  tooShallow: (body) => (breadth(body) > 0.6 ? 'turn_sideways' : 'punch_further'),
};
