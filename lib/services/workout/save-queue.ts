import { StorageFull } from '@/lib/db/database';
import { Refusal, type SessionProgress } from '@/lib/rules/member';
import type { Today } from '@/lib/rules/today';
import type { Training } from '@/lib/services/training/training';
import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, Mission } from '@/types/records';

import type { MissionProgress } from './state';

export type WorkoutTraining = Pick<Training, 'saveProgress' | 'skip' | 'subscribe'>;

const RETRY_MS = 3000;
/** The time left in a day is heard only after the transaction that read it, which can be slow. */
const DEADLINE_DOUBT_MS = 10_000;

/** A database's own words mean nothing to a member. */
const STORAGE_FULL = 'Free up some storage on this phone, and keep the app open.';
const SAVE_FAILED = 'The app keeps trying, so leave it open.';

/** The day on screen, and when it ends by the elapsed clock. */
interface Day {
  date: IsoDate;
  endsAtMs: number;
}

interface Snapshot {
  progress: SessionProgress;
  countedAtMs: number;
  /** The day on which it was counted, if that is certain. */
  date: IsoDate | null;
}

type Write = Snapshot | { skipped: ExerciseId };

interface Options {
  /** A steady clock that runs on while the phone sleeps. */
  elapsedMs: () => number;
  onChange: () => void;
  onFault: (error: unknown) => void;
}

/**
 * Saves a workout's progress in order, one write at a time, and keeps trying after a failure, even once
 * the screen has gone. Counting never waits for it, and a rep belongs to the moment when it was counted.
 */
export function createSaveQueue(training: WorkoutTraining, { elapsedMs, onChange, onFault }: Options) {
  const waiting = new Set<Write>();
  const savedCounts = new Map<string, number>();
  let latest: Today | undefined;
  let day: Day | undefined;
  let error: string | null = null;
  let writing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const snapshots = () => [...waiting].filter((write) => 'progress' in write);

  function hear(today: Today) {
    latest = today;
    day = { date: today.mission.date, endsAtMs: elapsedMs() + today.remainingMs };
  }

  async function send(write: Write): Promise<Today | null> {
    if ('skipped' in write) return training.skip(write.skipped);
    const { progress, countedAtMs } = write;
    const today = await training.saveProgress({ ...progress, ageMs: elapsedMs() - countedAtMs });
    savedCounts.set(progress.id, progress.count);
    return today;
  }

  async function flush() {
    if (writing) return;
    writing = true;
    clearTimeout(retryTimer);
    try {
      for (const write of waiting) {
        const today = await send(write);
        waiting.delete(write);
        if (today) hear(today);
        error = null;
        onChange();
      }
    } catch (cause) {
      if (cause instanceof Refusal) error = cause.message;
      else {
        if (error === null && !(cause instanceof StorageFull)) onFault(cause);
        error = cause instanceof StorageFull ? STORAGE_FULL : SAVE_FAILED;
        retryTimer = setTimeout(() => void flush(), RETRY_MS);
      }
      onChange();
    }
    writing = false;
  }

  function enqueue(write: Write) {
    waiting.add(write);
    void flush();
  }

  /** What the waiting snapshots add to each exercise of a date's mission. */
  function unsavedCounts(missionDate: IsoDate) {
    const counts = new Map(savedCounts);
    const unsaved: Partial<Record<ExerciseId, number>> = {};
    for (const { progress, date } of snapshots()) {
      const { id, exerciseId, count } = progress;
      if ((date ?? missionDate) === missionDate) {
        unsaved[exerciseId] = (unsaved[exerciseId] ?? 0) + count - (counts.get(id) ?? 0);
      }
      counts.set(id, count);
    }
    return unsaved;
  }

  return {
    /** Its figures are running totals, so it takes the place of the session's earlier ones of that day. */
    saveProgress(progress: SessionProgress) {
      const countedAtMs = elapsedMs();
      const date = day && countedAtMs < day.endsAtMs - DEADLINE_DOUBT_MS ? day.date : null;
      for (const earlier of snapshots()) {
        if (date && earlier.date === date && earlier.progress.id === progress.id) waiting.delete(earlier);
      }
      enqueue({ progress, countedAtMs, date });
    },
    skip: (skipped: ExerciseId) => enqueue({ skipped }),
    retry: () => void flush(),

    /** Follows changes made elsewhere, such as midnight or a sync. Returns the way to stop. */
    follow: () =>
      training.subscribe((today: Today | null) => {
        // A write under way brings a newer mission, together with the count that it includes.
        if (writing || !today) return;
        hear(today);
        onChange();
      }),

    /** What the member can do about the last write, if it failed. */
    error: () => error,

    /** The mission as it will be once everything is saved. `initial` stands until a newer one is heard of. */
    progress(initial: Mission): MissionProgress {
      const { date, status, targets } = latest?.mission ?? initial;
      const unsaved = unsavedCounts(date);
      return {
        date,
        status,
        targets: targets.map(({ exerciseId, target, done }) => ({
          exerciseId,
          target,
          done: Math.min(target, done + (unsaved[exerciseId] ?? 0)),
        })),
        hasEarlierWork: snapshots().some((snapshot) => snapshot.date !== date),
        completedOn: latest?.news.completion?.mission.date ?? null,
      };
    },
  };
}
