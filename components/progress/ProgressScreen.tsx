import { memo } from 'react';

import { RankSummary } from '@/components/ladder/RankSummary';
import { Screen } from '@/components/ui/Screen';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import type { Today } from '@/lib/rules/today';

import { BadgeGrid } from './BadgeGrid';
import { CalendarCard } from './CalendarCard';
import { LadderCard } from './LadderCard';
import { NoHistory } from './NoHistory';
import { WeeklyRepsCard } from './WeeklyRepsCard';
import { XpCard } from './XpCard';

const Cards = memo(function Cards({ today }: { today: Today }) {
  return (
    <>
      {today.stats.totalXp === 0 && <NoHistory />}
      <LadderCard today={today} />
      {today.stats.totalXp > 0 && <XpCard stats={today.stats} />}
      <CalendarCard stats={today.stats} />
      <WeeklyRepsCard stats={today.stats} />
      <BadgeGrid today={today} />
    </>
  );
});

export function ProgressScreen() {
  return (
    <Screen inTabs title="Progress">
      <RankSummary />
      <Cards today={useTodayInView()} />
    </Screen>
  );
}
