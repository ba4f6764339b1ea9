import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';
import type { IsoDate, JoinedChallenge } from '@/types/records';

import { datesOfWeek, daysBetween, mondayOf, shiftDate, toInstant } from './dates';
import type { AccountHistory } from './account-history';
import { targetOf } from './program';

export interface Challenge extends JoinedChallenge {
  joined: boolean;
  /** Stops at the goal. */
  progress: number;
  /** False while the reward of one finished on a joker day waits for the next day. */
  paid: boolean;
}

const TIERS = [
  { timesDailyTarget: 4, rewardXp: 20 },
  { timesDailyTarget: 6, rewardXp: 30 },
  { timesDailyTarget: 9, rewardXp: 50 },
];

const FIRST_MONDAY = '1970-01-05';

const entryId = (challenge: JoinedChallenge): string => `challenge:${challenge.id}`;

function progressOf(history: AccountHistory, { id, weekStart }: JoinedChallenge): number {
  return datesOfWeek(weekStart)
    .flatMap((date) => history.on(date, 'session'))
    .reduce((sum, session) => sum + (session.challengeId === id ? session.count : 0), 0);
}

/** The three challenges of the week that holds `date`, joined or not. */
export function challengesOfWeek(history: AccountHistory, date: IsoDate): Challenge[] {
  const weekStart = mondayOf(date);
  const weekNumber = daysBetween(FIRST_MONDAY, weekStart) / 7;
  const { difficulty, ageYears } = history.through(date).monday;
  return TIERS.map(({ timesDailyTarget, rewardXp }, tier) => {
    // Moving four places along the list each week, and three for each tier, puts every exercise in every
    // tier once in nine weeks.
    const exerciseId = EXERCISE_IDS[(weekNumber * 4 + tier * 3) % EXERCISE_IDS.length] ?? EXERCISE_IDS[0];
    const id = `${weekStart}:${exerciseId}`;
    const joined = history.get('challenge', id);
    const goal = timesDailyTarget * targetOf(exerciseId, difficulty, ageYears);
    const challenge = joined ?? {
      id,
      weekStart,
      exerciseId,
      goal,
      rewardXp,
      completedAt: null,
      completedOn: null,
    };
    return {
      ...challenge,
      joined: joined !== undefined,
      progress: joined ? Math.min(progressOf(history, joined), joined.goal) : 0,
      paid: history.get('ledger', entryId(challenge)) !== undefined,
    };
  });
}

/** The joined challenge that an exercise done on `date` counts toward. Challenges freeze without Pro. */
export function challengeFor(
  history: AccountHistory,
  date: IsoDate,
  exerciseId: ExerciseId,
  isPro: boolean,
): string | null {
  return (isPro && history.get('challenge', `${mondayOf(date)}:${exerciseId}`)?.id) || null;
}

/** The exercise of the challenge that a ledger entry paid for. */
export const exerciseOfEntry = (id: string): ExerciseId | undefined =>
  EXERCISE_IDS.find((exerciseId) => id.endsWith(`:${exerciseId}`));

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
    history.put({
      kind: 'ledger',
      body: { id: entryId(challenge), date, cause: 'challenge', amount: challenge.rewardXp, parts: [] },
    });
  }
}
