import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

/** A browser lets one tab at a time hold the database's files. */
const HELD_BY_ANOTHER_TAB = /NoModificationAllowedError|Access Handle|Invalid VFS state/i;

export function OpenFailure({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const inAnotherTab = HELD_BY_ANOTHER_TAB.test(error.message);
  return (
    <Screen
      title="Can't open your data"
      footer={!inAnotherTab && <Button label="Try again" onPress={onRetry} />}
    >
      <Notice
        tone="destructive"
        message={
          inAnotherTab
            ? 'The app is open in another tab. Close that tab, then reload this one.'
            : error.message
        }
      />
    </Screen>
  );
}
