import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createCounter } from '@/lib/counting';
import { reportError } from '@/lib/services/crash';
import { training } from '@/lib/services/training';
import type { Plan } from '@/lib/services/workout/state';
import { createWorkout, type Workout } from '@/stores/workout';

/** A workout on the first plan given, for as long as the screen lives. Leaving the app or the screen pauses it. */
export function useWorkout(plan: Plan): Workout {
  const [workout] = useState(() =>
    createWorkout({ plan, training, createCounter, newId: randomUUID, reportError }),
  );
  useEffect(() => workout.open(), [workout]);
  useFocusEffect(
    useCallback(() => {
      // Not `inactive`, which iOS also reports under its own permission prompt.
      const watch = AppState.addEventListener('change', (state) => state === 'background' && workout.pause());
      return () => {
        watch.remove();
        workout.pause();
      };
    }, [workout]),
  );
  return workout;
}
