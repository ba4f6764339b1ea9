import Camera from 'lucide-react-native/icons/camera';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';

import { Button } from '@/components/ui/Button';
import { Failure, Notice } from '@/components/ui/Notice';
import { useCameraAccess } from '@/lib/hooks/use-camera-access';
import { openSettings } from '@/lib/services/settings';

import { Explanation } from './Explanation';
import { PermissionButtons } from './PermissionButtons';
import { Step, type Place } from './Step';

const POINTS = [
  { icon: PersonStanding, text: 'It follows your joints and counts each rep for you.' },
  { icon: ShieldCheck, text: 'Pictures stay on this phone and are never saved.' },
  { icon: Timer, text: 'It is on only during a workout.' },
];

export function CameraStep({ place }: { place: Place }) {
  const { granted, refused, canAsk, request } = useCameraAccess();
  const buttons = (
    <PermissionButtons
      label="Allow camera"
      settled={!canAsk}
      busy={request.isPending}
      onAsk={() => request.mutate(undefined, { onSuccess: (answer) => answer.granted && place.onNext() })}
      onNext={place.onNext}
    />
  );
  return (
    <Step place={place} title="Camera" footer={buttons}>
      {refused && (
        <Notice
          tone="warning"
          title="Camera access is off"
          message="Without it no rep can be counted, so no mission can be finished. Open Settings and turn on Camera."
        >
          <Button label="Open Settings" variant="outline" onPress={() => void openSettings()} />
        </Notice>
      )}
      <Failure error={request.error} />
      <Explanation icon={Camera} headline="The camera does the counting" points={POINTS} />
      {granted && <Notice tone="success" message="Camera access is on." />}
    </Step>
  );
}
