import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { EXERCISES, unitOf } from '@/lib/rules/exercises';
import type { Mission } from '@/types/records';

export function MissionCard({ mission }: { mission: Mission }) {
  return (
    <Card title="Today's mission">
      {mission.targets.map(({ exerciseId, target, done }) => (
        <View key={exerciseId} className="gap-2">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Icon of={EXERCISE_ICONS[exerciseId]} />
            <Text variant="label" className="shrink grow">
              {EXERCISES[exerciseId].name}
            </Text>
            <Text variant="small" tone="subtle" className="tabular-nums">
              {done} / {target} {unitOf(exerciseId, target)}
            </Text>
          </View>
          <ProgressBar label={EXERCISES[exerciseId].name} value={done} max={target} />
        </View>
      ))}
    </Card>
  );
}
