import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PoseCamera } from '@/components/camera/PoseCamera';
import { turn, type Size } from '@/components/camera/projection';
import type { Metal } from '@/components/ladder/insignia/metals';
import { AlwaysDark } from '@/components/ui/AlwaysDark';
import { useWorkoutCamera } from '@/lib/hooks/use-workout-camera';
import { classes } from '@/lib/theme/classes';
import type { Workout } from '@/stores/workout';
import { useWorkoutPreferences } from '@/stores/workout-preferences';

import { Controls } from './Controls';
import { CameraDenied, Failed, Paused } from './Interruptions';
import { layOutStage, previewInsets, projectPicture } from './layout';
import { DayNotice, SaveFailure } from './Notices';
import { PictureOverlay } from './PictureOverlay';
import { Readout } from './Readout';
import { TapGuard } from './TapGuard';
import { TopBar } from './TopBar';
import { useAnnouncer } from './use-announcer';

interface Props {
  workout: Workout;
  /** The rank's metal, for the count and the skeleton. */
  metal: Metal;
  withGentleForms: boolean;
}

/** The camera, and around it everything else, turned upright by gravity. */
export function WorkoutStage({ workout, metal, withGentleForms }: Props) {
  const state = useStore(workout.store);
  const { exerciseId, picture, paused, failure } = state;
  const facing = useWorkoutPreferences((preferences) => preferences.facing);
  const access = useWorkoutCamera(workout);
  useAnnouncer(workout, access.allowed, withGentleForms);

  const [rotation, setRotation] = useState(0);
  // A failed camera no longer reports how the phone is held.
  const degrees = failure ? 0 : rotation;
  // Both are measured, because the skeleton must share the preview's size exactly.
  const [screen, setScreen] = useState<Size>(useWindowDimensions());
  const [view, setView] = useState(screen);
  const { size, insets } = turn({ width: screen.width, height: screen.height }, useSafeAreaInsets(), degrees);
  const layout = layOutStage(size, insets, state);
  const projection = useMemo(
    () => picture && projectPicture(picture, view, exerciseId),
    [picture, view, exerciseId],
  );

  const interruption = access.refused ? (
    <CameraDenied canAsk={access.canAsk} onAsk={access.ask} />
  ) : failure ? (
    <Failed workout={workout} failure={failure} />
  ) : (
    paused && <Paused workout={workout} state={state} withGentleForms={withGentleForms} />
  );
  const notices = (
    <>
      <SaveFailure advice={state.saveError} onRetry={workout.retrySave} />
      <DayNotice {...state} />
    </>
  );
  const hasNotice = state.saveError !== null || state.newDay || state.minutesLeft !== null;

  const running = (
    <View className={classes('flex-1', layout.isWide && 'flex-row')}>
      <View className="gap-2" style={layout.readoutStyle}>
        <TopBar workout={workout} state={state}>
          {!layout.isColumn && <Controls workout={workout} state={state} look="icons" />}
        </TopBar>
        <Readout
          workout={workout}
          state={state}
          layout={layout}
          countColor={metal.shine}
          withGentleForms={withGentleForms}
        />
        {layout.isColumn && (
          <View className="flex-row gap-2">
            <Controls workout={workout} state={state} look="buttons" />
          </View>
        )}
      </View>
      <View className={layout.isWide ? 'flex-1' : 'grow'}>
        {hasNotice && (
          <View className="gap-2 pb-2" style={layout.noticesStyle}>
            {notices}
          </View>
        )}
        <View
          className="grow"
          style={{ minHeight: layout.pictureMinHeight }}
          onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
        >
          {projection && state.camera === 'live' && (
            <PictureOverlay
              workout={workout}
              state={state}
              projection={projection}
              view={view}
              skeletonColor={metal.light}
            />
          )}
        </View>
      </View>
    </View>
  );

  return (
    <AlwaysDark>
      <StatusBar style="light" />
      <View
        className="flex-1 items-center justify-center overflow-hidden"
        onLayout={({ nativeEvent }) => setScreen(nativeEvent.layout)}
      >
        {access.allowed && !failure && (
          <View className="absolute overflow-hidden" style={previewInsets(size, view, degrees)}>
            <PoseCamera
              facing={facing}
              active={!paused}
              fit={projection?.fit ?? 'cover'}
              intervalMs={workout.frameIntervalMs}
              onPose={workout.onPose}
              onFailure={workout.onFailure}
              onRotation={setRotation}
            />
          </View>
        )}
        <View
          style={degrees ? { ...size, transform: [{ rotate: `${degrees}deg` }] } : StyleSheet.absoluteFill}
        >
          {interruption ? (
            <View className="flex-1 gap-2 bg-background" style={layout.margins}>
              <TopBar workout={workout} state={state} />
              {notices}
              {interruption}
            </View>
          ) : (
            running
          )}
        </View>
        <TapGuard key={`${paused} ${failure?.source} ${exerciseId}`} />
      </View>
    </AlwaysDark>
  );
}
