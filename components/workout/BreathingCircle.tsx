import { View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { cueLevel } from '@/lib/counting';
import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';
import type { CounterReading } from '@/types/counting';

import { BREATH_CUES } from './coaching';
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

interface Props {
  onFrame: Workout['onFrame'];
  breath: keyof typeof BREATH_CUES;
  /** Leaves the words' place empty for a hint. */
  wordless: boolean;
}

/** The violet disc sets the pace. The white ring is the member's shoulders, as the camera sees them. */
export function BreathingCircle({ onFrame, breath, wordless }: Props) {
  const { accent } = usePalette();
  const cue = useLiveValue(onFrame, nextCueLevel);
  const shoulders = useLiveValue(onFrame, depthOf);
  return (
    <View className="flex-1 items-center justify-center gap-2">
      <View className="max-h-[340px] w-full flex-1">
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" style={{ position: 'absolute' }}>
          <Circle
            cx={50}
            cy={50}
            r={FULL_RADIUS}
            fill="black"
            fillOpacity={0.2}
            stroke={accent}
            strokeWidth={0.6}
          />
          <Ring level={cue} fill={accent} fillOpacity={0.55} />
          <Ring level={shoulders} fill="none" stroke="white" strokeWidth={2} />
        </Svg>
      </View>
      <View className="items-center rounded-xl bg-black/70 px-4 py-2" style={{ opacity: wordless ? 0 : 1 }}>
        <FarText size={28}>{BREATH_CUES[breath].title}</FarText>
        <FarText size={20} className="font-semibold text-accent-ink">
          {BREATH_CUES[breath].detail}
        </FarText>
        <FarText size={13} className="pt-1 font-medium">
          The white ring is your shoulders
        </FarText>
      </View>
    </View>
  );
}
