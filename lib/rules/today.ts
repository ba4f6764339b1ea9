import type { BadgeAward, IsoDate, LedgerEntry, Mission, UserProfile } from '@/types/records';

import { challengesOfWeek, type Challenge } from './challenges';
import type { JokerState, Account } from './account';
import { isEarned } from './mission';
import type { Stats } from './stats';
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
}

export function todayOf(account: Account): Today {
  const { history, mission, confirmedDate, context } = account;
  const stats = history.through(confirmedDate);
  const earnings = history.on(mission.date, 'ledger');
  const remainingMs = Date.parse(mission.deadline) - account.nowMs;
  return {
    mission,
    unlocked: isEarned(mission),
    deadlineDeviceMs: context.now.deviceMs + remainingMs,
    remainingMs,
    provisional: account.provisional !== null,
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
  };
}
