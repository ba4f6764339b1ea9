import type { BadgeAward, IsoDate, LedgerEntry, Mission, Target, UserProfile } from '@/types/records';
import type { ClockReading } from '@/types/time';

import { challengesOfWeek, type Challenge } from './challenges';
import type { JokerState, Account } from './account';
import { shiftDate } from './dates';
import type { Lock } from './lock';
import { isEarned, targetsOfDay } from './mission';
import type { News } from './news';
import { RANKS, starsOf } from './ranks';
import { nextMorning, type Stats } from './stats';
import { missionEntryId, missionReward } from './xp';
import { localDate } from './zones';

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
  /** Whether the blocked apps should be open. Another account can have earned that, with this mission still open. */
  unlocked: boolean;
  /** False while locked, and while the time is unconfirmed. */
  canEditApps: boolean;
  /** The mission's deadline as the device's own clock will show it. */
  deadlineDeviceMs: number;
  /** False when a change of zone has put the deadline elsewhere than at the phone's next midnight. */
  endsAtMidnight: boolean;
  /** Time to the deadline when this was read. */
  remainingMs: number;
  /** The mission on screen waits for the server's time: it unlocks at once, and its XP is paid then. */
  provisional: boolean;
  /** Tomorrow's mission, if today ends as it stands. */
  tomorrow: Target[];
  joker: JokerState;
  /** What the mission pays when completed, or has paid. */
  reward: LedgerEntry;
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

function isNextMidnight(ms: number, { assumedMs, timeZone }: ClockReading): boolean {
  const date = localDate(assumedMs, timeZone);
  return localDate(ms - 1, timeZone) === date && localDate(ms, timeZone) !== date;
}

export function todayOf(account: Account, lock: Lock, news: News): Today {
  const { history, mission, stats, profile, streakBefore, context } = account;
  const { now, isPro } = context;
  const deadlineMs = Date.parse(mission.deadline);
  const remainingMs = deadlineMs - now.assumedMs;
  const currentStreak = streakBefore + Number(isEarned(mission));
  const confirmed = history.startedMission(mission.date);
  const isConfirmedDate = mission.date === stats.date;
  const isPaid = isConfirmedDate && confirmed !== undefined && isEarned(confirmed);
  const tomorrow = isConfirmedDate ? nextMorning(stats, profile) : account.provisionalStats;
  const stars = starsOf(stats.totalXp);
  const starsShown = history.get('ceremony', String(RANKS.length - 1))?.stars ?? 0;
  return {
    mission,
    unlocked: lock.openUntilMs !== null,
    canEditApps: lock.editable,
    deadlineDeviceMs: now.deviceMs + remainingMs,
    endsAtMidnight: isNextMidnight(deadlineMs, now),
    remainingMs,
    provisional: account.local.provisional.length > 0 && !isPaid,
    tomorrow: targetsOfDay(tomorrow, shiftDate(mission.date, 1), isPro),
    joker: account.joker,
    reward:
      (isPaid ? history.get('ledger', missionEntryId(confirmed)) : undefined) ??
      missionReward(mission.date, mission.targets, streakBefore + 1),
    profile,
    isPro,
    progress: {
      totalXp: stats.totalXp,
      rankIndex: stats.promotions.length,
      currentStreak,
      bestStreak: Math.max(stats.bestStreak, currentStreak),
      lastCountedDate: stats.lastCountedDate,
    },
    stats,
    challenges: challengesOfWeek(history, stats.date),
    badges: history.on(null, 'badge'),
    uncelebratedRanks: stats.promotions
      .map((_, i) => i + 1)
      .filter((i) => !history.get('ceremony', String(i))),
    uncelebratedStar: stars > starsShown ? stars : null,
    news,
  };
}
