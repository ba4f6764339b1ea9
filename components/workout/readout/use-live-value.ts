import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Workout } from '@/stores/workout';
import type { CounterReading } from '@/types/counting';

/** A number from each frame's reading that glides to the next, outside React. `select` must keep its identity. */
export function useLiveValue(
  onFrame: Workout['onFrame'],
  select: (reading: CounterReading) => number,
): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(
    () =>
      onFrame((_, reading) => {
        const glide = {
          duration: reading.frameIntervalMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        };
        value.set(withTiming(select(reading), glide));
      }),
    [onFrame, select, value],
  );
  return value;
}

export const depthOf = ({ depth }: CounterReading): number => Math.max(0, Math.min(1, depth));
