import type { BadgeAward, IsoDate, LedgerEntry, Mission, Target, UserProfile } from '@/types/records';

import { challengesOfWeek, type Challenge } from './challenges';
import type { JokerState, Account } from './account';
import { shiftDate } from './dates';
import { isEarned, targetsOfDay } from './mission';
import type { News } from './news';
import { RANKS, starsOf } from './ranks';
import { nextMorning, type Stats } from './stats';
import { missionReward } from './xp';

export interface Progress {
  totalXp: number;
  rankIndex: number;
  currentStreak: number;
  bestStreak: number;
  lastCountedDate: IsoDate | null;
}

/** All that the screens and the shield need to know about the present. */
export interface Today {
  mission: Mission;
  /** Whether the blocked apps should be open. */
  unlocked: boolean;
  /** The mission's deadline as the device's own clock will show it. */
  deadlineDeviceMs: number;
  /** Time to the deadline when this was read. */
  remainingMs: number;
  /** True while the date is unconfirmed: the mission unlocks, but its XP waits for the server's time. */
  provisional: boolean;
  /** Tomorrow's mission, if today ends as it stands. */
  tomorrow: Target[];
  joker: JokerState;
  /** What the mission pays when completed, or has paid. */
  reward: LedgerEntry;
  /** The ledger's entries of today. */
  earnings: LedgerEntry[];
  /** The newest version; `stats.profile` is the one that applies today. */
  profile: UserProfile;
  isPro: boolean;
  progress: Progress;
  stats: Stats;
  challenges: Challenge[];
  badges: BadgeAward[];
  /** Indexes of the ranks reached whose ceremony is still to be shown, lowest first. */
  uncelebratedRanks: number[];
  /** A Master's highest star, until it has been shown. */
  uncelebratedStar: number | null;
  news: News;
}

export function todayOf(account: Account, news: News): Today {
  const { history, mission, confirmedDate, context } = account;
  const stats = history.through(confirmedDate);
  const earnings = history.on(mission.date, 'ledger');
  const remainingMs = Date.parse(mission.deadline) - account.nowMs;
  const stars = starsOf(stats.totalXp);
  const starsShown = history.get('ceremony', String(RANKS.length - 1))?.stars ?? 0;
  return {
    mission,
    unlocked: isEarned(mission),
    deadlineDeviceMs: context.now.deviceMs + remainingMs,
    remainingMs,
    provisional: account.provisional !== null,
    tomorrow: targetsOfDay(nextMorning(stats, account.profile), shiftDate(mission.date, 1), context.isPro),
    joker: account.joker,
    reward:
      earnings.find(({ cause }) => cause === 'mission') ??
      missionReward(mission.date, mission.targets, account.streakBefore + 1),
    earnings,
    profile: account.profile,
    isPro: context.isPro,
    progress: {
      totalXp: stats.totalXp,
      rankIndex: stats.promotions.length,
      currentStreak: stats.streak,
      bestStreak: stats.bestStreak,
      lastCountedDate: stats.lastCountedDate,
    },
    stats,
    challenges: challengesOfWeek(history, confirmedDate),
    badges: history.on(null, 'badge'),
    uncelebratedRanks: stats.promotions
      .map((_, i) => i + 1)
      .filter((i) => !history.get('ceremony', String(i))),
    uncelebratedStar: stars > starsShown ? stars : null,
    news,
  };
}
