import { shiftDate } from '@/lib/rules/time/dates';
import { AccountHistory } from '@/lib/rules/history/account-history';
import { Member, type LocalDays } from '@/lib/rules/member';
import type { IsoDate, Mission, ProgramSettings } from '@/types/records';

/** Complete, joker or miss. */
export type Move = 'C' | 'J' | 'M';

export interface Script extends ProgramSettings {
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
    member.saveProgress({
      id: `${date}-${exerciseId}`,
      exerciseId,
      forMission: true,
      count: target,
      durationSec: MISSION_SEC / targets.length,
      avgConfidence: 1,
    });
  }
}

export interface Simulation {
  history: AccountHistory;
  /** Each day's mission as the member left it, and then the untouched one of the day after. */
  missions: Mission[];
}

/**
 * Plays a member in UTC through the real rules, a move a day at noon, and on into the next day so that
 * the last has ended. A refused joker is a miss.
 */
export function simulate({ start, moves, isPro = false, ...settings }: Script): Simulation {
  const history = new AccountHistory();
  const local: LocalDays = { day: null, provisional: [] };
  const missions = [...moves, 'M' as const].map((move, day) => {
    const ms = Date.parse(`${shiftDate(start, day)}T12:00:00Z`);
    const times = { trustedMs: ms, assumedMs: ms, deviceMs: ms, uptimeMs: 0 };
    const now = { ...times, confirmed: true, relocked: false, timeZone: 'UTC', boot: 0 };
    const member = new Member(history, local, { now, isPro, deviceId: 'simulator' });
    member.catchUp();
    member.begin(settings, 'simulated');
    play(member, move);
    return member.mission;
  });
  return { history, missions };
}
