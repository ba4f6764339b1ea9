import { View } from 'react-native';

import { BEST_LOOKS } from '@/components/ladder/best-looks';
import { amountOf } from '@/components/ladder/wording';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Stats } from '@/lib/rules/stats';
import { formatDay } from '@/lib/utils/format';
import type { ExerciseId } from '@/types/exercise';

export function Bests({ exerciseId, stats }: { exerciseId: ExerciseId; stats: Stats }) {
  const cards = [
    { ...BEST_LOOKS.session, best: stats.bests[exerciseId] },
    { ...BEST_LOOKS.set, best: stats.longestSets[exerciseId] },
  ];
  return (
    <View role="list" aria-label="Bests" className="flex-row flex-wrap gap-4">
      {cards.map(({ name, icon, best }) => (
        <Card key={name} accessible role="listitem" className="shrink grow basis-32 gap-0.5 py-3 pr-2">
          <View className="flex-row items-center gap-1.5">
            <Icon of={icon} color={best ? 'warning' : 'muted-foreground'} size={16} />
            <Text variant="small" tone="muted" className="shrink">
              {name}
            </Text>
          </View>
          <Text className="text-xl font-bold tabular-nums">
            {best ? amountOf(exerciseId, best.count) : 'None yet'}
          </Text>
          <Text variant="caption" tone="muted">
            {best ? `Set on ${formatDay(best.date, stats.date)}` : 'Train to set one'}
          </Text>
        </Card>
      ))}
    </View>
  );
}
