import type { IsoDate } from '@/types/records';

import { isOpen, targetsOfDay } from './mission';
import { RANKS } from './ranks';
import { addDay, nextMorning, type Outcome, type Tally } from './tally';
import type { Today } from './today';
import { missionReward } from './xp';

const USUAL_SESSION_SEC = 300;
const HORIZON_DAYS = 2 * 365;

function sessionSecOf({ week, monday }: Tally): number {
  const sample = week.completed > 0 ? week : monday.adjustment;
  return sample?.completed ? sample.activeSec / sample.completed : USUAL_SESSION_SEC;
}

/** Plays the real rules forward, with today completed and the days after it repeating `pace`. */
function* project(today: Today, pace: readonly Outcome[]): Generator<Tally> {
  const activeSec = sessionSecOf(today.tally);
  let { tally } = today;
  if (isOpen(today.mission) && !today.provisional) {
    yield (tally = addDay(tally, { mission: { status: 'completed', activeSec }, ledger: [today.reward] }));
  }
  for (let day = 0; day < HORIZON_DAYS; day++) {
    const morning = nextMorning(tally, today.profile);
    const { date, streak } = morning;
    const status = pace[day % pace.length] ?? 'completed';
    const ledger =
      status === 'completed'
        ? [missionReward(date, targetsOfDay(morning, date, today.isPro), streak + 1)]
        : [];
    yield (tally = addDay(morning, { mission: { status, activeSec }, ledger }));
  }
}

/** The missions, today's included, that a member who never misses needs to reach a total. */
export function missionsToReach(today: Today, totalXp: number): number {
  let missions = 0;
  for (const tally of project(today, ['completed'])) {
    missions++;
    if (tally.totalXp >= totalXp) break;
  }
  return missions;
}

/**
 * The date of each rank, by index, if the member keeps to their last four weeks of done, joker and
 * missed days. Null for a rank more than two years off at that pace.
 */
export function rankDates(today: Today): (IsoDate | null)[] {
  let { tally } = today;
  const future = project(today, tally.recent.length > 0 ? tally.recent : ['completed']);
  while (tally.promotions.length < RANKS.length - 1) {
    const next = future.next();
    if (next.done) break;
    tally = next.value;
  }
  return RANKS.map((_, index) =>
    index === 0 ? tally.startedOn : (tally.promotions[index - 1]?.date ?? null),
  );
}
