import type { BodyArea, Hint } from '@/types/counting';
import type { Pose } from '@/types/pose';

import { READABLE_CONFIDENCE, type Body, type Joint, type Part } from './body';

const DARK_BRIGHTNESS = 0.15;
/** Under this, an empty picture may be an unlit member. */
const BLACK_BRIGHTNESS = 0.08;
/** An empty room scores less than this. */
const PERSON_SCORE = 0.4;
/** The model draws a joint that is beyond the picture near its edge, with less than this score. */
const IN_VIEW_SCORE = 0.25;
/** The next three are shares of the picture's longer side. */
const LARGE_BODY = 0.2;
const EDGE_MARGIN = 0.02;
/** Under this, the joints have collapsed to a point. */
const MIN_BODY = 0.02;

const AREAS: Record<Part, BodyArea> = {
  ear: 'head',
  shoulder: 'head',
  elbow: 'hands',
  wrist: 'hands',
  hip: 'hips',
  knee: 'feet',
  ankle: 'feet',
};

const longSide = ({ width, height }: Pose) => Math.max(width, height);

function isInside({ x, y }: Joint, pose: Pose, margin: number): boolean {
  const slackPx = margin * longSide(pose);
  return x >= -slackPx && x <= pose.width + slackPx && y >= -slackPx && y <= pose.height + slackPx;
}

/** There is a person, or a large part of one. */
export const isAnyoneThere = (body: Body): boolean =>
  Math.max(body.shoulder.score, body.hip.score, body.confidence) >= PERSON_SCORE;

export const isReadable = (body: Body, pose: Pose): boolean =>
  body.confidence >= READABLE_CONFIDENCE && body.sizePx >= MIN_BODY * longSide(pose);

/** The first of `parts` that the picture lacks. One of a pair is enough: side-on, the other is hidden. */
export function areaOutOfView(body: Body, pose: Pose, parts: readonly Part[]): BodyArea | null {
  const isInView = (joint: Joint) => joint.score >= IN_VIEW_SCORE && isInside(joint, pose, EDGE_MARGIN);
  const missing = parts.find((part) => !body.sides.some((side) => isInView(side[part])));
  return missing ? AREAS[missing] : null;
}

/** What would help the model with a body that is in the picture. */
export function clarityHint(body: Body, pose: Pose): Hint {
  if (pose.brightness < DARK_BRIGHTNESS) return 'more_light';
  // In a lit room, light helps only a member who is already large in the picture, against a window.
  return body.sizePx < LARGE_BODY * longSide(pose) ? 'move_closer' : 'more_light';
}

/** What would bring `parts` into view. */
export function framingHint(body: Body, pose: Pose, parts: readonly Part[]): Hint {
  const isDark = pose.brightness < DARK_BRIGHTNESS;
  if (!isAnyoneThere(body)) return pose.brightness < BLACK_BRIGHTNESS ? 'more_light' : 'step_in';
  if (parts.some((part) => !isInside(body[part], pose, -EDGE_MARGIN))) return 'move_back';
  if (areaOutOfView(body, pose, parts)) return isDark ? 'more_light' : 'move_back';
  // A whole body that is not the member's belongs to a passer-by.
  return isDark ? 'more_light' : 'step_in';
}
