import { memo } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useTodayInView } from '@/lib/hooks/use-forecast';
import type { Today } from '@/lib/rules/today';

import { BadgeGrid } from './BadgeGrid';
import { CalendarCard } from './CalendarCard';
import { LadderCard } from './LadderCard';
import { NoHistory } from './NoHistory';
import { RecordsCard } from './RecordsCard';
import { WeeklyRepsCard } from './WeeklyRepsCard';
import { XpCard } from './XpCard';

const Pages = memo(function Pages({ today }: { today: Today }) {
  const { stats } = today;
  return (
    <TopTabs
      pages={{
        Ranks: (
          <>
            {stats.totalXp === 0 && <NoHistory today={today} />}
            <LadderCard today={today} />
          </>
        ),
        Badges: <BadgeGrid today={today} />,
        History: (
          <>
            <CalendarCard today={today} />
            {stats.totalXp === 0 ? <NoHistory today={today} /> : <XpCard stats={stats} />}
          </>
        ),
        Exercises: (
          <>
            <WeeklyRepsCard stats={stats} />
            <RecordsCard today={today} />
          </>
        ),
      }}
    />
  );
});

export function ProgressScreen() {
  return (
    <Screen inTabs scroll={false} title="Progress">
      <Pages today={useTodayInView()} />
    </Screen>
  );
}
