import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Shield from 'lucide-react-native/icons/shield';

import { AccountCard } from '@/components/account/AccountCard';
import { RankSummary } from '@/components/ladder/RankSummary';
import { RestoreButton } from '@/components/paywall/RestoreButton';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { SoundCard } from '@/components/workout/SoundCard';
import { useCanBlock } from '@/lib/hooks/use-can-block';
import { useToday } from '@/lib/hooks/use-today';

import { ExercisesCard } from './ExercisesCard';
import { ProgramCard } from './ProgramCard';
import { ReminderCard } from './ReminderCard';

export function ProfileScreen() {
  const { isPro } = useToday();
  const canBlock = useCanBlock();
  return (
    <Screen title="Profile" inTabs>
      <RankSummary />
      {canBlock && (
        <Card>
          <LinkRow
            icon={Shield}
            label="Blocked apps"
            detail="What stays locked until you train"
            onPress={() => router.push('/blocked-apps')}
          />
        </Card>
      )}
      <ReminderCard />
      <SoundCard />
      <ProgramCard />
      <ExercisesCard />
      <Card title="Subscription">
        <LinkRow
          icon={Crown}
          label={isPro ? 'Pro plan' : 'Free plan'}
          detail={isPro ? 'All nine exercises and weekly challenges' : 'Four exercises. See what Pro adds'}
          onPress={() => router.push('/paywall')}
        />
        <RestoreButton />
      </Card>
      <AccountCard />
    </Screen>
  );
}
