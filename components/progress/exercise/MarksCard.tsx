import Medal from 'lucide-react-native/icons/medal';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';

import { amountOf, BEST_NAMES } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Today } from '@/lib/rules/today';
import { formatDay } from '@/lib/utils/format';
import type { ExerciseId } from '@/types/exercise';

import { targetToday } from './wording';

/** An exercise's dated bests, and what today asks of it. */
export function MarksCard({ exerciseId, today }: { exerciseId: ExerciseId; today: Today }) {
  const { bests, longestSets, date } = today.assumedStats;
  const dated = ({ [exerciseId]: best }: typeof bests) =>
    best && { count: best.count, detail: `On ${formatDay(best.date, date)}` };
  const rows = [
    { icon: Medal, name: BEST_NAMES.session, mark: dated(bests) },
    { icon: Zap, name: BEST_NAMES.set, mark: dated(longestSets) },
    { icon: Target, name: "Today's target", mark: targetToday(exerciseId, today) },
  ];
  return (
    <Card role="list" aria-label="Bests and target" className="py-3">
      {rows.map(
        ({ icon, name, mark }) =>
          mark && (
            <View key={name} accessible role="listitem" className="flex-row items-center gap-3">
              <Icon of={icon} color={icon === Target ? 'accent' : 'warning'} />
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                <View className="shrink grow basis-28">
                  <Text variant="label">{name}</Text>
                  <Text variant="caption" tone="muted">
                    {mark.detail}
                  </Text>
                </View>
                <Text className="shrink text-lg font-bold tabular-nums">
                  {amountOf(exerciseId, mark.count)}
                </Text>
              </View>
            </View>
          ),
      )}
    </Card>
  );
}
