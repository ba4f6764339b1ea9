import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { createCounter } from '@/lib/counting';
import { elapsed } from '@/lib/services/clock/elapsed';
import { reportError } from '@/lib/services/crash';
import { training } from '@/lib/services/training';
import type { Plan } from '@/lib/services/workout/state';
import { createWorkout, type Workout } from '@/stores/workout';

const elapsedMs = () => elapsed().elapsedMs;

/** A workout on the first plan given, for as long as the screen lives. Another screen on top pauses it. */
export function useWorkout(plan: Plan): Workout {
  const [workout] = useState(() =>
    createWorkout({ plan, training, createCounter, newId: randomUUID, elapsedMs, reportError }),
  );
  useEffect(() => workout.open(), [workout]);
  useFocusEffect(useCallback(() => workout.pause, [workout]));
  return workout;
}
