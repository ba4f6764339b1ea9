import type { ExerciseId } from '@/types/exercise';
import type { Mission, WorkoutSession } from '@/types/records';

import { toInstant } from './dates';
import type { Context, Work } from './mission';

/** One go at one exercise. Its figures are running totals, so saving it again adds nothing. */
export interface SessionProgress {
  id: string;
  exerciseId: ExerciseId;
  /** False in an extra session. */
  forMission: boolean;
  count: number;
  /** The most counted without a break. */
  longestSet?: number;
  durationSec: number;
  /** The part of the duration that came after the mission's target was met. */
  surplusSec?: number;
  avgConfidence: number;
  /** How long ago this was counted. Work belongs to that moment, however late its save succeeds. */
  ageMs?: number;
}

/** What `progress` adds to the records that it has been saved as, if anything. */
export function unsavedWork(
  progress: SessionProgress,
  saved: readonly WorkoutSession[],
): Required<Work> | null {
  const added = (figure: 'count' | 'durationSec' | 'surplusSec') =>
    saved.reduce((left, part) => left - (part[figure] ?? 0), Math.round(progress[figure] ?? 0));
  const [count, durationSec] = [added('count'), added('durationSec')];
  if (count < 0 || durationSec < 0 || count + durationSec === 0) return null;
  return {
    exerciseId: progress.exerciseId,
    count,
    durationSec,
    surplusSec: Math.max(added('surplusSec'), 0),
  };
}

/** An empty record for the part of a session that falls on a mission's date. */
export function nextPart(
  progress: SessionProgress,
  saved: readonly WorkoutSession[],
  mission: Mission,
  { now, isPro }: Context,
): WorkoutSession {
  const sum = (figure: 'count' | 'durationSec') => saved.reduce((total, part) => total + part[figure], 0);
  return {
    id: `${progress.id}.${saved.length + 1}`,
    date: mission.date,
    exerciseId: progress.exerciseId,
    missionId: progress.forMission ? mission.id : null,
    asPro: isPro,
    startedAt: toInstant(now.assumedMs - (Math.round(progress.durationSec) - sum('durationSec')) * 1000),
    count: 0,
    ...(saved.length > 0 && { countBefore: sum('count') }),
    durationSec: 0,
    avgConfidence: 0,
  };
}

export const extendPart = (
  part: WorkoutSession,
  work: Required<Work>,
  { longestSet, avgConfidence }: SessionProgress,
): WorkoutSession => ({
  ...part,
  count: part.count + work.count,
  ...(longestSet && { longestSet }),
  durationSec: part.durationSec + work.durationSec,
  surplusSec: (part.surplusSec ?? 0) + work.surplusSec,
  avgConfidence: Math.round(avgConfidence * 100) / 100,
});
