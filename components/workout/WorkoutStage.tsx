import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PoseCamera } from '@/components/camera/PoseCamera';
import { project, turn, type Size } from '@/components/camera/projection';
import { Skeleton } from '@/components/camera/Skeleton';
import { useStallWatch } from '@/lib/hooks/use-stall-watch';
import { useWorkoutCamera } from '@/lib/hooks/use-workout-camera';
import { useMinutesLeft } from '@/lib/hooks/use-minutes-left';
import type { Workout } from '@/stores/workout';
import { useWorkoutPreferences } from '@/stores/workout-preferences';

import { CameraDenied } from './CameraDenied';
import { COACHING } from './coaching';
import { Failed, Paused } from './Interruptions';
import { LiveHud } from './LiveHud';
import { DayNotice, SaveFailure } from './Notices';
import { Shade } from './Shade';
import { TopBar } from './TopBar';
import { useAnnouncer } from './use-announcer';

const MARGIN = 16;

/** The camera, and over it everything else, turned upright by gravity. */
export function WorkoutStage({ workout, onLeave }: { workout: Workout; onLeave: () => void }) {
  const state = useStore(workout.store);
  const { picture, paused, failure, stage, hint } = state;
  const facing = useWorkoutPreferences((preferences) => preferences.facing);
  const access = useWorkoutCamera();
  const minutesLeft = useMinutesLeft();
  useAnnouncer(workout, access.allowed, minutesLeft);

  useStallWatch(workout, access.allowed && !paused && !failure);

  const [rotation, setRotation] = useState(0);
  // A failed camera no longer reports how the phone is held.
  const degrees = failure ? 0 : rotation;
  // Measured, because the skeleton must share the preview's size exactly.
  const [frame, setFrame] = useState<Size>(useWindowDimensions());
  const safeArea = useSafeAreaInsets();
  const { size, insets } = useMemo(
    () => turn({ width: frame.width, height: frame.height }, safeArea, degrees),
    [frame.width, frame.height, safeArea, degrees],
  );
  const along = COACHING[state.exerciseId].phone === 'upright' ? 'height' : 'width';
  const projection = useMemo(() => picture && project(picture, size, along), [picture, size, along]);
  const padding = {
    paddingTop: insets.top + MARGIN / 4,
    paddingBottom: Math.max(insets.bottom, MARGIN),
    paddingLeft: Math.max(insets.left, MARGIN),
    paddingRight: Math.max(insets.right, MARGIN),
  };
  const room = {
    width: size.width - padding.paddingLeft - padding.paddingRight,
    height: size.height - padding.paddingTop - padding.paddingBottom,
  };

  const interruption = access.refused ? (
    <CameraDenied canAsk={access.canAsk} onAsk={access.ask} />
  ) : failure ? (
    <Failed failure={failure} onRetry={workout.retryCamera} />
  ) : (
    paused && <Paused workout={workout} state={state} />
  );

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {access.allowed && !failure && (
        <PoseCamera
          facing={facing}
          active={!paused}
          fit={projection?.fit ?? 'cover'}
          intervalMs={state.frameIntervalMs}
          onPose={workout.onPose}
          onFailure={workout.onFailure}
          onRotation={setRotation}
        />
      )}
      <View
        className={interruption ? 'bg-background' : undefined}
        style={degrees ? { ...size, transform: [{ rotate: `${degrees}deg` }] } : StyleSheet.absoluteFill}
      >
        {!interruption && <Shade topInset={insets.top} />}
        {!interruption && projection && (
          <Skeleton
            onFrame={workout.onFrame}
            projection={projection}
            view={size}
            tone={stage === 'met' ? 'success' : hint && stage === 'counting' ? 'warning' : 'accent'}
          />
        )}

        <View className="flex-1 gap-2.5" style={padding}>
          <TopBar {...state} onLeave={onLeave} />
          <SaveFailure cause={state.saveError} onRetry={workout.retrySave} />
          <DayNotice newDay={state.newDay} minutesLeft={minutesLeft} />
          {interruption || <LiveHud workout={workout} state={state} room={room} />}
        </View>
      </View>
    </View>
  );
}
