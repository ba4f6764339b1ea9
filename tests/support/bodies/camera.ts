import type { Pose } from '@/types/pose';

import type { Motion } from './motion';
import { jointsOf, radians, type Vector } from './skeleton';

export interface View {
  /** 0 faces the body's front, 90 its left side. */
  yawDeg: number;
  heightM: number;
  distanceM: number;
  rollDeg: number;
  /** Aimed this far above the body's middle. */
  aimUpM: number;
  /** Aimed this far to the picture's right of it. */
  aimRightM: number;
}

export interface Filming extends Partial<View> {
  fps?: number;
  /** Standard deviation of each joint's position. */
  jitterM?: number;
  score?: number;
  brightness?: number;
  seed?: number;
  /** For a phone that moves. */
  moving?(timeMs: number): Partial<View>;
}

const [WIDTH_PX, HEIGHT_PX, FOCAL_PX] = [640, 480, 520];
const DEFAULT_VIEW: View = { yawDeg: 0, heightM: 0.6, distanceM: 3, rollDeg: 0, aimUpM: 0, aimRightM: 0 };

/** Uniform in [0, 1), the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = ((Math.imul(seed + 1, 2654435761) >>> 0) % 2147483646) + 1;
  return () => ((state = (state * 48271) % 2147483647) - 1) / 2147483646;
}

function project([forward, up, left]: Vector, centre: Vector, view: View) {
  const [yaw, roll] = [radians(view.yawDeg), radians(view.rollDeg)];
  const pitch = Math.atan2(centre[1] + view.aimUpM - view.heightM, view.distanceM);
  const [x, z] = [forward - centre[0], left - centre[2]];
  const right = z * Math.cos(yaw) - x * Math.sin(yaw) - view.aimRightM;
  const away = view.distanceM - x * Math.cos(yaw) - z * Math.sin(yaw);
  const depthM = away * Math.cos(pitch) + (up - view.heightM) * Math.sin(pitch);
  const rise = (up - view.heightM) * Math.cos(pitch) - away * Math.sin(pitch);
  const pxPerM = FOCAL_PX / depthM;
  return {
    x: WIDTH_PX / 2 + pxPerM * (right * Math.cos(roll) + rise * Math.sin(roll)),
    y: HEIGHT_PX / 2 - pxPerM * (rise * Math.cos(roll) - right * Math.sin(roll)),
    pxPerM,
  };
}

/** The poses that the model would report for `motion`, through a pinhole camera aimed at where it ends. */
export function film(motion: Motion, filming: Filming = {}): Pose[] {
  const { fps = 15, jitterM = 0.008, score = 0.8, brightness = 0.5, seed = 1 } = filming;
  const random = seededRandom(seed);
  const noise = () => (random() + random() + random() - 1.5) * 2;
  const last = jointsOf(motion.at(motion.durationMs));
  const centre = [0, 1, 2].map((axis) => {
    const values = last.map((joint) => joint[axis]!);
    return (Math.min(...values) + Math.max(...values)) / 2;
  }) as Vector;

  return Array.from({ length: Math.floor((motion.durationMs * fps) / 1000) + 1 }, (_, frame) => {
    const timeMs = (frame * 1000) / fps;
    const view = { ...DEFAULT_VIEW, ...filming, ...filming.moving?.(timeMs) };
    const points = jointsOf(motion.at(timeMs)).flatMap((joint, index) => {
      const { x, y, pxPerM } = project(joint, centre, view);
      // Like the model, this is less sure of the far side, and guesses at the edge what lies beyond it.
      const isFar = Math.sin(radians(view.yawDeg)) * (index % 2 ? -1 : 1) > 0.8;
      const [insideX, insideY] = [Math.min(Math.max(x, 0), WIDTH_PX), Math.min(Math.max(y, 0), HEIGHT_PX)];
      const sureness = insideX !== x || insideY !== y ? 0.15 : isFar ? 0.7 : 1;
      const jitterPx = jitterM * pxPerM;
      return [insideX + noise() * jitterPx, insideY + noise() * jitterPx, score * sureness + noise() * 0.02];
    });
    return { timeMs, width: WIDTH_PX, height: HEIGHT_PX, points, brightness };
  });
}

/** What the model reports of a room with no one in it. */
export function emptyRoom(durationMs: number, brightness = 0.5): Pose[] {
  const random = seededRandom(7);
  return Array.from({ length: Math.floor(durationMs * 0.015) + 1 }, (_, frame) => ({
    timeMs: frame / 0.015,
    width: WIDTH_PX,
    height: HEIGHT_PX,
    points: Array.from({ length: 51 }, (_, i) => random() * [WIDTH_PX, HEIGHT_PX, 0.2][i % 3]!),
    brightness,
  }));
}

/** Plays recordings one after another. */
export function splice(...recordings: Pose[][]): Pose[] {
  let offsetMs = 0;
  return recordings.flatMap((poses) => {
    const shifted = poses.map((pose) => ({ ...pose, timeMs: pose.timeMs - poses[0]!.timeMs + offsetMs }));
    offsetMs = shifted.at(-1)!.timeMs + 1000 / 15;
    return shifted;
  });
}
