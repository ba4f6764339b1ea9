import type { Bout } from '@/lib/rules/member';
import type { Counter, CounterReading } from '@/types/counting';
import type { Pose } from '@/types/pose';

/** A longer wait between frames is a pause or a camera restart, not exercise. */
const MAX_FRAME_GAP_MS = 2000;

/** One go at one exercise: its counter, and the running totals that are saved. */
export function startBout(identity: Pick<Bout, 'id' | 'exerciseId' | 'forMission'>, counter: Counter) {
  const totals: Bout = { ...identity, count: 0, durationSec: 0, avgConfidence: 0 };
  let lastMs: number | null = null;
  let offsetMs = 0;
  let interrupted = false;

  return {
    totals: totals as Readonly<Bout>,

    push(pose: Pose): CounterReading {
      // Each camera has its own clock, and the counter needs one that only rises.
      if (lastMs !== null && pose.timeMs + offsetMs <= lastMs) {
        offsetMs = lastMs + MAX_FRAME_GAP_MS - pose.timeMs;
      }
      const timeMs = pose.timeMs + offsetMs;
      const reading = counter.push(offsetMs === 0 ? pose : { ...pose, timeMs });
      const gapMs = timeMs - (lastMs ?? timeMs);
      if (!interrupted && gapMs < MAX_FRAME_GAP_MS && reading.phase !== 'away') totals.durationSec += gapMs / 1000;
      lastMs = timeMs;
      interrupted = false;
      totals.count = reading.count;
      totals.avgConfidence = reading.meanConfidence;
      return reading;
    },

    /** Keeps the time until the next frame out of the duration. */
    interrupt() {
      interrupted = true;
    },
  };
}
