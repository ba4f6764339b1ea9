import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Pressable, View } from 'react-native';

import { Insignia } from '@/components/ladder/insignia/Insignia';
import { counted, dateText, dayText, effortTo, xpText } from '@/components/ladder/wording';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { rankIndexOf, RANKS, rungOf, type Rank } from '@/lib/rules/ranks';
import type { Tally } from '@/lib/rules/tally';
import { classes } from '@/lib/theme/classes';
import type { IsoDate } from '@/types/records';

/** The marks inside a rank, filled as they are passed. */
function Marks({ rank, totalXp }: { rank: Rank; totalXp: number }) {
  const { next, marksXp } = rungOf(rank.xp);
  if (!next || marksXp.length === 0) return null;
  const passed = marksXp.filter((xp) => xp <= totalXp).length;
  return (
    <View
      role="img"
      aria-label={`${passed} of ${counted(marksXp.length, 'mark')}`}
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

function storyOf(tally: Tally, rankIndex: number): string {
  const effort = effortTo(tally, rankIndex);
  const before = effortTo(tally, rankIndex - 1);
  const date = dateText(effort?.date ?? tally.startedOn, 'EEEE d MMMM yyyy');
  if (!effort || !before) return `You joined on ${date}.`;
  const cost = (days: number, reps: number) => `${counted(days, 'day')} and ${counted(reps, 'rep')}`;
  const story = `Reached on ${date}, after ${cost(effort.days, effort.reps)}.`;
  if (rankIndex === 1) return story;
  const step = cost(effort.days - before.days, effort.reps - before.reps);
  return `${story} The step from ${RANKS[rankIndex - 1]?.name} took ${step}.`;
}

interface Props {
  rank: Rank;
  tally: Tally;
  /** When it was reached, or is expected. Null when it is out of sight at the member's pace. */
  date: IsoDate | null;
  open: boolean;
  onToggle: () => void;
}

const ROW = 'min-h-[56px] flex-row items-center gap-[12px] p-[8px]';

export function RankRow({ rank, tally, date, open, onToggle }: Props) {
  const { totalXp } = tally;
  const rankIndex = rankIndexOf(rank.xp);
  const reached = rank.xp <= totalXp;
  const current = rankIndex === rankIndexOf(totalXp);
  const expected = date === tally.date ? 'today' : date && `around ${dayText(date, tally.date)}`;

  const summary = (
    <>
      <Insignia rankIndex={rankIndex} size={40} unearned={!reached} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="label" tone={current ? 'accent' : 'plain'} className="shrink">
            {rank.name}
          </Text>
          <Marks rank={rank} totalXp={totalXp} />
        </View>
        <Text variant="small" tone="subtle">
          {reached
            ? `${current ? 'Your rank, from ' : ''}${xpText(rank.xp)}`
            : `${xpText(rank.xp - totalXp)} to go${expected ? `, ${expected}` : ''}`}
        </Text>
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
        <Icon of={open ? ChevronUp : ChevronDown} color="subtle" />
      </Pressable>
      {open && (
        <Text variant="small" className="pb-3 pl-[60px] pr-[8px]">
          {storyOf(tally, rankIndex)}
        </Text>
      )}
    </View>
  );
}
