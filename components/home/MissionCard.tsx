import { View } from 'react-native';

import { formatXp } from '@/lib/utils/format';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { EXERCISES, unitOf } from '@/lib/rules/exercises';
import type { Today } from '@/lib/rules/today';

import { adjustmentSentence } from './wording';

function Reward({ today: { mission, provisional, reward } }: { today: Today }) {
  if (mission.status === 'joker') return <Tag tone="muted" label="Joker day, no XP" />;
  if (mission.status !== 'completed') return <Tag label={`+${formatXp(reward.amount)}`} />;
  if (provisional) return <Tag tone="warning" label={`Done, ${formatXp(reward.amount)} waiting`} />;
  return (
    <Tag tone="success" label={mission.xpEarned > 0 ? `Done, +${formatXp(mission.xpEarned)}` : 'Done'} />
  );
}

export function MissionCard({ today }: { today: Today }) {
  const adjustment = adjustmentSentence(today);
  return (
    <Card title="Today's mission" aside={<Reward today={today} />}>
      {today.mission.targets.map(({ exerciseId, target, done }) => (
        <View key={exerciseId} className="gap-2">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Icon of={EXERCISE_ICONS[exerciseId]} />
            <Text variant="label" className="shrink grow">
              {EXERCISES[exerciseId].name}
            </Text>
            <Text variant="small" tone="muted" className="tabular-nums">
              {done} / {target} {unitOf(exerciseId, target)}
            </Text>
          </View>
          <ProgressBar label={EXERCISES[exerciseId].name} value={done} max={target} />
        </View>
      ))}
      {adjustment !== null && (
        <Text variant="small" tone="muted" className="mt-1">
          {adjustment}
        </Text>
      )}
    </Card>
  );
}
