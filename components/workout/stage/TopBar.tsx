import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';
import { useWorkoutPreferences } from '@/stores/workout-preferences';

import { FarText } from '../readout/FarText';

const OTHER_WAY = { front: 'back', back: 'front' } as const;

/** Also starts a camera that had failed. */
export function switchCamera(workout: Workout): void {
  useWorkoutPreferences.setState(({ facing }) => ({ facing: OTHER_WAY[facing] }));
  workout.restartCamera();
}

export const TOP_BAR_HEIGHT = 44;

export function TopBar({ workout, state }: { workout: Workout; state: WorkoutDisplay }) {
  const { exerciseId, targets } = state;
  const { muted, facing } = useWorkoutPreferences();
  return (
    <View>
      <View className="-mx-2.5 flex-row items-center">
        <IconButton label="Leave workout" icon={X} onPress={workout.leave} />
        <FarText role="heading" aria-level={1} size={19} className="flex-1">
          {EXERCISES[exerciseId].name}
        </FarText>
        <IconButton
          label={`Use the ${OTHER_WAY[facing]} camera`}
          icon={SwitchCamera}
          onPress={() => switchCamera(workout)}
        />
        <IconButton
          role="switch"
          aria-checked={muted}
          label="Mute"
          icon={muted ? VolumeX : Volume2}
          onPress={() => useWorkoutPreferences.setState({ muted: !muted })}
        />
      </View>
      <View className="flex-row gap-1.5">
        {targets.map(({ exerciseId: id, done, target }) => (
          <View key={id} className="flex-1 rounded-full border border-white/25">
            <ProgressBar label={EXERCISES[id].name} value={done} max={target} />
          </View>
        ))}
      </View>
    </View>
  );
}
