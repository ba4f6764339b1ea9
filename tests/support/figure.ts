import {
  between,
  HEAD_RADIUS,
  mix,
  shift,
  symmetric,
  type Body,
  type Point,
} from '@/components/workout/figure/body';
import { MOVEMENTS } from '@/components/workout/figure/movements';
import type { ExerciseId } from '@/types/exercise';

/** A person drawn with round-ended strokes, real enough for the pose model. */

export type Color = [red: number, green: number, blue: number];
export type Stroke = [x1: number, y1: number, x2: number, y2: number, width: number, color: Color];

export interface Picture {
  width: number;
  height: number;
}

export const UPRIGHT: Picture = { width: 480, height: 640 };
export const SIDEWAYS: Picture = { width: 640, height: 480 };

const SKIN: Color = [224, 172, 135];
const FAR_SKIN: Color = [190, 138, 104];
const SHADOW: Color = [130, 85, 60];
const SHIRT: Color = [200, 50, 55];
const SHORTS: Color = [35, 45, 85];
const DARK: Color = [45, 30, 25];
const WALL: Color = [214, 216, 220];
const FLOOR: Color = [140, 146, 150];

/** Seen from the front, which the model follows best. */
function squat(share: number): Body {
  const depth = (1 - Math.cos(2 * Math.PI * share)) / 2;
  const hip: Point = [6, mix(-51, -28, depth)];
  const shoulder: Point = [11, hip[1] - mix(30, 27, depth)];
  const elbow = shift(shoulder, mix(5, 8, depth), mix(16, 13, depth));
  const wrist = shift(elbow, mix(2, -10, depth), mix(15, -3, depth));
  const knee: Point = [mix(8.5, 21, depth), mix(-27, -23, depth)];
  return symmetric([0, shoulder[1] - 12], [shoulder, elbow, wrist], [hip, knee, [11, -3], [14, -1.5]]);
}

export const bodyAt = (exerciseId: ExerciseId, share: number): Body =>
  exerciseId === 'squat' ? squat(share) : MOVEMENTS[exerciseId].at(share);

const LYING: ExerciseId[] = ['pushup', 'plank', 'crunch', 'mountain_climber'];

/** Where a point of the body lies in the picture. */
export function placement(exerciseId: ExerciseId, { width, height }: Picture) {
  const [across, up] = LYING.includes(exerciseId)
    ? [115, 80]
    : exerciseId === 'breathing'
      ? [75, 80]
      : [105, 135];
  const scale = Math.min(width / across, height / up);
  const floorY = height * (LYING.includes(exerciseId) ? 0.68 : 0.91);
  return { scale, floorY, at: ([x, y]: Point): Point => [width / 2 + x * scale, floorY + y * scale] };
}

export function emptyRoom({ width, height }: Picture, floorY = height * 0.91): Stroke[] {
  const band = (top: number, color: Color): Stroke => [
    -height,
    top + height,
    width + height,
    top + height,
    2 * height,
    color,
  ];
  return [band(-10, WALL), band(floorY - height * 0.08, FLOOR)];
}

