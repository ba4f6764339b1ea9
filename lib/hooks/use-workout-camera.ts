import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Workout } from '@/stores/workout';

import { useCameraAccess } from './use-camera-access';

/**
 * Runs the workout while the camera is allowed. Android reports any request for a permission as leaving the app,
 * so only a workout that has the camera is paused.
 */
export function useWorkoutCamera(workout: Workout) {
  const { known, granted, refused, canAsk, request, reread } = useCameraAccess();

  // To the camera, a withdrawn permission is a failure like any other.
  const hasFailed = useStore(workout.store, ({ failure }) => failure?.source === 'camera');
  useEffect(() => {
    if (hasFailed) void reread();
  }, [hasFailed, reread]);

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

  const isOff = !allowed && (refused || hasFailed || request.isSuccess || request.isError);
  return { allowed, isOff, isUnasked: known && !allowed && !isOff, canAsk, ask: () => request.mutate() };
}
