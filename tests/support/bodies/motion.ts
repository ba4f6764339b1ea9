import { blend, type Posture } from './skeleton';

export interface Motion {
  durationMs: number;
  at(timeMs: number): Posture;
}

/** A movement from rest, at 0, to the end of its usual range, at 1. */
export type Shape = (extent: number) => Posture;

const ease = (share: number) => (1 - Math.cos(Math.PI * share)) / 2;

export const towards =
  (rest: Posture, far: Posture): Shape =>
  (extent) =>
    blend(rest, far, extent);

export const still = (posture: Posture, durationMs: number): Motion => ({ durationMs, at: () => posture });

export function sequence(...motions: Motion[]): Motion {
  return {
    durationMs: motions.reduce((sum, { durationMs }) => sum + durationMs, 0),
    at(timeMs) {
      let index = 0;
      while (index < motions.length - 1 && timeMs > motions[index]!.durationMs) {
        timeMs -= motions[index++]!.durationMs;
      }
      return motions[index]!.at(timeMs);
    },
  };
}

/** Eases through each posture in turn. */
export const through = (stepMs: number, ...postures: Posture[]): Motion =>
  sequence(
    ...postures.slice(1).map((to, i) => ({
      durationMs: stepMs,
      at: (timeMs: number) => blend(postures[i]!, to, ease(timeMs / stepMs)),
    })),
  );

export const repeat = (times: number, motion: Motion): Motion =>
  sequence(...Array<Motion>(times).fill(motion));

/** Out and back `times` times, between two extents of the shape. */
export const swings = (shape: Shape, times: number, periodMs: number, far = 1, near = 0): Motion => ({
  durationMs: times * periodMs,
  at: (timeMs) => shape(near + (far - near) * ease((2 * timeMs) / periodMs)),
});

/** Stops at `atMs`, and then goes on. */
export const pausing = (motion: Motion, atMs: number, pauseMs: number): Motion => ({
  durationMs: motion.durationMs + pauseMs,
  at: (timeMs) => motion.at(timeMs < atMs ? timeMs : Math.max(atMs, timeMs - pauseMs)),
});

/** With a pause in its first and its last posture. */
export const padded = (motion: Motion, pauseMs = 600): Motion =>
  sequence(still(motion.at(0), pauseMs), motion, still(motion.at(motion.durationMs), pauseMs));
