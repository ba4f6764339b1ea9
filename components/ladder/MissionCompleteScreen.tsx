import { router, useFocusEffect } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSequence, withSpring, withTiming } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MissionReps } from '@/components/workout/summary/MissionReps';
import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { useNewsOnScreen } from '@/lib/hooks/use-news';
import { useToday, useTodayQuery } from '@/lib/hooks/use-today';
import { hasAwards, type Completion, type News } from '@/lib/rules/ladder/news';
import type { Today } from '@/lib/rules/today';
import { usePalette } from '@/lib/theme/use-palette';
import { formatClock, formatNumber } from '@/lib/utils/format';
import { useAuth } from '@/stores/auth';

import { Ceremonies } from './Announcements';
import { Awards } from './Awards';
import { Burst } from './Burst';
import { Earnings } from './Earnings';
import { highlightOf } from './highlight';
import { LockDial } from './LockDial';
import { NewBests } from './NewBests';
import { paymentsOf, sumOf } from './payments';
import { RankClimb } from './RankClimb';
import { Reveal } from './Reveal';
import { useCelebration } from './use-celebration';
import { completionSentence } from './wording';

/** Stands beside the lock, where there is no room for larger text. */
function SideFigure({ value, name, children }: { value: string; name: string; children: ReactNode }) {
  return (
    <View accessible className="flex-1 items-center">
      {children}
      <Text maxFontSizeMultiplier={1.2} className="text-[22px] font-bold tabular-nums leading-[28px]">
        {value}
      </Text>
      <Text maxFontSizeMultiplier={1.2} tone="muted" className="text-[12px] font-medium leading-[16px]">
        {name}
      </Text>
    </View>
  );
}

function StreakFigure({ streak, ticked }: { streak: number; ticked: boolean }) {
  const { warning } = usePalette();
  const flare = useAnimatedStyle(
    () => ({
      transform: [{ scale: ticked ? withSequence(withTiming(1.6, { duration: 140 }), withSpring(1)) : 1 }],
    }),
    [ticked],
  );
  return (
    <SideFigure value={formatNumber(ticked ? streak : Math.max(streak - 1, 0))} name="day streak">
      <Animated.View style={flare}>
        <Flame aria-hidden size={26} color={warning} fill={ticked ? warning : 'none'} />
      </Animated.View>
    </SideFigure>
  );
}

interface Props {
  completion: Completion;
  news: News;
  today: Today;
  onDone: () => void;
}

function Celebration({ completion, news, today, onDone }: Props) {
  const { mission, newBests = [] } = completion;
  const { accent, success } = usePalette();
  const locksApps = useLocksApps();
  const { reached, skip } = useCelebration();
  const payments = paymentsOf(completion, news, today);
  const waiting = mission.date in today.waitingDays;
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={() => (skip(), false)}>
      <Screen footer={<Button label="Done" onPress={onDone} />}>
        <View className="flex-row items-center pb-1 pt-4">
          {reached('lockOpens') && <Burst color={success} size={210} />}
          <StreakFigure streak={today.progress.currentStreak} ticked={reached('flameTicks')} />
          <View className="rounded-full bg-background">
            <LockDial targets={mission.targets} open={reached('lockOpens')} closedColor={accent} />
          </View>
          <SideFigure value={formatClock(mission.activeSec)} name="with rests">
            <Icon of={Timer} size={26} />
          </SideFigure>
        </View>
        <View className="gap-1">
          <Text variant="title" className="text-center">
            Mission complete
          </Text>
          <Text variant="small" tone="muted" className="text-center">
            {completionSentence(mission, today, locksApps)}
          </Text>
          {!waiting && (
            <Reveal shown={reached('flameTicks')}>
              <Text tone="success" className="mt-1 text-center font-semibold">
                {highlightOf(mission, today.stats, newBests)}
              </Text>
            </Reveal>
          )}
        </View>
        {waiting && (
          <Notice
            tone="warning"
            title="Your XP is waiting"
            message="It is added once this phone is online and can confirm the date. The streak bonus may change then."
          />
        )}
        <RankClimb
          today={today}
          gainXp={sumOf(payments)}
          waiting={waiting}
          started={reached('xpCounts')}
          finished={reached('flameTicks')}
        />
        <NewBests bests={newBests} shown={reached('awardsShow')} />
        <Reveal shown={reached('awardsShow')} fromScale={1}>
          <View className="gap-4">
            {hasAwards(news) && <Awards news={news} today={today} shown={reached('awardsShow')} />}
            <Earnings entries={payments} targets={mission.targets} />
            <MissionReps date={mission.date} />
          </View>
        </Reveal>
        {reached('over') && <Ceremonies />}
      </Screen>
    </View>
  );
}

export function MissionCompleteScreen() {
  // The workout leads here on the last rep, which the cache holds a tick before the context does.
  const inContext = useToday();
  const today = useTodayQuery().data ?? inContext;
  const news = useNewsOnScreen(today.news);
  const signedIn = useAuth(({ status }) => status === 'signed_in');
  const leave = useCallback(() => router.dismissTo(signedIn ? '/' : '/welcome'), [signedIn]);

  const completion = today.mission.status === 'completed' ? today : news.completion;
  const isEmpty = completion === null;
  useFocusEffect(useCallback(() => void (isEmpty && leave()), [isEmpty, leave]));
  return completion && <Celebration completion={completion} news={news} today={today} onDone={leave} />;
}
