import { EXERCISES } from '@/lib/rules/exercises';
import type { ExerciseId } from '@/types/exercise';

import { isScored, type Label } from './labels';

export interface CountedClip extends Label {
  counts: Record<ExerciseId, number>;
}

export interface Figures {
  scoredClips: number;
  withinOne: number;
  /** Σ abs(count − label) ÷ Σ label. Null with nothing to score. */
  miscount: number | null;
  /** Counted in clips of no exercise. */
  falseCounts: number;
  /** Counted in clips of another exercise. */
  crossCounts: number;
}

/** A still top of a push-up or climber is a plank, and a still squat at depth is a wall sit. */
const OVERLAPS: Partial<Record<ExerciseId, ExerciseId>> = {
  pushup: 'plank',
  mountain_climber: 'plank',
  squat: 'wall_sit',
};

export const isStray = ({ exercise }: Label, id: ExerciseId): boolean =>
  exercise !== id && (exercise === 'none' || OVERLAPS[exercise] !== id);

export const ownCount = ({ exercise, counts }: CountedClip): number =>
  exercise === 'none' ? 0 : counts[exercise];

const sum = <Item>(items: readonly Item[], measure: (item: Item) => number) =>
  items.reduce((total, item) => total + measure(item), 0);

/** The figures for `ids` together. Seconds are left out of a miscount that has reps in it. */
export function figuresFor(ids: readonly ExerciseId[], clips: CountedClip[]): Figures {
  const error = (clip: CountedClip) => Math.abs(ownCount(clip) - clip.count);
  const scoredAs = (among: readonly string[]) =>
    clips.filter((clip) => isScored(clip) && among.includes(clip.exercise));
  const repIds = ids.filter((id) => EXERCISES[id].kind === 'reps');
  const measured = scoredAs(repIds.length > 0 ? repIds : ids);
  const labelled = sum(measured, ({ count }) => count);
  const strays = (clip: CountedClip) => sum(ids, (id) => (isStray(clip, id) ? clip.counts[id] : 0));
  return {
    scoredClips: scoredAs(ids).length,
    withinOne: scoredAs(ids).filter((clip) => error(clip) <= 1).length,
    miscount: labelled > 0 ? sum(measured, error) / labelled : null,
    falseCounts: sum(clips, (clip) => (clip.exercise === 'none' ? strays(clip) : 0)),
    crossCounts: sum(clips, (clip) => (clip.exercise === 'none' ? 0 : strays(clip))),
  };
}
