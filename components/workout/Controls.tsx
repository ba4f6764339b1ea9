import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { skipTarget } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';

interface Props {
  workout: Workout;
  state: WorkoutDisplay;
}

/** Finishes an extra session, gives up a trial, or skips to the mission's next exercise if there is one. */
function onwardAction({ workout, state }: Props) {
  if (state.kind === 'extra') return { label: 'Finish', icon: Check, onPress: workout.leave };
  if (state.kind === 'trial') return { label: 'Skip', icon: SkipForward, onPress: workout.leave };
  return skipTarget(state) && { label: 'Skip', icon: SkipForward, onPress: workout.skip };
}

export function OnwardButton({ className, ...props }: Props & { className: string }) {
  const action = onwardAction(props);
  return action && <Button {...action} variant="outline" className={className} />;
}

/** Pause and the way on: with words where they have a row of their own, and as icons in the top bar. */
export function Controls({ look, ...props }: Props & { look: 'buttons' | 'icons' }) {
  const pause = { label: 'Pause', icon: Pause, onPress: props.workout.pause };
  return [onwardAction(props), pause].map(
    (action) =>
      action &&
      (look === 'icons' ? (
        <IconButton key={action.label} {...action} color="accent-ink" />
      ) : (
        <Button key={action.label} {...action} variant="outline" className="flex-1 px-1" />
      )),
  );
}
