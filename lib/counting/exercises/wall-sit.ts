import type { HoldRule } from '../rule';
import { wholeBody } from './measures';

export const wallSit: HoldRule = {
  kind: 'hold',
  tracked: ['shoulder', 'hip', 'knee', 'ankle'],
  framed: wholeBody,
  posture: 'wall_sit',
  minEvidence: -0.2,
  hints: { standing: 'go_lower', crouching: 'come_up', leaning: 'chest_up' },
};
