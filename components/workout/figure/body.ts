/** A drawn body, about 100 units tall. The floor is at y = 0 and up is negative, as in SVG. */

export type Point = readonly [x: number, y: number];

/** Shoulder, elbow and wrist; or hip, knee, ankle and toe. */
export type Limb = readonly Point[];

export interface Body {
  view: 'front' | 'side';
  head: Point;
  /** Seen from the side, the far limb comes first. */
  arms: readonly [Limb, Limb];
  legs: readonly [Limb, Limb];
}

export const TORSO = 30;
export const ARM_BONE = 17;
export const LEG_BONE = 24;
export const NECK = 12;
export const HEAD_RADIUS = 6.5;

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const between = (from: Point, to: Point, share: number): Point => [
  mix(from[0], to[0], share),
  mix(from[1], to[1], share),
];

export const shift = ([x, y]: Point, dx: number, dy: number): Point => [x + dx, y + dy];

/** The point `length` away, at `degrees` clockwise from straight up. */
export function toward(from: Point, degrees: number, length: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return shift(from, length * Math.sin(radians), -length * Math.cos(radians));
}

/** Two equal bones from `root` to `tip`. `bend` is 1 for a middle joint that lies clockwise of that line. */
export function reach(root: Point, tip: Point, bone: number, bend: 1 | -1): [Point, Point, Point] {
  const [dx, dy] = [tip[0] - root[0], tip[1] - root[1]];
  const span = Math.hypot(dx, dy);
  const out = (bend * Math.sqrt(Math.max(0, bone * bone - (span * span) / 4))) / span;
  return [root, shift(between(root, tip, 0.5), -dy * out, dx * out), tip];
}

/** A body seen from the front, from its right half. */
export function symmetric(head: Point, arm: Limb, leg: Limb): Body {
  const mirror = (limb: Limb): Limb => limb.map(([x, y]) => [-x, y]);
  return { view: 'front', head, arms: [mirror(arm), arm], legs: [mirror(leg), leg] };
}

/** A body seen from the side. A far limb that is not given shows just behind the near one. */
export function sideOn(head: Point, arm: Limb, leg: Limb, far: { arm?: Limb; leg?: Limb } = {}): Body {
  const behind = (limb: Limb): Limb => limb.map((point, index) => (index ? shift(point, 3, -1) : point));
  return { view: 'side', head, arms: [far.arm ?? behind(arm), arm], legs: [far.leg ?? behind(leg), leg] };
}

export const pointsOf = ({ head, arms, legs }: Body): Point[] => [head, ...arms.flat(), ...legs.flat()];

export function boxAround(points: readonly Point[], margin: number) {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  return { left, top, width: Math.max(...xs) + margin - left, height: Math.max(...ys) + margin - top };
}
