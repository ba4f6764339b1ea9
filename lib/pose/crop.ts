import type { Pose } from '@/types/pose';

import { FRAME_SIDE_PX, letterbox, type LetterboxedFrame } from './frame';
import { calmGrain } from './grain';
import { JOINT, JOINT_COUNT } from './joints';

export const INPUT_SIDE_PX = 192;
export const INPUT_BYTES = INPUT_SIDE_PX * INPUT_SIDE_PX * 3;

/** The square of the letterboxed frame that the model looks at. It may overhang the frame. */
export interface Crop {
  left: number;
  top: number;
  side: number;
}

/** The crop to start from, and to search with when nobody is seen. */
export const WHOLE_FRAME: Crop = { left: 0, top: 0, side: FRAME_SIDE_PX };

/** Fills `input` (`INPUT_BYTES` of RGB) with the crop: nearest-neighbour, padded with black, less its grain. */
export function fillInput(input: Uint8Array, frame: LetterboxedFrame, crop: Crop): void {
  'worklet';
  const { pixels, channels } = frame;
  const step = crop.side / INPUT_SIDE_PX;
  // The phone's engine has no JIT, so everything that depends only on the column is worked out once.
  const offsets: number[] = [];
  let firstColumn = 0;
  for (let column = 0; column < INPUT_SIDE_PX; column++) {
    const x = Math.floor(crop.left + (column + 0.5) * step);
    if (x < 0) firstColumn++;
    else if (x < FRAME_SIDE_PX) offsets.push(x * channels);
  }
  const columns = offsets.length;
  input.fill(0);
  for (let row = 0; row < INPUT_SIDE_PX; row++) {
    const y = Math.floor(crop.top + (row + 0.5) * step);
    if (y < 0 || y >= FRAME_SIDE_PX) continue;
    const rowStart = y * FRAME_SIDE_PX * channels;
    let to = (row * INPUT_SIDE_PX + firstColumn) * 3;
    for (let column = 0; column < columns; column++) {
      const from = rowStart + offsets[column]!;
      input[to++] = pixels[from]!;
      input[to++] = pixels[from + 1]!;
      input[to++] = pixels[from + 2]!;
    }
  }
  calmGrain(input, INPUT_SIDE_PX);
}

const MIN_SCORE = 0.2;
const TORSO_MARGIN = 1.9;
const BODY_MARGIN = 1.2;
const MIN_SIDE_PX = 48;

/**
 * Where to look in the next frame, by MoveNet's published rule: centred on the hips, with room around
 * the torso and around the farthest joint.
 */
export function nextCrop(pose: Pose): Crop {
  'worklet';
  const { points } = pose;
  const seen = (joint: number) => points[joint * 3 + 2]! > MIN_SCORE;
  const hasHip = seen(JOINT.leftHip) || seen(JOINT.rightHip);
  if (!hasHip || !(seen(JOINT.leftShoulder) || seen(JOINT.rightShoulder))) return WHOLE_FRAME;

  const x = (points[JOINT.leftHip * 3]! + points[JOINT.rightHip * 3]!) / 2;
  const y = (points[JOINT.leftHip * 3 + 1]! + points[JOINT.rightHip * 3 + 1]!) / 2;
  const torso: number[] = [JOINT.leftShoulder, JOINT.rightShoulder, JOINT.leftHip, JOINT.rightHip];
  let reach = 0;
  for (let joint = 0; joint < JOINT_COUNT; joint++) {
    const margin = torso.includes(joint) ? TORSO_MARGIN : seen(joint) ? BODY_MARGIN : 0;
    const distance = Math.max(Math.abs(points[joint * 3]! - x), Math.abs(points[joint * 3 + 1]! - y));
    reach = Math.max(reach, margin * distance);
  }
  const { scale, left, top } = letterbox(pose.width, pose.height);
  const side = 2 * scale * Math.min(reach, Math.max(x, pose.width - x, y, pose.height - y));
  if (!(side >= MIN_SIDE_PX && side <= FRAME_SIDE_PX)) return WHOLE_FRAME;
  return { left: left + x * scale - side / 2, top: top + y * scale - side / 2, side };
}
