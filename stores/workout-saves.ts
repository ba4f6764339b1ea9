import { Refusal, type Bout } from '@/lib/rules/member';
import type { Today } from '@/lib/rules/today';
import type { Training } from '@/lib/services/training/training';
import type { ExerciseId } from '@/types/exercise';
import type { Mission } from '@/types/records';

export type WorkoutTraining = Pick<Training, 'logBout' | 'skip' | 'subscribe'>;

const RETRY_MS = 3000;

type Write = { bout: Bout } | { skipped: ExerciseId };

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
        const today = await ('bout' in write ? training.logBout(write.bout) : training.skip(write.skipped));
        if ('bout' in write) savedCounts.set(key, write.bout.count);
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
    log: (bout: Bout) => enqueue(bout.id, { bout }),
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
          .flatMap((write) => ('bout' in write && write.bout.exerciseId === exerciseId ? [write.bout] : []))
          .reduce((sum, bout) => sum + bout.count - (savedCounts.get(bout.id) ?? 0), 0);
      const targets = mission.targets.map(({ exerciseId, target, done }) => ({
        exerciseId,
        target,
        done: Math.min(target, done + unsaved(exerciseId)),
      }));
      return { date: mission.date, status: mission.status, targets, error };
    },
  };
}
