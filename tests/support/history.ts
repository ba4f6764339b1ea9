import { shiftDate } from '@/lib/rules/dates';
import { rankIndexOf } from '@/lib/rules/ranks';
import { simulate, type Move, type Script } from '@/scripts/simulation';
import type { AccountRecord } from '@/types/records';

/**
 * The records of a member in UTC who played `days` (C complete, J joker, M miss) up to the day before
 * `today`, with today's mission pending and every ceremony seen.
 */
export function historyBefore(today: string, days: string, script: Partial<Script> = {}): AccountRecord[] {
  const { history } = simulate({
    ageYears: 30,
    level: 'beginner',
    goal: 'general',
    start: shiftDate(today, -days.length),
    moves: [...days] as Move[],
    ...script,
  });
  const ceremonies = Array.from({ length: rankIndexOf(history.through(today).totalXp) }, (_, index) => ({
    kind: 'ceremony' as const,
    body: { rankIndex: index + 1 },
  }));
  return [...history.changes.map(({ record }) => record), ...ceremonies];
}
