import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Size } from '@/components/camera/projection';
import { unitOf } from '@/lib/rules/program/exercises';
import type { WorkoutDisplay } from '@/lib/services/workout/state';

import { BEST_TITLES, countText } from '../coach/coaching';
import { FarText } from './FarText';
import { fitText } from './fit-text';
import { useReadOut } from '../coach/use-read-out';

const DIGIT_WIDTH = 0.66;
const CAPTION_SIZE = 30;
const CAPTION_HEIGHT = 40;
const CAPTION_MARGIN = 8;

function captionOf({ exerciseId, count, target, bests, newBests }: WorkoutDisplay): string {
  if (newBests.some(({ kind }) => kind === 'session')) return BEST_TITLES.session;
  if (target !== null) return count > target ? `${count - target} extra` : `of ${target}`;
  const best = bests.bests[exerciseId];
  return best ? `Best: ${best.count}` : unitOf(exerciseId, count);
}

export function Count({ state, box, color }: { state: WorkoutDisplay; box: Size; color: string }) {
  const { count } = state;
  const [label, caption] = [countText(state), captionOf(state)];
  const size = Math.min(
    box.height - CAPTION_HEIGHT,
    box.width / (Math.max(2, String(count).length) * DIGIT_WIDTH),
  );
  const captionBox = { width: box.width - 2 * CAPTION_MARGIN, height: CAPTION_HEIGHT };
  const { titleSize } = fitText(caption, undefined, captionBox, CAPTION_SIZE);
  useReadOut(label);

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
      <FarText size={titleSize} className="-mt-1 font-semibold">
        {caption}
      </FarText>
    </View>
  );
}
