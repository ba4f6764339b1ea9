import { exerciseOfEntry } from '@/lib/rules/challenges';
import { daysBetween } from '@/lib/rules/dates';
import { EXERCISES } from '@/lib/rules/exercises';
import { rankSpanOf } from '@/lib/rules/ranks';
import type { Stats } from '@/lib/rules/stats';
import { formatNumber, formatXp, pluralize } from '@/lib/utils/format';
import type { LedgerEntry, XpPart } from '@/types/records';

export const partName = ({ source }: XpPart): string =>
  source === 'streak' ? 'Streak' : EXERCISES[source].name;

export function entryName({ id, cause }: LedgerEntry): string {
  if (cause === 'mission') return 'Mission';
  const exerciseId = exerciseOfEntry(id);
  return exerciseId ? `${EXERCISES[exerciseId].name} challenge` : 'Challenge';
}

/** The next rank, or for a Master the next mark. */
export function goalOf(totalXp: number): { name: string; xp: number } {
  const { next, nearGoalXp } = rankSpanOf(totalXp);
  return next ?? { name: `the ${formatNumber(nearGoalXp)} mark`, xp: nearGoalXp };
}

/** The highest mark that a gain has passed within the rank that it ends in. */
export function markPassed(fromXp: number, totalXp: number): number | undefined {
  const span = rankSpanOf(totalXp);
  return [span.fromXp, ...span.marksXp]
    .filter((xp) => xp > Math.max(fromXp, span.rank.xp) && xp <= totalXp)
    .at(-1);
}

/** `aheadXp` is what today's mission would still add. */
export function goalSentence(totalXp: number, aheadXp: number, missions: number): string {
  const goal = goalOf(totalXp);
  const distance = `${formatXp(goal.xp - totalXp)} to ${goal.name}`;
  return totalXp + aheadXp >= goal.xp
    ? `${distance}: today's mission gets you there`
    : `${distance}, about ${pluralize(missions, 'mission')}`;
}

/** What a rank took, counted from sign-up. Null for one not reached. */
export function effortTo({ startedOn, promotions }: Stats, rankIndex: number) {
  if (rankIndex === 0) return { date: startedOn, days: 0, reps: 0 };
  const promotion = promotions[rankIndex - 1];
  if (!promotion) return null;
  return {
    date: promotion.date,
    days: daysBetween(startedOn, promotion.date) + 1,
    reps: promotion.totalReps,
  };
}
