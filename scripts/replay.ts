import { createCounter, type RefusalListener } from '@/lib/counting';
import type { ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

/** Counts a recording as the app would: the counter sees only the frames that it asks for. */
export function countPoses(id: ExerciseId, poses: readonly Pose[], onRefusal?: RefusalListener): number {
  const counter = createCounter(id, onRefusal);
  let count = 0;
  let dueMs = -Infinity;
  for (const pose of poses) {
    if (pose.timeMs < dueMs) continue;
    const reading = counter.push(pose);
    count = reading.count;
    dueMs = pose.timeMs + reading.frameIntervalMs;
  }
  return count;
}
