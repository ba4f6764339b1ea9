import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLacksVoice } from '@/lib/hooks/use-lacks-voice';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { WorkoutDisplay } from '@/lib/services/workout/state';

import { amountText, NO_VOICE } from '../coach/coaching';
import { FarText } from '../readout/FarText';
import { MovementFigure } from '../figure/MovementFigure';
import { FormPicker } from './FormPicker';
import { SAFETY } from './forms';
import { useLesson } from './use-lesson';

interface Props {
  state: WorkoutDisplay;
  width: number;
  withGentleForms: boolean;
}

/** The movement, where the phone goes, and the forms that count. Someone who needs help is shown them all. */
export function SetupCard({ state, width, withGentleForms }: Props) {
  const { exerciseId, target, help } = state;
  const lesson = useLesson(exerciseId, withGentleForms || help !== null);
  const lacksVoice = useLacksVoice();
  const figureSize = width * 0.28;
  return (
    <ScrollView
      tabIndex={0}
      className="shrink grow-0 rounded-2xl border border-white/20 bg-card/95"
      style={{ width }}
      contentContainerClassName="gap-1.5 p-3"
    >
      <View className="flex-row items-center gap-3">
        <MovementFigure
          formId={lesson.form.id}
          name={EXERCISES[exerciseId].name}
          width={figureSize}
          height={figureSize}
        />
        <View className="flex-1 gap-0.5">
          {target !== null && <FarText size={width * 0.09}>{amountText(state)}</FarText>}
          <FarText size={Math.max(18, width * 0.058)} className="font-semibold text-accent-ink">
            {lesson.form.place}
          </FarText>
        </View>
      </View>
      <Text variant="small">
        {lesson.form.stance} {SAFETY}
      </Text>
      <FormPicker {...lesson} />
      {lacksVoice && <Text variant="caption">{NO_VOICE}</Text>}
    </ScrollView>
  );
}
