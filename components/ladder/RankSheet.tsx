import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MASTER_INDEX, rankIndexOf, starsOf, type Rank } from '@/lib/rules/ladder/ranks';
import type { Today } from '@/lib/rules/today';
import { formatDay, formatNumber, formatXp } from '@/lib/utils/format';
import type { IsoDate } from '@/types/records';

import { Figure } from './Figure';
import { Gifts } from './Gifts';
import { Insignia } from './insignia/Insignia';
import { rankPicture } from './picture/pictures';
import { ShareButton } from './picture/ShareButton';
import { distanceTo, effortTo } from './wording';

interface Props {
  rank: Rank;
  today: Today;
  date: IsoDate | null;
  onClose: () => void;
}

/** A rank in colour, with what it brings, and what it took or still takes. */
export function RankSheet({ rank, today: { stats }, date, onClose }: Props) {
  const rankIndex = rankIndexOf(rank.xp);
  const effort = effortTo(stats, rankIndex);
  return (
    <Sheet title={rank.name} onClose={onClose}>
      <View className="items-center gap-3">
        <Insignia
          rankIndex={rankIndex}
          stars={rankIndex === MASTER_INDEX ? starsOf(stats.totalXp) : 0}
          size={144}
        />
        <Text tone="muted" className="text-center">
          {effort ? `From ${formatXp(rank.xp)}` : distanceTo(rank, stats, date)}
        </Text>
      </View>
      {effort && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-2 rounded-xl bg-muted p-3">
          <Figure name={rankIndex > 0 ? 'Reached' : 'Joined'} value={formatDay(effort.date, stats.date)} />
          {rankIndex > 0 && <Figure name="Days" value={formatNumber(effort.days)} />}
          {rankIndex > 0 && <Figure name="Reps" value={formatNumber(effort.reps)} />}
        </View>
      )}
      <Text variant="label" className="-mb-2">
        {effort ? 'What it brought' : 'What it brings'}
      </Text>
      <Gifts rankIndex={rankIndex} />
      <ShareButton picture={rankPicture(stats, rankIndex)} />
    </Sheet>
  );
}
