import { createCounter } from '@/lib/counting';
import { countPoses } from '@/scripts/replay';
import type { Sight } from '@/tests/support/bodies';
import type { ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

/** Every frame's reading, with no frame left out. */
export function readings(id: ExerciseId, poses: Pose[]) {
  const counter = createCounter(id);
  return poses.map((pose) => ({ timeMs: pose.timeMs, ...counter.push(pose) }));
}

export const lastReading = (id: ExerciseId, poses: Pose[]) => readings(id, poses).at(-1)!;

/** The hints in the order shown, without repeats. */
export const hintsOf = (id: ExerciseId, poses: Pose[]) =>
  readings(id, poses)
    .map(({ hint }) => hint)
    .filter((hint, i, all) => hint && hint !== all[i - 1]);

/** The views in which the count is not `expected`, with what it was and the rules that refused anything. */
export const miscounts = (id: ExerciseId, views: Sight[], expected: number) =>
  views.flatMap(({ view, poses }) => {
    const rules = new Set<string>();
    const count = countPoses(id, poses, (rule) => rules.add(rule));
    return count === expected ? [] : `${id}, ${view}: ${count} (${[...rules].join('; ')})`;
  });

/** Changes the joints of every frame. */
export const edited = (poses: Pose[], edit: (points: number[], frame: number) => void): Pose[] =>
  poses.map((pose, frame) => {
    const points = [...pose.points];
    edit(points, frame);
    return { ...pose, points };
  });
