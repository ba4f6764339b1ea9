import type { IsoDate, Target } from '@/types/records';

import { addDay, nextMorning, type Stats } from '../history/stats';
import { USUAL_MISSION_SEC } from '../ladder/forecast';
import { isOpen, targetsOfDay } from '../missions/mission';
import { isMonday } from '../time/dates';
import type { Today } from '../today';
import type { Adjustment } from './program';

/** What the rest of the week holds. It is found by playing the real rules forward, so it can't disagree with them. */

/** Completes the next `missions` of the week and misses the others. */
function playWeek(today: Today, missions: number): { mornings: Stats[]; monday: Stats } {
  const { assumedStats, mission, profile } = today;
  const { week } = assumedStats;
  const usualSec = week.completed > 0 ? week.activeSec / week.completed : USUAL_MISSION_SEC;
  const play = (morning: Stats, activeSec = usualSec) => {
    const status = morning.week.completed < week.completed + missions ? 'completed' : 'missed';
    return addDay(morning, { mission: { status, activeSec } });
  };

  const tonight = isOpen(mission) ? play(assumedStats, Math.max(usualSec, mission.activeSec)) : assumedStats;
  const mornings: Stats[] = [];
  let morning = nextMorning(tonight, profile);
  while (!isMonday(morning.date)) {
    mornings.push(morning);
    morning = nextMorning(play(morning));
  }
  return { mornings, monday: morning };
}

/** Tomorrow morning, if today's mission is done, with or without "Make it easier". */
export function tomorrowOf(today: Today, easier = today.profile.easier): Stats {
  const { mornings, monday } = playWeek({ ...today, profile: { ...today.profile, easier } }, 1);
  return mornings[0] ?? monday;
}

export interface PlannedDay {
  date: IsoDate;
  targets: Target[];
}

/** Today's mission, and each one after it until Sunday. */
export const restOfWeek = (today: Today): PlannedDay[] => [
  today.mission,
  ...playWeek(today, 0).mornings.map((morning) => ({
    date: morning.date,
    targets: targetsOfDay(morning, morning.date, today.isPro),
  })),
];

export interface MondayOutcome extends Pick<Adjustment, 'from' | 'to'> {
  /** The fewest further missions that bring it. */
  missions: number;
}

export interface MondayOutlook {
  /** Each difficulty that Monday can still bring, beginning with that of no further mission. */
  outcomes: MondayOutcome[];
  best: MondayOutcome;
  /** What decides Monday if every mission that is left gets done. An edit made on Sunday can overrule the week. */
  reason: Adjustment['reason'] | 'edit';
}

export function mondayOutlook(today: Today): MondayOutlook {
  const missionsLeft = playWeek(today, 0).mornings.length + Number(isOpen(today.mission));
  const mondays = Array.from({ length: missionsLeft + 1 }, (_, missions) => {
    const { difficulty, adjustment } = playWeek(today, missions).monday.monday;
    const { from, to, reason } = adjustment!;
    return {
      outcome: { missions, from, to: difficulty },
      reason: to === difficulty ? reason : ('edit' as const),
    };
  });
  const outcomes = mondays
    .map(({ outcome }) => outcome)
    .filter(({ to }, index, all) => to !== all[index - 1]?.to);
  return { outcomes, best: outcomes.at(-1)!, reason: mondays.at(-1)!.reason };
}
