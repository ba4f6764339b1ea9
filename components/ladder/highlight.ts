import type { NewBest } from '@/lib/rules/ladder/bests';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { totalReps, type Stats } from '@/lib/rules/history/stats';
import { formatOrdinal, pluralize } from '@/lib/utils/format';
import type { ExerciseId } from '@/types/exercise';
import type { Mission, Target } from '@/types/records';

/** One unit of each exercise. Holds have none, and are told in minutes. */
const NOUNS: Partial<Record<ExerciseId, string>> = {
  squat: 'squat',
  pushup: 'push-up',
  jumping_jack: 'jumping jack',
  breathing: 'paced breath',
  crunch: 'crunch',
  mountain_climber: 'mountain climber',
  shadow_boxing: 'punch',
};

const HOLD_STEP_SEC = 600;

/** The round total that a target took its exercise past: each hundred up to 500, then each 500. */
function roundTotal({ exerciseId, done }: Target, { totals }: Stats): string | undefined {
  const total = totals[exerciseId];
  const noun = NOUNS[exerciseId];
  const step = noun ? (total < 500 ? 100 : 500) : HOLD_STEP_SEC;
  const round = total - (total % step);
  if (round === 0 || round <= total - done) return undefined;
  return noun
    ? `Your ${formatOrdinal(round)} ${noun}`
    : `${pluralize(round / 60, 'minute')} of ${EXERCISES[exerciseId].name.toLowerCase()} in all`;
}

function bestsLine(bests: readonly NewBest[]): string | undefined {
  const [name, ...others] = new Set(bests.map(({ exerciseId }) => EXERCISES[exerciseId].name.toLowerCase()));
  return others.length > 0 ? `New bests in ${others.length + 1} exercises` : name && `A new best in ${name}`;
}

/** The rarest true thing about a completed mission's day. `stats` include that day. */
export function highlightOf({ targets }: Mission, stats: Stats, bests: readonly NewBest[] = []): string {
  const { missions, streak, lostStreak, week } = stats;
  const missionLine = `Your ${missions === 1 ? 'first' : formatOrdinal(missions)} mission`;
  const lines = [
    (missions === 1 || missions % 50 === 0) && missionLine,
    lostStreak && streak === lostStreak.best + 1 && 'Your longest streak',
    ...targets.map((target) => roundTotal(target, stats)),
    bestsLine(bests),
    week.completed === 7 && 'Every day of this week, done',
    streak === 1 && 'The first day of a new streak',
    streak % 7 === 0 && streak > 0 && `${pluralize(streak / 7, 'week')} without a miss`,
    missions % 2 === 0 && `${pluralize(totalReps(stats.totals), 'rep')} since you began`,
  ];
  return lines.find((line) => typeof line === 'string') ?? missionLine;
}
