import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';

import { decodeOutput, fillInput, FRAME_SIDE_PX, INPUT_BYTES, WHOLE_FRAME } from '@/lib/pose';

import { failureOf, isDue, type CameraFailure, type PoseListener } from './camera';

interface Parts extends PoseListener {
  model: TfliteModel;
  /** Letterboxes to `FRAME_SIDE_PX`, as interleaved 8-bit RGB. */
  resizer: Resizer;
  intervalMs: Pick<Synchronizable<number>, 'getDirty'>;
  /** Milliseconds in one unit of `frame.timestamp`. */
  tickMs: number;
}

/** What a phone does with each camera frame, on the camera's own thread. Only keypoints leave it. */
export function createFrameWorklet({ model, resizer, intervalMs, tickMs, onPose, onFailure }: Parts) {
  // The camera's thread gets its own copy of this once, and keeps it from frame to frame.
  const kept = {
    input: null as Uint8Array<ArrayBuffer> | null,
    crop: WHOLE_FRAME,
    orientation: '',
    lastRunMs: -Infinity,
  };

  return (frame: Frame): void => {
    'worklet';
    let source: CameraFailure['source'] = 'camera';
    try {
      const timeMs = frame.timestamp * tickMs;
      if (!isDue(timeMs, kept.lastRunMs, intervalMs.getDirty())) return;
      const { orientation } = frame;
      const crop = orientation === kept.orientation ? kept.crop : WHOLE_FRAME;
      const sideways = orientation === 'left' || orientation === 'right';
      const width = sideways ? frame.height : frame.width;
      const height = sideways ? frame.width : frame.height;
      kept.lastRunMs = timeMs;
      kept.orientation = orientation;
      kept.input = kept.input ?? new Uint8Array(INPUT_BYTES);

      const resized = resizer.resize(frame);
      try {
        const pixels = new Uint8Array(resized.getPixelBuffer());
        if (pixels.length !== FRAME_SIDE_PX * FRAME_SIDE_PX * 3) {
          throw new Error(`A resized frame has an unexpected ${pixels.length} bytes.`);
        }
        const letterboxed = { pixels, channels: 3 as const, width, height, timeMs };
        fillInput(kept.input, letterboxed, crop);
        source = 'model';
        const output = new Float32Array(model.runSync([kept.input.buffer])[0]!);
        const found = decodeOutput(output, letterboxed, crop);
        kept.crop = found.crop;
        scheduleOnRN(onPose, found.pose);
      } finally {
        resized.dispose();
      }
    } catch (error) {
      scheduleOnRN(onFailure, failureOf(source, error));
    } finally {
      frame.dispose();
    }
  };
}
