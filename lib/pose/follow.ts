import { boxAround, cropAround, WHOLE_FRAME, type Crop, type Keypoint } from './crop';
import { FRAME_SIDE_PX, type Box } from './frame';
import { JOINT } from './joints';

/** A search that scores this earns a closer look in the next frame. */
const GLIMPSE_SCORE = 0.25;
/** Under this there is no body, and the crop waits where it is. */
const BODY_SCORE = 0.3;
const WAIT_MS = 400;
/** Under this the body may be a coat on a chair, or a member at the bottom of a push-up in a dim room. */
const SURE_SCORE = 0.45;
const DOUBT_MS = 2500;
/** How fast the crop closes in. It keeps room for the last rep's reach, and widens at once. */
const BOX_MEMORY_MS = 1000;
/** The model misses a small body in the whole frame, and finds it in a part this size. */
const PART_SIDE_PX = 300;

/** The mean of the six best scores below the head, since a side view or a close one hides half the joints. */
function scoreOf(keypoints: Keypoint[]): number {
  'worklet';
  const scores = keypoints.slice(JOINT.leftShoulder).map(({ score }) => score);
  const best = scores.sort((a, b) => b - a).slice(0, 6);
  return best.reduce((sum, score) => sum + score) / best.length;
}

/** Moves each side of `next` out by `share` of the way to that of `last`, where `last` reached further. */
function widened(next: Box, last: Box, share: number): Box {
  'worklet';
  return {
    left: next.left - share * Math.max(0, next.left - last.left),
    top: next.top - share * Math.max(0, next.top - last.top),
    right: next.right + share * Math.max(0, last.right - next.right),
    bottom: next.bottom + share * Math.max(0, last.bottom - next.bottom),
  };
}

/** Part of the picture, from 0 at one end of its longer side to 1 at the other. */
function partAt(share: number, isWide: boolean): Crop {
  'worklet';
  const [along, across] = [share, 0.5].map((at) => at * (FRAME_SIDE_PX - PART_SIDE_PX)) as [number, number];
  return { left: isWide ? along : across, top: isWide ? across : along, side: PART_SIDE_PX };
}

export interface Follower {
  /** Where to look in the next frame. */
  crop(): Crop;
  /** Takes what the model saw there, `elapsedMs` after the frame before. */
  see(keypoints: Keypoint[], elapsedMs: number): void;
}

/**
 * Keeps the crop on the member. Having lost them it looks, by turns, at the whole frame, at where they were
 * last clearly seen, and at each end of the picture.
 */
export function createFollower(isWide: boolean): Follower {
  'worklet';
  // The second place is the picture's middle only until the member has been clearly seen.
  const places = [WHOLE_FRAME, partAt(0.5, isWide), partAt(1, isWide), partAt(0, isWide)];
  let searches = 0;
  let body: { box: Box; score: number } | null = null;
  let unseenMs = Infinity;
  let unsureMs = Infinity;

  const crop = () => (body ? cropAround(body.box) : places[searches % places.length]!);

  function see(keypoints: Keypoint[], elapsedMs: number) {
    const score = scoreOf(keypoints);
    unseenMs = score >= BODY_SCORE ? 0 : unseenMs + elapsedMs;
    unsureMs = score >= SURE_SCORE ? 0 : unsureMs + elapsedMs;
    if (!body) {
      searches++;
      if (score >= GLIMPSE_SCORE) body = { box: boxAround(keypoints), score };
      return;
    }
    if (score >= SURE_SCORE) {
      places[1] = crop();
      searches = 0;
    }
    // A glimpse is followed for as long as each closer look scores better than the last.
    const isGettingClearer = score >= BODY_SCORE && score > body.score;
    const isKept = isGettingClearer || (unseenMs < WAIT_MS && unsureMs < DOUBT_MS);
    const memory = Math.exp(-elapsedMs / BOX_MEMORY_MS);
    const box = score >= BODY_SCORE ? widened(boxAround(keypoints), body.box, memory) : body.box;
    body = isKept ? { box, score } : null;
  }

  return { crop, see };
}
