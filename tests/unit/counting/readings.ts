import { createCounter } from '@/lib/counting';
import { countPoses } from '@/scripts/replay';
import { film, type Filming, type Motion } from '@/tests/support/bodies';
import type { ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

/** A phone on the floor, on a chair and on a shelf. */
const HEIGHTS_M = [0.15, 0.8, 1.4];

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

export const fromAround = (motion: Motion, yaws: number[], filming: Filming = {}) =>
  yaws.flatMap((yawDeg) =>
    HEIGHTS_M.map((heightM) => ({
      view: `${yawDeg}° at ${heightM} m`,
      poses: film(motion, { yawDeg, heightM, ...filming }),
    })),
  );

/** The views in which the count is not `expected`, with what it was. */
export const miscounts = (id: ExerciseId, views: ReturnType<typeof fromAround>, expected: number) =>
  views.flatMap(({ view, poses }) => {
    const count = countPoses(id, poses);
    return count === expected ? [] : `${id}, ${view}: ${count}`;
  });

/** Changes the joints of every frame. */
export const edited = (poses: Pose[], edit: (points: number[], frame: number) => void): Pose[] =>
  poses.map((pose, frame) => {
    const points = [...pose.points];
    edit(points, frame);
    return { ...pose, points };
  });
