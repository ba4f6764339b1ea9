import { daysBetween } from '@/lib/rules/time/dates';
import { MASTER_INDEX, rankIndexOf, RANKS, starsOf } from '@/lib/rules/ladder/ranks';
import { totalReps, type Stats } from '@/lib/rules/history/stats';
import { formatDate, formatNumber, formatOrdinal } from '@/lib/utils/format';

import { effortTo, titleAt } from '../wording';

/** All that a shared picture says. */
export interface Picture {
  rankIndex: number;
  stars: number;
  /** The small line above the title. */
  lead: string;
  title: string;
  figures: { value: string; name: string }[];
}

const counted = (amount: number, one: string, many = `${one}s`) => ({
  value: formatNumber(amount),
  name: amount === 1 ? one : many,
});

const figuresOf = (days: number, reps: number, xp: number) => [
  counted(days, 'day'),
  counted(reps, 'rep'),
  counted(xp, 'XP', 'XP'),
];

const figuresSoFar = ({ startedOn, date, totals, totalXp }: Stats) =>
  figuresOf(daysBetween(startedOn, date) + 1, totalReps(totals), totalXp);

/** A rank, and what it took. Null for one not reached. */
export function promotionPicture(stats: Stats, rankIndex: number): Picture | null {
  const { name: title, xp } = RANKS[rankIndex] ?? RANKS[0];
  const effort = effortTo(stats, rankIndex);
  if (!effort) return null;
  const rank = { rankIndex, stars: 0, title };
  return rankIndex > 0
    ? { ...rank, lead: 'Promoted to', figures: figuresOf(effort.days, effort.reps, xp) }
    : {
        ...rank,
        lead: 'Joined as',
        figures: [{ value: formatDate(effort.date, 'd MMM yyyy'), name: 'day one' }],
      };
}

export const starPicture = (stats: Stats, star: number): Picture => ({
  rankIndex: MASTER_INDEX,
  stars: star,
  lead: RANKS[MASTER_INDEX].name,
  title: `${formatOrdinal(star)} star`,
  figures: figuresSoFar(stats),
});

/** The member's own rank shows where they stand today, and an earlier one its promotion. */
export function rankPicture(stats: Stats, rankIndex: number): Picture | null {
  const { totalXp } = stats;
  if (totalXp === 0 || rankIndex !== rankIndexOf(totalXp)) return promotionPicture(stats, rankIndex);
  return {
    rankIndex,
    stars: starsOf(totalXp),
    lead: `Rank ${rankIndex + 1} of ${RANKS.length}`,
    title: titleAt(totalXp),
    figures: figuresSoFar(stats),
  };
}

export const describePicture = ({ lead, title, figures }: Picture): string =>
  `${lead} ${title}: ${figures.map(({ value, name }) => `${value} ${name}`).join(', ')}`;
