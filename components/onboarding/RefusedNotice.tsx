import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { openSettings } from '@/lib/services/settings';

/** What a refused permission costs, and the way to grant it after all. */
export function RefusedNotice(words: { title: string; message: string }) {
  return (
    <Notice tone="warning" {...words}>
      <Button label="Open Settings" variant="outline" onPress={() => void openSettings()} />
    </Notice>
  );
}
