import type { Pose } from '@/types/pose';

import { nextCrop, type Crop } from './crop';
import { brightnessOf, letterbox, type LetterboxedFrame } from './frame';
import { JOINT_COUNT } from './joints';

/**
 * Reads the model's answer for `crop` of `frame`: 17 × (y, x, score) as fractions of the crop.
 * Gives the pose, which shares no memory with `output`, and the crop for the next frame.
 */
export function decodeOutput(
  output: ArrayLike<number>,
  frame: LetterboxedFrame,
  crop: Crop,
): { pose: Pose; crop: Crop } {
  'worklet';
  const { width, height, timeMs } = frame;
  const { scale, left, top } = letterbox(width, height);
  const points: number[] = [];
  for (let at = 0; at < JOINT_COUNT * 3; at += 3) {
    points.push(
      (crop.left + output[at + 1]! * crop.side - left) / scale,
      (crop.top + output[at]! * crop.side - top) / scale,
      output[at + 2]!,
    );
  }
  const pose = { timeMs, width, height, points, brightness: brightnessOf(frame) };
  return { pose, crop: nextCrop(pose) };
}
