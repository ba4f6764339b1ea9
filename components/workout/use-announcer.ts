import { useEffect, useState } from 'react';

import { haptics } from '@/lib/services/haptics';
import { createVoice } from '@/lib/services/voice';
import type { Workout } from '@/stores/workout';
import { useWorkoutPreferences } from '@/stores/workout-preferences';

import { announce } from './announcer';
import { midnightWarning } from './coaching';

const isMuted = () => useWorkoutPreferences.getState().muted;

/** Speaks and vibrates along with a workout, and says once that midnight is near. */
export function useAnnouncer({ store }: Workout, hasCamera: boolean, minutesLeft: number | null): void {
  const [voice] = useState(() => createVoice(isMuted));
  useEffect(() => (hasCamera ? announce(store, { voice, haptics }) : undefined), [hasCamera, store, voice]);
  useEffect(() => useWorkoutPreferences.subscribe(({ muted }) => muted && voice.hush()), [voice]);

  const [firstWarning, setFirstWarning] = useState<number | null>(null);
  if (firstWarning === null && minutesLeft !== null) setFirstWarning(minutesLeft);
  useEffect(() => {
    if (firstWarning !== null) voice.sayNext(midnightWarning(firstWarning));
  }, [firstWarning, voice]);
}
