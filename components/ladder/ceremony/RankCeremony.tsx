import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RANKS } from '@/lib/rules/ladder/ranks';
import { usePalette } from '@/lib/theme/use-palette';
import { formatXp, pluralize } from '@/lib/utils/format';

import { Gifts } from '../Gifts';
import { Insignia } from '../insignia/Insignia';
import { promotionPicture } from '../picture/pictures';
import { effortTo } from '../wording';
import { Ceremony, type CeremonyProps } from './Ceremony';
import { INSIGNIA_PX, LANDING_MS, Unveiling } from './Unveiling';

/** Any promotion below Master. */
export function RankCeremony({ rankIndex, stats, onClose }: CeremonyProps & { rankIndex: number }) {
  const { accent } = usePalette();
  const { name } = RANKS[rankIndex] ?? RANKS[0];
  const next = RANKS[rankIndex + 1];
  const effort = effortTo(stats, rankIndex);
  const scene = (
    <Unveiling
      glow={accent}
      before={<Insignia rankIndex={rankIndex - 1} size={INSIGNIA_PX} />}
      after={<Insignia rankIndex={rankIndex} size={INSIGNIA_PX} />}
    />
  );
  return (
    <Ceremony
      scene={scene}
      landingMs={LANDING_MS}
      lead="Promoted to"
      title={name}
      picture={promotionPicture(stats, rankIndex)}
      onClose={onClose}
    >
      {effort && (
        <Text tone="muted" className="text-center">
          {pluralize(effort.days, 'day')} and {pluralize(effort.reps, 'rep')} got you here.
        </Text>
      )}
      <Gifts rankIndex={rankIndex} />
      <View className="mt-4 flex-row gap-[5px]">
        {RANKS.map((rank, index) => (
          <Insignia key={rank.name} rankIndex={index} size={24} unearned={index > rankIndex} />
        ))}
      </View>
      {next && (
        <Text variant="small" tone="muted" className="text-center">
          Next: {next.name} at {formatXp(next.xp)}
        </Text>
      )}
    </Ceremony>
  );
}
