import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { memo } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import type { Today } from '@/lib/rules/today';
import { daysBetween, mondayOf } from '@/lib/rules/time/dates';

import { ChallengeCard } from './ChallengeCard';

const Challenges = memo(function Challenges({ today }: { today: Today }) {
  const { challenges, isPro, mission, provisional } = today;
  const daysLeft = 7 - daysBetween(mondayOf(mission.date), mission.date);
  return (
    <Screen
      title="Challenges"
      inTabs
      aside={
        !provisional && <Tag tone="muted" label={daysLeft === 1 ? 'Last day' : `${daysLeft} days left`} />
      }
    >
      <Text tone="muted">
        Three new ones every Monday. Missions and extra sessions count from the day you join.
      </Text>
      {provisional && (
        <Notice
          tone="warning"
          message="Today's date is not confirmed yet. Connect to the internet once to bring your challenges up to date."
        />
      )}
      {!isPro && (
        <Notice message="Weekly challenges are part of Pro.">
          <Button label="See Pro" onPress={() => router.push('/paywall')} />
        </Notice>
      )}
      {challenges.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} isPro={isPro} />
      ))}
      <Card>
        <LinkRow
          icon={Dumbbell}
          label="Extra session"
          detail="Any exercise, for as long as you like"
          onPress={() => router.push('/extra')}
        />
      </Card>
    </Screen>
  );
});

export function ChallengesScreen() {
  return <Challenges today={useTodayInView()} />;
}
