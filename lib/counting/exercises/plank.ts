import { breadth, type Body, type Part } from '../body';
import { above, aboveLine, across, elevationDeg, type Point } from '../geometry';
import type { HoldRule } from '../rule';
import { handsOverFloor, isHeadOn } from './measures';

const ARMS_AND_HIPS: Part[] = ['shoulder', 'elbow', 'hip'];
const DOWN_TO_THE_KNEES: Part[] = [...ARMS_AND_HIPS, 'knee'];

/** The elbows, or with straight arms the hands. */
const support = ({ elbow, wrist }: Body): Point => (elevationDeg(wrist, elbow) > 50 ? wrist : elbow);

/** The body points so nearly at the camera that the picture has no line along it. */
const isEndOn = ({ shoulder, hip, sizePx }: Body) => across(shoulder, hip) < 0.35 * sizePx;

/** The hips' height as a share of the shoulders', over a floor that runs from the arms to the knees or feet. */
function sideClearance(body: Body): number {
  const front = support(body);
  const back = aboveLine(body.knee, front, body.ankle) < 0 ? body.knee : body.ankle;
  return aboveLine(body.hip, front, back) / aboveLine(body.shoulder, front, back);
}

/** Head-on the legs are guesses, so the floor is at the arms. Distance makes the hips look lower than they are. */
const frontClearance = (body: Body) =>
  0.2 + above(body.hip, support(body)) / above(body.shoulder, support(body));

function hipClearance(body: Body): number {
  if (isEndOn(body)) return frontClearance(body);
  return isHeadOn(body) ? Math.max(frontClearance(body), sideClearance(body)) : sideClearance(body);
}

export const plank: HoldRule = {
  kind: 'hold',
  tracked: DOWN_TO_THE_KNEES,
  framed: (body) => (breadth(body) > 0.6 ? ARMS_AND_HIPS : DOWN_TO_THE_KNEES),
  planted: ['elbow', 'wrist', 'ankle'],
  posture: [
    {
      name: 'the torso is level',
      measure: ({ shoulder, hip, sizePx }) => above(shoulder, hip) / sizePx,
      max: 0.85,
      margin: 0.1,
    },
    { name: 'the hands are on the floor', measure: handsOverFloor, max: 0.4, margin: 0.2 },
    {
      name: 'the upper arms prop the body up',
      measure: ({ elbow, shoulder, sizePx }) => above(shoulder, elbow) / sizePx,
      min: 0.36,
      margin: 0.08,
    },
    { name: 'the hips are off the floor', measure: hipClearance, min: 0.41, margin: 0.08, hint: 'hips_up' },
    {
      name: 'they are not high in the air',
      unless: isHeadOn,
      measure: sideClearance,
      max: 1.52,
      margin: 0.16,
      hint: 'hips_in_line',
    },
    {
      name: 'the knees are behind the hips, unlike all fours',
      // A turn toward the camera shortens the thighs and the torso alike.
      unless: (body) => isEndOn(body) || above(body.hip, body.knee) < 0.3 * body.sizePx,
      measure: ({ shoulder, hip, knee }) => (knee.x - hip.x) / (hip.x - shoulder.x),
      min: 0.3,
      margin: 0.12,
      hint: 'knees_back',
    },
  ],
};
