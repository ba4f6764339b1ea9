import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Pressable, View } from 'react-native';

import { Insignia } from '@/components/ladder/insignia/Insignia';
import { formatDay, formatNumber, formatXp, pluralize } from '@/lib/utils/format';
import { effortTo } from '@/components/ladder/wording';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { rankIndexOf, RANKS, rankSpanOf, type Rank } from '@/lib/rules/ranks';
import type { Stats } from '@/lib/rules/stats';
import { classes } from '@/lib/theme/classes';
import type { IsoDate } from '@/types/records';

/** The marks inside a rank, filled as they are passed. */
function Marks({ rank, totalXp }: { rank: Rank; totalXp: number }) {
  const { next, marksXp } = rankSpanOf(rank.xp);
  if (!next || marksXp.length === 0) return null;
  const passed = marksXp.filter((xp) => xp <= totalXp).length;
  return (
    <View
      role="img"
      aria-label={`${passed} of ${pluralize(marksXp.length, 'mark')}`}
      className="flex-row gap-[6px]"
    >
      {marksXp.map((xp, i) => (
        <View
          key={xp}
          className={classes('h-[7px] w-[7px] rotate-45', i < passed ? 'bg-accent' : 'border border-outline')}
        />
      ))}
    </View>
  );
}

function Fact({ name, value }: { name: string; value: string }) {
  return (
    <View accessible className="shrink">
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text className="font-semibold tabular-nums">{value}</Text>
    </View>
  );
}

/** When a rank was reached and what it took, since sign-up and since the rank before. */
function Story({ stats, rankIndex }: { stats: Stats; rankIndex: number }) {
  const effort = effortTo(stats, rankIndex);
  const before = effortTo(stats, rankIndex - 1);
  if (!effort) return null;
  return (
    <View className="gap-1 pb-3 pl-[60px] pr-[8px]">
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        <Fact name={before ? 'Reached' : 'Joined'} value={formatDay(effort.date, stats.date)} />
        {before && <Fact name="Days" value={formatNumber(effort.days)} />}
        {before && <Fact name="Reps" value={formatNumber(effort.reps)} />}
      </View>
      {before && rankIndex > 1 && (
        <Text variant="small" tone="muted">
          {pluralize(effort.days - before.days, 'day')} and {pluralize(effort.reps - before.reps, 'rep')} of
          them as {RANKS[rankIndex - 1]?.name}
        </Text>
      )}
    </View>
  );
}

interface Props {
  rank: Rank;
  stats: Stats;
  /** When it was reached, or is expected. Null when it is out of sight at the member's pace. */
  date: IsoDate | null;
  open: boolean;
  onToggle: () => void;
}

const ROW = 'min-h-[56px] flex-row flex-wrap items-center gap-x-[12px] p-[8px]';

export function RankRow({ rank, stats, date, open, onToggle }: Props) {
  const { totalXp } = stats;
  const rankIndex = rankIndexOf(rank.xp);
  const reached = rank.xp <= totalXp;
  const current = rankIndex === rankIndexOf(totalXp);
  const expected =
    date === stats.date ? 'within reach today' : date && `around ${formatDay(date, stats.date)}`;

  const summary = (
    <>
      <Insignia rankIndex={rankIndex} size={40} unearned={!reached} />
      <View className="shrink grow basis-28 flex-row items-center gap-[4px]">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="label" tone={current ? 'accent' : 'plain'} className="shrink">
              {rank.name}
            </Text>
            <Marks rank={rank} totalXp={totalXp} />
          </View>
          <Text variant="small" tone="muted">
            {reached
              ? `${current ? 'Your rank, from ' : ''}${formatXp(rank.xp)}`
              : `${formatXp(rank.xp - totalXp)} to go${expected ? `, ${expected}` : ''}`}
          </Text>
        </View>
        {reached && <Icon of={open ? ChevronUp : ChevronDown} color="muted-foreground" />}
      </View>
    </>
  );

  if (!reached) {
    return (
      <View accessible role="listitem" className={ROW}>
        {summary}
      </View>
    );
  }
  return (
    <View role="listitem" className={classes('rounded-lg', current && 'bg-accent-soft')}>
      <Pressable role="button" aria-expanded={open} onPress={onToggle} className={`${ROW} active:opacity-60`}>
        {summary}
      </Pressable>
      {open && <Story stats={stats} rankIndex={rankIndex} />}
    </View>
  );
}
