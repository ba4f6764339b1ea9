import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PoseCamera } from '@/components/camera/PoseCamera';
import { turn, type Size } from '@/components/camera/projection';
import type { Metal } from '@/components/ladder/insignia/metals';
import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { TapGuard } from '@/components/ui/TapGuard';
import { useWorkoutCamera } from '@/lib/hooks/use-workout-camera';
import { isPreparing } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';
import { useWorkoutPreferences } from '@/stores/workout-preferences';

import { CameraDenied, CameraRequest, Failed, Paused } from './Interruptions';
import { layOutStage, projectPicture } from './layout';
import { Notices } from './Notices';
import { PictureOverlay } from './PictureOverlay';
import { Readout } from '../readout/Readout';
import { TopBar } from './TopBar';
import { useAnnouncer } from '../coach/use-announcer';
import { useLesson } from '../lesson/use-lesson';

interface Props {
  workout: Workout;
  /** The rank's metal, for the count and the skeleton. */
  metal: Metal;
  withGentleForms: boolean;
}

/** Where the picture lies. It goes by the form chosen during set-up, so that it keeps its size through the exercise. */
function useProjection(state: WorkoutDisplay, { width, height }: Size) {
  const { exerciseId, picture } = state;
  const { form: chosen } = useLesson(exerciseId, true);
  const [form, setForm] = useState(chosen);
  if (form !== chosen && isPreparing(state)) setForm(chosen);
  return useMemo(
    () => projectPicture(picture, { width, height }, exerciseId, form),
    [picture, width, height, exerciseId, form],
  );
}

/** The camera on the whole screen, and over it everything else, turned upright by gravity. */
export function WorkoutStage({ workout, metal, withGentleForms }: Props) {
  const state = useStore(workout.store);
  const { exerciseId, paused, failure } = state;
  const facing = useWorkoutPreferences((preferences) => preferences.facing);
  const access = useWorkoutCamera(workout);
  useAnnouncer(workout, access.allowed, withGentleForms);

  const [rotation, setRotation] = useState(0);
  const hasCamera = access.allowed && !failure;
  // Only the camera reports how the phone is held.
  const degrees = hasCamera ? rotation : 0;
  // It is measured, because the skeleton must share the preview's size exactly.
  const [screen, setScreen] = useState<Size>(useWindowDimensions());
  const { size, insets } = turn({ width: screen.width, height: screen.height }, useSafeAreaInsets(), degrees);
  const layout = layOutStage(size, insets);
  const projection = useProjection(state, size);

  const interruption = access.isUnasked ? (
    <CameraRequest onAsk={access.ask} />
  ) : access.isOff ? (
    <CameraDenied canAsk={access.canAsk} onAsk={access.ask} />
  ) : failure ? (
    <Failed workout={workout} failure={failure} />
  ) : (
    paused && <Paused workout={workout} state={state} />
  );

  return (
    <AlwaysDark>
      <StatusBar style="light" />
      <View
        className="flex-1 items-center justify-center overflow-hidden bg-black"
        onLayout={({ nativeEvent }) => setScreen(nativeEvent.layout)}
      >
        {hasCamera && (
          <PoseCamera
            facing={facing}
            active={!paused}
            fit={projection.fit}
            intervalMs={workout.frameIntervalMs}
            onPose={workout.onPose}
            onFailure={workout.onFailure}
            onRotation={setRotation}
          />
        )}
        <View
          style={degrees ? { ...size, transform: [{ rotate: `${degrees}deg` }] } : StyleSheet.absoluteFill}
        >
          {interruption ? (
            <View className="flex-1 gap-2 bg-background" style={layout.margins}>
              {/* App Review allows no way round a system prompt from the screen that leads to it. */}
              {!access.isUnasked && <TopBar workout={workout} state={state} />}
              <Notices workout={workout} state={state} />
              {interruption}
            </View>
          ) : (
            <>
              {state.camera === 'live' && (
                <PictureOverlay
                  workout={workout}
                  state={state}
                  projection={projection}
                  view={size}
                  skeletonColor={metal.light}
                />
              )}
              <Readout
                workout={workout}
                state={state}
                layout={layout}
                countColor={metal.shine}
                withGentleForms={withGentleForms}
              />
            </>
          )}
        </View>
        <TapGuard key={`${paused} ${failure?.source} ${exerciseId}`} />
      </View>
    </AlwaysDark>
  );
}
