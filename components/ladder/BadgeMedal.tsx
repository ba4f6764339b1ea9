import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { RANKS } from '@/lib/rules/ranks';

import { MEDAL } from './insignia/designs';
import { Insignia, Metalwork } from './insignia/Insignia';

const MEDAL_PX = 56;

/** By the first word of a badge's id. */
const ICONS: Record<string, LucideIcon> = {
  missions: Target,
  streak: Flame,
  pushups: EXERCISE_ICONS.pushup,
  squats: EXERCISE_ICONS.squat,
  jacks: EXERCISE_ICONS.jumping_jack,
  breaths: EXERCISE_ICONS.breathing,
  plank: EXERCISE_ICONS.plank,
  full: CalendarCheck,
  comeback: Sunrise,
  difficulty: Gauge,
  all: Grid3x3,
};

export function BadgeMedal({ badgeId, earned = true }: { badgeId: string; earned?: boolean }) {
  const rankIndex = RANKS.findIndex(({ name }) => badgeId === `rank-${name.toLowerCase()}`);
  if (rankIndex >= 0) return <Insignia rankIndex={rankIndex} size={MEDAL_PX} unearned={!earned} />;

  const [family = ''] = badgeId.split('-');
  return (
    <View>
      <Metalwork pieces={MEDAL} size={MEDAL_PX} unearned={!earned} />
      <View className="absolute inset-0 items-center justify-center">
        <Icon
          of={ICONS[family] ?? Trophy}
          color={earned ? 'primary-foreground' : 'muted-foreground'}
          size={22}
        />
      </View>
    </View>
  );
}
