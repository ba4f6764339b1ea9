import { breadth, type Part } from '../body';
import { above, across } from '../geometry';
import type { HoldRule } from '../rule';

const ARMS_AND_HIPS: Part[] = ['shoulder', 'elbow', 'hip'];
const DOWN_TO_THE_KNEES: Part[] = [...ARMS_AND_HIPS, 'knee'];

export const plank: HoldRule = {
  kind: 'hold',
  tracked: DOWN_TO_THE_KNEES,
  framed: (body) => (breadth(body) > 0.6 ? ARMS_AND_HIPS : DOWN_TO_THE_KNEES),
  posture: 'plank',
  minEvidence: 1.8,
  risesFrom: 'lying',
  hints: { lying: 'hips_up', kneeling: 'knees_back', piked: 'hips_in_line' },
  betterView({ shoulder, hip, sides, sizePx }) {
    if (across(shoulder, hip) < 0.6 * sizePx) return 'turn_sideways';
    // Only from above is one shoulder higher in the picture than the other.
    return Math.abs(above(sides[0].shoulder, sides[1].shoulder)) > 0.2 * sizePx ? 'lower_phone' : null;
  },
};
