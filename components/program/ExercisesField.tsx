import { useState } from 'react';
import { View } from 'react-native';

import { CheckRow } from '@/components/ui/CheckRow';
import { Notice } from '@/components/ui/Notice';
import { availableExercises, EXERCISES } from '@/lib/rules/program/exercises';
import { programExercises, programProblem } from '@/lib/rules/program/rotation';
import type { ExerciseId } from '@/types/exercise';

/** Only so many can be left out, so the others name their gentler way. */
const GENTLER: Partial<Record<ExerciseId, string>> = {
  squat: 'Sitting back to a chair counts',
  pushup: 'Against a wall or a counter counts',
  jumping_jack: 'Stepping counts, with no jump',
  plank: 'From the knees counts',
};

interface Props {
  excluded: readonly ExerciseId[];
  isPro: boolean;
  onChange: (excluded: ExerciseId[]) => void;
}

/** A tick for each exercise of the plan. One that the program can't do without is refused, with the reason. */
export function ExercisesField({ excluded, isPro, onChange }: Props) {
  const [refusal, setRefusal] = useState<{ exerciseId: ExerciseId; problem: string } | null>(null);
  const available = availableExercises(isPro);
  const program = programExercises(excluded, isPro);

  function choose(exerciseId: ExerciseId, isKept: boolean) {
    const chosen = available.filter((id) => (id === exerciseId ? isKept : program.includes(id)));
    const problem = programProblem(chosen);
    setRefusal(problem === null ? null : { exerciseId, problem });
    if (problem !== null) return;
    // Pro exercises that were left out stay so through a lapse.
    const hidden = excluded.filter((id) => !available.includes(id));
    onChange([...available.filter((id) => !chosen.includes(id)), ...hidden]);
  }

  return (
    <View>
      {available.map((id) => (
        <View key={id}>
          <CheckRow
            label={EXERCISES[id].name}
            detail={GENTLER[id]}
            checked={program.includes(id)}
            onChange={(isKept) => choose(id, isKept)}
          />
          {refusal?.exerciseId === id && <Notice tone="warning" message={refusal.problem} />}
        </View>
      ))}
    </View>
  );
}
