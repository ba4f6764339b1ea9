import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { EXERCISES, unitOf } from '@/lib/rules/exercises';
import type { WorkoutDisplay } from '@/stores/workout';

import { FarText } from './FarText';

interface Props extends Pick<WorkoutDisplay, 'exerciseId' | 'count' | 'target'> {
  /** The height of the digits, if there is room. */
  size: number;
  width: number;
}

const DIGIT_WIDTH = 0.7;
const ASIDE_WIDTH = 120;

export function Count({ exerciseId, count, target, size, width }: Props) {
  const digits = String(target ?? count).length;
  const unit = unitOf(exerciseId, target ?? count);
  const met = count === target;

  // A swell is noticed from the corner of an eye, where a changed digit is not.
  const scale = useSharedValue(1);
  useEffect(() => {
    if (count > 0)
      scale.set(withSequence(withTiming(1.12, { duration: 70 }), withTiming(1, { duration: 180 })));
  }, [count, scale]);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  return (
    <View className="gap-1 rounded-2xl bg-black/60 px-4 pb-3 pt-1">
      <View
        accessible
        role="status"
        aria-label={target === null ? `${count} ${unit}` : `${count} of ${target} ${unit}`}
        className="flex-row items-end justify-center gap-2.5"
      >
        <Animated.View style={swell}>
          <FarText
            size={Math.min(size, (width - ASIDE_WIDTH) / (digits * DIGIT_WIDTH))}
            className={met ? 'text-success-ink' : undefined}
          >
            {count}
          </FarText>
        </Animated.View>
        <View className="pb-[18px]">
          {target !== null && <FarText size={38}>/{target}</FarText>}
          <FarText size={20} className="font-semibold">
            {unit}
          </FarText>
        </View>
      </View>
      {target !== null && (
        <ProgressBar label={`${EXERCISES[exerciseId].name} done`} value={count} max={target} />
      )}
    </View>
  );
}
