import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { formatDay, formatXp } from '@/lib/utils/format';
import { Text } from '@/components/ui/Text';
import type { XpPoint } from '@/lib/hooks/use-past';
import { daysBetween } from '@/lib/rules/time/dates';
import type { Stats } from '@/lib/rules/history/stats';
import { usePalette } from '@/lib/theme/use-palette';

import { chartLines } from './chart-scale';

const PLOT_PX = 168;
const LABEL_PX = 16;
const LABELS_WIDTH_PX = 76;
const MARGIN_PX = 8;

export function XpChart({ points, stats }: { points: XpPoint[]; stats: Stats }) {
  const { startedOn, date: today, totalXp } = stats;
  const palette = usePalette();
  const [widthPx, setWidthPx] = useState(0);

  const lines = chartLines(totalXp, PLOT_PX, LABEL_PX);
  const ceilingXp = lines[0].xp;
  const right = Math.max(widthPx - LABELS_WIDTH_PX - MARGIN_PX, 0);
  const xOf = (date: string) =>
    (right * (daysBetween(startedOn, date) + 1)) / (daysBetween(startedOn, today) + 1);
  const yOf = (xp: number) => MARGIN_PX + PLOT_PX * (1 - xp / ceilingXp);
  const curve = `M${points.map((point) => `${xOf(point.date)} ${yOf(point.totalXp)}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart: ${formatXp(totalXp)} earned since ${formatDay(startedOn, today)}`}
      onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={PLOT_PX + 2 * MARGIN_PX}>
        {[0, ...lines.map(({ xp }) => xp)].map((xp) => (
          <Line
            key={xp}
            x1={0}
            x2={right}
            y1={yOf(xp)}
            y2={yOf(xp)}
            stroke={xp > totalXp ? palette.outline : palette.border}
            strokeDasharray={xp > totalXp ? [3, 4] : undefined}
          />
        ))}
        {points.length > 0 && right > 0 && (
          <>
            <Path d={`${curve}V${yOf(0)}Z`} fill={palette.accent} fillOpacity={0.14} />
            <Path d={curve} fill="none" stroke={palette.accent} strokeWidth={2.5} strokeLinejoin="round" />
            <Circle
              cx={right}
              cy={yOf(totalXp)}
              r={5}
              fill={palette.accent}
              stroke={palette.card}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
      {/* These labels are pinned to the drawing, so they keep their size under large text. */}
      {lines.map(({ name, xp }) => (
        <Text
          key={name}
          allowFontScaling={false}
          tone="muted"
          className="absolute right-0 text-[12px] leading-[16px]"
          style={{ top: yOf(xp) - LABEL_PX / 2, width: LABELS_WIDTH_PX }}
        >
          {name}
        </Text>
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-2" style={{ marginRight: LABELS_WIDTH_PX }}>
        <Text variant="caption" tone="muted">
          {formatDay(startedOn, today)}
        </Text>
        <Text variant="caption" tone="muted">
          Today
        </Text>
      </View>
    </View>
  );
}
