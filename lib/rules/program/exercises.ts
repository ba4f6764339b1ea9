import { EXERCISE_IDS, type Exercise, type ExerciseId } from '@/types/exercise';

const row = (
  id: ExerciseId,
  name: string,
  kind: Exercise['kind'],
  position: Exercise['position'],
  baseTarget: number,
  xpPerUnit: number,
  plan: 'free' | 'pro',
): Exercise => ({ id, name, kind, position, baseTarget, xpPerUnit, proOnly: plan === 'pro' });

/** Each pays about 16 XP at its base target, so none is an XP farm. */
export const EXERCISES: Record<ExerciseId, Exercise> = {
  squat: row('squat', 'Squats', 'reps', 'standing', 25, 0.65, 'free'),
  pushup: row('pushup', 'Push-ups', 'reps', 'floor', 12, 1.35, 'free'),
  jumping_jack: row('jumping_jack', 'Jumping jacks', 'reps', 'standing', 40, 0.4, 'free'),
  breathing: row('breathing', 'Breathing', 'cycles', 'close', 12, 1.35, 'free'),
  crunch: row('crunch', 'Crunches', 'reps', 'floor', 20, 0.8, 'pro'),
  plank: row('plank', 'Plank', 'hold', 'floor', 40, 0.4, 'pro'),
  mountain_climber: row('mountain_climber', 'Mountain climbers', 'reps', 'floor', 40, 0.4, 'pro'),
  wall_sit: row('wall_sit', 'Wall sit', 'hold', 'standing', 40, 0.4, 'pro'),
  shadow_boxing: row('shadow_boxing', 'Shadow boxing', 'reps', 'close', 80, 0.2, 'pro'),
};

const UNITS = { reps: ['rep', 'reps'], hold: ['second', 'seconds'], cycles: ['breath', 'breaths'] } as const;

/** The word that follows an amount of an exercise: "reps", "second", "breaths". */
export const unitOf = (id: ExerciseId, amount: number): string =>
  UNITS[EXERCISES[id].kind][amount === 1 ? 0 : 1];

export const availableExercises = (isPro: boolean): ExerciseId[] =>
  EXERCISE_IDS.filter((id) => isPro || !EXERCISES[id].proOnly);
