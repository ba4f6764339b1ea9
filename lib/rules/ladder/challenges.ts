import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, JoinedChallenge } from '@/types/records';

import type { AccountHistory } from '../history/account-history';
import { targetOf } from '../program/program';
import { programExercises } from '../program/rotation';
import { datesOfWeek, daysBetween, mondayOf, shiftDate, toInstant } from '../time/dates';

export interface Challenge extends JoinedChallenge {
  joined: boolean;
  /** Stops at the goal. Before joining, it is what joining today would count at once. */
  progress: number;
  /** False while the reward of one finished on a joker day waits for the next day. */
  paid: boolean;
}

/** A week and a size make a challenge's id, so a size pays once, whichever exercise each phone put there. */
const SIZES = [
  { size: 'small', timesDailyTarget: 4, rewardXp: 20 },
  { size: 'medium', timesDailyTarget: 6, rewardXp: 30 },
  { size: 'large', timesDailyTarget: 9, rewardXp: 50 },
] as const;

const FIRST_MONDAY = '1970-01-05';

const entryId = (challenge: JoinedChallenge): string => `challenge:${challenge.id}`;

function progressOf(history: AccountHistory, challenge: JoinedChallenge): number {
  const { weekStart, joinedOn, exerciseId, goal, completedOn } = challenge;
  if (completedOn) return goal;
  const done = datesOfWeek(weekStart)
    .filter((date) => date >= joinedOn)
    .flatMap((date) => history.on(date, 'session'))
    .filter((session) => session.asPro && session.exerciseId === exerciseId)
    .reduce((sum, { count }) => sum + count, 0);
  return Math.min(done, goal);
}

/** The member's exercises, beginning with the week's three, smallest first. */
function turnsOfWeek(weekStart: IsoDate, excluded: readonly ExerciseId[]): ExerciseId[] {
  const pool = programExercises(excluded, true);
  const turnsTaken = (daysBetween(FIRST_MONDAY, weekStart) / 7) * SIZES.length;
  // A pool that divides by three would bring the same trios in the same sizes, so each round starts one later.
  const drift = pool.length % SIZES.length === 0 ? Math.floor(turnsTaken / pool.length) : 0;
  const first = (turnsTaken + drift) % pool.length;
  const turns = [...pool.slice(first), ...pool.slice(0, first)];
  return turns.slice(0, SIZES.length).includes('breathing')
    ? ['breathing', ...turns.filter((id) => id !== 'breathing')]
    : turns;
}

/** The challenges of the week that holds `date`, joined or not, smallest first. */
export function challengesOfWeek(history: AccountHistory, date: IsoDate): Challenge[] {
  const weekStart = mondayOf(date);
  const { difficulty, ageYears, excludedExercises } = history.through(date).monday;
  const turns = turnsOfWeek(weekStart, excludedExercises);
  const taken = new Set(history.on(weekStart, 'challenge').map(({ exerciseId }) => exerciseId));

  return SIZES.flatMap(({ size, timesDailyTarget, rewardXp }) => {
    const id = `${weekStart}:${size}`;
    const joined = history.get('challenge', id);
    const fits = (turn: ExerciseId) => !taken.has(turn) && (turn !== 'breathing' || size === 'small');
    const exerciseId = joined?.exerciseId ?? turns.find(fits);
    if (!exerciseId) return [];
    taken.add(exerciseId);
    const challenge = joined ?? {
      id,
      weekStart,
      exerciseId,
      goal: timesDailyTarget * targetOf(exerciseId, difficulty, ageYears),
      rewardXp,
      joinedOn: date,
      completedAt: null,
      completedOn: null,
    };
    return {
      ...challenge,
      joined: joined !== undefined,
      progress: progressOf(history, challenge),
      paid: history.get('ledger', entryId(challenge)) !== undefined,
    };
  });
}

/**
 * Marks the challenges that have reached their goal, and pays each once. A joker day earns nothing,
 * so that day's reward is paid on the next, which may lie in the following week.
 */
export function settleChallenges(history: AccountHistory, date: IsoDate, atMs: number): void {
  const monday = mondayOf(date);
  for (let challenge of [shiftDate(monday, -7), monday].flatMap((week) => history.on(week, 'challenge'))) {
    if (history.get('ledger', entryId(challenge))) continue;
    if (!challenge.completedOn) {
      if (progressOf(history, challenge) < challenge.goal) continue;
      challenge = { ...challenge, completedAt: toInstant(atMs), completedOn: date };
      history.put({ kind: 'challenge', body: challenge });
    }
    if (challenge.completedOn === date && history.get('mission', date)?.status === 'joker') continue;
    const { exerciseId: source, rewardXp: xp } = challenge;
    history.put({
      kind: 'ledger',
      body: { id: entryId(challenge), date, cause: 'challenge', amount: xp, parts: [{ source, xp }] },
    });
  }
}
