import type { IsoDate, Tailoring } from '@/types/records';

import { shiftDate } from '@/lib/rules/dates';
import { Journal } from '@/lib/rules/journal';
import { Member } from '@/lib/rules/member';
import { todayOf, type Today } from '@/lib/rules/today';

export const MOVES = { C: 'complete', J: 'joker', M: 'miss' } as const;
export type Move = keyof typeof MOVES;

export interface Script extends Tailoring {
  start: IsoDate;
  moves: readonly Move[];
  isPro?: boolean;
}

const MISSION_SEC = 300;

/** Plays a member in UTC through the real rules, a move a day at noon. A refused joker is a miss. */
export function simulate({ start, moves, isPro = false, ...tailoring }: Script): {
  journal: Journal;
  mornings: Today[];
} {
  const journal = new Journal();
  const noonOf = (day: number): Member => {
    const ms = Date.parse(`${shiftDate(start, day)}T12:00:00Z`);
    const now = { trustedMs: ms, deviceMs: ms, exact: true, timeZone: 'UTC', uptimeMs: 0, boot: 0 };
    const member = new Member(journal, null, { now, isPro, deviceId: 'simulator' });
    member.catchUp();
    return member;
  };

  noonOf(0).begin(tailoring, 'simulated');
  const mornings = moves.map((move, day) => {
    const member = noonOf(day);
    const morning = todayOf(member);
    if (move === 'J' && member.joker === 'available') member.spendJoker();
    for (const { exerciseId, target } of move === 'C' ? morning.mission.targets : []) {
      const id = `${day}-${exerciseId}`;
      member.logBout({
        id,
        exerciseId,
        forMission: true,
        count: target,
        durationSec: MISSION_SEC / 3,
        avgConfidence: 1,
      });
    }
    return morning;
  });
  noonOf(moves.length);
  return { journal, mornings };
}
