import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { openSettings } from '@/lib/services/settings';

/** Shown once the permission has been refused. */
export function ScreenTimeHelp() {
  return (
    <Notice
      tone="warning"
      title="Screen Time access is off"
      message="Nothing is blocked until you allow it. Try again here, or open Settings, then Screen Time, and turn on Workout Blocker."
    >
      <Button label="Open Settings" variant="outline" onPress={() => void openSettings()} />
    </Notice>
  );
}
