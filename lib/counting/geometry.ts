/** In picture pixels, so `y` grows downward. */
export interface Point {
  x: number;
  y: number;
}

const DEGREES = 180 / Math.PI;

export const distance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const across = (a: Point, b: Point): number => Math.abs(a.x - b.x);

/** How far `upper` is above `lower`. Unlike a length, this is the same from every side of the body. */
export const above = (upper: Point, lower: Point): number => lower.y - upper.y;

/** The angle at `joint`: 180 for a straight limb. */
export function angleDeg(a: Point, joint: Point, b: Point): number {
  const ax = a.x - joint.x;
  const ay = a.y - joint.y;
  const bx = b.x - joint.x;
  const by = b.y - joint.y;
  return Math.atan2(Math.abs(ax * by - ay * bx), ax * bx + ay * by) * DEGREES;
}

/** Where `to` lies from `from`: 90 straight above, 0 level on either side, -90 straight below. */
export const elevationDeg = (from: Point, to: Point): number =>
  Math.atan2(above(to, from), across(from, to)) * DEGREES;

/** How far `point` is above the line through `a` and `b`. */
export const aboveLine = (point: Point, a: Point, b: Point): number =>
  a.y + ((b.y - a.y) * (point.x - a.x)) / (b.x - a.x) - point.y;
