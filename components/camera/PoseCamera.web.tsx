import { useEffect, useRef } from 'react';

import { usePoseModel } from '@/lib/hooks/use-pose-model';
import { loadModel } from '@/lib/services/camera/litert';
import { openWebcam, trackVideo } from '@/lib/services/camera/webcam';

import type { PoseCameraProps } from './pose-camera';

export function PoseCamera({ facing, active, fit, intervalMs, onPose, onFailure }: PoseCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const model = usePoseModel(loadModel, onFailure);
  const mirrored = facing === 'front';

  useEffect(() => {
    if (!active || !model || !video.current) return;
    const stops = [
      openWebcam(video.current, facing, onFailure),
      trackVideo(video.current, { model, mirrored, intervalMs: intervalMs.getState, onPose, onFailure }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [active, model, facing, mirrored, intervalMs, onPose, onFailure]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      className="absolute h-full w-full"
      style={{ objectFit: fit, transform: mirrored ? 'scaleX(-1)' : undefined }}
    />
  );
}
