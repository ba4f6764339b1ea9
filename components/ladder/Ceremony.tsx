import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RANKS } from '@/lib/rules/ranks';
import type { Stats } from '@/lib/rules/stats';

import { Insignia } from './insignia/Insignia';
import { LANDING_MS, Unveiling } from './Unveiling';
import { formatXp, pluralize } from '@/lib/utils/format';
import { effortTo } from './wording';

interface Props {
  rankIndex: number;
  stats: Stats;
  onClose: () => void;
}

export function Ceremony({ rankIndex, stats, onClose }: Props) {
  const insets = useSafeAreaInsets();
  const { name } = RANKS[rankIndex] ?? RANKS[0];
  const next = RANKS[rankIndex + 1];
  const effort = effortTo(stats, rankIndex);

  useEffect(() => {
    const timer = setTimeout(() => {
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(`Promoted to ${name}`);
    }, LANDING_MS);
    return () => clearTimeout(timer);
  }, [name]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView
        tabIndex={0}
        className="web:outline-none"
        contentContainerClassName="grow items-center justify-center gap-2 overflow-hidden p-[16px]"
      >
        <Unveiling rankIndex={rankIndex} />
        <View
          accessible
          role="heading"
          aria-level={1}
          aria-label={`Promoted to ${name}`}
          className="items-center"
        >
          <Text variant="label" tone="accent">
            Promoted to
          </Text>
          <Text maxFontSizeMultiplier={1.3} className="text-[40px] font-bold leading-[48px] tracking-tight">
            {name}
          </Text>
        </View>
        {effort && (
          <Text tone="muted" className="text-center">
            {pluralize(effort.days, 'day')} and {pluralize(effort.reps, 'rep')} got you here.
          </Text>
        )}
        <View className="mt-6 flex-row gap-[5px]">
          {RANKS.map((rank, index) => (
            <Insignia key={rank.name} rankIndex={index} size={24} unearned={index > rankIndex} />
          ))}
        </View>
        <Text variant="small" tone="muted" className="text-center">
          {next
            ? `Next: ${next.name} at ${formatXp(next.xp)}`
            : 'The top of the ladder. Your XP keeps counting.'}
        </Text>
      </ScrollView>
      <View className="w-full max-w-xl self-center px-4 pb-4 pt-2">
        <Button label="Continue" onPress={onClose} />
      </View>
    </View>
  );
}
