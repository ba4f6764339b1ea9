import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useRankDates } from '@/lib/hooks/use-forecast';
import { RANKS } from '@/lib/rules/ranks';
import type { Today } from '@/lib/rules/today';
import type { IsoDate } from '@/types/records';

import { RankRow } from './RankRow';

function footnote({ stats, progress }: Today, dates: (IsoDate | null)[]): string {
  if (progress.rankIndex === RANKS.length - 1) return 'You hold every rank, and your XP keeps counting.';
  if (stats.recent.length === 0) return 'Dates assume a mission a day, until you have a pace of your own.';
  const pace = 'Dates follow your own pace over the last four weeks';
  return dates.includes(null) ? `${pace}, up to two years ahead.` : `${pace}.`;
}

export function LadderCard({ today }: { today: Today }) {
  const { stats } = today;
  const dates = useRankDates(today);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Card title="Ranks">
      <View role="list" aria-label="Ranks" className="-mx-2">
        {RANKS.map((rank, index) => (
          <RankRow
            key={rank.name}
            rank={rank}
            stats={stats}
            date={dates[index] ?? null}
            open={index === openIndex}
            onToggle={() => setOpenIndex(index === openIndex ? null : index)}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        Diamonds are the marks inside a rank. {footnote(today, dates)}
      </Text>
    </Card>
  );
}
