import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Today } from '@/lib/rules/today';
import { formatNumber } from '@/lib/utils/format';

import { streakBonusText } from './wording';

export function Streak({ today }: { today: Today }) {
  const streak = today.progress.currentStreak;
  return (
    <View accessible className="shrink flex-row items-center gap-2">
      <Icon of={Flame} size={26} color={streak > 0 ? 'warning' : 'muted-foreground'} />
      <View className="shrink">
        <Text variant="small" className="font-semibold tabular-nums">
          {formatNumber(streak)}-day streak
        </Text>
        <Text variant="caption" tone="muted">
          {streakBonusText(today)}
        </Text>
      </View>
    </View>
  );
}
