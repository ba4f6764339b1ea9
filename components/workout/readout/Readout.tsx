import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { isPreparing, isTargetMet } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import { usePalette } from '@/lib/theme/use-palette';
import type { Workout } from '@/stores/workout';

import { BreathingCircle } from './BreathingCircle';
import { Control, onwardAction, pauseAction } from './Controls';
import { Count } from './Count';
import { DepthGauge } from './DepthGauge';
import type { StageLayout } from '../stage/layout';
import { messageFor } from '../coach/message';
import { MessageBox } from './MessageBox';
import { Notices } from '../stage/Notices';
import { PLATE, Scrim } from './Scrim';
import { SetupCard } from '../lesson/SetupCard';
import { TOP_BAR_HEIGHT, TopBar } from '../stage/TopBar';

interface Props {
  workout: Workout;
  state: WorkoutDisplay;
  layout: StageLayout;
  countColor: string;
  withGentleForms: boolean;
}

/** All that floats at the picture's edges while the camera runs. */
export function Readout({ workout, state, layout, countColor, withGentleForms }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const palette = usePalette();
  const { isWide, margins, countBox } = layout;
  const isBreathing = EXERCISES[state.exerciseId].kind === 'cycles';
  const isCounting = !isPreparing(state);

  // On its side, the middle of the top edge is where a standing member's head is.
  const alignment = isWide ? 'items-end' : 'items-center';
  const message = (
    <View className="gap-2">
      <MessageBox message={messageFor(state)} maxHeight={layout.messageHeight} className={alignment} />
      {state.offersHelp && (
        <View className={alignment}>
          {/* The pause shows every form, and another view to try. */}
          <Button label="Not counting?" variant="outline" onPress={workout.pause} />
        </View>
      )}
    </View>
  );
  const notices = <Notices workout={workout} state={state} />;
  const onward = <Control action={onwardAction(workout, state)} />;
  const pause = <Control action={pauseAction(workout)} />;
  const gauge = isCounting && !isBreathing && <DepthGauge onFrame={workout.onFrame} />;
  const count = isCounting && (
    <Count state={state} box={countBox} color={isTargetMet(state) ? palette['success-ink'] : countColor} />
  );
  const guide = !isCounting ? (
    <SetupCard state={state} width={layout.cardWidth} withGentleForms={withGentleForms} />
  ) : (
    isBreathing && (
      <BreathingCircle onFrame={workout.onFrame} breath={state.breath} size={layout.circleSize} />
    )
  );

  return (
    <>
      <Scrim edge="top" height={margins.paddingTop + TOP_BAR_HEIGHT} fade={48} />
      {!isWide && isCounting && (
        <Scrim edge="bottom" height={margins.paddingBottom + Math.round(countBox.height * 0.75)} fade={96} />
      )}
      <View className="flex-1 gap-2" style={margins}>
        <TopBar workout={workout} state={state} />
        {isWide ? (
          <View className="flex-1 flex-row gap-2">
            <View className="items-start gap-2">
              {count && <View className={PLATE}>{count}</View>}
              {guide}
            </View>
            <View className="flex-1 justify-between gap-2">
              {message}
              {notices}
            </View>
            <View className="items-end justify-between gap-3">
              {onward}
              {gauge}
              {pause}
            </View>
          </View>
        ) : (
          <>
            {notices}
            {message}
            <View className="flex-1 items-center justify-end gap-2">
              <View className="absolute inset-y-2 right-0 justify-end">{gauge}</View>
              {guide}
            </View>
            <View className="flex-row items-end justify-between">
              {onward}
              {count}
              {pause}
            </View>
          </>
        )}
      </View>
    </>
  );
}
