import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';

import { MEDAL } from './insignia/designs';
import { Metalwork } from './insignia/Insignia';

/** By the first word of a badge's id. */
const ICONS: Record<string, LucideIcon> = {
  missions: Target,
  streak: Flame,
  pushups: EXERCISE_ICONS.pushup,
  squats: EXERCISE_ICONS.squat,
  jacks: EXERCISE_ICONS.jumping_jack,
  breaths: EXERCISE_ICONS.breathing,
  plank: EXERCISE_ICONS.plank,
  rank: ChevronsUp,
  full: CalendarCheck,
  comeback: Sunrise,
  difficulty: Gauge,
  all: Grid3x3,
};

export function BadgeMedal({ badgeId, earned = true }: { badgeId: string; earned?: boolean }) {
  const [family = ''] = badgeId.split('-');
  return (
    <View>
      <Metalwork pieces={MEDAL} size={56} unearned={!earned} />
      <View className="absolute inset-0 items-center justify-center">
        <Icon of={ICONS[family] ?? Trophy} color={earned ? 'white' : 'subtle'} size={22} />
      </View>
    </View>
  );
}
