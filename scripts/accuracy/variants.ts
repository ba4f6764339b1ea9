import type { Sampling } from '../video/frames';

/** The clips as they are, and spoiled in the ways that a member's own picture may be. */
export const VARIANTS = {
  plain: { fps: 15 },
  mirrored: { fps: 15, filter: 'hflip' },
  dimmed: { fps: 15, filter: 'format=rgb24,lutrgb=r=val*0.4:g=val*0.4:b=val*0.4' },
  noisy: { fps: 15, filter: 'noise=alls=12:allf=t:all_seed=1' },
  tilted: { fps: 15, filter: 'rotate=5*PI/180' },
  '10fps': { fps: 10 },
} satisfies Record<string, Sampling>;

export type Variant = keyof typeof VARIANTS;
