import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { cueLevel } from '@/lib/counting';
import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';
import type { CounterReading } from '@/types/counting';

import { depthOf, useLiveValue } from './use-live-value';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const [EMPTY_RADIUS, FULL_RADIUS] = [22, 47];

/** Where the cue will be when the next frame comes. */
const nextCueLevel = ({ cueMs, frameIntervalMs }: CounterReading) =>
  cueMs === null ? 0 : cueLevel(cueMs + frameIntervalMs);

function Ring({ level, ...look }: CircleProps & { level: SharedValue<number> }) {
  const animatedProps = useAnimatedProps(() => ({
    r: EMPTY_RADIUS + (FULL_RADIUS - EMPTY_RADIUS) * level.value,
  }));
  return <AnimatedCircle cx={50} cy={50} animatedProps={animatedProps} {...look} />;
}

/** The violet disc sets the pace. The white ring is the member's shoulders, as the camera sees them. */
export function BreathingCircle({ onFrame, size }: { onFrame: Workout['onFrame']; size: number }) {
  const { accent } = usePalette();
  const cue = useLiveValue(onFrame, nextCueLevel);
  const shoulders = useLiveValue(onFrame, depthOf);
  return (
    <Svg role="img" aria-label="Breathing circle" width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={FULL_RADIUS} fill="none" stroke={accent} strokeWidth={0.8} />
      <Ring level={cue} fill={accent} />
      <Ring level={shoulders} fill="none" stroke="white" strokeWidth={2.5} />
    </Svg>
  );
}
