import type { IsoDate, Mission } from '@/types/records';

import type { AccountHistory } from '../history/account-history';
import { missionEntryId, withStreak } from '../ladder/xp';
import { recordMission, revise, withSessions, withStatus } from '../missions/mission';
import { shiftDate } from '../time/dates';

/** What a member is owed once records from another phone, or saved late, have joined the history. */

/** Returns the mission as the date's sessions from every phone leave it. */
function addUpSessions(history: AccountHistory, mission: Mission): Mission {
  const sessions = history.on(mission.date, 'session').filter(({ missionId }) => missionId !== null);
  const summed = withSessions(mission, sessions);
  if (summed === mission) return mission;
  const atMs = Math.max(
    ...sessions.map(({ startedAt, durationSec }) => Date.parse(startedAt) + durationSec * 1000),
  );
  const worked = withStatus(summed, atMs);
  recordMission(history, worked, atMs);
  return worked;
}

function topUpBonus(history: AccountHistory, mission: Mission): void {
  const paid = history.get('ledger', missionEntryId(mission));
  if (!paid) return;
  const due = withStreak(paid, history.through(mission.date).streak);
  if (due.amount <= paid.amount) return;
  history.put({ kind: 'ledger', body: due });
  history.put({ kind: 'mission', body: revise(mission, { xpEarned: due.amount }) });
}

/**
 * Goes from a date to today, oldest first, since each day adds to the next one's streak. It stops at a skip
 * that this phone only holds, which must lengthen no streak yet. Returns the last mission that it completed.
 */
export function payWhatIsOwed(
  history: AccountHistory,
  from: IsoDate,
  heldSkips: readonly IsoDate[],
): Mission | undefined {
  let completed: Mission | undefined;
  for (let date = from; date <= history.today && !heldSkips.includes(date); date = shiftDate(date, 1)) {
    const mission = history.startedMission(date);
    if (mission?.status === 'completed') topUpBonus(history, mission);
    if (mission?.status !== 'in_progress') continue;
    const worked = addUpSessions(history, mission);
    if (worked.status === 'completed') completed = worked;
  }
  return completed;
}
