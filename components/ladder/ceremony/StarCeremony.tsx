import { Text } from '@/components/ui/Text';
import { daysBetween } from '@/lib/rules/time/dates';
import { MASTER_INDEX, xpOfStar } from '@/lib/rules/ladder/ranks';
import { totalReps } from '@/lib/rules/history/stats';
import { formatOrdinal, formatXp, pluralize } from '@/lib/utils/format';

import { Insignia } from '../insignia/Insignia';
import { METALS } from '../insignia/metals';
import { starPicture } from '../picture/pictures';
import { Ceremony, type CeremonyProps } from './Ceremony';
import { INSIGNIA_PX, LANDING_MS, Unveiling } from './Unveiling';

export function StarCeremony({ star, stats, onClose }: CeremonyProps & { star: number }) {
  const scene = (
    <Unveiling
      glow={METALS.gold.light}
      before={<Insignia rankIndex={MASTER_INDEX} stars={star - 1} size={INSIGNIA_PX} />}
      after={<Insignia rankIndex={MASTER_INDEX} stars={star} size={INSIGNIA_PX} />}
    />
  );
  const days = daysBetween(stats.startedOn, stats.date) + 1;
  return (
    <Ceremony
      scene={scene}
      landingMs={LANDING_MS}
      lead="You earned your"
      title={`${formatOrdinal(star)} star`}
      picture={starPicture(stats, star)}
      onClose={onClose}
    >
      <Text tone="muted" className="text-center">
        {pluralize(days, 'day')}, {pluralize(stats.missions, 'mission')} and{' '}
        {pluralize(totalReps(stats.totals), 'rep')} so far.
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        Next: your {formatOrdinal(star + 1)} star at {formatXp(xpOfStar(star + 1))}
      </Text>
    </Ceremony>
  );
}
