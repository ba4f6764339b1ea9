import { EXERCISE_IDS } from '@/types/exercise';
import type { IsoDate } from '@/types/records';

import type { AccountHistory } from '../history/account-history';
import type { Stats } from '../history/stats';
import { MAX_DIFFICULTY } from '../program/program';
import { daysBetween, mondayOf, toInstant } from '../time/dates';
import { RANKS } from './ranks';

/** What a family of badges counts. */
interface Measure {
  /** Follows a count, in the singular. */
  unit: string;
  /** Where the member stands now. */
  now: (stats: Stats) => number;
  /** The most it has been, for a count that can fall again. */
  best?: (stats: Stats) => number;
  /** Nothing that is done in the rest of this week can count. */
  waitsForMonday?: (stats: Stats) => boolean;
}

/** Whether a day of this week has gone to a miss, the joker or a flight, or lay before sign-up. */
function isWeekBroken({ date, week, lastCountedDate }: Stats): boolean {
  const daysSettled = daysBetween(mondayOf(date), date) + Number(lastCountedDate === date);
  return week.completed < daysSettled;
}

const MEASURES = {
  missions: { unit: 'mission', now: (s) => s.missions },
  streak: { unit: 'day', now: (s) => s.streak, best: (s) => s.bestStreak },
  pushups: { unit: 'push-up', now: (s) => s.totals.pushup },
  squats: { unit: 'squat', now: (s) => s.totals.squat },
  jacks: { unit: 'jumping jack', now: (s) => s.totals.jumping_jack },
  breaths: { unit: 'breath', now: (s) => s.totals.breathing },
  plank: { unit: 'minute', now: (s) => Math.floor(s.totals.plank / 60) },
  rank: { unit: 'XP', now: (s) => s.totalXp },
  week: {
    unit: 'day',
    now: (s) => (isWeekBroken(s) ? 0 : s.week.completed),
    best: (s) => s.bestWeek,
    waitsForMonday: isWeekBroken,
  },
  comebacks: { unit: 'comeback', now: (s) => s.comebacks },
  difficulty: { unit: 'step', now: (s) => s.difficulty, best: (s) => s.bestDifficulty },
  exercises: { unit: 'exercise', now: (s) => EXERCISE_IDS.filter((id) => s.totals[id] > 0).length },
  challenges: { unit: 'challenge', now: (s) => s.challenges.total },
  month: {
    unit: 'challenge',
    now: ({ challenges, date }) => (date.startsWith(challenges.month) ? challenges.inMonth : 0),
    best: (s) => s.challenges.bestMonth,
  },
} satisfies Record<string, Measure>;

export interface Badge extends Measure {
  id: string;
  name: string;
  description: string;
  family: keyof typeof MEASURES;
  goal: number;
  /** Tells how hard it is to earn. */
  metal: 'bronze' | 'silver' | 'gold' | 'amethyst';
  /** Out of reach without Pro's exercises or challenges. */
  proOnly: boolean;
}

type Row = [id: string, name: string, description: string, Badge['family'], goal: number, Badge['metal']];

const FREE: Row[] = [
  ['missions-1', 'First mission', 'Complete a mission', 'missions', 1, 'bronze'],
  ['missions-10', '10 missions', 'Complete 10 missions', 'missions', 10, 'bronze'],
  ['missions-50', '50 missions', 'Complete 50 missions', 'missions', 50, 'silver'],
  ['missions-100', '100 missions', 'Complete 100 missions', 'missions', 100, 'gold'],
  ['missions-250', '250 missions', 'Complete 250 missions', 'missions', 250, 'amethyst'],
  ['streak-3', '3-day streak', 'Keep a streak for 3 days', 'streak', 3, 'bronze'],
  ['streak-7', '7-day streak', 'Keep a streak for 7 days', 'streak', 7, 'silver'],
  ['streak-30', '30-day streak', 'Keep a streak for 30 days', 'streak', 30, 'gold'],
  ['streak-100', '100-day streak', 'Keep a streak for 100 days', 'streak', 100, 'amethyst'],
  ['pushups-100', '100 push-ups', 'Do 100 push-ups in total', 'pushups', 100, 'bronze'],
  ['pushups-1000', '1,000 push-ups', 'Do 1,000 push-ups in total', 'pushups', 1000, 'gold'],
  ['squats-1000', '1,000 squats', 'Do 1,000 squats in total', 'squats', 1000, 'silver'],
  ['jacks-2500', '2,500 jacks', 'Do 2,500 jumping jacks in total', 'jacks', 2500, 'gold'],
  ['breaths-100', '100 breaths', 'Take 100 paced breaths in total', 'breaths', 100, 'bronze'],
  ['rank-corporal', 'Corporal', 'Reach the rank of Corporal', 'rank', RANKS[4].xp, 'silver'],
  ['rank-captain', 'Captain', 'Reach the rank of Captain', 'rank', RANKS[7].xp, 'gold'],
  ['rank-master', 'Master', 'Reach the rank of Master', 'rank', RANKS[9].xp, 'amethyst'],
  ['full-week', 'Full week', 'Complete Monday to Sunday without the joker', 'week', 7, 'silver'],
  ['comeback', 'Comeback', 'Complete a mission after three missed days', 'comebacks', 1, 'bronze'],
  ['difficulty-20', 'Top difficulty', 'Reach difficulty 20', 'difficulty', MAX_DIFFICULTY, 'gold'],
];

const PRO: Row[] = [
  ['all-exercises', 'All nine', 'Do each of the nine exercises', 'exercises', EXERCISE_IDS.length, 'silver'],
  ['plank-hour', 'An hour of plank', 'Hold a plank for 60 minutes in total', 'plank', 60, 'gold'],
  ['challenge-1', 'First challenge', 'Complete a weekly challenge', 'challenges', 1, 'bronze'],
  ['challenge-month', 'Four in a month', 'Complete 4 challenges in a calendar month', 'month', 4, 'silver'],
];

export const BADGES: readonly Badge[] = [...FREE, ...PRO].map((row) => {
  const [id, name, description, family, goal, metal] = row;
  return { id, name, description, family, goal, metal, proOnly: PRO.includes(row), ...MEASURES[family] };
});

export function awardBadges(history: AccountHistory, date: IsoDate, atMs: number): void {
  const stats = history.through(date);
  for (const { id, goal, now, best = now } of BADGES) {
    if (best(stats) >= goal && !history.get('badge', id)) {
      history.put({ kind: 'badge', body: { badgeId: id, awardedAt: toInstant(atMs), awardedOn: date } });
    }
  }
}
