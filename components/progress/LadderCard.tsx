import { useState } from 'react';
import { View } from 'react-native';

import { RankSheet } from '@/components/ladder/RankSheet';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useRankDates } from '@/lib/hooks/use-forecast';
import { SHORTEST_PACE_DAYS } from '@/lib/rules/ladder/forecast';
import { MASTER_INDEX, RANKS, type Rank } from '@/lib/rules/ladder/ranks';
import type { Today } from '@/lib/rules/today';
import type { IsoDate } from '@/types/records';

import { RankRow } from './RankRow';

function footnote({ stats, progress }: Today, dates: (IsoDate | null)[]): string {
  if (progress.rankIndex === MASTER_INDEX) return 'You hold every rank. From here your XP earns stars.';
  if (stats.recent.length < SHORTEST_PACE_DAYS)
    return 'Dates assume about a mission a day, until you have a week of your own.';
  const pace = 'Dates follow your own pace over the last four weeks';
  return dates.includes(null) ? `${pace}, up to two years ahead.` : `${pace}.`;
}

export function LadderCard({ today }: { today: Today }) {
  const dates = useRankDates(today);
  const [open, setOpen] = useState<Rank | null>(null);
  const propsOf = (rank: Rank) => ({ rank, today, date: dates[RANKS.indexOf(rank)] ?? null });
  return (
    <Card>
      <View role="list" aria-label="Ranks" className="-m-2 mb-0">
        {RANKS.map((rank) => (
          <RankRow key={rank.name} {...propsOf(rank)} onPress={() => setOpen(rank)} />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {footnote(today, dates)}
      </Text>
      {open && <RankSheet {...propsOf(open)} onClose={() => setOpen(null)} />}
    </Card>
  );
}
