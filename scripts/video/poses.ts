import type { Model } from '@/lib/services/camera/litert-model';
import { createTracker } from '@/lib/pose';
import type { Pose } from '@/types/pose';

import { readFrames, type Sampling } from './frames';

/** Follows the body through a video with the app's own tracker. */
export async function* readPoses(model: Model, file: string, sampling: Sampling): AsyncGenerator<Pose> {
  const track = createTracker();
  for await (const frame of readFrames(file, sampling)) {
    const { inputs, read } = track(frame);
    yield read(await model(inputs));
  }
}
