import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** Signing out keeps the lock, so Welcome keeps the way to unlock. */
export function SignedOutMission({ unlocked }: { unlocked: boolean }) {
  return (
    <Card
      title={unlocked ? 'Unlocked until midnight' : 'Locked'}
      aside={<Icon of={unlocked ? LockOpen : Lock} color={unlocked ? 'success-ink' : 'accent'} />}
    >
      <Text variant="small" tone="muted">
        {unlocked
          ? 'Your progress is saved on this phone, and syncs when you sign in again.'
          : "Your apps stay locked while you're signed out. Today's mission still opens them."}
      </Text>
      {!unlocked && (
        <Button label="Do today's mission" variant="outline" onPress={() => router.push('/workout')} />
      )}
    </Card>
  );
}
