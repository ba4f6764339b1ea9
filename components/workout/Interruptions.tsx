import CameraOff from 'lucide-react-native/icons/camera-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { unitOf } from '@/lib/rules/exercises';
import type { CameraFailure } from '@/lib/services/camera/camera';
import type { Workout, WorkoutDisplay } from '@/stores/workout';

import { OnwardButton } from './Controls';
import { Panel } from './Panel';
import { SetupCard } from './SetupCard';

export function Paused({ workout, state }: { workout: Workout; state: WorkoutDisplay }) {
  const { exerciseId, count, target } = state;
  const done = `${count}${target === null ? '' : ` of ${target}`} ${unitOf(exerciseId, target ?? count)}`;
  return (
    <Panel icon={Pause} title="Paused" message={`${done} done. The camera is off.`}>
      <Button label="Resume" icon={Play} onPress={workout.resume} />
      <OnwardButton workout={workout} state={state} />
      {count !== target && <SetupCard {...state} />}
    </Panel>
  );
}

const FAILURES = {
  camera: { title: 'The camera stopped', advice: 'Close any other app that is using it, or switch cameras.' },
  model: { title: 'Body tracking failed', advice: 'If it fails again, restart the app.' },
  unsupported: {
    title: "This phone can't count reps",
    advice:
      "Its graphics chip can't prepare the camera's pictures. A system update may help; otherwise sign in on another phone.",
  },
};

export function Failed({ failure, onRetry }: { failure: CameraFailure; onRetry: () => void }) {
  const { title, advice } = FAILURES[failure.source];
  return (
    <Panel icon={CameraOff} title={title} message={`Your reps so far are kept. ${advice}`}>
      <Notice tone="destructive" message={failure.cause} />
      <Button label="Try again" onPress={onRetry} />
    </Panel>
  );
}
