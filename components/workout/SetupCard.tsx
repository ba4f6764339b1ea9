import Smartphone from 'lucide-react-native/icons/smartphone';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { EXERCISES, unitOf } from '@/lib/rules/exercises';
import type { WorkoutDisplay } from '@/stores/workout';

import { COACHING } from './coaching';
import { MovementFigure } from './figure/MovementFigure';

/** Before each exercise: what it looks like, how much of it is left, and where the phone goes. */
export function SetupCard({
  exerciseId,
  count,
  target,
}: Pick<WorkoutDisplay, 'exerciseId' | 'count' | 'target'>) {
  const { phone, place, move } = COACHING[exerciseId];
  const left = target === null ? null : target - count;
  return (
    <View className="max-h-[240px] shrink flex-row items-center gap-3 rounded-xl border border-border bg-card/90 p-3 pr-0.5">
      <MovementFigure
        formId={exerciseId}
        name={EXERCISES[exerciseId].name}
        width={phone === 'upright' ? 92 : 112}
        height={128}
      />
      <ScrollView tabIndex={0} className="max-h-full flex-1" contentContainerClassName="gap-1.5 pr-2.5">
        <Text variant="heading">
          {left === null
            ? `As ${EXERCISES[exerciseId].kind === 'hold' ? 'long' : 'many'} as you like`
            : `${left} ${unitOf(exerciseId, left)}${count ? ' to go' : ''}`}
        </Text>
        <Text variant="small">{move}</Text>
        <View className="flex-row items-center gap-2">
          <View style={{ transform: [{ rotate: phone === 'upright' ? '0deg' : '90deg' }] }}>
            <Icon of={Smartphone} color="accent-ink" />
          </View>
          <Text variant="small" tone="accent" className="flex-1">
            {place}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
