import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { rungOf } from '@/lib/rules/ranks';
import type { Today } from '@/lib/rules/today';

import { NextGoal, xpAhead } from './NextGoal';
import { Promotions } from './PromotionHost';
import { RankHeader } from './RankHeader';
import { FILL_MS, XpBar } from './XpBar';

const REST_MS = 300;

/** Fills the bar with the XP just earned, a rung at a time, and only then holds any ceremony. */
export function RankClimb({ today, earnedXp }: { today: Today; earnedXp: number }) {
  const { totalXp } = today.progress;
  const still = useReducedMotion();
  const [reachedXp, setReachedXp] = useState(still ? totalXp : totalXp - earnedXp);
  const rung = rungOf(reachedXp);
  const stopXp = Math.min(totalXp, rung.toXp);

  useEffect(() => {
    const timer = setTimeout(() => setReachedXp(stopXp), FILL_MS + REST_MS);
    return () => clearTimeout(timer);
  }, [stopXp]);

  return (
    <Card>
      <RankHeader rank={rung.rank} totalXp={totalXp} />
      <XpBar key={rung.fromXp} rung={rung} fromXp={reachedXp} totalXp={stopXp} aheadXp={xpAhead(today)} />
      <NextGoal today={today} />
      {reachedXp === totalXp && <Promotions />}
    </Card>
  );
}
