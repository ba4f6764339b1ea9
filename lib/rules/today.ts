import type { ExerciseId } from '@/types/exercise';
import type { BadgeAward, IsoDate, LedgerEntry, Mission, UserProfile } from '@/types/records';

import { challengesOfWeek, type Challenge } from './challenges';
import { mondayOf } from './dates';
import { availableExercises } from './exercises';
import type { JokerState, Member } from './member';
import { isEarned } from './mission';
import type { Tally } from './tally';
import { missionReward } from './xp';

export interface Program {
  id: string;
  weekStart: IsoDate;
  difficulty: number;
  exercises: ExerciseId[];
}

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
  /** The newest version; `tally.profile` is the one that applies today. */
  profile: UserProfile;
  isPro: boolean;
  program: Program;
  progress: Progress;
  tally: Tally;
  challenges: Challenge[];
  badges: BadgeAward[];
  /** Indexes of the ranks reached whose ceremony is still to be shown, lowest first. */
  uncelebratedRanks: number[];
}

export function todayOf(member: Member): Today {
  const { journal, mission, confirmedDate, context } = member;
  const tally = journal.through(confirmedDate);
  const earnings = journal.on(mission.date, 'ledger');
  const remainingMs = Date.parse(mission.deadline) - member.nowMs;
  const weekStart = mondayOf(mission.date);
  return {
    mission,
    unlocked: isEarned(mission),
    deadlineDeviceMs: context.now.deviceMs + remainingMs,
    remainingMs,
    provisional: member.provisional !== null,
    joker: member.joker,
    reward:
      earnings.find(({ cause }) => cause === 'mission') ??
      missionReward(mission.date, mission.targets, member.streakBefore + 1),
    earnings,
    profile: member.profile,
    isPro: context.isPro,
    program: {
      id: weekStart,
      weekStart,
      difficulty: mission.difficulty,
      exercises: availableExercises(context.isPro),
    },
    progress: {
      totalXp: tally.totalXp,
      rankIndex: tally.promotions.length,
      currentStreak: tally.streak,
      bestStreak: tally.bestStreak,
      lastCountedDate: tally.lastCountedDate,
    },
    tally,
    challenges: challengesOfWeek(journal, confirmedDate),
    badges: journal.on(null, 'badge'),
    uncelebratedRanks: tally.promotions
      .map((_, i) => i + 1)
      .filter((i) => !journal.get('ceremony', String(i))),
  };
}
