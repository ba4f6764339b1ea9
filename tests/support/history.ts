import { shiftDate } from '@/lib/rules/time/dates';
import { rankIndexOf, starsOf } from '@/lib/rules/ladder/ranks';
import { simulate, type Move, type Script } from '@/scripts/simulation';
import type { AccountRecord } from '@/types/records';

/**
 * The records of a member in UTC who played `days` (C complete, J joker, M miss) up to the day before
 * `today`, with every ceremony seen. Today's untouched mission is among them for tests to start: phones
 * ignore it as it is.
 */
export function historyBefore(today: string, days: string, script: Partial<Script> = {}): AccountRecord[] {
  const { history, missions } = simulate({
    ageYears: 30,
    level: 'beginner',
    goal: 'general',
    start: shiftDate(today, -days.length),
    moves: [...days] as Move[],
    ...script,
  });
  const { totalXp } = history.through(today);
  const stars = starsOf(totalXp);
  const ceremonies = Array.from({ length: rankIndexOf(totalXp) }, (_, index) => ({
    kind: 'ceremony' as const,
    body: { rankIndex: index + 1, ...(index === 8 && stars > 0 && { stars }) },
  }));
  const untouched = { kind: 'mission', body: missions.at(-1)! } as const;
  return [...history.changes.map(({ record }) => record), untouched, ...ceremonies];
}
