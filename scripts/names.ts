import { EXERCISES } from '@/lib/rules/program/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

/** A name without what people vary in typing it: capitals, spaces, hyphens and underscores. */
export const bareName = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');

/** By its id or by the name that the app shows. */
export const exerciseNamed = (typed: string): ExerciseId | undefined =>
  EXERCISE_IDS.find((id) => [id, EXERCISES[id].name].map(bareName).includes(bareName(typed)));
