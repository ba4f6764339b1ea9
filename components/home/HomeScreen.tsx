import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { RankSummary } from '@/components/ladder/RankSummary';
import { dateText } from '@/components/ladder/wording';
import { LockStatus } from '@/components/lock/LockStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/use-today';

import { JokerRow } from './JokerRow';
import { MissionCard } from './MissionCard';
import { StatusRow } from './StatusRow';
import { streakSentence, streakTitle } from './wording';

export function HomeScreen() {
  const today = useToday();
  const { mission, unlocked } = today;
  const streak = today.progress.currentStreak;
  const label = mission.status === 'in_progress' ? 'Resume' : 'Start';
  return (
    <Screen
      inTabs
      title="Today"
      aside={
        <Text variant="small" tone="subtle">
          {dateText(mission.date, 'EEEE d MMM')}
        </Text>
      }
      footer={!unlocked && <Button label={label} onPress={() => router.push('/workout')} />}
    >
      <LockStatus />
      <MissionCard today={today} />
      <RankSummary />
      <Card>
        <StatusRow
          icon={Flame}
          color={streak > 0 ? 'warning' : 'subtle'}
          title={streakTitle(streak)}
          detail={streakSentence(today)}
        />
        <View className="border-y border-border py-3">
          <JokerRow today={today} />
        </View>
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
