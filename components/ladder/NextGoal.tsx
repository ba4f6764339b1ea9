import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useMissionsToReach } from '@/lib/hooks/use-forecast';
import { isOpen } from '@/lib/rules/mission';
import { rankSpanOf } from '@/lib/rules/ranks';
import type { Today } from '@/lib/rules/today';

import { formatXp } from '@/lib/utils/format';
import { goalOf, goalSentence } from './wording';

/** What today's mission has yet to add: it is still open, or done and waiting for the date to be confirmed. */
export const xpAhead = ({ mission, provisional, reward }: Today): number =>
  isOpen(mission) || (provisional && mission.status === 'completed') ? reward.amount : 0;

/** The way to the next rank, and to the next mark where that is nearer. */
export function NextGoal({ today }: { today: Today }) {
  const { totalXp } = today.progress;
  const goalXp = goalOf(totalXp).xp;
  const { nearGoalXp } = rankSpanOf(totalXp);
  const missions = useMissionsToReach(today, goalXp);
  return (
    <View className="gap-0.5">
      <Text variant="small" className="font-medium">
        {goalSentence(totalXp, xpAhead(today), missions)}
      </Text>
      {nearGoalXp < goalXp && (
        <Text variant="small" tone="muted">
          {formatXp(nearGoalXp - totalXp)} to the next mark on the way
        </Text>
      )}
    </View>
  );
}
