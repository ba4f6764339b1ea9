import { View } from 'react-native';

import { amountOf } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { EXERCISE_ICONS } from '@/components/ui/exercise-icons';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { availableExercises, EXERCISES } from '@/lib/rules/exercises';
import type { Today } from '@/lib/rules/today';
import { formatDay } from '@/lib/utils/format';
import { EXERCISE_IDS } from '@/types/exercise';

/** Each exercise that the member can do or has done, with its total and its best session. */
export function RecordsCard({ today: { stats, isPro } }: { today: Today }) {
  const available = availableExercises(isPro);
  return (
    <Card title="Totals and bests">
      <View role="list" aria-label="Totals and bests">
        {EXERCISE_IDS.filter((id) => available.includes(id) || stats.totals[id] > 0).map((id) => {
          const best = stats.bests[id];
          return (
            <View
              key={id}
              accessible
              role="listitem"
              className="flex-row items-center gap-3 border-t border-border py-3"
            >
              <Icon of={EXERCISE_ICONS[id]} size={32} color={best ? 'accent' : 'muted-foreground'} />
              <View className="flex-1">
                <View className="flex-row flex-wrap justify-between gap-x-2">
                  <Text variant="label" className="shrink">
                    {EXERCISES[id].name}
                  </Text>
                  <Text className="shrink font-semibold tabular-nums">{amountOf(id, stats.totals[id])}</Text>
                </View>
                <Text variant="small" tone="muted">
                  {best
                    ? `Best: ${amountOf(id, best.count)}, ${formatDay(best.date, stats.date)}`
                    : 'Not tried yet'}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
