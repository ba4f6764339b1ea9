import { Refusal, type SessionProgress } from '@/lib/rules/account';
import type { Today } from '@/lib/rules/today';
import type { Training } from '@/lib/services/training/training';
import type { ExerciseId } from '@/types/exercise';
import type { Mission } from '@/types/records';

export type WorkoutTraining = Pick<Training, 'saveProgress' | 'skip' | 'subscribe'>;

const RETRY_MS = 3000;

type Write = { progress: SessionProgress } | { skipped: ExerciseId };

/**
 * Saves a workout's progress in order, one write at a time, and keeps trying after a failure, even once
 * the screen has gone. Counting never waits for it: `done` adds what is not yet saved.
 */
export function createSaves(training: WorkoutTraining, initial: Mission, onChange: () => void) {
  const waiting = new Map<string, Write>();
  const savedCounts = new Map<string, number>();
  let mission = initial;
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
        mission = today?.mission ?? mission;
        error = null;
        onChange();
      }
    } catch (cause) {
      error = cause instanceof Error ? cause.message : String(cause);
      if (!(cause instanceof Refusal)) retryTimer = setTimeout(() => void flush(), RETRY_MS);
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

  return {
    log: (progress: SessionProgress) => enqueue(progress.id, { progress }),
    skip: (skipped: ExerciseId) => enqueue(skipped, { skipped }),
    retry: () => void flush(),

    /** Follows changes made elsewhere, such as midnight or a sync. Returns the way to stop. */
    follow: () =>
      training.subscribe((today: Today | null) => {
        // A write under way brings a newer mission, together with the count that it includes.
        if (writing || !today) return;
        mission = today.mission;
        onChange();
      }),

    read() {
      const unsaved = (exerciseId: ExerciseId) =>
        [...waiting.values()]
          .flatMap((write) =>
            'progress' in write && write.progress.exerciseId === exerciseId ? [write.progress] : [],
          )
          .reduce((sum, progress) => sum + progress.count - (savedCounts.get(progress.id) ?? 0), 0);
      const targets = mission.targets.map(({ exerciseId, target, done }) => ({
        exerciseId,
        target,
        done: Math.min(target, done + unsaved(exerciseId)),
      }));
      return { date: mission.date, status: mission.status, targets, error };
    },
  };
}
