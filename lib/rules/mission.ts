import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, Mission, Target } from '@/types/records';
import type { ClockReading } from '@/types/time';

import { awardBadges } from './badges';
import { settleChallenges } from './challenges';
import { daysBetween, mondayOf, toInstant } from './dates';
import type { Journal } from './journal';
import { exercisesOfDay, isMet, targetOf } from './program';
import type { Tally } from './tally';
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
  { profile, difficulty, startedOn }: Tally,
  date: IsoDate,
  isPro: boolean,
): Target[] {
  return exercisesOfDay(profile.goal, isPro, daysBetween(startedOn, date)).map((exerciseId) => ({
    exerciseId,
    target: targetOf(exerciseId, difficulty, profile.ageYears),
    done: 0,
  }));
}

export function newMission(tally: Tally, date: IsoDate, startMs: number, context: Context): Mission {
  const { timeZone } = context.now;
  return {
    id: `${date}.${context.deviceId}`,
    date,
    programId: mondayOf(date),
    difficulty: tally.difficulty,
    status: 'pending',
    targets: targetsOfDay(tally, date, context.isPro),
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
export function missIfOpen(journal: Journal, mission: Mission): void {
  if (isOpen(mission)) journal.put({ kind: 'mission', body: revise(mission, { status: 'missed' }) });
}

/** Pays whatever challenges and badges have come due. Safe to repeat. */
export function settleRewards(journal: Journal, date: IsoDate, atMs: number): void {
  settleChallenges(journal, date, atMs);
  awardBadges(journal, date, atMs);
}

/** Writes a mission that was open, with the payment or the spent joker that its new status brings. */
export function recordMission(journal: Journal, mission: Mission): void {
  const { date, status, targets } = mission;
  if (status === 'joker') journal.put({ kind: 'joker', body: { weekStart: mondayOf(date), usedOn: date } });
  const reward =
    status === 'completed' ? missionReward(date, targets, journal.morning(date).streak + 1) : null;
  if (reward) journal.merge({ kind: 'ledger', body: reward }, 'local');
  journal.put({ kind: 'mission', body: { ...mission, xpEarned: reward?.amount ?? 0 } });
}
