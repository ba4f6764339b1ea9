import { useState } from 'react';
import { View } from 'react-native';

import { amountOf } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { Failure } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useExerciseWeeks, type ExerciseRange, type ExerciseWeek } from '@/lib/hooks/use-past';
import { shiftDate } from '@/lib/rules/time/dates';
import { formatDay } from '@/lib/utils/format';

import { Pager } from '../Pager';
import { CHART_WEEKS, chartMondays } from './chart-weeks';
import { WeekBars } from './WeekBars';
import { standingPhrase } from './wording';

/** The best session and the total of each week from `from` to `to`, a page at a time. */
export function WeeksCard({ exerciseId, from, to }: ExerciseRange) {
  const [back, setBack] = useState(0);
  const mondays = chartMondays(from, to, back);
  const page = { from: mondays[0], to: shiftDate(mondays[0], 7 * CHART_WEEKS - 1) };
  const { data: weeks = [], error } = useExerciseWeeks({ exerciseId, ...page });
  const atStart = page.from <= from;
  const spoken = (phrase: (week: ExerciseWeek) => string) =>
    weeks.map((week) => ` Week of ${formatDay(week.monday, to)}: ${phrase(week)}.`).join('');
  return (
    <Card title="Week by week">
      {(back > 0 || !atStart) && (
        <Pager
          unit="weeks"
          label={`${formatDay(page.from, to)} to ${back === 0 ? 'today' : formatDay(page.to, to)}`}
          back={back}
          atStart={atStart}
          onChange={setBack}
        />
      )}
      <Failure error={error} />
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="small" className="mr-auto font-medium">
          Best session
        </Text>
        {weeks.some(({ longestSet }) => longestSet > 0) && (
          <>
            <View className="h-2.5 w-2.5 rounded-sm bg-primary" />
            <Text variant="caption" tone="muted">
              Longest set
            </Text>
          </>
        )}
      </View>
      <WeekBars
        label={`Best session by week.${spoken((week) => standingPhrase(exerciseId, week))}`}
        mondays={mondays}
        bars={weeks.map(({ monday, best, longestSet }) => ({ monday, count: best, solid: longestSet }))}
        heightPx={104}
      />
      <Text variant="small" className="mt-1 font-medium">
        Total
      </Text>
      <WeekBars
        label={`Total by week.${spoken(({ total }) => amountOf(exerciseId, total))}`}
        mondays={mondays}
        bars={weeks.map(({ monday, total }) => ({ monday, count: total }))}
        heightPx={64}
      />
    </Card>
  );
}
