import { shiftDate } from '@/lib/rules/dates';
import { Journal } from '@/lib/rules/journal';
import { Member } from '@/lib/rules/member';
import type { IsoDate, Tailoring } from '@/types/records';

/** Complete, joker or miss. */
export type Move = 'C' | 'J' | 'M';

export interface Script extends Tailoring {
  start: IsoDate;
  moves: readonly Move[];
  isPro?: boolean;
}

const MISSION_SEC = 300;

function play(member: Member, move: Move): void {
  if (move === 'J' && member.joker === 'available') member.spendJoker();
  if (move !== 'C') return;
  const { date, targets } = member.mission;
  for (const { exerciseId, target } of targets) {
    member.logBout({
      id: `${date}-${exerciseId}`,
      exerciseId,
      forMission: true,
      count: target,
      durationSec: MISSION_SEC / targets.length,
      avgConfidence: 1,
    });
  }
}

/**
 * Plays a member in UTC through the real rules, a move a day at noon, and on into the next day so that
 * the last has ended. A refused joker is a miss.
 */
export function simulate({ start, moves, isPro = false, ...tailoring }: Script): { journal: Journal } {
  const journal = new Journal();
  const atNoon = (day: number): Member => {
    const ms = Date.parse(`${shiftDate(start, day)}T12:00:00Z`);
    const now = { trustedMs: ms, deviceMs: ms, exact: true, timeZone: 'UTC', uptimeMs: 0, boot: 0 };
    const member = new Member(journal, null, { now, isPro, deviceId: 'simulator' });
    member.catchUp();
    return member;
  };

  atNoon(0).begin(tailoring, 'simulated');
  moves.forEach((move, day) => play(atNoon(day), move));
  atNoon(moves.length);
  return { journal };
}
