import { FRAME_BYTES, FRAME_SIDE_PX, letterbox, type LetterboxedFrame } from '@/lib/pose';

import { seededRandom } from './bodies';
import { drawFigure, paint } from './figure';

/** A letterboxed frame of a picture whose level in each channel of each of its own pixels is `shade`. */
export function frameOf(
  width: number,
  height: number,
  shade: (x: number, y: number, channel: number) => number,
  timeMs = 0,
): LetterboxedFrame {
  const { scale, left, top } = letterbox(width, height);
  const levels = new Uint8ClampedArray(FRAME_BYTES);
  for (let at = 0; at < FRAME_SIDE_PX ** 2; at++) {
    const x = ((at % FRAME_SIDE_PX) + 0.5 - left) / scale;
    const y = (Math.floor(at / FRAME_SIDE_PX) + 0.5 - top) / scale;
    if (x < 0 || x >= width || y < 0 || y >= height) continue;
    for (let channel = 0; channel < 3; channel++) levels[at * 3 + channel] = shade(x, y, channel);
  }
  return { pixels: new Uint8Array(levels.buffer), width, height, timeMs };
}

/** Gives a camera's grain, spread evenly over ± `levels`. */
export function grainOf(levels: number): () => number {
  const random = seededRandom(1);
  return () => levels * (2 * random() - 1);
}

export const SQUAT_PICTURE = { width: 360, height: 480 };

/** The drawn figure's squat in `length` frames a tenth of a second apart, in a share of the light. */
export function squatFrames(length: number, { light = 1, grain = 0 } = {}): LetterboxedFrame[] {
  const { width, height } = SQUAT_PICTURE;
  const noise = grainOf(grain);
  return Array.from({ length }, (_, index) => {
    const rgb = paint(drawFigure('squat', index / length, SQUAT_PICTURE), SQUAT_PICTURE);
    const shade = (x: number, y: number, channel: number) =>
      light * rgb[(Math.floor(y) * width + Math.floor(x)) * 3 + channel] + noise();
    return frameOf(width, height, shade, index * 100);
  });
}
