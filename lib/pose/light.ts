import type { Crop } from './crop';
import { FRAME_SIDE_PX, letterbox, type LetterboxedFrame } from './frame';

// The phone's engine has no JIT, so the light is read from a sparse grid of pixels.

const BRIGHTNESS_GRID = 12;

/** Mean brightness of the picture without its black bars, 0 to 1. */
export function brightnessOf({ pixels, width, height }: LetterboxedFrame): number {
  'worklet';
  const { left, top, right, bottom } = letterbox(width, height);
  let sum = 0;
  for (let row = 0.5; row < BRIGHTNESS_GRID; row++) {
    const y = Math.floor(top + ((bottom - top) * row) / BRIGHTNESS_GRID);
    for (let column = 0.5; column < BRIGHTNESS_GRID; column++) {
      const x = Math.floor(left + ((right - left) * column) / BRIGHTNESS_GRID);
      const at = (y * FRAME_SIDE_PX + x) * 3;
      sum += pixels[at]! + pixels[at + 1]! + pixels[at + 2]!;
    }
  }
  return sum / (BRIGHTNESS_GRID * BRIGHTNESS_GRID * 3 * 255);
}

const PATCH_GRID = 8;
const PATCH_SAMPLES = 16;
const PATCH_SIDE_PX = 10;
/** Two pixels on, since scaling a frame blends next-door pixels. */
const NEIGHBOUR_BYTES = 6;
/** From a patch's corner: 4 × 4 pixels, two apart, in red, green and blue by turns. */
const SAMPLE_OFFSETS = Array.from(
  { length: PATCH_SAMPLES },
  (_, sample) => (Math.floor(sample / 4) * FRAME_SIDE_PX + (sample % 4)) * NEIGHBOUR_BYTES + (sample % 3),
);

/** Each patch's brightest value, and its mean difference between nearby pixels. */
function patchesOf({ pixels, width, height }: LetterboxedFrame, crop: Crop) {
  'worklet';
  const picture = letterbox(width, height);
  const corners = (start: number, min: number, max: number) => {
    const inPicture = (px: number) => Math.max(0, Math.min(max - PATCH_SIDE_PX, Math.max(min, px)));
    const [first, last] = [inPicture(start), inPicture(start + crop.side - PATCH_SIDE_PX)];
    return Array.from({ length: PATCH_GRID }, (_, i) =>
      Math.floor(first + ((last - first) * (i + 0.5)) / PATCH_GRID),
    );
  };
  const columns = corners(crop.left, picture.left, picture.right);
  const peaks: number[] = [];
  const differences: number[] = [];
  for (const y of corners(crop.top, picture.top, picture.bottom)) {
    for (const x of columns) {
      const corner = (y * FRAME_SIDE_PX + x) * 3;
      let peak = 0;
      let sum = 0;
      for (let sample = 0; sample < PATCH_SAMPLES; sample++) {
        const at = corner + SAMPLE_OFFSETS[sample]!;
        const value = pixels[at]!;
        const difference = value - pixels[at + NEIGHBOUR_BYTES]!;
        sum += difference < 0 ? -difference : difference;
        if (value > peak) peak = value;
      }
      peaks.push(peak);
      differences.push(sum / PATCH_SAMPLES);
    }
  }
  return { peaks, differences };
}

/** The value that `share` of them are under. */
function quantile(values: number[], share: number): number {
  'worklet';
  return values.sort((a, b) => a - b)[Math.floor(values.length * share)]!;
}

/** Even a clean picture's flat patches differ by this much. */
const CLEAN_DIFFERENCE = 1;
/** The model's graph divides by the grain. */
const MIN_GRAIN = 0.01;
/** Leaves and gravel look like heavy grain, and smoothing that hard would erase pale clothes. */
const MAX_GRAIN = 7;
const WANTED_HIGHLIGHT = 220;
/** More would raise what is left of the grain above the picture. */
const MAX_GAIN = 2.5;

/**
 * How the model's graph should correct `crop`: the camera's grain to smooth away, in levels of 255, and the
 * factor by which to brighten it. The gain follows the highlights, so skin and clothes hardly sway it.
 */
export function correctionFor(frame: LetterboxedFrame, crop: Crop): { grain: number; gain: number } {
  'worklet';
  const { peaks, differences } = patchesOf(frame, crop);
  // Detail cannot explain the differences in the flattest patches.
  const flattest = quantile(differences, 0.25);
  return {
    grain: Math.min(MAX_GRAIN, Math.max(MIN_GRAIN, flattest - CLEAN_DIFFERENCE)),
    gain: Math.min(MAX_GAIN, Math.max(1, WANTED_HIGHLIGHT / quantile(peaks, 0.95))),
  };
}