/** The room and the person in it, back to front, at a share of one movement. */
export function drawFigure(exerciseId: ExerciseId, share: number, picture: Picture = UPRIGHT): Stroke[] {
  const { view, head, arms, legs } = bodyAt(exerciseId, share);
  const { scale, floorY, at } = placement(exerciseId, picture);
  const strokes = emptyRoom(picture, floorY);
  const line = (from: Point, to: Point, width: number, color: Color) =>
    strokes.push([...at(from), ...at(to), width * scale, color]);
  const side = view === 'side';

  const drawLeg = ([hip, knee, ankle, toe]: readonly Point[], skin: Color) => {
    line(hip, knee, 8.5, skin);
    line(knee, between(knee, ankle, 0.5), 6.8, skin);
    line(knee, ankle, 5.2, skin);
    line(ankle, toe, 5, DARK);
    line(hip, between(hip, knee, 0.5), 10.5, SHORTS);
  };
  const drawArm = ([shoulder, elbow, wrist]: readonly Point[], skin: Color) => {
    // Without an outline and a flat hand, the model loses an arm that bends in front of the body.
    if (side && wrist[1] > -5) {
      line(shoulder, elbow, 6.8, SHADOW);
      line(elbow, between(elbow, wrist, 1.15), 5.8, SHADOW);
      line(wrist, shift(wrist, 7, 1), 3.4, skin);
    }
    line(shoulder, elbow, 5.6, skin);
    line(elbow, wrist, 4.4, skin);
    line(wrist, between(elbow, wrist, 1.15), 4.8, skin);
    line(shoulder, between(shoulder, elbow, 0.35), 7.2, side ? [165, 35, 42] : SHIRT);
  };

  const neck = between(arms[0][0], arms[1][0], 0.5);
  const pelvis = between(legs[0][0], legs[1][0], 0.5);
  if (side) drawArm(arms[0], FAR_SKIN);
  drawLeg(legs[0], side ? FAR_SKIN : SKIN);
  drawLeg(legs[1], SKIN);
  line(legs[0][0], legs[1][0], side ? 13 : 10.5, SHORTS);
  line(neck, head, 5.5, SKIN);
  if (side) line(between(neck, pelvis, 0.08), between(neck, pelvis, 0.78), 14, SHIRT);
  else {
    line(arms[0][0], arms[1][0], 7, SHIRT);
    line(shift(neck, 0, 4), shift(pelvis, 0, -8), 12, SHIRT);
    for (const half of [0, 1]) {
      line(between(arms[half][0], neck, 0.25), shift(legs[half][0], 0, -5), 8, SHIRT);
    }
    drawArm(arms[0], SKIN);
  }

  // The face is laid out along the neck: `up` toward the crown, `ahead` toward the nose.
  const length = Math.hypot(head[0] - neck[0], head[1] - neck[1]);
  const [upX, upY] = [(head[0] - neck[0]) / length, (head[1] - neck[1]) / length];
  const face = (ahead: number, up: number) => shift(head, upX * up - upY * ahead, upY * up + upX * ahead);
  const dot = (point: Point, width: number, color: Color) => line(point, point, width, color);
  dot(face(side ? -1 : 0, 1.5), 2 * HEAD_RADIUS, DARK);
  line(face(side ? 1.2 : 0, 0), face(side ? 1.6 : 0, -1.8), 10.4, SKIN);
  for (const ahead of side ? [4] : [-2.2, 2.2]) dot(face(ahead, 0.6), 1.4, DARK);
  for (const ahead of side ? [-1.5] : [-5.5, 5.5]) dot(face(ahead, -0.3), 2.4, FAR_SKIN);
  dot(face(side ? 6.6 : 0, -1.5), side ? 2.4 : 1.4, side ? SKIN : FAR_SKIN);
  line(face(side ? 4 : -1.6, -4), face(side ? 5.6 : 1.6, -4), 0.9, [150, 60, 60]);
  drawArm(arms[1], SKIN);
  return strokes;
}

/** Interleaved RGB. */
export function paint(strokes: Stroke[], { width, height }: Picture): Uint8Array {
  const pixels = new Uint8Array(width * height * 3);
  for (const [x1, y1, x2, y2, thickness, color] of strokes) {
    const radius = thickness / 2;
    const [dx, dy] = [x2 - x1, y2 - y1];
    const lengthSquared = dx * dx + dy * dy || 1;
    const [left, right] = [
      Math.max(0, Math.floor(Math.min(x1, x2) - radius)),
      Math.min(width - 1, Math.max(x1, x2) + radius + 1),
    ];
    const [top, bottom] = [
      Math.max(0, Math.floor(Math.min(y1, y2) - radius)),
      Math.min(height - 1, Math.max(y1, y2) + radius + 1),
    ];
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const along = Math.max(0, Math.min(1, ((x - x1) * dx + (y - y1) * dy) / lengthSquared));
        const [offX, offY] = [x - x1 - along * dx, y - y1 - along * dy];
        const cover = Math.min(1, radius + 0.5 - Math.sqrt(offX * offX + offY * offY));
        if (cover <= 0) continue;
        const at = (y * width + x) * 3;
        for (let channel = 0; channel < 3; channel++)
          pixels[at + channel] += (color[channel] - pixels[at + channel]) * cover;
      }
    }
  }
  return pixels;
}
