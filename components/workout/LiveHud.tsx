import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import type { Size } from '@/components/camera/projection';
import { EXERCISES } from '@/lib/rules/exercises';
import type { Workout, WorkoutState } from '@/stores/workout';

import { Banner } from './Banner';
import { BreathingCircle } from './BreathingCircle';
import { Controls } from './Controls';
import { Count } from './Count';
import { DepthGauge } from './DepthGauge';
import { FramingGuide } from './FramingGuide';
import { SetupCard } from './SetupCard';

interface Props {
  workout: Workout;
  state: WorkoutState;
  /** The room inside the screen's margins. */
  room: Size;
}

const SIDE_COLUMN_WIDTH = 320;

function guideState({ phase, hint }: WorkoutState) {
  if (hint) return hint === 'step_in' ? 'empty' : 'adjusting';
  return phase === 'counting' ? 'ready' : 'empty';
}

/** All that lies over the running camera. Upright, the count is below the body; on its side, beside it. */
export function LiveHud({ workout, state, room }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { exerciseId, stage, breath } = state;
  const away = state.phase === 'away';
  const { kind } = EXERCISES[exerciseId];
  const wide = room.width > room.height;
  const width = wide ? Math.min(SIDE_COLUMN_WIDTH, room.width / 2) : room.width;

  return (
    <View className={`flex-1 gap-[12px] ${wide ? 'flex-row-reverse' : ''}`}>
      <View className="flex-1">
        {(stage === 'setup' || away) && !breath && (
          <FramingGuide exerciseId={exerciseId} state={guideState(state)} />
        )}
        {breath && <BreathingCircle onFrame={workout.onFrame} breath={breath} />}
        {stage === 'counting' && !away && kind !== 'cycles' && (
          <View className="absolute inset-y-0 right-0 justify-end">
            <DepthGauge onFrame={workout.onFrame} label={kind === 'hold' ? 'Form' : 'Depth'} />
          </View>
        )}
        <View className="absolute inset-x-0 top-[12px] px-[12px]">
          <Banner state={state} />
        </View>
      </View>
      <View className={`shrink gap-[12px] ${wide ? 'justify-between' : ''}`} style={{ width }}>
        {stage === 'setup' ? (
          <SetupCard {...state} />
        ) : (
          <Count {...state} width={width} size={Math.min(180, room.height * (wide ? 0.45 : 0.24))} />
        )}
        <Controls workout={workout} state={state} />
      </View>
    </View>
  );
}
