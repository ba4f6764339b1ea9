import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CameraFailure } from '@/lib/services/camera/camera';
import { openSettings } from '@/lib/services/settings';
import type { WorkoutDisplay } from '@/lib/services/workout/state';
import type { Workout } from '@/stores/workout';

import { countText, FAILURES, OTHER_VIEWS } from '../coach/coaching';
import { onwardAction } from '../readout/Controls';
import { FormGuide } from '../lesson/Demonstration';
import { ACTION, Panel } from './Panel';
import { SoundCard } from '../coach/SoundCard';
import { switchCamera } from './TopBar';

export function Paused({ workout, state }: { workout: Workout; state: WorkoutDisplay }) {
  const { exerciseId } = state;
  const onward = onwardAction(workout, state);
  const actions = (
    <>
      {onward && <Button {...onward} variant="outline" className={ACTION} />}
      <Button label="Resume" icon={Play} className={ACTION} onPress={workout.resume} />
    </>
  );
  return (
    <Panel
      icon={Pause}
      title="Paused"
      message={`${countText(state)} done. The camera is off.`}
      actions={actions}
    >
      <Card>
        <FormGuide exerciseId={exerciseId} withGentleForms />
        <Text variant="small" tone="muted">
          Not counting? {OTHER_VIEWS[exerciseId]}
        </Text>
      </Card>
      <SoundCard />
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

const WHY_THE_CAMERA =
  'Only the camera can count your reps. Its pictures stay on this phone and are never saved.';

export function CameraRequest({ onAsk }: { onAsk: () => void }) {
  const actions = <Button label="Continue" className={ACTION} onPress={onAsk} />;
  return <Panel icon={Camera} title="Camera" message={WHY_THE_CAMERA} actions={actions} />;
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
      icon={CameraOff}
      title="Camera access is off"
      message={`${WHY_THE_CAMERA} Open Settings and turn on Camera.`}
      actions={actions}
    />
  );
}
