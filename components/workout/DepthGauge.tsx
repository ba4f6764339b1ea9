import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';

import { GAUGE_WIDTH } from './layout';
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
      className="self-stretch overflow-hidden rounded-full bg-muted"
      style={{ width: GAUGE_WIDTH }}
    >
      <Animated.View style={[{ flex: 1, transformOrigin: 'bottom' }, fill]} />
    </View>
  );
}
