import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { EXERCISES } from '@/lib/rules/exercises';
import type { WorkoutDisplay } from '@/stores/workout';
import { useWorkoutPreferences } from '@/stores/workout-preferences';

import { FarText } from './FarText';

interface Props extends Pick<WorkoutDisplay, 'exerciseId' | 'targets'> {
  onLeave: () => void;
}

export function TopBar({ exerciseId, targets, onLeave }: Props) {
  const { muted, facing } = useWorkoutPreferences();
  const otherWay = facing === 'front' ? 'back' : 'front';
  return (
    <View className="gap-1">
      <View className="-mx-2.5 flex-row items-center">
        <IconButton label="Leave workout" icon={X} onPress={onLeave} />
        <FarText role="heading" aria-level={1} size={22} className="flex-1">
          {EXERCISES[exerciseId].name}
        </FarText>
        <IconButton
          label={`Use the ${otherWay} camera`}
          icon={SwitchCamera}
          onPress={() => useWorkoutPreferences.setState({ facing: otherWay })}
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
          <View key={id} className="flex-1">
            <ProgressBar label={EXERCISES[id].name} value={done} max={target} />
          </View>
        ))}
      </View>
    </View>
  );
}
