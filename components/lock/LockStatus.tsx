import { Notice } from '@/components/ui/Notice';
import { useShieldStatus } from '@/lib/hooks/use-shield';
import { useToday } from '@/lib/hooks/use-today';

import { BlockingNotice } from './BlockingNotice';
import { LockCard } from './LockCard';

/** The top of Home: where the lock stands, and anything that keeps it from working. */
export function LockStatus() {
  const { unlocked, provisional } = useToday();
  const status = useShieldStatus();
  return (
    <>
      {status?.permission !== 'unavailable' && <LockCard unlocked={unlocked} status={status} />}
      {status && <BlockingNotice status={status} />}
      {provisional && (
        <Notice
          tone="warning"
          title="Today's date is not confirmed"
          message="Your phone restarted offline. This mission still unlocks your apps; its XP arrives once you are online."
        />
      )}
    </>
  );
}
