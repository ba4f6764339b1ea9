import type { LucideIcon } from 'lucide-react-native';

import { figureIcon } from '@/components/workout/figure/figure-icon';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

/** The figures of the demonstrations, as icons. They read best at 24 px or more. */
export const EXERCISE_ICONS = Object.fromEntries(EXERCISE_IDS.map((id) => [id, figureIcon(id)])) as Record<
  ExerciseId,
  LucideIcon
>;
