import { FRAME_SIDE_PX, INPUT_SIDE_PX, type ModelInputs } from '@/lib/pose';

/** Where the crop starts along one axis, and its side, from the lines of it that lie inside the frame. */
function spanOf(lines: ArrayLike<number>) {
  const inside = Array.from(lines, (at, line) => ({ at, line })).filter(({ at }) => at < FRAME_SIDE_PX);
  const [first, last] = [inside[0], inside.at(-1)!];
  const step = (last.at - first.at) / (last.line - first.line);
  return { start: first.at + 0.5 - (first.line + 0.5) * step, side: step * INPUT_SIDE_PX };
}

export function cropOf([, rows, columns]: ModelInputs) {
  const [down, across] = [spanOf(rows), spanOf(columns)];
  return { left: across.start, top: down.start, side: across.side };
}

/** A body in the pixels of the letterboxed frame, and the score that it gets when the model can see it. */
export interface SeenBody {
  joints: [x: number, y: number][];
  score: number;
}

/** A standing body, in COCO order, as shares of its height across from its middle and down from its top. */
const STANDING = [0.06, 0.04, 0.05, 0.2, 0.36, 0.5, 0.52, 0.76, 1].flatMap((down, row) =>
  row === 0 ? [[0, down]] : [0.08, -0.08].map((across) => [across, down]),
);

export const standingAt = (x: number, y: number, heightPx: number, score = 0.8): SeenBody => ({
  joints: STANDING.map(([across, down]) => [x + across * heightPx, y + (down - 0.5) * heightPx]),
  score,
});

/**
 * Stands in for MoveNet. Like it, it misses a body that fills under a fifth of its view, puts joints outside
 * the view at its edge, and answers with scattered points of a low score when it sees nobody.
 */
export function answerFor(inputs: ModelInputs, bodies: SeenBody[]): number[] {
  const { left, top, side } = cropOf(inputs);
  const isInside = (share: number) => share >= 0 && share <= 1;
  const clamp = (share: number) => Math.min(1, Math.max(0, share));
  const [best] = bodies
    .map(({ joints, score }) => ({
      score,
      at: joints.map(([x, y]) => [(y - top) / side, (x - left) / side]),
    }))
    .filter(({ at }) => at[11].every(isInside) && at[16][0] - at[1][0] > 0.2)
    .sort((a, b) => b.score - a.score);
  if (!best) return STANDING.flatMap((_, joint) => [(joint * 0.37) % 1, (joint * 0.61) % 1, 0.1]);
  return best.at.flatMap((place) => [...place.map(clamp), place.every(isInside) ? best.score : 0.1]);
}
