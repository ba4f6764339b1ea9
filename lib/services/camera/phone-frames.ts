import { Platform } from 'react-native';
import type { TfliteModel } from 'react-native-fast-tflite';
import { CommonResolutions, VisionCamera, type CameraOrientation } from 'react-native-vision-camera';
import { createResizer, type Resizer, type ResizerOptions } from 'react-native-vision-camera-resizer';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRuntime } from 'react-native-worklets';

import { FRAME_SIDE_PX } from '@/lib/pose';
import type { Pose } from '@/types/pose';

import { failureOf, type CameraFailure, type PoseListener } from './camera';
import { createFrameWorklet } from './frame-worklet';

const LETTERBOX: ResizerOptions = {
  width: FRAME_SIDE_PX,
  height: FRAME_SIDE_PX,
  channelOrder: 'rgb',
  dataType: 'uint8',
  pixelLayout: 'interleaved',
  scaleMode: 'contain',
};

/** A frame can fail alone, as when its buffer is gone or the GPU drops a command. */
const MAX_FAILED_FRAMES = 10;

/** Some Android GPUs refuse the resizer at once, others at every frame. After one success, a failure may pass. */
let hasResizerWorked = false;

/**
 * A camera's frames and the thread that they arrive on. VisionCamera's `useFrameOutput` and `useResizer`
 * never release their callback and their GPU memory, so both are held here.
 */
function createPhoneFrames() {
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    // The resizer turns a sideways frame the wrong way round, so it must get only upright ones.
    enablePhysicalBufferRotation: true,
    // Android cannot rotate 'native' frames, and on iOS the resizer reads nothing else.
    pixelFormat: 'yuv',
    dropFramesWhileBusy: true,
    allowDeferredStart: true,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
  });
  const runtime = createWorkletRuntimeForThread(output.thread);
  const intervalMs = createSynchronizable(0);
  let isReserved = false;

  /** Returns the way to stop, which also disposes of the resizer. */
  function attach(model: TfliteModel, resizer: Resizer, listener: PoseListener): () => void {
    // A frame's timestamp is in seconds on iOS and in nanoseconds on Android.
    const tickMs = Platform.OS === 'ios' ? 1e3 : 1e-6;
    const onFrame = createFrameWorklet({ model, resizer, intervalMs, tickMs, ...listener });
    scheduleOnRuntime(runtime, () => {
      'worklet';
      output.setOnFrameCallback((frame) => {
        onFrame(frame);
        return true;
      });
    });
    // On the camera's thread no frame can be under way. Disposing during one throws or crashes.
    return () =>
      scheduleOnRuntime(runtime, () => {
        'worklet';
        output.setOnFrameCallback(undefined);
        resizer.dispose();
      });
  }

  return {
    output,

    /** Keeps these frames from any other camera. Returns the way to give them back. */
    reserve(): () => void {
      isReserved = true;
      return () => void (isReserved = false);
    },
    isReserved: () => isReserved,

    setOrientation: (orientation: CameraOrientation) => void (output.outputOrientation = orientation),

    /** How long the model rests between frames. */
    setIntervalMs: (value: number) => intervalMs.setBlocking(value),

    /** Runs the model on the frames. Returns the way to stop. */
    track(model: TfliteModel, listener: PoseListener): () => void {
      let stopped = false;
      let failedFrames = 0;
      let detach: (() => void) | undefined;

      const onPose = (pose: Pose) => {
        hasResizerWorked = true;
        failedFrames = 0;
        if (!stopped) listener.onPose(pose);
      };
      const fail = (failure: CameraFailure) => {
        const isRefused = Platform.OS === 'android' && failure.source === 'camera' && !hasResizerWorked;
        if (!stopped) listener.onFailure(isRefused ? { ...failure, source: 'unsupported' } : failure);
      };
      const onFailure = (failure: CameraFailure) => {
        if (++failedFrames === MAX_FAILED_FRAMES) fail(failure);
      };

      createResizer(LETTERBOX).then(
        (resizer) => {
          if (stopped) resizer.dispose();
          else detach = attach(model, resizer, { onPose, onFailure });
        },
        (error) => fail(failureOf('camera', error)),
      );
      return () => {
        stopped = true;
        detach?.();
      };
    },
  };
}

const made: ReturnType<typeof createPhoneFrames>[] = [];

/** Frames that no camera is using. Their worklet runtime cannot be released, so each serves one camera after another. */
export function sparePhoneFrames() {
  if (made.every((frames) => frames.isReserved())) made.push(createPhoneFrames());
  return made.find((frames) => !frames.isReserved())!;
}
