import { Card } from '@/components/ui/Card';
import { useTodayInView } from '@/lib/hooks/use-forecast';

import { NextGoal } from './NextGoal';
import { RankHeader } from './RankHeader';
import { XpBar } from './XpBar';

/** Where the member stands on the ladder, and what comes next. */
export function RankSummary() {
  const today = useTodayInView();
  const { totalXp } = today.progress;
  return (
    <Card>
      <RankHeader totalXp={totalXp} />
      <XpBar totalXp={totalXp} />
      <NextGoal today={today} />
    </Card>
  );
}
