import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { cueLevel } from '@/lib/counting';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';
import type { CounterReading } from '@/types/counting';

import { FarText } from './FarText';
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

interface Props extends Pick<WorkoutDisplay, 'breath'> {
  onFrame: Workout['onFrame'];
  size: number;
}

/** The violet disc sets the pace. The white ring is the member's shoulders, as the camera sees them. */
export function BreathingCircle({ onFrame, breath, size }: Props) {
  const { accent, primary } = usePalette();
  const cue = useLiveValue(onFrame, nextCueLevel);
  const shoulders = useLiveValue(onFrame, depthOf);
  return (
    <View
      accessible
      role="img"
      aria-label="Breathing circle"
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle
          cx={50}
          cy={50}
          r={FULL_RADIUS}
          fill="black"
          fillOpacity={0.6}
          stroke={accent}
          strokeWidth={0.8}
        />
        <Ring level={cue} fill={primary} />
        <Ring level={shoulders} fill="none" stroke="white" strokeWidth={2.5} />
      </Svg>
      {breath && <FarText size={size * 0.17}>{breath === 'in' ? 'In' : 'Out'}</FarText>}
    </View>
  );
}
