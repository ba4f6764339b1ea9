import { router } from 'expo-router';

import { availableExercises } from '@/lib/rules/program/exercises';
import type { ExerciseId } from '@/types/exercise';

/** Starts an extra session, or opens the Paywall for an exercise that needs Pro. */
export const openExercise = (exercise: ExerciseId, isPro: boolean): void =>
  router.push(
    availableExercises(isPro).includes(exercise)
      ? { pathname: '/workout', params: { exercise } }
      : '/paywall',
  );
