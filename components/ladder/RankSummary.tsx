import { Card } from '@/components/ui/Card';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import { rankSpanOf } from '@/lib/rules/ranks';

import { NextGoal, xpAhead } from './NextGoal';
import { RankHeader } from './RankHeader';
import { XpBar } from './XpBar';

/** Where the member stands on the ladder, and what comes next. */
export function RankSummary() {
  const today = useTodayInView();
  const { totalXp } = today.progress;
  const span = rankSpanOf(totalXp);
  return (
    <Card>
      <RankHeader rank={span.rank} totalXp={totalXp} />
      <XpBar key={span.fromXp} span={span} totalXp={totalXp} aheadXp={xpAhead(today)} />
      <NextGoal today={today} />
    </Card>
  );
}
