import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, Mission, Target } from '@/types/records';
import type { ClockReading } from '@/types/time';

import { awardBadges } from './badges';
import { settleChallenges } from './challenges';
import { daysBetween, mondayOf, toInstant } from './dates';
import type { AccountHistory } from './account-history';
import { isMet, targetOf } from './program';
import { exercisesOfDay } from './rotation';
import type { Stats } from './stats';
import { missionReward } from './xp';
import { deadlineOf } from './zones';

/** What the rules are told about the world outside. */
export interface Context {
  now: ClockReading;
  isPro: boolean;
  deviceId: string;
}

export const isOpen = ({ status }: Mission): boolean => status === 'pending' || status === 'in_progress';

export const isEarned = ({ status }: Mission): boolean => status === 'completed' || status === 'joker';

export const revise = (mission: Mission, change: Partial<Mission>): Mission => ({
  ...mission,
  ...change,
  revision: mission.revision + 1,
});

export function targetsOfDay(
  { profile, difficulty, startedOn }: Stats,
  date: IsoDate,
  isPro: boolean,
): Target[] {
  return exercisesOfDay(profile, isPro, daysBetween(startedOn, date)).map((exerciseId) => ({
    exerciseId,
    target: targetOf(exerciseId, difficulty, profile.ageYears),
    done: 0,
  }));
}

export function newMission(stats: Stats, date: IsoDate, startMs: number, context: Context): Mission {
  const { timeZone } = context.now;
  return {
    id: `${date}.${context.deviceId}`,
    date,
    programId: mondayOf(date),
    difficulty: stats.difficulty,
    status: 'pending',
    targets: targetsOfDay(stats, date, context.isPro),
    xpEarned: 0,
    completedAt: null,
    deadline: toInstant(deadlineOf(date, startMs, timeZone)),
    timeZone,
    activeSec: 0,
    revision: 0,
  };
}

/** Adds work to an open mission. `done` stops at the target, and the last target completes it. */
export function withWork(
  mission: Mission,
  counts: Partial<Record<ExerciseId, number>>,
  activeSec: number,
  atMs: number,
): Mission {
  const targets = mission.targets.map((target) => ({
    ...target,
    done: Math.min(target.target, target.done + (counts[target.exerciseId] ?? 0)),
  }));
  const completed = targets.every(isMet);
  return revise(mission, {
    targets,
    activeSec: mission.activeSec + activeSec,
    status: completed ? 'completed' : targets.some(({ done }) => done > 0) ? 'in_progress' : 'pending',
    completedAt: completed ? toInstant(atMs) : null,
  });
}

/** Closes a mission whose day is over. */
export function missIfOpen(history: AccountHistory, mission: Mission): void {
  if (isOpen(mission)) history.put({ kind: 'mission', body: revise(mission, { status: 'missed' }) });
}

/** Pays whatever challenges and badges have come due. Safe to repeat. */
export function settleRewards(history: AccountHistory, date: IsoDate, atMs: number): void {
  settleChallenges(history, date, atMs);
  awardBadges(history, date, atMs);
}

/** Writes a mission that was open, with the payment or the spent joker that its new status brings. */
export function recordMission(history: AccountHistory, mission: Mission): void {
  const { date, status, targets } = mission;
  if (status === 'joker') history.put({ kind: 'joker', body: { weekStart: mondayOf(date), usedOn: date } });
  const reward =
    status === 'completed' ? missionReward(date, targets, history.morning(date).streak + 1) : null;
  if (reward) history.merge({ kind: 'ledger', body: reward }, 'local');
  history.put({ kind: 'mission', body: { ...mission, xpEarned: reward?.amount ?? 0 } });
}
