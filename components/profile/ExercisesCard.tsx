import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { Failure, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useEditProfile, useToday } from '@/lib/hooks/use-today';
import { availableExercises, EXERCISES } from '@/lib/rules/exercises';
import { programExercises, programProblem } from '@/lib/rules/rotation';
import type { ExerciseId } from '@/types/exercise';

/** Lets a member leave out what their body can't do. Each tick is saved at once. */
export function ExercisesCard() {
  const { profile, stats, isPro } = useToday();
  const edit = useEditProfile();
  const [problem, setProblem] = useState<string | null>(null);

  const available = availableExercises(isPro);
  const excluded = (edit.isPending ? edit.variables : profile).excludedExercises ?? [];
  const program = programExercises(excluded, isPro);
  const changesTomorrow =
    program.join() !== programExercises(stats.profile.excludedExercises ?? [], isPro).join();

  function choose(exerciseId: ExerciseId, isKept: boolean) {
    const chosen = available.filter((id) => (id === exerciseId ? isKept : program.includes(id)));
    const found = programProblem(chosen);
    setProblem(found);
    if (found) return;
    // Pro exercises that were left out stay so through a lapse.
    const hidden = excluded.filter((id) => !available.includes(id));
    edit.mutate({ excludedExercises: [...available.filter((id) => !chosen.includes(id)), ...hidden] });
  }

  return (
    <Card title="Your exercises">
      <Text variant="small" tone="muted" className="-mt-1">
        Untick any that hurt or don’t suit you. Missions leave them out from tomorrow.
      </Text>
      <View>
        {available.map((id) => (
          <CheckRow
            key={id}
            label={EXERCISES[id].name}
            checked={program.includes(id)}
            onChange={(isKept) => choose(id, isKept)}
          />
        ))}
      </View>
      <Failure error={edit.error} />
      {problem !== null && <Notice tone="warning" message={problem} />}
      {problem === null && changesTomorrow && (
        <Notice tone="success" message="Saved for tomorrow. Today's mission stays as it is." />
      )}
    </Card>
  );
}
