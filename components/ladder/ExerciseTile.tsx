import { View } from 'react-native';

import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { ExerciseId } from '@/types/exercise';

import { amountOf } from './wording';

/** An amount of an exercise under its figure. The caller gives it a ground. */
export function ExerciseTile({ exerciseId, count }: { exerciseId: ExerciseId; count: number }) {
  return (
    <View className="items-center px-1 py-2">
      <Icon of={EXERCISE_ICONS[exerciseId]} size={32} />
      <Text variant="caption" className="mt-1 text-center font-semibold tabular-nums">
        {amountOf(exerciseId, count)}
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {EXERCISES[exerciseId].name}
      </Text>
    </View>
  );
}
