import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, Target, WorkoutSession } from '@/types/records';

interface Best {
  count: number;
  date: IsoDate;
  /** Of a set: it ended in a break, and the session went on. */
  neededBreak?: boolean;
}

type Table = Partial<Record<ExerciseId, Best>>;

/** A member's records. An exercise that has none is absent. */
export interface Bests {
  /** The most done in one session. */
  bests: Table;
  /** The most done without a break. */
  longestSets: Table;
}

export interface NewBest {
  exerciseId: ExerciseId;
  kind: 'session' | 'set';
  count: number;
  previous: number;
}

type Effort = Pick<WorkoutSession, 'exerciseId' | 'count' | 'countBefore' | 'longestSet'>;

const wholeCount = ({ count, countBefore = 0 }: Effort): number => countBefore + count;

export function withBests({ bests, longestSets }: Bests, session: WorkoutSession): Bests {
  const { exerciseId, date, longestSet = 0 } = session;
  const count = wholeCount(session);
  const raised = (table: Table, best: Best): Table =>
    best.count > (table[exerciseId]?.count ?? 0) ? { ...table, [exerciseId]: best } : table;
  return {
    bests: raised(bests, { count, date }),
    longestSets: raised(longestSets, { count: longestSet, date, neededBreak: longestSet < count }),
  };
}

/**
 * What a count must pass to be a new best. Meeting a target that has risen is not one, and a first
 * session has nothing to pass.
 */
export const countToBeat = (best: number, target = 0): number | null =>
  best > 0 ? Math.max(best, target) : null;

/** `target` is the mission's for the exercise. A best session done in one set is told once. */
export function newBestsOf(effort: Effort, before: Bests, target = 0): NewBest[] {
  const { exerciseId, longestSet = 0 } = effort;
  const beaten = (kind: NewBest['kind'], count: number, previous: number, asked: number): NewBest[] =>
    count > (countToBeat(previous, asked) ?? Infinity) ? [{ exerciseId, kind, count, previous }] : [];
  const bestSet = before.longestSets[exerciseId];
  const session = beaten('session', wholeCount(effort), before.bests[exerciseId]?.count ?? 0, target);
  if (session[0]?.count === longestSet) return session;
  // A risen target lengthens by itself the sets of a member who needs no break.
  return [...session, ...beaten('set', longestSet, bestSet?.count ?? 0, bestSet?.neededBreak ? 0 : target)];
}

/** Those that a day's mission sessions set, given the bests as it began. Of two alike, the later stands. */
export function missionBests(
  morning: Bests,
  sessions: readonly WorkoutSession[],
  targets: readonly Target[],
): NewBest[] {
  const found = new Map<string, NewBest>();
  let before = morning;
  for (const session of [...sessions].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))) {
    const asked = session.missionId && targets.find(({ exerciseId }) => exerciseId === session.exerciseId);
    for (const best of asked ? newBestsOf(session, before, asked.target) : []) {
      found.set(`${best.exerciseId} ${best.kind}`, best);
    }
    before = withBests(before, session);
  }
  return [...found.values()];
}
