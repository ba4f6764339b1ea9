import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { NewAwards } from '@/components/ladder/NewAwards';
import { NewBests } from '@/components/ladder/NewBests';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { goBack, Screen } from '@/components/ui/Screen';
import { TapGuard } from '@/components/ui/TapGuard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/lib/hooks/use-today';
import { EXERCISES, unitOf } from '@/lib/rules/program/exercises';
import { isOpen } from '@/lib/rules/missions/mission';
import { formatClock } from '@/lib/utils/format';
import type { Workout } from '@/stores/workout';

import { SaveFailure } from '../stage/Notices';
import { ACTION } from '../stage/Panel';
import { RepReview } from './RepReview';

function Figure({ icon, value, label }: { icon: LucideIcon; value: string; label: string }) {
  return (
    <Card accessible className="grow basis-32 items-center gap-1">
      <Icon of={icon} size={28} />
      <Text variant="display">{value}</Text>
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </Card>
  );
}

/** How an extra session ends. */
export function SessionSummary({ workout }: { workout: Workout }) {
  const { challenges, mission } = useToday();
  const { saveError, newBests } = useStore(workout.store);
  const { exerciseId, count, durationSec, attempts, sets } = workout.report();
  const challenge = challenges.find((one) => one.joined && one.exerciseId === exerciseId);
  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button label="Keep going" variant="outline" className={ACTION} onPress={workout.resume} />
      <Button label="Done" className={ACTION} onPress={goBack} />
    </View>
  );
  return (
    <View className="flex-1">
      <Screen title="Session complete" footer={footer}>
        <SaveFailure advice={saveError} onRetry={workout.retrySave} />
        <NewBests bests={newBests} />
        <Text variant="heading">{EXERCISES[exerciseId].name}</Text>
        <View className="flex-row flex-wrap gap-4">
          <Figure icon={EXERCISE_ICONS[exerciseId]} value={String(count)} label={unitOf(exerciseId, count)} />
          <Figure icon={Clock} value={formatClock(Math.round(durationSec))} label="time, with rests" />
        </View>
        <NewAwards />
        <RepReview title="Sets" exerciseId={exerciseId} attempts={attempts} sets={sets} />
        {challenge && (
          <Card title="Weekly challenge">
            <ProgressBar label="Weekly challenge" value={challenge.progress} max={challenge.goal} />
            <Text variant="small" tone="muted">
              {Math.min(challenge.progress, challenge.goal)} of {challenge.goal}{' '}
              {unitOf(exerciseId, challenge.goal)}
            </Text>
          </Card>
        )}
        <Text variant="small" tone="muted">
          Extra sessions count toward your charts, badges and joined challenges.
          {isOpen(mission) && " Today's mission is still waiting."}
        </Text>
      </Screen>
      <TapGuard />
    </View>
  );
}
