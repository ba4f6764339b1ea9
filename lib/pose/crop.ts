import { FRAME_SIDE_PX, type Box } from './frame';
import { JOINT, JOINT_COUNT } from './joints';

/** MoveNet sees a square of this many pixels. */
export const INPUT_SIDE_PX = 192;

/** The square of the letterboxed frame that the model looks at. It may overhang the frame. */
export interface Crop {
  left: number;
  top: number;
  side: number;
}

export const WHOLE_FRAME: Crop = { left: 0, top: 0, side: FRAME_SIDE_PX };

/** The frame's row or column for each of the model's. One past the last stands for black. */
export function sampledLines(start: number, side: number): Int32Array<ArrayBuffer> {
  'worklet';
  const lines = new Int32Array(INPUT_SIDE_PX);
  const step = side / INPUT_SIDE_PX;
  for (let line = 0; line < INPUT_SIDE_PX; line++) {
    const at = start + (line + 0.5) * step;
    lines[line] = at >= 0 && at < FRAME_SIDE_PX ? at : FRAME_SIDE_PX;
  }
  return lines;
}

/** A joint, in the pixels of the letterboxed frame. */
export interface Keypoint {
  x: number;
  y: number;
  score: number;
}

/** Reads the model's answer for `crop`: 17 × (y, x, score), as fractions of the crop. */
export function keypointsOf(output: ArrayLike<number>, { left, top, side }: Crop): Keypoint[] {
  'worklet';
  return Array.from({ length: JOINT_COUNT }, (_, joint) => ({
    x: left + output[joint * 3 + 1]! * side,
    y: top + output[joint * 3]! * side,
    score: output[joint * 3 + 2]!,
  }));
}

/** Room to keep on every side of the hips, in torso lengths. Without it the crop shuts out a lost limb. */
const TORSO_ROOM = 1.2;

export function boxAround(keypoints: Keypoint[]): Box {
  'worklet';
  const [leftHip, rightHip] = [keypoints[JOINT.leftHip]!, keypoints[JOINT.rightHip]!];
  const [hipX, hipY] = [(leftHip.x + rightHip.x) / 2, (leftHip.y + rightHip.y) / 2];
  const shoulders = [keypoints[JOINT.leftShoulder]!, keypoints[JOINT.rightShoulder]!];
  const torso = Math.max(...shoulders.map(({ x, y }) => Math.max(Math.abs(x - hipX), Math.abs(y - hipY))));
  const room = TORSO_ROOM * torso;
  const [xs, ys] = [keypoints.map(({ x }) => x), keypoints.map(({ y }) => y)];
  return {
    left: Math.min(hipX - room, ...xs),
    top: Math.min(hipY - room, ...ys),
    right: Math.max(hipX + room, ...xs),
    bottom: Math.max(hipY + room, ...ys),
  };
}

/** The model scores best on a body that nearly fills its view. */
const MARGIN = 1.25;
const MIN_SIDE_PX = 96;

export function cropAround({ left, top, right, bottom }: Box): Crop {
  'worklet';
  const wanted = MARGIN * Math.max(right - left, bottom - top);
  const side = Math.min(FRAME_SIDE_PX, Math.max(MIN_SIDE_PX, wanted));
  return { left: (left + right - side) / 2, top: (top + bottom - side) / 2, side };
}
