import { router } from 'expo-router';
import { View } from 'react-native';

import { openExercise } from '@/components/extra/open-exercise';
import { amountOf, challengePayment } from '@/components/ladder/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { Failure } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useJoinChallenge } from '@/lib/hooks/use-today';
import type { Challenge } from '@/lib/rules/ladder/challenges';
import { EXERCISES } from '@/lib/rules/program/exercises';
import { formatNumber } from '@/lib/utils/format';

interface Props {
  challenge: Challenge;
  isPro: boolean;
}

export function ChallengeCard({ challenge, isPro }: Props) {
  const { exerciseId, goal, progress, rewardXp, joined, paid } = challenge;
  const { name } = EXERCISES[exerciseId];
  const amount = amountOf(exerciseId, goal);
  return (
    <Card
      role="group"
      aria-label={`${name} challenge`}
      title={name}
      aside={<Tag label={`+${rewardXp} XP`} tone={paid ? 'success' : 'accent'} />}
    >
      <View className="flex-row items-center gap-3">
        <Icon of={EXERCISE_ICONS[exerciseId]} size={32} />
        <Text className="flex-1 tabular-nums">
          {joined ? `${formatNumber(progress)} of ${amount}` : `${amount} by Sunday night`}
        </Text>
      </View>
      {joined && <ProgressBar label={`${name} challenge`} value={progress} max={goal} />}
      <NextStep challenge={challenge} isPro={isPro} />
    </Card>
  );
}

function NextStep({ challenge, isPro }: Props) {
  const { id, exerciseId, rewardXp, progress, joined, completedOn, paid } = challenge;
  const { name } = EXERCISES[exerciseId];
  const join = useJoinChallenge();

  if (completedOn) {
    return (
      <Text variant="small" tone="success" className="font-medium">
        Completed. {challengePayment(rewardXp, paid)}
      </Text>
    );
  }
  if (!joined) {
    return (
      <>
        {isPro && progress > 0 && (
          <Text variant="small" tone="muted">
            Join today, and you start with the {amountOf(exerciseId, progress)} you have already done.
          </Text>
        )}
        <Failure error={join.error} />
        <Button
          label="Join"
          aria-label={`Join ${name}`}
          variant="outline"
          busy={join.isPending}
          onPress={() => (isPro ? join.mutate(id) : router.push('/paywall'))}
        />
      </>
    );
  }
  return isPro ? (
    <Button
      label="Train now"
      aria-label={`Train now: ${name}`}
      variant="outline"
      onPress={() => openExercise(exerciseId, isPro)}
    />
  ) : (
    <Text variant="small" tone="warning" className="font-medium">
      Paused without Pro. Your progress is kept until Sunday night.
    </Text>
  );
}
