import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { isMet } from '@/lib/rules/program';
import type { Workout, WorkoutDisplay } from '@/stores/workout';

interface Props {
  workout: Workout;
  state: WorkoutDisplay;
}

const OVER_CAMERA = 'grow basis-[120px] bg-card/80';

/** Finishes an extra session, or skips to the mission's next exercise if there is one. */
export function OnwardButton({ workout, state, className }: Props & { className?: string }) {
  const { target, targets, exerciseId } = state;
  if (target === null) {
    return (
      <Button label="Finish" icon={Check} variant="outline" className={className} onPress={workout.finish} />
    );
  }
  return (
    targets.some((other) => other.exerciseId !== exerciseId && !isMet(other)) && (
      <Button
        label="Skip"
        icon={SkipForward}
        variant="outline"
        className={className}
        onPress={workout.skip}
      />
    )
  );
}

export function Controls({ workout, state }: Props) {
  return (
    <View className="flex-row gap-3">
      <Button label="Pause" icon={Pause} variant="outline" className={OVER_CAMERA} onPress={workout.pause} />
      <OnwardButton workout={workout} state={state} className={OVER_CAMERA} />
    </View>
  );
}
