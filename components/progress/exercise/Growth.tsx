import MoveRight from 'lucide-react-native/icons/move-right';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { Failure } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useExerciseWeeks, type ExerciseRange } from '@/lib/hooks/use-past';
import { weekOf } from '@/lib/rules/history/calendar';
import { mondayOf, shiftDate } from '@/lib/rules/time/dates';
import { formatNumber } from '@/lib/utils/format';
import type { ExerciseId } from '@/types/exercise';

import { growthSentence, standingIn } from './wording';

function Mark({ name, count, isLatest }: { name: string; count: number; isLatest: boolean }) {
  return (
    <View>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant="display" tone={isLatest ? 'accent' : 'muted'}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

/** The week of `from` beside now, which is this week and the last: a Monday alone says little. */
export function Growth({ exerciseId, from, to }: ExerciseRange) {
  const early = useExerciseWeeks({ exerciseId, ...weekOf(from) });
  const late = useExerciseWeeks({ exerciseId, from: shiftDate(mondayOf(to), -7), to });
  const error = early.error ?? late.error;
  if (error) return <Failure error={error} />;

  const first = early.data?.[0];
  if (!first || !late.data) return <Card className="min-h-[140px] border-0 bg-accent-soft" />;
  const now = standingIn(late.data.filter(({ monday }) => monday > first.monday));
  const gainPercent = now ? Math.round(100 * (now.best / first.best - 1)) : 0;
  return (
    <Card className="min-h-[140px] border-0 bg-accent-soft">
      <View aria-hidden className="flex-row flex-wrap items-end gap-x-3">
        <Mark name="First week" count={first.best} isLatest={!now} />
        {now && (
          <>
            <View className="h-10 justify-center">
              <Icon of={MoveRight} color="muted-foreground" size={24} />
            </View>
            <Mark name="Now" count={now.best} isLatest />
          </>
        )}
        {gainPercent > 0 && (
          <Text tone="success" className="pb-0.5 font-semibold tabular-nums">
            +{formatNumber(gainPercent)}%
          </Text>
        )}
      </View>
      <Text variant="small">
        {growthSentence(exerciseId, first, first.monday === mondayOf(to) ? first : now)}
      </Text>
    </Card>
  );
}

/** `isWaiting`: a first session was done, on a date that the server has yet to confirm. */
export function NotTried({ exerciseId, isWaiting }: { exerciseId: ExerciseId; isWaiting: boolean }) {
  return (
    <Card className="flex-row items-center border-0 bg-accent-soft">
      <Icon of={EXERCISE_ICONS[exerciseId]} size={44} />
      <View className="flex-1">
        <Text variant="label">{isWaiting ? 'Your first session is done' : 'Not tried yet'}</Text>
        <Text variant="small" tone="muted">
          {isWaiting ? 'It shows here once this phone is online.' : 'A first session sets your mark.'}
        </Text>
      </View>
    </Card>
  );
}
