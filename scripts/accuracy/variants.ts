import type { Sampling } from '../video/frames';

const MIRROR = 'hflip';
const DIM = 'format=rgb24,lutrgb=r=val*0.4:g=val*0.4:b=val*0.4';
const NOISE = 'noise=alls=12:allf=t:all_seed=1';
const TILT = 'rotate=5*PI/180';

/** The clips as they are, and spoiled in the ways that a member's own picture may be. */
export const VARIANTS = {
  plain: { fps: 15 },
  mirrored: { fps: 15, filter: MIRROR },
  dimmed: { fps: 15, filter: DIM },
  noisy: { fps: 15, filter: NOISE },
  tilted: { fps: 15, filter: TILT },
  '10fps': { fps: 10 },
  // The noise comes after the dimming, as a camera's does, so it is not dimmed with the picture.
  combined: { fps: 10, filter: [MIRROR, DIM, NOISE, TILT].join() },
} satisfies Record<string, Sampling>;

export type Variant = keyof typeof VARIANTS;
