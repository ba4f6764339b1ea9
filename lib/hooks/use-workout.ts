import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createCounter } from '@/lib/counting';
import { training } from '@/lib/services/training';
import { createWorkout, type Workout } from '@/stores/workout';
import type { ExerciseId } from '@/types/exercise';

import { useToday } from './use-today';

/** Today's mission, or an extra session, for as long as the screen lives. Leaving the app or the screen pauses it. */
export function useWorkout(extra: ExerciseId | null): Workout {
  const { mission } = useToday();
  const [workout] = useState(() =>
    createWorkout({ mission, extra, training, createCounter, newId: randomUUID }),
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
