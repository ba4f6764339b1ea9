/** One camera frame's body, in the pixels of that frame turned upright with respect to gravity. */
export interface Pose {
  /** Capture time on any steady clock. Only differences matter. */
  timeMs: number;
  width: number;
  height: number;
  /** 17 × (x, y, score) in COCO order. */
  points: readonly number[];
  /** Mean brightness of the picture, 0 to 1. */
  brightness: number;
}
