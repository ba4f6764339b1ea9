/** Side of the square that every platform letterboxes its camera frames into. */
export const FRAME_SIDE_PX = 480;

/** A camera frame turned upright, scaled to fit the square, centred and padded with black. */
export interface LetterboxedFrame {
  /** `FRAME_SIDE_PX`² interleaved pixels. */
  pixels: Uint8Array | Uint8ClampedArray;
  /** RGB or RGBA. */
  channels: 3 | 4;
  /** Size of the upright frame before letterboxing. The pose is given in these pixels. */
  width: number;
  height: number;
  timeMs: number;
}

/** Where a picture of this size lies inside the square. */
export function letterbox(width: number, height: number): { scale: number; left: number; top: number } {
  'worklet';
  const scale = FRAME_SIDE_PX / Math.max(width, height);
  return { scale, left: (FRAME_SIDE_PX - width * scale) / 2, top: (FRAME_SIDE_PX - height * scale) / 2 };
}

const BRIGHTNESS_GRID = 16;

/** Mean brightness of the picture without its black bars, 0 to 1, from a sparse grid. */
export function brightnessOf(frame: LetterboxedFrame): number {
  'worklet';
  const { pixels, channels } = frame;
  const { left, top } = letterbox(frame.width, frame.height);
  let sum = 0;
  for (let row = 0.5; row < BRIGHTNESS_GRID; row++) {
    const y = Math.floor(top + ((FRAME_SIDE_PX - 2 * top) * row) / BRIGHTNESS_GRID);
    for (let column = 0.5; column < BRIGHTNESS_GRID; column++) {
      const x = Math.floor(left + ((FRAME_SIDE_PX - 2 * left) * column) / BRIGHTNESS_GRID);
      const at = (y * FRAME_SIDE_PX + x) * channels;
      sum += pixels[at]! + pixels[at + 1]! + pixels[at + 2]!;
    }
  }
  return sum / (BRIGHTNESS_GRID * BRIGHTNESS_GRID * 3 * 255);
}
