import Camera from 'lucide-react-native/icons/camera';

import { Button } from '@/components/ui/Button';
import { openSettings } from '@/lib/services/settings';

import { Panel } from './Panel';

export function CameraDenied({ canAsk, onAsk }: { canAsk: boolean; onAsk: () => void }) {
  return (
    <Panel
      icon={Camera}
      title="Camera access is off"
      message="Only the camera can count your reps. Its pictures stay on this phone and are never saved. Open Settings and turn on Camera."
    >
      <Button label="Open Settings" onPress={() => void openSettings()} />
      {canAsk && <Button label="Ask again" variant="outline" onPress={onAsk} />}
    </Panel>
  );
}
