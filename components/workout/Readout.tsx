import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { View } from 'react-native';

import { EXERCISES } from '@/lib/rules/exercises';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';

import { BreathingCircle } from './BreathingCircle';
import { amountText, otherView } from './coaching';
import { Caption, CAPTION_HEIGHT, Count } from './Count';
import { DepthGauge } from './DepthGauge';
import { MovementFigure } from './figure/MovementFigure';
import { FarText } from './FarText';
import { FORMS, formsOf, type Form } from './forms';
import { isPreparing, type StageLayout } from './layout';
import { messageFor } from './message';
import { MessageBox } from './MessageBox';
import { SetupCard } from './SetupCard';

interface Props {
  workout: Workout;
  state: WorkoutDisplay;
  layout: StageLayout;
  countColor: string;
  withGentleForms: boolean;
}

/** All that there is to read while the camera runs. It stands beside the picture, never on it. */
export function Readout({ workout, state, layout, countColor, withGentleForms }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { exerciseId, help } = state;
  const { name, kind } = EXERCISES[exerciseId];
  const { countBox, isColumn, hasCard } = layout;
  const forms = formsOf(exerciseId, withGentleForms || help !== null);
  const [picked, setPicked] = useState<Form>();
  const form = forms.find((one) => one === picked) ?? FORMS[exerciseId][0];

  const message = <MessageBox {...messageFor(state)} />;
  const figure = (height: number) => (
    <MovementFigure formId={form.id} name={name} width={countBox.width} height={height} />
  );
  const circle = kind === 'cycles' && !hasCard && (
    <BreathingCircle onFrame={workout.onFrame} size={layout.circleSize} />
  );
  return (
    <>
      <View className="flex-row items-center justify-center gap-2" style={{ height: countBox.height }}>
        {isPreparing(state) ? (
          <View>
            {figure(countBox.height - (state.target === null ? 0 : CAPTION_HEIGHT))}
            {state.target !== null && <Caption text={amountText(state)} width={countBox.width} />}
          </View>
        ) : (
          <Count {...state} box={countBox} color={countColor} />
        )}
        {isColumn ? circle : message}
        {!hasCard && kind !== 'cycles' && <DepthGauge onFrame={workout.onFrame} />}
      </View>
      {isColumn && message}
      {!isColumn && circle && (
        <View className="flex-row items-center gap-2">
          {circle}
          <FarText size={20} className="flex-1 text-center font-medium text-muted-foreground">
            The white ring is your shoulders
          </FarText>
        </View>
      )}
      {hasCard && <SetupCard forms={forms} shown={form} onShow={setPicked} otherView={otherView(state)} />}
    </>
  );
}
