import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { View } from 'react-native';

import { Figure } from '@/components/ladder/Figure';
import { sumOf } from '@/components/ladder/payments';
import { Text } from '@/components/ui/Text';
import { useActivity } from '@/lib/hooks/use-past';
import { weekOf } from '@/lib/rules/history/calendar';
import { mondayOf, shiftDate } from '@/lib/rules/time/dates';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { Today } from '@/lib/rules/today';
import { formatNumber } from '@/lib/utils/format';
import { useDismissal } from '@/stores/dismissed-cards';
import type { IsoDate } from '@/types/records';

import { PassingCard } from './PassingCard';
import { WeekStrip } from './WeekStrip';
import { adjustmentSentence, targetChange } from './wording';

function WeekFigures({ monday, activeSec }: { monday: IsoDate; activeSec: number }) {
  const { totals = [], entries = [] } = useActivity(weekOf(monday)).data ?? {};
  const reps = totals.reduce(
    (sum, { exerciseId, count }) => sum + (EXERCISES[exerciseId].kind === 'reps' ? count : 0),
    0,
  );
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      <Figure name="XP" value={formatNumber(sumOf(entries))} />
      <Figure name="Reps" value={formatNumber(reps)} />
      <Figure name="Minutes" value={formatNumber(Math.round(activeSec / 60))} />
    </View>
  );
}

/** Last week in review, and what Monday changed. */
export function WeekReviewCard({ today }: { today: Today }) {
  const { adjustment } = today.stats.monday;
  const lastMonday = shiftDate(mondayOf(today.stats.date), -7);
  const { dismissed, dismiss } = useDismissal('weekReview', lastMonday);
  const sentence = adjustmentSentence(today);
  const change = targetChange(today);
  if (!adjustment || sentence === null || dismissed) return null;
  return (
    <PassingCard icon={CalendarCheck} title="Last week" onDismiss={dismiss}>
      {adjustment.completed > 0 && (
        <>
          <WeekStrip today={today} date={lastMonday} />
          <WeekFigures monday={lastMonday} activeSec={adjustment.activeSec} />
        </>
      )}
      <Text variant="small">{sentence}</Text>
      {change !== null && (
        <Text variant="small" tone="accent" className="-mt-2 font-medium">
          {change}
        </Text>
      )}
    </PassingCard>
  );
}
