import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Today } from '@/lib/rules/today';
import { formatXp } from '@/lib/utils/format';

import { NextGoal } from './NextGoal';
import { RankHeader } from './RankHeader';
import { Reveal } from './Reveal';
import { XP_COUNT_MS } from './use-celebration';
import { reachedSentence } from './wording';
import { XpBar } from './XpBar';

const COUNT_STEPS = 36;

/** Runs from 0 to 1 once it is started, slowing towards the end. */
function useCountUp(running: boolean): number {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(
      () => setStep((last) => Math.min(last + 1, COUNT_STEPS)),
      XP_COUNT_MS / COUNT_STEPS,
    );
    return () => clearInterval(timer);
  }, [running]);
  return 1 - (1 - step / COUNT_STEPS) ** 2;
}

interface Props {
  today: Today;
  gainXp: number;
  /** The gain is not in the total yet, as the date is unconfirmed. */
  waiting: boolean;
  started: boolean;
  finished: boolean;
}

/** Counts a gain into the bar. Name, insignia, total and bar all follow that one count, so they always agree. */
export function RankClimb({ today, gainXp, waiting, started, finished }: Props) {
  const share = useCountUp(started && !finished);
  const countedXp = finished ? gainXp : Math.round(share * gainXp);
  const fromXp = Math.max(today.progress.totalXp - (waiting ? 0 : gainXp), 0);
  const shownXp = waiting ? fromXp : fromXp + countedXp;
  const reached = reachedSentence(fromXp, today.progress.totalXp);
  return (
    <Card>
      <View className="items-center">
        <Text variant="display" tone={waiting ? 'muted' : 'accent'} className="text-center">
          +{formatXp(countedXp)}
        </Text>
        {reached !== null && (
          <Reveal shown={finished} fromScale={0.5}>
            <Text tone="accent" className="text-center font-semibold">
              {reached}
            </Text>
          </Reveal>
        )}
      </View>
      <RankHeader totalXp={shownXp} />
      <XpBar totalXp={shownXp} />
      <Reveal shown={finished} fromScale={1}>
        <NextGoal today={today} />
      </Reveal>
    </Card>
  );
}
