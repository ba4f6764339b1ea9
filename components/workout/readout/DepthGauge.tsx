import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';

import { depthOf, useLiveValue } from './use-live-value';

const DEEP_ENOUGH = 0.98;

/** Fills as the rep deepens, and turns green at the depth that counts. */
export function DepthGauge({ onFrame }: { onFrame: Workout['onFrame'] }) {
  const { accent, success } = usePalette();
  const depth = useLiveValue(onFrame, depthOf);
  const fill = useAnimatedStyle(() => ({
    backgroundColor: depth.value >= DEEP_ENOUGH ? success : accent,
    transform: [{ scaleY: depth.value }],
  }));
  return (
    <View
      aria-hidden
      className="h-40 w-5 shrink overflow-hidden rounded-full border border-white/40 bg-black/50"
    >
      <Animated.View style={[{ flex: 1, transformOrigin: 'bottom' }, fill]} />
    </View>
  );
}
