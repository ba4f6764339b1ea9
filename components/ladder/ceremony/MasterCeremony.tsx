import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { Text } from '@/components/ui/Text';
import { MASTER_INDEX, RANKS } from '@/lib/rules/ladder/ranks';
import { formatNumber } from '@/lib/utils/format';

import { Figure } from '../Figure';
import { Gifts } from '../Gifts';
import { around } from '../insignia/facets';
import { Insignia } from '../insignia/Insignia';
import { METALS } from '../insignia/metals';
import { promotionPicture } from '../picture/pictures';
import { effortTo } from '../wording';
import { Ceremony, type CeremonyProps } from './Ceremony';
import { Unveiling } from './Unveiling';

const RING_RADIUS_PX = 120;
const STEP_MS = 170;
const CROWNING_MS = (MASTER_INDEX + 2) * STEP_MS;

/** An earlier rank, which leaves the middle in its turn for a place on the ring. */
function RankOnRing({ rankIndex }: { rankIndex: number }) {
  const [x, y] = around((rankIndex + 0.5) / MASTER_INDEX + 0.5, RING_RADIUS_PX);
  const placed = useSharedValue(0);
  useEffect(() => {
    placed.set(withDelay(rankIndex * STEP_MS, withSpring(1, { duration: 600, dampingRatio: 0.8 })));
  }, [placed, rankIndex]);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(4 * placed.get(), 1),
    transform: [
      { translateX: x * placed.get() },
      { translateY: y * placed.get() },
      { scale: 2.5 - 1.5 * placed.get() },
    ],
  }));
  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <Insignia rankIndex={rankIndex} size={44} />
    </Animated.View>
  );
}

/** The whole climb passes in review, and the crown lands among it. Dark in both themes. */
export function MasterCeremony({ stats, onClose }: CeremonyProps) {
  const effort = effortTo(stats, MASTER_INDEX);
  const scene = (
    <View aria-hidden className="w-full items-center justify-center">
      <Unveiling
        glow={METALS.gold.light}
        landingMs={CROWNING_MS}
        after={<Insignia rankIndex={MASTER_INDEX} size={148} />}
      />
      {RANKS.slice(0, MASTER_INDEX).map(({ name }, index) => (
        <RankOnRing key={name} rankIndex={index} />
      ))}
    </View>
  );
  return (
    <AlwaysDark>
      <StatusBar style="light" />
      <Ceremony
        scene={scene}
        landingMs={CROWNING_MS}
        lead="Promoted to"
        title="Master"
        picture={promotionPicture(stats, MASTER_INDEX)}
        onClose={onClose}
      >
        <Text tone="muted" className="text-center">
          You have climbed the whole ladder.
        </Text>
        {effort && (
          <View className="my-2 w-full max-w-sm flex-row flex-wrap gap-x-4 gap-y-2 border-y border-border py-3">
            <Figure name="Days" value={formatNumber(effort.days)} />
            <Figure name="XP" value={formatNumber(RANKS[MASTER_INDEX].xp)} />
            <Figure name="Reps" value={formatNumber(effort.reps)} />
          </View>
        )}
        <Gifts rankIndex={MASTER_INDEX} />
      </Ceremony>
    </AlwaysDark>
  );
}
