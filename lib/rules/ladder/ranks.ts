export const RANKS = [
  { name: 'Recruit', xp: 0 },
  { name: 'Trainee', xp: 200 },
  { name: 'Cadet', xp: 500 },
  { name: 'Private', xp: 1000 },
  { name: 'Corporal', xp: 1800 },
  { name: 'Sergeant', xp: 3000 },
  { name: 'Lieutenant', xp: 4500 },
  { name: 'Captain', xp: 6500 },
  { name: 'Commander', xp: 9000 },
  { name: 'Master', xp: 12000 },
] as const;

export type Rank = (typeof RANKS)[number];

export const rankIndexOf = (totalXp: number): number => RANKS.filter((rank) => rank.xp <= totalXp).length - 1;

export const rankOf = (totalXp: number): Rank => RANKS[rankIndexOf(totalXp)] ?? RANKS[0];

export const MASTER_INDEX = 9;

const STAR_XP = 3000;
/** About four missions: the farthest that the next goal ever is. */
const LONGEST_STRETCH_XP = 500;

/** A Master's stars: one for each further 3,000 XP. */
export const starsOf = (totalXp: number): number =>
  Math.max(Math.floor((totalXp - RANKS[MASTER_INDEX].xp) / STAR_XP), 0);

export const xpOfStar = (star: number): number => RANKS[MASTER_INDEX].xp + star * STAR_XP;

/** The part of the ladder that a total lies on: one rank, or a Master's way from one star to the next. */
export interface RankSpan {
  rank: Rank;
  /** Null for a Master. */
  next: Rank | null;
  stars: number;
  fromXp: number;
  toXp: number;
  /** The span divides evenly into this many stretches. */
  stretches: number;
  /** The one that the total lies on, from 1. */
  stretch: number;
  /** Where that stretch ends. */
  nearGoalXp: number;
}

export function rankSpanOf(totalXp: number): RankSpan {
  const rank = rankOf(totalXp);
  const next = RANKS[rankIndexOf(totalXp) + 1] ?? null;
  const stars = starsOf(totalXp);
  const fromXp = next ? rank.xp : xpOfStar(stars);
  const toXp = next?.xp ?? xpOfStar(stars + 1);
  const stretches = Math.ceil((toXp - fromXp) / LONGEST_STRETCH_XP);
  const stretchXp = (toXp - fromXp) / stretches;
  const stretch = Math.floor((totalXp - fromXp) / stretchXp) + 1;
  return { rank, next, stars, fromXp, toXp, stretches, stretch, nearGoalXp: fromXp + stretch * stretchXp };
}
