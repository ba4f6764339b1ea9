import { isMonday } from '@/lib/rules/time/dates';
import { EXERCISES, unitOf } from '@/lib/rules/program/exercises';
import { minutesFor } from '@/lib/rules/ladder/forecast';
import { isOpen } from '@/lib/rules/missions/mission';
import { adjustDifficulty, targetOf } from '@/lib/rules/program/program';
import type { WeekReview } from '@/lib/rules/history/stats';
import type { Today } from '@/lib/rules/today';
import { streakBonus } from '@/lib/rules/ladder/xp';
import type { ShieldStatus } from '@/lib/services/shield/reconcile';
import { describeSelection } from '@/lib/services/shield/selection';
import { formatDeadline, formatNumber, formatXp, pluralize } from '@/lib/utils/format';

export function lockTitle(today: Today, locksApps: boolean): string {
  if (!locksApps) return isOpen(today.mission) ? 'Mission to do' : 'Done for today';
  return today.unlocked ? `Unlocked until ${formatDeadline(today)}` : 'Locked';
}

/** Says only what iOS confirms. */
export function blockingDetail(status: ShieldStatus | null): string {
  if (!status) return 'Checking Screen Time';
  if (!status.selection) return 'Nothing is being blocked';
  return `${describeSelection(status.selection)} ${status.blocking ? 'blocked' : 'open'}`;
}

export const effortSentence = ({ mission }: Today): string | null =>
  isOpen(mission) ? `About ${minutesFor(mission.targets)} min to go` : null;

/** Speaks of the mission alone, since a challenge may have paid on the same date. */
export function rewardTag({ mission, provisional, reward }: Today) {
  const xp = formatXp(reward.amount);
  if (mission.status === 'joker') return { tone: 'muted', label: 'Joker used, no mission XP' } as const;
  if (mission.status !== 'completed') return { tone: 'accent', label: `+${xp}` } as const;
  if (provisional) return { tone: 'warning', label: `Done, ${xp} waiting` } as const;
  return { tone: 'success', label: mission.xpEarned > 0 ? `Done, +${xp}` : 'Done' } as const;
}

export function stakeSentence({ progress: { currentStreak }, reward }: Today): string {
  const xp = formatXp(reward.amount);
  return currentStreak > 0
    ? `Your ${formatNumber(currentStreak)}-day streak and ${xp} are at stake.`
    : `${xp} and the first day of a streak are at stake.`;
}

/** Null unless a streak of two days or more was lost, and no new one has begun. */
export function lostStreakSentence({ stats: { lostStreak }, progress }: Today): string | null {
  if (progress.currentStreak > 0 || !lostStreak || lostStreak.days < 2) return null;
  const { days, best } = lostStreak;
  const record = days === best ? 'your best so far' : `and your best of ${formatNumber(best)} still stands`;
  return `Your last streak ran for ${pluralize(days, 'day')}, ${record}. You keep all your XP, and today's mission starts the next one.`;
}

/** The rule divides a first, partial week by seven too, but the days before sign-up held no missions. */
function lastWeek(review: WeekReview): string {
  const { reason, completed, outOf, days, from } = review;
  if (reason === 'long_sessions') return "Last week's missions took 10 minutes or more on average";
  if (completed === 0) return 'No mission was completed last week';
  const count = `You completed ${completed} of ${pluralize(days, 'mission')}`;
  if (days === outOf || reason === 'strong_week') return `${count} last week`;

  const missed = completed < days ? ` and missed ${days - completed}` : '';
  const wasShortnessFelt = adjustDifficulty(from, { ...review, outOf: days }).reason !== reason;
  return `${count} since joining${missed}${wasShortnessFelt ? `. That was ${missed && 'also '}a short week` : ''}`;
}

/** Why the targets changed. It stays past Monday until a mission of the new week is done. */
export function adjustmentSentence({ stats, mission, provisional }: Today): string | null {
  const { adjustment } = stats.monday;
  if (!adjustment || provisional || (!isMonday(mission.date) && stats.week.completed > 0)) return null;
  const { from, to, reason } = adjustment;
  if (stats.difficulty !== to)
    return `Difficulty is now ${stats.difficulty}, after your change to the program.`;
  if (from === to) {
    return `${lastWeek(adjustment)}, and difficulty stays at ${to}, the ${reason === 'strong_week' ? 'top' : 'gentlest'}.`;
  }
  return `${lastWeek(adjustment)}, so difficulty ${to > from ? 'rises' : 'eases'} from ${from} to ${to}.`;
}

/** What Monday's change means for the first of today's exercises that it touches. */
export function targetChange({ stats, mission }: Today): string | null {
  const from = stats.monday.adjustment?.from ?? mission.difficulty;
  for (const { exerciseId, target } of mission.targets) {
    const before = targetOf(exerciseId, from, stats.profile.ageYears);
    if (before !== target)
      return `${EXERCISES[exerciseId].name}: ${target} ${unitOf(exerciseId, target)} in place of ${before}`;
  }
  return null;
}

/** The bonus that the next mission earns. */
export function streakBonusText({ mission, provisional, reward, progress }: Today): string {
  if (!isOpen(mission) && !provisional)
    return `+${formatXp(streakBonus(progress.currentStreak + 1))} bonus tomorrow`;
  if (mission.status === 'joker') return 'No bonus on a joker day';
  return `+${formatXp(reward.parts.find(({ source }) => source === 'streak')?.xp ?? 0)} bonus today`;
}

export function jokerWarning(today: Today, locksApps: boolean): string {
  const { reward, progress } = today;
  const streak = progress.currentStreak > 0 ? 'streak goes on' : 'streak begins';
  const gain = locksApps
    ? `Your apps unlock until ${formatDeadline(today)} and your ${streak}`
    : `Your ${streak}`;
  return `${gain}, but you give up today's ${formatXp(reward.amount)}. This can't be undone, and the next joker comes on Monday.`;
}
