import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { unitOf } from '@/lib/rules/exercises';
import type { CameraFailure } from '@/lib/services/camera/camera';
import { openSettings } from '@/lib/services/settings';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';

import { FAILURES } from './coaching';
import { OnwardButton } from './Controls';
import { FormGuide } from './Demonstration';
import { ACTION, Panel } from './Panel';
import { SoundCard } from './SoundCard';
import { switchCamera } from './TopBar';

interface PausedProps {
  workout: Workout;
  state: WorkoutDisplay;
  withGentleForms: boolean;
}

export function Paused({ workout, state, withGentleForms }: PausedProps) {
  const { exerciseId, count, target } = state;
  const done = `${count}${target === null ? '' : ` of ${target}`} ${unitOf(exerciseId, target ?? count)}`;
  const actions = (
    <>
      <Button label="Resume" icon={Play} className={ACTION} onPress={workout.resume} />
      <OnwardButton workout={workout} state={state} className={ACTION} />
    </>
  );
  return (
    <Panel icon={Pause} title="Paused" message={`${done} done. The camera is off.`} actions={actions}>
      <SoundCard />
      <Card>
        <FormGuide exerciseId={exerciseId} withGentleForms={withGentleForms} />
      </Card>
    </Panel>
  );
}

export function Failed({
  workout,
  failure: { source, cause },
}: {
  workout: Workout;
  failure: CameraFailure;
}) {
  const { title, advice } = FAILURES[source];
  const actions =
    source === 'unsupported' ? (
      <Button label="Leave" className={ACTION} onPress={workout.leave} />
    ) : (
      <>
        <Button label="Try again" className={ACTION} onPress={workout.restartCamera} />
        {source === 'camera' && (
          <Button
            label="Switch cameras"
            variant="outline"
            className={ACTION}
            onPress={() => switchCamera(workout)}
          />
        )}
      </>
    );
  return (
    <Panel icon={CameraOff} title={title} message={advice} actions={actions}>
      <Text role="alert" variant="small" tone="muted" className="text-center">
        {cause}
      </Text>
    </Panel>
  );
}

export function CameraDenied({ canAsk, onAsk }: { canAsk: boolean; onAsk: () => void }) {
  const actions = (
    <>
      <Button label="Open Settings" className={ACTION} onPress={() => void openSettings()} />
      {canAsk && <Button label="Ask again" variant="outline" className={ACTION} onPress={onAsk} />}
    </>
  );
  return (
    <Panel
      icon={Camera}
      title="Camera access is off"
      message="Only the camera can count your reps. Its pictures stay on this phone and are never saved. Open Settings and turn on Camera."
      actions={actions}
    />
  );
}
