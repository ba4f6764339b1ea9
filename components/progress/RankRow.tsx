import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Insignia } from '@/components/ladder/insignia/Insignia';
import { NextGoal } from '@/components/ladder/NextGoal';
import { distanceTo, titleAt } from '@/components/ladder/wording';
import { XpBar } from '@/components/ladder/XpBar';
import { Icon } from '@/components/ui/Icon';
import { OpeningPart } from '@/components/ui/ScrollColumn';
import { Text } from '@/components/ui/Text';
import { rankIndexOf, starsOf, type Rank } from '@/lib/rules/ladder/ranks';
import type { Today } from '@/lib/rules/today';
import { classes } from '@/lib/theme/classes';
import { formatXp } from '@/lib/utils/format';
import type { IsoDate } from '@/types/records';

interface Props {
  rank: Rank;
  today: Today;
  date: IsoDate | null;
  onPress: () => void;
}

/** A rung of the ladder. The member's own holds the bar to the next, and the ladder opens on it. */
export function RankRow({ rank, today, date, onPress }: Props) {
  const { totalXp } = today.stats;
  const rankIndex = rankIndexOf(rank.xp);
  const reached = rank.xp <= totalXp;
  const isOwn = rankIndex === rankIndexOf(totalXp);
  const detail = reached ? formatXp(rank.xp) : distanceTo(rank, today.stats, date);
  const button = (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[56px] flex-row flex-wrap items-center gap-x-3 p-2 active:opacity-60"
    >
      <Insignia rankIndex={rankIndex} stars={isOwn ? starsOf(totalXp) : 0} size={40} unearned={!reached} />
      <View className="shrink grow basis-28 flex-row items-center gap-1">
        <View className="flex-1">
          <Text
            variant="label"
            tone={isOwn ? 'accent' : 'plain'}
            className={classes(isOwn && 'text-lg font-bold')}
          >
            {isOwn ? titleAt(totalXp) : rank.name}
          </Text>
          <Text variant="small" tone="muted">
            {isOwn ? `Your rank, with ${formatXp(totalXp)}` : detail}
          </Text>
        </View>
        <Icon of={ChevronRight} color="muted-foreground" />
      </View>
    </Pressable>
  );
  if (!isOwn) return <View role="listitem">{button}</View>;
  return (
    <OpeningPart role="listitem" className="my-1 rounded-lg bg-accent-soft pt-1">
      {button}
      <View className="gap-2 px-3 pb-3 pt-1">
        <XpBar totalXp={totalXp} />
        <NextGoal today={today} />
      </View>
    </OpeningPart>
  );
}
