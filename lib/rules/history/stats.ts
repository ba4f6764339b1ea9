import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';
import type { IsoDate, LedgerEntry, Mission, WorkoutSession } from '@/types/records';

import { withBests, type Bests } from '../ladder/bests';
import { rankIndexOf } from '../ladder/ranks';
import { EXERCISES } from '../program/exercises';
import { difficultyAfterEdit, type Profile } from '../program/profile';
import { adjustDifficulty, START_DIFFICULTY, type Adjustment, type WeekResult } from '../program/program';
import { daysBetween, isMonday, mondayOf, shiftDate } from '../time/dates';

export type Outcome = 'completed' | 'joker' | 'missed';

export interface WeekReview extends Adjustment {
  /** The missions that the member really had: `outOf`, less the days before sign-up. */
  days: number;
}

/**
 * Everything that derives from an account's records, through one date. They have a fixed size and are
 * folded a day at a time, so saved stats stand in for all the history before it.
 */
export interface Stats extends Bests {
  date: IsoDate;
  startedOn: IsoDate;
  /** As it applies on `date`. */
  profile: Profile;
  difficulty: number;
  /** What the week began with, which sets its challenges. */
  monday: {
    difficulty: number;
    ageYears: number;
    excludedExercises: ExerciseId[];
    adjustment: WeekReview | null;
  };
  week: WeekResult;
  totalXp: number;
  /** One for each rank after Recruit, with the reps done by then. */
  promotions: { date: IsoDate; totalReps: number }[];
  streak: number;
  bestStreak: number;
  /** The last streak that a miss ended, and the best streak at that moment. */
  lostStreak: { days: number; missedOn: IsoDate; best: number } | null;
  lastCountedDate: IsoDate | null;
  /** The last four weeks, oldest first: the member's pace. */
  recent: Outcome[];
  lastSkipDate: IsoDate | null;
  totals: Record<ExerciseId, number>;
  /** An exercise never done is absent. */
  firstDoneOn: Partial<Record<ExerciseId, IsoDate>>;
  missions: number;
  missedInARow: number;
  comebacks: number;
  bestWeek: number;
  bestDifficulty: number;
  challenges: { total: number; month: string; inMonth: number; bestMonth: number };
}

export interface DayRecords {
  mission?: Pick<Mission, 'status' | 'activeSec'>;
  skipped?: boolean;
  sessions?: readonly WorkoutSession[];
  ledger?: readonly LedgerEntry[];
  challengesFinished?: number;
}

const EMPTY_WEEK: WeekResult = { completed: 0, outOf: 7, activeSec: 0 };
const RECENT_DAYS = 28;
const COMEBACK_AFTER_DAYS = 3;

const mondayWith = (
  { ageYears, excludedExercises }: Profile,
  difficulty: number,
  adjustment: WeekReview | null,
): Stats['monday'] => ({ difficulty, ageYears, excludedExercises, adjustment });

/** The morning of an account's first day. */
export function firstMorning(profile: Profile): Stats {
  const difficulty = START_DIFFICULTY[profile.level];
  return {
    date: profile.appliesFrom,
    startedOn: profile.appliesFrom,
    profile,
    difficulty,
    monday: mondayWith(profile, difficulty, null),
    week: EMPTY_WEEK,
    totalXp: 0,
    promotions: [],
    streak: 0,
    bestStreak: 0,
    lostStreak: null,
    lastCountedDate: null,
    recent: [],
    lastSkipDate: null,
    totals: Object.fromEntries(EXERCISE_IDS.map((id) => [id, 0])) as Stats['totals'],
    bests: {},
    longestSets: {},
    firstDoneOn: {},
    missions: 0,
    missedInARow: 0,
    comebacks: 0,
    bestWeek: 0,
    bestDifficulty: difficulty,
    challenges: { total: 0, month: '', inMonth: 0, bestMonth: 0 },
  };
}

function reviewWeek({ difficulty, week, startedOn, date }: Stats): WeekReview {
  const daysBeforeSignUp = Math.max(daysBetween(mondayOf(date), startedOn), 0);
  return { ...adjustDifficulty(difficulty, week), days: week.outOf - daysBeforeSignUp };
}

