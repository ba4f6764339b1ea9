import { router } from 'expo-router';
import { View } from 'react-native';

import { amountOf } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { availableExercises, EXERCISES } from '@/lib/rules/program/exercises';
import { tomorrowOf } from '@/lib/rules/program/outlook';
import { targetOf } from '@/lib/rules/program/program';
import { programExercises, type Tailoring } from '@/lib/rules/program/rotation';
import type { Today } from '@/lib/rules/today';
import type { ExerciseId } from '@/types/exercise';

/** Each exercise's target today, and tomorrow's where an edit or Monday changes it. */
export function TargetsCard({ today }: { today: Today }) {
  const { isPro, mission, assumedStats } = today;
  const tomorrow = tomorrowOf(today);
  const amountAt = (id: ExerciseId, difficulty: number, { ageYears, excludedExercises = [] }: Tailoring) =>
    programExercises(excludedExercises, isPro).includes(id)
      ? amountOf(id, targetOf(id, difficulty, ageYears))
      : null;

  return (
    <Card title="Your targets">
      <View className="-my-1 gap-1.5">
        {availableExercises(isPro).map((id) => {
          const amount = amountAt(id, mission.difficulty, assumedStats.profile);
          const next = amountAt(id, tomorrow.difficulty, tomorrow.profile);
          return (
            <LinkRow
              key={id}
              icon={EXERCISE_ICONS[id]}
              iconSize={32}
              label={EXERCISES[id].name}
              detail={next === amount ? undefined : `${next ?? 'Left out'} tomorrow`}
              aside={
                amount === null ? (
                  <Tag tone="muted" label="Left out" />
                ) : (
                  <Text variant="small" className="font-semibold tabular-nums">
                    {amount}
                  </Text>
                )
              }
              onPress={() => router.navigate(`/exercise/${id}`)}
            />
          );
        })}
      </View>
    </Card>
  );
}
