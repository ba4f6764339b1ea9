import { JOINT, JOINT_COUNT } from '@/lib/pose';

import type { Projection } from './projection';

const BONES = [
  [JOINT.leftShoulder, JOINT.rightShoulder],
  [JOINT.leftHip, JOINT.rightHip],
  [JOINT.leftShoulder, JOINT.leftHip],
  [JOINT.rightShoulder, JOINT.rightHip],
  [JOINT.leftShoulder, JOINT.leftElbow],
  [JOINT.leftElbow, JOINT.leftWrist],
  [JOINT.rightShoulder, JOINT.rightElbow],
  [JOINT.rightElbow, JOINT.rightWrist],
  [JOINT.leftHip, JOINT.leftKnee],
  [JOINT.leftKnee, JOINT.leftAnkle],
  [JOINT.rightHip, JOINT.rightKnee],
  [JOINT.rightKnee, JOINT.rightAnkle],
] as const;

/** Below this the model is guessing. */
const MIN_SCORE = 0.3;
/** Furniture gets a stray joint or two; a person gets more. */
const MIN_JOINTS = 4;

/** SVG paths. A joint is a line of next to no length, which a round cap draws as a dot. */
export interface SkeletonPaths {
  bones: string;
  joints: string;
  trackedBones: string;
  trackedJoints: string;
}

/** A lone move draws nothing, and unlike an empty string it replaces the last path on every platform. */
const BLANK = 'M0 0';
export const NO_SKELETON: SkeletonPaths = {
  bones: BLANK,
  joints: BLANK,
  trackedBones: BLANK,
  trackedJoints: BLANK,
};

/** The body from the shoulders down, in the view's pixels. The face stays clear. */
export function skeletonPaths(
  points: readonly number[],
  tracked: readonly number[],
  { scale, left, top }: Projection,
): SkeletonPaths {
  const seen = new Map<number, string>();
  for (let joint: number = JOINT.leftShoulder; joint < JOINT_COUNT; joint++) {
    const x = Math.round(left + points[joint * 3]! * scale);
    const y = Math.round(top + points[joint * 3 + 1]! * scale);
    if (points[joint * 3 + 2]! >= MIN_SCORE && Number.isFinite(x + y)) seen.set(joint, `${x} ${y}`);
  }
  if (seen.size < MIN_JOINTS) return NO_SKELETON;

  const paths = { ...NO_SKELETON };
  for (const [from, to] of BONES) {
    if (!seen.has(from) || !seen.has(to)) continue;
    const layer = tracked.includes(from) && tracked.includes(to) ? 'trackedBones' : 'bones';
    paths[layer] += `M${seen.get(from)}L${seen.get(to)}`;
  }
  for (const [joint, at] of seen) paths[tracked.includes(joint) ? 'trackedJoints' : 'joints'] += `M${at}h.1`;
  return paths;
}
