import type { ExerciseId } from '@/types/exercise';
import type { Level, Target } from '@/types/records';

import { EXERCISES } from './exercises';

export const START_DIFFICULTY: Record<Level, number> = { beginner: 4, intermediate: 8, advanced: 12 };
export const MAX_DIFFICULTY = 20;
const MAX_HOLD_SEC = 180;
/** A week whose missions average this or more brings no rise. */
export const LONG_MISSION_SEC = 600;

const agePercent = (ageYears: number): number => (ageYears < 40 ? 100 : ageYears < 60 ? 85 : 70);

/** round(base × (0.6 + 0.05 × difficulty) × ageFactor), in whole percents so that halves round up exactly. */
export function targetOf(id: ExerciseId, difficulty: number, ageYears: number): number {
  const { baseTarget, kind } = EXERCISES[id];
  const target = Math.round((baseTarget * (60 + 5 * difficulty) * agePercent(ageYears)) / 10_000);
  return kind === 'hold' ? Math.min(target, MAX_HOLD_SEC) : target;
}

export const isMet = (target: Target): boolean => target.done >= target.target;

/** A week's missions, as Monday's adjustment reads them. */
export interface WeekResult {
  completed: number;
  /** Seven, less joker days and dates lost to travel. */
  outOf: number;
  activeSec: number;
}

export interface Adjustment extends WeekResult {
  from: number;
  to: number;
  reason: 'strong_week' | 'long_sessions' | 'some_missed' | 'most_missed';
}

const STEP: Record<Adjustment['reason'], number> = {
  strong_week: 2,
  long_sessions: -1,
  some_missed: -1,
  most_missed: -2,
};

/** The fewest completed missions that make 85% of a week. */
export const missionsToRise = (outOf: number): number => Math.ceil((outOf * 85) / 100);

function verdictOn({ completed, outOf, activeSec }: WeekResult): Adjustment['reason'] {
  if (completed === 0 || completed * 100 < outOf * 50) return 'most_missed';
  if (completed < missionsToRise(outOf)) return 'some_missed';
  return activeSec < completed * LONG_MISSION_SEC ? 'strong_week' : 'long_sessions';
}

export function adjustDifficulty(from: number, week: WeekResult): Adjustment {
  const reason = verdictOn(week);
  return { ...week, from, to: Math.min(Math.max(from + STEP[reason], 1), MAX_DIFFICULTY), reason };
}

/** A higher level lifts difficulty to at least its start; a lower one caps it there. */
export function difficultyAtLevel(difficulty: number, from: Level, to: Level): number {
  if (from === to) return difficulty;
  const start = START_DIFFICULTY[to];
  return start > START_DIFFICULTY[from] ? Math.max(difficulty, start) : Math.min(difficulty, start);
}
