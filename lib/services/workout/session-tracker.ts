import type { SessionProgress } from '@/lib/rules/account';
import type { Attempt, Counter, CounterReading } from '@/types/counting';
import type { Pose } from '@/types/pose';

/** A longer wait between frames is a pause or a camera restart, not exercise. */
const MAX_FRAME_GAP_MS = 2000;

export interface TimedAttempt extends Attempt {
  /** How much of the session's duration had passed when it ended. */
  atSec: number;
}

/** What the camera saw of one exercise. The attempts are shown in the summary, and never stored. */
export interface SessionReport extends Pick<SessionProgress, 'exerciseId' | 'count' | 'durationSec'> {
  attempts: TimedAttempt[];
}

/** One go at one exercise: its counter, its attempts, and the running totals that are saved. */
export function trackSession(
  identity: Pick<SessionProgress, 'id' | 'exerciseId' | 'forMission'>,
  counter: Counter,
) {
  const totals: SessionProgress = { ...identity, count: 0, durationSec: 0, avgConfidence: 0 };
  const attempts: TimedAttempt[] = [];
  let lastMs = NaN;

  return {
    totals: totals as Readonly<SessionProgress>,

    /** A rest is no part of the duration, and moving the phone during one is no failed attempt. */
    push(pose: Pose, isResting: boolean): CounterReading {
      const reading = counter.push(pose);
      const { attempt } = reading;
      const gapMs = pose.timeMs - lastMs;
      lastMs = pose.timeMs;
      const isActive = !isResting && reading.phase !== 'away';
      if (isActive && gapMs > 0 && gapMs < MAX_FRAME_GAP_MS) totals.durationSec += gapMs / 1000;
      totals.count = reading.count;
      totals.avgConfidence = reading.meanConfidence;
      // The counter answers a repeated frame with its last reading.
      if (attempt && gapMs !== 0 && (attempt.isCounted || !isResting)) {
        attempts.push({ ...attempt, atSec: totals.durationSec });
      }
      return reading;
    },

    /** Keeps the time until the next frame out of the duration. */
    interrupt() {
      lastMs = NaN;
    },

    report: (): SessionReport => ({ ...totals, attempts: [...attempts] }),
  };
}
