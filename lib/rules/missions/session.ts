import type { ExerciseId } from '@/types/exercise';
import type { Mission, WorkoutSession } from '@/types/records';

import { toInstant } from '../time/dates';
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

/** Where a session's work on one date is filed. */
export const newPart = (
  { id, exerciseId, forMission }: SessionProgress,
  number: number,
  mission: Mission,
): Pick<WorkoutSession, 'id' | 'date' | 'exerciseId' | 'missionId'> => ({
  id: `${id}.${number}`,
  date: mission.date,
  exerciseId,
  missionId: forMission ? mission.id : null,
});

/** A part, new or saved before, with the work added. */
export function extendPart(
  part: ReturnType<typeof newPart> & Partial<WorkoutSession>,
  work: Required<Work>,
  progress: SessionProgress,
  { now, isPro }: Pick<Context, 'now' | 'isPro'>,
): WorkoutSession {
  const { longestSet } = progress;
  const count = (part.count ?? 0) + work.count;
  const surplusSec = (part.surplusSec ?? 0) + work.surplusSec;
  return {
    asPro: isPro,
    startedAt: toInstant(now.assumedMs - work.durationSec * 1000),
    ...part,
    count,
    ...(progress.count > count && { countBefore: progress.count - count }),
    ...(longestSet && { longestSet }),
    durationSec: (part.durationSec ?? 0) + work.durationSec,
    ...(surplusSec > 0 && { surplusSec }),
    avgConfidence: Math.round(progress.avgConfidence * 100) / 100,
  };
}
