import type { ExerciseId } from '@/types/exercise';

import type { Rule } from '../rule';
import { breathing } from './breathing';
import { crunch } from './crunch';
import { jumpingJack } from './jumping-jack';
import { mountainClimber } from './mountain-climber';
import { plank } from './plank';
import { pushup } from './pushup';
import { shadowBoxing } from './shadow-boxing';
import { squat } from './squat';
import { wallSit } from './wall-sit';

export const RULES: Record<ExerciseId, Rule> = {
  squat,
  pushup,
  jumping_jack: jumpingJack,
  breathing,
  crunch,
  plank,
  mountain_climber: mountainClimber,
  wall_sit: wallSit,
  shadow_boxing: shadowBoxing,
};
