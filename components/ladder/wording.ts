import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { exerciseOfEntry } from '@/lib/rules/challenges';
import { daysBetween } from '@/lib/rules/dates';
import { EXERCISES } from '@/lib/rules/exercises';
import { rungOf } from '@/lib/rules/ranks';
import type { Tally } from '@/lib/rules/tally';
import type { IsoDate, LedgerEntry, XpPart } from '@/types/records';

const NUMBERS = new Intl.NumberFormat('en-US');

export const figure = (amount: number): string => NUMBERS.format(amount);

export const xpText = (amount: number): string => `${figure(amount)} XP`;

/** "1 day", "1,200 reps". */
export const counted = (amount: number, noun: string): string =>
  `${figure(amount)} ${noun}${amount === 1 ? '' : 's'}`;

/** A calendar date has no zone, so it is read and written in UTC. */
export const dateText = (date: IsoDate, pattern: string): string =>
  format(Date.parse(date), pattern, { in: utc });

/** Names the year only when it is not the present one. */
export const dayText = (date: IsoDate, today: IsoDate): string =>
  dateText(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');

export const partName = ({ source }: XpPart): string =>
  source === 'streak' ? 'Streak' : EXERCISES[source].name;

export function entryName({ id, cause }: LedgerEntry): string {
  if (cause === 'mission') return 'Mission';
  const exerciseId = exerciseOfEntry(id);
  return exerciseId ? `${EXERCISES[exerciseId].name} challenge` : 'Challenge';
}

/** The next rank, or for a Master the next mark. */
export function goalOf(totalXp: number): { name: string; xp: number } {
  const { next, nearGoalXp } = rungOf(totalXp);
  return next ?? { name: `the ${figure(nearGoalXp)} mark`, xp: nearGoalXp };
}

/** The highest mark that a gain has passed within the rank that it ends in. */
export function markPassed(fromXp: number, totalXp: number): number | undefined {
  const rung = rungOf(totalXp);
  return [rung.fromXp, ...rung.marksXp]
    .filter((xp) => xp > Math.max(fromXp, rung.rank.xp) && xp <= totalXp)
    .at(-1);
}

/** `aheadXp` is what today's mission would still add. */
export function goalSentence(totalXp: number, aheadXp: number, missions: number): string {
  const goal = goalOf(totalXp);
  const distance = `${xpText(goal.xp - totalXp)} to ${goal.name}`;
  return totalXp + aheadXp >= goal.xp
    ? `${distance}: today's mission gets you there`
    : `${distance}, about ${counted(missions, 'mission')}`;
}

/** What a rank took, counted from sign-up. Null for one not reached. */
export function effortTo({ startedOn, promotions }: Tally, rankIndex: number) {
  if (rankIndex === 0) return { date: startedOn, days: 0, reps: 0 };
  const promotion = promotions[rankIndex - 1];
  if (!promotion) return null;
  return {
    date: promotion.date,
    days: daysBetween(startedOn, promotion.date) + 1,
    reps: promotion.totalReps,
  };
}