/** Midnight: Monday's adjustment, then the profile that applies from the new day. */
export function nextMorning(evening: Stats, profile = evening.profile): Stats {
  const date = shiftDate(evening.date, 1);
  const adjustment = isMonday(date) ? reviewWeek(evening) : null;
  const difficulty = difficultyAfterEdit(adjustment?.to ?? evening.difficulty, evening.profile, profile);
  return {
    ...evening,
    ...(adjustment && { monday: mondayWith(profile, difficulty, adjustment), week: EMPTY_WEEK }),
    date,
    profile: profile.easier ? { ...profile, easier: false } : profile,
    difficulty,
    bestDifficulty: Math.max(evening.bestDifficulty, difficulty),
  };
}

export const totalReps = (totals: Stats['totals']): number =>
  EXERCISE_IDS.reduce((sum, id) => sum + (EXERCISES[id].kind === 'reps' ? totals[id] : 0), 0);

function withOutcome(stats: Stats, outcome: Outcome, activeSec: number): Stats {
  const recent = [...stats.recent.slice(1 - RECENT_DAYS), outcome];
  if (outcome === 'missed') {
    const lostStreak =
      stats.streak > 0
        ? { days: stats.streak, missedOn: stats.date, best: stats.bestStreak }
        : stats.lostStreak;
    return { ...stats, recent, streak: 0, lostStreak, missedInARow: stats.missedInARow + 1 };
  }

  const { week } = stats;
  const streak = stats.streak + 1;
  const lapsed = stats.missedInARow >= COMEBACK_AFTER_DAYS;
  const counted = {
    ...stats,
    recent,
    streak,
    bestStreak: Math.max(stats.bestStreak, streak),
    lastCountedDate: stats.date,
  };
  if (outcome === 'joker') {
    // A joker does not end a lapse: the comeback is the next mission really done.
    return {
      ...counted,
      week: { ...week, outOf: week.outOf - 1 },
      missedInARow: lapsed ? stats.missedInARow : 0,
    };
  }
  return {
    ...counted,
    week: { ...week, completed: week.completed + 1, activeSec: week.activeSec + activeSec },
    missions: stats.missions + 1,
    missedInARow: 0,
    comebacks: stats.comebacks + (lapsed ? 1 : 0),
    bestWeek: Math.max(stats.bestWeek, week.completed + 1),
  };
}

function withMission(stats: Stats, { mission, skipped }: DayRecords): Stats {
  const status = mission?.status ?? 'missed';
  if (status === 'completed' || status === 'joker')
    return withOutcome(stats, status, mission?.activeSec ?? 0);
  if (skipped)
    return { ...stats, lastSkipDate: stats.date, week: { ...stats.week, outOf: stats.week.outOf - 1 } };
  return status === 'missed' ? withOutcome(stats, status, 0) : stats;
}

function withSession(stats: Stats, session: WorkoutSession): Stats {
  const { exerciseId, count, date } = session;
  if (count === 0) return stats;
  return {
    ...stats,
    ...withBests(stats, session),
    totals: { ...stats.totals, [exerciseId]: stats.totals[exerciseId] + count },
    firstDoneOn: { [exerciseId]: date, ...stats.firstDoneOn },
  };
}

function withChallenges(stats: Stats, finished: number): Stats {
  if (finished === 0) return stats;
  const { challenges, date } = stats;
  const month = date.slice(0, 7);
  const inMonth = (challenges.month === month ? challenges.inMonth : 0) + finished;
  const bestMonth = Math.max(challenges.bestMonth, inMonth);
  return { ...stats, challenges: { total: challenges.total + finished, month, inMonth, bestMonth } };
}

function withEntry(stats: Stats, entry: LedgerEntry): Stats {
  const totalXp = stats.totalXp + entry.amount;
  const reached = Array.from({ length: rankIndexOf(totalXp) - stats.promotions.length }, () => ({
    date: stats.date,
    totalReps: totalReps(stats.totals),
  }));
  return {
    ...stats,
    totalXp,
    promotions: [...stats.promotions, ...reached],
  };
}

/** Adds a day's records to its morning. A mission that is still open changes nothing yet. */
export function addDay(morning: Stats, day: DayRecords): Stats {
  const worked = (day.sessions ?? []).reduce(withSession, withMission(morning, day));
  return (day.ledger ?? []).reduce(withEntry, withChallenges(worked, day.challengesFinished ?? 0));
}
