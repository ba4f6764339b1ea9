import { router, useFocusEffect } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useCallback } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday, useTodayQuery } from '@/lib/hooks/use-today';
import { BADGES } from '@/lib/rules/badges';
import type { Today } from '@/lib/rules/today';
import type { ColorName } from '@/lib/theme/palette';
import { useSession } from '@/stores/session';

import { BadgeMedal } from './BadgeMedal';
import { Earnings, sumOf } from './Earnings';
import { RankClimb } from './RankClimb';
import { formatXp, pluralize } from '@/lib/utils/format';

function Stat({
  icon,
  color,
  name,
  value,
}: {
  icon: LucideIcon;
  color?: ColorName;
  name: string;
  value: string;
}) {
  return (
    <Card accessible className="grow basis-28 gap-1">
      <View className="flex-row items-center gap-2">
        <Icon of={icon} color={color} size={18} />
        <Text variant="small" tone="muted">
          {name}
        </Text>
      </View>
      <Text className="text-xl font-semibold tabular-nums">{value}</Text>
    </Card>
  );
}

function NewBadges({ today: { badges, mission } }: { today: Today }) {
  const fresh = BADGES.filter(({ id }) =>
    badges.some(({ badgeId, awardedOn }) => badgeId === id && awardedOn === mission.date),
  );
  if (fresh.length === 0) return null;
  return (
    <Card title={fresh.length === 1 ? 'New badge' : 'New badges'}>
      {fresh.map(({ id, name, description }) => (
        <View key={id} accessible className="flex-row flex-wrap items-center gap-x-3">
          <BadgeMedal badgeId={id} />
          <View className="grow basis-24">
            <Text variant="label">{name}</Text>
            <Text variant="small" tone="muted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const minutesText = (sec: number): string => (sec < 60 ? `${sec} s` : `${Math.round(sec / 60)} min`);

export function MissionCompleteScreen() {
  // The workout leads here on the last rep, which the cache holds a tick before the context does.
  const shown = useToday();
  const today = useTodayQuery().data ?? shown;
  const { mission, provisional, earnings, reward, progress } = today;
  const signedIn = useSession(({ status }) => status === 'signed_in');
  const leave = useCallback(() => router.dismissTo(signedIn ? '/' : '/welcome'), [signedIn]);

  // Opened by its address too early, or left open past midnight.
  const completed = mission.status === 'completed';
  useFocusEffect(useCallback(() => void (completed || leave()), [completed, leave]));
  if (!completed) return null;

  const entries = provisional ? [reward] : earnings;
  return (
    <Screen footer={<Button label="Done" onPress={leave} />}>
      <View className="items-center gap-1 py-2">
        <View className="mb-2 h-[56px] w-[56px] items-center justify-center rounded-full bg-success-soft">
          <Icon of={LockOpen} color="success-ink" size={28} />
        </View>
        <Text variant="title" className="text-center">
          Mission complete
        </Text>
        <Text tone="muted" className="text-center">
          Your apps are unlocked until midnight.
        </Text>
        {entries.length > 0 && (
          <Text variant="display" tone={provisional ? 'muted' : 'accent'} className="mt-2 text-center">
            +{formatXp(sumOf(entries))}
          </Text>
        )}
      </View>
      {provisional && (
        <Notice
          tone="warning"
          title="Your XP is waiting"
          message="It is added once this phone is online and can confirm the date. The streak bonus may change then."
        />
      )}
      <RankClimb today={today} earnedXp={sumOf(earnings)} />
      <NewBadges today={today} />
      {entries.length > 0 && <Earnings entries={entries} targets={mission.targets} />}
      <View className="flex-row flex-wrap gap-4">
        <Stat icon={Flame} color="warning" name="Streak" value={pluralize(progress.currentStreak, 'day')} />
        <Stat icon={Clock} name="Time" value={minutesText(mission.activeSec)} />
      </View>
    </Screen>
  );
}
