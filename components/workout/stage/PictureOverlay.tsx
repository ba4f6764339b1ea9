import type { Projection, Size } from '@/components/camera/projection';
import { Skeleton } from '@/components/camera/Skeleton';
import { isTargetMet } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';

import { StartPose } from '../lesson/StartPose';

interface Props {
  workout: Workout;
  state: WorkoutDisplay;
  projection: Projection;
  view: Size;
  skeletonColor: string;
}

/** What lies on the body: the skeleton, or the start pose while nobody is there. */
export function PictureOverlay({ workout, state, projection, view, skeletonColor }: Props) {
  const { success } = usePalette();
  const { exerciseId, stage, phase, hint } = state;
  const isReady = stage === 'setup' && phase === 'counting' && !hint;
  return (
    <>
      {hint === 'step_in' && <StartPose exerciseId={exerciseId} />}
      <Skeleton
        onFrame={workout.onFrame}
        projection={projection}
        view={view}
        color={isReady || isTargetMet(state) ? success : skeletonColor}
      />
    </>
  );
}
