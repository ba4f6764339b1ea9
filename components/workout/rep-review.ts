import type { Attempt, Hint } from '@/types/counting';

/** Each hint with the number of attempts that got it, the commonest first. */
function tally(attempts: readonly Attempt[]): { hint: Hint; times: number }[] {
  const times = new Map<Hint, number>();
  for (const { hint } of attempts) if (hint) times.set(hint, (times.get(hint) ?? 0) + 1);
  return [...times].map(([hint, times]) => ({ hint, times })).sort((a, b) => b.times - a.times);
}

/** The pace is the median rep, so that a breather in the set does not slow it. It is null without a rep. */
export function reviewAttempts(attempts: readonly Attempt[]) {
  const counted = attempts.filter(({ isCounted }) => isCounted);
  const durations = counted.map(({ durationMs }) => durationMs).sort((a, b) => a - b);
  const medianMs = durations[Math.floor(durations.length / 2)];
  return {
    counted: counted.length,
    refused: attempts.length - counted.length,
    paceSec: medianMs === undefined ? null : medianMs / 1000,
    refusals: tally(attempts.filter(({ isCounted }) => !isCounted)),
    tips: tally(counted),
  };
}
