import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Insignia } from '@/components/ladder/insignia/Insignia';
import { titleAt } from '@/components/ladder/wording';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { rankIndexOf, starsOf, type Rank } from '@/lib/rules/ranks';
import type { Stats } from '@/lib/rules/stats';
import { classes } from '@/lib/theme/classes';
import { formatDay, formatXp } from '@/lib/utils/format';
import type { IsoDate } from '@/types/records';

const unbroken = (words: string): string => words.replaceAll(' ', '\u00a0');

/** How far a rank ahead is. `date` is null when it is out of sight at the member's pace. */
export function distanceTo(rank: Rank, stats: Stats, date: IsoDate | null): string {
  const distance = `${formatXp(rank.xp - stats.totalXp)} to go`;
  if (date === null) return distance;
  if (date === stats.date) return `${distance}, within reach today`;
  return `${distance}, around ${unbroken(formatDay(date, stats.date))}`;
}

interface Props {
  rank: Rank;
  stats: Stats;
  date: IsoDate | null;
  onPress: () => void;
}

export function RankRow({ rank, stats, date, onPress }: Props) {
  const { totalXp } = stats;
  const rankIndex = rankIndexOf(rank.xp);
  const reached = rank.xp <= totalXp;
  const current = rankIndex === rankIndexOf(totalXp);
  return (
    <View role="listitem" className={classes('rounded-lg', current && 'bg-accent-soft')}>
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-[56px] flex-row flex-wrap items-center gap-x-3 p-2 active:opacity-60"
      >
        <Insignia
          rankIndex={rankIndex}
          stars={current ? starsOf(totalXp) : 0}
          size={40}
          unearned={!reached}
        />
        <View className="shrink grow basis-28 flex-row items-center gap-1">
          <View className="flex-1">
            <Text variant="label" tone={current ? 'accent' : 'plain'}>
              {current ? titleAt(totalXp) : rank.name}
            </Text>
            <Text variant="small" tone="muted">
              {reached
                ? `${current ? 'Your rank, from ' : ''}${formatXp(rank.xp)}`
                : distanceTo(rank, stats, date)}
            </Text>
          </View>
          <Icon of={ChevronRight} color="muted-foreground" />
        </View>
      </Pressable>
    </View>
  );
}
