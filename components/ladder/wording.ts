import { BADGES, type Badge } from '@/lib/rules/ladder/badges';
import type { NewBest } from '@/lib/rules/ladder/bests';
import { daysBetween, mondayOf } from '@/lib/rules/time/dates';
import { EXERCISES, unitOf } from '@/lib/rules/program/exercises';
import {
  MASTER_INDEX,
  RANKS,
  rankSpanOf,
  starsOf,
  xpOfStar,
  type Rank,
  type RankSpan,
} from '@/lib/rules/ladder/ranks';
import type { Stats } from '@/lib/rules/history/stats';
import type { Today } from '@/lib/rules/today';
import {
  formatDate,
  formatDay,
  formatDeadline,
  formatNumber,
  formatOrdinal,
  formatXp,
  pluralize,
} from '@/lib/utils/format';
import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, LedgerEntry, Mission, XpPart } from '@/types/records';

import { metalNameOf } from './insignia/rank-metal';

export const partName = ({ source }: XpPart): string =>
  source === 'streak' ? 'Streak' : EXERCISES[source].name;

export function entryName({ cause, parts: [part] }: LedgerEntry): string {
  if (cause === 'mission') return 'Mission';
  return part ? `${partName(part)} challenge` : 'Challenge';
}

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI'];

/** A Master's stretches count on through the stars without end, so they are in figures. */
export const stretchName = ({ next, stars, stretches }: RankSpan, stretch: number): string =>
  String(next ? NUMERALS[stretch - 1] : stars * stretches + stretch);

/** "Corporal II", "Master 14", or just "Cadet" for a rank of one stretch. */
export function titleAt(totalXp: number): string {
  const span = rankSpanOf(totalXp);
  return span.stretches > 1 ? `${span.rank.name} ${stretchName(span, span.stretch)}` : span.rank.name;
}

/** What ends a span: the next rank, or a Master's next star. */
export const spanGoal = ({ next, stars }: RankSpan): string =>
  next?.name ?? `your ${formatOrdinal(stars + 1)} star`;

/** The way to the end of the present stretch. `aheadXp` is what today's mission would still add. */
export function goalSentence(totalXp: number, aheadXp: number, missions: number): string {
  const span = rankSpanOf(totalXp);
  const goal = span.nearGoalXp < span.toXp ? titleAt(span.nearGoalXp) : spanGoal(span);
  const distance = `${formatXp(span.nearGoalXp - totalXp)} to ${goal}`;
  return totalXp + aheadXp >= span.nearGoalXp
    ? `${distance}: today's mission gets you there`
    : `${distance}, about ${pluralize(missions, 'mission')}`;
}

/** Names the stretch, rank or star that a gain has reached, and is null where it reached none. */
export function reachedSentence(fromXp: number, totalXp: number): string | null {
  if (totalXp < rankSpanOf(fromXp).nearGoalXp) return null;
  const stars = starsOf(totalXp);
  return stars > starsOf(fromXp)
    ? `You earned your ${formatOrdinal(stars)} star`
    : `You reached ${titleAt(totalXp)}`;
}

const unbroken = (words: string): string => words.replaceAll(' ', '\u00a0');

/** How far a rank ahead is. `date` is null when it is out of sight at the member's pace. */
export function distanceTo(rank: Rank, stats: Stats, date: IsoDate | null): string {
  const distance = `${formatXp(rank.xp - stats.totalXp)} to go`;
  if (date === null) return distance;
  if (date === stats.date) return `${distance}, within reach today`;
  return `${distance}, around ${unbroken(formatDay(date, stats.date))}`;
}

/** What comes with a rank. */
export function giftsOf(rankIndex: number): string[] {
  const { name, xp } = RANKS[rankIndex] ?? RANKS[0];
  const { stretches } = rankSpanOf(xp);
  const metal = metalNameOf(rankIndex);
  const isNewMetal = rankIndex === 0 || metal !== metalNameOf(rankIndex - 1);
  return [
    `Its ${metal} insignia on Home`,
    isNewMetal && `Home and your workouts in ${metal}`,
    BADGES.some(({ family, goal }) => family === 'rank' && goal === xp) && `The ${name} badge`,
    ...(rankIndex === MASTER_INDEX
      ? [`The titles ${name} 1, 2, 3 and on`, `A star for each further ${formatXp(xpOfStar(1) - xp)}`]
      : [stretches > 1 && `The titles ${name} I ${stretches > 2 ? 'to' : 'and'} ${NUMERALS[stretches - 1]}`]),
  ].filter((gift) => gift !== false);
}

/** "2 of 7 days", from where the member stands now. */
export function badgeCount({ now, goal, unit, waitsForMonday }: Badge, stats: Stats): string {
  if (waitsForMonday?.(stats))
    return stats.startedOn > mondayOf(stats.date) ? 'It starts on Monday' : 'It starts again on Monday';
  const whole = unit === 'XP' ? formatXp(goal) : pluralize(goal, unit);
  return `${formatNumber(Math.min(now(stats), goal))} of ${whole}`;
}

/** "25 reps", "1,200 seconds". */
export const amountOf = (exerciseId: ExerciseId, count: number): string =>
  `${formatNumber(count)} ${unitOf(exerciseId, count)}`;

export const BEST_NAMES: Record<NewBest['kind'], string> = { session: 'Best session', set: 'Longest set' };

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

export const challengePayment = (rewardXp: number, paid: boolean): string =>
  paid
    ? `You earned ${formatXp(rewardXp)}.`
    : `This is a joker day, so your ${formatXp(rewardXp)} arrive tomorrow.`;

/** What a completed mission means now, which is little once its day is over. */
export function completionSentence({ date }: Mission, today: Today, locksApps: boolean): string {
  if (date !== today.mission.date)
    return `That was ${formatDate(date, 'EEEE')}'s. A new day has begun since.`;
  return locksApps ? `Your apps are unlocked until ${formatDeadline(today)}.` : 'You are done for today.';
}
