import type { Pose } from '@/types/pose';

import { still, type Motion } from './motion';
import { jointsOf, radians, type Posture, type Vector } from './skeleton';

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
  /** The phone stands upright, rather than on its side. */
  isUpright?: boolean;
  fps?: number;
  /** Standard deviation of each joint's position. */
  jitterM?: number;
  score?: number;
  brightness?: number;
  seed?: number;
  /** For a phone that moves. */
  moving?(timeMs: number): Partial<View>;
}

/** Where members put their phones. */
export const PLACES = {
  floor: { heightM: 0.15 },
  chair: { heightM: 0.6 },
  shelf: { heightM: 1.4 },
  'close floor': { heightM: 0.1, distanceM: 2.1, isUpright: true },
  'close shelf': { heightM: 1.5, distanceM: 2.1, isUpright: true },
} satisfies Record<string, Filming>;

export const [WIDTH_PX, HEIGHT_PX, FOCAL_PX] = [640, 480, 520];
const DEFAULT_VIEW: View = { yawDeg: 0, heightM: 0.6, distanceM: 3, rollDeg: 0, aimUpM: 0, aimRightM: 0 };

/** Uniform in [0, 1), the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = ((Math.imul(seed + 1, 2654435761) >>> 0) % 2147483646) + 1;
  return () => ((state = (state * 48271) % 2147483647) - 1) / 2147483646;
}

/** Bell-shaped around 0, with a standard deviation of 1. */
export function seededNoise(seed: number): () => number {
  const random = seededRandom(seed);
  return () => (random() + random() + random() - 1.5) * 2;
}

/** A pinhole camera aimed at `centre`. It gives pixels from the middle of the picture. */
export function lens(centre: Vector, placed: Partial<View>) {
  const view = { ...DEFAULT_VIEW, ...placed };
  const turn = (angle: number) => [Math.cos(angle), Math.sin(angle)] as const;
  const [cosYaw, sinYaw] = turn(radians(view.yawDeg));
  const [cosRoll, sinRoll] = turn(radians(view.rollDeg));
  const [cosPitch, sinPitch] = turn(Math.atan2(centre[1] + view.aimUpM - view.heightM, view.distanceM));
  return ([forward, up, left]: Vector, index: number) => {
    const [x, z] = [forward - centre[0], left - centre[2]];
    const right = z * cosYaw - x * sinYaw - view.aimRightM;
    const away = view.distanceM - x * cosYaw - z * sinYaw;
    const rise = (up - view.heightM) * cosPitch - away * sinPitch;
    const pxPerM = FOCAL_PX / (away * cosPitch + (up - view.heightM) * sinPitch);
    return {
      x: pxPerM * (right * cosRoll + rise * sinRoll),
      y: -pxPerM * (rise * cosRoll - right * sinRoll),
      pxPerM,
      isFar: sinYaw * (index % 2 ? -1 : 1) > 0.8,
    };
  };
}

/** Most motions are filmed from many places. */
const knownJoints = new WeakMap<Motion, Map<number, Vector[]>>();

function jointsAt(motion: Motion, timeMs: number): Vector[] {
  const known = knownJoints.get(motion) ?? new Map<number, Vector[]>();
  const joints = known.get(timeMs) ?? jointsOf(motion.at(timeMs));
  knownJoints.set(motion, known.set(timeMs, joints));
  return joints;
}

/** The poses that the model would report for `motion`, from a phone aimed at where it ends. */
export function film(motion: Motion, filming: Filming = {}): Pose[] {
  const { fps = 15, jitterM = 0.008, score = 0.8, brightness = 0.5, seed = 1, isUpright, moving } = filming;
  const [width, height] = isUpright ? [HEIGHT_PX, WIDTH_PX] : [WIDTH_PX, HEIGHT_PX];
  const noise = seededNoise(seed);
  const within = (value: number, size: number) => (value < 0 ? 0 : value > size ? size : value);
  const last = jointsAt(motion, motion.durationMs);
  const centre = [0, 1, 2].map((axis) => {
    const values = last.map((joint) => joint[axis]!);
    return (Math.min(...values) + Math.max(...values)) / 2;
  }) as Vector;
  const fixed = lens(centre, filming);

  return Array.from({ length: Math.floor((motion.durationMs * fps) / 1000) + 1 }, (_, frame) => {
    const timeMs = (frame * 1000) / fps;
    const project = moving ? lens(centre, { ...filming, ...moving(timeMs) }) : fixed;
    const points: number[] = [];
    for (const seen of jointsAt(motion, timeMs).map(project)) {
      // Like the model, this is less sure of the far side, and guesses at the edge what lies beyond it.
      const [x, y] = [seen.x + width / 2, seen.y + height / 2];
      const [insideX, insideY] = [within(x, width), within(y, height)];
      const sureness = insideX !== x || insideY !== y ? 0.15 : seen.isFar ? 0.7 : 1;
      const jitterPx = jitterM * seen.pxPerM;
      points.push(
        insideX + noise() * jitterPx,
        insideY + noise() * jitterPx,
        score * sureness + noise() * 0.02,
      );
    }
    return { timeMs, width, height, points, brightness };
  });
}

export interface Sight {
  view: string;
  poses: Pose[];
}

/** `motion` from each of these angles, with the phone in each of these places. */
export const fromAround = (
  motion: Motion,
  yaws: number[],
  filming: Filming = {},
  places = Object.keys(PLACES) as (keyof typeof PLACES)[],
): Sight[] =>
  yaws.flatMap((yawDeg) =>
    places.map((place) => ({
      view: `${yawDeg}° ${place}`,
      poses: film(motion, { yawDeg, ...PLACES[place], ...filming }),
    })),
  );

/** The places that are 3 m away. */
export const ACROSS_THE_ROOM: (keyof typeof PLACES)[] = ['floor', 'chair', 'shelf'];

/** Half a minute of a still body with much jitter. In a quarter of the frames, one joint is drawn far off. */
export function flickering(pose: Posture, seed: number, fps = 30): Pose[] {
  const random = seededRandom(seed);
  return film(still(pose, 30_000), { yawDeg: 80, jitterM: 0.02, fps }).map((frame) => {
    if (random() > 0.25) return frame;
    const points = [...frame.points];
    const at = 3 * Math.floor(5 + random() * 12);
    points.splice(
      at,
      3,
      points[at]! + 200 * (random() - 0.5),
      points[at + 1]! + 200 * (random() - 0.5),
      random() * 0.7,
    );
    return { ...frame, points };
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
