import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/use-today';
import { EXERCISES } from '@/lib/rules/exercises';
import type { ExerciseId } from '@/types/exercise';

import { MovementFigure } from './figure/MovementFigure';
import { FormPicker } from './FormPicker';
import { FORMS, formsOf, needsGentleForms, SAFETY, type Form } from './forms';
import { Placement } from './Placement';

/** How an exercise is done and where the phone goes, to be read with the phone in the hand. */
export function FormGuide({
  exerciseId,
  withGentleForms,
}: {
  exerciseId: ExerciseId;
  withGentleForms: boolean;
}) {
  const forms = formsOf(exerciseId, withGentleForms);
  const [picked, setPicked] = useState<Form>();
  const form = forms.find((one) => one === picked) ?? FORMS[exerciseId][0];
  return (
    <View className="gap-2">
      <View className="items-center">
        <MovementFigure formId={form.id} name={EXERCISES[exerciseId].name} width={200} height={140} />
      </View>
      <Text>
        {form.move} {SAFETY}
      </Text>
      <Placement phone={form.phone}>
        <Text variant="small" tone="accent">
          {form.place}
        </Text>
      </Placement>
      <FormPicker forms={forms} shown={form} onShow={setPicked} />
    </View>
  );
}

/** The guide for the member who is signed in. */
export function Demonstration({ exerciseId }: { exerciseId: ExerciseId }) {
  return <FormGuide exerciseId={exerciseId} withGentleForms={needsGentleForms(useToday().profile)} />;
}
