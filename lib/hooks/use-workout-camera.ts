import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Workout } from '@/stores/workout';

import { useCameraAccess } from './use-camera-access';

/**
 * Asks for the camera once, as soon as it is known to be missing, and runs the workout while it is allowed.
 * Android reports any request for a permission as leaving the app, so none is made needlessly, and only a
 * workout that has the camera is paused.
 */
export function useWorkoutCamera(workout: Workout) {
  const { known, granted, refused, canAsk, request } = useCameraAccess();
  const { isIdle, isPending, mutate: ask } = request;
  useEffect(() => {
    if (known && !granted && isIdle) ask();
  }, [known, granted, isIdle, ask]);

  // Some browsers allow the camera for this visit only, and go on reporting it as unasked.
  const allowed = granted || (request.data?.granted === true && !refused);
  useEffect(() => {
    if (!allowed) return;
    const stop = workout.run();
    // Not `inactive`, which iOS also reports under a notification or its own prompts.
    const watch = AppState.addEventListener('change', (state) => state === 'background' && workout.pause());
    return () => {
      watch.remove();
      stop();
    };
  }, [allowed, workout]);

  return { allowed, refused: !allowed && !isPending && !isIdle, canAsk, ask: () => ask() };
}
