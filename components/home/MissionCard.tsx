import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { amountOf } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { Today } from '@/lib/rules/today';
import type { ExerciseId } from '@/types/exercise';

import { ProgramRow } from './ProgramRow';
import { rewardTag } from './wording';

export function MissionCard({ today, onExercise }: { today: Today; onExercise: (id: ExerciseId) => void }) {
  return (
    <Card title="Today's mission" aside={<Tag {...rewardTag(today)} />} className="gap-2">
      {today.mission.targets.map(({ exerciseId, target, done }) => {
        const { name } = EXERCISES[exerciseId];
        return (
          <View key={exerciseId} className="min-h-12 flex-row items-center gap-3">
            <Icon of={EXERCISE_ICONS[exerciseId]} size={32} />
            <View className="flex-1 gap-1.5">
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                <Text variant="label" className="shrink">
                  {name}
                </Text>
                <Text variant="small" tone="muted" className="tabular-nums">
                  {done} / {amountOf(exerciseId, target)}
                </Text>
              </View>
              <ProgressBar label={name} value={done} max={target} />
            </View>
            <View className="-mx-1">
              <Icon of={ChevronRight} size={18} color="muted-foreground" />
            </View>
            {/* Over the row rather than around it, since a button hides its progress bar from screen readers. */}
            <Pressable
              role="button"
              aria-label={`How to do it: ${name}`}
              onPress={() => onExercise(exerciseId)}
              className="absolute inset-0 active:bg-card/50"
            />
          </View>
        );
      })}
      <View className="-mb-1 mt-2 border-t border-border pl-1 pt-3">
        <ProgramRow today={today} />
      </View>
    </Card>
  );
}
