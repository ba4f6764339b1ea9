export const INHALE_MS = 4000;
export const EXHALE_MS = 6000;
export const CUE_MS = INHALE_MS + EXHALE_MS;

/** The breathing cue: eases from 0 to 1 over the breath in and back to 0 over the breath out, then repeats. */
export function cueLevel(cueMs: number): number {
  'worklet';
  const at = ((cueMs % CUE_MS) + CUE_MS) % CUE_MS;
  const turn = at < INHALE_MS ? at / INHALE_MS : 1 + (at - INHALE_MS) / EXHALE_MS;
  return (1 - Math.cos(Math.PI * turn)) / 2;
}
