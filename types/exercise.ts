export const EXERCISE_IDS = [
  'squat',
  'pushup',
  'jumping_jack',
  'breathing',
  'crunch',
  'plank',
  'mountain_climber',
  'wall_sit',
  'shadow_boxing',
] as const;

export type ExerciseId = (typeof EXERCISE_IDS)[number];

export interface Exercise {
  id: ExerciseId;
  name: string;
  kind: 'reps' | 'hold' | 'cycles';
  /** Where the phone goes: upright across the room, upright at chest height, or on its side on the floor. */
  position: 'standing' | 'close' | 'floor';
  baseTarget: number;
  xpPerUnit: number;
  proOnly: boolean;
}
