import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { isMet } from '@/lib/rules/program/program';
import { skipTarget } from '@/lib/services/workout/reducer';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';

import { FarText } from './FarText';
import { CONTROL_WIDTH } from '../stage/layout';

interface Action {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export const pauseAction = (workout: Workout): Action => ({
  label: 'Pause',
  icon: Pause,
  onPress: workout.pause,
});

/** Finishes an extra session, gives up a trial, or goes to the mission's next exercise if there is one. */
export function onwardAction(workout: Workout, state: WorkoutDisplay): Action | undefined {
  if (state.kind === 'extra') return { label: 'Finish', icon: Check, onPress: workout.leave };
  if (state.kind === 'trial') return { label: 'Skip', icon: SkipForward, onPress: workout.leave };
  if (state.stage !== 'met')
    return skipTarget(state) && { label: 'Skip', icon: SkipForward, onPress: workout.skip };
  return { label: state.targets.every(isMet) ? 'Finish' : 'Next', icon: Check, onPress: workout.stop };
}

const SIZE = { width: CONTROL_WIDTH, height: CONTROL_WIDTH };

/** A button in a corner of the picture. Without an action it only keeps its place. */
export function Control({ action }: { action: Action | undefined }) {
  if (!action) return <View style={SIZE} />;
  return (
    <Pressable
      role="button"
      className="items-center justify-center gap-1 rounded-2xl border border-white/20 bg-muted/80 active:opacity-60"
      style={SIZE}
      onPress={action.onPress}
    >
      <Icon of={action.icon} color="foreground" size={24} />
      <FarText size={13} className="font-semibold">
        {action.label}
      </FarText>
    </Pressable>
  );
}
