import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { amountOf } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { Failure } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useActivity } from '@/lib/hooks/use-past';
import { weekOf } from '@/lib/rules/history/calendar';
import { mondayOf, shiftDate } from '@/lib/rules/time/dates';
import { EXERCISES } from '@/lib/rules/program/exercises';
import type { Stats } from '@/lib/rules/history/stats';
import { usePalette } from '@/lib/theme/use-palette';
import { formatDay } from '@/lib/utils/format';

import { Pager } from './Pager';

const BAR_PX = 10;

export function WeeklyRepsCard({ stats }: { stats: Stats }) {
  const { accent } = usePalette();
  const [back, setBack] = useState(0);
  const monday = shiftDate(mondayOf(stats.date), -7 * back);
  const { data, error } = useActivity(weekOf(monday));
  const totals = data?.totals;
  const most = totals?.[0]?.count ?? 1;
  return (
    <Card title="Weekly reps">
      <Pager
        unit="week"
        label={['This week', 'Last week'][back] ?? `Week of ${formatDay(monday, stats.date)}`}
        back={back}
        atStart={stats.startedOn >= monday}
        onChange={setBack}
      />
      <Failure error={error} />
      {totals?.length === 0 && (
        <Text variant="small" tone="muted" className="py-2 text-center">
          {back === 0 ? 'Your missions and extra sessions will show here.' : 'No exercise that week.'}
        </Text>
      )}
      {totals?.map(({ exerciseId, count }) => (
        <Pressable
          key={exerciseId}
          role="button"
          onPress={() => router.navigate(`/exercise/${exerciseId}`)}
          className="-my-1 min-h-[44px] flex-row items-center gap-3 active:opacity-60"
        >
          <Icon of={EXERCISE_ICONS[exerciseId]} size={32} />
          <View className="flex-1 gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="small" className="shrink font-medium">
                {EXERCISES[exerciseId].name}
              </Text>
              <Text variant="small" tone="muted" className="tabular-nums">
                {amountOf(exerciseId, count)}
              </Text>
            </View>
            <Svg aria-hidden width="100%" height={BAR_PX}>
              <Rect width={`${Math.max((100 * count) / most, 1)}%`} height={BAR_PX} rx={4} fill={accent} />
            </Svg>
          </View>
          <Icon of={ChevronRight} color="muted-foreground" />
        </Pressable>
      ))}
    </Card>
  );
}
