import { formatXp, pluralize } from '@/lib/utils/format';
import { isMonday } from '@/lib/rules/dates';
import { isOpen } from '@/lib/rules/mission';
import type { Adjustment } from '@/lib/rules/program';
import type { Today } from '@/lib/rules/today';
import { streakBonus } from '@/lib/rules/xp';

function lastWeek({ reason, completed, outOf }: Adjustment): string {
  if (reason === 'long_sessions') return "Last week's missions took 10 minutes or more on average";
  if (completed === 0) return 'A new week is a fresh start';
  return `You completed ${completed} of ${pluralize(outOf, 'mission')} last week`;
}

/** Why the targets changed. It stays past Monday until a mission of the new week is done. */
export function adjustmentSentence({ stats, mission, provisional }: Today): string | null {
  const { adjustment } = stats.monday;
  if (!adjustment || provisional || (!isMonday(mission.date) && stats.week.completed > 0)) return null;
  const { from, to, reason } = adjustment;
  if (stats.difficulty !== to) return `Difficulty is now ${stats.difficulty}, to match your new level.`;
  if (from === to) {
    return `${lastWeek(adjustment)}, and difficulty stays at ${to}, the ${reason === 'strong_week' ? 'top' : 'gentlest'}.`;
  }
  return `${lastWeek(adjustment)}, so difficulty ${to > from ? 'rises' : 'eases'} from ${from} to ${to}.`;
}

/** The bonus that the next mission earns. */
export function streakBonusText({ mission, provisional, reward, progress }: Today): string {
  if (!isOpen(mission) && !provisional)
    return `+${formatXp(streakBonus(progress.currentStreak + 1))} bonus tomorrow`;
  if (mission.status === 'joker') return 'No bonus on a joker day';
  return `+${formatXp(reward.parts.find(({ source }) => source === 'streak')?.xp ?? 0)} bonus today`;
}

export function jokerWarning({ reward, progress }: Today): string {
  const streak = progress.currentStreak > 0 ? 'your streak goes on' : 'the day counts toward a streak';
  return `Your apps unlock until midnight and ${streak}, but you give up today's ${formatXp(reward.amount)}. This can't be undone, and the next joker comes on Monday.`;
}
