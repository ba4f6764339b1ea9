import type { SessionProgress } from '@/lib/rules/member';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { Attempt, Counter, CounterReading } from '@/types/counting';
import type { Pose } from '@/types/pose';

import type { SessionReading, WorkoutDisplay } from './state';
import { SET_GAP_MS, SLOWEST_REP_MS } from './timing';

/** A longer wait between frames is a pause or a camera restart, not exercise. */
const MAX_FRAME_GAP_MS = 2000;
/** From this depth on, a rep is under way. */
const MOVING_DEPTH = 0.2;

export interface TimedAttempt extends Attempt {
  /** How much of the session's duration had passed when it ended. */
  atSec: number;
}

/** What the camera saw of one exercise. The attempts and sets are shown in the summary, and never stored. */
export interface SessionReport extends Pick<SessionProgress, 'id' | 'exerciseId' | 'count' | 'durationSec'> {
  attempts: TimedAttempt[];
  sets: number[];
}

/** The counter refuses some other movement, such as shaking the arms out, by asking for the start pose. */
const withoutStray = (reading: CounterReading): CounterReading =>
  reading.attempt?.isCounted === false && reading.attempt.hint === 'start_pose'
    ? { ...reading, attempt: null }
    : reading;

/** One go at one exercise: its counter, its attempts and sets, and the running totals that are saved. */
export function trackSession(
  identity: Pick<SessionProgress, 'id' | 'exerciseId' | 'forMission'>,
  counter: Counter,
) {
  const { kind } = EXERCISES[identity.exerciseId];
  const totals = { ...identity, count: 0, durationSec: 0, surplusSec: 0, longestSet: 0, avgConfidence: 0 };
  const attempts: TimedAttempt[] = [];
  const sets: number[] = [];
  let isInSet = false;
  let lastMs = NaN;
  let sinceWorkMs = 0;
  let movingMs = 0;

  function followSet({ count, attempt, depth }: CounterReading, passedMs: number) {
    const earned = count - totals.count;
    const hasWorked = earned > 0 || attempt !== null;
    sinceWorkMs = hasWorked ? 0 : sinceWorkMs + passedMs;
    movingMs = kind === 'reps' && depth >= MOVING_DEPTH && !hasWorked ? movingMs + passedMs : 0;
    if (earned > 0) sets.push((isInSet ? sets.pop()! : 0) + earned);
    const goesOn = sinceWorkMs < SET_GAP_MS[kind] || (movingMs > 0 && movingMs < SLOWEST_REP_MS);
    isInSet = earned > 0 || (isInSet && goesOn);
  }

  return {
    totals: totals as Readonly<SessionProgress>,

    /** The rest before an exercise is no part of its duration, and moving the phone then is no failed attempt. */
    push(pose: Pose, stage: WorkoutDisplay['stage']): SessionReading {
      const reading = withoutStray(counter.push(pose));
      const { attempt } = reading;
      const gapMs = pose.timeMs - lastMs;
      const passedMs = gapMs > 0 && gapMs < MAX_FRAME_GAP_MS ? gapMs : 0;
      lastMs = pose.timeMs;
      followSet(reading, passedMs);

      const activeSec = stage === 'rest' || reading.phase === 'away' ? 0 : passedMs / 1000;
      totals.durationSec += activeSec;
      if (stage === 'met' || stage === 'saving') totals.surplusSec += activeSec;
      totals.count = reading.count;
      totals.longestSet = Math.max(totals.longestSet, sets.at(-1) ?? 0);
      totals.avgConfidence = reading.meanConfidence;
      // Past the target, what is refused is most likely the member getting up.
      if (attempt && (attempt.isCounted || stage === 'setup' || stage === 'counting')) {
        attempts.push({ ...attempt, atSec: totals.durationSec });
      }
      return { ...reading, isInSet, longestSet: totals.longestSet };
    },

    /** Ends the set, and keeps the time until the next frame out of the duration. */
    interrupt() {
      lastMs = NaN;
      isInSet = false;
    },

    report: (): SessionReport => ({ ...totals, attempts: [...attempts], sets: [...sets] }),
  };
}
