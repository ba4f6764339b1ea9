import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { RankSpan } from '@/lib/rules/ranks';
import { usePalette } from '@/lib/theme/use-palette';

import { formatNumber, formatXp } from '@/lib/utils/format';

export const FILL_MS = 900;

interface Props {
  span: RankSpan;
  totalXp: number;
  /** Drawn pale, ahead of the total. */
  aheadXp?: number;
  /** Where the fill starts from when the bar first appears. */
  fromXp?: number;
}

/** One span of the ladder, notched at its marks. It lies on a card, whose colour the notches take. */
export function XpBar({ span, totalXp, aheadXp = 0, fromXp = totalXp }: Props) {
  const { primary, accent: accent } = usePalette();
  const percentAt = (xp: number) => 100 * Math.min((xp - span.fromXp) / (span.toXp - span.fromXp), 1);
  const percent = percentAt(totalXp);

  const filled = useSharedValue(percentAt(fromXp));
  useEffect(() => {
    filled.set(withTiming(percent, { duration: FILL_MS, easing: Easing.inOut(Easing.cubic) }));
  }, [filled, percent]);
  const fill = useAnimatedStyle(() => ({ width: `${filled.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={span.next ? `XP to ${span.next.name}` : 'XP as Master'}
      aria-valuemin={span.fromXp}
      aria-valuemax={span.toXp}
      aria-valuenow={Math.min(totalXp, span.toXp)}
      aria-valuetext={`${formatNumber(totalXp)} of ${formatXp(span.toXp)}`}
      className="h-3 overflow-hidden rounded-full bg-border/70"
    >
      {aheadXp > 0 && (
        <View
          className="absolute h-full rounded-full bg-accent/40"
          style={{ width: `${percentAt(totalXp + aheadXp)}%` }}
        />
      )}
      <Animated.View style={[{ height: '100%', borderRadius: 999, overflow: 'hidden' }, fill]}>
        <LinearGradient
          colors={[primary, accent]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {span.marksXp.map((xp) => (
        <View
          key={xp}
          className="absolute -ml-px h-full w-[3px] bg-card"
          style={{ left: `${percentAt(xp)}%` }}
        />
      ))}
    </View>
  );
}
