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

/** About four missions: the farthest that the next goal ever is. */
const MARK_XP = 500;

/** The stretch of the ladder that a total lies on. */
export interface RankSpan {
  rank: Rank;
  /** Null for a Master, whose spans go on without end. */
  next: Rank | null;
  fromXp: number;
  toXp: number;
  /** The totals that divide the span evenly, without its two ends. */
  marksXp: number[];
  /** The next mark, or the span's end. */
  nearGoalXp: number;
}

const MASTER_SPAN_XP = 3000;

/** A Master's stars: one for each further 3,000 XP. */
export const starsOf = (totalXp: number): number =>
  Math.max(Math.floor((totalXp - RANKS[9].xp) / MASTER_SPAN_XP), 0);

export function rankSpanOf(totalXp: number): RankSpan {
  const rank = rankOf(totalXp);
  const next = RANKS[rankIndexOf(totalXp) + 1] ?? null;
  const fromXp = next ? rank.xp : totalXp - ((totalXp - rank.xp) % MASTER_SPAN_XP);
  const toXp = next?.xp ?? fromXp + MASTER_SPAN_XP;
  const stretches = Math.ceil((toXp - fromXp) / MARK_XP);
  const marksXp = Array.from(
    { length: stretches - 1 },
    (_, i) => fromXp + ((toXp - fromXp) * (i + 1)) / stretches,
  );
  return { rank, next, fromXp, toXp, marksXp, nearGoalXp: marksXp.find((xp) => xp > totalXp) ?? toXp };
}
