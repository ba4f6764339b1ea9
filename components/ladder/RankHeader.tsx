import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { rankIndexOf, RANKS, starsOf } from '@/lib/rules/ladder/ranks';
import { formatXp, pluralize } from '@/lib/utils/format';

import { Insignia } from './insignia/Insignia';
import { titleAt } from './wording';

export function RankHeader({ totalXp }: { totalXp: number }) {
  const rankIndex = rankIndexOf(totalXp);
  const stars = starsOf(totalXp);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Insignia rankIndex={rankIndex} stars={stars} size={52} />
      <View className="shrink grow basis-32">
        <Text variant="heading">{titleAt(totalXp)}</Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="small" tone="muted">
            {stars > 0 ? pluralize(stars, 'star') : `Rank ${rankIndex + 1} of ${RANKS.length}`}
          </Text>
          <Text variant="small" className="font-semibold tabular-nums">
            {formatXp(totalXp)}
          </Text>
        </View>
      </View>
    </View>
  );
}
