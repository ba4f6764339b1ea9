import { createCounter } from '@/lib/counting';
import type { Counter, CounterReading } from '@/types/counting';
import type { ExerciseId } from '@/types/exercise';

/** A counter that, as in the app, sees only the frames it asks for. */
export function createPacedCounter(id: ExerciseId): Counter {
  const counter = createCounter(id);
  let last: { timeMs: number; reading: CounterReading } | undefined;
  return {
    push(pose) {
      if (!last || pose.timeMs - last.timeMs >= last.reading.frameIntervalMs) {
        last = { timeMs: pose.timeMs, reading: counter.push(pose) };
      }
      return last.reading;
    },
  };
}
