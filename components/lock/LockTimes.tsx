import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { effortSentence } from '@/components/home/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/use-today';
import { formatDeadline } from '@/lib/utils/format';

interface MomentProps {
  icon: ComponentProps<typeof Icon>['of'];
  title: string;
  detail: string;
}

function Moment({ icon, title, detail }: MomentProps) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Icon of={icon} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

/** When the apps open and when they lock again, with the way to the mission while they are locked. */
export function LockTimes() {
  const today = useToday();
  const orJoker = today.joker === 'available' ? ", or use this week's joker on Home" : '';
  return (
    <Card title={today.unlocked ? 'Your apps are open' : 'Your apps are locked'}>
      {/* Saving a first list puts this card where the Save button was. */}
      <TapGuard />
      {!today.unlocked && (
        <Moment
          icon={LockOpen}
          title="They open when today's mission is done"
          detail={`${effortSentence(today)}${orJoker}`}
        />
      )}
      <Moment
        icon={Lock}
        title={`They lock again at ${formatDeadline(today)}`}
        detail="Also when this app is closed"
      />
      {!today.unlocked && <Button label="Do today's mission" onPress={() => router.push('/workout')} />}
    </Card>
  );
}
