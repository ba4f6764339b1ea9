import { useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { classes } from '@/lib/theme/classes';
import type { ExerciseId } from '@/types/exercise';

import { drawMovement, STROKE_WIDTHS } from './figure/drawing';

const CORNERS = [
  'left-2 top-2 rounded-tl-2xl border-l-4 border-t-4',
  'right-2 top-2 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-2 left-2 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-2 right-2 rounded-br-2xl border-b-4 border-r-4',
];

interface Props {
  exerciseId: ExerciseId;
  /** `posing` shows the start pose to step into; `ready` turns the corners green. */
  state: 'posing' | 'adjusting' | 'ready';
  style: ViewStyle;
}

/** Corners that show how much of the picture to fill. */
export function FramingGuide({ exerciseId, state, style }: Props) {
  const { frames, viewBox } = useMemo(() => drawMovement(exerciseId), [exerciseId]);
  return (
    <View
      role="img"
      aria-label="Framing guide"
      style={style}
      className={classes('absolute justify-end p-4', state === 'posing' && 'bg-black/25')}
    >
      {state === 'posing' && (
        <Svg width="100%" height="78%" viewBox={viewBox}>
          <G opacity={0.5} fill="none" stroke="white" strokeLinecap="round" strokeLinejoin="round">
            {(['far', 'torso', 'head', 'near'] as const).map((layer) => (
              <Path key={layer} d={frames[0]![layer]} strokeWidth={STROKE_WIDTHS[layer]} />
            ))}
          </G>
        </Svg>
      )}
      {CORNERS.map((corner) => (
        <View
          key={corner}
          className={classes(
            'absolute h-[40px] w-[40px]',
            corner,
            state === 'ready' ? 'border-success' : 'border-white',
          )}
        />
      ))}
    </View>
  );
}
