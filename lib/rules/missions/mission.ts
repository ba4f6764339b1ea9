import type { IsoDate, Mission, Target, WorkoutSession } from '@/types/records';
import type { ClockReading } from '@/types/time';

import type { AccountHistory } from '../history/account-history';
import type { Stats } from '../history/stats';
import { awardBadges } from '../ladder/badges';
import { settleChallenges } from '../ladder/challenges';
import { missionEntryId, missionReward } from '../ladder/xp';
import { isMet } from '../program/program';
import { missionTargets } from '../program/rotation';
import { daysBetween, mondayOf, toInstant } from '../time/dates';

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

export const targetsOfDay = (
  { profile, difficulty, startedOn }: Stats,
  date: IsoDate,
  isPro: boolean,
): Target[] => missionTargets(profile, difficulty, isPro, daysBetween(startedOn, date));

export function newMission(stats: Stats, date: IsoDate, deadlineMs: number, context: Context): Mission {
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
    deadline: toInstant(deadlineMs),
    timeZone,
    activeSec: 0,
    revision: 0,
  };
}

/** Gives an open mission the status that its progress calls for. */
export function withStatus(mission: Mission, atMs: number): Mission {
  const { targets } = mission;
  const completed = targets.every(isMet);
  return revise(mission, {
    status: completed ? 'completed' : targets.some(({ done }) => done > 0) ? 'in_progress' : 'pending',
    completedAt: completed ? toInstant(atMs) : null,
  });
}

export type Work = Pick<WorkoutSession, 'exerciseId' | 'count' | 'durationSec' | 'surplusSec'>;

/** `done` stops at the target, and so does the time. */
export function withWork(
  mission: Mission,
  { exerciseId, count, durationSec, surplusSec = 0 }: Work,
): Mission {
  const target = mission.targets.find((other) => other.exerciseId === exerciseId);
  if (!target || isMet(target)) return mission;
  const done = Math.min(target.target, target.done + count);
  return {
    ...mission,
    targets: mission.targets.map((other) => (other === target ? { ...target, done } : other)),
    activeSec: mission.activeSec + Math.max(durationSec - surplusSec, 0),
  };
}

/** Raises a mission's progress to what its sessions add up to. Returns `mission` itself if it has them all. */
export function withSessions(mission: Mission, sessions: readonly WorkoutSession[]): Mission {
  // Each phone's mission has an id of its own, which starts with the date.
  const summed = sessions
    .filter(({ missionId }) => missionId?.startsWith(mission.date))
    .reduce(withWork, withoutReps(mission));
  const targets = mission.targets.map((target, index) => {
    const done = summed.targets[index]?.done ?? 0;
    return done > target.done ? { ...target, done } : target;
  });
  if (targets.every((target) => mission.targets.includes(target))) return mission;
  return { ...mission, targets, activeSec: Math.max(mission.activeSec, summed.activeSec) };
}

export const withoutReps = (mission: Mission): Mission => ({
  ...mission,
  targets: mission.targets.map((target) => ({ ...target, done: 0 })),
  activeSec: 0,
});

/** Pays whatever challenges and badges have come due. Safe to repeat. */
export function settleRewards(history: AccountHistory, date: IsoDate, atMs: number): void {
  settleChallenges(history, date, atMs);
  awardBadges(history, date, atMs);
}

export const recordJoker = (history: AccountHistory, date: IsoDate): void =>
  history.put({ kind: 'joker', body: { weekStart: mondayOf(date), usedOn: date } });

/** Writes a mission that was open and has been worked on. */
export function recordWork(history: AccountHistory, mission: Mission, atMs: number): void {
  const reopened = history.get('mission', mission.date)?.reopened;
  history.put({
    kind: 'mission',
    body: { ...mission, ...(reopened && { reopened }), workedAt: toInstant(atMs) },
  });
}

/** Writes a mission that was open, and pays it if it is now completed. */
export function recordMission(history: AccountHistory, mission: Mission, atMs: number): void {
  const { date, status, targets } = mission;
  const reward =
    status === 'completed' ? missionReward(date, targets, history.morning(date).streak + 1) : null;
  const id = missionEntryId(history.get('mission', date) ?? mission);
  if (reward) history.merge({ kind: 'ledger', body: { ...reward, id } }, 'local');
  recordWork(history, { ...mission, xpEarned: reward?.amount ?? 0 }, atMs);
}
