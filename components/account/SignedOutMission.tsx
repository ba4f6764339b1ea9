import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { JokerRow } from '@/components/home/JokerRow';
import { lockTitle } from '@/components/home/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOwnerAddress } from '@/lib/hooks/use-auth';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { useShieldStatus } from '@/lib/hooks/use-shield';
import { isOpen } from '@/lib/rules/missions/mission';
import type { Today } from '@/lib/rules/today';
import { readableAddress } from '@/types/input';

/**
 * Signing out keeps the lock, so Welcome keeps the ways to unlock. A phone whose data was set aside has apps
 * but no `today`, and signing in is then the way.
 */
export function SignedOutMission({ today }: { today: Today | null }) {
  const locksApps = useLocksApps();
  const blocking = useShieldStatus()?.blocking;
  const address = useOwnerAddress();
  const isLocked = today ? locksApps && !today.unlocked : blocking;
  const owner = address ? readableAddress(address) : 'the account that locked them';
  const wayIn = today
    ? `Today's mission still opens your apps. Until then, only ${owner} can sign in here.`
    : `To open your apps, sign in as ${owner} and do today's mission.`;
  return (
    <Card
      title={today ? lockTitle(today, locksApps) : isLocked ? 'Locked' : 'Unlocked for today'}
      aside={
        locksApps && <Icon of={isLocked ? Lock : LockOpen} color={isLocked ? 'accent' : 'success-ink'} />
      }
    >
      <Text variant="small" tone="muted">
        {isLocked ? wayIn : 'Your progress is saved on this phone, and syncs when you sign in again.'}
      </Text>
      {today && isOpen(today.mission) && (
        <>
          <Button label="Do today's mission" variant="outline" onPress={() => router.push('/workout')} />
          <JokerRow today={today} />
        </>
      )}
    </Card>
  );
}
