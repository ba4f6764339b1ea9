import type { Pose } from '@/types/pose';

import { keypointsOf, sampledLines } from './crop';
import { createFollower } from './follow';
import { FRAME_BYTES, letterbox, type LetterboxedFrame } from './frame';
import { brightnessOf, correctionFor } from './light';

/** What the model file takes, in its order. Each array fills its buffer. */
export type ModelInputs = [
  frame: Uint8Array<ArrayBuffer>,
  rows: Int32Array<ArrayBuffer>,
  columns: Int32Array<ArrayBuffer>,
  grain: Float32Array<ArrayBuffer>,
  gain: Float32Array<ArrayBuffer>,
];

/**
 * Takes one camera's frames in order. For each it gives the model's inputs, and the way to read the model's
 * output, which must be called before the next frame. Running the model is left to the platform.
 */
export type Tracker = (frame: LetterboxedFrame) => {
  inputs: ModelInputs;
  read: (output: ArrayLike<number>) => Pose;
};

export function createTracker(): Tracker {
  'worklet';
  let last = { width: 0, height: 0, timeMs: 0 };
  let follower = createFollower(false);

  return (frame) => {
    const { pixels, width, height, timeMs } = frame;
    // The phones' runtime skips an input of the wrong size without a word.
    if (pixels.length !== FRAME_BYTES) throw new Error(`A frame has an unexpected ${pixels.length} bytes.`);
    if (width !== last.width || height !== last.height) follower = createFollower(width > height);
    // A camera that restarts may also restart its clock.
    const elapsedMs = Math.abs(timeMs - last.timeMs);
    last = { width, height, timeMs };
    const crop = follower.crop();
    const { grain, gain } = correctionFor(frame, crop);
    const brightness = brightnessOf(frame);
    return {
      inputs: [
        pixels,
        sampledLines(crop.top, crop.side),
        sampledLines(crop.left, crop.side),
        new Float32Array([grain]),
        new Float32Array([gain]),
      ],
      read(output) {
        const keypoints = keypointsOf(output, crop);
        follower.see(keypoints, elapsedMs);
        const { scale, left, top } = letterbox(width, height);
        const points = keypoints.flatMap(({ x, y, score }) => [(x - left) / scale, (y - top) / scale, score]);
        return { timeMs, width, height, points, brightness };
      },
    };
  };
}
