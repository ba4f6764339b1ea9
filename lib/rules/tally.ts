import { EXERCISE_IDS, type ExerciseId } from '@/types/exercise';
import type { IsoDate, LedgerEntry, Mission, UserProfile, WorkoutSession } from '@/types/records';

import { isMonday, shiftDate } from './dates';
import { EXERCISES } from './exercises';
import { mergeRecord } from './merge';
import {
  adjustDifficulty,
  difficultyAtLevel,
  START_DIFFICULTY,
  type Adjustment,
  type WeekResult,
} from './program';
import { rankIndexOf } from './ranks';

export type Outcome = 'completed' | 'joker' | 'missed';

/**
 * Everything that derives from an account's records, through one date. It has a fixed size and is
 * folded a day at a time, so a saved tally stands in for all the history before it.
 */
export interface Tally {
  date: IsoDate;
  startedOn: IsoDate;
  /** The version of the profile that applies on `date`. */
  profile: UserProfile;
  difficulty: number;
  /** What the week began with, which sets its challenge goals. */
  monday: { difficulty: number; ageYears: number; adjustment: Adjustment | null };
  week: WeekResult;
  totalXp: number;
  /** One for each rank after Recruit, with the reps done by then. */
  promotions: { date: IsoDate; totalReps: number }[];
  streak: number;
  bestStreak: number;
  lastCountedDate: IsoDate | null;
  /** The last four weeks, oldest first: the member's pace. */
  recent: Outcome[];
  lastSkipDate: IsoDate | null;
  totals: Record<ExerciseId, number>;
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
}

const EMPTY_WEEK: WeekResult = { completed: 0, outOf: 7, activeSec: 0 };
const RECENT_DAYS = 28;
const COMEBACK_AFTER_DAYS = 3;

/** The morning of an account's first day. */
export function firstMorning(profile: UserProfile): Tally {
  const difficulty = START_DIFFICULTY[profile.level];
  return {
    date: profile.appliesFrom,
    startedOn: profile.appliesFrom,
    profile,
    difficulty,
    monday: { difficulty, ageYears: profile.ageYears, adjustment: null },
    week: EMPTY_WEEK,
    totalXp: 0,
    promotions: [],
    streak: 0,
    bestStreak: 0,
    lastCountedDate: null,
    recent: [],
    lastSkipDate: null,
    totals: Object.fromEntries(EXERCISE_IDS.map((id) => [id, 0])) as Tally['totals'],
    missions: 0,
    missedInARow: 0,
    comebacks: 0,
    bestWeek: 0,
    bestDifficulty: difficulty,
    challenges: { total: 0, month: '', inMonth: 0, bestMonth: 0 },
  };
}

export const laterProfile = (held: UserProfile, edit: UserProfile): UserProfile =>
  mergeRecord({ kind: 'profile', body: held }, { kind: 'profile', body: edit }).body;

/** Midnight: Monday's adjustment, then any profile edit that applies from the new day. */
export function nextMorning(evening: Tally, edit?: UserProfile): Tally {
  const date = shiftDate(evening.date, 1);
  const profile = edit ? laterProfile(evening.profile, edit) : evening.profile;
  const adjustment = isMonday(date) ? adjustDifficulty(evening.difficulty, evening.week) : null;
  const difficulty = difficultyAtLevel(
    adjustment?.to ?? evening.difficulty,
    evening.profile.level,
    profile.level,
  );
  return {
    ...evening,
    ...(adjustment && { monday: { difficulty, ageYears: profile.ageYears, adjustment }, week: EMPTY_WEEK }),
    date,
    profile,
    difficulty,
    bestDifficulty: Math.max(evening.bestDifficulty, difficulty),
  };
}

export const totalReps = (totals: Tally['totals']): number =>
  EXERCISE_IDS.reduce((sum, id) => sum + (EXERCISES[id].kind === 'reps' ? totals[id] : 0), 0);

function withOutcome(tally: Tally, outcome: Outcome, activeSec: number): Tally {
  const recent = [...tally.recent.slice(1 - RECENT_DAYS), outcome];
  if (outcome === 'missed') return { ...tally, recent, streak: 0, missedInARow: tally.missedInARow + 1 };

  const { week } = tally;
  const streak = tally.streak + 1;
  const lapsed = tally.missedInARow >= COMEBACK_AFTER_DAYS;
  const counted = {
    ...tally,
    recent,
    streak,
    bestStreak: Math.max(tally.bestStreak, streak),
    lastCountedDate: tally.date,
  };
  if (outcome === 'joker') {
    // A joker does not end a lapse: the comeback is the next mission really done.
    return {
      ...counted,
      week: { ...week, outOf: week.outOf - 1 },
      missedInARow: lapsed ? tally.missedInARow : 0,
    };
  }
  return {
    ...counted,
    week: { ...week, completed: week.completed + 1, activeSec: week.activeSec + activeSec },
    missions: tally.missions + 1,
    missedInARow: 0,
    comebacks: tally.comebacks + (lapsed ? 1 : 0),
    bestWeek: Math.max(tally.bestWeek, week.completed + 1),
  };
}

function withMission(tally: Tally, { mission, skipped }: DayRecords): Tally {
  const status = mission?.status ?? 'missed';
  if (status === 'completed' || status === 'joker')
    return withOutcome(tally, status, mission?.activeSec ?? 0);
  if (skipped)
    return { ...tally, lastSkipDate: tally.date, week: { ...tally.week, outOf: tally.week.outOf - 1 } };
  return status === 'missed' ? withOutcome(tally, status, 0) : tally;
}

function withSession(tally: Tally, { exerciseId, count }: WorkoutSession): Tally {
  return { ...tally, totals: { ...tally.totals, [exerciseId]: tally.totals[exerciseId] + count } };
}

function withChallenge({ challenges, date }: Tally): Tally['challenges'] {
  const month = date.slice(0, 7);
  const inMonth = (challenges.month === month ? challenges.inMonth : 0) + 1;
  return { total: challenges.total + 1, month, inMonth, bestMonth: Math.max(challenges.bestMonth, inMonth) };
}

function withEntry(tally: Tally, entry: LedgerEntry): Tally {
  const totalXp = tally.totalXp + entry.amount;
  const reached = Array.from({ length: rankIndexOf(totalXp) - tally.promotions.length }, () => ({
    date: tally.date,
    totalReps: totalReps(tally.totals),
  }));
  return {
    ...tally,
    totalXp,
    promotions: [...tally.promotions, ...reached],
    challenges: entry.cause === 'challenge' ? withChallenge(tally) : tally.challenges,
  };
}

/** Adds a day's records to its morning. A mission that is still open changes nothing yet. */
export function addDay(morning: Tally, day: DayRecords): Tally {
  const worked = (day.sessions ?? []).reduce(withSession, withMission(morning, day));
  return (day.ledger ?? []).reduce(withEntry, worked);
}
