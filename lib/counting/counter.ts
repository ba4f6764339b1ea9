import type { Counter, CounterReading } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';

import { CUE_MS } from './cue';

/** Left-side joints of the tracked angle, and the degrees at which a rep is down and up again. */
const ANGLES: Partial<Record<ExerciseId, [number, number, number, number, number]>> = {
  squat: [11, 13, 15, 120, 145],
  pushup: [5, 7, 9, 110, 135],
  jumping_jack: [11, 5, 7, 110, 50],
  crunch: [5, 11, 13, 100, 115],
};

/** Counts by one joint angle, or by the shoulders' rise in each cue. */
export function createCounter(id: ExerciseId): Counter {
  const [a, b, c, down, up] = ANGLES[id] ?? [11, 5, 6, 0, 1];
  const trackedJoints = id === 'breathing' ? [5, 6] : [a, b, c, a + 1, b + 1, c + 1];
  let phase: CounterReading['phase'] = 'waiting';
  let [count, depth, seenMs, cueStartMs, low, high, sum, frames] = [0, 0, NaN, NaN, Infinity, 0, 0, 0];
  let isDown = false;
  return {
    push({ points, timeMs }) {
      const at = (joint: number, field: number) => points[joint * 3 + field] ?? 0;
      const confidence = trackedJoints.reduce((total, j) => total + at(j, 2), 0) / trackedJoints.length;
      if (confidence >= 0.4 || Number.isNaN(seenMs)) seenMs = timeMs;
      if (timeMs - seenMs > 3000) [phase, cueStartMs] = ['away', NaN];
      if (confidence >= 0.4) {
        [sum, frames] = [sum + confidence, frames + 1];
        if (id === 'breathing') {
          phase = 'counting';
          if (Number.isNaN(cueStartMs)) cueStartMs = timeMs;
          const height = at(5, 1) / Math.abs(at(5, 0) - at(6, 0));
          [low, high] = [Math.min(low, height), Math.max(high, height)];
          depth = Math.min(1, (high - height) / 0.025);
          if (timeMs - cueStartMs >= CUE_MS) {
            if (high - low > 0.025) count++;
            [cueStartMs, low, high] = [cueStartMs + CUE_MS, Infinity, 0];
          }
        } else {
          const heading = (to: number) => Math.atan2(at(to, 1) - at(b, 1), at(to, 0) - at(b, 0));
          const degrees = (Math.acos(Math.cos(heading(a) - heading(c))) * 180) / Math.PI;
          depth = Math.max(0, Math.min(1, (degrees - up) / (down - up)));
          if (depth === 0) [phase, count, isDown] = ['counting', count + Number(isDown), false];
          else if (depth === 1 && phase === 'counting') isDown = true;
        }
      }
      return {
        count,
        phase,
        depth,
        hint: phase === 'counting' ? null : confidence < 0.4 ? 'step_in' : 'start_pose',
        meanConfidence: frames ? sum / frames : 0,
        trackedJoints,
        cueMs: Number.isNaN(cueStartMs) ? null : timeMs - cueStartMs,
        frameIntervalMs: phase === 'away' ? 330 : id === 'breathing' ? 130 : 60,
      };
    },
  };
}
