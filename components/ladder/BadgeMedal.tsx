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
import type { Badge } from '@/lib/rules/ladder/badges';
import { rankIndexOf } from '@/lib/rules/ladder/ranks';
import { formatNumber } from '@/lib/utils/format';

import { medal } from './insignia/designs';
import { Insignia, Metalwork, Plaque } from './insignia/Insignia';
import { METALS, type Metal } from './insignia/metals';

const ICONS: Record<Exclude<Badge['family'], 'rank'>, LucideIcon> = {
  missions: Target,
  streak: Flame,
  pushups: EXERCISE_ICONS.pushup,
  squats: EXERCISE_ICONS.squat,
  jacks: EXERCISE_ICONS.jumping_jack,
  breaths: EXERCISE_ICONS.breathing,
  plank: EXERCISE_ICONS.plank,
  week: CalendarCheck,
  comebacks: Sunrise,
  difficulty: Gauge,
  exercises: Grid3x3,
  challenges: Trophy,
  month: Trophy,
};

interface MedalProps {
  metal: Metal;
  icon: LucideIcon;
  label: string | null;
  size: number;
  unearned?: boolean;
}

export function Medal({ metal, icon, label, ...look }: MedalProps) {
  return (
    <View>
      <Metalwork pieces={medal(metal)} {...look} />
      <View className="absolute inset-0 items-center justify-center">
        <Icon
          of={icon}
          color={look.unearned ? 'muted-foreground' : 'primary-foreground'}
          size={look.size * 0.4}
        />
      </View>
      {label !== null && <Plaque label={label} metal={metal} {...look} />}
    </View>
  );
}

interface Props {
  badge: Badge;
  earned?: boolean;
  size?: number;
}

/** A badge in its own metal, with its number. A rank's badge is that rank's insignia. */
export function BadgeMedal({ badge: { family, goal, metal }, earned = true, size = 60 }: Props) {
  const look = { size, unearned: !earned };
  if (family === 'rank') return <Insignia rankIndex={rankIndexOf(goal)} {...look} />;
  return (
    <Medal
      metal={METALS[metal]}
      icon={ICONS[family]}
      label={goal > 1 ? formatNumber(goal) : null}
      {...look}
    />
  );
}
