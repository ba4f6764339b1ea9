import { amountOf } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { targetOf } from '@/lib/rules/program';
import type { Today } from '@/lib/rules/today';
import type { ExerciseId } from '@/types/exercise';

import { absenceSentence } from './wording';

export function TargetCard({ exerciseId, today }: { exerciseId: ExerciseId; today: Today }) {
  const { difficulty, profile } = today.assumedStats;
  const asked = today.mission.targets.find((target) => target.exerciseId === exerciseId);
  const amount = amountOf(exerciseId, asked?.target ?? targetOf(exerciseId, difficulty, profile.ageYears));
  return (
    <Card
      title="Today's target"
      className="gap-2"
      aside={
        <Text className="font-semibold tabular-nums">{asked ? `${asked.done} / ${amount}` : amount}</Text>
      }
    >
      {asked ? (
        <ProgressBar label="Today's target" value={asked.done} max={asked.target} />
      ) : (
        <Text variant="small" tone="muted">
          {absenceSentence(exerciseId, today)}
        </Text>
      )}
    </Card>
  );
}
