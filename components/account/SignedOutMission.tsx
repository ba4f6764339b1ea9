import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { JokerRow } from '@/components/home/JokerRow';
import { lockTitle } from '@/components/home/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOwnerAddress } from '@/lib/hooks/use-account';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { isOpen } from '@/lib/rules/mission';
import type { Today } from '@/lib/rules/today';
import { readableAddress } from '@/types/input';

/** Signing out keeps the lock, so Welcome keeps the ways to unlock. */
export function SignedOutMission({ today }: { today: Today }) {
  const locksApps = useLocksApps();
  const address = useOwnerAddress();
  const isLocked = locksApps && !today.unlocked;
  const owner = address ? readableAddress(address) : 'the account that locked them';
  return (
    <Card
      title={lockTitle(today, locksApps)}
      aside={
        locksApps && <Icon of={isLocked ? Lock : LockOpen} color={isLocked ? 'accent' : 'success-ink'} />
      }
    >
      <Text variant="small" tone="muted">
        {isLocked
          ? `Today's mission still opens your apps. Until then, only ${owner} can sign in here.`
          : 'Your progress is saved on this phone, and syncs when you sign in again.'}
      </Text>
      {isOpen(today.mission) && (
        <>
          <Button label="Do today's mission" variant="outline" onPress={() => router.push('/workout')} />
          <JokerRow today={today} />
        </>
      )}
    </Card>
  );
}
