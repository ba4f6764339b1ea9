import { decodeOutput, fillInput, INPUT_BYTES, WHOLE_FRAME } from '@/lib/pose';
import type { Pose } from '@/types/pose';

import { readFrames, type Sampling } from './frames';
import type { Model } from './model';

/** Follows the body through a video with the app's own crop and decoding. */
export async function* readPoses(model: Model, file: string, sampling: Sampling): AsyncGenerator<Pose> {
  const input = new Uint8Array(INPUT_BYTES);
  let crop = WHOLE_FRAME;
  for await (const frame of readFrames(file, sampling)) {
    fillInput(input, frame, crop);
    const decoded = decodeOutput(await model(input), frame, crop);
    crop = decoded.crop;
    yield decoded.pose;
  }
}
