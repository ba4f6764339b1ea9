import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ExerciseId } from '@/types/exercise';

import { drawMovement, STROKE_WIDTHS } from '../figure/drawing';
import { useLesson } from './use-lesson';

/** The shape to step into, over a dimmed picture that has nobody in it. */
export function StartPose({ exerciseId }: { exerciseId: ExerciseId }) {
  const { id } = useLesson(exerciseId, true).form;
  const { frames, viewBox } = useMemo(() => drawMovement(id), [id]);
  const { far, torso, near, head } = frames[0]!;
  return (
    <View
      role="img"
      aria-label="Framing guide"
      className="absolute inset-0 items-center justify-center bg-black/30"
    >
      <Svg width="80%" height="60%" viewBox={viewBox}>
        <G fill="none" stroke="white" strokeOpacity={0.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={far + torso + near} strokeWidth={STROKE_WIDTHS.near} />
          <Path d={head} strokeWidth={STROKE_WIDTHS.head} />
        </G>
      </Svg>
    </View>
  );
}
