import { View } from 'react-native';

import { DAY_LOOKS } from '@/components/ladder/day-looks';
import { ExerciseTile } from '@/components/ladder/ExerciseTile';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { minutesFor } from '@/lib/rules/ladder/forecast';
import { isEarned } from '@/lib/rules/missions/mission';
import { restOfWeek } from '@/lib/rules/program/outlook';
import type { Today } from '@/lib/rules/today';
import { formatDate } from '@/lib/utils/format';

export function WeekCard({ today }: { today: Today }) {
  const { mission } = today;
  return (
    <Card title="The rest of the week">
      <View role="list" className="-mb-3">
        {restOfWeek(today).map(({ date, targets }) => {
          const isToday = date === mission.date;
          return (
            <View key={date} accessible role="listitem" className="border-t border-border pb-1 pt-2.5">
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="small" tone={isToday ? 'accent' : 'plain'} className="font-semibold">
                  {isToday ? 'Today' : formatDate(date, 'EEEE')}
                </Text>
                <Text variant="caption" tone="muted">
                  {isToday && isEarned(mission)
                    ? DAY_LOOKS[mission.status].name
                    : `About ${minutesFor(targets)} min`}
                </Text>
              </View>
              <View className="flex-row flex-wrap">
                {targets.map(({ exerciseId, target }) => (
                  <View key={exerciseId} className="grow basis-[4.5rem]">
                    <ExerciseTile exerciseId={exerciseId} count={target} />
                  </View>
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
