import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';

import { FarText } from './FarText';
import { depthOf, useLiveValue } from './use-live-value';

const DEEP_ENOUGH = 0.98;

/** Fills as the rep deepens, and turns green at the depth that counts. */
export function DepthGauge({ onFrame, label }: { onFrame: Workout['onFrame']; label: string }) {
  const { accent, success } = usePalette();
  const depth = useLiveValue(onFrame, depthOf);
  const fill = useAnimatedStyle(() => ({
    backgroundColor: depth.value >= DEEP_ENOUGH ? success : accent,
    transform: [{ scaleY: depth.value }],
  }));
  return (
    <View aria-hidden className="max-h-[280px] flex-1 items-center gap-1.5">
      <View className="w-[30px] flex-1 overflow-hidden rounded-full border-2 border-white bg-black/60">
        <Animated.View style={[{ flex: 1, transformOrigin: 'bottom' }, fill]} />
      </View>
      <View className="rounded-full bg-black/70 px-2 py-[3px]">
        <FarText size={12} className="font-semibold">
          {label}
        </FarText>
      </View>
    </View>
  );
}
