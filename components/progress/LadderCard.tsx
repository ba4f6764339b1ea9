import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useRankDates } from '@/lib/hooks/use-forecast';
import { RANKS } from '@/lib/rules/ranks';
import type { Today } from '@/lib/rules/today';

import { RankRow } from './RankRow';

export function LadderCard({ today }: { today: Today }) {
  const { tally, progress } = today;
  const dates = useRankDates(today);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Card title="Ranks">
      <View role="list" aria-label="Ranks" className="-mx-2">
        {RANKS.map((rank, index) => (
          <RankRow
            key={rank.name}
            rank={rank}
            tally={tally}
            date={dates[index] ?? null}
            open={index === openIndex}
            onToggle={() => setOpenIndex(index === openIndex ? null : index)}
          />
        ))}
      </View>
      <Text variant="small" tone="subtle">
        {progress.rankIndex === RANKS.length - 1
          ? 'You hold every rank. Your XP keeps counting.'
          : tally.recent.length === 0
            ? 'Dates ahead assume a mission every day, until you have a pace of your own.'
            : 'Dates ahead follow your own pace over the last four weeks.'}
      </Text>
    </Card>
  );
}
