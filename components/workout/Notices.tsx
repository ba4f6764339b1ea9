import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import { midnightWarning, NEW_DAY } from './coaching';

export function SaveFailure({ cause, onRetry }: { cause: string | null; onRetry: () => void }) {
  if (cause === null) return null;
  return (
    <Notice
      tone="danger"
      title="Not saved yet"
      message={`${cause} Your reps are kept, and saving is tried again.`}
    >
      <Button label="Save now" variant="outline" onPress={onRetry} />
    </Notice>
  );
}

export function DayNotice({ newDay, minutesLeft }: { newDay: boolean; minutesLeft: number | null }) {
  if (newDay) return <Notice message={NEW_DAY} />;
  return minutesLeft !== null && <Notice tone="warning" message={midnightWarning(minutesLeft)} />;
}
