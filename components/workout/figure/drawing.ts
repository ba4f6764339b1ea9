import { between, boxAround, HEAD_RADIUS, pointsOf, type Body, type Limb } from './body';
import { MOVEMENTS, type FormId } from './movements';

/** SVG paths, each stroked with round ends in its own width. */
export interface FigurePaths {
  far: string;
  torso: string;
  near: string;
  head: string;
}

export const STROKE_WIDTHS: Record<keyof FigurePaths, number> = {
  far: 6,
  torso: 10,
  near: 6,
  head: 2 * HEAD_RADIUS,
};

export const line = (points: Limb): string =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

function pathsOf({ view, head, arms, legs }: Body): FigurePaths {
  const neck = between(arms[0][0]!, arms[1][0]!, 0.5);
  const pelvis = between(legs[0][0]!, legs[1][0]!, 0.5);
  // The torso's stroke is wider than a limb's, so its outline is drawn inside the joints.
  const inside = (limb: Limb, centre: typeof neck) => between(between(limb[0]!, centre, 0.4), pelvis, 0.06);
  const outline = [
    inside(arms[0], neck),
    inside(arms[1], neck),
    inside(legs[1], pelvis),
    inside(legs[0], pelvis),
  ];
  const far = line(arms[0]) + line(legs[0]);
  const near = line(arms[1]) + line(legs[1]);
  return {
    far: view === 'side' ? far : 'M0 0',
    near: view === 'side' ? near : far + near + line([arms[0][0]!, arms[1][0]!]),
    torso: `${line(outline)}Z${line([between(neck, pelvis, 0.1), pelvis])}`,
    head: `${line([head])}h.1`,
  };
}

const FRAME_MS = 33;
const MAX_FRAMES = 90;
const MARGIN = 9;

/** One period of a movement as frames, with the box that holds them all. */
export function drawMovement(formId: FormId) {
  const { at, periodMs, furniture = [] } = MOVEMENTS[formId];
  const length = Math.min(MAX_FRAMES, Math.round(periodMs / FRAME_MS));
  const bodies = Array.from({ length }, (_, index) => at(index / length));
  const { left, top, width } = boxAround([...bodies.flatMap(pointsOf), ...furniture.flat()], MARGIN);
  return {
    frames: bodies.map(pathsOf),
    periodMs,
    viewBox: `${left} ${top} ${width} ${4 - top}`,
    scenery: `M${left + 1} 2h${width - 2}${furniture.map(line).join('')}`,
  };
}
