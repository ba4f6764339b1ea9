import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Size } from '@/components/camera/projection';
import { unitOf } from '@/lib/rules/exercises';
import type { WorkoutDisplay } from '@/lib/services/workout/state';

import { FarText } from './FarText';
import { fitText } from './fit-text';

interface Props extends Pick<WorkoutDisplay, 'exerciseId' | 'count' | 'target'> {
  box: Size;
  color: string;
}

const DIGIT_WIDTH = 0.62;
const CAPTION_SIZE = 25;
export const CAPTION_HEIGHT = 28;

/** One line under the count or the figure, as large as its width allows. */
export function Caption({ text, width }: { text: string; width: number }) {
  const { titleSize } = fitText(text, undefined, { width, height: CAPTION_HEIGHT }, CAPTION_SIZE);
  return (
    <FarText size={titleSize} className="text-center font-semibold">
      {text}
    </FarText>
  );
}

export function Count({ exerciseId, count, target, box, color }: Props) {
  const unit = unitOf(exerciseId, target ?? count);
  const label = target === null ? `${count} ${unit}` : `${count} of ${target} ${unit}`;
  const size = Math.min(box.height - CAPTION_HEIGHT, box.width / (String(count).length * DIGIT_WIDTH));

  // A swell is noticed from the corner of an eye, where a changed digit is not.
  const scale = useSharedValue(1);
  useEffect(() => {
    if (count > 0)
      scale.set(withSequence(withTiming(1.12, { duration: 70 }), withTiming(1, { duration: 180 })));
  }, [count, scale]);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  return (
    <View accessible role="status" aria-label={label} className="items-center justify-center" style={box}>
      <Animated.View style={swell}>
        <FarText size={size} style={{ color }}>
          {count}
        </FarText>
      </Animated.View>
      <Caption text={target === null ? unit : `of ${target}`} width={box.width} />
    </View>
  );
}
