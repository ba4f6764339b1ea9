import { EXERCISES } from '@/lib/rules/program/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';

import { isScored, type Label } from './labels';

export interface CountedClip extends Label {
  counts: Record<ExerciseId, number>;
}

export interface Share {
  part: number;
  whole: number;
}

export const REP_IDS = EXERCISE_IDS.filter((id) => EXERCISES[id].kind === 'reps');
export const HOLD_IDS = EXERCISE_IDS.filter((id) => EXERCISES[id].kind === 'hold');
export const MOVING_IDS = EXERCISE_IDS.filter((id) => EXERCISES[id].kind !== 'hold');

/** A still top of a push-up or climber is a plank, and a still squat at depth is a wall sit. */
export const OVERLAPS: Partial<Record<ExerciseId, ExerciseId>> = {
  pushup: 'plank',
  mountain_climber: 'plank',
  squat: 'wall_sit',
};

/** The clip should earn nothing as `id`. */
export const isStray = ({ exercise }: Label, id: ExerciseId): boolean =>
  exercise !== id && (exercise === 'none' || OVERLAPS[exercise] !== id);

/** What it earns as `id` would be a shortcut. Other exercise is not, and sitting is a wall sit to the model. */
export const isIdle = ({ exercise, effort, seated }: Label, id: ExerciseId): boolean =>
  exercise === 'none' && !effort && !(seated && id === 'wall_sit');

export const ownCount = ({ exercise, counts }: CountedClip): number =>
  exercise === 'none' ? 0 : counts[exercise];

const sum = <Item>(items: readonly Item[], measure: (item: Item) => number) =>
  items.reduce((total, item) => total + measure(item), 0);

const error = (clip: CountedClip) => Math.abs(ownCount(clip) - clip.count);

const scoredAs = (ids: readonly string[], clips: CountedClip[]) =>
  clips.filter((clip) => isScored(clip) && ids.includes(clip.exercise));

/** Σ abs(count − label), of Σ label. */
export function miscount(ids: readonly ExerciseId[], clips: CountedClip[]): Share {
  const scored = scoredAs(ids, clips);
  return { part: sum(scored, error), whole: sum(scored, ({ count }) => count) };
}

export function withinOne(ids: readonly ExerciseId[], clips: CountedClip[]): Share {
  const scored = scoredAs(ids, clips);
  return { part: scored.filter((clip) => error(clip) <= 1).length, whole: scored.length };
}

/** The most that any idle clip earns as one of `ids`. */
export const mostIdle = (ids: readonly ExerciseId[], clips: CountedClip[]): number =>
  Math.max(0, ...clips.flatMap((clip) => ids.filter((id) => isIdle(clip, id)).map((id) => clip.counts[id])));

/** Of the clips of rest, those that earn `least` reps or seconds, or more, as any exercise. */
export function restThatEarns(clips: CountedClip[], least: number): Share {
  const resting = clips.filter((clip) => EXERCISE_IDS.every((id) => isIdle(clip, id)));
  const earning = resting.filter(({ counts }) => Math.max(...Object.values(counts)) >= least);
  return { part: earning.length, whole: resting.length };
}

/** The most reps or breaths from any body that does not move. */
export const mostFromStillness = (clips: CountedClip[]): number =>
  Math.max(0, ...clips.flatMap(({ still, counts }) => (still ? MOVING_IDS.map((id) => counts[id]) : [])));

/** What clips of other exercises earn as one of `ids`, of the sum of all labels. */
export function crossCounts(ids: readonly ExerciseId[], clips: CountedClip[]): Share {
  const exercising = clips.filter(({ exercise }) => exercise !== 'none');
  return {
    part: sum(exercising, (clip) => sum(ids, (id) => (isStray(clip, id) ? clip.counts[id] : 0))),
    whole: sum(exercising, ({ count }) => count),
  };
}

export const atHome = (clips: CountedClip[]): CountedClip[] =>
  clips.filter(({ setting }) => setting === 'home');
