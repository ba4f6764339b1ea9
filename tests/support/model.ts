/**
 * What a member is owed, worked out from the specification and the true time. It shares no code with the
 * app. Days are numbered in UTC from 1970, whose day 4 was a Monday.
 */

const XP_HUNDREDTHS = { squat: 65, pushup: 135, jumping_jack: 40, breathing: 135 };

export const dayOf = (ms: number) => Math.floor(ms / 86_400_000);
export const weekOf = (day: number) => Math.floor((day - 4) / 7);

/** A completed mission or a joker, as it truly happened. */
export interface Deed {
  atMs: number;
  day: number;
  isJoker: boolean;
  exerciseXp: number;
  /** Null until a phone that knows the time has entered it. Zero if its day was already earned. */
  paidXp: number | null;
  /** False if the phone knew that its day was already earned. */
  counts: boolean;
  /** The clock was moved and the phone restarted again before the server answered, so no date can be proved. */
  undatable: boolean;
}

export function newDeed(atMs: number, targets: { exerciseId: string; target: number }[] | 'joker'): Deed {
  const isJoker = targets === 'joker';
  const hundredths = isJoker
    ? 0
    : targets.reduce((sum, t) => sum + t.target * XP_HUNDREDTHS[t.exerciseId], 0);
  const exerciseXp = Math.round(hundredths / 100);
  return { atMs, day: dayOf(atMs), isJoker, exerciseXp, paidXp: null, counts: true, undatable: false };
}

const on = (deeds: Deed[], day: number) => deeds.filter((deed) => deed.counts && deed.day === day);

function streakThrough(deeds: Deed[], day: number): number {
  return on(deeds, day).length === 0 ? 0 : 1 + streakThrough(deeds, day - 1);
}

const rewardOf = (deed: Deed, known: Deed[]) =>
  deed.isJoker ? 0 : deed.exerciseXp + 5 * Math.min(streakThrough(known, deed.day - 1) + 1, 10);

/** A payment is made once, with the streak that the phone knows of, and is never recomputed. */
export function enter(deed: Deed, known: Deed[]): void {
  deed.counts = on(known, deed.day).length === 0;
  deed.paidXp = deed.counts ? rewardOf(deed, known) : 0;
}

/** For a beginner whose missions take under ten minutes. */
function difficultyOn(deeds: Deed[], firstDay: number, today: number): number {
  let difficulty = 4;
  for (let week = weekOf(firstDay); week < weekOf(today); week++) {
    const days = Array.from({ length: 7 }, (_, day) => on(deeds, week * 7 + 4 + day));
    const completed = days.filter((day) => day.some(({ isJoker }) => !isJoker)).length;
    const jokers = days.filter((day) => day.length > 0).length - completed;
    const rate = completed / (7 - jokers);
    difficulty = Math.min(Math.max(difficulty + (rate >= 0.85 ? 2 : rate >= 0.5 ? -1 : -2), 1), 20);
  }
  return difficulty;
}

export function standingOf(deeds: Deed[], firstDay: number, today: number) {
  const days = [...new Set(deeds.map(({ day }) => day))];
  return {
    xp: days.reduce((sum, day) => sum + Math.max(0, ...on(deeds, day).map(({ paidXp }) => paidXp!)), 0),
    streak: streakThrough(deeds, today) || streakThrough(deeds, today - 1),
    difficulty: difficultyOn(deeds, firstDay, today),
  };
}

/** The most that the deeds could be worth on their true dates: with every phone always in the know. */
export function bestStandingOf(deeds: Deed[], firstDay: number, today: number) {
  const all = deeds.map((deed) => ({ ...deed, counts: true }));
  for (const deed of all) deed.paidXp = rewardOf(deed, all);
  return standingOf(all, firstDay, today);
}
