import { StorageFull } from '@/lib/db/database';
import { Refusal, type SessionProgress } from '@/lib/rules/account';
import type { Today } from '@/lib/rules/today';
import type { Training } from '@/lib/services/training/training';
import type { ExerciseId } from '@/types/exercise';
import type { Mission } from '@/types/records';

import type { MissionProgress } from './state';

export type WorkoutTraining = Pick<Training, 'saveProgress' | 'skip' | 'subscribe'>;

const RETRY_MS = 3000;

/** A database's own words mean nothing to a member, and a full disk is the usual cause. */
const SAVE_FAILED = 'Free up some storage on this phone, and keep the app open.';

type Write = { progress: SessionProgress } | { skipped: ExerciseId };

interface Listeners {
  onChange: () => void;
  onFault: (error: unknown) => void;
}

/**
 * Saves a workout's progress in order, one write at a time, and keeps trying after a failure, even once
 * the screen has gone. Counting never waits for it.
 */
export function createSaveQueue(training: WorkoutTraining, { onChange, onFault }: Listeners) {
  const waiting = new Map<string, Write>();
  const savedCounts = new Map<string, number>();
  let latestMission: Mission | undefined;
  let error: string | null = null;
  let writing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flush() {
    if (writing) return;
    writing = true;
    clearTimeout(retryTimer);
    try {
      for (const [key, write] of waiting) {
        const today = await ('progress' in write
          ? training.saveProgress(write.progress)
          : training.skip(write.skipped));
        if ('progress' in write) savedCounts.set(key, write.progress.count);
        if (waiting.get(key) === write) waiting.delete(key);
        latestMission = today?.mission ?? latestMission;
        error = null;
        onChange();
      }
    } catch (cause) {
      if (cause instanceof Refusal) error = cause.message;
      else {
        if (error === null && !(cause instanceof StorageFull)) onFault(cause);
        error = SAVE_FAILED;
        retryTimer = setTimeout(() => void flush(), RETRY_MS);
      }
      onChange();
    }
    writing = false;
  }

  /** Moves the key to the end, so that a flush under way comes to it again. */
  function enqueue(key: string, write: Write) {
    waiting.delete(key);
    waiting.set(key, write);
    void flush();
  }

  function unsavedCount(exerciseId: ExerciseId): number {
    return [...waiting.values()]
      .flatMap((write) =>
        'progress' in write && write.progress.exerciseId === exerciseId ? write.progress : [],
      )
      .reduce((sum, { id, count }) => sum + count - (savedCounts.get(id) ?? 0), 0);
  }

  return {
    saveProgress: (progress: SessionProgress) => enqueue(progress.id, { progress }),
    skip: (skipped: ExerciseId) => enqueue(skipped, { skipped }),
    retry: () => void flush(),

    /** Follows changes made elsewhere, such as midnight or a sync. Returns the way to stop. */
    follow: () =>
      training.subscribe((today: Today | null) => {
        // A write under way brings a newer mission, together with the count that it includes.
        if (writing || !today) return;
        latestMission = today.mission;
        onChange();
      }),

    /** What the member can do about the last write, if it failed. */
    error: () => error,

    /** The mission as it will be once everything is saved. `initial` stands until a newer one is heard of. */
    progress(initial: Mission): MissionProgress {
      const { date, status, targets } = latestMission ?? initial;
      return {
        date,
        status,
        targets: targets.map(({ exerciseId, target, done }) => ({
          exerciseId,
          target,
          done: Math.min(target, done + unsavedCount(exerciseId)),
        })),
      };
    },
  };
}
