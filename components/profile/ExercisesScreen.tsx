import { ExercisesField } from '@/components/program/ExercisesField';
import { Card } from '@/components/ui/Card';
import { Failure, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEditProfile, useToday } from '@/lib/hooks/use-today';
import { programExercises } from '@/lib/rules/program/rotation';

/** Lets a member leave out what their body can't do. Each tick is saved at once. */
export function ExercisesScreen() {
  const { profile, stats, isPro } = useToday();
  const edit = useEditProfile();
  const excluded = (edit.isPending ? edit.variables : profile).excludedExercises ?? [];
  const changesTomorrow =
    programExercises(excluded, isPro).join() !==
    programExercises(stats.profile.excludedExercises, isPro).join();

  return (
    <Screen title="Exercises" back>
      <Text tone="muted">Untick any that hurt or don’t suit you. Missions leave them out from tomorrow.</Text>
      <Card className="py-2">
        <ExercisesField
          excluded={excluded}
          isPro={isPro}
          onChange={(excludedExercises) => edit.mutate({ excludedExercises })}
        />
      </Card>
      <Failure error={edit.error} />
      {changesTomorrow && (
        <Notice tone="success" message="Saved for tomorrow. Today's mission stays as it is." />
      )}
    </Screen>
  );
}
