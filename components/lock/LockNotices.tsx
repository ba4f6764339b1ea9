import { Notice } from '@/components/ui/Notice';
import { useCanBlock } from '@/lib/hooks/use-can-block';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { useShieldStatus } from '@/lib/hooks/use-shield';
import type { Today } from '@/lib/rules/today';

import { BlockingNotice } from './BlockingNotice';

function meanwhile({ mission, unlocked }: Today, locksApps: boolean): string {
  if (mission.status === 'joker') return 'Your joker still counts.';
  if (mission.status === 'completed') return 'Your mission counts, and its XP arrives with the answer.';
  return `This mission still ${locksApps && !unlocked ? 'unlocks your apps' : 'counts'}, and its XP arrives with the answer.`;
}

/** On Home: anything that keeps the lock from working as usual. */
export function LockNotices({ today }: { today: Today }) {
  const status = useShieldStatus();
  const canBlock = useCanBlock();
  const locksApps = useLocksApps();
  return (
    <>
      {status && canBlock && <BlockingNotice status={status} />}
      {today.provisional && (
        <Notice
          tone="warning"
          title="Today's date is not confirmed"
          message={`The server has not answered yet. ${meanwhile(today, locksApps)}`}
        />
      )}
    </>
  );
}
