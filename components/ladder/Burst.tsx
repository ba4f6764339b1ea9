import { useEffect, useId } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { usePalette } from '@/lib/theme/use-palette';

import { around, pathOf, star } from './insignia/facets';

const RAY_COUNT = 14;

const RAYS = Array.from({ length: RAY_COUNT }, (_, i) =>
  pathOf([[0, 0], around((i - 0.22) / RAY_COUNT, 100), around((i + 0.22) / RAY_COUNT, 100)]),
).join('');

/** The golden ratio scatters them evenly without a visible pattern. */
const SPARKS = Array.from({ length: 13 }, (_, i) =>
  pathOf(star(around(i * 0.618, 46 + ((i * 7) % 16)), 2 + (i % 3), 4, 0.3)[0]?.points ?? []),
).join('');

/** For a drawing: they reach 100 units from its origin. */
export function Rays({ color, sparkColor }: { color: string; sparkColor?: string }) {
  // In a browser, gradients of all drawings share one set of ids.
  const id = useId().replace(/\W/g, '');
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx={0} cy={0} r={90} gradientUnits="userSpaceOnUse">
          <Stop offset={0.15} stopColor={color} stopOpacity={0.45} />
          <Stop offset={0.6} stopColor={color} stopOpacity={0.1} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={100} fill={`url(#${id})`} />
      <Path d={RAYS} fill={`url(#${id})`} />
      {sparkColor !== undefined && <Path d={SPARKS} fill={sparkColor} />}
    </>
  );
}

interface Props {
  color: string;
  size: number;
  delayMs?: number;
  sparkling?: boolean;
}

/** Rays of light that spread from the middle of its parent. Under reduced motion Reanimated skips to the end. */
export function Burst({ color, size, delayMs = 0, sparkling = false }: Props) {
  const { warning } = usePalette();
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withDelay(delayMs, withTiming(1, { duration: 3000, easing: Easing.out(Easing.exp) })));
  }, [spread, delayMs]);
  const style = useAnimatedStyle(() => ({
    opacity: spread.get(),
    transform: [{ scale: 0.3 + 0.7 * spread.get() }, { rotate: `${60 * (spread.get() - 1)}deg` }],
  }));
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <Animated.View style={style}>
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          <Rays color={color} sparkColor={sparkling ? warning : undefined} />
        </Svg>
      </Animated.View>
    </View>
  );
}
