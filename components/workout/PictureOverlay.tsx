import type { Projection, Size } from '@/components/camera/projection';
import { Skeleton } from '@/components/camera/Skeleton';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';

import { FramingGuide } from './FramingGuide';
import { isPreparing } from './layout';

interface Props {
  workout: Workout;
  state: WorkoutDisplay;
  projection: Projection;
  view: Size;
  skeletonColor: string;
}

function guideState({ phase, hint }: WorkoutDisplay) {
  if (hint === 'step_in') return 'posing';
  return phase === 'counting' && !hint ? 'ready' : 'adjusting';
}

/** The only things drawn on the picture: the skeleton, and a guide until the member stands in it. */
export function PictureOverlay({ workout, state, projection, view, skeletonColor }: Props) {
  const { success } = usePalette();
  const { left, top, width, height } = projection;
  const shown = {
    left: Math.max(0, left),
    top: Math.max(0, top),
    width: Math.min(width, view.width),
    height: Math.min(height, view.height),
  };
  return (
    <>
      {(isPreparing(state) || state.phase === 'away') && (
        <FramingGuide exerciseId={state.exerciseId} state={guideState(state)} style={shown} />
      )}
      <Skeleton
        onFrame={workout.onFrame}
        projection={projection}
        view={view}
        color={state.stage === 'met' ? success : skeletonColor}
      />
    </>
  );
}
