import { cva } from 'class-variance-authority';
import { useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ExerciseId } from '@/types/exercise';

import { drawMovement, STROKE_WIDTHS } from './figure/drawing';

const guideVariants = cva('absolute justify-end border-4 p-4', {
  variants: {
    state: { posing: 'border-white/80 bg-black/25', adjusting: 'border-white/80', ready: 'border-success' },
  },
});

interface Props {
  exerciseId: ExerciseId;
  /** `posing` shows the start pose to step into; `ready` turns the frame green. */
  state: 'posing' | 'adjusting' | 'ready';
  style: ViewStyle;
}

/** A frame that shows how much of the picture to fill. */
export function FramingGuide({ exerciseId, state, style }: Props) {
  const { frames, viewBox } = useMemo(() => drawMovement(exerciseId), [exerciseId]);
  const { far, torso, near, head } = frames[0]!;
  return (
    <View role="img" aria-label="Framing guide" style={style} className={guideVariants({ state })}>
      {state === 'posing' && (
        <Svg width="100%" height="78%" viewBox={viewBox}>
          <G fill="none" stroke="white" strokeOpacity={0.6} strokeLinecap="round" strokeLinejoin="round">
            <Path d={far + torso + near} strokeWidth={STROKE_WIDTHS.near} />
            <Path d={head} strokeWidth={STROKE_WIDTHS.head} />
          </G>
        </Svg>
      )}
    </View>
  );
}
