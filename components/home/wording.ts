import { counted, xpText } from '@/components/ladder/wording';
import { isMonday } from '@/lib/rules/dates';
import { isOpen } from '@/lib/rules/mission';
import type { Adjustment } from '@/lib/rules/program';
import type { Today } from '@/lib/rules/today';
import { streakBonus } from '@/lib/rules/xp';

function lastWeek({ reason, completed, outOf }: Adjustment): string {
  if (reason === 'long_sessions') return "Last week's missions took 10 minutes or more on average";
  if (completed === 0) return 'A new week is a fresh start';
  return `You completed ${completed} of ${counted(outOf, 'mission')} last week`;
}

/** Why the targets changed. It stays past Monday until a mission of the new week is done. */
export function adjustmentSentence({ tally, mission, provisional }: Today): string | null {
  const { adjustment } = tally.monday;
  if (!adjustment || provisional || (!isMonday(mission.date) && tally.week.completed > 0)) return null;
  const { from, to, reason } = adjustment;
  if (tally.difficulty !== to) return `Difficulty is now ${tally.difficulty}, to match your new level.`;
  if (from === to) {
    return `${lastWeek(adjustment)}, and difficulty stays at ${to}, the ${reason === 'strong_week' ? 'top' : 'gentlest'}.`;
  }
  return `${lastWeek(adjustment)}, so difficulty ${to > from ? 'rises' : 'eases'} from ${from} to ${to}.`;
}

/** The bonus that the next mission earns. */
export function streakBonusText({ mission, provisional, reward, progress }: Today): string {
  if (!isOpen(mission) && !provisional)
    return `+${xpText(streakBonus(progress.currentStreak + 1))} bonus tomorrow`;
  if (mission.status === 'joker') return 'No bonus on a joker day';
  return `+${xpText(reward.parts.find(({ source }) => source === 'streak')?.xp ?? 0)} bonus today`;
}

export function jokerWarning({ reward, progress }: Today): string {
  const streak = progress.currentStreak > 0 ? 'your streak goes on' : 'the day counts toward a streak';
  return `Your apps unlock until midnight and ${streak}, but you give up today's ${xpText(reward.amount)}. This can't be undone, and the next joker comes on Monday.`;
}
