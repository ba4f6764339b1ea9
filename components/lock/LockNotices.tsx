import { Notice } from '@/components/ui/Notice';
import { useCanBlock } from '@/lib/hooks/use-can-block';
import { useShieldStatus } from '@/lib/hooks/use-shield';

import { BlockingNotice } from './BlockingNotice';

/** On Home: anything that keeps the lock from working as usual. */
export function LockNotices({ provisional }: { provisional: boolean }) {
  const status = useShieldStatus();
  const canBlock = useCanBlock();
  return (
    <>
      {status && canBlock && <BlockingNotice status={status} />}
      {provisional && (
        <Notice
          tone="warning"
          title="Today's date is not confirmed"
          message={`Your phone restarted offline. This mission still ${canBlock ? 'unlocks your apps' : 'counts'}; its XP arrives once you are online.`}
        />
      )}
    </>
  );
}
