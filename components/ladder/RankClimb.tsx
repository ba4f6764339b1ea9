import { useEffect, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { rankSpanOf } from '@/lib/rules/ranks';
import type { Today } from '@/lib/rules/today';

import { NextGoal, xpAhead } from './NextGoal';
import { Promotions } from './PromotionHost';
import { RankHeader } from './RankHeader';
import { formatNumber } from '@/lib/utils/format';
import { markPassed } from './wording';
import { FILL_MS, XpBar } from './XpBar';

const REST_MS = 300;

/** Fills the bar with the XP just earned, a span at a time, and only then holds any ceremony. */
export function RankClimb({ today, earnedXp }: { today: Today; earnedXp: number }) {
  const { totalXp } = today.progress;
  const [reachedXp, setReachedXp] = useState(totalXp - earnedXp);
  const span = rankSpanOf(reachedXp);
  const stopXp = Math.min(totalXp, span.toXp);
  const markXp = markPassed(totalXp - earnedXp, totalXp);

  useEffect(() => {
    const timer = setTimeout(() => setReachedXp(stopXp), FILL_MS + REST_MS);
    return () => clearTimeout(timer);
  }, [stopXp]);

  return (
    <Card>
      <RankHeader rank={span.rank} totalXp={totalXp} />
      <XpBar key={span.fromXp} span={span} fromXp={reachedXp} totalXp={stopXp} aheadXp={xpAhead(today)} />
      {markXp !== undefined && (
        <Text variant="small" tone="accent" className="-mb-2 font-semibold">
          You passed the {formatNumber(markXp)} mark
        </Text>
      )}
      <NextGoal today={today} />
      {reachedXp === totalXp && <Promotions />}
    </Card>
  );
}
