import { amountOf } from '@/components/ladder/wording';
import type { ExerciseWeek } from '@/lib/hooks/use-past';
import { availableExercises } from '@/lib/rules/program/exercises';
import { isMet, targetOf } from '@/lib/rules/program/program';
import { programExercises } from '@/lib/rules/program/rotation';
import type { Today } from '@/lib/rules/today';
import { formatNumber } from '@/lib/utils/format';
import type { ExerciseId } from '@/types/exercise';

type Standing = Pick<ExerciseWeek, 'best' | 'longestSet'>;

/** The best of some weeks, and null for none. */
export const standingIn = (weeks: readonly Standing[]): Standing | null =>
  weeks.length === 0
    ? null
    : {
        best: Math.max(...weeks.map(({ best }) => best)),
        longestSet: Math.max(...weeks.map(({ longestSet }) => longestSet)),
      };

/** "25 reps in one go", "10 reps in sets of up to 4", or "10 reps" where no set was stored. */
export function standingPhrase(exerciseId: ExerciseId, { best, longestSet }: Standing): string {
  const amount = amountOf(exerciseId, best);
  if (longestSet === 0) return amount;
  return `${amount} in ${longestSet >= best ? 'one go' : `sets of up to ${formatNumber(longestSet)}`}`;
}

/** `now` is null where nothing has been done of late, and `first` itself while that week lasts. */
export function growthSentence(exerciseId: ExerciseId, first: Standing, now: Standing | null): string {
  const then = standingPhrase(exerciseId, first);
  if (now === first) return `Your best in this first week is ${then}: the mark to grow from.`;
  const opening = `In your first week your best was ${then}`;
  if (!now) return `${opening}, and your next session will show where you stand now.`;
  const lately = standingPhrase(exerciseId, now);
  return `${opening}, and ${lately === then ? 'it still is' : `now it is ${lately}`}.`;
}

function absenceOf(exerciseId: ExerciseId, { profile, isPro, tomorrow }: Today): string {
  if (!availableExercises(isPro).includes(exerciseId)) return 'In missions only with Pro';
  if (!programExercises(profile.excludedExercises, isPro).includes(exerciseId))
    return 'Left out of your missions';
  return tomorrow.some((target) => target.exerciseId === exerciseId)
    ? "Next in tomorrow's mission"
    : "Not in today's mission";
}

/** The target at today's difficulty, and how it stands in the mission. */
export function targetToday(exerciseId: ExerciseId, today: Today): { count: number; detail: string } {
  const asked = today.mission.targets.find((target) => target.exerciseId === exerciseId);
  if (asked) {
    const open = asked.done > 0 ? `${asked.done} done so far` : "In today's mission";
    return { count: asked.target, detail: isMet(asked) ? 'Done for today' : open };
  }
  const { difficulty, profile } = today.assumedStats;
  return { count: targetOf(exerciseId, difficulty, profile.ageYears), detail: absenceOf(exerciseId, today) };
}
