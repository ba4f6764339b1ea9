import { usePathname } from 'expo-router';
import { Modal } from 'react-native';

import { useCelebrate, useToday } from '@/lib/hooks/use-today';

import { Ceremony } from './Ceremony';

/**
 * Holds the ceremonies that are due, lowest rank first. One is saved as seen only when the member closes
 * it, so a kill never loses it. If that save fails it steps aside until the next launch.
 */
export function Promotions() {
  const { uncelebratedRanks, stats } = useToday();
  const celebrate = useCelebrate();
  const [rankIndex] = uncelebratedRanks;
  if (rankIndex === undefined || celebrate.isError) return null;

  const close = () => celebrate.mutate(rankIndex);
  return (
    <Modal
      aria-label="Promotion"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
    >
      <Ceremony key={rankIndex} rankIndex={rankIndex} stats={stats} onClose={close} />
    </Modal>
  );
}

/** A workout is never interrupted, and Mission complete holds its own ceremonies once its bar has filled. */
const BUSY_PATHS = ['/workout', '/complete'];

export function PromotionHost() {
  return BUSY_PATHS.includes(usePathname()) ? null : <Promotions />;
}
