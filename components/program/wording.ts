import type { WeekDifficulty } from '@/lib/hooks/use-past';
import { daysBetween, mondayOf } from '@/lib/rules/time/dates';
import type { MondayOutcome, MondayOutlook } from '@/lib/rules/program/outlook';
import { LONG_MISSION_SEC, MAX_DIFFICULTY, missionsToRise } from '@/lib/rules/program/program';
import type { Stats } from '@/lib/rules/history/stats';
import { capitalized, pluralize } from '@/lib/utils/format';

const COUNTS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven'];

const moreMissions = ({ missions }: MondayOutcome): string =>
  `${COUNTS[missions]} more mission${missions === 1 ? '' : 's'}`;

/** What an outcome takes. */
export const conditionOf = (outcome: MondayOutcome): string =>
  outcome.missions === 0 ? 'As it stands' : capitalized(moreMissions(outcome));

export const moveOf = ({ from, to }: MondayOutcome): string =>
  `${to > from ? 'rises to' : to < from ? 'eases to' : 'stays at'} ${to}`;

/** The best that Monday can still bring, and what it takes. */
export function mondaySentence({ outcomes, best }: MondayOutlook): string {
  if (best.missions === 0) return `Difficulty ${moveOf(best)} on Monday`;
  if (best.to >= best.from) return `${conditionOf(best)}, and difficulty ${moveOf(best)}`;
  return `Difficulty ${moveOf(outcomes[0]!)}, or to ${best.to} after ${moreMissions(best)}`;
}

/** For Home, which speaks of Monday only while a rise is within reach. */
export function programSummary(outlook: MondayOutlook, difficulty: number): string {
  const { best } = outlook;
  if (best.to <= best.from) return `Difficulty ${difficulty} of ${MAX_DIFFICULTY}`;
  return best.missions === 0 ? mondaySentence(outlook) : `${conditionOf(best)} to difficulty ${best.to}`;
}

/** What else decides Monday, or why a rise is out of reach. */
export function mondayReason({ reason }: MondayOutlook, { week, startedOn, date }: Stats): string {
  if (reason === 'edit') return 'That follows from your change to the program.';
  if (reason === 'strong_week' || reason === 'long_sessions') {
    const limit = `Missions must average under ${LONG_MISSION_SEC / 60} min, or it eases.`;
    if (week.completed === 0) return limit;
    return `${limit} Yours average ${Math.max(Math.floor(week.activeSec / week.completed / 60), 1)} min.`;
  }
  const needed = missionsToRise(week.outOf);
  return daysBetween(mondayOf(date), startedOn) > week.outOf - needed
    ? `A first week this short always eases. From Monday, ${missionsToRise(7)} missions in a week raise it.`
    : `A rise takes ${needed} missions in a week, and too few days are left. The count starts again on Monday.`;
}

/** How difficulty has moved over `weeks`, of which the present one is the last. */
export function trendSentence(weeks: readonly WeekDifficulty[]): string {
  if (weeks.length < 2) return 'It sets every target, and moves each Monday.';
  const [before, now] = [weeks[0]!.difficulty, weeks.at(-1)!.difficulty];
  const when = weeks.length === 2 ? 'last week' : `${pluralize(weeks.length - 1, 'week')} ago`;
  if (now === before) return `The same as ${when}.`;
  return `${pluralize(Math.abs(now - before), 'step')} ${now > before ? 'higher' : 'lower'} than ${when}.`;
}
