import type { BadgeAward, IsoDate, LedgerEntry, Mission, Target } from '@/types/records';
import type { ClockReading } from '@/types/time';

import type { AccountHistory } from './history/account-history';
import { nextMorning, type Stats } from './history/stats';
import { missionBests, type NewBest } from './ladder/bests';
import { challengesOfWeek, type Challenge } from './ladder/challenges';
import type { News } from './ladder/news';
import { RANKS, starsOf } from './ladder/ranks';
import { missionEntryId, missionReward } from './ladder/xp';
import type { JokerState, Member } from './member';
import type { Lock } from './missions/lock';
import { isEarned, targetsOfDay } from './missions/mission';
import { newestProfile, type Profile } from './program/profile';
import { shiftDate } from './time/dates';
import { provisionalMissions } from './time/provisional';
import { localDate } from './time/zones';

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
  /** The dates, today's included, that were earned here and wait for the server's time. */
  waitingDays: Partial<Record<IsoDate, 'completed' | 'joker'>>;
  /** Tomorrow's mission, if today ends as it stands. */
  tomorrow: Target[];
  joker: JokerState;
  /** What the mission pays when completed, or has paid. */
  reward: LedgerEntry;
  /** With every edit; `stats.profile` is the one that applies today. */
  profile: Profile;
  isPro: boolean;
  progress: Progress;
  /** Through the last date known to be true. */
  stats: Stats;
  /** Through the date on screen, as if all that waits for the server's time were true, but without its XP. */
  assumedStats: Stats;
  /** Those set in this mission. */
  newBests: NewBest[];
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

/** What a mission has paid, or will pay once it is completed and its date is confirmed. */
export function rewardOf(assumed: AccountHistory, mission: Mission): LedgerEntry {
  const { date, targets } = mission;
  const paid = assumed.get('ledger', missionEntryId(assumed.get('mission', date) ?? mission));
  return paid ?? missionReward(date, targets, assumed.morning(date).streak + 1);
}

export const bestsSetIn = (assumed: AccountHistory, { date, targets }: Mission): NewBest[] =>
  missionBests(assumed.morning(date), assumed.on(date, 'session'), targets);

export function todayOf(member: Member, lock: Lock, news: News): Today {
  const { history, assumedHistory, mission, stats, local, context } = member;
  const { now, isPro } = context;
  const { date } = mission;
  const deadlineMs = Date.parse(mission.deadline);
  const remainingMs = deadlineMs - now.assumedMs;
  const profile = newestProfile(assumedHistory);
  const assumedStats = assumedHistory.through(date);
  const waiting = provisionalMissions(local.provisional).filter(
    (shown) => !history.on(shown.date, 'mission').some(isEarned),
  );
  const stars = starsOf(stats.totalXp);
  const starsShown = history.get('ceremony', String(RANKS.length - 1))?.stars ?? 0;
  return {
    mission,
    unlocked: lock.openUntilMs !== null,
    canEditApps: lock.editable,
    deadlineDeviceMs: now.deviceMs + remainingMs,
    endsAtMidnight: isNextMidnight(deadlineMs, now),
    remainingMs,
    provisional: waiting.includes(mission),
    waitingDays: Object.fromEntries(
      waiting.filter(isEarned).map((day) => [day.date, day.status === 'joker' ? 'joker' : 'completed']),
    ),
    tomorrow: targetsOfDay(nextMorning(assumedStats, profile), shiftDate(date, 1), isPro),
    joker: member.joker,
    reward: rewardOf(assumedHistory, mission),
    profile,
    isPro,
    progress: {
      totalXp: stats.totalXp,
      rankIndex: stats.promotions.length,
      currentStreak: assumedStats.streak,
      bestStreak: assumedStats.bestStreak,
      lastCountedDate: stats.lastCountedDate,
    },
    stats,
    assumedStats,
    newBests: bestsSetIn(assumedHistory, mission),
    challenges: challengesOfWeek(history, stats.date),
    badges: history.on(null, 'badge'),
    uncelebratedRanks: stats.promotions
      .map((_, i) => i + 1)
      .filter((i) => !history.get('ceremony', String(i))),
    uncelebratedStar: stars > starsShown ? stars : null,
    news,
  };
}
