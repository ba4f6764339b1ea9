import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { unitOf } from '@/lib/rules/exercises';
import type { TimedAttempt } from '@/lib/services/workout/session-tracker';
import type { ExerciseId } from '@/types/exercise';

import { hintText } from './coaching';
import { DepthStrip } from './DepthStrip';
import { reviewAttempts } from './rep-review';

interface Props {
  title: string;
  exerciseId: ExerciseId;
  attempts: readonly TimedAttempt[];
}

/** What the camera saw besides the count: each rep's depth, the pace, and why any was refused. Holds have none. */
export function RepReview({ title, exerciseId, attempts }: Props) {
  if (attempts.length === 0) return null;
  const { counted, refused, paceSec, refusals, tips } = reviewAttempts(attempts);
  const amount = (times: number) => `${times} ${unitOf(exerciseId, times)}`;
  const pace = paceSec !== null && (
    <Text variant="small" tone="muted">
      {paceSec.toFixed(1)} s a {unitOf(exerciseId, 1)}
    </Text>
  );
  return (
    <Card title={title} aside={pace}>
      <DepthStrip
        attempts={attempts}
        label={`Depth of each ${unitOf(exerciseId, 1)}: ${counted} counted, ${refused} not counted`}
      />
      {refusals.map(({ hint, times }) => (
        <Text key={hint} variant="small">
          <Text variant="small" tone="warning" className="font-semibold">
            {amount(times)} not counted.
          </Text>{' '}
          {hintText(exerciseId, hint)}.
        </Text>
      ))}
      {tips.map(({ hint, times }) => (
        <Text key={hint} variant="small">
          <Text variant="small" tone="accent" className="font-semibold">
            A tip from {amount(times)}.
          </Text>{' '}
          {hintText(exerciseId, hint)}.
        </Text>
      ))}
    </Card>
  );
}
