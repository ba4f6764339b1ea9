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
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { usePalette } from '@/lib/theme/use-palette';

import { pathOf, star, type Point } from './insignia/facets';
import { Insignia } from './insignia/Insignia';

/** When the old insignia has gone and the new one lands. */
export const LANDING_MS = 450;

const INSIGNIA_PX = 160;
const HALO_PX = 420;
const RAY_COUNT = 14;

const around = (turns: number, radius: number): Point => [
  radius * Math.sin(2 * Math.PI * turns),
  -radius * Math.cos(2 * Math.PI * turns),
];

const RAYS = Array.from({ length: RAY_COUNT }, (_, i) =>
  pathOf([[0, 0], around((i - 0.22) / RAY_COUNT, 100), around((i + 0.22) / RAY_COUNT, 100)]),
).join('');

/** The golden ratio scatters them evenly without a visible pattern. */
const SPARKS = Array.from({ length: 13 }, (_, i) =>
  pathOf(star(around(i * 0.618, 46 + ((i * 7) % 16)), 2 + (i % 3), 4, 0.3)[0]?.points ?? []),
).join('');

function Halo({ children }: { children: ReactNode }) {
  return (
    <Svg width={HALO_PX} height={HALO_PX} viewBox="-100 -100 200 200" style={{ flexShrink: 0 }}>
      {children}
    </Svg>
  );
}

/** The old insignia gives way to the new in a burst of light. Under reduced motion Reanimated skips to the end. */
export function Unveiling({ rankIndex }: { rankIndex: number }) {
  const { accent, warning } = usePalette();
  const leaving = useSharedValue(0);
  const landing = useSharedValue(0);
  const glowing = useSharedValue(0);

  useEffect(() => {
    leaving.set(withTiming(1, { duration: LANDING_MS, easing: Easing.in(Easing.cubic) }));
    landing.set(withDelay(LANDING_MS, withSpring(1, { duration: 700, dampingRatio: 0.45 })));
    glowing.set(withDelay(LANDING_MS, withTiming(1, { duration: 3000, easing: Easing.out(Easing.exp) })));
  }, [leaving, landing, glowing]);

  const before = useAnimatedStyle(() => ({
    opacity: 1 - leaving.get(),
    transform: [{ scale: 0.8 - 0.5 * leaving.get() }],
  }));
  const after = useAnimatedStyle(() => ({
    opacity: Math.min(3 * landing.get(), 1),
    transform: [{ scale: 0.3 + 0.7 * landing.get() }],
  }));
  const rays = useAnimatedStyle(() => ({
    opacity: glowing.get(),
    transform: [{ scale: 0.5 + 0.5 * glowing.get() }, { rotate: `${60 * (glowing.get() - 1)}deg` }],
  }));
  const sparks = useAnimatedStyle(() => ({ opacity: glowing.get(), transform: [{ scale: glowing.get() }] }));

  return (
    <View aria-hidden className="pointer-events-none h-[280px] w-full">
      <Animated.View style={[styles.layer, rays]}>
        <Halo>
          <Defs>
            <RadialGradient id="glow" cx={0} cy={0} r={90} gradientUnits="userSpaceOnUse">
              <Stop offset={0.15} stopColor={accent} stopOpacity={0.45} />
              <Stop offset={0.6} stopColor={accent} stopOpacity={0.1} />
              <Stop offset={1} stopColor={accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={100} fill="url(#glow)" />
          <Path d={RAYS} fill="url(#glow)" />
        </Halo>
      </Animated.View>
      <Animated.View style={[styles.layer, sparks]}>
        <Halo>
          <Path d={SPARKS} fill={warning} />
        </Halo>
      </Animated.View>
      <Animated.View style={[styles.layer, before]}>
        <Insignia rankIndex={rankIndex - 1} size={INSIGNIA_PX} />
      </Animated.View>
      <Animated.View style={[styles.layer, after]}>
        <Insignia rankIndex={rankIndex} size={INSIGNIA_PX} />
      </Animated.View>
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
