import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLocksApps } from '@/lib/hooks/use-locks-apps';
import { usePalette } from '@/lib/theme/use-palette';
import type { Target } from '@/types/records';

import { around } from './insignia/facets';

const DIAL_PX = 88;
const RADIUS = 40;
const GAP_TURNS = 0.045;

const pointAt = (turns: number): string =>
  around(turns, RADIUS)
    .map((px) => px.toFixed(2))
    .join(' ');

/** The first `share` of one of the dial's three arcs. */
function arc(index: number, share: number): string {
  const start = index / 3 + GAP_TURNS / 2;
  return `M${pointAt(start)}A${RADIUS} ${RADIUS} 0 0 1 ${pointAt(start + share * (1 / 3 - GAP_TURNS))}`;
}

function Padlock({ open, color, ground }: { open: boolean; color: string; ground: string }) {
  const shackle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withSpring(open ? 14 : 0) }, { translateY: withSpring(open ? 0 : 2) }],
    }),
    [open],
  );
  return (
    <View className="-mt-1 items-center">
      <Animated.View style={shackle}>
        <Svg width={20} height={17}>
          <Path
            d="M3 17V9a7 7 0 0 1 14 0v6"
            fill="none"
            stroke={color}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
      <Svg width={30} height={22}>
        <Path d="M5 0h20a5 5 0 0 1 5 5v12a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5V5a5 5 0 0 1 5-5" fill={color} />
        <Circle cx={15} cy={9} r={3} fill={ground} />
        <Path d="M15 10v5" stroke={ground} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

interface Props {
  targets: readonly Target[];
  open: boolean;
  /** The colour while it is closed. Open, it is green. */
  closedColor: string;
}

/** The lock inside a ring of three arcs, which fill with the mission's three exercises. Decorative. */
export function LockDial({ targets, open, closedColor }: Props) {
  const palette = usePalette();
  const locksApps = useLocksApps();
  const color = open ? palette.success : closedColor;
  const Glyph = open ? Check : Dumbbell;
  const arcs = (shareOf: (target: Target) => number) =>
    targets.map((target, index) => (shareOf(target) > 0 ? arc(index, shareOf(target)) : '')).join('');
  const stroke = { fill: 'none', stroke: color, strokeWidth: 7, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={DIAL_PX} height={DIAL_PX} viewBox="-44 -44 88 88">
        <Path d={arcs(() => 1)} {...stroke} strokeOpacity={0.25} />
        <Path d={arcs(({ done, target }) => done / target)} {...stroke} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {locksApps ? (
          <Padlock open={open} color={color} ground={palette.card} />
        ) : (
          <Glyph size={36} color={color} />
        )}
      </View>
    </View>
  );
}
