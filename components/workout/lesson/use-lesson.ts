import { useWorkoutPreferences } from '@/stores/workout-preferences';
import type { ExerciseId } from '@/types/exercise';

import { lessonOf } from './forms';

/** An exercise's forms, the one that the member last chose, and the way to choose another. */
export function useLesson(exerciseId: ExerciseId, withGentleForms: boolean) {
  const chosen = useWorkoutPreferences(({ forms }) => forms);
  const choose = (formId: string) =>
    useWorkoutPreferences.setState({ forms: { ...chosen, [exerciseId]: formId } });
  return { ...lessonOf(exerciseId, withGentleForms, chosen[exerciseId]), choose };
}
