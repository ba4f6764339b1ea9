import { formatOrdinal } from '@/lib/utils/format';
import { RANKS, rankSpanOf } from '@/lib/rules/ladder/ranks';

export interface ChartLine {
  name: string;
  xp: number;
}

/**
 * The lines that fit, highest first. The top one ends the present span, so the next goal is always in the
 * picture. A rank that would crowd the line above it, or the baseline, is left out.
 */
export function chartLines(totalXp: number, heightPx: number, gapPx: number): [ChartLine, ...ChartLine[]] {
  const { next, stars, toXp } = rankSpanOf(totalXp);
  const gapXp = (gapPx * toXp) / heightPx;
  const lines: [ChartLine, ...ChartLine[]] = [next ?? { name: `${formatOrdinal(stars + 1)} star`, xp: toXp }];
  let aboveXp = toXp;
  for (const rank of [...RANKS].reverse()) {
    const fits = aboveXp - rank.xp >= gapXp && (rank.xp >= gapXp / 2 || rank === RANKS.at(-1));
    if (!fits) continue;
    lines.push(rank);
    aboveXp = rank.xp;
  }
  return lines;
}
