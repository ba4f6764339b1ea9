import { createTracker, FRAME_BYTES, FRAME_SIDE_PX, letterbox, type LetterboxedFrame } from '@/lib/pose';

import { failureOf, isDue, type Facing, type PoseListener } from './camera';
import type { Model } from './litert-model';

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

/** Gives the way to read the picture that `video` shows. Each frame's pixels overwrite the last one's. */
function frameReader(video: HTMLVideoElement, mirrored: boolean): (timeMs: number) => LetterboxedFrame {
  const canvas = new OffscreenCanvas(FRAME_SIDE_PX, FRAME_SIDE_PX);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
  if (mirrored) context.setTransform(-1, 0, 0, 1, FRAME_SIDE_PX, 0);
  const pixels = new Uint8Array(FRAME_BYTES);

  return (timeMs) => {
    const { videoWidth: width, videoHeight: height } = video;
    const { scale, left, top } = letterbox(width, height);
    context.clearRect(0, 0, FRAME_SIDE_PX, FRAME_SIDE_PX);
    context.drawImage(video, left, top, width * scale, height * scale);
    const rgba = context.getImageData(0, 0, FRAME_SIDE_PX, FRAME_SIDE_PX).data;
    for (let from = 0, to = 0; to < FRAME_BYTES; from += 4, to += 3) {
      pixels[to] = rgba[from]!;
      pixels[to + 1] = rgba[from + 1]!;
      pixels[to + 2] = rgba[from + 2]!;
    }
    return { pixels, width, height, timeMs };
  };
}

interface Tracking extends PoseListener {
  model: Model;
  mirrored: boolean;
  intervalMs: () => number;
}

/** Runs the model on the frames that `video` shows. Returns the way to stop. */
export function trackVideo(
  video: HTMLVideoElement,
  { model, mirrored, intervalMs, onPose, onFailure }: Tracking,
): () => void {
  const readFrame = frameReader(video, mirrored);
  const track = createTracker();
  let lastRunMs = -Infinity;
  let stopped = false;

  async function onFrame(nowMs: number, { captureTime = nowMs }: VideoFrameCallbackMetadata) {
    if (stopped) return;
    try {
      if (video.videoWidth > 0 && isDue(captureTime, lastRunMs, intervalMs())) {
        lastRunMs = captureTime;
        const { inputs, read } = track(readFrame(captureTime));
        const pose = read(await model(inputs));
        if (!stopped) onPose(pose);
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
