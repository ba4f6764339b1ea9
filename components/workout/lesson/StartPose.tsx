import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ExerciseId } from '@/types/exercise';

import { drawMovement, STROKE_WIDTHS } from '../figure/drawing';
import { useLesson } from './use-lesson';

/** Back to front. The shades keep an arm apart from the body behind it. */
const LAYERS = [
  ['far', 'darkgray'],
  ['torso', 'lightgray'],
  ['head', 'white'],
  ['near', 'white'],
] as const;

/** The shape to step into, over a dimmed picture that has nobody in it. */
export function StartPose({ exerciseId }: { exerciseId: ExerciseId }) {
  const { id } = useLesson(exerciseId, true).form;
  const { frames, viewBox } = useMemo(() => drawMovement(id), [id]);
  return (
    <View
      role="img"
      aria-label="Framing guide"
      className="absolute inset-0 items-center justify-center bg-black/50"
    >
      <Svg width="80%" height="60%" viewBox={viewBox}>
        <G fill="none" opacity={0.6} strokeLinecap="round" strokeLinejoin="round">
          {LAYERS.map(([layer, shade]) => (
            <Path key={layer} d={frames[0]![layer]} stroke={shade} strokeWidth={STROKE_WIDTHS[layer]} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
