import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import type { Size } from '@/components/camera/projection';
import { EXERCISES } from '@/lib/rules/exercises';
import { classes } from '@/lib/theme/classes';
import type { Workout, WorkoutDisplay } from '@/stores/workout';

import { Banner } from './Banner';
import { BreathingCircle } from './BreathingCircle';
import { Controls } from './Controls';
import { Count } from './Count';
import { DepthGauge } from './DepthGauge';
import { FramingGuide } from './FramingGuide';
import { SetupCard } from './SetupCard';

interface Props {
  workout: Workout;
  state: WorkoutDisplay;
  /** The room inside the screen's margins. */
  room: Size;
}

const SIDE_COLUMN_WIDTH = { count: 300, setup: 390 };

function guideState({ phase, hint }: WorkoutDisplay) {
  if (hint) return hint === 'step_in' || hint === 'start_pose' ? 'posing' : 'adjusting';
  return phase === 'counting' ? 'ready' : 'posing';
}

/** All that lies over the running camera. Upright, the count is above the body; on its side, beside it. */
export function LiveHud({ workout, state, room }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { exerciseId, stage, phase, breath } = state;
  const { kind } = EXERCISES[exerciseId];
  const wide = room.width > room.height;
  const width = wide
    ? Math.min(SIDE_COLUMN_WIDTH[stage === 'setup' ? 'setup' : 'count'], room.width * 0.55)
    : room.width;

  const headline =
    stage === 'setup' ? (
      <SetupCard {...state} />
    ) : (
      <Count
        {...state}
        width={width}
        size={Math.min(180, room.height * (wide ? 0.42 : kind === 'cycles' ? 0.15 : 0.22))}
      />
    );
  const guide = (stage === 'setup' || phase === 'away') && !breath && (
    <FramingGuide exerciseId={exerciseId} state={guideState(state)} />
  );
  const gauge = stage === 'counting' && phase !== 'away' && kind !== 'cycles';
  const controls = <Controls workout={workout} state={state} />;
  const overBody = (
    <View className="min-h-[100px] flex-1">
      {!wide && guide}
      {breath && <BreathingCircle onFrame={workout.onFrame} breath={breath} wordless={state.hint !== null} />}
      {gauge && (
        <View className="absolute inset-y-0 right-0 justify-end">
          <DepthGauge onFrame={workout.onFrame} label={kind === 'hold' ? 'Form' : 'Depth'} />
        </View>
      )}
      {/* A hint covers the cue's words rather than its circle, and never the gauge. */}
      <View
        className={classes(
          'absolute inset-x-0 px-3',
          breath ? 'bottom-0' : wide ? 'top-0' : 'top-3',
          gauge && wide && 'pr-16',
        )}
      >
        <Banner state={state} size={Math.min(36, Math.max(room.width, room.height) / 19)} />
      </View>
    </View>
  );

  if (!wide) {
    return (
      <View className="flex-1 gap-3">
        {headline}
        {overBody}
        {controls}
      </View>
    );
  }
  // A lying body needs the whole width, so the guide passes behind the side column.
  return (
    <View className="flex-1">
      {guide}
      <View className="flex-1 flex-row p-3">
        <View className="justify-between gap-3" style={{ width }}>
          {headline}
          {controls}
        </View>
        {overBody}
      </View>
    </View>
  );
}
