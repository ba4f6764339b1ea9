import { router } from 'expo-router';

import { LockStatus } from '@/components/lock/LockStatus';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/lib/hooks/use-today';

import { MissionCard } from './MissionCard';

export function HomeScreen() {
  const { mission, unlocked } = useToday();
  const label = mission.status === 'in_progress' ? 'Resume' : 'Start';
  return (
    <Screen
      inTabs
      title="Today"
      footer={!unlocked && <Button label={label} onPress={() => router.push('/workout')} />}
    >
      <LockStatus />
      <MissionCard mission={mission} />
    </Screen>
  );
}
