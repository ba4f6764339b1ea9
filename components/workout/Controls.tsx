import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { Button } from '@/components/ui/Button';
import { skipTarget } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';

interface Props {
  workout: Workout;
  state: WorkoutDisplay;
  className: string;
}

/** Finishes an extra session, gives up a trial, or skips to the mission's next exercise if there is one. */
export function OnwardButton({ workout, state, className }: Props) {
  const look = { variant: 'outline', className } as const;
  if (state.kind === 'extra') return <Button label="Finish" icon={Check} onPress={workout.leave} {...look} />;
  if (state.kind === 'trial')
    return <Button label="Skip" icon={SkipForward} onPress={workout.leave} {...look} />;
  return skipTarget(state) && <Button label="Skip" icon={SkipForward} onPress={workout.skip} {...look} />;
}

export function Controls(props: Props) {
  return (
    <>
      <Button
        label="Pause"
        icon={Pause}
        variant="outline"
        className={props.className}
        onPress={props.workout.pause}
      />
      <OnwardButton {...props} />
    </>
  );
}
