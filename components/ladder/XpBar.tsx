import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { rankSpanOf } from '@/lib/rules/ladder/ranks';
import { usePalette } from '@/lib/theme/use-palette';
import { formatNumber, formatXp } from '@/lib/utils/format';

import { spanGoal, stretchName } from './wording';

/** The way to the next rank or star, in one piece for each stretch. */
export function XpBar({ totalXp }: { totalXp: number }) {
  const { primary, accent } = usePalette();
  const span = rankSpanOf(totalXp);
  const { fromXp, toXp, stretches, stretch } = span;
  const stretchesDone = (stretches * (totalXp - fromXp)) / (toXp - fromXp);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`XP to ${spanGoal(span)}`}
      aria-valuemin={fromXp}
      aria-valuemax={toXp}
      aria-valuenow={totalXp}
      aria-valuetext={`${formatNumber(totalXp)} of ${formatXp(toXp)}`}
      className="flex-row gap-[3px]"
    >
      {Array.from({ length: stretches }, (_, index) => (
        <View key={index} className="flex-1 gap-1">
          <View className="h-2.5 overflow-hidden rounded-full bg-border/70">
            <View
              className="h-full overflow-hidden rounded-full"
              style={{ width: `${100 * Math.min(Math.max(stretchesDone - index, 0), 1)}%` }}
            >
              <LinearGradient
                colors={[primary, accent]}
                start={{ x: 0, y: 0.5 }}
                end={{ x: 1, y: 0.5 }}
                style={StyleSheet.absoluteFill}
              />
            </View>
          </View>
          {stretches > 1 && (
            <Text
              allowFontScaling={false}
              tone={index + 1 === stretch ? 'accent' : 'muted'}
              className="text-center text-[11px] font-semibold leading-[14px]"
            >
              {stretchName(span, index + 1)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
