import { EXERCISE_IDS } from '@/types/exercise';
import type { IsoDate } from '@/types/records';

import { toInstant } from './dates';
import type { AccountHistory } from './account-history';
import { MAX_DIFFICULTY } from './program';
import { RANKS } from './ranks';
import type { Stats } from './stats';

export interface Badge {
  id: string;
  name: string;
  description: string;
  /** Earned when `measure` reaches it. */
  goal: number;
  measure: (stats: Stats) => number;
  /** Out of reach without Pro's exercises or challenges. */
  proOnly: boolean;
}

type Row = [id: string, name: string, description: string, goal: number, measure: Badge['measure']];

const missions = (t: Stats) => t.missions;
const streak = (t: Stats) => t.bestStreak;
const xp = (t: Stats) => t.totalXp;
const exercisesTried = (t: Stats) => EXERCISE_IDS.filter((id) => t.totals[id] > 0).length;

const FREE: Row[] = [
  ['missions-1', 'First mission', 'Complete a mission', 1, missions],
  ['missions-10', '10 missions', 'Complete 10 missions', 10, missions],
  ['missions-50', '50 missions', 'Complete 50 missions', 50, missions],
  ['missions-100', '100 missions', 'Complete 100 missions', 100, missions],
  ['missions-250', '250 missions', 'Complete 250 missions', 250, missions],
  ['streak-3', '3-day streak', 'Keep a streak for 3 days', 3, streak],
  ['streak-7', '7-day streak', 'Keep a streak for 7 days', 7, streak],
  ['streak-30', '30-day streak', 'Keep a streak for 30 days', 30, streak],
  ['streak-100', '100-day streak', 'Keep a streak for 100 days', 100, streak],
  ['pushups-100', '100 push-ups', 'Do 100 push-ups in total', 100, (t) => t.totals.pushup],
  ['pushups-1000', '1,000 push-ups', 'Do 1,000 push-ups in total', 1000, (t) => t.totals.pushup],
  ['squats-1000', '1,000 squats', 'Do 1,000 squats in total', 1000, (t) => t.totals.squat],
  ['jacks-2500', '2,500 jacks', 'Do 2,500 jumping jacks in total', 2500, (t) => t.totals.jumping_jack],
  ['breaths-100', '100 breaths', 'Take 100 paced breaths in total', 100, (t) => t.totals.breathing],
  ['rank-corporal', 'Corporal', 'Reach the rank of Corporal', RANKS[4].xp, xp],
  ['rank-captain', 'Captain', 'Reach the rank of Captain', RANKS[7].xp, xp],
  ['rank-master', 'Master', 'Reach the rank of Master', RANKS[9].xp, xp],
  ['full-week', 'Full week', 'Complete Monday to Sunday without the joker', 7, (t) => t.bestWeek],
  ['comeback', 'Comeback', 'Complete a mission after three missed days', 1, (t) => t.comebacks],
  ['difficulty-20', 'Top difficulty', 'Reach difficulty 20', MAX_DIFFICULTY, (t) => t.bestDifficulty],
];

const PRO: Row[] = [
  ['all-exercises', 'All nine', 'Do each of the nine exercises', EXERCISE_IDS.length, exercisesTried],
  ['plank-hour', 'An hour of plank', 'Hold a plank for 60 minutes in total', 3600, (t) => t.totals.plank],
  ['challenge-1', 'First challenge', 'Complete a weekly challenge', 1, (t) => t.challenges.total],
  [
    'challenge-month',
    'Four in a month',
    'Complete 4 challenges in a calendar month',
    4,
    (t) => t.challenges.bestMonth,
  ],
];

export const BADGES: readonly Badge[] = [...FREE, ...PRO].map((row) => {
  const [id, name, description, goal, measure] = row;
  return { id, name, description, goal, measure, proOnly: PRO.includes(row) };
});

export function awardBadges(history: AccountHistory, date: IsoDate, atMs: number): void {
  const stats = history.through(date);
  for (const { id, goal, measure } of BADGES) {
    if (measure(stats) >= goal && !history.get('badge', id)) {
      history.put({ kind: 'badge', body: { badgeId: id, awardedAt: toInstant(atMs), awardedOn: date } });
    }
  }
}
