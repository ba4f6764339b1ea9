import type { BodyArea, Hint } from '@/types/counting';
import type { Pose } from '@/types/pose';

import { READABLE_CONFIDENCE, SEEN_SCORE, type Body, type Joint, type Part } from './body';

const DARK_BRIGHTNESS = 0.15;
/** Under this, an empty picture may be an unlit member. */
const BLACK_BRIGHTNESS = 0.08;
/** Of the picture's longer side. */
const SMALL_BODY = 0.1;
const EDGE_MARGIN = 0.02;
/** Under this, the joints have collapsed to a point. */
const MIN_BODY = 0.02;

const longSide = ({ width, height }: Pose) => Math.max(width, height);

function isInside({ x, y }: Joint, pose: Pose, margin: number): boolean {
  const slackPx = margin * longSide(pose);
  return x >= -slackPx && x <= pose.width + slackPx && y >= -slackPx && y <= pose.height + slackPx;
}

/** There is a person, or a large part of one. */
export const isAnyoneThere = (body: Body): boolean =>
  Math.max(body.shoulder.score, body.hip.score, body.confidence) >= READABLE_CONFIDENCE;

export const isReadable = (body: Body, pose: Pose): boolean =>
  body.confidence >= READABLE_CONFIDENCE && body.sizePx >= MIN_BODY * longSide(pose);

/** One side is enough: side-on, the other is hidden. */
export const isInFrame = (body: Body, pose: Pose, parts: readonly Part[]): boolean =>
  body.sides.some((side) =>
    parts.every((part) => side[part].score >= SEEN_SCORE && isInside(side[part], pose, 0)),
  );

/** What would help the model with a body that is in the picture. */
export function clarityHint(body: Body, pose: Pose): Hint {
  const isSmall = body.sizePx < SMALL_BODY * longSide(pose);
  return isSmall && pose.brightness >= DARK_BRIGHTNESS ? 'move_closer' : 'more_light';
}

/** What would bring `parts` into view. */
export function framingHint(body: Body, pose: Pose, parts: readonly Part[]): Hint {
  if (!isAnyoneThere(body)) return pose.brightness < BLACK_BRIGHTNESS ? 'more_light' : 'step_in';
  const isCutOff = parts.some((part) => !isInside(body[part], pose, -EDGE_MARGIN));
  if (isCutOff) return 'move_back';
  const isHidden = parts.some((part) => body[part].score < SEEN_SCORE);
  if (isHidden && pose.brightness >= DARK_BRIGHTNESS) return 'move_back';
  // A clear, whole body that is not the member's belongs to a passer-by.
  return isHidden || body.confidence < READABLE_CONFIDENCE ? clarityHint(body, pose) : 'step_in';
}

const AREAS: Record<Part, BodyArea> = {
  ear: 'head',
  shoulder: 'head',
  elbow: 'hands',
  wrist: 'hands',
  hip: 'hips',
  knee: 'feet',
  ankle: 'feet',
};

export function areaOutOfView(body: Body, pose: Pose, parts: readonly Part[]): BodyArea | null {
  const missing = isAnyoneThere(body) && parts.find((part) => !isInFrame(body, pose, [part]));
  return missing ? AREAS[missing] : null;
}
