import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { RankSummary } from '@/components/ladder/RankSummary';
import { LockNotices } from '@/components/lock/LockNotices';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Demonstration } from '@/components/workout/lesson/Demonstration';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import { useMinutesLeft } from '@/lib/hooks/use-minutes-left';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { Today } from '@/lib/rules/today';
import type { ExerciseId } from '@/types/exercise';

import { EveningCard } from './EveningCard';
import { Hero } from './Hero';
import { JokerStatus } from './JokerRow';
import { LostStreakCard } from './LostStreakCard';
import { MissionCard } from './MissionCard';
import { ReminderOffer } from './ReminderOffer';
import { Streak } from './Streak';
import { useJokerQuestion } from './use-joker-question';
import { WeekReviewCard } from './WeekReviewCard';

/** From 20:00. */
const EVENING_MIN = 4 * 60;

const Home = memo(function Home({ today, minutesLeft }: { today: Today; minutesLeft: number | null }) {
  const [shown, setShown] = useState<ExerciseId | null>(null);
  const jokerQuestion = useJokerQuestion(today);
  const joker = <JokerStatus joker={today.joker} onUse={jokerQuestion.ask} />;
  const eveningHasJoker = minutesLeft !== null && today.joker === 'available';
  return (
    <Screen inTabs title="Today" aside={<Streak today={today} />}>
      <Hero today={today} onExercise={setShown} />
      {minutesLeft !== null && (
        <EveningCard today={today} minutesLeft={minutesLeft}>
          {eveningHasJoker && joker}
        </EveningCard>
      )}
      <LockNotices today={today} />
      <LostStreakCard today={today} />
      <MissionCard today={today} onExercise={setShown} />
      <ReminderOffer today={today} />
      <WeekReviewCard today={today} />
      <RankSummary today={today} />
      <Card>
        {!eveningHasJoker && <View className="border-b border-border pb-3">{joker}</View>}
        <LinkRow
          icon={Dumbbell}
          label="Extra session"
          detail="Any exercise, outside the mission"
          onPress={() => router.push('/extra')}
        />
      </Card>
      {jokerQuestion.dialog}
      {shown && (
        <Sheet title={EXERCISES[shown].name} onClose={() => setShown(null)}>
          <Demonstration exerciseId={shown} />
        </Sheet>
      )}
    </Screen>
  );
});

export function HomeScreen() {
  return <Home today={useTodayInView()} minutesLeft={useMinutesLeft(EVENING_MIN)} />;
}
