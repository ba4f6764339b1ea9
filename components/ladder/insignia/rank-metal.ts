import { METALS, type Metal } from './metals';

const TIERS = ['bronze', 'silver', 'gold', 'amethyst'] as const;

/** Three ranks share each metal, and Master has its own. */
export const metalNameOf = (rankIndex: number): (typeof TIERS)[number] =>
  TIERS[Math.floor(rankIndex / 3)] ?? 'amethyst';

/** On a dark ground, `shine` and `light` keep 4.5:1 as text. */
export const metalOfRank = (rankIndex: number): Metal => METALS[metalNameOf(rankIndex)];
