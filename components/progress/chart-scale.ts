import { RANKS, rungOf, type Rank } from '@/lib/rules/ranks';

/** The top of the chart is the end of the present rung, so the next goal is always in the picture. */
export const ceilingOf = (totalXp: number): number => rungOf(totalXp).toXp;

/** The rank lines that fit, highest first. One that would crowd the line above it, or the baseline, is left out. */
export function rankLines(ceilingXp: number, heightPx: number, gapPx: number): Rank[] {
  const gapXp = (gapPx * ceilingXp) / heightPx;
  const lines: Rank[] = [];
  for (const rank of RANKS.slice(1).reverse()) {
    const above = lines.at(-1);
    if (above ? above.xp - rank.xp >= gapXp && rank.xp >= gapXp / 2 : rank.xp <= ceilingXp) lines.push(rank);
  }
  return lines;
}
