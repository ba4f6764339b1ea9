import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { usePalette } from '@/lib/theme/use-palette';
import type { Attempt } from '@/types/counting';

/** The least that counts is 1, and a full rep 2 to 3. A sit-up goes far beyond, and is drawn as full. */
const MAX_DEPTH = 3.2;
const MIN_DEPTH = 0.2;
/** A short set keeps slim bars. */
const MIN_SLOTS = 16;
const HEIGHT_PX = 72;

const heightOf = (depth: number) => (HEIGHT_PX * Math.max(MIN_DEPTH, Math.min(MAX_DEPTH, depth))) / MAX_DEPTH;

function Key({ swatch, label }: { swatch: string; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={swatch} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** One bar for each attempt, in order, as tall as it was deep. */
export function DepthStrip({
  attempts,
  unit,
  label,
}: {
  attempts: readonly Attempt[];
  unit: string;
  label: string;
}) {
  const palette = usePalette();
  const slots = Math.max(MIN_SLOTS, attempts.length);
  const bars = (counted: boolean) =>
    attempts
      .map(({ isCounted, depth }, slot) =>
        isCounted === counted ? `M${slot} ${HEIGHT_PX}v${-heightOf(depth)}h.75V${HEIGHT_PX}z` : '',
      )
      .join('');
  const lineY = HEIGHT_PX - heightOf(1);
  return (
    <View accessible role="img" aria-label={label} className="gap-2">
      <Text variant="caption" tone="muted">
        How far each {unit} went
      </Text>
      <Svg width="100%" height={HEIGHT_PX} viewBox={`0 0 ${slots} ${HEIGHT_PX}`} preserveAspectRatio="none">
        <Path d={`M0 0${bars(true)}`} fill={palette.accent} />
        <Path d={`M0 0${bars(false)}`} fill={palette['warning-ink']} />
        <Line x1={0} x2={slots} y1={lineY} y2={lineY} stroke={palette.foreground} strokeWidth={1} />
      </Svg>
      <View className="flex-row flex-wrap gap-x-4">
        <Key swatch="h-2.5 w-2.5 rounded-sm bg-accent" label="Counted" />
        {attempts.some(({ isCounted }) => !isCounted) && (
          <Key swatch="h-2.5 w-2.5 rounded-sm bg-warning-ink" label="Not counted" />
        )}
        <Key swatch="h-px w-3 bg-foreground" label="The least that counts" />
      </View>
    </View>
  );
}
