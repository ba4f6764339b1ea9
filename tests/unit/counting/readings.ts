import { createCounter } from '@/lib/counting';
import { countPoses } from '@/scripts/replay';
import { film, PLACES, type Filming, type Motion } from '@/tests/support/bodies';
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

export const fromAround = (motion: Motion, yaws: number[], filming: Filming = {}) =>
  yaws.flatMap((yawDeg) =>
    Object.entries(PLACES).map(([name, place]) => ({
      view: `${yawDeg}° ${name}`,
      poses: film(motion, { yawDeg, ...place, ...filming }),
    })),
  );

/** The views in which the count is not `expected`, with what it was and the rules that refused anything. */
export const miscounts = (id: ExerciseId, views: ReturnType<typeof fromAround>, expected: number) =>
  views.flatMap(({ view, poses }) => {
    const rules = new Set<string>();
    const count = countPoses(id, poses, (rule) => rules.add(rule));
    return count === expected ? [] : `${id}, ${view}: ${count} (${[...rules].join('; ')})`;
  });

/** The views in which anything counts. */
export const viewsThatCount = (id: ExerciseId, views: ReturnType<typeof fromAround>) =>
  views.filter(({ poses }) => countPoses(id, poses) > 0).map(({ view }) => view);

/** Changes the joints of every frame. */
export const edited = (poses: Pose[], edit: (points: number[], frame: number) => void): Pose[] =>
  poses.map((pose, frame) => {
    const points = [...pose.points];
    edit(points, frame);
    return { ...pose, points };
  });
