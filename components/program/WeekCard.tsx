import { View } from 'react-native';

import { DAY_LOOKS } from '@/components/ladder/day-looks';
import { ExerciseTile } from '@/components/ladder/ExerciseTile';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { minutesFor } from '@/lib/rules/forecast';
import { isEarned } from '@/lib/rules/mission';
import { restOfWeek } from '@/lib/rules/outlook';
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
            <View
              key={date}
              accessible
              role="listitem"
              className="flex-row flex-wrap border-t border-border py-1"
            >
              <View className="basis-12 justify-center py-1">
                <Text variant="small" tone={isToday ? 'accent' : 'plain'} className="font-semibold">
                  {isToday ? 'Today' : formatDate(date, 'EEE')}
                </Text>
                <Text variant="caption" tone="muted">
                  {isToday && isEarned(mission)
                    ? DAY_LOOKS[mission.status].name
                    : `${minutesFor(targets)} min`}
                </Text>
              </View>
              {targets.map(({ exerciseId, target }) => (
                <View key={exerciseId} className="grow basis-16">
                  <ExerciseTile exerciseId={exerciseId} count={target} />
                </View>
              ))}
            </View>
          );
        })}
      </View>
    </Card>
  );
}
