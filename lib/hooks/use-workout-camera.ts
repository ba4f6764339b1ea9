import { useEffect, useEffectEvent } from 'react';

import { useCameraAccess } from './use-camera-access';

/** The camera permission, asked for as the workout opens. */
export function useWorkoutCamera() {
  const { granted, canAsk, request } = useCameraAccess();
  const askIfNeeded = useEffectEvent(() => granted || request.mutate());
  useEffect(() => void askIfNeeded(), []);
  // Some browsers allow the camera for this visit only, and go on reporting it as unasked.
  const allowed = granted || request.data?.granted === true;
  return {
    allowed,
    refused: !allowed && !request.isPending && !request.isIdle,
    canAsk,
    ask: () => request.mutate(),
  };
}
