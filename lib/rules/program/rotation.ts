import type { ExerciseId } from '@/types/exercise';
import type { Goal, Target, UserProfile } from '@/types/records';

import { availableExercises, EXERCISES } from './exercises';
import { targetOf } from './program';

const PER_MISSION = 3;
const FROM_FOCUS = 2;

const FOCUS: Record<Goal, readonly ExerciseId[]> = {
  strength: ['pushup', 'squat', 'crunch', 'plank', 'wall_sit'],
  endurance: ['jumping_jack', 'squat', 'mountain_climber', 'shadow_boxing'],
  mobility: ['squat', 'breathing', 'mountain_climber', 'plank'],
  general: [],
};

/** A program of only these would unlock the apps from a chair. */
const LIGHT: readonly ExerciseId[] = ['breathing', 'wall_sit', 'shadow_boxing'];

/** The phone is turned on its side once at most, for the floor. */
const POSITION_ORDER = { standing: 0, close: 1, floor: 2 };

/** Why these exercises can't be a program, or null if they can. */
export function programProblem(program: readonly ExerciseId[]): string | null {
  if (program.length < PER_MISSION) return 'Keep at least three exercises.';
  if (program.every((id) => LIGHT.includes(id))) {
    return 'Keep one exercise other than breathing, wall sit and shadow boxing.';
  }
  return null;
}

/** The plan's exercises, less those left out. After a lapse of Pro, as many as are needed come back. */
export function programExercises(excluded: readonly ExerciseId[], isPro: boolean): ExerciseId[] {
  const available = availableExercises(isPro);
  const leftOut = available.filter((id) => excluded.includes(id));
  const kept = () => available.filter((id) => !leftOut.includes(id));
  while (programProblem(kept())) leftOut.pop();
  return kept();
}

function combinations(pool: readonly ExerciseId[], size: number): ExerciseId[][] {
  if (size === 0) return [[]];
  return pool.flatMap((id, index) =>
    combinations(pool.slice(index + 1), size - 1).map((others) => [id, ...others]),
  );
}

/** Every mission with two from the goal's focus and one from the rest. A short pool is filled from the other. */
function possibleMissions(goal: Goal, program: readonly ExerciseId[]): ExerciseId[][] {
  const inFocus = (ids: readonly ExerciseId[]) => ids.filter((id) => FOCUS[goal].includes(id)).length;
  const restSize = program.length - inFocus(program);
  const wanted = Math.min(Math.max(FROM_FOCUS, PER_MISSION - restSize), inFocus(program));
  return combinations(program, PER_MISSION).filter((mission) => inFocus(mission) === wanted);
}

/** Each mission once, always taking next the one whose exercises have rested longest. */
function inTurns(missions: readonly ExerciseId[][]): ExerciseId[][] {
  const left = [...missions];
  const cycle: ExerciseId[][] = [];
  // Rises by one on a day that an exercise is done, and halves overnight.
  const fatigue = new Map<ExerciseId, number>();
  while (left.length > 0) {
    const totals = left.map((mission) => mission.reduce((sum, id) => sum + (fatigue.get(id) ?? 0), 0));
    const mission = left.splice(totals.indexOf(Math.min(...totals)), 1).flat();
    for (const id of mission) fatigue.set(id, (fatigue.get(id) ?? 0) + 1);
    for (const [id, value] of fatigue) fatigue.set(id, value / 2);
    cycle.push(mission);
  }
  return cycle;
}

const byPosition = (a: ExerciseId, b: ExerciseId): number =>
  POSITION_ORDER[EXERCISES[a].position] - POSITION_ORDER[EXERCISES[b].position];

/** A forecast asks for hundreds of days of one program. */
const cycles = new Map<string, ExerciseId[][]>();

/** The day's three exercises, in the order that moves the phone least. */
export function exercisesOfDay(
  { goal, excludedExercises = [] }: Pick<UserProfile, 'goal' | 'excludedExercises'>,
  isPro: boolean,
  dayNumber: number,
): ExerciseId[] {
  const key = [goal, isPro, ...excludedExercises].join();
  const cycle =
    cycles.get(key) ?? inTurns(possibleMissions(goal, programExercises(excludedExercises, isPro)));
  cycles.set(key, cycle);
  return [...cycle.at(dayNumber % cycle.length)!].sort(byPosition);
}

/** What a mission is made from, apart from its difficulty and the plan. */
export type Tailoring = Pick<UserProfile, 'ageYears' | 'goal' | 'excludedExercises'>;

/** The untouched mission of a day. Sign-up is day 0. */
export const missionTargets = (
  profile: Tailoring,
  difficulty: number,
  isPro: boolean,
  dayNumber: number,
): Target[] =>
  exercisesOfDay(profile, isPro, dayNumber).map((exerciseId) => ({
    exerciseId,
    target: targetOf(exerciseId, difficulty, profile.ageYears),
    done: 0,
  }));
