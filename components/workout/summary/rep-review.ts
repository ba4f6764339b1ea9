import type { TimedAttempt } from '@/lib/services/workout/session-tracker';
import type { Attempt, Hint } from '@/types/counting';

/** Each hint with the number of attempts that got it, the commonest first. */
function countHints(attempts: readonly Attempt[]): { hint: Hint; times: number }[] {
  const times = new Map<Hint, number>();
  for (const { hint } of attempts) if (hint) times.set(hint, (times.get(hint) ?? 0) + 1);
  return [...times].map(([hint, times]) => ({ hint, times })).sort((a, b) => b.times - a.times);
}

/** The median time from one attempt to the next, so that a breather in the set does not slow it. */
function paceSecOf(attempts: readonly TimedAttempt[]): number | null {
  const gaps = attempts
    .slice(1)
    .map(({ atSec }, index) => atSec - attempts[index]!.atSec)
    // An exercise that is taken up again after a skip starts from zero.
    .filter((gap) => gap > 0)
    .sort((a, b) => a - b);
  return gaps[Math.floor((gaps.length - 1) / 2)] ?? null;
}

export function reviewAttempts(attempts: readonly TimedAttempt[]) {
  const counted = attempts.filter(({ isCounted }) => isCounted);
  return {
    counted: counted.length,
    refused: attempts.length - counted.length,
    paceSec: paceSecOf(attempts),
    refusals: countHints(attempts.filter(({ isCounted }) => !isCounted)),
    tips: countHints(counted),
  };
}
