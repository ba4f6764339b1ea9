import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';

import { createTracker, type Tracker } from '@/lib/pose';

import { failureOf, isDue, type CameraFailure, type PoseListener } from './camera';

interface Parts extends PoseListener {
  model: TfliteModel;
  /** Letterboxes to `FRAME_SIDE_PX`, as interleaved 8-bit RGB. */
  resizer: Resizer;
  intervalMs: Pick<Synchronizable<number>, 'getDirty'>;
  /** Milliseconds in one unit of `frame.timestamp`. */
  tickMs: number;
}

/**
 * What a phone does with each camera frame, on the camera's own thread. The frames must arrive upright.
 * Only keypoints leave it.
 */
export function createFrameWorklet({ model, resizer, intervalMs, tickMs, onPose, onFailure }: Parts) {
  // The camera's thread gets its own copy of this once. A tracker cannot be copied, so it is made there.
  const kept = { track: null as Tracker | null, lastRunMs: -Infinity };

  return (frame: Frame): void => {
    'worklet';
    let source: CameraFailure['source'] = 'camera';
    try {
      const timeMs = frame.timestamp * tickMs;
      if (!isDue(timeMs, kept.lastRunMs, intervalMs.getDirty())) return;
      kept.lastRunMs = timeMs;
      kept.track = kept.track ?? createTracker();

      const resized = resizer.resize(frame);
      try {
        const pixels = new Uint8Array(resized.getPixelBuffer());
        const { inputs, read } = kept.track({ pixels, width: frame.width, height: frame.height, timeMs });
        source = 'model';
        const [output] = model.runSync(inputs.map(({ buffer }) => buffer));
        scheduleOnRN(onPose, read(new Float32Array(output!)));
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
