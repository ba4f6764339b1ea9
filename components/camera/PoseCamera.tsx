import { memo, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import { useResizer } from 'react-native-vision-camera-resizer';
import { createSynchronizable } from 'react-native-worklets';

import { usePoseModel } from '@/lib/hooks/use-pose-model';
import { FRAME_SIDE_PX } from '@/lib/pose';
import { failureOf } from '@/lib/services/camera/camera';
import { createFrameWorklet } from '@/lib/services/camera/frame-worklet';
import { loadModel } from '@/lib/services/camera/tflite';

import type { PoseCameraProps } from './pose-camera';

// A frame's timestamp is in seconds on iOS and in nanoseconds on Android.
const TICK_MS = Platform.OS === 'ios' ? 1e3 : 1e-6;

/** Frames that arrive while the model runs are meant to be dropped; without a listener each is logged. */
const onFrameDropped = () => undefined;

export const PoseCamera = memo(function PoseCamera({
  facing,
  active,
  fit,
  intervalMs,
  onPose,
  onFailure,
  onRotation,
}: PoseCameraProps) {
  const model = usePoseModel(loadModel, onFailure);
  const { resizer, error } = useResizer({
    width: FRAME_SIDE_PX,
    height: FRAME_SIDE_PX,
    channelOrder: 'rgb',
    dataType: 'uint8',
    pixelLayout: 'interleaved',
    scaleMode: 'contain',
  });
  useEffect(() => {
    if (error) onFailure(failureOf('camera', error));
  }, [error, onFailure]);

  const [interval] = useState(() => createSynchronizable(intervalMs));
  useEffect(() => interval.setBlocking(intervalMs), [interval, intervalMs]);

  const onFrame = useMemo(
    () =>
      model &&
      resizer &&
      createFrameWorklet({ model, resizer, intervalMs: interval, tickMs: TICK_MS, onPose, onFailure }),
    [model, resizer, interval, onPose, onFailure],
  );
  const output = useFrameOutput({
    pixelFormat: 'yuv',
    targetResolution: CommonResolutions.VGA_4_3,
    onFrame,
    onFrameDropped,
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={active && onFrame !== undefined}
      outputs={[output]}
      constraints={[{ fps: 30 }]}
      resizeMode={fit}
      mirrorMode="auto"
      // The model needs a body that is upright by gravity, whichever way the interface is turned.
      orientationSource="device"
      onUIRotationChanged={onRotation}
      allowHapticsAndSystemSoundsPlayback
      allowBackgroundAudioPlayback
      onError={(cause) => onFailure(failureOf('camera', cause))}
    />
  );
});
