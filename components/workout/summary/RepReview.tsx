import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { unitOf } from '@/lib/rules/program/exercises';
import type { SessionReport } from '@/lib/services/workout/session-tracker';
import { pluralize } from '@/lib/utils/format';

import { hintText } from '../coach/coaching';
import { DepthStrip } from './DepthStrip';
import { reviewAttempts } from './rep-review';

type Props = Pick<SessionReport, 'exerciseId' | 'attempts' | 'sets'> & { title: string };

/** What the camera saw besides the count: the sets and, but for a hold, each rep's depth and why any was refused. */
export function RepReview({ title, exerciseId, attempts, sets }: Props) {
  const { counted, refused, paceSec, refusals, tips } = reviewAttempts(attempts);
  const amount = (times: number) => `${times} ${unitOf(exerciseId, times)}`;
  const total = sets.reduce((sum, set) => sum + set, 0);
  const pace = paceSec !== null && (
    <Text variant="small" tone="muted">
      {paceSec.toFixed(1)} seconds per {unitOf(exerciseId, 1)}
    </Text>
  );
  return (
    <Card title={title} aside={pace}>
      {total > 0 && (
        <Text tone="muted">
          <Text className="text-2xl font-bold tabular-nums">{sets.join(' + ')}</Text>{' '}
          {unitOf(exerciseId, total)}{' '}
          {sets.length === 1 ? 'without a break' : `in ${pluralize(sets.length, 'set')}`}
        </Text>
      )}
      {attempts.length > 0 && (
        <DepthStrip
          attempts={attempts}
          unit={unitOf(exerciseId, 1)}
          label={`Depth of each ${unitOf(exerciseId, 1)}: ${counted} counted, ${refused} not counted`}
        />
      )}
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
            {amount(times)} counted, but could be better.
          </Text>{' '}
          {hintText(exerciseId, hint)}.
        </Text>
      ))}
    </Card>
  );
}
