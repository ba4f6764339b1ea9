/**
 * What a member is owed, worked out from what they truly did and when. It follows the product's rules as the
 * manual states them, and imports nothing. Days are numbered in UTC from 1970, whose day 4 was a Monday.
 */

const EXERCISES = {
  squat: { base: 25, xpHundredths: 65 },
  pushup: { base: 12, xpHundredths: 135 },
  jumping_jack: { base: 40, xpHundredths: 40 },
  breathing: { base: 12, xpHundredths: 135 },
};
const START_DIFFICULTY = { beginner: 4, intermediate: 8, advanced: 12 };

export const dayOf = (ms: number) => Math.floor(ms / 86_400_000);
const weekOf = (day: number) => Math.floor((day - 4) / 7);
const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);

interface Target {
  exerciseId: string;
  target: number;
}

/** One thing that a member did. */
export interface Act {
  atMs: number;
  /** Reps for the mission, by exercise, and the targets that were on screen. */
  reps?: Record<string, number>;
  targets?: Target[];
  /** These reps met the last of those targets. `again` if the phone knew that the day was earned. */
  finishes?: 'first' | 'again';
  joker?: 'spent' | 'given back';
  edit?: Record<string, unknown>;
}

export type Outcome = 'completed' | 'joker' | 'missed';

const on = (acts: Act[], day: number) => acts.filter(({ atMs }) => dayOf(atMs) === day);

/** A mission's progress is that date's reps from every phone. */
export const repsOn = (acts: Act[], day: number, exerciseId: string) =>
  sum(on(acts, day).map(({ reps }) => reps?.[exerciseId] ?? 0));

const isMet = (acts: Act[], day: number, { targets }: Act) =>
  targets!.every(({ exerciseId, target }) => repsOn(acts, day, exerciseId) >= target);

/**
 * How a day may end. There is one answer, unless the reps of two phones meet a mission that need not stand:
 * the phones showed different targets, or one spent the joker.
 */
export function outcomesOf(acts: Act[], day: number): Outcome[] {
  const worked = on(acts, day).filter(({ targets }) => targets);
  const met = worked.filter((act) => act.finishes || isMet(acts, day, act));
  const otherwise = on(acts, day).some(({ joker }) => joker === 'spent') ? 'joker' : 'missed';
  if (met.length === 0) return [otherwise];
  const isCertain =
    met.some(({ finishes }) => finishes === 'first') ||
    (met.length === worked.length && otherwise === 'missed');
  return isCertain ? ['completed'] : ['completed', otherwise];
}

export const isEarned = (acts: Act[], day: number) => !outcomesOf(acts, day).includes('missed');
export const mayBeEarned = (acts: Act[], day: number) => outcomesOf(acts, day)[0] !== 'missed';

export const isJokerSpent = (acts: Act[], day: number) =>
  acts.some(({ joker, atMs }) => joker === 'spent' && weekOf(dayOf(atMs)) === weekOf(day));

/** A mission at any time after three missed days in a row. */
export function mayBeComeback(acts: Act[], firstDay: number): boolean {
  const completed = acts
    .map(({ atMs }) => dayOf(atMs))
    .filter((day) => outcomesOf(acts, day)[0] === 'completed');
  for (let day = firstDay; day + 3 <= Math.max(...completed); day++) {
    if ([0, 1, 2].every((next) => !isEarned(acts, day + next))) return true;
  }
  return false;
}

/** Each field's own latest edit wins. */
export const profileAfter = (first: object, acts: Act[]) =>
  Object.assign({}, first, ...acts.toSorted((a, b) => a.atMs - b.atMs).map(({ edit }) => edit));

export function targetOf(exerciseId: string, difficulty: number, age: number): number {
  const agePercent = age < 40 ? 100 : age < 60 ? 85 : 70;
  return Math.round((EXERCISES[exerciseId].base * (60 + 5 * difficulty) * agePercent) / 10_000);
}

export const exerciseXpOf = ({ targets }: Act) =>
  Math.round(
    sum(targets!.map(({ exerciseId, target }) => target * EXERCISES[exerciseId].xpHundredths)) / 100,
  );

export interface Life {
  firstDay: number;
  profile: { level: string };
  acts: Act[];
}

/**
 * Where a member stands on `today`, whose missions take under ten minutes. A day's bonus follows the true streak,
 * whichever phone knew what when. `pay` has the amounts that each completed day may have paid: more than one only
 * if the phones met different targets.
 */
export function standingOf(
  { firstDay, profile, acts }: Life,
  today: number,
  outcomeOf: (day: number) => Outcome,
) {
  const startOn = (day: number) =>
    START_DIFFICULTY[
      profileAfter(
        profile,
        acts.filter(({ atMs }) => dayOf(atMs) < day),
      ).level
    ];
  const pay: Record<number, number[]> = {};
  let [streak, difficulty] = [0, startOn(firstDay)];
  for (let day = firstDay; day < today; day++) {
    streak = outcomeOf(day) === 'missed' ? 0 : streak + 1;
    if (outcomeOf(day) === 'completed') {
      const met = on(acts, day).filter((act) => act.finishes || (act.targets && isMet(acts, day, act)));
      pay[day] = met.map((act) => exerciseXpOf(act) + 5 * Math.min(streak, 10));
    }
    if (weekOf(day + 1) > weekOf(day)) {
      const count = (outcome: Outcome) =>
        [0, 1, 2, 3, 4, 5, 6].filter((back) => outcomeOf(day - back) === outcome).length;
      const rate = count('completed') / (7 - count('joker'));
      difficulty = Math.min(Math.max(difficulty + (rate >= 0.85 ? 2 : rate >= 0.5 ? -1 : -2), 1), 20);
    }
    const [from, to] = [startOn(day), startOn(day + 1)];
    if (to !== from) difficulty = (to > from ? Math.max : Math.min)(difficulty, to);
  }
  return { pay, streak, difficulty };
}
