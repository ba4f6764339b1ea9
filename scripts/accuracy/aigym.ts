import { angleDeg } from '@/lib/counting/geometry';
import { JOINT } from '@/lib/pose';
import type { ExerciseId } from '@/types/exercise';
import type { Pose } from '@/types/pose';

const [DOWN_DEG, UP_DEG] = [90, 145];

const ANGLES: Partial<Record<ExerciseId, [number, number, number]>> = {
  squat: [JOINT.leftHip, JOINT.leftKnee, JOINT.leftAnkle],
  pushup: [JOINT.leftShoulder, JOINT.leftElbow, JOINT.leftWrist],
};

export const AIGYM_EXERCISES = Object.keys(ANGLES) as ExerciseId[];

/** The baseline, Ultralytics AIGym's published rule: the left side's angle goes under 90° after over 145°. */
export function countLikeAiGym(id: ExerciseId, poses: readonly Pose[]): number {
  const joints = ANGLES[id];
  if (!joints) return 0;
  let count = 0;
  let isUp = false;
  for (const { points } of poses) {
    const at = (joint: number) => ({ x: points[joint * 3]!, y: points[joint * 3 + 1]! });
    const angle = angleDeg(at(joints[0]), at(joints[1]), at(joints[2]));
    if (angle < DOWN_DEG && isUp) count++;
    isUp = angle > UP_DEG || (isUp && angle >= DOWN_DEG);
  }
  return count;
}
