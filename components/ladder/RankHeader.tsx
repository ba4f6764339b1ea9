import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { rankIndexOf, RANKS, type Rank } from '@/lib/rules/ranks';

import { Insignia } from './insignia/Insignia';
import { formatXp } from '@/lib/utils/format';

export function RankHeader({ rank, totalXp }: { rank: Rank; totalXp: number }) {
  const rankIndex = rankIndexOf(rank.xp);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Insignia rankIndex={rankIndex} size={48} />
      <View className="shrink grow">
        <Text variant="heading">{rank.name}</Text>
        <Text variant="small" tone="muted">
          Rank {rankIndex + 1} of {RANKS.length}
        </Text>
      </View>
      <Text className="font-semibold tabular-nums">{formatXp(totalXp)}</Text>
    </View>
  );
}
