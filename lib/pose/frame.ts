/** Side of the square that every platform letterboxes its camera frames into. */
export const FRAME_SIDE_PX = 480;
export const FRAME_BYTES = FRAME_SIDE_PX * FRAME_SIDE_PX * 3;

/** A camera frame turned upright, scaled to fit the square, centred and padded with black. */
export interface LetterboxedFrame {
  /** `FRAME_BYTES` of interleaved RGB, filling their buffer. */
  pixels: Uint8Array<ArrayBuffer>;
  /** Size of the upright frame before letterboxing. The pose is given in these pixels. */
  width: number;
  height: number;
  timeMs: number;
}

/** A rectangle, in the pixels of the square. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where a picture of this size lies inside the square. */
export function letterbox(width: number, height: number): Box & { scale: number } {
  'worklet';
  const scale = FRAME_SIDE_PX / Math.max(width, height);
  const left = (FRAME_SIDE_PX - width * scale) / 2;
  const top = (FRAME_SIDE_PX - height * scale) / 2;
  return { scale, left, top, right: FRAME_SIDE_PX - left, bottom: FRAME_SIDE_PX - top };
}
