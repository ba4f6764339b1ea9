import { useEffect } from 'react';

import { useCameraAccess } from './use-camera-access';

/** The camera permission, asked for once, as soon as the workout finds itself without it. */
export function useWorkoutCamera() {
  const { granted, refused, canAsk, request } = useCameraAccess();
  const { isIdle, isPending, mutate: ask } = request;
  useEffect(() => {
    if (!granted && isIdle) ask();
  }, [granted, isIdle, ask]);
  // Some browsers allow the camera for this visit only, and go on reporting it as unasked.
  const allowed = granted || (request.data?.granted === true && !refused);
  return { allowed, refused: !allowed && !isPending && !isIdle, canAsk, ask: () => ask() };
}
