import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { usePalette } from '@/lib/theme/use-palette';
import { formatDate } from '@/lib/utils/format';
import type { IsoDate } from '@/types/records';

import { barLabel } from './chart-weeks';

/** Room for a line of figures, above the bars and below them. */
const LABEL_PX = 18;
const BAR_SHARE = 0.72;
const DATE_EVERY = 3;
const WORDS = { fontFamily: 'System', fontSize: 10.5, fontWeight: '500' };

interface Props {
  label: string;
  mondays: IsoDate[];
  /** `solid` is the part of the count that is drawn in full colour. */
  bars: { monday: IsoDate; count: number; solid?: number }[];
  heightPx: number;
}

/** Each bar carries its own figure, so there is no scale to read off. */
export function WeekBars({ label, mondays, bars, heightPx }: Props) {
  const palette = usePalette();
  const most = Math.max(...bars.map(({ count }) => count));
  const ground = LABEL_PX + heightPx;
  const across = (weeks: number) => `${(100 * weeks) / mondays.length}%`;
  const left = (week: number) => across(week + (1 - BAR_SHARE) / 2);
  const box = (week: number, count: number) => {
    const height = Math.max((heightPx * count) / most, 2);
    return { x: left(week), y: ground - height, width: across(BAR_SHARE), height, rx: 3 };
  };
  return (
    <View accessible role="img" aria-label={label} className="-mx-1">
      <Svg width="100%" height={ground + LABEL_PX}>
        <Line x1={0} x2="100%" y1={ground + 0.5} y2={ground + 0.5} stroke={palette.border} />
        {mondays.map((monday, week) => {
          const { count = 0, solid = 0 } = bars.find((bar) => bar.monday === monday) ?? {};
          return (
            <G key={monday}>
              {count > 0 && (
                <>
                  <Rect {...box(week, count)} fill={palette.accent} fillOpacity={0.5} />
                  <Text
                    {...WORDS}
                    x={across(week + 0.5)}
                    y={box(week, count).y - 5}
                    textAnchor="middle"
                    fill={palette.foreground}
                  >
                    {barLabel(count)}
                  </Text>
                </>
              )}
              {solid > 0 && <Rect {...box(week, solid)} fill={palette.primary} />}
              {week % DATE_EVERY === 0 && (
                <Text {...WORDS} x={left(week)} y={ground + 15} fill={palette['muted-foreground']}>
                  {formatDate(monday, 'd MMM')}
                </Text>
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
