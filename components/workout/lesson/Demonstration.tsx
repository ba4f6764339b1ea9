import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/use-today';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { ExerciseId } from '@/types/exercise';

import { MovementFigure } from '../figure/MovementFigure';
import { FormPicker } from './FormPicker';
import { needsGentleForms, SAFETY } from './forms';
import { useLesson } from './use-lesson';

/** How an exercise is done and where the phone goes, to be read with the phone in the hand. */
export function FormGuide({
  exerciseId,
  withGentleForms,
}: {
  exerciseId: ExerciseId;
  withGentleForms: boolean;
}) {
  const lesson = useLesson(exerciseId, withGentleForms);
  const { form } = lesson;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <MovementFigure formId={form.id} name={EXERCISES[exerciseId].name} width={180} height={120} />
        <View className="shrink grow basis-[240px] gap-2">
          <Text>
            {form.stance} {form.move} {SAFETY}
          </Text>
          <View className="flex-row items-center gap-2">
            <View style={{ transform: [{ rotate: form.phone === 'upright' ? '0deg' : '90deg' }] }}>
              <Icon of={Smartphone} color="accent-ink" size={28} />
            </View>
            <Text variant="small" tone="accent" className="flex-1">
              {form.place}
            </Text>
          </View>
        </View>
      </View>
      <FormPicker {...lesson} />
    </View>
  );
}

/** The guide for the member who is signed in. */
export function Demonstration({ exerciseId }: { exerciseId: ExerciseId }) {
  return <FormGuide exerciseId={exerciseId} withGentleForms={needsGentleForms(useToday().profile)} />;
}
