import { Pressable, View } from 'react-native';

import { ExerciseTile } from '@/components/ladder/ExerciseTile';
import { amountOf } from '@/components/ladder/wording';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { minutesFor } from '@/lib/rules/ladder/forecast';
import type { ExerciseId } from '@/types/exercise';
import type { Target } from '@/types/records';

interface Props {
  targets: readonly Target[];
  onExercise: (id: ExerciseId) => void;
}

export function Tomorrow({ targets, onExercise }: Props) {
  return (
    <View className="gap-2">
      <Text variant="small" className="font-semibold">
        Tomorrow, about {minutesFor(targets)} min
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {targets.map(({ exerciseId, target }) => (
          <Pressable
            key={exerciseId}
            role="button"
            aria-label={`Tomorrow: ${amountOf(exerciseId, target)}, ${EXERCISES[exerciseId].name}`}
            onPress={() => onExercise(exerciseId)}
            className="grow basis-[4.5rem] rounded-xl bg-card active:opacity-60"
          >
            <ExerciseTile exerciseId={exerciseId} count={target} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
