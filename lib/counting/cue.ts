export const INHALE_MS = 4000;
export const EXHALE_MS = 6000;
export const CUE_MS = INHALE_MS + EXHALE_MS;

/**
 * The breathing cue: eases from 0 to 1 over the breath in and back to 0 over the breath out, then repeats.
 * With a shorter `liftMs` or `dropMs` it gets there sooner, and waits for the turn.
 */
export function cueLevel(cueMs: number, liftMs?: number, dropMs?: number): number {
  'worklet';
  const at = ((cueMs % CUE_MS) + CUE_MS) % CUE_MS;
  const turn =
    at < INHALE_MS
      ? Math.min(1, at / (liftMs ?? INHALE_MS))
      : 1 + Math.min(1, (at - INHALE_MS) / (dropMs ?? EXHALE_MS));
  return (1 - Math.cos(Math.PI * turn)) / 2;
}
