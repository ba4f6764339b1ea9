import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Burst } from '../Burst';

/** When the old insignia has gone and the new one lands. */
export const LANDING_MS = 450;

export const INSIGNIA_PX = 160;

interface Props {
  before?: ReactNode;
  after: ReactNode;
  /** The colour of the rays. */
  glow: string;
  landingMs?: number;
}

/** The old insignia gives way to the new in a burst of light. Under reduced motion Reanimated skips to the end. */
export function Unveiling({ before, after, glow, landingMs = LANDING_MS }: Props) {
  const leaving = useSharedValue(0);
  const landing = useSharedValue(0);

  useEffect(() => {
    leaving.set(withTiming(1, { duration: landingMs, easing: Easing.in(Easing.cubic) }));
    landing.set(withDelay(landingMs, withSpring(1, { duration: 700, dampingRatio: 0.45 })));
  }, [leaving, landing, landingMs]);

  const fading = useAnimatedStyle(() => ({
    opacity: 1 - leaving.get(),
    transform: [{ scale: 0.8 - 0.5 * leaving.get() }],
  }));
  const arriving = useAnimatedStyle(() => ({
    opacity: Math.min(3 * landing.get(), 1),
    transform: [{ scale: 0.3 + 0.7 * landing.get() }],
  }));

  return (
    <View aria-hidden className="pointer-events-none h-[280px] w-full">
      <Burst color={glow} size={420} delayMs={landingMs} sparkling />
      <Animated.View style={[styles.layer, fading]}>{before}</Animated.View>
      <Animated.View style={[styles.layer, arriving]}>{after}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
