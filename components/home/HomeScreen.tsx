import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { View } from 'react-native';

import { RankSummary } from '@/components/ladder/RankSummary';
import { LockStatus } from '@/components/lock/LockStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/lib/hooks/use-today';

import { JokerRow } from './JokerRow';
import { MissionCard } from './MissionCard';
import { Streak } from './Streak';

export function HomeScreen() {
  const today = useToday();
  const { mission, unlocked } = today;
  const label = mission.status === 'in_progress' ? 'Resume' : 'Start';
  return (
    <Screen
      inTabs
      title="Today"
      aside={<Streak today={today} />}
      footer={!unlocked && <Button label={label} onPress={() => router.push('/workout')} />}
    >
      <LockStatus />
      <MissionCard today={today} />
      <RankSummary />
      <Card>
        <JokerRow today={today} />
        <View className="border-t border-border" />
        <LinkRow
          icon={Dumbbell}
          label="Extra session"
          detail="Any exercise, outside the mission"
          onPress={() => router.push('/extra')}
        />
      </Card>
    </Screen>
  );
}
