import { useEffect } from 'react';

import type { Workout } from '@/stores/workout';

const STALL_SEC = 15;
/** The first frame also waits for the model to load. */
const START_SEC = 45;

/** Turns a camera that has gone quiet without an error into a failure that the member can retry. */
export function useStallWatch({ store, onFrame, onFailure }: Workout, running: boolean): void {
  useEffect(() => {
    if (!running) return;
    let quietSec = 0;
    const stopListening = onFrame(() => (quietSec = 0));
    const timer = setInterval(() => {
      if (++quietSec < (store.getState().picture ? STALL_SEC : START_SEC)) return;
      onFailure({ source: 'camera', cause: `No picture arrived for ${quietSec} seconds.` });
    }, 1000);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  }, [running, store, onFrame, onFailure]);
}
