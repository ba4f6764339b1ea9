import type { IsoDate, LedgerEntry, Mission, Target, XpPart } from '@/types/records';

import { EXERCISES } from '../program/exercises';

export const missionEntryId = ({ date, reopened }: Pick<Mission, 'date' | 'reopened'>): string =>
  reopened ? `mission:${date}:${reopened}` : `mission:${date}`;

export const streakBonus = (streak: number): number => 5 * Math.min(streak, 10);

/**
 * What a mission pays once every target is met, given the streak that includes it. The sum is taken
 * in hundredths and rounded once, half up; the largest remainders get the odd points, so the parts
 * add up to the amount.
 */
export function missionReward(date: IsoDate, targets: readonly Target[], streak: number): LedgerEntry {
  const shares = targets.map(({ exerciseId, target }) => ({
    source: exerciseId,
    hundredths: target * Math.round(EXERCISES[exerciseId].xpPerUnit * 100),
  }));
  const exerciseXp = Math.round(shares.reduce((sum, share) => sum + share.hundredths, 0) / 100);
  const oddPoints = shares.reduce((left, share) => left - Math.floor(share.hundredths / 100), exerciseXp);
  const roundedUp = [...shares]
    .sort((a, b) => (b.hundredths % 100) - (a.hundredths % 100))
    .slice(0, oddPoints);
  const parts: XpPart[] = shares.map((share) => ({
    source: share.source,
    xp: Math.floor(share.hundredths / 100) + (roundedUp.includes(share) ? 1 : 0),
  }));
  const bonus = streakBonus(streak);
  return {
    id: missionEntryId({ date }),
    date,
    cause: 'mission',
    amount: exerciseXp + bonus,
    parts: [...parts, { source: 'streak', xp: bonus }],
  };
}

/** A mission's payment with the bonus of another streak. */
export function withStreak(entry: LedgerEntry, streak: number): LedgerEntry {
  const parts = entry.parts.map((part) =>
    part.source === 'streak' ? { ...part, xp: streakBonus(streak) } : part,
  );
  return { ...entry, parts, amount: parts.reduce((sum, { xp }) => sum + xp, 0) };
}
