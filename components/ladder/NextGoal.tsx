import { Text } from '@/components/ui/Text';
import { useMissionsToReach } from '@/lib/hooks/use-forecast';
import { isOpen } from '@/lib/rules/missions/mission';
import { rankSpanOf } from '@/lib/rules/ladder/ranks';
import type { Today } from '@/lib/rules/today';
import { formatXp } from '@/lib/utils/format';

import { goalSentence, spanGoal } from './wording';

/** What today's mission has yet to add: it is still open, or done and waiting for the date to be confirmed. */
const xpAhead = ({ mission, provisional, reward }: Today): number =>
  isOpen(mission) || (provisional && mission.status === 'completed') ? reward.amount : 0;

/** The way to the end of this stretch, and to the rank or star beyond it. */
export function NextGoal({ today }: { today: Today }) {
  const { totalXp } = today.progress;
  const span = rankSpanOf(totalXp);
  const missions = useMissionsToReach(today, span.nearGoalXp);
  return (
    <Text variant="small" className="font-medium">
      {goalSentence(totalXp, xpAhead(today), missions)}
      {span.nearGoalXp < span.toXp && (
        <Text variant="small" tone="muted" className="font-normal">
          {`\n${formatXp(span.toXp - totalXp)} to ${spanGoal(span)}`}
        </Text>
      )}
    </Text>
  );
}
