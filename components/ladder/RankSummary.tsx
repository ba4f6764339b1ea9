import { Card } from '@/components/ui/Card';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import { rungOf } from '@/lib/rules/ranks';

import { NextGoal, xpAhead } from './NextGoal';
import { RankHeader } from './RankHeader';
import { XpBar } from './XpBar';

/** Where the member stands on the ladder, and what comes next. */
export function RankSummary() {
  const today = useTodayInView();
  const { totalXp } = today.progress;
  const rung = rungOf(totalXp);
  return (
    <Card>
      <RankHeader rank={rung.rank} totalXp={totalXp} />
      <XpBar key={rung.fromXp} rung={rung} totalXp={totalXp} aheadXp={xpAhead(today)} />
      <NextGoal today={today} />
    </Card>
  );
}
