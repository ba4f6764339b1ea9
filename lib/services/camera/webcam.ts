import { decodeOutput, fillInput, FRAME_SIDE_PX, INPUT_BYTES, letterbox, WHOLE_FRAME } from '@/lib/pose';

import { failureOf, isDue, type Facing, type PoseListener } from './camera';
import type { BrowserModel } from './litert';

/** Plays the webcam in `video`. Returns the way to release it. */
export function openWebcam(
  video: HTMLVideoElement,
  facing: Facing,
  onFailure: PoseListener['onFailure'],
): () => void {
  let released = false;
  const fail = (error: unknown) => released || onFailure(failureOf('camera', error));
  const open = async () => {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: facing === 'front' ? 'user' : 'environment', frameRate: 30 },
    });
    const tracks = stream.getTracks();
    for (const track of tracks) track.onended = () => fail('The camera was disconnected.');
    if (!released) video.srcObject = stream;
    return tracks;
  };
  const opening = open().catch((error) => void fail(error));
  return () => {
    released = true;
    video.srcObject = null;
    void opening.then((tracks) => tracks?.forEach((track) => track.stop()));
  };
}

interface Tracking extends PoseListener {
  model: BrowserModel;
  mirrored: boolean;
  intervalMs: () => number;
}

/** Runs the model on the frames that `video` shows. Returns the way to stop. */
export function trackVideo(
  video: HTMLVideoElement,
  { model, mirrored, intervalMs, onPose, onFailure }: Tracking,
): () => void {
  const canvas = new OffscreenCanvas(FRAME_SIDE_PX, FRAME_SIDE_PX);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
  if (mirrored) context.setTransform(-1, 0, 0, 1, FRAME_SIDE_PX, 0);
  const input = new Uint8Array(INPUT_BYTES);
  let crop = WHOLE_FRAME;
  let lastWidth = 0;
  let lastRunMs = -Infinity;
  let stopped = false;

  async function track(width: number, height: number, timeMs: number) {
    if (width !== lastWidth) {
      context.clearRect(0, 0, FRAME_SIDE_PX, FRAME_SIDE_PX);
      crop = WHOLE_FRAME;
    }
    lastWidth = width;
    lastRunMs = timeMs;
    const { scale, left, top } = letterbox(width, height);
    context.drawImage(video, left, top, width * scale, height * scale);
    const pixels = context.getImageData(0, 0, FRAME_SIDE_PX, FRAME_SIDE_PX).data;
    const frame = { pixels, channels: 4 as const, width, height, timeMs };
    fillInput(input, frame, crop);
    const found = decodeOutput(await model(input), frame, crop);
    crop = found.crop;
    if (!stopped) onPose(found.pose);
  }

  async function onFrame(nowMs: number, { captureTime = nowMs }: VideoFrameCallbackMetadata) {
    if (stopped) return;
    try {
      if (video.videoWidth > 0 && isDue(captureTime, lastRunMs, intervalMs())) {
        await track(video.videoWidth, video.videoHeight, captureTime);
      }
      awaitFrame();
    } catch (error) {
      if (!stopped) onFailure(failureOf('model', error));
    }
  }
  const awaitFrame = () => video.requestVideoFrameCallback((...frame) => void onFrame(...frame));

  awaitFrame();
  return () => {
    stopped = true;
  };
}
