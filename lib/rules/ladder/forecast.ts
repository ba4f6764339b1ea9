import type { ExerciseId } from '@/types/exercise';
import type { IsoDate, Target } from '@/types/records';

import { addDay, nextMorning, type Outcome, type Stats } from '../history/stats';
import { isOpen, targetsOfDay } from '../missions/mission';
import { isMet } from '../program/program';
import { shiftDate } from '../time/dates';
import type { Today } from '../today';
import { RANKS } from './ranks';
import { missionReward } from './xp';

/** Assumed until there is a completed mission to go by. */
export const USUAL_MISSION_SEC = 300;
/** Long enough for anyone who never misses to reach Master, and for any pace to settle. */
const PLAYED_DAYS = 112;
const SETTLED_DAYS = 28;
const HORIZON_DAYS = 2 * 365;
export const SHORTEST_PACE_DAYS = 7;

/** An unhurried amateur's pace. */
const SECONDS_PER_UNIT: Record<ExerciseId, number> = {
  squat: 3,
  pushup: 3,
  jumping_jack: 1.2,
  breathing: 10,
  crunch: 3,
  plank: 1,
  mountain_climber: 0.8,
  wall_sit: 1,
  shadow_boxing: 0.6,
};
/** Resting, and placing the phone. */
const SECONDS_BEFORE_EXERCISE = 25;

/** Roughly how long what is left of a mission takes. */
export function minutesFor(targets: readonly Target[]): number {
  const seconds = targets
    .filter((target) => !isMet(target))
    .map(({ exerciseId, target, done }) => (target - done) * SECONDS_PER_UNIT[exerciseId])
    .reduce((sum, workSec) => sum + SECONDS_BEFORE_EXERCISE + workSec, 0);
  return Math.ceil(seconds / 60);
}

function missionSecOf({ week, monday }: Stats): number {
  const sample = week.completed > 0 ? week : monday.adjustment;
  return sample?.completed ? sample.activeSec / sample.completed : USUAL_MISSION_SEC;
}

/** Plays the real rules forward, with today completed and the days after it repeating `pace`. */
function* project(today: Today, pace: readonly Outcome[]): Generator<Stats> {
  const activeSec = missionSecOf(today.stats);
  let { stats } = today;
  if (isOpen(today.mission) && !today.provisional) {
    yield (stats = addDay(stats, { mission: { status: 'completed', activeSec }, ledger: [today.reward] }));
  }
  for (let day = 0; day < PLAYED_DAYS; day++) {
    const morning = nextMorning(stats, day === 0 ? today.profile : stats.profile);
    const { date, streak } = morning;
    const status = pace[day % pace.length] ?? 'completed';
    const ledger =
      status === 'completed'
        ? [missionReward(date, targetsOfDay(morning, date, today.isPro), streak + 1)]
        : [];
    yield (stats = addDay(morning, { mission: { status, activeSec }, ledger }));
  }
}

/** The missions, today's included, that a member who never misses needs to reach a total. */
export function missionsToReach(today: Today, totalXp: number): number {
  let missions = 0;
  for (const stats of project(today, ['completed'])) {
    missions++;
    if (stats.totalXp >= totalXp) break;
  }
  return missions;
}

/** A first week is filled up with missions, since one joker or miss on day one is not a habit. */
const paceOf = (recent: readonly Outcome[]): Outcome[] => [
  ...Array<Outcome>(Math.max(SHORTEST_PACE_DAYS - recent.length, 0)).fill('completed'),
  ...recent,
];

/**
 * The date of each rank, by index, if the member keeps to their last four weeks of done, joker and
 * missed days. Past the days that are played out, XP goes on at the rate of the last of them. Null for
 * a rank more than two years off.
 */
export function rankDates(today: Today): (IsoDate | null)[] {
  const { recent, startedOn } = today.stats;
  const totals: number[] = [];
  let last = today.stats;
  for (const stats of project(today, paceOf(recent))) {
    if (last.promotions.length === RANKS.length - 1) break;
    totals.push((last = stats).totalXp);
  }
  const xpPerDay = (last.totalXp - (totals.at(-1 - SETTLED_DAYS) ?? 0)) / SETTLED_DAYS;
  const reached = [startedOn, ...last.promotions.map(({ date }) => date)];
  return RANKS.map(({ xp }, index) => {
    const days = Math.ceil((xp - last.totalXp) / xpPerDay);
    return reached[index] ?? (PLAYED_DAYS + days <= HORIZON_DAYS ? shiftDate(last.date, days) : null);
  });
}
