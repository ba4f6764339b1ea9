import { shiftDate } from '@/lib/rules/dates';
import { AccountHistory } from '@/lib/rules/account-history';
import { Account } from '@/lib/rules/account';
import type { IsoDate, ProgramSettings } from '@/types/records';

/** Complete, joker or miss. */
export type Move = 'C' | 'J' | 'M';

export interface Script extends ProgramSettings {
  start: IsoDate;
  moves: readonly Move[];
  isPro?: boolean;
}

const MISSION_SEC = 300;

function play(account: Account, move: Move): void {
  if (move === 'J' && account.joker === 'available') account.spendJoker();
  if (move !== 'C') return;
  const { date, targets } = account.mission;
  for (const { exerciseId, target } of targets) {
    account.saveProgress({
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
export function simulate({ start, moves, isPro = false, ...settings }: Script): { history: AccountHistory } {
  const history = new AccountHistory();
  const atNoon = (day: number): Account => {
    const ms = Date.parse(`${shiftDate(start, day)}T12:00:00Z`);
    const now = { trustedMs: ms, deviceMs: ms, exact: true, timeZone: 'UTC', uptimeMs: 0, boot: 0 };
    const account = new Account(history, null, { now, isPro, deviceId: 'simulator' });
    account.catchUp();
    return account;
  };

  atNoon(0).begin(settings, 'simulated');
  moves.forEach((move, day) => play(atNoon(day), move));
  atNoon(moves.length);
  return { history };
}
