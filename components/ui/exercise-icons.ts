import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Mountain from 'lucide-react-native/icons/mountain';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Redo from 'lucide-react-native/icons/redo';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';

import type { ExerciseId } from '@/types/exercise';

export const EXERCISE_ICONS: Record<ExerciseId, LucideIcon> = {
  squat: ArrowDownUp,
  pushup: BicepsFlexed,
  jumping_jack: PersonStanding,
  breathing: Wind,
  crunch: Redo,
  plank: Timer,
  mountain_climber: Mountain,
  wall_sit: Armchair,
  shadow_boxing: HandFist,
};
