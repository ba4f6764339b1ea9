import { memo, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, getUIRotation } from 'react-native-vision-camera';

import { usePoseModel } from '@/lib/hooks/use-pose-model';
import { failureOf } from '@/lib/services/camera/camera';
import { sparePhoneFrames } from '@/lib/services/camera/phone-frames';
import { loadModel } from '@/lib/services/camera/tflite';

import type { PoseCameraProps } from './pose-camera';
import { useOrientations } from './use-orientations';

/** VisionCamera names the two sideways orientations oppositely on Android, which flips the rotation's sign. */
const clockwise = (uiRotation: number) => (Platform.OS === 'android' ? -uiRotation : uiRotation);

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
  const [frames] = useState(sparePhoneFrames);
  useEffect(() => frames.reserve(), [frames]);
  useEffect(() => {
    frames.setIntervalMs(intervalMs.getState());
    return intervalMs.subscribe(frames.setIntervalMs);
  }, [frames, intervalMs]);
  // On Android a resizer keeps every buffer that it has seen, and each start of the camera brings new ones.
  useEffect(() => {
    if (active && model) return frames.track(model, { onPose, onFailure });
  }, [frames, active, model, onPose, onFailure]);

  // The model needs a body that is upright by gravity, whichever way the interface is turned.
  const { device, screen } = useOrientations();
  useEffect(() => frames.setOrientation(device), [frames, device]);
  useEffect(() => onRotation(clockwise(getUIRotation(device, screen))), [device, screen, onRotation]);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={active && model !== undefined}
      outputs={[frames.output]}
      // Without the bias, iOS would rather suit the preview, and capture nine times the pixels or more.
      constraints={[{ fps: 30 }, { resolutionBias: frames.output }]}
      resizeMode={fit}
      // 'auto' would mirror the front camera's preview and not its frames.
      mirrorMode={facing === 'front' ? 'on' : 'off'}
      orientationSource="custom"
      allowHapticsAndSystemSoundsPlayback
      allowBackgroundAudioPlayback
      onError={(cause) => onFailure(failureOf('camera', cause))}
    />
  );
});
